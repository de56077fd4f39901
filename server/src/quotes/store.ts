import type { Database } from "../database/tables";
import type { Publication } from "./publication";
import { type FeedState, type MarketState, NEW_FEED_STATE } from "./state";

type StoredMarket = Omit<MarketState, "feeds">;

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

/** A database from before migration 004 has the served prices only in its snapshot. */
const servedIn = ({ snapshot }: Publication, feeds: MarketState["feeds"]): MarketState["served"] =>
	Object.fromEntries(
		(snapshot?.quotes ?? []).flatMap(({ code, source = "" }) => {
			const reading = feeds.get(source)?.quotes[code];
			return reading ? [[code, { ownClose: null, ...reading, source, since: 0, offsets: { [source]: 1 } }]] : [];
		}),
	);

/** Prices from a feed that is no longer in the list are left behind. */
export const loadMarketState = async (db: Database, feedNames: readonly string[]): Promise<MarketState> => {
	const rows = await db.selectFrom("feed_states").selectAll().execute();
	const feeds = new Map(
		feedNames.map((name) => {
			const row = rows.find((each) => each.name === name);
			return [name, row ? (JSON.parse(row.state) as FeedState) : NEW_FEED_STATE];
		}),
	);
	const { state } = await db.selectFrom("market").select("state").executeTakeFirstOrThrow();
	const stored: StoredMarket = state
		? JSON.parse(state)
		: { served: servedIn(await loadPublication(db), feeds), polledAt: 0, clockSetBacks: 0 };
	const served = Object.entries(stored.served).filter(([, quote]) => quote && feeds.has(quote.source));
	return { ...stored, feeds, served: Object.fromEntries(served) };
};

export const saveMarket = async (
	db: Database,
	{ feeds, ...market }: MarketState,
	changedFeeds: readonly string[],
	publication: Publication,
): Promise<void> => {
	for (const name of changedFeeds) {
		const state = JSON.stringify(feeds.get(name));
		await db
			.insertInto("feed_states")
			.values({ name, state })
			.onConflict((conflict) => conflict.column("name").doUpdateSet({ state }))
			.execute();
	}
	await db
		.updateTable("market")
		.set({ state: JSON.stringify(market), publication: JSON.stringify(publication) })
		.execute();
};
