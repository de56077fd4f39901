import type { Direction } from "@lira/core";
import type { Generated, Kysely } from "kysely";

/** Times are milliseconds since the epoch, and flags are 0 or 1, because SQLite binds neither dates nor booleans. */
export interface Tables {
	/** One row. `publication` is a Publication and `state` a MarketState without its feeds, as JSON. */
	market: { kind: "sample" | "real"; publication: string | null; state: string | null };
	/** `state` is a FeedState, as JSON. */
	feed_states: { name: string; state: string };
	/** The last sell price in each `bucket` of `step` milliseconds, with its high and low where they were seen. */
	price_points: {
		step: number;
		code: string;
		bucket: number;
		ts: number;
		close: number;
		high: number | null;
		low: number | null;
	};
	/** The central bank's rates. `day` is the bulletin's date, as YYYY-MM-DD. */
	bulletins: { day: string; code: string; buy: number; sell: number };
	/** The days that an archive has answered for. `archive` is a hash of its address pattern. */
	archive_days: { archive: string; day: string; found: 0 | 1 };
	/** `owner` is a hash of the installId, which is itself never stored. `revision` changes with each of its writes. */
	devices: {
		owner: string;
		summary_since: number | null;
		collected_summary: string | null;
		seen_at: Generated<number>;
		revision: string | null;
	};
	alarms: {
		owner: string;
		id: string;
		code: string;
		direction: Direction;
		level: number;
		enabled: 0 | 1;
		created_at: string;
		triggered_at: number | null;
		armed_at: Generated<number>;
	};
	/** `body` is a Message, as JSON. */
	messages: { interest: string; id: string; body: string; sent_at: number; expires_at: number | null };
}

export type Database = Kysely<Tables>;
