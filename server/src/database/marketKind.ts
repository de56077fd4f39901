import { OperatorError } from "../errors";
import type { Database } from "./tables";

/** Permanently marks the database as holding real prices, and clears sample ones. Call it inside a transaction. */
export const switchToRealPrices = async (db: Database): Promise<void> => {
	const { numUpdatedRows } = await db
		.updateTable("market")
		.set({ kind: "real", publication: null, state: null })
		.where("kind", "=", "sample")
		.executeTakeFirst();
	if (numUpdatedRows === 0n) return;
	await db.deleteFrom("feed_states").execute();
};

/** Throws if the database holds the other kind of prices. Inside a transaction, it also locks the kind. */
export const requireMarketKind = async (db: Database, sample: boolean): Promise<void> => {
	const kind = sample ? "sample" : "real";
	const { numUpdatedRows } = await db.updateTable("market").set({ kind }).where("kind", "=", kind).executeTakeFirst();
	if (numUpdatedRows > 0n) return;
	throw new OperatorError(
		"FEEDS is not set, but this database holds real prices, and sample prices are never mixed with them. " +
			"Set FEEDS, or use another DATA_DIR or DATABASE_URL for the sample market.",
	);
};
