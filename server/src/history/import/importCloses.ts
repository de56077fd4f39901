import { DAY, instrumentOf, istanbulStartOf, SECOND } from "@lira/core";
import { switchToRealPrices } from "../../database/marketKind";
import type { Database } from "../../database/tables";
import { dropDailyPoint, savePoints } from "../store";
import { checkSeries, disagrees, isOtherMagnitude } from "./checks";
import type { DailyClose, Series } from "./series";
import { findOverlaps, isSameDay, loadCloses, type Overlap } from "./storedCloses";
import { type FileUnit, inferUnit, toQuoteUnit } from "./units";

export interface ImportOptions {
	unit?: FileUnit;
	force?: boolean;
}

/** A series as it was stored. */
export interface Imported extends Series {
	fileUnit: FileUnit;
	/** How many stored closes `force` removed or changed. */
	overruled: number;
}

/** Drops the days that a forced file overrules, so that no wrong high or low outlives its close. */
const dropOverruled = async (
	db: Database,
	{ code, closes }: Series,
	overlaps: readonly Overlap[],
	today: string,
): Promise<number> => {
	const end = closes.at(-1)?.date ?? "";
	const overruled = overlaps.filter((overlap) =>
		isSameDay(overlap)
			? // Today's live price is newer than a row that agrees with it.
				overlap.stored.date !== today || disagrees(overlap)
			: overlap.stored.date < end && isOtherMagnitude(overlap),
	);
	for (const { stored } of overruled) await dropDailyPoint(db, code, istanbulStartOf(stored.date));
	return overruled.filter(({ stored, given }) => stored.close !== given.close).length;
};

/** Drops the closes that an earlier import of this file left on each period's first day. */
const dropMisdated = async (db: Database, { code, asDated = [] }: Series): Promise<number> => {
	const given = new Map(asDated.map(({ date, close }) => [date, close]));
	const stored = asDated[0] ? await loadCloses(db, code, asDated[0].date) : [];
	const misdated = stored.filter(({ date, close }) => given.get(date) === close);
	for (const { date } of misdated) await dropDailyPoint(db, code, istanbulStartOf(date));
	return misdated.length;
};

const importOne = async (
	db: Database,
	given: Series,
	today: string,
	{ unit, force }: ImportOptions,
): Promise<Imported> => {
	const fileUnit = unit ?? (await inferUnit(db, given));
	const series = await toQuoteUnit(db, given, fileUnit);
	const misdated = force ? await dropMisdated(db, given) : 0;
	const overlaps = await findOverlaps(db, series);
	if (!force) checkSeries(series, overlaps);
	const overruled = force ? misdated + (await dropOverruled(db, series, overlaps, today)) : 0;
	// Today has no close yet, so its row is dated at midnight and any live price replaces it.
	const points = series.closes.map(({ date, close }) => ({
		code: series.code,
		close,
		ts: istanbulStartOf(date) + (date === today ? 0 : DAY - SECOND),
	}));
	await savePoints(db, DAY, points);
	return { ...series, fileUnit, overruled };
};

/** All or nothing. A day that is stored already gets the file's close. */
export const importSeries = (
	db: Database,
	all: readonly Series[],
	today: string,
	options: ImportOptions,
): Promise<Imported[]> =>
	db.transaction().execute(async (inside) => {
		await switchToRealPrices(inside);
		const imported: Imported[] = [];
		for (const series of all) imported.push(await importOne(inside, series, today, options));
		return imported;
	});

/** For closes that are known to be in the instrument's own unit. */
export const importCloses = (
	db: Database,
	code: string,
	closes: readonly DailyClose[],
	today: string,
): Promise<Imported[]> => importSeries(db, [{ code, closes }], today, { unit: instrumentOf(code).quoteUnit });
