import type { Exact } from "@lira/core";

export interface DailyClose {
	date: string;
	close: number;
}

/** One instrument's closes, oldest first. */
export interface Series {
	code: string;
	closes: readonly DailyClose[];
	/** The closes as the file dated them, where they have been moved since. */
	asDated?: readonly DailyClose[];
}

const DERIVED_DIGITS = 8;

/** A close that was worked out through a rate. It is rounded once, here. */
export const derivedClose = (date: string, close: Exact): DailyClose => ({
	date,
	close: close.toNumber(DERIVED_DIGITS),
});

export const holdsForMost = <Item>(items: readonly Item[], holds: (item: Item) => boolean): boolean =>
	items.filter(holds).length * 2 > items.length;
