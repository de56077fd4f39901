import { categoryOf, DAY, HOUR, isMarketOpen, ISTANBUL_OFFSET, MINUTE, type Quote, SECOND } from "@lira/core";
import { type RawBuilder, sql } from "kysely";
import type { Database } from "../database/tables";
import { foldPoints, type Point } from "./points";

/**
 * Each poll is written at every step, over that step's earlier price in the same bucket. Thinning is then only
 * a matter of dropping the finer steps as they age.
 */
const KEPT_FOR = new Map([
	[SECOND, 15 * MINUTE],
	[MINUTE, 25 * HOUR],
	[HOUR, 8 * DAY],
	[DAY, Infinity],
]);
const ROWS_PER_INSERT = 1000;

/** Day buckets start at midnight in Istanbul. */
export const bucketOf = (ts: number, step: number): number => Math.floor((ts + ISTANBUL_OFFSET) / step);

/** The further out of the stored figure and the new one, either of which may be null. */
const further = (column: "high" | "low", beyond: ">" | "<"): RawBuilder<number | null> => {
	const [stored, given] = [sql.ref(`price_points.${column}`), sql.ref(`excluded.${column}`)];
	return sql`case when ${stored} is null or ${given} ${sql.raw(beyond)} ${stored} then ${given} else ${stored} end`;
};

export const savePoints = async (
	db: Database,
	step: number,
	points: readonly (Point & { code: string })[],
	now: number = Number.MAX_SAFE_INTEGER,
): Promise<void> => {
	for (let at = 0; at < points.length; at += ROWS_PER_INSERT) {
		await db
			.insertInto("price_points")
			.values(
				points
					.slice(at, at + ROWS_PER_INSERT)
					.map(({ code, ts, close, high, low }) => ({
						step,
						code,
						bucket: bucketOf(ts, step),
						ts,
						close,
						high: high ?? null,
						low: low ?? null,
					})),
			)
			.onConflict((conflict) =>
				conflict
					.columns(["step", "code", "bucket"])
					.doUpdateSet(({ ref }) => ({
						ts: ref("excluded.ts"),
						close: ref("excluded.close"),
						high: further("high", ">"),
						low: further("low", "<"),
					}))
					// A point that was stored while the clock ran ahead gives way.
					.where(({ or, eb, ref }) =>
						or([eb(ref("excluded.ts"), ">=", ref("price_points.ts")), eb("price_points.ts", ">", now)]),
					),
			)
			.execute();
	}
};

export const dropDailyPoint = async (db: Database, code: string, ts: number): Promise<void> => {
	await db
		.deleteFrom("price_points")
		.where((where) => where.and({ step: DAY, code, bucket: bucketOf(ts, DAY) }))
		.execute();
};

/** Records each quote at its own time, so that a frozen one adds nothing. */
export const recordQuotes = async (db: Database, quotes: readonly Quote[], now: number): Promise<void> => {
	if (quotes.length === 0) return;
	const points = quotes.map(({ code, updatedAt, sell }) => ({
		code,
		ts: Date.parse(updatedAt),
		close: sell,
		high: sell,
		low: sell,
	}));
	// A closed market keeps its last session's fine points.
	const codes = quotes.map(({ code }) => code).filter((code) => isMarketOpen(categoryOf(code), now));
	for (const [step, keptFor] of KEPT_FOR) {
		await savePoints(db, step, points, now);
		if (keptFor === Infinity || codes.length === 0) continue;
		await db
			.deleteFrom("price_points")
			.where("step", "=", step)
			.where("code", "in", codes)
			.where("bucket", "<", bucketOf(now - keptFor, step))
			.execute();
	}
};

/** The points since `from`, at `finest` and every coarser step, oldest first. */
export const loadPoints = async (db: Database, code: string, finest: number, from: number): Promise<Point[]> => {
	const steps = [...KEPT_FOR.keys()].filter((step) => step >= finest);
	const lists = await Promise.all(
		steps.map(async (step) => {
			const rows = await db
				.selectFrom("price_points")
				.select(["bucket", "ts", "close", "high", "low"])
				.where("step", "=", step)
				.where("code", "=", code)
				.where("bucket", ">=", bucketOf(from, step))
				.execute();
			// What a bucket touched may lie before the range, if the bucket began before it.
			return rows.map(({ bucket, ts, close, high, low }) =>
				bucket > bucketOf(from - 1, step) ? { ts, close, high: high ?? close, low: low ?? close } : { ts, close },
			);
		}),
	);
	// A coarse point is also the last fine one of its bucket.
	const points = lists
		.flat()
		.filter(({ ts }) => ts >= from)
		.sort((one, other) => one.ts - other.ts);
	return foldPoints(points, ({ ts }) => ts);
};

/** The last daily close before the day of `at`. */
export const loadCloseBefore = (db: Database, code: string, at: number): Promise<Point | undefined> =>
	db
		.selectFrom("price_points")
		.select(["ts", "close"])
		.where("step", "=", DAY)
		.where("code", "=", code)
		.where("bucket", "<", bucketOf(at, DAY))
		.orderBy("bucket", "desc")
		.limit(1)
		.executeTakeFirst();

/** After the clock was set back. Coarser points stay, in case it is the clock that is now wrong, and are overwritten in time. */
export const dropFinePointsAfter = async (db: Database, now: number): Promise<void> => {
	await db.deleteFrom("price_points").where("step", "in", [SECOND, MINUTE]).where("ts", ">", now).execute();
};
