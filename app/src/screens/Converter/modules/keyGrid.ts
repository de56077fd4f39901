import type { Key } from "@lira/core";

/** A key that stands in two cells is twice as wide, or as high. */
const GRID: Key[][] = [
	["7", "8", "9", "divide", "back"],
	["4", "5", "6", "times", "clear"],
	["1", "2", "3", "minus", "equals"],
	["0", "0", "point", "plus", "equals"],
];

export const KEY_ROWS = GRID.length;
const COLUMNS = 5;

/** In shares of the keypad's width and height. */
export interface KeyPlace {
	key: Key;
	left: number;
	top: number;
	right: number;
	bottom: number;
}

const cells = GRID.flat();

/** In reading order. */
export const KEY_PLACES: KeyPlace[] = [...new Set(cells)].map((key) => {
	const [first, last] = [cells.indexOf(key), cells.lastIndexOf(key)];
	return {
		key,
		left: (first % COLUMNS) / COLUMNS,
		top: Math.floor(first / COLUMNS) / KEY_ROWS,
		right: ((last % COLUMNS) + 1) / COLUMNS,
		bottom: (Math.floor(last / COLUMNS) + 1) / KEY_ROWS,
	};
});

/** The keys count as one control to the guard against double taps, since typing is quick taps in one place. */
export const KEYPAD = "keypad";
