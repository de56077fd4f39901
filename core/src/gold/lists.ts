import * as z from "zod/mini";
import { groupBy } from "../groupBy";
import { foldText } from "../instruments/search";
import { Exact } from "../numbers/exact";
import { type GoldLot, goldLotSchema, grossGrams } from "./value";
import { workmanshipSchema } from "./workmanship";

/** All lists are stored together, and Android reads back at most 2 MB from one key. */
export const LIST_LIMITS = { lists: 50, lines: 1000, linesInAll: 5000, name: 60 };

const goldLineSchema = z.object({
	id: z.string(),
	lot: goldLotSchema,
	giver: z.nullish(z.string()),
	workmanship: z.nullish(workmanshipSchema),
});
export type GoldLine = z.infer<typeof goldLineSchema>;

export const goldListSchema = z.object({
	id: z.string(),
	name: z.nullable(z.string()),
	lines: z.array(goldLineSchema),
});
export type GoldList = z.infer<typeof goldListSchema>;

interface Subtotal {
	/** All of one coin, currency or karat. Jewelry is one piece of the whole weight. */
	lot: GoldLot;
	pieces: string;
}

const itemKeyOf = (lot: GoldLot): string => (lot.kind === "jewelry" ? `${lot.karat}K` : lot.code);

/** By item, in the order that each first appears. */
export const subtotalsOf = (lots: readonly GoldLot[]): Subtotal[] =>
	groupBy(lots, itemKeyOf).map((group) => {
		const [first] = group;
		const pieces = Exact.sum(group.map(({ count }) => Exact.of(count))).toString();
		if (first.kind !== "jewelry") return { lot: { ...first, count: pieces }, pieces };
		return { lot: { ...first, count: "1", grams: Exact.sum(group.map(grossGrams)).toString() }, pieces };
	});

/** The lines whose giver has every word of the query in their name. */
export const linesFrom = (lines: readonly GoldLine[], query: string): GoldLine[] => {
	const words = foldText(query).split(/\s+/).filter(Boolean);
	return lines.filter(({ giver }) => words.every((word) => foldText(giver ?? "").includes(word)));
};
