import {
	type Book,
	type Exact,
	formatAmount,
	formatRate,
	type GoldLot,
	goldTotal,
	goldValue,
	liraPrice,
	pricedBy,
	quotesBehind,
	type Side,
	SIDES,
	writeDecimal,
} from "@lira/core";
import { formatDateTime } from "@/modules/i18n/dates";
import type { I18n } from "@/modules/i18n/useI18n";

export const gramsText = (grams: Exact | null, { language }: I18n): string =>
	grams ? `${formatAmount(grams, "GRA", language)}\u00a0g` : formatAmount(null, "GRA", language);

/** Such as "3 × Quarter Gold Coin" or "2 × 20 g of 22K". */
export const describeItem = (item: GoldLot, { t, name, language }: I18n): string =>
	`${writeDecimal(item.count, language)} × ${item.kind === "coin" ? name(item.code) : t("gold.piece", { grams: writeDecimal(item.grams, language), karat: item.karat })}`;

/** Such as "10 g × 22/24 × 3,310.00". */
export const workingOf = (book: Book, item: GoldLot, side: Side, { language }: I18n): string => {
	const quantity =
		item.kind === "coin"
			? writeDecimal(item.count, language)
			: `${writeDecimal(item.grams, language)} g × ${item.karat}/24`;
	return `${quantity} × ${formatRate(liraPrice(book, pricedBy(item), side), language)}`;
};

/** The list as plain text, with the time of its oldest price. */
export const listAsText = (book: Book, lines: readonly GoldLot[], side: Side, sample: boolean, i18n: I18n): string => {
	const { t, money, name, language } = i18n;
	const total = goldTotal(book, lines);
	const times = quotesBehind(book, lines.map(pricedBy)).map(({ updatedAt }) => Date.parse(updatedAt));
	return [
		`${t("gold.title")} (${t(side === "buy" ? "gold.selling" : "gold.buying")})`,
		...lines.map((line) => `${describeItem(line, i18n)}: ${money(goldValue(book, line, side), "TRY")}`),
		...SIDES.map((each) => `${t(`gold.total.${each}`)}: ${money(total.value[each], "TRY")}`),
		`${t("gold.fineAll")}: ${gramsText(total.fineGrams, i18n)}`,
		total.unpriced.length > 0 && t("gold.leavesOut", { names: total.unpriced.map(name).join(", ") }),
		times.length > 0 && t("gold.pricesAt", { time: formatDateTime(Math.min(...times), language) }),
		sample && t("gold.samplePrices"),
		t("disclaimer"),
	]
		.filter(Boolean)
		.join("\n")
		.replaceAll("\u00a0", " ");
};
