import type { Category } from "../instruments/instrument";
import { DAY, HOUR, isIstanbulWeekend, istanbulMidnight, istanbulWeekday, MINUTE } from "../time";

export const BULLETIN_TIME = 15 * HOUR + 30 * MINUTE;
const MONDAY = 1;

/** When a market opens and closes on the Istanbul day that starts at `midnight`. Equal times mean no session. */
const sessionOf = (category: Category, midnight: number): [opens: number, closes: number] => {
	if (category === "crypto") return [midnight, midnight + DAY];
	if (isIstanbulWeekend(midnight)) return [midnight, midnight];
	if (category === "index") return [midnight + 10 * HOUR, midnight + 18 * HOUR + 10 * MINUTE];
	return [midnight + (istanbulWeekday(midnight) === MONDAY ? HOUR : 0), midnight + DAY];
};

export const isMarketOpen = (category: Category, at: number): boolean => {
	const [opens, closes] = sessionOf(category, istanbulMidnight(at));
	return at >= opens && at < closes;
};

/** Whether the market was open for longer than `span` between two instants. */
export const wasOpenLongerThan = (span: number, category: Category, from: number, to: number): boolean => {
	let open = 0;
	for (let midnight = istanbulMidnight(from); midnight < to && open <= span; midnight += DAY) {
		const [opens, closes] = sessionOf(category, midnight);
		open += Math.max(0, Math.min(closes, to) - Math.max(opens, from));
	}
	return open > span;
};

/** A central bank publishes at 15:30 on each weekday. */
export const nextBulletinAfter = (published: number): number => {
	let due = istanbulMidnight(published) + DAY + BULLETIN_TIME;
	while (isIstanbulWeekend(due)) due += DAY;
	return due;
};
