import { DAY, istanbulDate } from "@lira/core";
import { describe, expect, test } from "vitest";
import { importCloses, importSeries } from "../src/history/import/importCloses";
import { dateByClose } from "../src/history/import/periods";
import { readRates } from "../src/history/import/readRates";
import { loadPoints, savePoints } from "../src/history/store";
import { connectTo, newDatabase, runCommand, scratchFile } from "./support/harness";

const TODAY = "2027-01-06";
const closesOf = (days) => Object.entries(days).map(([date, close]) => ({ date, close }));
const databaseWith = async (histories) => {
	const db = await connectTo(await newDatabase());
	for (const [code, days] of Object.entries(histories)) await importCloses(db, code, closesOf(days), TODAY);
	return db;
};
const load = (db, code, days, options = {}) => importSeries(db, [{ code, closes: closesOf(days) }], TODAY, options);
const stored = async (db, code) => (await loadPoints(db, code, DAY, 0)).map(({ close }) => close);

describe("a file's unit", () => {
	const USD = { "2025-03-07": 36.1, "2025-03-10": 36.2 };
	const DOLLARS = { "2025-03-09": 80_000.1, "2025-03-10": 79_000 };

	test("is asked for a coin, even when forced, and dollars go through the day's rate or the one before", async () => {
		const db = await databaseWith({ USD });
		await expect(load(db, "BTC", DOLLARS, { force: true })).rejects.toThrow("--unit USD or --unit TRY");
		await load(db, "BTC", DOLLARS, { unit: "USD" });
		expect(await stored(db, "BTC")).toEqual([2_888_003.6, 2_859_800]);
	});

	test.each(["2025-03-01", "2025-03-10", "2025-03-25"])("is settled by a price stored on %s", async (date) => {
		const db = await databaseWith({ USD, BTC: { [date]: 2_900_000 } });
		expect(await load(db, "BTC", DOLLARS)).toMatchObject([{ fileUnit: "USD" }]);
		expect(await load(db, "BTC", { "2025-03-11": 2_950_000 })).toMatchObject([{ fileUnit: "TRY" }]);
	});

	test("needs a rate for every row", async () => {
		const db = await databaseWith({ USD });
		await expect(load(db, "BTC", { "2025-03-05": 1, "2025-03-06": 1, ...DOLLARS }, { unit: "USD" })).rejects.toThrow(
			/from 2025-03-05 to 2025-03-06.*--from 2025-03-09/,
		);
		await expect(load(db, "BTC", { "2025-03-20": 1, "2025-03-21": 1 }, { unit: "USD" })).rejects.toThrow(
			"stored for 2025-03-21",
		);
		expect(await stored(db, "BTC")).toEqual([]);
	});

	test("may be lira for the ounce, but not dollars for the dollar", async () => {
		const db = await databaseWith({ USD });
		await load(db, "ONS", { "2025-03-10": 104_980 }, { unit: "TRY" });
		expect(await stored(db, "ONS")).toEqual([2900]);
		await expect(load(db, "USD", USD, { unit: "USD" })).rejects.toThrow("Leave --unit out");
	});
});

describe("a file's dates", () => {
	const dated = (code, dates, dating) =>
		dateByClose([{ code, closes: dates.split(" ").map((date) => ({ date, close: 1 })) }], dating, TODAY)[0]
			.closes.map(({ date }) => date)
			.join(" ");

	test.each([
		["Sundays", "ONS", "2025-03-06 2025-03-09 2025-03-10", "2025-03-07 2025-03-10 2025-03-11"],
		["a week", "USD", "2025-03-02 2025-03-09 2025-03-16", "2025-03-07 2025-03-14 2025-03-21"],
		["a week", "USD", "2025-03-03 2025-03-11 2025-03-17", "2025-03-07 2025-03-14 2025-03-21"],
		["a week", "BTC", "2026-12-20 2026-12-27 2027-01-03", "2026-12-26 2027-01-02"],
		["a month", "GRA", "2026-10-01 2026-11-01 2026-12-01 2027-01-01", "2026-10-30 2026-11-30 2026-12-31"],
	])("with %s for %s are refused, moved or kept: %s", (sign, code, dates, closingDays) => {
		expect(() => dated(code, dates)).toThrow(new RegExp(`${sign}.*--dated-by start`));
		expect(dated(code, dates, "start")).toBe(closingDays);
		expect(dated(code, dates, "close")).toBe(dates);
	});

	test.each([
		["GRA", "2025-03-06 2025-03-07 2025-03-09 2025-03-10"],
		["BTC", "2025-03-08 2025-03-09 2025-03-10"],
	])("are closing days for %s on %s", (code, dates) => {
		expect(dated(code, dates)).toBe(dates);
		expect(() => dated(code, dates, "start")).toThrow("Leave the option out");
	});

	test("that once landed early are all moved by a forced import", async () => {
		const days = { "2025-03-02": 36.1, "2025-03-09": 36.2, "2025-03-16": 36.3 };
		const db = await databaseWith({ USD: days });
		await importSeries(db, dateByClose([{ code: "USD", closes: closesOf(days) }], "start", TODAY), TODAY, {
			force: true,
		});
		const dates = (await loadPoints(db, "USD", DAY, 0)).map(({ ts }) => istanbulDate(ts));
		expect(dates).toEqual(["2025-03-07", "2025-03-14", "2025-03-21"]);
	});
});

