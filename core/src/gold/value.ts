import * as z from "zod/mini";
import { categoryOf, instrumentOf, isUnit, UNITS } from "../instruments/catalog";
import type { Instrument } from "../instruments/instrument";
import { COINS, isOldDated, OLD_DATED } from "../instruments/metals";
import { Exact, type ExactLike, percentChange } from "../numbers/exact";
import { decimalSchema } from "../numbers/read";
import { type Book, liraPrice, type Side } from "../prices/book";

export const KARATS = [8, 14, 18, 21, 22, 24] as const;
export type Karat = (typeof KARATS)[number];

/** The stamp on each karat, in thousandths. */
export const HALLMARKS: Record<Karat, number> = { 8: 333, 14: 585, 18: 750, 21: 875, 22: 916, 24: 995 };

/** The karats that the market quotes by the gram. */
export const KARAT_QUOTES: Partial<Record<Karat, string>> = { 14: "AYAR14", 18: "AYAR18", 22: "AYAR22" };

export const COIN_CODES: readonly string[] = COINS.map(({ code }) => code);

export const karatSchema = z.literal(KARATS);
export const coinSchema = z.string().check(z.refine((code) => COIN_CODES.includes(code) || isOldDated(code)));

export const CASH_UNITS: readonly Instrument[] = UNITS.filter(({ category }) => category === "currency");
const cashSchema = z.string().check(z.refine((code) => isUnit(code) && categoryOf(code) === "currency"));

export const goldLotSchema = z.discriminatedUnion("kind", [
	z.object({
		kind: z.literal("jewelry"),
		karat: karatSchema,
		/** Of each piece. */ grams: decimalSchema,
		count: decimalSchema,
	}),
	z.object({ kind: z.literal("coin"), code: coinSchema, count: decimalSchema }),
	z.object({ kind: z.literal("gram"), code: z.literal("GRA"), count: decimalSchema }),
	z.object({ kind: z.literal("cash"), code: cashSchema, count: decimalSchema }),
]);
export type GoldLot = z.infer<typeof goldLotSchema>;
export type Jewelry = Extract<GoldLot, { kind: "jewelry" }>;

/** The new-dated coin of an old-dated one, and otherwise the coin itself. */
export const newDatedOf = (code: string): string => COIN_CODES.find((coin) => OLD_DATED[coin] === code) ?? code;

/** A piece's weight without its stones. Null if that leaves no gold. */
export const netGrams = (grams: string, stones: string): string | null => {
	const net = Exact.of(grams).minus(stones);
	return net.sign > 0 ? net.toString() : null;
};

/** The instrument whose price an item's value rests on. */
export const pricedBy = (item: GoldLot): string => (item.kind === "jewelry" ? "GRA" : item.code);

export const grossGrams = (item: GoldLot): Exact =>
	Exact.of(item.count).times(item.kind === "jewelry" ? item.grams : (instrumentOf(item.code).goldGrams ?? 0));

export const fineGrams = (item: GoldLot): Exact =>
	grossGrams(item).times(
		item.kind === "jewelry" ? Exact.of(item.karat).over(24) : (instrumentOf(item.code).purity ?? 0),
	);

/** Jewelry is worth its fine gold at the gram price. All else is worth its own quote. */
export const goldValue = (book: Book, item: GoldLot, side: Side): Exact | null =>
	liraPrice(book, pricedBy(item), side)?.times(item.kind === "jewelry" ? fineGrams(item) : item.count) ?? null;

/** What jewelry is worth at its karat's own market quote. Null where the karat has no quote. */
export const karatMarketValue = (book: Book, karat: Karat, grams: ExactLike, side: Side): Exact | null => {
	const code = KARAT_QUOTES[karat];
	return code ? (liraPrice(book, code, side)?.times(grams) ?? null) : null;
};

interface CoinPremium {
	/** In lira, for one coin. */
	amount: Exact;
	percent: Exact;
}

/** How much more a coin costs than the gold in it. */
export const coinPremium = (book: Book, code: string, side: Side): CoinPremium | null => {
	const price = liraPrice(book, code, side);
	const melted = liraPrice(book, "GRA", side)?.times(fineGrams({ kind: "coin", code, count: "1" }));
	return price && melted ? { amount: price.minus(melted), percent: percentChange(price, melted) } : null;
};

/** What buying an item and selling it back at once would cost. Null where the feed gives one price. */
export const roundTripCost = (book: Book, item: GoldLot): Exact | null => {
	const cost = goldValue(book, item, "sell")?.minus(goldValue(book, item, "buy") ?? 0);
	return cost?.sign ? cost : null;
};

export interface GoldTotal {
	/** Null if no item has a price. */
	value: Record<Side, Exact | null>;
	fineGrams: Exact;
	grossGrams: Exact;
	/** The instruments without a quote, whose items the value leaves out. */
	unpriced: string[];
}

export const goldTotal = (book: Book, items: readonly GoldLot[]): GoldTotal => {
	const total = (side: Side): Exact | null => Exact.sumOfKnown(items.map((item) => goldValue(book, item, side)));
	return {
		value: { buy: total("buy"), sell: total("sell") },
		fineGrams: Exact.sum(items.map(fineGrams)),
		grossGrams: Exact.sum(items.map(grossGrams)),
		unpriced: [...new Set(items.map(pricedBy))].filter((code) => !liraPrice(book, code, "sell")),
	};
};
