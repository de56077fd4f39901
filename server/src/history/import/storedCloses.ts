import { DAY, istanbulDate, istanbulStartOf } from "@lira/core";
import type { Database } from "../../database/tables";
import { loadPoints } from "../store";
import type { DailyClose, Series } from "./series";

const NEARBY = 31 * DAY;

/** A stored close, and the file's last close at or before it. */
export interface Overlap {
	stored: DailyClose;
	given: DailyClose;
}

const timeBetween = (earlier: string, later: string): number => istanbulStartOf(later) - istanbulStartOf(earlier);

/** The stored closes from `reach` before a date on. Today's is the served price. */
export const loadCloses = async (db: Database, code: string, from: string, reach: number = 0): Promise<DailyClose[]> =>
	(await loadPoints(db, code, DAY, istanbulStartOf(from) - reach)).map(({ ts, close }) => ({
		date: istanbulDate(ts),
		close,
	}));

/** The stored closes that a file can be held to: those in its span, and the first one after it. */
export const findOverlaps = async (db: Database, { code, closes }: Series): Promise<Overlap[]> => {
	const overlaps: Overlap[] = [];
	let [given] = closes;
	let next = 1;
	if (!given) return overlaps;
	for (const stored of await loadCloses(db, code, given.date)) {
		for (let later = closes[next]; later && later.date <= stored.date; later = closes[++next]) given = later;
		if (timeBetween(given.date, stored.date) <= NEARBY) overlaps.push({ stored, given });
		if (next === closes.length && stored.date > given.date) break;
	}
	return overlaps;
};

/** The last stored close shortly before a file starts, paired with the file's first. */
export const findLeadIn = async (db: Database, { code, closes: [given] }: Series): Promise<Overlap[]> => {
	const stored = given && (await loadCloses(db, code, given.date, NEARBY)).findLast(({ date }) => date < given.date);
	return stored ? [{ stored, given }] : [];
};

export const isSameDay = ({ stored, given }: Overlap): boolean => stored.date === given.date;
