import { DAY, istanbulDate, istanbulStartOf, MAX_HISTORY_GAP, nextBulletinAfter } from "@lira/core";
import type { Database, Tables } from "../database/tables";
import type { FeedRow } from "../feeds/reply";

export type BulletinRate = Tables["bulletins"];

const shifted = (day: string, by: number): string => istanbulDate(istanbulStartOf(day) + by);

/** When bulletins are due, from the day `first` to the day before `end`, newest first. */
export const bulletinTimes = (first: string, end: string): number[] => {
	const times: number[] = [];
	for (let at = nextBulletinAfter(istanbulStartOf(first) - DAY); at < istanbulStartOf(end); at = nextBulletinAfter(at))
		times.push(at);
	return times.reverse();
};

/** The rows that are a central bank's, each under the bulletin's own date. */
export const bulletinIn = (rows: readonly FeedRow[]): BulletinRate[] => {
	const rates = rows.flatMap(({ bulletin, updatedAt, code, buy, sell }) =>
		bulletin && updatedAt ? [{ day: istanbulDate(updatedAt), code, buy: buy ?? sell, sell }] : [],
	);
	// Of a code that is listed twice, the last row is the one that was checked.
	return [...new Map(rates.map((rate) => [rate.code, rate])).values()];
};

/** A corrected rate replaces the stored one. */
export const saveBulletin = async (db: Database, rates: readonly BulletinRate[]): Promise<void> => {
	if (rates.length === 0) return;
	await db
		.insertInto("bulletins")
		.values(rates)
		.onConflict((conflict) =>
			conflict
				.columns(["day", "code"])
				.doUpdateSet(({ ref }) => ({ buy: ref("excluded.buy"), sell: ref("excluded.sell") })),
		)
		.execute();
};

/** The last bulletin before `day`, if one is within reach. */
export const loadBulletinBefore = (db: Database, day: string): Promise<BulletinRate[]> =>
	db
		.selectFrom("bulletins")
		.selectAll()
		.where("day", "=", (outer) =>
			outer
				.selectFrom("bulletins")
				.select(({ fn }) => fn.max("day").as("day"))
				.where("day", "<", day)
				.where("day", ">=", shifted(day, -MAX_HISTORY_GAP)),
		)
		.orderBy("code")
		.execute();

/** Each code's sell rate in the nearest other bulletin within reach, earlier or later. */
export const loadNeighbourSells = async (db: Database, day: string): Promise<Map<string, number>> => {
	const rates = await db
		.selectFrom("bulletins")
		.selectAll()
		.where("day", ">=", shifted(day, -MAX_HISTORY_GAP))
		.where("day", "<=", shifted(day, MAX_HISTORY_GAP))
		.where("day", "!=", day)
		.execute();
	const distance = (rate: BulletinRate): number => Math.abs(istanbulStartOf(rate.day) - istanbulStartOf(day));
	return new Map(rates.sort((one, other) => distance(other) - distance(one)).map(({ code, sell }) => [code, sell]));
};
