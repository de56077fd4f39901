import { isSameMagnitude, MAX_TIMES_OFF } from "@lira/core";
import { OperatorError } from "../../errors";
import { percentApart } from "../../plausibility/prices";
import { ROUGH_LIRA_PER_DOLLAR, ROUGH_PERIOD } from "../../plausibility/roughWorth";
import { checkMagnitude, roughPrice } from "../../plausibility/worth";
import { holdsForMost, type Series } from "./series";
import { isSameDay, type Overlap } from "./storedCloses";

// Catches a file that is for another instrument, or in another unit. --force skips these.

export const MAX_PERCENT_OFF = 10;
const ADVICE = "Check --code or --base, and --unit. If the file is right, add --force.";

export const isOtherMagnitude = ({ stored, given }: Overlap): boolean => !isSameMagnitude(stored.close, given.close);

export const disagrees = ({ stored, given }: Overlap): boolean =>
	percentApart(given.close, stored.close) > MAX_PERCENT_OFF;

const contrast = (code: string, { stored, given }: Overlap): string =>
	`${given.close} on ${given.date}, but ${code} stood at ${stored.close} on ${stored.date}`;

const rejectOtherMagnitude = (code: string, overlaps: readonly Overlap[]): void => {
	const conflict = overlaps.find(isOtherMagnitude);
	if (conflict)
		throw new OperatorError(
			`The file has ${contrast(code, conflict)}. ${ADVICE} That removes the stored closes in its span that are over ${MAX_TIMES_OFF} times off.`,
		);
};

const rejectDisagreement = (code: string, overlaps: readonly Overlap[]): void => {
	const shared = overlaps.filter(isSameDay);
	const apart = shared.filter(disagrees);
	if (apart[0] && holdsForMost(shared, disagrees))
		throw new OperatorError(
			`The file is over ${MAX_PERCENT_OFF}% from the stored closes on ${apart.length} of the ${shared.length} days that they share: ` +
				`it has ${contrast(code, apart[0])}. ${ADVICE} That replaces the shared days.`,
		);
};

/** Needs no stored price to go by. */
const rejectImplausible = ({ code, closes }: Series): void => {
	const known = closes.findLast(({ date }) => date >= ROUGH_PERIOD.from && date <= ROUGH_PERIOD.to);
	const rough = roughPrice(code, ROUGH_LIRA_PER_DOLLAR);
	const rejection = known && rough && checkMagnitude(known.close, rough, `the rough worth of ${code}`);
	if (rejection) throw new OperatorError(`On ${known.date}, the file's ${rejection.reason}. ${ADVICE}`);
};

export const checkSeries = (series: Series, overlaps: readonly Overlap[]): void => {
	rejectOtherMagnitude(series.code, overlaps);
	rejectDisagreement(series.code, overlaps);
	rejectImplausible(series);
};
