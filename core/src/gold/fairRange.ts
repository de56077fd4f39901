import { isMatch } from "../converter/offer";
import { Exact, percentChange } from "../numbers/exact";
import type { Book, Side } from "../prices/book";
import { isSameMagnitude } from "../prices/magnitude";
import { type GoldLot, goldValue, grossGrams, karatMarketValue } from "./value";
import { type Workmanship, workmanshipCost } from "./workmanship";

export interface DealItem {
	lot: GoldLot;
	workmanship?: Workmanship | null;
}

/** The two figures that an offer is held against. */
export interface FairRange {
	/** Jewelry by the formula, with any workmanship. All else is at its own quote. */
	value: Exact;
	/** The same with jewelry at its karat's market quote. Null where none has one. */
	quoted: Exact | null;
}

/** Workmanship is paid by a buyer, and never paid back to a seller. */
export const dealValue = (book: Book, { lot, workmanship }: DealItem, side: Side): Exact | null =>
	goldValue(book, lot, side)?.plus((side === "sell" && workmanship && workmanshipCost(book, lot, workmanship)) || 0) ??
	null;

/** Null if a price is missing, since an offer for everything can't be held against a part. */
export const fairRangeOf = (book: Book, items: readonly DealItem[], side: Side): FairRange | null => {
	const values = items.map((item) => dealValue(book, item, side));
	if (!values.every((value) => value !== null)) return null;
	const quotes = items.map(({ lot }) =>
		lot.kind === "jewelry" ? karatMarketValue(book, lot.karat, grossGrams(lot), side) : null,
	);
	return {
		value: Exact.sum(values),
		quoted: quotes.some(Boolean) ? Exact.sum(values.map((value, at) => quotes[at] ?? value)) : null,
	};
};

export type GoldVerdict = "match" | "fair" | "low" | "high" | "unlikely";
const FAIR_PERCENT = 1;

/** Between the two figures, or within 1% of either, is fair. `inKind` is gold that changes hands with the money. */
export const judgeGoldOffer = (offer: Exact, { value, quoted }: FairRange, inKind: Exact = Exact.ZERO): GoldVerdict => {
	const offered = offer.plus(inKind);
	const figures = [value, quoted ?? value].map((figure) => figure.plus(inKind)).filter(({ sign }) => sign > 0);
	if (!figures.some((figure) => isSameMagnitude(offered, figure))) return "unlikely";
	if (figures.some((figure) => isMatch(offered, figure))) return "match";
	if (figures.some((figure) => percentChange(offered, figure).abs().compare(FAIR_PERCENT) <= 0)) return "fair";
	if (figures.every((figure) => offered.compare(figure) < 0)) return "low";
	return figures.every((figure) => offered.compare(figure) > 0) ? "high" : "fair";
};

/** How far an offer lies over a figure. */
export const gapTo = (offer: Exact, figure: Exact): Exact =>
	isMatch(offer, figure) ? Exact.ZERO : offer.minus(figure);
