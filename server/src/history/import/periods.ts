import {
	type Category,
	categoryOf,
	DAY,
	istanbulDate,
	istanbulMidnight,
	istanbulStartOf,
	istanbulWeekday,
	lastOpenAt,
	SECOND,
} from "@lira/core";
import { OperatorError } from "../../errors";
import { holdsForMost, type Series } from "./series";

// Some files date a close by the start of its session, week or month. Here it gets the day on which that period ended.

export const DATINGS = ["start", "close"] as const;
export type Dating = (typeof DATINGS)[number];

interface Period {
	/** What gives the file away. */
	sign: string;
	/** The last day of the period that a day stands for. Days are given by their midnights. */
	lastDay: (day: number) => number;
}

const [SUNDAY, FRIDAY] = [0, 5];
/** Two rows that lie a week or a month apart may do so by chance. */
const MIN_GAPS = 2;
/** A stray Friday in a long file doesn't clear it. */
const SUNDAYS_PER_STRAY_FRIDAY = 10;

const countOn = (days: readonly number[], weekday: number): number =>
	days.filter((day) => istanbulWeekday(day) === weekday).length;

const isSpaced = (days: readonly number[], least: number, most: number): boolean => {
	const gaps = days.slice(1).map((day, at) => (day - (days[at] ?? day)) / DAY);
	return gaps.length >= MIN_GAPS && holdsForMost(gaps, (gap) => gap >= least && gap <= most);
};

const monthly = (days: readonly number[]): Period | false =>
	isSpaced(days, 26, 35) && {
		sign: "The file has one close a month",
		lastDay: (day) => {
			const [year = 0, month = 0] = istanbulDate(day).split("-").map(Number);
			return istanbulMidnight(Date.UTC(year, month, 0));
		},
	};

const weekly = (days: readonly number[]): Period | false => {
	// The usual weekday, since a week that starts with a holiday may be dated later.
	const counts = Array.from({ length: 7 }, (_, weekday) => countOn(days, weekday));
	const firstWeekday = counts.indexOf(Math.max(...counts));
	return (
		isSpaced(days, 6, 8) && {
			sign: "The file has one close a week",
			lastDay: (day) => day + ((firstWeekday + 6 - istanbulWeekday(day)) % 7) * DAY,
		}
	);
};

const overnight = (days: readonly number[], category: Category): Period | false =>
	category !== "crypto" &&
	isSpaced(days, 1, 3) &&
	countOn(days, SUNDAY) > countOn(days, FRIDAY) * SUNDAYS_PER_STRAY_FRIDAY && {
		sign: "The file has closes on Sundays and not on Fridays, though this market shuts at weekends",
		lastDay: (day) => day + DAY,
	};

const findPeriod = ({ code, closes }: Series): Period | false => {
	const days = closes.map(({ date }) => istanbulStartOf(date));
	return monthly(days) || weekly(days) || overnight(days, categoryOf(code));
};

const toClosingDays = ({ code, closes }: Series, { lastDay }: Period, today: string): Series => {
	const closingDay = (date: string): string =>
		istanbulDate(lastOpenAt(categoryOf(code), lastDay(istanbulStartOf(date)) + DAY - SECOND));
	// Of two rows in one period, the later is its close. A period that hasn't ended has none.
	const byDay = new Map(closes.map(({ date, close }) => [closingDay(date), close]));
	return {
		code,
		asDated: closes,
		closes: [...byDay].filter(([date]) => date <= today).map(([date, close]) => ({ date, close })),
	};
};

const rejectStartDates = ({ sign }: Period, { code, closes }: Series): never => {
	throw new OperatorError(
		`${sign}, so its dates look like the start of each period, and ${code}'s close of "${closes[0]?.date}" would land early. ` +
			"Add --dated-by start to move each close to its period's last trading day, or --dated-by close if these are closing days already.",
	);
};

const rejectUnknownPeriod = (): never => {
	throw new OperatorError(
		"--dated-by start is for a weekly or monthly file, or one with Sundays in place of Fridays, and this is none of them. Leave the option out.",
	);
};

/** A file's series with each close on its closing day. They share their rows, so the fullest speaks for all. */
export const dateByClose = (all: readonly Series[], dating: Dating | undefined, today: string): readonly Series[] => {
	const [fullest] = all.toSorted((one, other) => other.closes.length - one.closes.length);
	if (!fullest || dating === "close") return all;
	const period = findPeriod(fullest);
	if (!dating) return period ? rejectStartDates(period, fullest) : all;
	if (!period) return rejectUnknownPeriod();
	return all.map((series) => toClosingDays(series, period, today)).filter(({ closes }) => closes.length > 0);
};
