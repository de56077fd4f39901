import { categoryOf, Exact, instrumentOf, isInstrument, isSameMagnitude, percentChange } from "@lira/core";
import { ROUGH_LIRA_PER_DOLLAR, roughDollars } from "./roughWorth";

const MAX_SPREAD_PERCENT = 50;
const JUMP_PERCENT = 20;
const CRYPTO_JUMP_PERCENT = 50;

export interface Prices {
	buy: number;
	sell: number;
}

/** Why a quote is withheld. */
export interface Rejection {
	reason: string;
	/** The power of ten that would correct the price. */
	scale?: number;
}

const show = (value: number, digits: number = 6): string => Exact.of(Exact.of(value).toNumber(digits)).toString();

const timesOff = (price: number, reference: number): number => Math.max(price / reference, reference / price);

export const isPrice = (value: number | null | undefined): value is number =>
	typeof value === "number" && value >= 1e-12 && value < 1e15;

/** The checks of a row that need no reference price. */
export const checkForm = ({ buy, sell, updatedAt }: Prices & { updatedAt?: number }): Rejection | undefined => {
	for (const [side, price] of Object.entries({ sell, buy })) {
		if (price === 0) return { reason: `the ${side} price is zero` };
		if (price < 0) return { reason: `the ${side} price is negative` };
		if (!isPrice(price)) return { reason: `the ${side} price is missing or not a number that a price can be` };
	}
	if (buy > sell) return { reason: `buy ${show(buy)} is above sell ${show(sell)}` };
	const spread = percentChange(sell, buy);
	if (spread.compare(MAX_SPREAD_PERCENT) > 0)
		return { reason: `the spread is ${spread.round(1)}%, over ${MAX_SPREAD_PERCENT}%` };
	return Number.isNaN(updatedAt) ? { reason: "its time can't be read" } : undefined;
};

/** `what` names the reference, such as "its last good price". */
export const checkMagnitude = (sell: number, reference: number, what: string): Rejection | undefined => {
	if (isSameMagnitude(sell, reference)) return undefined;
	const scale = Number(`1e${Math.round(Math.log10(reference / sell))}`);
	return {
		reason: `${show(sell)} is ${show(timesOff(sell, reference), 2)} times ${sell < reference ? "below" : "above"} ${what}, ${show(reference, 4)}`,
		scale: timesOff(sell * scale, reference) <= 2 ? scale : undefined,
	};
};

export const isJump = (code: string, from: Prices, to: Prices): boolean => {
	const limit = categoryOf(code) === "crypto" ? CRYPTO_JUMP_PERCENT : JUMP_PERCENT;
	return [percentChange(to.buy, from.buy), percentChange(to.sell, from.sell)].some(
		(move) => move.abs().compare(limit) > 0,
	);
};

export const describeJump = (from: Prices, to: Prices): Rejection => ({
	reason: `a jump from ${show(from.buy)} / ${show(from.sell)} to ${show(to.buy)} / ${show(to.sell)} waits for the next poll to confirm it`,
});

/** A rough price in the instrument's own quote unit. */
export const roughPrice = (code: string, liraPerDollar: number): number | undefined => {
	const dollars = roughDollars(code);
	return dollars && (instrumentOf(code).quoteUnit === "USD" ? dollars : dollars * liraPerDollar);
};

/**
 * The dollar rate that a reply implies as a whole. It is the median over its rows, so that a wrong USD row is caught
 * like any other, and inflation doesn't outdate the check. Our own rough figure breaks ties.
 */
export const impliedDollarRate = (rows: readonly { code: string; sell: number }[]): number => {
	const votes = rows
		.filter(({ code, sell }) => isInstrument(code) && isPrice(sell) && instrumentOf(code).quoteUnit === "TRY")
		// In a feed that prices its coins in dollars, the pegged ones would agree on a rate of 1.
		.filter(({ code }) => categoryOf(code) !== "crypto")
		.map(({ code, sell }) => sell / (roughDollars(code) ?? NaN))
		.filter(Number.isFinite);
	const ties = votes.length % 2 === 0 ? [ROUGH_LIRA_PER_DOLLAR] : [ROUGH_LIRA_PER_DOLLAR, ROUGH_LIRA_PER_DOLLAR];
	const sorted = [...votes, ...ties].sort((one, other) => one - other);
	return sorted[(sorted.length - 1) / 2] ?? ROUGH_LIRA_PER_DOLLAR;
};
