const DOUBLE_TAP_TIME = 400;
const DOUBLE_TAP_DISTANCE = 12;

interface Place {
	pageX?: number;
	pageY?: number;
}

let last = { x: NaN, y: NaN, at: -Infinity, control: null as string | null };

/**
 * Whether a tap should act. The second of a double tap must not act on what the first has put under the finger: the
 * next row, or the screen behind a sheet. `control` is what was tapped, and null for one that never acts twice.
 */
export const acceptTap = ({ pageX: x = NaN, pageY: y = NaN }: Place, control: string | null): boolean => {
	const at = performance.now();
	// A keyboard and a screen reader have no place, which a browser gives as 0.
	const isSecond = x > 0 && at - last.at < DOUBLE_TAP_TIME && Math.hypot(x - last.x, y - last.y) <= DOUBLE_TAP_DISTANCE;
	if (isSecond && (control === null || control !== last.control)) return false;
	last = { x, y, at, control };
	return true;
};
