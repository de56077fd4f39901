import type { Quote } from "../api/quotes";
import { instrumentOf } from "../instruments/catalog";
import { Exact, percentChange } from "../numbers/exact";

/** Quotes by code. */
export type Book = Readonly<Record<string, Quote | undefined>>;

export const SIDES = ["buy", "sell"] as const;
export type Side = (typeof SIDES)[number];

export const toBook = (quotes: readonly Quote[]): Book =>
	Object.fromEntries(quotes.map((quote) => [quote.code, quote]));

/** The codes whose prices multiply to a unit's price in lira: none for the lira, two for what is quoted in dollars. */
export const legsOf = (code: string): string[] => {
	if (code === "TRY") return [];
	return instrumentOf(code).quoteUnit === "USD" ? [code, "USD"] : [code];
};

/** The available quotes that figures in these units depend on. */
export const quotesBehind = (book: Book, codes: readonly string[]): Quote[] =>
	[...new Set(codes.flatMap(legsOf))].flatMap((leg) => book[leg] ?? []);

/** One unit's price in lira, or null where a quote is missing. */
export const liraPrice = (book: Book, code: string, field: Side | "prevClose"): Exact | null =>
	legsOf(code).reduce<Exact | null>((price, leg) => {
		const factor = book[leg]?.[field];
		return price && factor ? price.times(factor) : null;
	}, Exact.of(1));

export const dailyChange = ({ sell, prevClose }: Pick<Quote, "sell" | "prevClose">): Exact | null =>
	prevClose === null ? null : percentChange(sell, prevClose);

/** Null where the feed gives one price. */
export const spreadPercent = ({ buy, sell }: Pick<Quote, "buy" | "sell">): Exact | null =>
	buy === sell ? null : percentChange(sell, buy);
