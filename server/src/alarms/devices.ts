import { randomUUID } from "node:crypto";
import { DAY, type Device } from "@lira/core";
import { sql } from "kysely";
import type { Context } from "../context";
import type { Database } from "../database/tables";
import { interestOf, SUMMARY_INTEREST } from "./interests";

/** Random, so that a database that was restored or emptied never repeats one. */
const newRevision = (): string => randomUUID().slice(0, 8);

/** Writing the device's row makes its other requests wait, so that racing ones can't pass a limit together. */
export const lockDevice = async (db: Database, owner: string, now: number): Promise<void> => {
	const fields = { seen_at: now, revision: newRevision() };
	await db
		.insertInto("devices")
		.values({ owner, ...fields })
		.onConflict((conflict) => conflict.column("owner").doUpdateSet(fields))
		.execute();
};

/** Runs a removal, and gives the device a new revision with it. It never adds a device. */
export const removeFromDevice = (
	db: Database,
	owner: string,
	remove: (db: Database) => Promise<unknown>,
): Promise<void> =>
	db.transaction().execute(async (inside) => {
		await inside.updateTable("devices").set({ revision: newRevision() }).where("owner", "=", owner).execute();
		await remove(inside);
	});

export const isKnownDevice = async (db: Database, owner: string): Promise<boolean> =>
	(await db.selectFrom("devices").select("owner").where("owner", "=", owner).executeTakeFirst()) !== undefined;

export const saveDevice = ({ db, now }: Context, owner: string, summaryOn: boolean): Promise<Device> =>
	db.transaction().execute(async (inside) => {
		await lockDevice(inside, owner, now());
		await inside
			.updateTable("devices")
			// Turning it on again keeps the original time, so that a waiting summary is still delivered.
			.set({ summary_since: summaryOn ? sql`coalesce(summary_since, ${now()})` : null })
			.where("owner", "=", owner)
			.execute();
		return deviceOf(owner, summaryOn);
	});

export const deviceOf = (owner: string, summaryOn: boolean): Device => ({
	summaryOn,
	pushInterests: [interestOf(owner), ...(summaryOn ? [SUMMARY_INTEREST] : [])],
});

interface Visit {
	summaryOn: boolean;
	/** Changes whenever the device's alarms or messages may have. */
	etag: string;
}

/**
 * Gives what notes a device's visit. Besides the device's own writes, only two things change what it is sent: a
 * firing, which turns an alarm off, and a new summary.
 */
export const createVisits = ({ db, now }: Context): ((owner: string) => Promise<Visit>) => {
	// Compiled once, since every open app asks each minute. Its one parameter is the owner.
	const query = db
		.selectFrom("devices")
		.where("owner", "=", "")
		.select(({ selectFrom }) => [
			"revision",
			"seen_at",
			"summary_since",
			selectFrom("alarms")
				.select(({ fn }) => fn.sum("enabled").as("armed"))
				.whereRef("alarms.owner", "=", "devices.owner")
				.as("armed"),
			selectFrom("messages")
				.select(({ fn }) => fn.max("sent_at").as("sent"))
				.where("interest", "=", sql.lit(SUMMARY_INTEREST))
				.as("summary"),
		])
		.compile();

	return async (owner) => {
		const own: typeof query = { ...query, parameters: [owner] };
		const [row] = (await db.executeQuery(own)).rows;
		if (!row) return { summaryOn: false, etag: 'W/"none"' };
		if (Math.abs(now() - row.seen_at) > DAY)
			// A database that can't be written must still give out its messages.
			await db
				.updateTable("devices")
				.set({ seen_at: now() })
				.where("owner", "=", owner)
				.execute()
				.catch(() => undefined);
		const summaryOn = row.summary_since !== null;
		return { summaryOn, etag: `W/"${[row.revision, row.armed, summaryOn ? row.summary : ""].join("-")}"` };
	};
};
