import * as z from "zod/mini";
import { categoryOf, isUnit } from "../instruments/catalog";
import { Exact } from "../numbers/exact";
import { decimalSchema } from "../numbers/read";
import { type Book, liraPrice } from "../prices/book";

export const HOLDING_KINDS = ["gold", "cash", "crypto"] as const;
export type HoldingKind = (typeof HOLDING_KINDS)[number];

export const holdingSchema = z.object({
	id: z.uuid(),
	kind: z.enum(HOLDING_KINDS),
	code: z.string().check(z.refine(isUnit)),
	// Text, because a number can't hold all 20 digits that may be typed.
	quantity: decimalSchema,
	unitCostTry: z.nullable(decimalSchema),
	acquiredAt: z.nullable(z.iso.date()),
	note: z.nullable(z.string()),
});
export type Holding = z.infer<typeof holdingSchema>;

/** Silver, platinum and palladium are held under gold. */
export const kindOf = (unit: string): HoldingKind => {
	const category = categoryOf(unit);
	return category === "currency" ? "cash" : category === "crypto" ? "crypto" : "gold";
};

/** In lira. A figure is null where the quote, the previous close or the cost that it needs is missing. */
export interface Standing {
	value: Exact | null;
	today: Exact | null;
	/** Counts only holdings with both a cost and a price. */
	cost: Exact | null;
	profit: Exact | null;
}

export const profitPercent = ({ profit, cost }: Standing): Exact | null =>
	profit && cost?.sign ? profit.over(cost).times(100) : null;

/** Lira has no cost, whatever was stored with it. */
const costOf = ({ code, quantity, unitCostTry }: Holding): Exact | null =>
	unitCostTry === null || code === "TRY" ? null : Exact.of(unitCostTry).times(quantity);

const standingOf = (book: Book, holding: Holding): Standing => {
	const { code, quantity } = holding;
	const value = liraPrice(book, code, "buy")?.times(quantity) ?? null;
	const prevClose = liraPrice(book, code, "prevClose");
	const cost = value && costOf(holding);
	return {
		value,
		// A previous close is a sell price, so it is compared with today's sell price.
		today: prevClose && (liraPrice(book, code, "sell")?.minus(prevClose).times(quantity) ?? null),
		cost,
		profit: cost && value && value.minus(cost),
	};
};

const sumOf = (standings: readonly Standing[]): Standing => {
	const total = (figure: keyof Standing): Exact | null => Exact.sumOfKnown(standings.map((each) => each[figure]));
	return { value: total("value"), today: total("today"), cost: total("cost"), profit: total("profit") };
};

/** The lots of one instrument, taken together. */
export interface Position extends Standing {
	quantity: Exact;
	/** Of the lots that have a cost, weighed by their quantities. */
	averageCost: Exact | null;
}

const quantityOf = (lots: readonly Holding[]): Exact =>
	lots.reduce((sum, { quantity }) => sum.plus(quantity), Exact.of(0));

export const positionOf = (book: Book, lots: readonly Holding[]): Position => {
	const bought = quantityOf(lots.filter(costOf));
	return {
		...sumOf(lots.map((lot) => standingOf(book, lot))),
		quantity: quantityOf(lots),
		averageCost: bought.sign ? (Exact.sumOfKnown(lots.map(costOf))?.over(bought) ?? null) : null,
	};
};

export interface Portfolio extends Standing {
	/** Each instrument's value and its share in percent, largest first. */
	allocation: { code: string; value: Exact; share: Exact }[];
	/** The instruments that every total leaves out, having no price. */
	unpriced: string[];
	/** Those that today's change leaves out as well, having no previous close. */
	withoutClose: string[];
}

export const portfolioOf = (book: Book, holdings: readonly Holding[]): Portfolio => {
	const lots = holdings.map((holding) => ({ code: holding.code, ...standingOf(book, holding) }));
	const codesOf = (some: typeof lots): string[] => [...new Set(some.map(({ code }) => code))];

	const totals = sumOf(lots);
	const byCode = new Map<string, Exact>();
	for (const lot of lots) if (lot.value?.sign) byCode.set(lot.code, lot.value.plus(byCode.get(lot.code) ?? 0));

	return {
		...totals,
		allocation: [...byCode]
			.map(([code, part]) => ({ code, value: part, share: part.over(totals.value ?? part).times(100) }))
			.sort((one, other) => other.value.compare(one.value)),
		unpriced: codesOf(lots.filter((lot) => !lot.value)),
		withoutClose: codesOf(lots.filter((lot) => lot.value && !lot.today)),
	};
};
