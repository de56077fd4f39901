import type { PricePoint } from "../api/history";
import { Exact, percentChange } from "../numbers/exact";

export interface PeriodFigures {
	high: number;
	low: number;
	average: Exact;
	/** From the first point to the last. Null for a single point. */
	change: Exact | null;
}

export const periodFigures = (points: readonly PricePoint[]): PeriodFigures | null => {
	const closes = points.map(({ close }) => close);
	const [first, last] = [closes[0], closes.at(-1)];
	if (first === undefined || last === undefined) return null;
	return {
		high: Math.max(...closes),
		low: Math.min(...closes),
		average: Exact.sum(closes.map(Exact.of)).over(closes.length),
		change: closes.length > 1 ? percentChange(last, first) : null,
	};
};
