import { GRAMS_PER_OUNCE, instrumentOf, INSTRUMENTS } from "@lira/core";
import { type Rejection, show } from "./prices";

const LEAST = 0.8;
const MOST = 1.4;

/** Instruments that are the same thing in other amounts. */
interface Family {
	name: string;
	/** The member that is one unit of it, in lira. */
	unit: string;
	/** How many units each member is. */
	members: Record<string, number>;
}

const DOLLAR: Family = { name: "a dollar", unit: "USD", members: { USD: 1, USDT: 1, USDC: 1 } };
const SILVER: Family = { name: "a gram of silver", unit: "GUMUS", members: { GUMUS: 1, XAG: GRAMS_PER_OUNCE } };
const GOLD: Family = {
	name: "a gram of fine gold",
	unit: "GRA",
	members: Object.fromEntries(
		INSTRUMENTS.flatMap(({ code, goldGrams, purity = 1 }) => (goldGrams ? [[code, goldGrams * purity]] : [])),
	),
};

export interface RelationsInput {
	/** One reply's sell prices, by code. */
	sells: ReadonlyMap<string, number>;
	/** What each instrument is thought to be worth. It only settles a tie. */
	expected: (code: string) => number | undefined;
	/** For a reply that has no dollar of its own. */
	servedDollar: number | undefined;
}

/** Of two middle values it takes the likelier, since their mean would be far from both. */
const medianOf = (values: number[], expected: number): number => {
	const sorted = values.toSorted((one, other) => one - other);
	const [low = NaN, high = NaN] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
	return expected * expected < low * high ? low : high;
};

const checkFamily = (
	{ name, unit, members }: Family,
	{ sells, expected }: RelationsInput,
	dollar: number | undefined,
): [string, Rejection][] => {
	const perUnit = Object.entries(members).flatMap(([code, units]) => {
		const lira = (sells.get(code) ?? NaN) * (instrumentOf(code).quoteUnit === "USD" ? (dollar ?? NaN) : 1);
		return Number.isNaN(lira) ? [] : { code, price: lira / units };
	});
	const median = medianOf(
		perUnit.map(({ price }) => price),
		expected(unit) ?? NaN,
	);
	return perUnit
		.filter(({ price }) => price < LEAST * median || price > MOST * median)
		.map(({ code, price }) => [
			code,
			{ reason: `it comes to ${show(price, 4)} for ${name}, where its other forms give ${show(median, 4)}` },
		]);
};

/** Rule 3, relations: within one reply, the forms of one thing cost about the same. */
export const checkRelations = (input: RelationsInput): Map<string, Rejection> => {
	const { sells, servedDollar } = input;
	const withDollar = servedDollar && !sells.has("USD") ? new Map([...sells, ["USD", servedDollar]]) : sells;
	const dollars = new Map(checkFamily(DOLLAR, { ...input, sells: withDollar }, undefined));
	const dollar = dollars.has("USD") ? servedDollar : withDollar.get("USD");
	return new Map([...dollars, ...checkFamily(GOLD, input, dollar), ...checkFamily(SILVER, input, dollar)]);
};
