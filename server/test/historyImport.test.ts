import { DAY, istanbulDate } from "@lira/core";
import { describe, expect, test } from "vitest";
import { importCloses } from "../src/history/import/importCloses";
import { runMarket } from "./support/device";
import { connectTo, newDatabase, NOON, runCommand, runServer, scratchFile, scratchFolder } from "./support/harness";

const FILE = "\ufeffTarih;Satış\n13.03.2024;32,05\n14.03.2024;32,10\n";

const runImport = (database, content, ...options) =>
	runCommand(["history", "import", scratchFile(content), "--code", "usd", ...options], database);
const pointsIn = (db) =>
	db.selectFrom("price_points").selectAll().orderBy("step").orderBy("code").orderBy("bucket").execute();

describe("history import", () => {
	test("prints the count and the range, changes nothing the second time, and gives charts their closes", async () => {
		const database = await newDatabase();
		const printed = {
			code: 0,
			stdout: "Imported 2 closes for USD, from 2024-03-13 (32.05) to 2024-03-14 (32.1).\n",
			stderr: "",
		};
		expect(await runImport(database, FILE)).toEqual(printed);
		const db = await connectTo(database);
		const once = await pointsIn(db);
		expect(await runImport(database, FILE)).toEqual(printed);
		expect(await pointsIn(db)).toEqual(once);

		const market = await runMarket({ database, at: Date.parse("2024-04-03T09:00:00Z") });
		expect(await market.get("/history?code=USD&range=1M")).toMatchObject([
			{ ts: "2024-03-13T20:59:59Z", close: 32.05 },
			{ ts: "2024-03-14T20:59:59Z", close: 32.1 },
			{ close: 40 },
		]);
	});

	test("passes its options on", async () => {
		const file = "Day;A;B\n01/02/2024;1;30,125\n01/03/2024;1;31,125\n";
		const options = ["--column", "B", "--date-order", "dmy", "--decimal", "comma", "--from", "2024-03-01"];
		expect((await runImport(await newDatabase(), file, ...options)).stdout).toContain("from 2024-03-01 (31.125)");
	});

	test("leaves a sample database as it was when a row is bad, and makes it real when none is", async () => {
		const database = await newDatabase();
		expect(await runImport(database, `${FILE}15.03.2024;abc`)).toMatchObject({
			code: 1,
			stderr: 'Line 4: "abc" is not a price.\nNothing was imported.\n',
		});
		const sample = await runServer({ database });
		expect(await pointsIn(await connectTo(database))).toEqual([]);
		await sample.stop();
		await runImport(database, FILE);
		await expect(runServer({ database })).rejects.toThrow("holds real prices");
	});

	test.each([
		[() => [`${scratchFolder()}/none.csv`, "--code", "USD"], /can't be read \(ENOENT\)/],
		[() => [scratchFile(FILE), "--code", "DOLAR"], /--code.*not an instrument's code/],
		[() => [scratchFile(FILE), "--code", "USD", "--from", "03/04/2024"], /--from.*YYYY-MM-DD/],
		[() => [scratchFile(Buffer.from(FILE, "utf16le")), "--code", "USD"], /Save the file as UTF-8/],
		// Turkish Excel's plain CSV is Windows-1254.
		[
			() => [
				scratchFile(Buffer.from("Tarih;Fiyat Al\xfd\xfe;Sat\xfd\xfe\n13.03.2024;32,00;32,05\n", "latin1")),
				"--code",
				"USD",
			],
			/headers are not UTF-8.*--column NUMBER/,
		],
		[() => [scratchFile('Date,Close\n2024-03-13,32\n"2024-03-14,32\n'), "--code", "USD"], /Quote Not Closed/],
	])("names the cause of mistake %#, without a stack", async (args, message) => {
		const { code, stderr } = await runCommand(["history", "import", ...args()]);
		expect([code, stderr]).toEqual([1, expect.stringMatching(message)]);
		expect(stderr).not.toMatch(/\n\s+at /);
	});

	test("refuses another instrument's recent closes with no stored price to go by, and leaves the database as it was", async () => {
		const database = await newDatabase();
		const ounces = "Date,Close\n2024-12-26,2635\n2024-12-27,2620\n";
		expect(await runImport(database, ounces)).toMatchObject({
			code: 1,
			stderr: expect.stringContaining("On 2024-12-27, the file's 2620 is 55 times above the rough worth of USD, 48."),
		});
		expect(await (await connectTo(database)).selectFrom("market").select("kind").execute()).toEqual([
			{ kind: "sample" },
		]);
		expect((await runImport(database, ounces, "--code", "ONS")).code).toBe(0);
	});

	test("a file that contradicts the stored closes loses none of them, until it is forced", async () => {
		const database = await newDatabase();
		const load = (closes, ...options) =>
			runImport(
				database,
				["Date,Close", ...Object.entries(closes).map(([day, close]) => `2024-04-${day},${close}`)].join("\n"),
				...options,
			);
		const stored = async () => (await pointsIn(db)).map(({ close }) => close);
		await load({ 10: 2330, 11: 2332, 15: 2340, 19: 2350 });
		const db = await connectTo(database);

		expect((await load({ 10: 32, 15: 32.1 })).stderr).toMatch(
			/^The file has 32 on 2024-04-10, but USD stood at 2330 on 2024-04-10.*--force/,
		);
		expect(await stored()).toEqual([2330, 2332, 2340, 2350]);

		await load({ 12: 32.03, 13: 32.05 }, "--force");
		expect((await load({ 10: 32, 15: 32.1 }, "--force")).stdout).toContain("removed or replaced: 3.");
		expect(await stored()).toEqual([32, 32.03, 32.05, 32.1, 2350]);
	});

	test("a file with a close a year isn't held to the days between them", async () => {
		const db = await connectTo(await newDatabase());
		const load = (closes) =>
			importCloses(
				db,
				"SOL",
				Object.entries(closes).map(([date, close]) => ({ date, close })),
				"2027-01-06",
			);
		await load({ "2021-11-01": 2000 });
		await load({ "2021-01-01": 14, "2022-12-31": 60 });
		expect((await pointsIn(db)).map(({ close }) => close)).toEqual([14, 2000, 60]);
	});

	test("stores nothing if the database fails part of the way", async () => {
		const db = await connectTo(await newDatabase());
		const closes = Array.from({ length: 1500 }, (_, at) => ({
			date: istanbulDate(at * DAY),
			close: at === 1400 ? null : 1,
		}));
		await expect(importCloses(db, "USD", closes, "2027-01-06")).rejects.toThrow(/null/i);
		expect(await pointsIn(db)).toEqual([]);
		expect(await db.selectFrom("market").select("kind").execute()).toEqual([{ kind: "sample" }]);
	});

	test("beside a running server, refuses another instrument's file and leaves today's live price", async () => {
		const market = await runMarket();
		const db = await connectTo(market.database);
		const load = (close) =>
			importCloses(
				db,
				"USD",
				["2027-01-05", "2027-01-06"].map((date) => ({ date, close })),
				istanbulDate(NOON),
			);
		await expect(load(3310)).rejects.toThrow("The file has 3310 on 2027-01-06, but USD stood at 40 on 2027-01-06");
		await load(38);
		await load(39);
		expect(await market.get("/history?code=USD&range=1M")).toMatchObject([{ close: 39 }, { close: 40 }]);
	});
});
