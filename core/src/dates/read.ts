import { foldText } from "../instruments/search";
import { isCalendarDate } from "../time";

export const DATE_ORDERS = ["dmy", "mdy"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date as YYYY-MM-DD, for each order that it can be read in. */
export type DateReadings = Record<DateOrder, string | undefined>;

const MONTHS = [
	"jan oca",
	"feb sub",
	"mar",
	"apr nis",
	"may",
	"jun haz",
	"jul tem",
	"aug agu",
	"sep eyl",
	"oct eki",
	"nov kas",
	"dec ara",
];
const TIME_OF_DAY = /(?:t|,?\s+)\d\d?:\d\d[\da-z:.+\-\s()]*$/;
const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun|pazar|pzt|sali|carsamba|persembe|cuma)[a-z]*\b/;
/** A two-digit year below this is in this century. */
const CENTURY_TURN = 70;

const dateFrom = (year: string, month: string, day: string): string | undefined => {
	const fullYear = year.length === 2 ? (Number(year) < CENTURY_TURN ? "20" : "19") + year : year;
	const date = `${fullYear}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
	return isCalendarDate(date) ? date : undefined;
};

const certain = (date: string | undefined): DateReadings => ({ dmy: date, mdy: date });

/** Reads a date in digits or with an English or Turkish month name. A weekday and a time of day are ignored. */
export const readDate = (written: string): DateReadings => {
	const text = foldText(written).replace(TIME_OF_DAY, "").replace(WEEKDAY, "");
	const parts = (/^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.split(/[-./,\s]+/)).filter(Boolean);
	const [first = "", second = "", third = ""] = parts;
	if (parts.length !== 3) return certain(undefined);

	const named = parts.findIndex((part) => /^[a-z]{3,}$/.test(part));
	if (named >= 0) {
		const month = String(MONTHS.findIndex((names) => names.split(" ").includes(parts[named]?.slice(0, 3) ?? "")) + 1);
		const [one = "", other = ""] = parts
			.filter((_, index) => index !== named)
			.map((part) => part.replace(/(st|nd|rd|th)$/, ""));
		return certain(one.length === 4 ? dateFrom(one, month, other) : dateFrom(other, month, one));
	}
	if (first.length === 4) return certain(dateFrom(first, second, third));
	// A date written with points is never month first.
	return { dmy: dateFrom(third, second, first), mdy: text.includes(".") ? undefined : dateFrom(third, first, second) };
};
