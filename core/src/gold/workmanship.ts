import * as z from "zod/mini";
import { isMatch } from "../converter/offer";
import { Exact } from "../numbers/exact";
import { decimalSchema } from "../numbers/read";
import { type Book, liraPrice } from "../prices/book";
import { fineGrams, type GoldLot, goldValue, grossGrams, HALLMARKS, type Jewelry, type Karat } from "./value";

export const WORKMANSHIP_UNITS = ["lira", "milyem"] as const;
type WorkmanshipUnit = (typeof WORKMANSHIP_UNITS)[number];

/** Milyem are thousandths of a gram of fine gold per gram. Jewellers quote the whole price so, or only their share. */
export const MILYEM_MEANINGS = ["whole", "onTop"] as const;
type MilyemMeaning = (typeof MILYEM_MEANINGS)[number];
const MOST_ON_TOP = 300;

export const workmanshipSchema = z.object({ basis: z.enum(["lira", ...MILYEM_MEANINGS]), rate: decimalSchema });
export type Workmanship = z.infer<typeof workmanshipSchema>;

/** Null for milyem that could be meant either way, until `meaning` says which. */
export const readWorkmanship = (
	figure: string,
	unit: WorkmanshipUnit,
	karat: Karat,
	meaning: MilyemMeaning | null,
): Workmanship | null => {
	if (unit === "lira") return { basis: "lira", rate: figure };
	const isFraction = figure.includes(".") && Exact.of(figure).compare(2) < 0;
	const milyem = Exact.of(figure).times(isFraction ? 1000 : 1);
	const basis = milyem.compare(HALLMARKS[karat]) >= 0 ? "whole" : milyem.compare(MOST_ON_TOP) <= 0 ? "onTop" : meaning;
	return basis && { basis, rate: milyem.toString() };
};

/** What a buyer pays over the gold's value. */
export const workmanshipCost = (book: Book, item: GoldLot, { basis, rate }: Workmanship): Exact | null => {
	const charged = grossGrams(item).times(rate);
	if (basis === "lira") return charged;
	const extraGrams = charged.over(1000).minus(basis === "whole" ? fineGrams(item) : 0);
	return liraPrice(book, "GRA", "sell")?.times(extraGrams) ?? null;
};

interface ImpliedWorkmanship {
	perGram: Exact;
	/** On top of the gold, and as the whole price. */
	milyem: Exact;
	wholeMilyem: Exact;
}

/** What an asking price has in it over the gold's value. Null if it has nothing. */
export const impliedWorkmanship = (book: Book, item: Jewelry, asked: Exact): ImpliedWorkmanship | null => {
	const gram = liraPrice(book, "GRA", "sell");
	const gold = goldValue(book, item, "sell");
	if (!gram || !gold || asked.compare(gold) < 0 || isMatch(asked, gold)) return null;
	const inMilyem = (lira: Exact): Exact => lira.over(grossGrams(item)).over(gram).times(1000);
	const extra = asked.minus(gold);
	return { perGram: extra.over(grossGrams(item)), milyem: inMilyem(extra), wholeMilyem: inMilyem(asked) };
};
