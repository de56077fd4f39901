export interface Point {
	ts: number;
	close: number;
	high?: number;
	low?: number;
}

/** Makes one point of each run with the same key: its last, with all that the run touched. */
export const foldPoints = (points: readonly Point[], keyOf: (point: Point) => number): Point[] => {
	const folded = new Map<number, Required<Point>>();
	for (const point of points) {
		const { ts, close, high = close, low = close } = point;
		const before = folded.get(keyOf(point));
		folded.set(keyOf(point), {
			ts,
			close,
			high: Math.max(high, close, before?.high ?? 0),
			low: Math.min(low, close, before?.low ?? Infinity),
		});
	}
	return [...folded.values()];
};
