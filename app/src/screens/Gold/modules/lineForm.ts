import { asTyped, type GoldLot, type Language, NO_AMOUNT, readField, type TypedAmount } from "@lira/core";
import { coinsFrom, jewelryFrom, type Piece, type TypedWorkmanship, workmanshipFrom } from "./items";
import type { LineContent } from "./useLines";

export const LOT_KINDS = ["coin", "jewelry", "gram", "cash"] as const;

/** The fields of every kind of line, so that looking at another kind loses nothing. */
export interface LineForm extends Piece, TypedWorkmanship {
	kind: GoldLot["kind"];
	giver: string;
	coin: string;
	currency: string;
	count: TypedAmount;
	/** Of gram gold or of cash. */
	amount: TypedAmount;
}

export const lineFormOf = ({ lot, giver, workmanship }: LineContent, language: Language): LineForm => {
	const isCounted = lot.kind === "coin" || lot.kind === "jewelry";
	const meaning = workmanship && workmanship.basis !== "lira" ? workmanship.basis : null;
	return {
		kind: lot.kind,
		giver: giver ?? "",
		karat: lot.kind === "jewelry" ? lot.karat : 22,
		grams: asTyped(lot.kind === "jewelry" ? lot.grams : 10, language),
		stones: NO_AMOUNT,
		coin: lot.kind === "coin" ? lot.code : "CEYREK",
		currency: lot.kind === "cash" ? lot.code : "TRY",
		count: asTyped(isCounted ? lot.count : 1, language),
		amount: isCounted ? NO_AMOUNT : asTyped(lot.count, language),
		workmanship: workmanship ? asTyped(workmanship.rate, language) : NO_AMOUNT,
		workmanshipUnit: meaning ? "milyem" : "lira",
		milyemMeaning: meaning,
	};
};

const lotOf = (form: LineForm): GoldLot | null => {
	if (form.kind === "jewelry") return jewelryFrom(form, form.count);
	if (form.kind === "coin") return coinsFrom(form.coin, form.count);
	const count = readField(form.amount, "positive").value;
	if (!count) return null;
	return form.kind === "gram" ? { kind: "gram", code: "GRA", count } : { kind: "cash", code: form.currency, count };
};

/** Null while a field can't be read. */
export const lineIn = (form: LineForm): LineContent | null => {
	const lot = lotOf(form);
	const { workmanship, problem } = form.kind === "jewelry" ? workmanshipFrom(form, form.karat) : {};
	return lot && !problem ? { lot, giver: form.giver.trim() || undefined, workmanship } : null;
};

export const A_BRACELET: GoldLot = { kind: "jewelry", karat: 22, grams: "10", count: "1" };
export const A_QUARTER: GoldLot = { kind: "coin", code: "CEYREK", count: "1" };
