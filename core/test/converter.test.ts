import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
	boardPair,
	convert,
	EMPTY_ENTRY,
	entryFigure,
	entryFromResult,
	entryOf,
	entrySchema,
	entryValue,
	Exact,
	exchangeRateOf,
	formatAmount,
	judgeOffer,
	KEYS,
	liraPrice,
	pairChange,
	presetsFor,
	pressKey,
	readAmount,
	toBook,
	typeCharacter,
	typingOf,
	withAmount,
	writeDecimal,
	writeEntry,
} from "../src";
import { book, decimals, fraction, positives, quote } from "./fixtures";

const NAMES = {
	".": "point",
	"+": "plus",
	"-": "minus",
	"×": "times",
	"÷": "divide",
	C: "clear",
	"<": "back",
	"=": "equals",
};
const press = (entry, key) => {
	const next = pressKey(entry, key, "USD");
	return typeof next === "string" ? entry : next;
};
const typed = (keys, start = EMPTY_ENTRY) => [...keys].reduce((entry, key) => press(entry, NAMES[key] ?? key), start);
const usdTry = { from: "USD", to: "TRY" };

describe("conversion", () => {
	test("both legs use the chosen side", () => {
		expect(convert(book, Exact.of(100), usdTry, "sell").round(8)).toBe("4000");
		expect(convert(book, Exact.of(100), usdTry, "buy").round(8)).toBe("3995");
		expect(convert(book, Exact.of(100), { from: "EUR", to: "USD" }, "sell").round(8)).toBe("110");
	});

	test("a dollar price goes through USD/TRY on the same side", () => {
		expect(liraPrice(book, "ONS", "buy").round(8)).toBe("99875");
		expect(liraPrice({ ONS: book.ONS }, "ONS", "buy")).toBeNull();
	});

	test("an exchange sells the first unit at its buy price and buys the second at its sell price", () => {
		expect(exchangeRateOf(book, usdTry).times(100).round(2)).toBe("3995");
		expect(exchangeRateOf(book, { from: "EUR", to: "USD" }).round(8)).toBe("1.0975");
	});

	test("a missing quote gives no figure", () => {
		expect(convert(book, Exact.of(1), { from: "GBP", to: "TRY" }, "sell")).toBeNull();
	});

	test("a cross pair's change comes from both legs' previous closes", () => {
		expect(pairChange(book, { from: "EUR", to: "USD" }).round(4)).toBe("-0.9502");
		expect(pairChange(book, { from: "BTC", to: "USD" })).toBeNull();
	});

	test("gold and crypto have small presets first", () => {
		expect(presetsFor("USD")).toEqual([100, 500, 1000, 5000]);
		expect(presetsFor("BTC")).toEqual([1, 5, 10, 100, 500, 1000, 5000]);
	});

	test("conversions match exact rational arithmetic", () => {
		fc.assert(
			fc.property(
				decimals(),
				positives(7, 6),
				positives(7, 6),
				fc.integer({ min: 1, max: 12 }),
				(amount, from, to, places) => {
					const prices = toBook([quote("USD", +from, +from), quote("EUR", +to, +to)]);
					const expected = fraction.over(fraction.times(fraction.of(amount), fraction.of(from)), fraction.of(to));
					expect(convert(prices, Exact.of(amount), { from: "USD", to: "EUR" }, "sell").round(places)).toBe(
						fraction.round(expected, places),
					);
				},
			),
		);
	});
});

describe("an offer", () => {
	test("a rate is asked for as a board writes it", () => {
		expect(boardPair(book, { from: "TRY", to: "USD" })).toEqual(usdTry);
		expect(boardPair(book, { from: "USD", to: "EUR" })).toEqual({ from: "EUR", to: "USD" });
	});

	test("a lower figure is worse for a seller and better for a buyer", () => {
		const verdict = judgeOffer(Exact.of(3900), Exact.of(4000), "selling");
		expect([verdict.outcome, verdict.gap.round(2), verdict.gapPercent.round(2)]).toEqual(["worse", "100", "2.5"]);
		expect(judgeOffer(Exact.of(3900), Exact.of(4000), "buying").outcome).toBe("better");
		const outcomes = [799, 800, 20_000, 20_001].map(
			(offer) => judgeOffer(Exact.of(offer), Exact.of(4000), "selling").outcome,
		);
		expect(outcomes).toEqual(["unlikely", "worse", "better", "unlikely"]);
		expect(judgeOffer(Exact.of(1), Exact.ZERO, "buying")).toBeNull();
	});
});

