import {
	DAY,
	type DayRates,
	INSTRUMENTS,
	isInstrument,
	istanbulDate,
	istanbulStartOf,
	MAX_HISTORY_GAP,
	type RateSource,
	SECOND,
} from "@lira/core";
import type { Database } from "../database/tables";
import { sampleBulletin } from "../feeds/sample/bulletins";
import { sampleSell } from "../feeds/sample/prices";
import { bulletinTimes, loadBulletinBefore } from "./bulletins";
import { bucketOf } from "./store";

type Rates = DayRates["rates"];

const SAMPLE_REACH = 3653 * DAY;
const CODES = INSTRUMENTS.map(({ code }) => code);

const closeRate = (code: string, ts: number, close: number): Rates[number] => ({
	code,
	buy: close,
	sell: close,
	date: istanbulDate(ts),
});

const loadCloses = async (db: Database, date: string): Promise<Rates> => {
	const start = istanbulStartOf(date);
	const points = await db
		.selectFrom("price_points")
		.select(["code", "ts", "close"])
		.where("step", "=", DAY)
		// Naming every code lets the key find the days, where it would otherwise read all of history.
		.where("code", "in", CODES)
		.where("bucket", ">=", bucketOf(start - MAX_HISTORY_GAP, DAY))
		.where("bucket", "<=", bucketOf(start, DAY))
		.orderBy("code")
		.orderBy("bucket")
		.execute();
	const latest = new Map(points.map((point) => [point.code, point]));
	return [...latest.values()].map(({ code, ts, close }) => closeRate(code, ts, close));
};

export const storedRates = async (db: Database, source: RateSource, date: string): Promise<Rates> => {
	if (source === "market") return loadCloses(db, date);
	const bulletin = await loadBulletinBefore(db, date);
	return bulletin.filter(({ code }) => isInstrument(code)).map(({ day, ...rate }) => ({ ...rate, date: day }));
};

export const sampleRates = (source: RateSource, date: string, now: number): Rates => {
	const start = istanbulStartOf(date);
	if (start + DAY <= now - SAMPLE_REACH) return [];
	if (source === "market") {
		const closedAt = Math.min(start + DAY - SECOND, now);
		return CODES.map((code) => closeRate(code, closedAt, sampleSell(code, closedAt)));
	}
	const [published] = bulletinTimes(istanbulDate(start - MAX_HISTORY_GAP), date);
	return published ? sampleBulletin(published).map((rate) => ({ ...rate, date: istanbulDate(published) })) : [];
};
