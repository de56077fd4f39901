import { categoryOf, DAY, Exact, isSameMagnitude, istanbulMidnight, wasOpenLongerThan } from "@lira/core";
import { isPrice } from "../plausibility/prices";
import type { Reading, ServedQuote } from "./state";

const MIN_CLOSE_DIGITS = 6;

const closeFromChange = (sell: number, changePct: number | undefined): number | undefined => {
	if (!isPrice(sell) || changePct === undefined || !Number.isFinite(changePct) || changePct <= -100) return undefined;
	// No fewer digits than the price has, so that a change of 0% gives the price itself.
	const digits = sell.toExponential().replace(/e.*|\D/g, "").length;
	return Exact.of(sell).times(100).over(Exact.of(changePct).plus(100)).toNumber(Math.max(MIN_CLOSE_DIGITS, digits));
};

/** The last sell price we saw before Istanbul's midnight. One from an earlier trading day would misstate the change. */
export const ownCloseAt = (now: number, last: ServedQuote | undefined): number | null => {
	if (!last) return null;
	const midnight = istanbulMidnight(now);
	if (last.seenAt >= midnight) return last.ownClose;
	return wasOpenLongerThan(DAY, categoryOf(last.code), last.updatedAt, midnight) ? null : last.sell;
};

/** The feed's close, or else what its % change implies. One that is far from the price is passed over. */
export const feedCloseOf = ({
	sell,
	prevClose,
	changePct,
}: {
	sell: number;
	prevClose?: number | null;
	changePct?: number;
}): number | null =>
	[prevClose, closeFromChange(sell, changePct)].find(
		(close) => isPrice(close) && isPrice(sell) && isSameMagnitude(close, sell),
	) ?? null;

/** The feed's close, then our own, then what another feed's change today implies. */
export const previousCloseOf = (served: ServedQuote, others: readonly Reading[]): number | null => {
	const { sell, prevClose, ownClose, updatedAt, daily } = served;
	const known = prevClose ?? (ownClose && isSameMagnitude(ownClose, sell) ? ownClose : null);
	if (known || daily) return known;
	const other = others.find(
		(each) => each.prevClose && istanbulMidnight(each.updatedAt) === istanbulMidnight(updatedAt),
	);
	return other?.prevClose
		? Exact.of(sell)
				.times(other.prevClose)
				.over(other.sell)
				.toNumber(MIN_CLOSE_DIGITS + 1)
		: null;
};
