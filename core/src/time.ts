export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Turkey has kept UTC+3 all year since 2016, so no time zone database is needed.
export const ISTANBUL_OFFSET = 3 * HOUR;

/** The instant at which Istanbul's day began. */
export const istanbulMidnight = (at: number): number =>
	Math.floor((at + ISTANBUL_OFFSET) / DAY) * DAY - ISTANBUL_OFFSET;

/** 0 is Sunday. */
export const istanbulWeekday = (at: number): number => new Date(at + ISTANBUL_OFFSET).getUTCDay();

export const isIstanbulWeekend = (at: number): boolean => istanbulWeekday(at) % 6 === 0;

/** Istanbul's calendar date, as YYYY-MM-DD. */
export const istanbulDate = (at: number): string => new Date(at + ISTANBUL_OFFSET).toISOString().slice(0, 10);

/** The instant at which a calendar date begins in Istanbul. */
export const istanbulStartOf = (date: string): number => Date.parse(`${date}T00:00:00Z`) - ISTANBUL_OFFSET;

export const isCalendarDate = (date: string): boolean =>
	/^\d{4}-\d\d-\d\d$/.test(date) &&
	!Number.isNaN(istanbulStartOf(date)) &&
	istanbulDate(istanbulStartOf(date)) === date;

/** The same calendar date a year earlier. 29 February gives the 28th. */
export const yearBefore = (date: string): string =>
	`${Number(date.slice(0, 4)) - 1}${date.slice(4).replace("-02-29", "-02-28")}`;

export const toIso = (at: number): string => new Date(at).toISOString().replace(".000Z", "Z");

/** What is wrong with an optional date that can't be after `today`. */
export const pastDateProblem = (date: string, today: string): "invalid" | "future" | undefined => {
	if (date === "") return undefined;
	if (!isCalendarDate(date) || date < "1900") return "invalid";
	return date > today ? "future" : undefined;
};
