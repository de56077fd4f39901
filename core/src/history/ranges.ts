import type { PricePoint, Range } from "../api/history";
import { categoryOf } from "../instruments/catalog";
import { isMarketOpen, lastOpenAt, wasOpenLongerThan } from "../prices/marketHours";
import { DAY, HOUR, istanbulDate, istanbulMidnight, istanbulStartOf, yearBefore } from "../time";

/** Longer than the longest holiday. Nothing is drawn across a longer gap, or looked up behind one. */
export const MAX_HISTORY_GAP = 10 * DAY;

const SPANS = { "1D": DAY, "1W": 7 * DAY, "1M": 30 * DAY, "3M": 91 * DAY };

/** When a range starts. A day on a closed market is its last session, and no longer range starts after that. */
export const rangeStart = (range: Range, code: string, now: number, sample: boolean): number => {
	if (range === "1Y") return istanbulStartOf(yearBefore(istanbulDate(now)));
	const category = categoryOf(code);
	if (sample || isMarketOpen(category, now)) return now - SPANS[range];
	const lastSession = istanbulMidnight(lastOpenAt(category, now));
	return range === "1D" ? lastSession : Math.min(lastSession, now - SPANS[range]);
};

const timeOf = ({ ts }: Pick<PricePoint, "ts">): number => Date.parse(ts);

/** The stretches between gaps. */
export const splitAtGaps = <Point extends Pick<PricePoint, "ts">>(points: readonly Point[]): Point[][] => {
	const stretches: Point[][] = [];
	points.forEach((point, at) => {
		const before = points[at - 1];
		if (before && timeOf(point) - timeOf(before) <= MAX_HISTORY_GAP) stretches.at(-1)?.push(point);
		else stretches.push([point]);
	});
	return stretches;
};

/** The last point on a day, or on the nearest earlier one within reach. */
export const pointOn = (points: readonly PricePoint[] = [], date: string): PricePoint | undefined => {
	const start = istanbulStartOf(date);
	return points.filter((point) => timeOf(point) < start + DAY && timeOf(point) >= start - MAX_HISTORY_GAP).at(-1);
};

/** When a history begins, if that is well after its range does. A weekend or a holiday at the start doesn't count. */
export const lateStartOf = (points: readonly PricePoint[], range: Range, start: number): number | null => {
	const [first] = points;
	if (!first) return null;
	const slack = range === "1D" ? HOUR : range === "1W" ? DAY : 4 * DAY;
	return wasOpenLongerThan(slack, categoryOf(first.code), start, timeOf(first)) ? timeOf(first) : null;
};
