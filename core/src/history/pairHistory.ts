import type { PricePoint } from "../api/history";
import type { Pair } from "../converter/convert";
import { Exact } from "../numbers/exact";
import { legsOf } from "../prices/book";
import { CLOCK_TOLERANCE } from "../prices/freshness";
import { MAX_HISTORY_GAP } from "./ranges";

export type Histories = Readonly<Record<string, readonly PricePoint[] | undefined>>;

/** The instruments that a pair's rate is the product of, and those that it is divided by. */
const legsOfPair = ({ from, to }: Pair): [over: string[], under: string[]] => {
	const [over, under] = [legsOf(from), legsOf(to)];
	return [over.filter((code) => !under.includes(code)), under.filter((code) => !over.includes(code))];
};

export const pairLegs = (pair: Pair): string[] => legsOfPair(pair).flat();

const inverse = (price: number): number => Exact.of(1).over(price).toNumber();

/** A pair's rate at each point of its most detailed leg, with the other legs' last prices by then. */
export const pairHistory = (pair: Pair, histories: Histories): PricePoint[] => {
	const [over, under] = legsOfPair(pair);
	const legs = [...over, ...under].map((code) => ({ code, points: histories[code] ?? [], at: -1 }));
	const [lead] = [...legs].sort((one, other) => other.points.length - one.points.length);
	if (!lead) return [];
	// Only a single leg's highs and lows are the pair's own.
	if (legs.length === 1)
		return lead.points.map((point) =>
			over.length > 0
				? point
				: {
						...point,
						close: inverse(point.close),
						high: point.low && inverse(point.low),
						low: point.high && inverse(point.high),
					},
		);

	return lead.points.flatMap(({ code, ts }) => {
		const time = Date.parse(ts);
		let rate = Exact.of(1);
		for (const leg of legs) {
			while (Date.parse(leg.points[leg.at + 1]?.ts ?? "") <= time + CLOCK_TOLERANCE) leg.at++;
			const point = leg.points[leg.at];
			if (!point || time - Date.parse(point.ts) > MAX_HISTORY_GAP) return [];
			rate = over.includes(leg.code) ? rate.times(point.close) : rate.over(point.close);
		}
		return { code, ts, close: rate.toNumber() };
	});
};
