import { DAY, isSameMagnitude, istanbulDate, istanbulStartOf, MAX_TIMES_OFF, SECOND } from "@lira/core";
import { switchToRealPrices } from "../../database/marketKind";
import type { Database } from "../../database/tables";
import { OperatorError } from "../../errors";
import { ROUGH_LIRA_PER_DOLLAR, ROUGH_PERIOD } from "../../plausibility/roughWorth";
import { checkMagnitude, roughPrice } from "../../plausibility/worth";
import { dropDailyPoint, loadPoints, type Point, savePoints } from "../store";
import type { DailyClose } from "./readCloses";

const NEARBY = 31 * DAY;
const ADVICE = "Check --code, and the file's unit. If the file is right, add --force.";

interface Conflict {
	stored: Point;
	/** The file's last close at or before the stored one. */
	given: Point;
}

/** Catches a file that is for another instrument, or in another unit, with no stored price to go by. */
const rejectImplausible = (code: string, closes: readonly DailyClose[]): void => {
	const known = closes.findLast(({ date }) => date >= ROUGH_PERIOD.from && date <= ROUGH_PERIOD.to);
	const rough = roughPrice(code, ROUGH_LIRA_PER_DOLLAR);
	const rejection = known && rough && checkMagnitude(known.close, rough, `the rough worth of ${code}`);
	if (rejection) throw new OperatorError(`On ${known.date}, the file's ${rejection.reason}. ${ADVICE}`);
};

/** The stored closes that are too far off the file's: those in its span, and the first one after it. */
const findConflicts = async (db: Database, code: string, points: readonly Point[]): Promise<Conflict[]> => {
	const conflicts: Conflict[] = [];
	let at = 0;
	for (const stored of await loadPoints(db, code, DAY, istanbulStartOf(istanbulDate(points[0]?.ts ?? 0)))) {
		while ((points[at + 1]?.ts ?? Infinity) <= stored.ts) at++;
		const given = points[at];
		if (!given) break;
		if (stored.ts - given.ts <= NEARBY && !isSameMagnitude(stored.close, given.close))
			conflicts.push({ stored, given });
		if (at === points.length - 1 && stored.ts > given.ts) break;
	}
	return conflicts;
};

const rejectConflict = (code: string, { stored, given }: Conflict): never => {
	throw new OperatorError(
		`The file has ${given.close} on ${istanbulDate(given.ts)}, but ${code} stood at ${stored.close} on ${istanbulDate(stored.ts)}. ` +
			`${ADVICE} That removes the stored closes in its span that are over ${MAX_TIMES_OFF} times off.`,
	);
};

/**
 * All or nothing. A day that is stored already gets the file's close. Returns how many stored closes it removed, which
 * it does only by `force`.
 */
export const importCloses = (
	db: Database,
	code: string,
	closes: readonly DailyClose[],
	today: string,
	force: boolean = false,
): Promise<number> =>
	db.transaction().execute(async (inside) => {
		// Today has no close yet, so its row is dated at midnight and any live price replaces it.
		const points = closes.map(({ date, close }) => ({
			code,
			close,
			ts: istanbulStartOf(date) + (date === today ? 0 : DAY - SECOND),
		}));
		await switchToRealPrices(inside);
		const conflicts = await findConflicts(inside, code, points);
		if (!force) {
			if (conflicts[0]) rejectConflict(code, conflicts[0]);
			rejectImplausible(code, closes);
		}
		const inSpan = conflicts.filter(({ stored }) => stored.ts <= (points.at(-1)?.ts ?? 0));
		for (const { stored } of inSpan) await dropDailyPoint(inside, code, stored.ts);
		await savePoints(inside, DAY, points);
		return inSpan.length;
	});
