import {
	type Book,
	type Exact,
	formatAmount,
	formatRate,
	type GoldLine,
	type GoldList,
	type GoldLot,
	goldValue,
	liraPrice,
	pricedBy,
	type Side,
	subtotalsOf,
	writeDecimal,
} from "@lira/core";
import type { I18n } from "@/modules/i18n/useI18n";

export const gramsText = (grams: Exact | null, { language }: I18n): string =>
	grams ? `${formatAmount(grams, "GRA", language)}\u00a0g` : formatAmount(null, "GRA", language);

/** Such as "3 × Quarter Gold Coin", "2 × 20 g of 22K" or "100.00 USD". */
export const describeItem = (item: GoldLot, { t, name, money, language }: I18n): string => {
	const count = writeDecimal(item.count, language);
	if (item.kind === "cash") return money(item.count, item.code);
	if (item.kind === "gram") return t("gold.gramGold", { grams: count });
	if (item.kind === "coin") return `${count} × ${name(item.code)}`;
	return `${count} × ${t("gold.piece", { grams: writeDecimal(item.grams, language), karat: item.karat })}`;
};

export const describeLine = ({ giver, lot }: GoldLine, i18n: I18n): string =>
	[giver, describeItem(lot, i18n)].filter(Boolean).join(" · ");

/** "Çeyrek" for "Çeyrek Altın". */
export const shortCoinName = (code: string, { name }: I18n): string => name(code).replace(/ (Gold Coin|Altını?)$/, "");

export const listName = ({ name }: GoldList, { t }: I18n): string => name?.trim() || t("gold.unnamedList");

/** Each item's subtotal in words, with its value. */
export const subtotalRows = (
	book: Book,
	lots: readonly GoldLot[],
	side: Side,
	i18n: I18n,
): [label: string, value: string][] =>
	subtotalsOf(lots).map(({ lot, pieces }) => [
		lot.kind === "jewelry"
			? i18n.t("gold.pieces", {
					pieces: writeDecimal(pieces, i18n.language),
					karat: lot.karat,
					grams: writeDecimal(lot.grams, i18n.language),
				})
			: describeItem(lot, i18n),
		i18n.money(goldValue(book, lot, side), "TRY"),
	]);

/** Such as "10 g × 22/24 × 3,310.00". */
export const workingOf = (book: Book, item: GoldLot, side: Side, { language }: I18n): string => {
	const quantity =
		item.kind !== "jewelry"
			? writeDecimal(item.count, language)
			: `${writeDecimal(item.grams, language)} g × ${item.karat}/24`;
	return `${quantity} × ${formatRate(liraPrice(book, pricedBy(item), side), language)}`;
};
