import type { PricePoint } from "../api/history";
import { splitAtGaps } from "../history/ranges";
import { Exact, percentChange } from "../numbers/exact";

export interface PeriodFigures {
	high: number;
	low: number;
	average: Exact;
	/** From the first point to the last. Null for a single point. */
	change: Exact | null;
}

/** Weighs time, not points. A gap in the history has no weight. */
const averageOf = (points: readonly PricePoint[]): Exact => {
	const steps = splitAtGaps(points).flatMap((stretch) =>
		stretch.slice(1).map((point, at) => {
			const { ts, close } = stretch[at] ?? point;
			return { span: Date.parse(point.ts) - Date.parse(ts), ends: Exact.of(close).plus(point.close) };
		}),
	);
	const time = steps.reduce((sum, { span }) => sum + span, 0);
	if (time === 0) return Exact.sum(points.map(({ close }) => Exact.of(close))).over(points.length);
	return Exact.sum(steps.map(({ span, ends }) => ends.times(span))).over(2 * time);
};

export const periodFigures = (points: readonly PricePoint[]): PeriodFigures | null => {
	const [first, last] = [points[0], points.at(-1)];
	if (!first || !last) return null;
	return {
		high: Math.max(...points.map(({ close, high = close }) => high)),
		low: Math.min(...points.map(({ close, low = close }) => low)),
		average: averageOf(points),
		change: points.length > 1 ? percentChange(last.close, first.close) : null,
	};
};