describe("a file over 10% from the stored closes", () => {
	const USD = { "2025-08-04": 40, "2025-08-05": 40, "2025-08-06": 40 };

	test("is refused on most shared days, and not on a few", async () => {
		const db = await databaseWith({ USD });
		await expect(load(db, "USD", { ...USD, "2025-08-04": 47, "2025-08-05": 47 })).rejects.toThrow(
			/2 of the 3 days.*--force/,
		);
		await load(db, "USD", { ...USD, "2025-08-04": 47, "2025-08-05": 44 });
		expect(await stored(db, "USD")).toEqual([47, 44, 40]);
	});

	test("replaces a day's high and low when forced", async () => {
		const db = await databaseWith({});
		await savePoints(db, DAY, [
			{ code: "USD", ts: Date.parse("2025-08-04T20:59:59.500Z"), close: 47, high: 48, low: 46 },
		]);
		await load(db, "USD", { "2025-08-04": 40 }, { force: true });
		const [{ ts, close, high = close, low = close }] = await loadPoints(db, "USD", DAY, 0);
		expect([istanbulDate(ts), close, high, low]).toEqual(["2025-08-04", 40, 40, 40]);
	});
});

describe("a table of currencies", () => {
	const TABLE =
		"Date,USD,CYP,CHF,GBP,TRY,\n2025-08-05,1.25,0.58,N/A,N/A,50.5,\n2025-08-04,1.25,0.58,N/A,0.8,50,\n2025-08-01,1.25,0.58,N/A,0.8,N/A,\n";
	const read = (text, base) =>
		Object.fromEntries(
			readRates(text, base, TODAY, {}).map(({ code, closes }) => [code, closes.map(({ close }) => close)]),
		);

	test.each([
		["EUR", TABLE, { EUR: [50, 50.5], USD: [40, 40.4], GBP: [62.5] }],
		["USD", "Tarih;USD;USD/EUR;usdtry\n04.08.2025;1;0,8;40", { USD: [40], EUR: [50] }],
		["TRY", "Date,USD,EUR\n2025-08-04,0.025,0.02", { USD: [40], EUR: [50] }],
	])("per %s gives lira prices", (base, text, closes) => {
		expect(read(text, base)).toEqual(closes);
	});

	test.each([
		["USD", TABLE, "not per 1 USD"],
		["EUR", "Date,USD\n2025-08-04,1.25", "header TRY"],
		["EUR", "Date,USD,USD,TRY\n2025-08-04,1.25,1.26,50", "two USD columns"],
		["EUR", "Date,USD,TRY\n2025-08-04,abc,50", 'Column USD: Line 2: "abc" is not a price'],
	])("per %s is refused with its cause, %#", (base, text, message) => {
		expect(() => read(text, base)).toThrow(message);
	});

	test("is imported whole or not at all", async () => {
		const database = await newDatabase();
		const db = await connectTo(database);
		await importCloses(db, "GBP", closesOf({ "2025-08-04": 50 }), TODAY);
		const run = (...options) =>
			runCommand(["history", "import", scratchFile(TABLE), "--base", "eur", ...options], database);
		expect((await run()).stderr).toMatch(/GBP stood at 50.*\nNothing was imported/);
		expect(await stored(db, "EUR")).toEqual([]);
		expect((await run("--force")).stdout).toMatch(/2 closes for EUR.*2 closes for USD.*1 closes for GBP/s);
	});
});
