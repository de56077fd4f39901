import { type GoldLot, type Karat, readField, type TypedAmount } from "@lira/core";

/** Null while a field can't be read. */
export const jewelryFrom = (
	karat: Karat,
	typedGrams: TypedAmount,
	typedCount?: TypedAmount,
): Extract<GoldLot, { kind: "jewelry" }> | null => {
	const grams = readField(typedGrams, "positive").value;
	const count = typedCount ? readField(typedCount, "count").value : "1";
	return grams && count ? { kind: "jewelry", karat, grams, count } : null;
};

export const coinsFrom = (code: string, typedCount: TypedAmount): GoldLot | null => {
	const count = readField(typedCount, "count").value;
	return count ? { kind: "coin", code, count } : null;
};
