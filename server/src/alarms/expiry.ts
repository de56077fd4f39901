import { setImmediate as nextTurn } from "node:timers/promises";
import { DAY } from "@lira/core";
import type { Context } from "../context";
import type { Database } from "../database/tables";

/** Since the device was last heard from. Its alarms go with it. */
const DEVICE_KEPT_FOR = 400 * DAY;
/** For a fired alarm, and for a message that wasn't collected. */
const FIRING_KEPT_FOR = 180 * DAY;
/** Small enough that SQLite lets requests through between batches. */
const BATCH = 100;

/** Each deals with one batch, and gives its rows. */
type Sweep = (db: Database, now: number) => Promise<unknown[]>;

const startTimes: Sweep = (db, now) =>
	db
		.updateTable("devices")
		.set({ seen_at: now })
		.where("owner", "in", db.selectFrom("devices").select("owner").where("seen_at", "=", 0).limit(BATCH))
		.returning("owner")
		.execute();

const dropDevices: Sweep = async (db, now) => {
	const isAway = ["seen_at", "<", now - DEVICE_KEPT_FOR] as const;
	const gone = await db
		.deleteFrom("devices")
		.where(
			"owner",
			"in",
			db
				.selectFrom("devices")
				.select("owner")
				.where("seen_at", ">", 0)
				.where(...isAway)
				.limit(BATCH),
		)
		// Again, for PostgreSQL to judge a row anew that has changed meanwhile.
		.where(...isAway)
		.returning("owner")
		.execute();
	if (gone.length > 0)
		await db
			.deleteFrom("alarms")
			.where(
				"owner",
				"in",
				gone.map(({ owner }) => owner),
			)
			.execute();
	return gone;
};

const dropFiredAlarms: Sweep = (db, now) => {
	const isOld = ["triggered_at", "<", now - FIRING_KEPT_FOR] as const;
	const old = db
		.selectFrom("alarms")
		.select(["owner", "id"])
		.where(...isOld)
		.limit(BATCH);
	return db
		.deleteFrom("alarms")
		.where((where) => where(where.refTuple("owner", "id"), "in", old.$asTuple("owner", "id")))
		.where(...isOld)
		.returning("id")
		.execute();
};

const dropMessages: Sweep = (db, now) => {
	const old = db
		.selectFrom("messages")
		.select(["interest", "id"])
		.where("sent_at", "<", now - FIRING_KEPT_FOR)
		.limit(BATCH);
	return db
		.deleteFrom("messages")
		.where((where) => where(where.refTuple("interest", "id"), "in", old.$asTuple("interest", "id")))
		.returning("id")
		.execute();
};

export const dropExpired = async ({ db, now }: Context, signal: AbortSignal): Promise<void> => {
	const at = now();
	for (const sweep of [startTimes, dropDevices, dropFiredAlarms, dropMessages])
		while (!signal.aborted && (await db.transaction().execute((inside) => sweep(inside, at))).length > 0)
			await nextTurn();
};
