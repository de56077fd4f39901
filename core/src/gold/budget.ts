import { Exact } from "../numbers/exact";
import { type Book, liraPrice } from "../prices/book";
import { COIN_CODES, fineGrams } from "./value";

export interface Purchase {
	count: string;
	change: Exact;
	fineGrams: Exact;
	/** What the budget lacks for one coin. Null if it buys any. */
	shortfall: Exact | null;
}

export interface BudgetPlan {
	/** Show it rounded down. */
	grams: Exact | null;
	/** A purchase is null where the coin has no quote. */
	coins: { code: string; purchase: Purchase | null }[];
	/** Among the coins that the budget buys, the one with the least premium. */
	best: string | null;
}

const purchaseOf = (budget: Exact, code: string, price: Exact): Purchase => {
	const count = budget.over(price).round(0, "down");
	return {
		count,
		change: budget.minus(price.times(count)),
		fineGrams: fineGrams({ kind: "coin", code, count }),
		shortfall: count === "0" ? price.minus(budget) : null,
	};
};

/** What lira buys, always at sell prices. */
export const planBudget = (book: Book, budget: Exact): BudgetPlan => {
	const gramPrice = liraPrice(book, "GRA", "sell");
	const coins = COIN_CODES.map((code) => {
		const price = liraPrice(book, code, "sell");
		return { code, purchase: price && purchaseOf(budget, code, price) };
	});
	// The least premium is the least price for a gram of fine gold, which needs no gram quote.
	const [best] = coins
		.flatMap(({ code, purchase }) =>
			purchase && !purchase.shortfall ? { code, perGram: budget.minus(purchase.change).over(purchase.fineGrams) } : [],
		)
		.sort((one, other) => one.perGram.compare(other.perGram));
	return { grams: gramPrice && budget.over(gramPrice), coins, best: best?.code ?? null };
};
