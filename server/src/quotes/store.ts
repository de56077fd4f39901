import type { FeedHealth, QuoteSnapshot } from "@lira/core";
import type { Database } from "../database/tables";
import type { FeedState } from "./feedState";

/** The stored result of the latest poll, which every server serves from. */
export interface Publication {
	snapshot: QuoteSnapshot | null;
	/** The codes whose quote comes from a fallback feed and is older than the preferred feed's last. */
	steppedBack?: string[];
	feeds: FeedHealth[];
}

/** The prices that may fire alarms. A fallback to an older price is left out, since the market didn't move. */
export const pricesForAlarms = ({ snapshot, steppedBack = [] }: Publication): QuoteSnapshot | null =>
	snapshot && { ...snapshot, quotes: snapshot.quotes.filter(({ code }) => !steppedBack.includes(code)) };

export const loadFeedStates = async (db: Database): Promise<Map<string, FeedState>> => {
	const rows = await db.selectFrom("feed_states").selectAll().execute();
	return new Map(rows.map(({ name, state }) => [name, JSON.parse(state) as FeedState]));
};

export const saveFeedState = async (db: Database, name: string, feedState: FeedState): Promise<void> => {
	const state = JSON.stringify(feedState);
	await db
		.insertInto("feed_states")
		.values({ name, state })
		.onConflict((conflict) => conflict.column("name").doUpdateSet({ state }))
		.execute();
};

export const loadPublication = async (db: Database): Promise<Publication> => {
	const { publication } = await db.selectFrom("market").select("publication").executeTakeFirstOrThrow();
	return publication ? (JSON.parse(publication) as Publication) : { snapshot: null, feeds: [] };
};

export const savePublication = async (db: Database, publication: Publication): Promise<void> => {
	await db
		.updateTable("market")
		.set({ publication: JSON.stringify(publication) })
		.execute();
};
