import type { Quote, QuoteSnapshot } from "../api/quotes";
import { categoryOf } from "../instruments/catalog";
import { MINUTE } from "../time";
import { isMarketOpen, lastOpenAt, nextBulletinAfter, wasOpenLongerThan } from "./marketHours";

export const STALE_AFTER = 3 * MINUTE;
export const FROZEN_AFTER = 15 * MINUTE;
/** How far two clocks may differ. Nothing dated further ahead counts as current. */
export const CLOCK_TOLERANCE = MINUTE;

const isAhead = (time: string, now: number): boolean => Date.parse(time) - now > CLOCK_TOLERANCE;

export const isStale = ({ fetchedAt }: Pick<QuoteSnapshot, "fetchedAt">, now: number): boolean =>
	now - Date.parse(fetchedAt) > STALE_AFTER || isAhead(fetchedAt, now);

/** Whether a quote has stopped updating while its market was open, or is dated ahead. The sample market never closes. */
export const isFrozen = (quote: Quote, now: number, sample: boolean): boolean => {
	if (isAhead(quote.updatedAt, now)) return true;
	const updatedAt = Date.parse(quote.updatedAt);
	if (now - updatedAt <= FROZEN_AFTER) return false;
	if (quote.daily) return now > nextBulletinAfter(updatedAt);
	return sample || wasOpenLongerThan(FROZEN_AFTER, categoryOf(quote.code), updatedAt, now);
};

const isClosed = ({ code }: Quote, now: number, sample: boolean): boolean =>
	!sample && !isMarketOpen(categoryOf(code), now);

/** Whether every quote of an open market is frozen. With all markets closed, whether every quote is. */
export const isSnapshotFrozen = (snapshot: Pick<QuoteSnapshot, "quotes" | "sample">, now: number): boolean => {
	const sample = snapshot.sample === true;
	const open = snapshot.quotes.filter((quote) => !isClosed(quote, now, sample));
	return (open.length > 0 ? open : snapshot.quotes).every((quote) => isFrozen(quote, now, sample));
};

/** Feeds go on stamping a closed market's price, which is no newer than its close. */
const pricedAt = ({ code, updatedAt }: Quote, now: number, sample: boolean): number =>
	Math.min(Date.parse(updatedAt), sample ? now : lastOpenAt(categoryOf(code), now));

/** When the newest price was set. Null if all are dated ahead, which tells nothing of their age. */
export const newestPriceAt = (snapshot: Pick<QuoteSnapshot, "quotes" | "sample">, now: number): number | null => {
	const times = snapshot.quotes
		.filter(({ updatedAt }) => !isAhead(updatedAt, now))
		.map((quote) => pricedAt(quote, now, snapshot.sample === true));
	return times.length > 0 ? Math.max(...times) : null;
};

/** The age and state of the quotes behind a figure. */
interface Freshness {
	/** When the oldest of them was set. */
	asOf: number;
	/** One of them is dated after now, so the figure's age is unknown. */
	ahead: boolean;
	frozen: boolean;
	/** One of them comes from a daily bulletin. */
	daily: boolean;
	closed: boolean;
}

/** A figure is as old as its oldest quote. Null when it needs no quote. */
export const freshnessOf = (quotes: readonly Quote[], now: number, sample: boolean): Freshness | null => {
	if (quotes.length === 0) return null;
	return {
		asOf: Math.min(...quotes.map((quote) => pricedAt(quote, now, sample))),
		ahead: quotes.some(({ updatedAt }) => isAhead(updatedAt, now)),
		frozen: quotes.some((quote) => isFrozen(quote, now, sample)),
		daily: quotes.some(({ daily }) => daily),
		closed: quotes.some((quote) => isClosed(quote, now, sample)),
	};
};
