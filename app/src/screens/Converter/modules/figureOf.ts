import {
	type Entry,
	entryFigure,
	type Exact,
	formatAmount,
	isCalculation,
	type Language,
	NO_FIGURE,
	writeEntry,
} from "@lira/core";
import { textWidth } from "@/theme/type";

const SMALLEST_SIZE = 14;

/** Whether a figure would get too small in the room beside its unit. */
export const needsOwnLine = (figure: string, room: number): boolean => textWidth(figure, SMALLEST_SIZE) > room;

export interface Shown {
	figure: string;
	/** The calculation behind it, or what was typed where that gives no amount. */
	expression: string | null;
}

/** What stands for an amount: the digits as typed where there is an `entry`, and otherwise a converted result. */
export const figureOf = (entry: Entry | null, amount: Exact | null, unit: string, language: Language): Shown => {
	if (!entry) return { figure: formatAmount(amount, unit, language), expression: null };
	const typed = amount && entryFigure(entry);
	return {
		figure: typed ? writeEntry(typed, unit, language) : NO_FIGURE,
		expression: isCalculation(entry) || !amount ? writeEntry(entry, unit, language) : null,
	};
};
