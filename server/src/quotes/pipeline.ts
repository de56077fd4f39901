import { INSTRUMENTS, isFrozen, MINUTE, type Quote, toIso } from "@lira/core";
import type { PollOutcome } from "../feeds/poller";
import { type Feed, FeedError } from "../feeds/reply";
import { afterClockSetBack } from "./clockSetBack";
import { toReadings } from "./readings";
import { screenReply } from "./screenReply";
import { selectQuote } from "./selectQuote";
import type { Candidate } from "./serveQuote";
import { type FeedState, type MarketState, NEW_FEED_STATE, type Reading, type Withheld } from "./state";

/** For this long, a later feed's first price is not held against a preferred feed that was slower to answer. */
const FIRST_PRICE_GRACE = 5 * MINUTE;

export interface Poll {
	feed: Pick<Feed, "name" | "trust">;
	outcome: PollOutcome;
	now: number;
	sample: boolean;
}

export interface PollResult {
	state: MarketState;
	/** Plausible prices that wait, by the rules of movement and of a change of feed. */
	held: (Withheld & { feed: string })[];
	wantsRecheck: boolean;
}

const comesBefore = ({ feeds }: MarketState, one: string, other: string): boolean => {
	const names = [...feeds.keys()];
	return names.indexOf(one) < names.indexOf(other);
};

const readReply = (state: MarketState, { feed: { name, trust }, outcome, now }: Poll): FeedState => {
	const before = state.feeds.get(name) ?? NEW_FEED_STATE;
	if (outcome instanceof FeedError)
		return { ...before, delivered: [], lastError: { at: now, message: outcome.message } };

	const servedSell = (code: string): number | undefined => {
		const served = state.served[code];
		const isProvisional =
			served &&
			comesBefore(state, name, served.source) &&
			!served.offsets[name] &&
			now - served.since < FIRST_PRICE_GRACE;
		return isProvisional ? undefined : served?.sell;
	};
	const screened = screenReply(outcome, { servedSell, dollar: state.served.USD, trust });
	const { withheld, failure } = screened;
	if (failure) return { ...before, delivered: [], withheld, lastError: { at: now, message: failure } };

	const readings = toReadings(screened, before.quotes, now);
	const quotes = { ...before.quotes, ...Object.fromEntries(readings.map((reading) => [reading.code, reading])) };
	return { ...before, quotes, delivered: readings.map(({ code }) => code), withheld, lastSuccess: now };
};

/** Each feed's reading from its latest poll, in the order of the list. */
export const latestReadings = ({ feeds }: MarketState, code: string): [feed: string, reading: Reading][] =>
	[...feeds].flatMap(([name, { quotes, delivered }]) =>
		quotes[code] && delivered.includes(code) ? [[name, quotes[code]]] : [],
	);

/** The last readings of the feeds whose latest poll gave none. */
const lapsedReadings = ({ feeds }: MarketState, code: string): [feed: string, reading: Reading][] =>
	[...feeds].flatMap(([name, { quotes, delivered }]) =>
		quotes[code] && !delivered.includes(code) ? [[name, quotes[code]]] : [],
	);

export const isCurrent = ({ code, updatedAt, daily }: Reading, now: number, sample: boolean): boolean =>
	!isFrozen({ code, daily, updatedAt: toIso(updatedAt) } as Quote, now, sample);

/** The market after one poll of one feed. It is pure, and every rule that it applies is in `plausibility`. */
export const applyPoll = (stored: MarketState, poll: Poll): PollResult => {
	const { feed, now, sample } = poll;
	const before = afterClockSetBack(stored, now);
	const state = { ...before, feeds: new Map(before.feeds).set(feed.name, readReply(before, poll)), polledAt: now };

	const selections = INSTRUMENTS.map(({ code }) => {
		const served = state.served[code];
		const toCandidate = ([name, reading]: [string, Reading]): Candidate => ({
			feed: name,
			reading,
			isPreferred: served !== undefined && comesBefore(state, name, served.source),
			isCurrent: isCurrent(reading, now, sample),
		});
		const candidates = latestReadings(state, code).map(toCandidate);
		const lapsed = lapsedReadings(state, code).map(toCandidate);
		const isServedCurrent = served !== undefined && isCurrent(served, now, sample);
		return { code, ...selectQuote(candidates, lapsed, served, isServedCurrent, now) };
	});

	return {
		state: {
			...state,
			served: Object.fromEntries(selections.flatMap(({ code, served }) => (served ? [[code, served]] : []))),
		},
		held: selections.flatMap(({ code, held }) => held.map((each) => ({ code, ...each }))),
		wantsRecheck: selections.some(({ wantsRecheck }) => wantsRecheck),
	};
};
