import fc from "fast-check";
import { toBook } from "../src";

fc.configureGlobal({ seed: 20270106, numRuns: 300 });

export const quote = (code, buy, sell, more = {}) => ({
	code,
	buy,
	sell,
	prevClose: null,
	changePct: null,
	updatedAt: "2027-01-06T09:00:00Z",
	...more,
});

export const book = toBook([
	quote("USD", 39.95, 40, { prevClose: 39.8 }),
	quote("EUR", 43.9, 44, { prevClose: 44.2 }),
	quote("GRA", 3300, 3310, { prevClose: 3310 }),
	quote("CEYREK", 5350, 5450),
	quote("BTC", 3_990_000, 4_000_000),
	quote("ONS", 2500, 2501),
]);

/** A plain decimal within the input limits, without leading or trailing zeros. */
export const decimals = (wholeDigits = 12, places = 8) =>
	fc
		.tuple(fc.integer({ min: 1, max: wholeDigits }), fc.integer({ min: 0, max: places }))
		.chain(([whole, fraction]) => fc.stringMatching(new RegExp(`^[0-9]{${whole}}\\.[0-9]{${fraction}}$`)))
		.map((text) => text.replace(/^0+(?=\d)/, "").replace(/\.?0*$/, ""));

export const positives = (wholeDigits, places) => decimals(wholeDigits, places).filter((text) => text !== "0");

/** Arithmetic on BigInt fractions that shares nothing with the code under test. */
export const fraction = {
	of: (text) => {
		const [whole, part = ""] = text.split(".");
		return [BigInt(whole + part), 10n ** BigInt(part.length)];
	},
	plus: ([a, b], [c, d]) => [a * d + c * b, b * d],
	times: ([a, b], [c, d]) => [a * c, b * d],
	over: ([a, b], [c, d]) => [a * d, b * c],
	round: ([top, bottom], places) => {
		const digits = ((2n * top * 10n ** BigInt(places) + bottom) / (2n * bottom)).toString().padStart(places + 1, "0");
		return `${digits.slice(0, -places)}.${digits.slice(-places)}`.replace(/\.?0*$/, "");
	},
};
