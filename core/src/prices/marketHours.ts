import { categoryOf } from "../instruments/catalog";
import { CATEGORIES, type Category } from "../instruments/instrument";
import { DAY, HOUR, isIstanbulWeekend, istanbulDate, istanbulMidnight, istanbulWeekday, MINUTE } from "../time";
import { holidayAt } from "./holidays";

export const BULLETIN_TIME = 15 * HOUR + 30 * MINUTE;
const MONDAY = 1;
const INDEX_OPENS = 10 * HOUR;
const INDEX_CLOSES = { full: 18 * HOUR + 10 * MINUTE, half: 12 * HOUR + 40 * MINUTE, closed: INDEX_OPENS };

/** When a market opens and closes on the Istanbul day that starts at `midnight`. Equal times mean no session. */
const sessionOf = (category: Category, midnight: number): [opens: number, closes: number] => {
	if (category === "crypto") return [midnight, midnight + DAY];
	if (isIstanbulWeekend(midnight)) return [midnight, midnight];
	if (category === "index") return [midnight + INDEX_OPENS, midnight + INDEX_CLOSES[holidayAt(midnight) ?? "full"]];
	return [midnight + (istanbulWeekday(midnight) === MONDAY ? HOUR : 0), midnight + DAY];
};

export const isMarketOpen = (category: Category, at: number): boolean => {
	const [opens, closes] = sessionOf(category, istanbulMidnight(at));
	return at >= opens && at < closes;
};

/** The latest instant at which the market was open: `at` itself while it is. */
export const lastOpenAt = (category: Category, at: number): number => {
	for (let midnight = istanbulMidnight(at); ; midnight -= DAY) {
		const [opens, closes] = sessionOf(category, midnight);
		if (opens < closes && opens <= at) return Math.min(at, closes - 1);
	}
};

export interface ClosedMarket {
	category: Category;
	/** Istanbul's date. */
	lastSession: string;
}

/** The closed ones among these instruments' markets. The sample market never closes. */
export const closedMarkets = (codes: readonly string[], now: number, sample: boolean): ClosedMarket[] =>
	CATEGORIES.filter(
		(category) => !sample && !isMarketOpen(category, now) && codes.some((code) => categoryOf(code) === category),
	).map((category) => ({ category, lastSession: istanbulDate(lastOpenAt(category, now)) }));

/** Whether the market was open for longer than `span` between two instants. */
export const wasOpenLongerThan = (span: number, category: Category, from: number, to: number): boolean => {
	let open = 0;
	for (let midnight = istanbulMidnight(from); midnight < to && open <= span; midnight += DAY) {
		const [opens, closes] = sessionOf(category, midnight);
		open += Math.max(0, Math.min(closes, to) - Math.max(opens, from));
	}
	return open > span;
};

/** A central bank publishes at 15:30, or at its own later hour, on each weekday that is neither a holiday nor a half day. */
export const nextBulletinAfter = (published: number): number => {
	let due = istanbulMidnight(published) + DAY + Math.max(BULLETIN_TIME, published - istanbulMidnight(published));
	while (isIstanbulWeekend(due) || holidayAt(due)) due += DAY;
	return due;
};
