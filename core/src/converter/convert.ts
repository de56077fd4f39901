import { categoryOf } from "../instruments/catalog";
import { type Exact, percentChange } from "../numbers/exact";
import { type Book, liraPrice, type Side } from "../prices/book";

export interface Pair {
	from: string;
	to: string;
}

export const POPULAR_PAIRS: readonly Pair[] = [
	{ from: "USD", to: "TRY" },
	{ from: "EUR", to: "TRY" },
	{ from: "GBP", to: "TRY" },
	{ from: "GRA", to: "TRY" },
	{ from: "EUR", to: "USD" },
	{ from: "BTC", to: "TRY" },
];

export const reversed = ({ from, to }: Pair): Pair => ({ from: to, to: from });

export const isSamePair = (one: Pair, other: Pair): boolean => one.from === other.from && one.to === other.to;

const ratio = (top: Exact | null, bottom: Exact | null): Exact | null => (top && bottom ? top.over(bottom) : null);

/** How much of `to` one `from` is worth, with both legs on the same side. */
export const rateOf = (book: Book, { from, to }: Pair, field: Side | "prevClose"): Exact | null =>
	ratio(liraPrice(book, from, field), liraPrice(book, to, field));

export const convert = (book: Book, amount: Exact | null, pair: Pair, side: Side): Exact | null =>
	amount && (rateOf(book, pair, side)?.times(amount) ?? null);

/** What an exchange at the quoted prices yields: `from` is sold at its buy price, and `to` bought at its sell price. */
export const exchangeRateOf = (book: Book, { from, to }: Pair): Exact | null =>
	from === to ? rateOf(book, { from, to }, "sell") : ratio(liraPrice(book, from, "buy"), liraPrice(book, to, "sell"));

export const exchange = (book: Book, amount: Exact | null, pair: Pair): Exact | null =>
	amount && (exchangeRateOf(book, pair)?.times(amount) ?? null);

export const pairChange = (book: Book, pair: Pair): Exact | null => {
	const now = rateOf(book, pair, "sell");
	const before = rateOf(book, pair, "prevClose");
	return now && before && percentChange(now, before);
};

export const presetsFor = (unit: string): number[] => {
	const usual = [100, 500, 1000, 5000];
	return ["gold", "crypto"].includes(categoryOf(unit)) ? [1, 5, 10, ...usual] : usual;
};
