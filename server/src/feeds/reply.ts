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
}

/** Turns a reply's text into rows. It throws a FeedError if the text is not in its format. */
export type FeedFormat = (text: string) => FeedRow[];

/** A failed poll. Its message is shown to everyone, so it never quotes the address, the headers or the reply. */
export class FeedError extends Error {
	constructor(
		message: string,
		readonly retryAfterMs: number = 0,
	) {
		super(message);
	}
}

/** Something that is polled for rows: a configured feed or the sample market. */
export interface Feed {
	name: string;
	everySeconds: number;
	/** Codes that skip the checks of magnitude. */
	trust: readonly string[];
	read: (signal: AbortSignal) => Promise<FeedRow[]>;
}

export type PricedRow = FeedRow & { buy: number };
