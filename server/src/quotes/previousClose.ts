import { categoryOf, DAY, Exact, isSameMagnitude, istanbulMidnight, wasOpenLongerThan } from "@lira/core";
import type { FeedRow } from "../feeds/reply";
import { isPrice } from "../plausibility/rules";
import type { GoodQuote } from "./feedState";

const MIN_CLOSE_DIGITS = 6;

const closeFromChange = (sell: number, changePct: number | undefined): number | undefined => {
	if (changePct === undefined || !Number.isFinite(changePct) || changePct <= -100) return undefined;
	// No fewer digits than the price has, so that a change of 0% gives the price itself.
	const digits = sell.toExponential().replace(/e.*|\D/g, "").length;
	return Exact.of(sell).times(100).over(Exact.of(changePct).plus(100)).toNumber(Math.max(MIN_CLOSE_DIGITS, digits));
};

/** The last sell price we saw before Istanbul's midnight. One from an earlier trading day would misstate the change. */
export const ownCloseAt = (now: number, last: GoodQuote | undefined): number | null => {
	if (!last) return null;
	const midnight = istanbulMidnight(now);
	if (last.seenAt >= midnight) return last.ownClose;
	return wasOpenLongerThan(DAY, categoryOf(last.code), last.updatedAt, midnight) ? null : last.sell;
};

/** The first plausible one of: the feed's close, the close that its % change implies, and our own close. */
export const previousClose = ({ sell, prevClose, changePct }: FeedRow, ownClose: number | null): number | null =>
	[prevClose, closeFromChange(sell, changePct), ownClose].find(
		(close) => isPrice(close) && isSameMagnitude(close, sell),
	) ?? null;
