import { CLOCK_TOLERANCE, FROZEN_AFTER, MINUTE } from "@lira/core";
import type { FeedState, MarketState, ServedQuote } from "./state";

/**
 * After the clock has run ahead and been corrected, stored times lie in the future. How old those prices really are is
 * unknown, so they count as frozen until a poll confirms them.
 */
export const afterClockSetBack = (state: MarketState, now: number): MarketState => {
	if (state.polledAt <= now + CLOCK_TOLERANCE) return state;
	const past = (at: number): number => (at > now ? now - FROZEN_AFTER - MINUTE : at);
	const redate = (quote: ServedQuote): ServedQuote => ({
		...quote,
		updatedAt: past(quote.updatedAt),
		seenAt: past(quote.seenAt),
		since: past(quote.since),
		replaces: undefined,
	});
	const feeds = [...state.feeds].map(([name, feed]): [string, FeedState] => [
		name,
		{
			...feed,
			quotes: Object.fromEntries(
				Object.entries(feed.quotes).filter(([, reading]) => reading && reading.updatedAt <= now),
			),
			delivered: [],
			lastSuccess: feed.lastSuccess && past(feed.lastSuccess),
		},
	]);
	return {
		feeds: new Map(feeds),
		served: Object.fromEntries(Object.entries(state.served).map(([code, quote]) => [code, quote && redate(quote)])),
		polledAt: now,
		clockSetBacks: state.clockSetBacks + 1,
	};
};