describe("the keypad", () => {
	test.each([
		["2+3×4", "14"],
		["80×.5", "40"],
		["200÷0.5", "400"],
		["5+", "5"],
		["5+×2", "10"],
		["10-2-3", "5"],
		["8÷2÷2", "2"],
		["1..5", "1.5"],
		["007", "7"],
		["12<", "1"],
		["12C", "0"],
		["2+3=×4", "20"],
		["2+3=7", "7"],
		["100÷3=×3", "100"],
		["10+2=<", "1"],
		["2-5+10", "7"],
		["×5", "0"],
		["5.+1", "6"],
	])("%s is %s", (keys, value) => {
		expect(entryValue(typed(keys)).round(20)).toBe(value);
	});

	test.each(["200÷0", "200÷0=", "2-5", "2-5="])("%s has no amount", (keys) => {
		expect(entryValue(typed(keys))).toBeNull();
	});

	test("the expression is grouped as it is typed", () => {
		expect(writeEntry(typed("1234567.50×2000."), "USD", "tr")).toBe("1.234.567,50 × 2.000,");
		expect(writeEntry(typed("100÷3=-"), "USD", "en")).toBe("33.33 −");
	});

	test("a key past the limits is refused with its reason", () => {
		expect(pressKey(typed("123456789012"), "3", "USD")).toBe("tooManyDigits");
		expect(pressKey(typed("0.12345678"), "9", "USD")).toBe("tooManyDecimals");
		expect(pressKey(typed("1+".repeat(29) + "1"), "plus", "USD")).toBe("tooLong");
	});

	test("backspace edits a result's digits, and starts afresh if they are past the limits", () => {
		expect(typed("<", entryFromResult(Exact.of(4000), "back", "TRY")).typed).toBe("4000.0");
		expect(typed("<", entryFromResult(Exact.of("4000000000000000"), "back", "TRY"))).toEqual(EMPTY_ENTRY);
		expect(typed("<", entryOf("4000000000000000"))).toEqual(EMPTY_ENTRY);
	});

	test("no key sequence crashes, shows NaN or leaves an entry that can't be stored", () => {
		fc.assert(
			fc.property(fc.array(fc.constantFrom(...KEYS), { maxLength: 80, size: "max" }), (keys) => {
				let entry = EMPTY_ENTRY;
				for (const key of keys) {
					entry = press(entry, key);
					const result = convert(book, entryValue(entry), { from: "BTC", to: "GRA" }, "sell");
					const figure = entryFigure(entry);
					const shown =
						writeEntry(entry, "USD", "en") +
						formatAmount(result, "GRA", "en") +
						(figure ? writeEntry(figure, "USD", "tr") : "");
					expect(shown).toMatch(/^[\d.,+−×÷— ]+$/);
					expect(entrySchema.safeParse(entry).success).toBe(true);
				}
			}),
		);
	});
});

test("a whole amount completes an open calculation, and otherwise replaces the entry", () => {
	const valueAfter = (keys) => entryValue(withAmount(typed(keys), 500)).toString();
	expect(["3×", "2+3=+", "3", "2+3"].map(valueAfter)).toEqual(["1500", "505", "500", "500"]);
});

describe("a keyboard", () => {
	const keyIn = (text, language, start = EMPTY_ENTRY) =>
		[...text].reduce(
			(typing, character) => {
				const next = typeCharacter(typing, character, language);
				return typeof next === "string" ? typing : next;
			},
			typingOf(start, language),
		).entry;

	test.each([
		["50.000", "tr", "50000"],
		["50.000", "en", "50.000"],
		["1.250,50", "en", "1250.50"],
		["1.000.0", "tr", "10000"],
		["1.0005", "tr", "1.0005"],
		["1.2.3", "tr", "1.23"],
		[",5", "en", "0.5"],
	])("%j in %s types %s", (text, language, digits) => {
		expect(keyIn(text, language)).toEqual({ carried: null, typed: digits });
	});

	test("goes on from the keys on screen, and changes the last number alone", () => {
		expect(keyIn("0", "tr", typed("2+1.25")).typed).toBe("2+1.250");
		expect(keyIn(".000", "tr", typed("2=×5"))).toEqual({ carried: "2", typed: "*5000" });
	});

	test("types what the reader reads, and never leaves a bad entry", () => {
		const languages = fc.constantFrom("tr", "en");
		const written = fc.tuple(decimals(), languages).map(([value, language]) => writeDecimal(value, language));
		const mashed = fc.string({ unit: fc.constantFrom(..."0159.,"), maxLength: 11 });
		fc.assert(
			fc.property(fc.oneof(written, mashed), languages, (text, language) => {
				const entry = entrySchema.parse(keyIn(text, language));
				const { value } = readAmount(text, language);
				// The keypad counts a decimal's trailing zeros against its limit, and the reader doesn't.
				fc.pre(value !== undefined && !/[.,]\d{9}/.test(text));
				expect(entryValue(entry).toString()).toBe(value);
			}),
		);
	});
});
