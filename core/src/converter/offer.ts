import { Exact, type ExactLike, percentChange } from "../numbers/exact";
import { type Book, liraPrice, type Side } from "../prices/book";
import { isSameMagnitude } from "../prices/magnitude";
import { exchangeRateOf, type Pair, rateOf, reversed } from "./convert";
import { type Fee, feeOn } from "./fee";

export const DEAL_SIDES = ["buying", "selling"] as const;
/** What the user does. */
export type DealSide = (typeof DEAL_SIDES)[number];

/** A user sells at the buy price, and buys at the sell price. */
export const DEAL_ON: Record<Side, DealSide> = { buy: "selling", sell: "buying" };

const HALF_A_KURUS = "0.005";

/** Whether two amounts in lira are the same once they are written down. */
export const isMatch = (one: Exact, other: Exact): boolean => one.minus(other).abs().compare(HALF_A_KURUS) < 0;

export interface OfferVerdict {
	/** The distance from the market in lira, never negative. */
	gap: Exact;
	gapPercent: Exact;
	/** An unlikely offer is so far off that it was probably typed in another unit, or the other way round. */
	outcome: "better" | "worse" | "same" | "unlikely";
}

/** Holds an offered figure against the market's, both in lira. Null where the market's is zero. */
export const judgeOffer = (offered: Exact, market: Exact, side: DealSide): OfferVerdict | null => {
	if (market.sign === 0) return null;
	const isBetter = offered.compare(market) === (side === "selling" ? 1 : -1);
	const isSame = isMatch(offered, market);
	return {
		gap: isSame ? Exact.ZERO : offered.minus(market).abs(),
		gapPercent: isSame ? Exact.ZERO : percentChange(offered, market).abs(),
		outcome: !isSameMagnitude(offered, market) ? "unlikely" : isSame ? "same" : isBetter ? "better" : "worse",
	};
};

/** A pair as an exchange office quotes it: in lira if that is one of the two, otherwise with a rate of 1 or more. */
export const boardPair = (book: Book, pair: Pair): Pair => {
	if (pair.to === "TRY") return pair;
	return pair.from === "TRY" || rateOf(book, pair, "sell")?.compare(1) === -1 ? reversed(pair) : pair;
};

export interface Deal {
	/** Its first unit is bought or sold, and its second is the money. */
	board: Pair;
	side: DealSide;
	amount: Exact;
	rate: ExactLike;
	fee: Fee | null;
}

/** In the board's second unit, but for the verdict. */
export interface DealFigures {
	total: Exact;
	fee: Exact;
	market: Exact | null;
	verdict: OfferVerdict | null;
}

/** What the market asks of a buyer, or pays a seller, for one unit. */
export const marketRateOf = (book: Book, board: Pair, side: DealSide): Exact | null => {
	if (side === "selling") return exchangeRateOf(book, board);
	const bought = exchangeRateOf(book, reversed(board));
	return bought && Exact.of(1).over(bought);
};

export const judgeDeal = (book: Book, { board, side, amount, rate, fee }: Deal): DealFigures => {
	const bare = amount.times(rate);
	const charge = fee ? feeOn(bare, board.from, side === "buying", fee) : Exact.ZERO;
	const total = side === "buying" ? bare.plus(charge) : bare.minus(charge);
	const market = marketRateOf(book, board, side)?.times(amount) ?? null;
	const lira = liraPrice(book, board.to, "sell");
	return {
		total,
		fee: charge,
		market,
		verdict: market && lira && judgeOffer(total.times(lira), market.times(lira), side),
	};
};
