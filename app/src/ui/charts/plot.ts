import { type PricePoint, splitAtGaps } from "@lira/core";

export interface Spot {
	x: number;
	y: number;
}

export interface Plot {
	spots: Spot[];
	/** An SVG path for each stretch between gaps, and one for the area under it. */
	stretches: { line: string; area: string; lone: Spot | undefined }[];
}

/** A single point, or a flat line, stands in the middle. */
const share = (value: number, from: number, to: number): number => (to > from ? (value - from) / (to - from) : 0.5);

export const plot = (
	points: readonly Pick<PricePoint, "ts" | "close">[],
	width: number,
	height: number,
	margin: number,
): Plot => {
	const closes = points.map(({ close }) => close);
	const [high, low] = [Math.max(...closes), Math.min(...closes)];
	const [start = 0, end = 0] = [points[0], points.at(-1)].map((point) => Date.parse(point?.ts ?? ""));
	const placed = points.map(({ ts, close }) => ({
		ts,
		x: margin + share(Date.parse(ts), start, end) * (width - 2 * margin),
		y: margin + (1 - share(close, low, high)) * (height - 2 * margin),
	}));
	const stretches = splitAtGaps(placed).map((spots) => {
		const line = `M${spots.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
		return { line, area: `${line}V${height}H${spots[0]?.x}Z`, lone: spots.length === 1 ? spots[0] : undefined };
	});
	return { spots: placed, stretches };
};
