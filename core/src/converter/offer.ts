import { Exact, percentChange } from "../numbers/exact";
import type { Book } from "../prices/book";
import { isSameMagnitude } from "../prices/magnitude";
import { type Pair, rateOf, reversed } from "./convert";

/** Whether the user is to get the figure or to pay it. */
export type Stance = "getting" | "paying";

export interface OfferVerdict {
	/** The distance from the market, never negative. */
	gap: Exact;
	gapPercent: Exact;
	/** An unlikely offer is so far off that it was probably typed in another unit, or the other way round. */
	outcome: "better" | "worse" | "same" | "unlikely";
}

/** Compares an offered figure with the market's. Null where the market's is zero. */
export const judgeOffer = (offered: Exact, market: Exact, stance: Stance): OfferVerdict | null => {
	if (market.sign === 0) return null;
	const advantage = offered.compare(market) * (stance === "getting" ? 1 : -1);
	const isUnlikely = !isSameMagnitude(offered, market);
	return {
		gap: offered.minus(market).abs(),
		gapPercent: percentChange(offered, market).abs(),
		outcome: isUnlikely ? "unlikely" : advantage === 0 ? "same" : advantage > 0 ? "better" : "worse",
	};
};

/** A pair as an exchange office quotes it: in lira if that is one of the two, otherwise with a rate of 1 or more. */
export const boardPair = (book: Book, pair: Pair): Pair => {
	if (pair.to === "TRY") return pair;
	return pair.from === "TRY" || rateOf(book, pair, "sell")?.compare(1) === -1 ? reversed(pair) : pair;
};

/** What `amount` of `pair.from` yields at a rate offered for `board`, which is the same pair in either direction. */
export const yieldAtOffer = (amount: Exact, pair: Pair, board: Pair, offeredRate: string): Exact =>
	board.from === pair.from ? amount.times(offeredRate) : amount.over(Exact.of(offeredRate));
