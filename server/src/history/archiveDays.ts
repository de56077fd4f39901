import { BULLETIN_TIME, DAY, istanbulStartOf } from "@lira/core";
import { requireMarketKind } from "../database/marketKind";
import type { Database } from "../database/tables";
import { type BulletinRate, saveBulletin } from "./bulletins";
import { bucketOf } from "./store";

/** The days since `first` that an archive has answered for, and whether each had a bulletin. */
export const loadArchiveDays = async (db: Database, archive: string, first: string): Promise<Map<string, boolean>> => {
	const rows = await db
		.selectFrom("archive_days")
		.select(["day", "found"])
		.where("archive", "=", archive)
		.where("day", ">=", first)
		.execute();
	return new Map(rows.map(({ day, found }) => [day, found === 1]));
};

/** A bulletin stands in for a close only on a day that has none. */
const addMissingCloses = async (db: Database, rates: readonly BulletinRate[]): Promise<void> => {
	if (rates.length === 0) return;
	const points = rates.map(({ day, code, sell }) => {
		const ts = istanbulStartOf(day) + BULLETIN_TIME;
		return { step: DAY, code, bucket: bucketOf(ts, DAY), ts, close: sell };
	});
	await db
		.insertInto("price_points")
		.values(points)
		.onConflict((conflict) => conflict.columns(["step", "code", "bucket"]).doNothing())
		.execute();
};

/** Stores a past day's bulletin, and that the day is done. A day without a bulletin has no rates. */
export const saveArchiveDay = (
	db: Database,
	archive: string,
	day: string,
	rates: readonly BulletinRate[],
): Promise<void> =>
	db.transaction().execute(async (inside) => {
		// A poll takes this lock first too, so the two never deadlock over the same closes.
		await requireMarketKind(inside, false);
		await saveBulletin(inside, rates);
		await addMissingCloses(inside, rates);
		await inside
			.insertInto("archive_days")
			.values({ archive, day, found: rates.length > 0 ? 1 : 0 })
			.onConflict((conflict) => conflict.columns(["archive", "day"]).doNothing())
			.execute();
	});
