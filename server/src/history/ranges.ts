import {
	CLOCK_TOLERANCE,
	DAY,
	HOUR,
	ISTANBUL_OFFSET,
	istanbulDate,
	istanbulStartOf,
	MINUTE,
	type Quote,
	type Range,
	SECOND,
	yearBefore,
} from "@lira/core";
import type { Database } from "../database/tables";
import { sampleSell } from "../feeds/sample/prices";
import { loadCloseBefore, loadPoints, type Point } from "./store";

const MAX_POINTS = 400;

const SPANS: Record<Range, { from: (now: number) => number; step: number }> = {
	"1D": { from: (now) => now - DAY, step: SECOND },
	"1W": { from: (now) => now - 7 * DAY, step: HOUR },
	"1M": { from: (now) => now - 30 * DAY, step: DAY },
	"3M": { from: (now) => now - 91 * DAY, step: DAY },
	"1Y": { from: (now) => istanbulStartOf(yearBefore(istanbulDate(now))), step: DAY },
};

/** Downsamples to evenly spaced points, always keeping the first, last, highest and lowest. */
const thin = (points: Point[]): Point[] => {
	const [first, last] = [points[0], points.at(-1)];
	if (!first || !last || points.length <= MAX_POINTS) return points;
	const width = (last.ts - first.ts + 1) / (MAX_POINTS - 3);
	const lastOfEach = new Map(points.map((point) => [Math.floor((point.ts - first.ts) / width), point]));
	const byClose = points.toSorted((one, other) => one.close - other.close);
	const kept = new Set([first, byClose[0], byClose.at(-1), ...lastOfEach.values()]);
	return points.filter((point) => kept.has(point));
};

/** The year range includes the close before its start, in case its first day was a holiday. */
export const storedHistory = async (db: Database, code: string, range: Range, now: number): Promise<Point[]> => {
	const { from, step } = SPANS[range];
	const before = range === "1Y" ? await loadCloseBefore(db, code, from(now)) : undefined;
	const points = (await loadPoints(db, code, step, from(now))).filter(({ ts }) => ts <= now + CLOCK_TOLERANCE);
	return thin([...(before ? [before] : []), ...points]);
};

/** Sample history is computed, not stored, so it is complete at the first start and never mixes with real prices. */
export const sampleHistory = ({ code, sell, updatedAt }: Quote, range: Range, now: number): Point[] => {
	const step = Math.max(SPANS[range].step, 5 * MINUTE);
	const from = SPANS[range].from(now) - (range === "1Y" ? DAY : 0);
	const live = { ts: Date.parse(updatedAt), close: sell };
	const points: Point[] = [];
	// Each point is the last second of its bucket.
	for (
		let ts = Math.ceil((from + ISTANBUL_OFFSET + SECOND) / step) * step - ISTANBUL_OFFSET - SECOND;
		ts < live.ts;
		ts += step
	) {
		points.push({ ts, close: sampleSell(code, ts) });
	}
	return [...points, live];
};
