import type { PricePoint } from "../api/history";
import type { Histories } from "../history/pairHistory";
import { pointOn } from "../history/ranges";
import { Exact, percentChange } from "../numbers/exact";
import { type Book, legsOf, liraPrice } from "../prices/book";
import { istanbulDate, yearBefore } from "../time";

export const WHAT_IF_RIVALS = ["USD", "EUR", "GRA", "BTC"] as const;

interface WhatIfResult {
	/** The day of the price that was used: the one asked for, or the nearest before it. */
	date: string;
	priceThen: Exact;
	value: Exact;
	change: Exact;
}

export const whatIfDateProblem = (date: string, today: string): "future" | "outOfRange" | undefined =>
	date > today ? "future" : date < yearBefore(today) ? "outOfRange" : undefined;

const dateOf = ({ ts }: PricePoint): string => istanbulDate(Date.parse(ts));

/** What `amount` lira, put into an instrument on `date`, is worth today. Null without a price for either day. */
export const whatIf = (
	book: Book,
	histories: Histories,
	code: string,
	date: string,
	amount: string,
): WhatIfResult | null => {
	const point = pointOn(histories[code], date);
	const priceNow = liraPrice(book, code, "sell");
	if (!point || !priceNow) return null;
	// A dollar price goes through the dollar rate of its own day.
	const dollarRate = legsOf(code).length > 1 ? pointOn(histories.USD, dateOf(point))?.close : 1;
	if (!dollarRate) return null;

	const priceThen = Exact.of(point.close).times(dollarRate);
	return {
		date: dateOf(point),
		priceThen,
		value: Exact.of(amount).over(priceThen).times(priceNow),
		change: percentChange(priceNow, priceThen),
	};
};
