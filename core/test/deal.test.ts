import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
	Exact,
	findAmounts,
	formatAmount,
	INSTRUMENTS,
	judgeDeal,
	LANGUAGES,
	pairHistory,
	searchInstruments,
	searchPair,
	UNITS,
	withFee,
} from "../src";
import { book } from "./fixtures";

describe("an offer for 1,000 USD", () => {
	const judge = (side, rate, fee = null, board = { from: "USD", to: "TRY" }) => {
		const { total, verdict } = judgeDeal(book, { board, side, amount: Exact.of(1000), rate, fee });
		return [total.round(2), verdict?.gap.round(2), verdict?.outcome];
	};

	test.each([
		["buying", "40.5", null, ["40500", "500", "worse"]],
		["selling", "39.5", null, ["39500", "450", "worse"]],
		["selling", "39.97", null, ["39970", "20", "better"]],
		["buying", "40.000004", null, ["40000", "0", "same"]],
		["buying", "0.025", null, ["25", "39975", "unlikely"]],
		["buying", "40", { percent: "0.2", isTax: true }, ["40080", "80", "worse"]],
		["selling", "39.95", { percent: "0.2", isTax: true }, ["39950", "0", "same"]],
		["selling", "39.95", { percent: "1", isTax: false }, ["39550.5", "399.5", "worse"]],
	])("%s at %s with %j", (side, rate, fee, figures) => expect(judge(side, rate, fee)).toEqual(figures));

	test("a cross pair's gap is in lira too, and without a price there is no verdict", () => {
		expect(judge("selling", "1.0875", null, { from: "EUR", to: "USD" })).toEqual(["1087.5", "400", "worse"]);
		expect(judge("buying", "47", null, { from: "CHF", to: "TRY" })).toEqual(["47000", undefined, undefined]);
	});
});

test("a fee adds to a cost, and takes from what lira buys", () => {
	const fee = { percent: "2.5", isTax: false };
	expect(withFee(Exact.of(3740), { from: "EUR", to: "TRY" }, fee).round(2)).toBe("3833.5");
	expect(withFee(Exact.of("87.125"), { from: "TRY", to: "EUR" }, fee).round(2)).toBe("85");
});

describe("the amounts in a message", () => {
	test.each([
		["Kira 25.000 TL'dir.", "25000 TRY"],
		["Total: $1,250.50", "1250.5 USD"],
		["2 bin 500 TL", "2500 TRY"],
		["1 milyon 250 bin lira", "1250000 TRY"],
		["5k", "5000"],
		["*1.250,50 TL*", "1250.5 TRY"],
		["€100", "100 EUR"],
		["100€", "100 EUR"],
		["3 çeyrek", "3 CEYREK"],
		["USD 1 000 000", "1000000 USD"],
		["250,- TL", "250 TRY"],
		["100TL", "100 TRY"],
		["05.01.2027 14:30'da 22 ayar için 750 dolarlık ödeme, %20 KDV, tel 0532 123 45 67", "750 USD"],
		["Ayın 5'inde 4.000 TL", "4000 TRY"],
		["Kira 25.000 TL, aidat €100", "25000 TRY|100 EUR"],
		["100 USD 4000 TL", "100 USD|4000 TRY"],
		["100\t200", "100|200"],
		["1.2.3", ""],
		["1e5", ""],
		["-5", ""],
		["merhaba", ""],
	])("%s", (text, found) => {
		expect(
			findAmounts(text, "tr")
				.map(({ value, unit = "" }) => `${value} ${unit}`.trim())
				.join("|"),
		).toBe(found);
	});

	test("whatever the app writes is found again inside a sentence", () => {
		fc.assert(
			fc.property(fc.integer({ min: 100, max: 2e9 }), fc.constantFrom(...LANGUAGES), (kurus, language) => {
				const value = Exact.of(kurus).over(100);
				expect(findAmounts(`Borcun ₺${formatAmount(value, "TRY", language)}.`, language)).toEqual([
					{ value: value.round(2), unit: "TRY" },
				]);
			}),
			{ seed: 20270106, numRuns: 100 },
		);
	});
});

test("a pair's history divides its legs, and an inverted one turns its highs into lows", () => {
	const series = (code, closes) => closes.map(([day, close]) => ({ code, ts: `2027-01-0${day}T20:59:59Z`, close }));
	const histories = {
		USD: series("USD", [
			[2, 40],
			[4, 50],
		]),
		EUR: series("EUR", [
			[1, 42],
			[2, 44],
			[3, 48],
			[4, 55],
		]),
	};
	expect(pairHistory({ from: "EUR", to: "USD" }, histories).map(({ close }) => close)).toEqual([1.1, 1.2, 1.1]);
	expect(pairHistory({ from: "TRY", to: "USD" }, { USD: [{ ...histories.USD[0], high: 50 }] })).toMatchObject([
		{ close: 0.025, low: 0.02 },
	]);
});

describe("search, as people type", () => {
	test.each([
		["dolar kuru", "USD"],
		["çeyrek altını", "CEYREK"],
		["euros", "EUR"],
		["usd/try", "USD"],
		["dolar tl", "USD"],
		["USDTRY", "USD"],
		["ingiltere", "GBP"],
		["24k", "GRA"],
		["€", "EUR"],
		["altın fiyatı", "GRA"],
		["tl", "USD"],
		["kripto", "BTC"],
		["eski", "CEYREK_ESKI"],
		["hurda", "HAS"],
	])("%s finds %s first", (query, code) => expect(searchInstruments(query, INSTRUMENTS)[0]).toBe(code));

	test("it never matches across two words, and names a pair only where two units are meant", () => {
		expect(searchInstruments("euro", INSTRUMENTS)).toEqual(["EUR"]);
		expect(searchInstruments("tl", UNITS)).toEqual(["TRY"]);
		expect(["eur/usd", "euro dolar", "kanada doları"].map(searchPair)).toEqual([
			{ from: "EUR", to: "USD" },
			{ from: "EUR", to: "USD" },
			null,
		]);
	});
});
