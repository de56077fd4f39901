import { describe, expect, test } from "vitest";
import { sending, snapshotOf } from "./support/feedServer";
import { localServer, runCommand, scratchFile } from "./support/harness";
import { BANK, DEALER, KEYED_NUMBERS, KEYED_STRINGS } from "./support/replies";

const check = async (reply, format, ...options) => {
	const { stdout } = await runCommand(["feeds", "check", scratchFile(reply), "--format", format, "--json", ...options]);
	const report = JSON.parse(stdout);
	return {
		...report,
		quote: Object.fromEntries(report.quotes.map((quote) => [quote.code, quote])),
		reasons: Object.fromEntries(report.withheld.map(({ code, reason }) => [code, reason])),
	};
};

describe("keyed-json", () => {
	test("with numbers: a zero ounce, a yen 100 times too small and an old Syrian pound are withheld", async () => {
		const { quote, reasons, missing, quotes } = await check(KEYED_NUMBERS, "keyed-json");
		expect(reasons).toEqual({
			ONS: "the sell price is zero",
			JPY: expect.stringMatching(/times below its rough worth/),
			SYP: expect.stringMatching(/times below its rough worth/),
		});
		expect(quote.USD).toMatchObject({
			buy: 43.1,
			sell: 43.308,
			prevClose: 43.2,
			changePct: 0.25,
			updatedAt: "2026-03-04T11:20:01Z",
		});
		expect(quote.EUR).toMatchObject({ prevClose: 50.4, changePct: 0 });
		expect(quote.XU100).toMatchObject({ buy: 11200.5, sell: 11200.5 });
		expect([quote.CEYREK.sell, quote.AYAR22.sell, quote.PLATIN.sell, quote.PALADYUM.sell]).toEqual([
			9930.25, 5510, 2230, 1920,
		]);
		expect([quote.BTC.usdPrice, quote.PEPE.usdPrice]).toEqual([99500, 0.000007]);
		expect(quote.XAG).toMatchObject({ buy: 57.38362, sell: 57.45544 });
		expect(quote.BGN).toBeUndefined();
		expect(quotes.length + 3 + missing.length).toBe(106);
	});

	test("with Turkish strings, after a byte-order mark", async () => {
		const { quote, withheld } = await check(`\ufeff  ${JSON.stringify(KEYED_STRINGS)}`, "keyed-json");
		expect(withheld).toEqual([]);
		expect(quote.ONS).toMatchObject({ buy: 4020.1, sell: 4021.3 });
		expect(quote.GRA.changePct).toBeCloseTo(-0.31, 3);
		expect([quote.GRA.sell, quote.CUMHURIYET.sell, quote.AYAR22.sell]).toEqual([5599.2, 37700, 5116.5]);
	});
});

test("dealer-json takes the new coins and each row's own time, and works gram prices out from ounces", async () => {
	const { quote, reasons } = await check(DEALER, "dealer-json");
	expect(reasons).toEqual({ DKK: "the spread is 371.4%, over 50%" });
	expect(quote.HAS).toMatchObject({ buy: 5570.25, sell: 5610.75, prevClose: null, changePct: null });
	expect([quote.GRA.sell, quote.CEYREK.sell, quote.TAM.sell, quote.AYAR14.sell]).toEqual([5620, 9260, 36900, 4130]);
	expect(quote.SAR).toMatchObject({ buy: 11.35, updatedAt: "2026-03-03T19:10:00Z" });
	expect(quote.PLATIN).toMatchObject({ buy: 2217.114, sell: 2234.776 });
	expect(quote.GUMUS.sell).toBe(80.06205);
});

test("bank-xml divides by the unit, and dates its bulletin at 15:30", async () => {
	const { quotes } = await check(Buffer.from(BANK, "latin1"), "bank-xml");
	expect(quotes).toMatchObject([
		{ code: "USD", buy: 43.1, sell: 43.1777, prevClose: null, updatedAt: "2026-03-04T12:30:00Z", daily: true },
		{ code: "JPY", buy: 0.275012, sell: 0.276833 },
	]);
});

describe("feeds check", () => {
	test("suggests a scale, which then mends the quote", async () => {
		const { stdout } = await runCommand(["feeds", "check", scratchFile(KEYED_NUMBERS), "--format", "keyed-json"]);
		expect(stdout).toContain('"scale": {"JPY":100,"SYP":100}');
		const { quote } = await check(KEYED_NUMBERS, "keyed-json", "--scale", "jpy=100", "--trust", "SYP");
		expect([quote.JPY.buy, quote.JPY.sell, quote.SYP.sell]).toEqual([0.281, 0.284, 0.0033]);
	});

	test("reads an address, with headers", async () => {
		const feed = await localServer(sending(snapshotOf()));
		const { stdout } = await runCommand(["feeds", "check", feed.url, "--format", "snapshot", "--header", "X-Key: abc"]);
		expect(stdout).toContain("Accepted (6)");
		expect(feed.requests[0].headers["x-key"]).toBe("abc");
	});

	test.each([
		[BANK, "keyed-json", "HTML or XML, not JSON"],
		[BANK.slice(0, 260), "bank-xml", "not whole XML"],
		[KEYED_STRINGS, "dealer-json", 'no "data" object'],
		[DEALER, "keyed-json", "no known instrument"],
		[{ ...snapshotOf(), sample: true }, "snapshot", "marked as sample"],
		[" ", "snapshot", "empty"],
	])("says why reply %# gives no prices", async (reply, format, cause) => {
		const result = await runCommand(["feeds", "check", scratchFile(reply), "--format", format]);
		expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining(cause) });
	});
});
