import { HOUR, isInstrument } from "@lira/core";
import type { PollOutcome } from "../feeds/poller";
import { FeedError, type FeedRow } from "../feeds/reply";
import {
	checkForm,
	checkMagnitude,
	describeJump,
	impliedDollarRate,
	isJump,
	isPrice,
	type Rejection,
	type Prices,
	roughPrice,
} from "../plausibility/rules";
import { deriveMetals } from "./derive";
import type { FeedState, GoodQuote, Withheld } from "./feedState";
import { ownCloseAt, previousClose } from "./previousClose";

interface PollInput {
	state: FeedState;
	trust: readonly string[];
	/** The newest good quote from any feed, for an instrument that this feed hasn't given yet. */
	elsewhere: (code: string) => GoodQuote | undefined;
	/** Like `elsewhere`, but ignoring less preferred feeds that only answered first at start-up. Used to check magnitude. */
	settled?: (code: string) => GoodQuote | undefined;
	/** The newest good quote from the feeds that are preferred to this one. */
	preferred?: (code: string) => GoodQuote | undefined;
	now: number;
}

interface Verdicts {
	accepted: GoodQuote[];
	withheld: Withheld[];
	unconfirmed: FeedState["unconfirmed"];
}

const judgeRows = (reply: readonly FeedRow[], input: PollInput): Verdicts => {
	const { state, trust, elsewhere, settled = elsewhere, preferred, now } = input;
	const rows = new Map(reply.map((row) => [row.code, row]));
	const accepted = new Map<string, GoodQuote>();
	const withheld: Withheld[] = [];
	const unconfirmed: Verdicts["unconfirmed"] = {};
	const lastGood = (code: string): GoodQuote | undefined => state.quotes[code] ?? elsewhere(code);
	const dollarRate = lastGood("USD")?.sell ?? impliedDollarRate([...rows.values()]);

	// A feed's own first price for a coin may be wrong, so a preferred feed counts for more unless it is long unheard.
	const measureFor = (code: string): GoodQuote | undefined => {
		const [own, other] = [state.quotes[code], preferred?.(code)];
		if (!own) return other && now - other.seenAt < HOUR ? other : settled(code);
		return other && (now - other.seenAt < HOUR || other.seenAt >= own.seenAt) ? other : own;
	};

	const checkSize = ({ code, sell, usdPrice }: FeedRow): Rejection | undefined => {
		const measure = measureFor(code);
		if (measure) return checkMagnitude(sell, measure.sell, "its last good price");
		const rough = roughPrice(code, dollarRate);
		if (rough) return checkMagnitude(sell, rough, "its rough worth");
		const rejection =
			isPrice(usdPrice) && checkMagnitude(sell, usdPrice * dollarRate, "the worth of its own dollar price");
		// Either of the two prices may be the wrong one, so no scale is advised.
		return rejection ? { reason: rejection.reason } : undefined;
	};

	const checkLevel = (row: FeedRow & Prices, last: GoodQuote | undefined): Rejection | undefined => {
		const { code, buy, sell } = row;
		const tooFar = !trust.includes(code) && checkSize(row);
		if (tooFar) return tooFar;
		const prices = { buy, sell };
		const waiting = state.unconfirmed[code];
		if (!last || !isJump(code, last, prices) || (waiting && !isJump(code, waiting, prices))) return undefined;
		unconfirmed[code] = prices;
		return describeJump(last, prices);
	};

	const judge = (given: FeedRow): void => {
		const row = { ...given, buy: given.buy ?? given.sell };
		const { code, buy, sell, usdPrice, updatedAt = now, daily } = row;
		const last = lastGood(code);
		const rejection = checkForm(row) ?? checkLevel(row, last);
		if (rejection) {
			withheld.push({ code, ...rejection });
			return;
		}
		const ownClose = ownCloseAt(now, last);
		accepted.set(code, {
			code,
			buy,
			sell,
			prevClose: previousClose(row, ownClose),
			usdPrice: isPrice(usdPrice) ? usdPrice : null,
			updatedAt: Math.min(updatedAt, now),
			daily,
			seenAt: now,
			ownClose,
		});
	};

	for (const row of rows.values()) if (isInstrument(row.code)) judge(row);
	const dollar = accepted.get("USD") ?? elsewhere("USD");
	if (dollar) deriveMetals(rows, accepted, dollar).forEach(judge);
	return { accepted: [...accepted.values()], withheld, unconfirmed };
};

const failed = (state: FeedState, message: string, at: number): FeedState => ({
	...state,
	delivered: [],
	lastError: { at, message },
});

/** A feed's state after one poll. */
export const applyPoll = (outcome: PollOutcome, input: PollInput): FeedState => {
	const { state, now } = input;
	if (outcome instanceof FeedError) return failed(state, outcome.message, now);

	const { accepted, withheld, unconfirmed } = judgeRows(outcome, input);
	if (accepted.length === 0) {
		const message = withheld.length > 0 ? "every quote in the reply was withheld" : "the reply has no known instrument";
		return failed({ ...state, withheld, unconfirmed }, message, now);
	}

	// Feeds keep moving their own timestamp while their prices stand still.
	const moved = accepted.some(
		({ code, buy, sell }) => state.quotes[code]?.buy !== buy || state.quotes[code].sell !== sell,
	);
	const changedAt =
		moved || state.changedAt === null ? Math.max(...accepted.map(({ updatedAt }) => updatedAt)) : state.changedAt;
	const dated = accepted.map(
		(quote) => [quote.code, { ...quote, updatedAt: Math.min(quote.updatedAt, changedAt) }] as const,
	);

	return {
		...state,
		quotes: { ...state.quotes, ...Object.fromEntries(dated) },
		delivered: accepted.map(({ code }) => code),
		withheld,
		unconfirmed,
		changedAt,
		lastSuccess: now,
	};
};
