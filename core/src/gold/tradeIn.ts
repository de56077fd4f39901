import type { DealSide } from "../converter/offer";
import { Exact } from "../numbers/exact";
import type { Book } from "../prices/book";
import { type DealItem, type FairRange, fairRangeOf, gapTo } from "./fairRange";

interface TradeIn {
	/** Whether the user pays the difference, or gets it. */
	side: DealSide;
	difference: FairRange;
	/** The value of the gold that goes the same way as the money. */
	inKind: Exact;
}

/** What is handed over at buy prices, against what is taken at sell prices. Without `side`, the values decide it. */
export const tradeIn = (
	book: Book,
	given: readonly DealItem[],
	taken: readonly DealItem[],
	side: DealSide | null,
): TradeIn | null => {
	const [mine, theirs] = [fairRangeOf(book, given, "buy"), fairRangeOf(book, taken, "sell")];
	if (!mine || !theirs) return null;
	const isPaying = side ? side === "buying" : theirs.value.compare(mine.value) >= 0;
	// Jewellers take gold in at the karat quote, and sell a new piece with its workmanship.
	const asked = { ...theirs, quoted: null };
	const [paidFor, inKind] = isPaying ? [asked, mine] : [mine, asked];
	return {
		side: isPaying ? "buying" : "selling",
		difference: {
			value: gapTo(paidFor.value, inKind.value),
			quoted: mine.quoted && gapTo(paidFor.quoted ?? paidFor.value, inKind.quoted ?? inKind.value),
		},
		inKind: inKind.value,
	};
};
