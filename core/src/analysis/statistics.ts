import { categoryOf, type Group, groupOf, GROUPS, INSTRUMENTS } from "../instruments/catalog";
import { Exact } from "../numbers/exact";
import { type Book, dailyChange } from "../prices/book";
import { isFrozen } from "../prices/freshness";
import { lastOpenAt } from "../prices/marketHours";
import { istanbulMidnight } from "../time";

export interface Mover {
	code: string;
	change: Exact;
}

export interface GroupStatistics {
	group: Group;
	rising: number;
	falling: number;
	/** The rising ones' share of all whose change is known, in percent. */
	positiveRatio: Exact | null;
	averageChange: Exact | null;
}

type Momentum = "strongUp" | "up" | "mixed" | "down" | "strongDown" | "flat";

export interface MarketStatistics {
	/** Every instrument with a current quote and a known daily change. The others stay out of all figures. */
	movers: Mover[];
	groups: GroupStatistics[];
	/** The furthest moves of markets that haven't opened today. */
	lastSession: { gainers: Mover[]; losers: Mover[] };
	/** The movers whose market has opened today. The figures below count only these. */
	today: Mover[];
	momentum: Momentum;
	gainers: Mover[];
	losers: Mover[];
	/** The category whose average moved furthest, either way. */
	liveliest: GroupStatistics | null;
	/** How many moved by each of the INTENSITY_FLOORS, up to the next. */
	intensity: number[];
}

/** In percent, either way. */
export const INTENSITY_FLOORS = [0, 0.5, 1, 2, 5] as const;
const TOP = 5;

const risingIn = (movers: Mover[]): Mover[] => movers.filter(({ change }) => change.sign > 0);
const fallingIn = (movers: Mover[]): Mover[] => movers.filter(({ change }) => change.sign < 0);

const statisticsOf = (group: Group, movers: Mover[]): GroupStatistics => {
	const rising = risingIn(movers).length;
	const perMover = (total: Exact): Exact | null => (movers.length > 0 ? total.over(movers.length) : null);
	return {
		group,
		rising,
		falling: fallingIn(movers).length,
		positiveRatio: perMover(Exact.of(100 * rising)),
		averageChange: perMover(Exact.sum(movers.map(({ change }) => change))),
	};
};

/** Judged by the share of rising instruments among those that moved. */
const momentumOf = (rising: number, falling: number): Momentum => {
	if (rising + falling === 0) return "flat";
	const share = (100 * rising) / (rising + falling);
	if (share >= 60) return share >= 80 ? "strongUp" : "up";
	if (share <= 40) return share <= 20 ? "strongDown" : "down";
	return "mixed";
};

const groupsOf = (movers: Mover[]): GroupStatistics[] =>
	GROUPS.map((group) =>
		statisticsOf(
			group,
			movers.filter(({ code }) => groupOf(code) === group),
		),
	);

const leadersOf = (movers: Mover[]): Pick<MarketStatistics, "gainers" | "losers"> => ({
	gainers: risingIn(movers).slice(0, TOP),
	losers: fallingIn(movers).slice(-TOP).reverse(),
});

export const marketStatistics = (book: Book, now: number, sample: boolean): MarketStatistics => {
	const movers = INSTRUMENTS.flatMap(({ code }) => {
		const quote = book[code];
		const change = quote && !isFrozen(quote, now, sample) && dailyChange(quote);
		return change ? { code, change } : [];
	}).sort((one, other) => other.change.compare(one.change));
	const today = movers.filter(({ code }) => sample || lastOpenAt(categoryOf(code), now) >= istanbulMidnight(now));
	const reach = ({ averageChange }: GroupStatistics): number => Math.abs(averageChange?.toNumber() ?? 0);
	const bands = today.map(({ change }) => INTENSITY_FLOORS.filter((floor) => change.abs().compare(floor) >= 0).at(-1));

	return {
		movers,
		groups: groupsOf(movers),
		lastSession: leadersOf(movers.filter((mover) => !today.includes(mover))),
		today,
		momentum: momentumOf(risingIn(today).length, fallingIn(today).length),
		...leadersOf(today),
		liveliest:
			groupsOf(today)
				.filter(reach)
				.sort((one, other) => reach(other) - reach(one))[0] ?? null,
		intensity: INTENSITY_FLOORS.map((floor) => bands.filter((band) => band === floor).length),
	};
};
