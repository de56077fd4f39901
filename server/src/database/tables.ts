export interface Tables {
	/** One row. */
	market: { kind: "sample" | "real"; /** A Publication, as JSON. */ publication: string | null };
	feed_states: { name: string; /** A FeedState, as JSON. */ state: string };
}
