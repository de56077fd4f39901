import { convert } from "../converter/convert";
import type { Exact } from "../numbers/exact";
import { type Book, liraPrice } from "../prices/book";
import { COIN_CODES, fineGrams } from "./value";

export interface Purchase {
	count: string;
	change: Exact;
	fineGrams: Exact;
	/** How much more one coin would take. Null if the budget buys at least one. */
	shortfall: Exact | null;
}

interface BudgetPlan {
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

/** The grams that lira buys, always at the sell price. Show them rounded down. */
export const budgetGrams = (book: Book, budget: Exact): Exact | null =>
	convert(book, budget, { from: "TRY", to: "GRA" }, "sell");

/** The coins that lira buys, always at sell prices. */
export const planBudget = (book: Book, budget: Exact): BudgetPlan => {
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
	return { coins, best: best?.code ?? null };
};
