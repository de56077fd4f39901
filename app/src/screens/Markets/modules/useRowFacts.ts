import { categoryOf, dailyChange, type Exact, formatChange, formatRate, instrumentOf } from "@lira/core";
import { ageLabels } from "@/components/prices/ageLabels";
import { useI18n } from "@/modules/i18n/useI18n";
import { ageNoteOf, selectBook } from "@/store/prices/selectors";
import { usePrices } from "@/store/prices/usePrices";

export interface RowFacts {
	name: string;
	buy: string;
	sell: string;
	change: Exact | null;
	/** What else there is to say of the price. */
	detail: string;
	/** The quote's own age, or that its market is closed. */
	age: string;
	frozen: boolean;
	level: number | null;
	/** The whole row, for a screen reader. */
	sentence: string;
}

/** It selects only what a row shows, so a refresh that leaves those alone doesn't render the row again. */
export const useRowFacts = (code: string): RowFacts => {
	const i18n = useI18n();
	const { buy, sell, prevClose, usdPrice, ...note } = usePrices((state) => {
		const quote = selectBook(state)[code];
		const { buy = null, sell = null, prevClose = null, usdPrice = null } = quote ?? {};
		return { buy, sell, prevClose, usdPrice, ...ageNoteOf(state, quote ? [quote] : []) };
	});

	const { t, language, price, listPrice } = i18n;
	const name = i18n.name(code);
	const change = sell === null ? null : dailyChange({ sell, prevClose });
	const age = ageLabels(note, i18n).join(" · ");
	const remarks = [
		sell === null && t("markets.noQuote"),
		instrumentOf(code).quoteUnit === "USD" && t("markets.inDollars"),
		categoryOf(code) === "index" && t("markets.points"),
		usdPrice !== null && `$${formatRate(usdPrice, language)}`,
	].filter(Boolean);
	const figures = [
		buy === sell
			? `${t("markets.onePrice")} ${price(sell, code)}`
			: `${t("side.buy")} ${price(buy, code)}, ${t("side.sell")} ${price(sell, code)}`,
		`${t("markets.change")} ${change ? formatChange(change, language) : t("unknown")}`,
	];

	return {
		name,
		buy: listPrice(buy, code),
		sell: listPrice(sell, code),
		change,
		detail: remarks.join(" · "),
		age,
		frozen: note.frozen,
		level: buy === null || sell === null ? null : buy + sell,
		sentence: [name, ...(sell === null ? [] : figures), ...remarks, age].filter(Boolean).join(", "),
	};
};
