import { DAY, HOUR, ISTANBUL_OFFSET, istanbulDate, type Language } from "@lira/core";
import type { Locale } from "date-fns";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { lightFormat } from "date-fns/lightFormat";
import { enUS } from "date-fns/locale/en-US";
import { tr } from "date-fns/locale/tr";

const localeOf = (language: Language): Locale => (language === "tr" ? tr : enUS);

/** A time, with as much of its date as differs from now's. */
export const formatClock = (at: number, now: number, language: Language): string => {
	const differs = (part: string): boolean => lightFormat(at, part) !== lightFormat(now, part);
	const date = differs("yyyy") ? "d MMM yyyy " : differs("MM-dd") ? "d MMM " : "";
	return format(at, `${date}HH:mm:ss`, { locale: localeOf(language) });
};

export const formatDateTime = (at: number, language: Language): string =>
	format(at, "d MMM yyyy HH:mm:ss", { locale: localeOf(language) });

export const formatShortTime = (at: number, withHours: boolean, language: Language): string =>
	format(at, withHours ? "d MMM HH:mm" : "d MMM yyyy", { locale: localeOf(language) });

/** A calendar date on the phone's own clock, as a date picker takes it. */
export const middayOf = (date: string): Date => new Date(`${date}T12:00:00`);

/** A calendar date, which is the same in every time zone. */
export const formatDay = (date: string, language: Language): string =>
	formatShortTime(middayOf(date).getTime(), false, language);

const AGE_UNITS = [
	["year", 365 * DAY],
	["month", 30 * DAY],
	["day", DAY],
	["hour", HOUR],
] as const;

/** Such as "2 hours ago". A unit is used from two of it, since 47 hours would otherwise read as one day. */
export const formatAgo = (age: number, language: Language): string =>
	formatDistanceStrict(0, age, {
		addSuffix: true,
		roundingMethod: "floor",
		unit: AGE_UNITS.find(([, span]) => age >= 2 * span)?.[0] ?? "minute",
		locale: localeOf(language),
	});

/** A chart's time, in Istanbul, whose days its closes belong to. */
export const formatMarketTime = (at: number, withHours: boolean, language: Language): string => {
	const day = formatDay(istanbulDate(at), language);
	return withHours
		? `${day.replace(/ \d{4}$/, "")} ${new Date(at + ISTANBUL_OFFSET).toISOString().slice(11, 16)}`
		: day;
};
