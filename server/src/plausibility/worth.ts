import { categoryOf, instrumentOf, isInstrument, isSameMagnitude } from "@lira/core";
import { isPrice, type Rejection, show } from "./prices";
import { ROUGH_LIRA_PER_DOLLAR, roughDollars } from "./roughWorth";

const timesOff = (price: number, reference: number): number => Math.max(price / reference, reference / price);

/** `what` names the reference, such as "the served price". */
export const checkMagnitude = (sell: number, reference: number, what: string): Rejection | undefined => {
	if (isSameMagnitude(sell, reference)) return undefined;
	const scale = Number(`1e${Math.round(Math.log10(reference / sell))}`);
	return {
		reason: `${show(sell)} is ${show(timesOff(sell, reference), 2)} times ${sell < reference ? "below" : "above"} ${what}, ${show(reference, 4)}`,
		scale: timesOff(sell * scale, reference) <= 2 ? scale : undefined,
	};
};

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

/** Rule 2, worth: a price is within 5 times of the served one, or at first of its rough worth. */
export const checkWorth = (
	{ code, sell, usdPrice }: { code: string; sell: number; usdPrice?: number },
	served: number | undefined,
	dollarRate: number,
): Rejection | undefined => {
	if (served) return checkMagnitude(sell, served, "the served price");
	const rough = roughPrice(code, dollarRate);
	if (rough) return checkMagnitude(sell, rough, "its rough worth");
	const rejection =
		isPrice(usdPrice) && checkMagnitude(sell, usdPrice * dollarRate, "the worth of its own dollar price");
	// Either of the two prices may be the wrong one, so no scale is advised.
	return rejection ? { reason: rejection.reason } : undefined;
};
