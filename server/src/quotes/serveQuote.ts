import { categoryOf, DAY, STALE_AFTER, wasOpenLongerThan } from "@lira/core";
import { hasMoved, type Observation } from "../plausibility/movement";
import { ownCloseAt } from "./previousClose";
import type { Reading, ServedQuote, SkippedLevels } from "./state";

/** What one feed's latest poll says of an instrument. */
export interface Candidate {
	feed: string;
	reading: Reading;
	/** The feed comes before the served price's in the list. */
	isPreferred: boolean;
	isCurrent: boolean;
}

/** After this long on a stand-in, alarms go by its price alone, since that is what users see. */
const SKIP_LEVELS_FOR = DAY;

/** What the preferred feed would say now. */
const basePriceOf = ({ sell, source, offsets }: ServedQuote): number => sell / (offsets[source] ?? 1);

export const observe = (
	{ feed, reading: { code, buy, sell, repeats = 0 } }: Pick<Candidate, "feed" | "reading">,
	served: ServedQuote,
): Observation => {
	const offset = served.offsets[feed];
	return {
		code,
		buy,
		sell,
		repeats,
		usual: feed === served.source ? served.sell : offset && offset * basePriceOf(served),
	};
};

/** Only open hours count, since a closed market's price is as good at any time after the close. */
const isWellBefore = ({ code, updatedAt }: Reading, time: number): boolean =>
	wasOpenLongerThan(STALE_AFTER, categoryOf(code), updatedAt, time);

/** Its price is from well before the served one, or before the one that the served price stands in for. */
export const isStepBack = ({ feed, reading }: Candidate, served: ServedQuote): boolean =>
	(feed !== served.source || served.replaces !== undefined) &&
	isWellBefore(reading, served.replaces ?? served.updatedAt);

export const serveFirst = ({ feed, reading }: Candidate, now: number): ServedQuote => ({
	...reading,
	source: feed,
	since: now,
	ownClose: null,
	offsets: { [feed]: 1 },
});

/** Later feeds are measured only beside a fresh price, or a stuck feed's lag would pass for their offset. */
const measureOffsets = (
	next: ServedQuote,
	isFresh: boolean,
	candidates: readonly Candidate[],
): ServedQuote["offsets"] => {
	const later = candidates.slice(candidates.findIndex(({ feed }) => feed === next.source) + 1);
	const measured = later.filter(
		({ feed, reading, isCurrent }) => isCurrent && !reading.daily && (isFresh || !next.offsets[feed]),
	);
	return {
		...next.offsets,
		...Object.fromEntries(measured.map(({ feed, reading }) => [feed, reading.sell / basePriceOf(next)])),
	};
};

/** The stand-in's offset keeps those levels from firing, until the market itself reaches them. */
const stillSkipped = (
	next: ServedQuote,
	skipped: SkippedLevels | undefined,
	now: number,
): SkippedLevels | undefined => {
	if (!skipped || now > skipped.until) return undefined;
	const from = basePriceOf(next);
	const to = from < next.sell ? Math.min(skipped.to, next.sell) : Math.max(skipped.to, next.sell);
	return (to - from) * (next.sell - from) > 0 ? { ...skipped, from, to } : undefined;
};

const changeFeed = (
	candidate: Candidate,
	served: ServedQuote,
	now: number,
): Pick<ServedQuote, "offsets" | "skipped" | "ownClose"> => {
	const { feed, reading, isPreferred } = candidate;
	const seen = observe(candidate, served);
	// A move that only a stand-in has seen can't be told from its offset.
	const isUnexplained =
		!reading.daily && (seen.usual === undefined || (hasMoved(seen, served) && !isWellBefore(served, served.seenAt)));
	const offset =
		isUnexplained && !isPreferred
			? reading.sell / basePriceOf(served)
			: (served.offsets[feed] ?? reading.sell / basePriceOf(served));
	const ownOffset = reading.daily ? 1 : offset;
	const offsets = Object.entries({ ...served.offsets, [feed]: ownOffset }).map(([name, each = 1]) => [
		name,
		isPreferred ? each / ownOffset : each,
	]);
	const ownClose = ownCloseAt(now, served);
	return {
		offsets: Object.fromEntries(offsets),
		skipped: { from: served.sell, to: reading.sell, until: now + SKIP_LEVELS_FOR },
		// In the new feed's terms, so that its offset doesn't show as the day's change.
		ownClose: ownClose && Number(((ownClose * ownOffset) / (served.offsets[served.source] ?? 1)).toPrecision(7)),
	};
};

/** The served quote once a candidate has passed every rule. */
export const serveNext = (
	candidate: Candidate,
	served: ServedQuote,
	candidates: readonly Candidate[],
	now: number,
): ServedQuote => {
	const { feed, reading } = candidate;
	const isSource = feed === served.source;
	const isSameReading =
		isSource && reading.seenAt === served.seenAt && reading.repeats === served.repeats && reading.sell === served.sell;
	const replaces = isStepBack(candidate, served) ? (served.replaces ?? served.updatedAt) : undefined;
	const kept = { ...served, ...reading, daily: reading.daily, source: feed, replaces };
	const next = isSameReading
		? served
		: isSource
			? { ...kept, ownClose: ownCloseAt(now, served), skipped: stillSkipped(kept, served.skipped, now) }
			: { ...kept, ...changeFeed(candidate, served, now) };
	return { ...next, offsets: measureOffsets(next, isSource && reading.updatedAt > served.updatedAt, candidates) };
};
