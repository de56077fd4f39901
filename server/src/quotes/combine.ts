import {
	categoryOf,
	dailyChange,
	Exact,
	INSTRUMENTS,
	isFrozen,
	percentChange,
	type Quote,
	type QuoteSnapshot,
	SECOND,
	STALE_AFTER,
	toIso,
} from "@lira/core";
import type { FeedState, GoodQuote } from "./feedState";

/** Feeds round smaller dollar prices to a digit or two. */
const SMALLEST_USABLE_USD_PRICE = 0.001;
const MAX_USD_PRICE_GAP_PERCENT = 10;

/** Feeds by name, in order of preference. */
export type FeedStates = ReadonlyMap<string, FeedState>;

const changePctOf = (prices: Pick<Quote, "sell" | "prevClose">): number | null => {
	const change = dailyChange(prices);
	return change && Number(change.round(4));
};

const toQuote = ({ code, buy, sell, prevClose, usdPrice, updatedAt, daily }: GoodQuote, source: string): Quote => ({
	code,
	buy,
	sell,
	prevClose,
	changePct: changePctOf({ sell, prevClose }),
	usdPrice,
	updatedAt: toIso(updatedAt - (updatedAt % SECOND)),
	source,
	...(daily && { daily }),
});

const newest = <Dated>(items: Dated[], timeOf: (item: Dated) => number): Dated | undefined =>
	items.toSorted((one, other) => timeOf(other) - timeOf(one))[0];

export const newestGoodQuote = (states: FeedStates, code: string): GoodQuote | undefined =>
	newest(
		[...states.values()].flatMap(({ quotes }) => quotes[code] ?? []),
		({ updatedAt }) => updatedAt,
	);

/** The feeds that are preferred to this one. */
export const feedsAhead = (states: FeedStates, name: string): FeedStates =>
	new Map([...states].slice(0, [...states.keys()].indexOf(name)));

const isWellBefore = (quote: Quote, at: number): boolean => Date.parse(quote.updatedAt) + STALE_AFTER < at;

/** Whether a quote stands in for a preferred feed with a price from before that feed's last. */
export const isStepBack = (states: FeedStates, quote: Quote): boolean =>
	isWellBefore(quote, newestGoodQuote(feedsAhead(states, quote.source ?? ""), quote.code)?.updatedAt ?? 0);

const chooseQuote = (states: FeedStates, code: string, now: number, sample: boolean): Quote | undefined => {
	const candidates: Quote[] = [];
	let standIn: Quote | undefined;
	for (const [name, { quotes, delivered }] of states) {
		const good = quotes[code];
		if (!good) continue;
		const quote = toQuote(good, name);
		if (delivered.includes(code) && !isFrozen(quote, now, sample)) {
			const newer = candidates.filter((kept) => isWellBefore(quote, Date.parse(kept.updatedAt)));
			if (newer.length === 0) return quote;
			// One failed poll must not swap a price from a minute ago for yesterday's bulletin.
			if (newer.every((kept) => isFrozen(kept, now, sample))) standIn ??= quote;
		}
		candidates.push(quote);
	}
	return standIn ?? newest(candidates, ({ updatedAt }) => Date.parse(updatedAt));
};

/** The feed's own dollar price where it is usable, and otherwise the lira price over USD/TRY. */
const dollarPriceOf = ({ code, sell, usdPrice }: Quote, dollar: Quote | undefined): number | null => {
	if (categoryOf(code) !== "crypto") return null;
	const given = usdPrice && usdPrice >= SMALLEST_USABLE_USD_PRICE ? usdPrice : null;
	if (!dollar) return given;
	const worked = Exact.of(sell).over(dollar.sell);
	return given && percentChange(given, worked).abs().compare(MAX_USD_PRICE_GAP_PERCENT) <= 0
		? given
		: worked.toNumber(6);
};

/** One snapshot from all feeds. Null until one has given a quote. */
export const combineFeeds = (states: FeedStates, now: number, sample: boolean): QuoteSnapshot | null => {
	const quotes = INSTRUMENTS.flatMap(({ code }) => chooseQuote(states, code, now, sample) ?? []);
	if (quotes.length === 0) return null;
	const dollar = quotes.find(({ code }) => code === "USD");
	return {
		quotes: quotes.map((quote) => ({ ...quote, usdPrice: dollarPriceOf(quote, dollar) })),
		fetchedAt: toIso(Math.max(...[...states.values()].map(({ lastSuccess }) => lastSuccess ?? 0))),
		...(sample && { sample }),
	};
};
