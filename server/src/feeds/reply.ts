/** One row of a feed's reply, under our code and not yet validated. A price that can't be read is NaN. */
export interface FeedRow {
	code: string;
	/** Absent where the feed gives one price. */
	buy?: number;
	sell: number;
	prevClose?: number;
	changePct?: number;
	usdPrice?: number;
	/** Absent where the feed gives no time, and NaN where it can't be read. */
	updatedAt?: number;
	daily?: boolean;
	/** From the central bank's bulletin, which is also kept as a series of its own. */
	bulletin?: boolean;
}

/** A failed poll. Its message is shown to everyone, so it never quotes the address, the headers or the reply. */
export class FeedError extends Error {
	constructor(
		message: string,
		readonly retryAfterMs: number = 0,
		readonly status?: number,
	) {
		super(message);
	}
}

/** Where a central bank keeps its past bulletins. */
export interface Archive {
	/** Changes with the address pattern, so that a mended pattern is asked afresh, and doesn't reveal it. */
	id: string;
	/** Null for a day without a bulletin. */
	read: (day: string, signal: AbortSignal) => Promise<FeedRow[] | null>;
}

/** Something that is polled for rows: a configured feed or the sample market. */
export interface Feed {
	name: string;
	everySeconds: number;
	/** Codes that skip the checks of magnitude. */
	trust: readonly string[];
	archive?: Archive;
	read: (signal: AbortSignal) => Promise<FeedRow[]>;
}

export type PricedRow = FeedRow & { buy: number };
