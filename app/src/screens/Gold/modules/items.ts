import { type GoldLot, type Karat, readField, type TypedAmount } from "@lira/core";
import type { GoldForm } from "@/store/gold/goldSlice";

export type Jewelry = Extract<GoldLot, { kind: "jewelry" }>;

/** Null while a field can't be read. */
export const jewelryFrom = (karat: Karat, typedGrams: TypedAmount, typedCount?: TypedAmount): Jewelry | null => {
	const grams = readField(typedGrams, "positive").value;
	const count = typedCount ? readField(typedCount, "count").value : "1";
	return grams && count ? { kind: "jewelry", karat, grams, count } : null;
};

export const coinsFrom = (code: string, typedCount: TypedAmount): GoldLot | null => {
	const count = readField(typedCount, "count").value;
	return count ? { kind: "coin", code, count } : null;
};

/** What the fields of the coins' or the jewelry's mode hold. */
export const lotIn = ({ mode, coin, count, karat, grams }: GoldForm): GoldLot | null =>
	mode === "coins" ? coinsFrom(coin, count) : jewelryFrom(karat, grams);
