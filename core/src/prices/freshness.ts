import type { Quote, QuoteSnapshot } from "../api/quotes";
import { categoryOf } from "../instruments/catalog";
import { MINUTE } from "../time";
import { isMarketOpen, nextBulletinAfter, wasOpenLongerThan } from "./marketHours";

export const STALE_AFTER = 3 * MINUTE;
const FROZEN_AFTER = 15 * MINUTE;

export const isStale = ({ fetchedAt }: Pick<QuoteSnapshot, "fetchedAt">, now: number): boolean =>
	now - Date.parse(fetchedAt) > STALE_AFTER;

/** Whether a quote has stopped updating while its market was open. The sample market never closes. */
export const isFrozen = (quote: Quote, now: number, sample: boolean): boolean => {
	const updatedAt = Date.parse(quote.updatedAt);
	if (now - updatedAt <= FROZEN_AFTER) return false;
	if (quote.daily) return now > nextBulletinAfter(updatedAt);
	return sample || wasOpenLongerThan(FROZEN_AFTER, categoryOf(quote.code), updatedAt, now);
};

/** The age and state of the quotes behind a figure. */
interface Freshness {
	/** When the oldest of them was set. */
	asOf: number;
	frozen: boolean;
	/** One of them comes from a daily bulletin. */
	daily: boolean;
	closed: boolean;
}

/** A figure is as old as its oldest quote. Null when it needs no quote. */
export const freshnessOf = (quotes: readonly Quote[], now: number, sample: boolean): Freshness | null => {
	if (quotes.length === 0) return null;
	return {
		asOf: quotes.reduce((oldest, { updatedAt }) => Math.min(oldest, Date.parse(updatedAt)), now),
		frozen: quotes.some((quote) => isFrozen(quote, now, sample)),
		daily: quotes.some(({ daily }) => daily),
		closed: !sample && quotes.some(({ code }) => !isMarketOpen(categoryOf(code), now)),
	};
};
