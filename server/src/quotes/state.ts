import type { Prices, Rejection } from "../plausibility/prices";

// All that is remembered between polls. It is stored as JSON, and times are milliseconds since the epoch.

/** A feed's latest plausible price for an instrument. It may not have been believed. */
export interface Reading extends Prices {
	code: string;
	/** The feed's own. */
	prevClose: number | null;
	usdPrice: number | null;
	updatedAt: number;
	daily?: boolean;
	/** When we last got it. */
	seenAt: number;
	repeats?: number;
	/** When we first got it after its last jump. */
	jumpedAt?: number;
}

/** The alarm levels that a change of feed stepped over, which the market itself has not reached. */
export interface SkippedLevels {
	from: number;
	to: number;
	until: number;
}

/** The reading that is served. */
export interface ServedQuote extends Reading {
	source: string;
	/** When this instrument was first served. */
	since: number;
	/** Our own last sell price before the midnight that began the day of `seenAt`. */
	ownClose: number | null;
	/** How each feed's price usually stands to the preferred feed's, as a ratio. */
	offsets: Record<string, number | undefined>;
	skipped?: SkippedLevels;
	/** The time of the newer price that this one stands in for. */
	replaces?: number;
}

export interface Withheld extends Rejection {
	code: string;
}

export interface FeedState {
	quotes: Record<string, Reading | undefined>;
	/** The codes that the latest poll gave a reading for. */
	delivered: string[];
	/** By the rules that look at one reply. */
	withheld: Withheld[];
	lastSuccess: number | null;
	lastError: { at: number; message: string } | null;
}

export const NEW_FEED_STATE: FeedState = {
	quotes: {},
	delivered: [],
	withheld: [],
	lastSuccess: null,
	lastError: null,
};

export interface MarketState {
	/** By name, in order of preference. */
	feeds: ReadonlyMap<string, FeedState>;
	served: Readonly<Record<string, ServedQuote | undefined>>;
	polledAt: number;
	/** How often the clock has been found set back. */
	clockSetBacks: number;
}

export const newMarketState = (feedNames: readonly string[]): MarketState => ({
	feeds: new Map(feedNames.map((name) => [name, NEW_FEED_STATE])),
	served: {},
	polledAt: 0,
	clockSetBacks: 0,
});
