import { type DateReadings, readDate } from "@lira/core";

const withinRange = (date: string | undefined): string | undefined =>
	date && date >= "1900" && date < "2200" ? date : undefined;

/** Undefined if the cell is not a date from 1900 to 2199 in any order. */
export const readDateCell = (cell: string): DateReadings | undefined => {
	if (cell.length < 6 || cell.length > 60) return undefined;
	const { dmy, mdy } = readDate(cell);
	const readings = { dmy: withinRange(dmy), mdy: withinRange(mdy) };
	return readings.dmy || readings.mdy ? readings : undefined;
};
