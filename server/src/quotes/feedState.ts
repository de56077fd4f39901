import type { Rejection, Prices } from "../plausibility/rules";

/** A quote that passed validation, as one feed gave it. Times are milliseconds since the epoch. */
export interface GoodQuote extends Prices {
	code: string;
	prevClose: number | null;
	usdPrice: number | null;
	updatedAt: number;
	daily?: boolean;
	/** When we last got it. */
	seenAt: number;
	/** Our own last sell price before the midnight that began the day of `seenAt`. */
	ownClose: number | null;
}

export interface Withheld extends Rejection {
	code: string;
}

/** All that is remembered of one feed between polls. It is stored as JSON. */
export interface FeedState {
	/** The last good quote of each instrument. */
	quotes: Record<string, GoodQuote | undefined>;
	/** The codes that the latest poll gave a good quote for. */
	delivered: string[];
	withheld: Withheld[];
	/** Jumps that wait for the next poll. */
	unconfirmed: Record<string, Prices | undefined>;
	/** When any of its prices last changed. */
	changedAt: number | null;
	lastSuccess: number | null;
	lastError: { at: number; message: string } | null;
}

export const NEW_FEED_STATE: FeedState = {
	quotes: {},
	delivered: [],
	withheld: [],
	unconfirmed: {},
	changedAt: null,
	lastSuccess: null,
	lastError: null,
};
