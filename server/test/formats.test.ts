import { describe, expect, test } from "vitest";
import { readReply } from "../src/feeds/formats";
import { sending, snapshotOf } from "./support/feedServer";
import { localServer, runCommand, scratchFile } from "./support/harness";
import {
	BANK,
	boardOf,
	DEALER,
	EURO_RATES,
	EXCHANGE,
	EXCHANGE_TIME,
	KEYED_NUMBERS,
	KEYED_STRINGS,
} from "./support/replies";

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
		expect(quotes.length + 3 + missing.length).toBe(112);
	});

	test("with Turkish strings, after a byte-order mark", async () => {
		const { quote, withheld } = await check(`\ufeff  ${JSON.stringify(KEYED_STRINGS)}`, "keyed-json");
		expect(withheld).toEqual([]);
		expect(quote.ONS).toMatchObject({ buy: 4020.1, sell: 4021.3 });
		expect(quote.GRA.changePct).toBeCloseTo(-0.31, 3);
		expect([quote.GRA.sell, quote.CUMHURIYET.sell, quote.AYAR22.sell]).toEqual([5599.2, 37700, 5116.5]);
	});
});

test("dealer-json takes new and old-dated coins and each row's own time, and works gram prices out from ounces", async () => {
	const { quote, reasons } = await check(DEALER, "dealer-json");
	expect(reasons).toEqual({ DKK: "the spread is 371.4%, over 50%" });
	expect(quote.HAS).toMatchObject({ buy: 5570.25, sell: 5610.75, prevClose: null, changePct: null });
	expect([quote.GRA.sell, quote.CEYREK.sell, quote.TAM.sell, quote.AYAR14.sell]).toEqual([5620, 9260, 36900, 4130]);
	expect(quote.CEYREK_ESKI).toMatchObject({ buy: 9000, sell: 9200 });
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

const rowsOf = (reply) => readReply(typeof reply === "string" ? reply : JSON.stringify(reply)).rows;
const sellsOf = (reply) => Object.fromEntries(rowsOf(reply).map(({ code, sell }) => [code, sell]));

test("keyed-json reads Turkish fields, and rows under Rates", () => {
	const Update_Date = "2026-03-04 14:20:01";
	const rows = [{ code: "USD", buy: 43.1, sell: 43.308, changePct: -0.25, updatedAt: EXCHANGE_TIME }];
	expect(rowsOf({ Update_Date, USD: { Alış: "43,1000", Satış: "43,3080", Değişim: "%-0,25" } })).toEqual(rows);
	expect(
		rowsOf({ Meta_Data: { Update_Date }, Rates: { USD: { Buying: 43.1, Selling: 43.308, Change: -0.25 } } }),
	).toEqual(rows);
});

describe("row-json", () => {
	test("takes retail over wholesale, old-dated coins, and no scrap", () => {
		const board = boardOf([
			["GAT", "5.560,00", "5.610,00"],
			["PGA", "5.560,00", "5.650,00"],
			["B_T", "5.000,00", "5.050,00"],
			["EC", "9.000,00", "9.200,50"],
			["XAUUSD", "4.020,10", "4.021,30"],
			["USD", "43,100", "43,308"],
		]);
		expect(sellsOf(board)).toEqual({ GRA: 5650, CEYREK_ESKI: 9200.5, ONS: 4021.3, USD: 43.308 });
	});

	test("reads the board without a P, and passes over workmanship", () => {
		const board = boardOf([
			["GA", "5.560", "5.650"],
			["C", "9.100", "9.260"],
			["I_C", "90", "180"],
			["AG", "79,10", "84,20"],
		]);
		expect(sellsOf(board)).toEqual({ GRA: 5650, CEYREK: 9260, GUMUS: 84.2 });
	});
});

describe("exchange-json", () => {
	const rows = [{ code: "BTC", buy: 4_330_000, sell: 4_331_000, updatedAt: EXCHANGE_TIME }];

	test("takes the listed coins' lira pairs, without a change", () => {
		expect(rowsOf(EXCHANGE)).toEqual(rows);
		expect(
			rowsOf([{ symbol: "BTCTRY", bidPrice: "4330000.000", askPrice: "4331000.000", closeTime: EXCHANGE_TIME }]),
		).toEqual(rows);
	});

	test("in the short reply, leaves out a price that its Tether pair has left behind", () => {
		const prices = {
			USDTTRY: "43.300",
			DOTUSDT: "3.000",
			DOTTRY: "300.000",
			UNIUSDT: "6.000",
			UNITRY: "260.000",
			SOLTRY: "0.000",
		};
		expect(sellsOf(Object.entries(prices).map(([symbol, price]) => ({ symbol, price })))).toEqual({
			USDT: 43.3,
			UNI: 260,
		});
	});
});

describe("base-rates", () => {
	test("crosses the euro's XML into lira, as daily rates", () => {
		expect(sellsOf(EURO_RATES)).toEqual({ EUR: 50.4, USD: 43.4483, JPY: 0.28 });
		expect(rowsOf(EURO_RATES)[0]).toMatchObject({ daily: true, updatedAt: Date.parse("2026-03-04T15:00:00Z") });
	});

	test("takes any base, with or without its own row, and no metal", () => {
		expect(sellsOf({ base_code: "SEK", rates: { SEK: 1, TRY: 4.5, USD: 0.1, XAG: 0.002 } })).toEqual({
			SEK: 4.5,
			USD: 45,
		});
		expect(sellsOf({ base: "TRY", date: "2026-03-04", rates: { USD: 0.025, EUR: 0 } })).toEqual({ USD: 40, EUR: NaN });
		expect(() => rowsOf({ base: "USD", rates: { EUR: 0.9 } })).toThrow("no rate for the lira");
	});
});

test.each([
	["<!DOCTYPE html><p>secret", "an HTML page"],
	["<secret>1</secret>", "XML with neither"],
	["secret,close\n2026-03-04,43.1", "like CSV"],
	["secret", "neither JSON nor XML"],
	[{ error: "secret" }, "an error message"],
	[{ secret: { value: 1 } }, "a JSON object with 1 key"],
	[[{ secret: 1 }, 2], "a JSON list of 2 items"],
])("reply %# of no known format is described, and not quoted", (reply, looks) => {
	expect(() => rowsOf(reply)).toThrow(looks);
	expect(() => rowsOf(reply)).not.toThrow("secret");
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
		[BANK, "keyed-json", "looks like bank-xml, not keyed-json"],
		[BANK.slice(0, 260), "bank-xml", "not whole XML"],
		[KEYED_STRINGS, "dealer-json", "looks like keyed-json, not dealer-json"],
		[{ XYZ: { Selling: 1 } }, "keyed-json", "no known instrument"],
		[{ ...snapshotOf(), sample: true }, "snapshot", "marked as sample"],
		[" ", "snapshot", "empty"],
	])("says why reply %# gives no prices", async (reply, format, cause) => {
		const result = await runCommand(["feeds", "check", scratchFile(reply), "--format", format]);
		expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining(cause) });
	});
});
