import { type Group, groupOf, GROUPS, INSTRUMENTS } from "../instruments/catalog";
import { Exact } from "../numbers/exact";
import { type Book, dailyChange } from "../prices/book";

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

interface MarketStatistics {
	/** Every instrument whose daily change is known. The others stay out of all figures. */
	movers: Mover[];
	groups: GroupStatistics[];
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

export const marketStatistics = (book: Book): MarketStatistics => {
	const movers = INSTRUMENTS.flatMap(({ code }) => {
		const change = book[code] && dailyChange(book[code]);
		return change ? { code, change } : [];
	}).sort((one, other) => other.change.compare(one.change));
	const [rising, falling] = [risingIn(movers), fallingIn(movers)];
	const groups = GROUPS.map((group) =>
		statisticsOf(
			group,
			movers.filter(({ code }) => groupOf(code) === group),
		),
	);
	const reach = ({ averageChange }: GroupStatistics): number => Math.abs(averageChange?.toNumber() ?? 0);
	const bands = movers.map(({ change }) => INTENSITY_FLOORS.filter((floor) => change.abs().compare(floor) >= 0).at(-1));

	return {
		movers,
		groups,
		momentum: momentumOf(rising.length, falling.length),
		gainers: rising.slice(0, TOP),
		losers: falling.slice(-TOP).reverse(),
		liveliest: groups.filter(reach).sort((one, other) => reach(other) - reach(one))[0] ?? null,
		intensity: INTENSITY_FLOORS.map((floor) => bands.filter((band) => band === floor).length),
	};
};
