import {
	CLOCK_TOLERANCE,
	DAY,
	HOUR,
	ISTANBUL_OFFSET,
	MAX_HISTORY_GAP,
	MINUTE,
	type Quote,
	type Range,
	rangeStart,
	SECOND,
} from "@lira/core";
import type { Database } from "../database/tables";
import { sampleSell } from "../feeds/sample/prices";
import { foldPoints, type Point } from "./points";
import { bucketOf, loadCloseBefore, loadPoints } from "./store";

const MAX_POINTS = 400;
const STEPS: Record<Range, number> = { "1D": SECOND, "1W": HOUR, "1M": DAY, "3M": DAY, "1Y": DAY };
/** The steps of the sample market's history, each with how far back it goes. */
const SAMPLE_STEPS = [
	[5 * MINUTE, DAY],
	[HOUR, 7 * DAY],
	[DAY, Infinity],
] as const;

/** Evenly spaced in time. The first, the last, the highest and the lowest always stay. */
const thin = (points: Point[]): Point[] => {
	const [first, last] = [points[0], points.at(-1)];
	if (!first || !last || points.length <= MAX_POINTS) return points;
	const width = (last.ts - first.ts + 1) / (MAX_POINTS - 3);
	const byClose = points.toSorted((one, other) => one.close - other.close);
	// Each of these ends its run, and so keeps its own time and close.
	const ends = [first, byClose[0], byClose.at(-1)].map((point) => point?.ts ?? 0);
	return foldPoints(points, ({ ts }) => Math.floor((ts - first.ts) / width) + ends.filter((end) => ts > end).length);
};

/** A year also has the close just before its start, for a first day that was a holiday. */
export const storedHistory = async (db: Database, code: string, range: Range, now: number): Promise<Point[]> => {
	const from = rangeStart(range, code, now, false);
	const points = (await loadPoints(db, code, STEPS[range], from)).filter(({ ts }) => ts <= now + CLOCK_TOLERANCE);
	const before = range === "1Y" ? await loadCloseBefore(db, code, from) : undefined;
	return thin(before && before.ts >= from - MAX_HISTORY_GAP ? [before, ...points] : points);
};

/** Worked out, not stored: it is whole from the first start, and can never end up among real prices. */
export const sampleHistory = ({ code, sell, updatedAt }: Quote, range: Range, now: number): Point[] => {
	const from = rangeStart(range, code, now, true) - (range === "1Y" ? DAY : 0);
	const live = { ts: Date.parse(updatedAt), close: sell };
	// Each range is folded from the same points, so that a longer one has touched all that a shorter one shows.
	const times = new Set<number>();
	for (const [step, reach] of SAMPLE_STEPS) {
		const start = Math.max(from, now - reach);
		// Each point is the last second of its bucket.
		for (let ts = (bucketOf(start, step) + 1) * step - ISTANBUL_OFFSET - SECOND; ts < live.ts; ts += step)
			if (ts >= start) times.add(ts);
	}
	const points = [...times].sort((one, other) => one - other).map((ts) => ({ ts, close: sampleSell(code, ts) }));
	return foldPoints([...points, live], ({ ts }) => bucketOf(ts, STEPS[range]));
};
