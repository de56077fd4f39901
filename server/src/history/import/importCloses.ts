import { DAY, istanbulDate, istanbulStartOf, SECOND } from "@lira/core";
import type { Database } from "../../context";
import { OperatorError } from "../../errors";
import { becomeReal } from "../../quotes/marketKind";
import { isPlausibleBeside } from "../../quotes/rules";
import { loadPoints, type Point, savePoints } from "../store";
import type { DailyClose } from "./readCloses";

const NEARBY = 31 * DAY;

/** Catches a file that is for another instrument, or in another unit. */
const refuseMismatch = async (db: Database, code: string, last: Point): Promise<void> => {
	// Only a later price is held against it, so that a wrong import can be mended by importing the right file.
	const next = (await loadPoints(db, code, DAY, last.ts + 1))[0];
	if (!next || next.ts - last.ts > NEARBY || isPlausibleBeside(last.close, next.close)) return;
	throw new OperatorError(
		`The file ends at ${last.close}, but ${code} stood at ${next.close} on ${istanbulDate(next.ts)}. Check --code, and the file's unit.`,
	);
};

/** All or nothing. A day that is stored already gets the file's close. */
export const importCloses = (db: Database, code: string, closes: readonly DailyClose[], today: string): Promise<void> =>
	db.transaction().execute(async (inside) => {
		// Today has not closed, so its row is dated first thing, and gives way to any live price.
		const points = closes.map(({ date, close }) => ({
			code,
			close,
			ts: istanbulStartOf(date) + (date === today ? 0 : DAY - SECOND),
		}));
		await becomeReal(inside);
		const last = points.at(-1);
		if (last) await refuseMismatch(inside, code, last);
		await savePoints(inside, DAY, points);
	});
