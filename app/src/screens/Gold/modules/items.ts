import {
	type GoldLot,
	type Jewelry,
	type Karat,
	netGrams,
	readField,
	readWorkmanship,
	type TypedAmount,
	type Workmanship,
} from "@lira/core";
import type { GoldForm } from "@/store/gold/goldFormat";

export type Piece = Pick<GoldForm, "karat" | "grams" | "stones">;
export type TypedWorkmanship = Pick<GoldForm, "workmanship" | "workmanshipUnit" | "milyemMeaning">;

/** An optional field: empty is 0. */
const readOptional = (typed: TypedAmount): string | undefined => {
	const { value, problem } = readField(typed, "any");
	return problem === "empty" ? "0" : value;
};

/** Undefined while a field can't be read, and null if the stones leave no gold. */
export const goldGramsIn = (piece: Piece): string | null | undefined => {
	const [grams, stones] = [readField(piece.grams, "positive").value, readOptional(piece.stones)];
	return grams && stones && netGrams(grams, stones);
};

/** Null while a field can't be read. */
export const jewelryFrom = (piece: Piece, typedCount?: TypedAmount): Jewelry | null => {
	const grams = goldGramsIn(piece);
	const count = typedCount ? readField(typedCount, "count").value : "1";
	return grams && count ? { kind: "jewelry", karat: piece.karat, grams, count } : null;
};

export const coinsFrom = (code: string, typedCount: TypedAmount): GoldLot | null => {
	const count = readField(typedCount, "count").value;
	return count ? { kind: "coin", code, count } : null;
};

/** What the fields of the coins' or the jewelry's mode hold. */
export const lotIn = (form: GoldForm): GoldLot | null =>
	form.mode === "coins" ? coinsFrom(form.coin, form.count) : jewelryFrom(form);

interface WorkmanshipReading {
	workmanship?: Workmanship;
	problem?: "unreadable" | "ambiguous";
}

export const workmanshipFrom = (typed: TypedWorkmanship, karat: Karat): WorkmanshipReading => {
	const figure = readOptional(typed.workmanship);
	if (!figure) return { problem: "unreadable" };
	if (figure === "0") return {};
	const workmanship = readWorkmanship(figure, typed.workmanshipUnit, karat, typed.milyemMeaning);
	return workmanship ? { workmanship } : { problem: "ambiguous" };
};
