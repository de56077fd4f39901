import type { FeedRow } from "../reply";
import type { Fields } from "./values";

/** A parsed reply. One of the two is set. */
export interface Reply {
	json?: unknown;
	xml?: Fields;
}

export interface Adapter {
	/** Whether the reply has this format's shape. Its prices may still be wrong. */
	matches: (reply: Reply) => boolean;
	/** The rows of a reply that matches. It throws a FeedError if the reply is of no use as a whole. */
	read: (reply: Reply) => FeedRow[];
}
