import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
	Exact,
	formatAmount,
	formatChange,
	formatGain,
	formatListPrice,
	formatPercent,
	formatRate,
	readAmount,
	readField,
	roundAmount,
	limitProblem,
	textIn,
	writeDecimal,
	writeUnambiguous,
} from "../src";
import { decimals } from "./fixtures";

const languages = fc.constantFrom("tr", "en");

describe("formatting", () => {
	test.each([
		[Exact.of(0.7).times(39.95), "TRY", "27.97"],
		[4000, "TRY", "4,000.00"],
		[Exact.of(1).over(4_000_000), "BTC", "0.00000025"],
		[Exact.of(1).over(40), "USD", "0.025"],
		[Exact.of(1).over(3310), "GRA", "0.0003021"],
		["1.23456", "GRA", "1.2346"],
		["1.5", "BTC", "1.50"],
		["0.99996", "USD", "1.00"],
		[0, "USD", "0.00"],
		[Exact.of("999999999999").times(4_000_000), "TRY", "3,999,999,999,996,000,000.00"],
		[1e-12, "TRY", "0.000000000001"],
		[null, "TRY", "—"],
	])("%s %s shows as %s", (value, unit, shown) => {
		expect(formatAmount(value, unit, "en")).toBe(shown);
	});

	test("a rate has up to 4 decimals below 1,000 and 2 from there", () => {
		expect([40, 46.84315, 999.12345, 1000.126, 0.00028507].map((rate) => formatRate(rate, "en"))).toEqual([
			"40.00",
			"46.8432",
			"999.1235",
			"1,000.13",
			"0.0002851",
		]);
	});

	test("each language has its own marks and its own place for the percent sign", () => {
		expect(formatAmount(4000, "TRY", "tr")).toBe("4.000,00");
		expect(formatPercent(Exact.of(1.25), "tr")).toBe("%1,25");
		expect(formatPercent(Exact.of(1.25), "en")).toBe("1.25%");
		expect(formatChange(Exact.of(-0.34), "tr")).toBe("−%0,34");
		expect(formatChange(Exact.of(10), "en")).toBe("+10.00%");
		expect(formatGain(Exact.of(-300), "TRY", "en")).toBe("−300.00");
	});

	test("zero never has a sign", () => {
		expect(formatChange(Exact.of(-0.004), "en")).toBe("0.00%");
		expect(formatGain(Exact.of(0).times(-1), "TRY", "en")).toBe("0.00");
	});

	test("a figure is rounded once, so a third of a half-kuruş times three still rounds up", () => {
		expect(formatAmount(Exact.of("1.015").over(3).times(3), "TRY", "en")).toBe("1.02");
	});
});

describe("reading an amount", () => {
	test.each([
		["1.250,50", "1250.5"],
		["1,250.50", "1250.5"],
		["1.000.000", "1000000"],
		["1,000,000", "1000000"],
		["1 000 000", "1000000"],
		["1\u202f000,5", "1000.5"],
		["1'000.5", "1000.5"],
		["7,5", "7.5"],
		["7.5", "7.5"],
		[",5", "0.5"],
		["5,", "5"],
		["0.250", "0.25"],
		["0,250", "0.25"],
		["1234.567", "1234.567"],
		["₺4.000,00", "4000"],
		[" 4.000,00 TL", "4000"],
		["100 usd", "100"],
		["$ 12.5", "12.5"],
		["5 USDT", "5"],
		["3 AYAR22", "3"],
		["10 gr.", "10"],
		["50 bin", "50000"],
		["1,5 MİLYON TL", "1500000"],
		["$2.25 billion", "2250000000"],
		["1.250.000,-", "1250000"],
		["250.-TL", "250"],
		["2 çeyrek", "2"],
		["1250,5\r\n", "1250.5"],
		["007", "7"],
		["+5", "5"],
		["999999999999.99999999", "999999999999.99999999"],
	])("%j is %s in both languages", (text, value) => {
		expect(readAmount(text, "tr")).toEqual({ value });
		expect(readAmount(text, "en")).toEqual({ value });
	});

	test("where both readings are possible the language decides, and the other is offered", () => {
		expect(readAmount("50.000", "tr")).toEqual({ value: "50000", other: "50" });
		expect(readAmount("1.250 bin", "tr")).toEqual({ value: "1250000", other: "1250" });
		expect(readAmount("50.000", "en")).toEqual({ value: "50", other: "50000" });
		expect(readAmount("50,000", "tr")).toEqual({ value: "50", other: "50000" });
		expect(readAmount("50,000", "en")).toEqual({ value: "50000", other: "50" });
	});

	test.each([
		["1.2.3", "marks"],
		["12,34,5", "marks"],
		["1,2.5", "marks"],
		["abc", "notANumber"],
		["1e5", "notANumber"],
		["TL", "notANumber"],
		["5-3", "notANumber"],
		["bin", "notANumber"],
		["2 bin 500", "notANumber"],
		["100\n200\n", "several"],
		["100\t200", "several"],
		["12 50", "several"],
		["1 2500", "several"],
		["1000 milyar", "tooManyDigits"],
		["-5", "negative"],
		["₺−5", "negative"],
		["  ", "empty"],
		[",", "empty"],
		["1234567890123", "tooManyDigits"],
		["0.123456789", "tooManyDecimals"],
	])("%j is refused as %s", (text, problem) => {
		expect(readAmount(text, "tr")).toEqual({ problem });
		expect(readAmount(text, "en")).toEqual({ problem });
	});

	test("a field's rule refuses zero and half a coin", () => {
		expect(readField({ text: "0,0", language: "tr" }, "positive")).toEqual({ problem: "zero" });
		expect(readField({ text: "1,5", language: "tr" }, "count")).toEqual({ problem: "notWhole" });
		expect(readField({ text: "0", language: "tr" }, "any")).toEqual({ value: "0" });
	});

	test("the reader inverts the formatter in both languages", () => {
		fc.assert(
			fc.property(decimals(), languages, fc.constantFrom("TRY", "GRA", "BTC"), (value, language, unit) => {
				expect(readAmount(writeDecimal(value, language), language).value).toBe(value);
				const shown = Exact.of(roundAmount(value, unit)).toString();
				fc.pre(!limitProblem(shown));
				expect(readAmount(formatAmount(value, unit, language), language).value).toBe(shown);
			}),
		);
	});

	test("a field keeps its value when the language changes", () => {
		fc.assert(
			fc.property(decimals(7, 4), languages, languages, (value, before, after) => {
				const text = textIn({ text: writeDecimal(value, before), language: before }, after);
				expect(readAmount(text, after).value).toBe(value);
				expect(readAmount(writeUnambiguous(value, before), after)).toEqual({ value });
			}),
		);
	});

	test("any text gives a plain decimal or a reason", () => {
		fc.assert(
			fc.property(
				fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^[0-9., ₺TL-]{0,20}$/)),
				languages,
				(text, language) => {
					const reading = readAmount(text, language);
					expect(reading.problem ?? reading.value).toMatch(/^([a-zA-Z]+|\d+(\.\d+)?)$/);
				},
			),
		);
	});
});

test("a list's prices keep their column's decimals, and tiny ones get the digits they need", () => {
	const prices = { USD: 42.11, EUR: 48.828, GRA: 3310, GUMUS: 75.456, IDR: 0.00116, PEPE: 0.00028615 };
	expect(Object.entries(prices).map(([code, price]) => formatListPrice(price, code, "tr"))).toEqual([
		"42,1100",
		"48,8280",
		"3.310,00",
		"75,46",
		"0,001160",
		"0,0002862",
	]);
});
