import { applyScale, type FeedConfig } from "../feeds/config";
import type { FeedRow } from "../feeds/reply";
import { applyPoll } from "../quotes/pipeline";
import { newMarketState } from "../quotes/state";
import { codesBesides, fetchRows } from "./feedsInspect";

export interface PolledFeed {
	feed: FeedConfig;
	/** Undefined if it gave no reply that could be read. */
	rows: FeedRow[] | undefined;
}

export const pollListed = async (feed: FeedConfig): Promise<PolledFeed> => ({
	feed,
	rows: (await fetchRows(feed).catch(() => undefined))?.rows,
});

/** The instruments that a server with all these feeds would have no price for. */
export const missingFrom = (polled: readonly PolledFeed[]): string[] => {
	// Twice round, since one feed's metals may follow from a later feed's dollar.
	const { served } = [...polled, ...polled].reduce(
		(state, { feed, rows = [] }) => {
			const outcome = rows.map((row) => applyScale(row, feed.scale[row.code]));
			return applyPoll(state, { feed, outcome, now: Date.now(), sample: false }).state;
		},
		newMarketState(polled.map(({ feed }) => feed.name)),
	);
	return codesBesides(Object.values(served).filter((quote) => quote !== undefined));
};
