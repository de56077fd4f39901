import { DAY, istanbulDate, istanbulStartOf, SECOND } from "@lira/core";
import type { Database } from "../../context";
import { OperatorError } from "../../errors";
import { becomeReal } from "../../quotes/marketKind";
import { ROUGH_LIRA_PER_DOLLAR, ROUGH_PERIOD } from "../../quotes/roughWorth";
import { checkMagnitude, isPlausibleBeside, roughPrice } from "../../quotes/rules";
import { dropDailyPoint, loadPoints, type Point, savePoints } from "../store";
import type { DailyClose } from "./readCloses";

const NEARBY = 31 * DAY;

const ADVICE = "Check --code, and the file's unit.";

/** Catches a file that is for another instrument, or in another unit, with no stored price to go by. */
const refuseUnlikely = (code: string, closes: readonly DailyClose[]): void => {
	const known = closes.findLast(({ date }) => date >= ROUGH_PERIOD.from && date <= ROUGH_PERIOD.to);
	const rough = roughPrice(code, ROUGH_LIRA_PER_DOLLAR);
	const objection = known && rough && checkMagnitude(known.close, rough, `the rough worth of ${code}`);
	if (objection) throw new OperatorError(`On ${known.date}, the file's ${objection.reason}. ${ADVICE}`);
};

/** The same, by the stored prices. */
const refuseMismatch = async (db: Database, code: string, last: Point): Promise<void> => {
	// Only a later price is held against it, so that a wrong import can be mended by importing the right file.
	const next = (await loadPoints(db, code, DAY, last.ts + 1))[0];
	if (!next || next.ts - last.ts > NEARBY || isPlausibleBeside(last.close, next.close)) return;
	throw new OperatorError(
		`The file ends at ${last.close}, but ${code} stood at ${next.close} on ${istanbulDate(next.ts)}. ${ADVICE}`,
	);
};

/** An earlier import of the wrong file leaves its closes on the days that this file skips. */
const dropStrays = async (db: Database, code: string, points: readonly Point[]): Promise<void> => {
	const imported = new Set(points.map(({ ts }) => ts));
	const [from, to] = [points[0]?.ts ?? 0, points.at(-1)?.ts ?? 0];
	let previous: Point | undefined;
	for (const point of await loadPoints(db, code, DAY, from)) {
		if (imported.has(point.ts)) previous = point;
		else if (previous && point.ts < to && !isPlausibleBeside(point.close, previous.close))
			await dropDailyPoint(db, code, point.ts);
	}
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
		refuseUnlikely(code, closes);
		await savePoints(inside, DAY, points);
		await dropStrays(inside, code, points);
	});
