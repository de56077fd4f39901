import {
	type ArchiveHealth,
	categoryOf,
	dailyChange,
	Exact,
	type FeedHealth,
	type Health,
	type Quote,
	type QuoteSnapshot,
	SECOND,
	toIso,
} from "@lira/core";
import { hasMoved } from "../plausibility/movement";
import { percentApart } from "../plausibility/prices";
import { isCurrent, latestReadings, type PollResult } from "./pipeline";
import { previousCloseOf } from "./previousClose";
import { observe } from "./serveQuote";
import type { MarketState, Reading, ServedQuote, SkippedLevels } from "./state";

/** Feeds round smaller dollar prices to a digit or two. */
const SMALLEST_USABLE_USD_PRICE = 0.001;
const MAX_USD_PRICE_GAP_PERCENT = 10;
const APART_PERCENT = 5;

/** What a poll leaves for every server to answer from. */
export interface Publication {
	snapshot: QuoteSnapshot | null;
	/** The codes whose quote stands in for a preferred feed's, and is older than that. */
	steppedBack?: string[];
	skipped?: Record<string, SkippedLevels | undefined>;
	feeds: FeedHealth[];
	archives?: ArchiveHealth[];
	disagreements?: Health["disagreements"];
	clockSetBacks?: number;
	/** The leader's, for the servers that follow. */
	databaseFaults?: Health["databaseFaults"];
}

/** The feed's own dollar price where it is usable, and otherwise the lira price over USD/TRY. */
const dollarPriceOf = ({ code, sell, usdPrice }: Reading, dollar: Reading | undefined): number | null => {
	if (categoryOf(code) !== "crypto") return null;
	const given = usdPrice && usdPrice >= SMALLEST_USABLE_USD_PRICE ? usdPrice : null;
	if (!dollar || (given && percentApart(given, sell / dollar.sell) <= MAX_USD_PRICE_GAP_PERCENT)) return given;
	return Exact.of(sell).over(dollar.sell).toNumber(6);
};

const toQuote = (state: MarketState, served: ServedQuote): Quote => {
	const { code, buy, sell, updatedAt, source, daily } = served;
	// A feed's held price says nothing true about the day's change.
	const others = latestReadings(state, code).filter(
		([feed, reading]) => !hasMoved(observe({ feed, reading }, served), served),
	);
	const prevClose = previousCloseOf(
		served,
		others.map(([, reading]) => reading),
	);
	const change = dailyChange({ sell, prevClose });
	return {
		code,
		buy,
		sell,
		prevClose,
		changePct: change && Number(change.round(4)),
		usdPrice: dollarPriceOf(served, state.served.USD),
		updatedAt: toIso(updatedAt - (updatedAt % SECOND)),
		source,
		...(daily && { daily }),
	};
};

const disagreementsOf = (
	state: MarketState,
	{ code, sell, source }: ServedQuote,
	sample: boolean,
): Health["disagreements"] =>
	latestReadings(state, code)
		.filter(
			([feed, reading]) =>
				feed !== source &&
				percentApart(reading.sell, sell) > APART_PERCENT &&
				isCurrent(reading, state.polledAt, sample),
		)
		.map(([feed, reading]) => ({ code, source, served: sell, feed, sell: reading.sell }));

export const publicationOf = ({ state, held }: PollResult, sample: boolean): Publication => {
	const served = Object.values(state.served).filter((quote) => quote !== undefined);
	const fetchedAt = toIso(Math.max(...[...state.feeds.values()].map(({ lastSuccess }) => lastSuccess ?? 0)));
	return {
		snapshot:
			served.length > 0
				? { quotes: served.map((quote) => toQuote(state, quote)), fetchedAt, ...(sample && { sample }) }
				: null,
		steppedBack: served.filter(({ replaces }) => replaces !== undefined).map(({ code }) => code),
		skipped: Object.fromEntries(served.flatMap(({ code, skipped }) => (skipped ? [[code, skipped]] : []))),
		feeds: [...state.feeds].map(([name, { delivered, lastSuccess, lastError, withheld }]) => ({
			name,
			ok: delivered.length > 0,
			lastSuccess: lastSuccess === null ? null : toIso(lastSuccess),
			lastError: lastError && { at: toIso(lastError.at), message: lastError.message },
			withheld: [...withheld, ...held.filter(({ feed }) => feed === name)].map(({ code, reason }) => ({
				code,
				reason,
			})),
		})),
		disagreements: served.flatMap((quote) => disagreementsOf(state, quote, sample)),
		clockSetBacks: state.clockSetBacks,
	};
};

/** The prices that may fire alarms. Falling back to an older price is no move of the market. */
export const pricesForAlarms = ({ snapshot, steppedBack = [] }: Publication): QuoteSnapshot | null =>
	snapshot && { ...snapshot, quotes: snapshot.quotes.filter(({ code }) => !steppedBack.includes(code)) };
