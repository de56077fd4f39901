import {
	categoryOf,
	Exact,
	type ExactLike,
	formatAmount,
	formatListPrice,
	formatRate,
	instrumentOf,
	type Language,
	MINUTE,
	nameOf,
	type Pair,
	writeDecimal,
} from "@lira/core";
import type { TFunction } from "i18next";
import { createContext, useContext } from "react";
import { formatAgo } from "./dates";
import { translator } from "./translations";

/** The current language's texts, and the ways of writing a figure that several screens share. */
export interface I18n {
	t: TFunction;
	language: Language;
	name: (code: string) => string;
	/** The first few of them, and how many more there are. */
	names: (codes: readonly string[]) => string;
	/** A code for currencies and crypto, and a name for gold and metals. */
	unit: (code: string) => string;
	pairName: (pair: Pair) => string;
	/** An amount with its unit, such as "₺4,000.00" or "100.00 USD". */
	money: (value: ExactLike | null, unit: string) => string;
	/** A price in an instrument's own quote unit. It has that unit's sign. */
	price: (value: ExactLike | null, code: string) => string;
	/** The same, with the decimals of its column in a list. */
	listPrice: (value: ExactLike | null, code: string) => string;
	/** An alarm's level, as it was typed. A rounded one could seem to have fired early or late. */
	level: (value: ExactLike, code: string) => string;
	ago: (age: number) => string;
	/** Capitals, with Turkish's dotted İ. */
	caps: (text: string) => string;
}

/** Codes are for currencies and crypto. The rest go by name, and have none to show. */
export const codeLabel = (code: string): string => (["currency", "crypto"].includes(categoryOf(code)) ? code : "");

const writeUnit = (code: string, language: Language): string => codeLabel(code) || nameOf(code, language);

/** What an instrument is quoted in. The index is in points, which have no sign. */
export const priceSign = (code: string): string =>
	categoryOf(code) === "index" ? "" : instrumentOf(code).quoteUnit === "USD" ? "$" : "₺";

const MOST_NAMED = 3;

export const fewOf = (texts: readonly string[], t: TFunction, between: string = ", "): string => {
	const few = texts.slice(0, MOST_NAMED).join(between);
	return texts.length > MOST_NAMED ? t("andMore", { few, more: texts.length - MOST_NAMED }) : few;
};

export const createI18n = (language: Language, t: TFunction = translator.getFixedT(language)): I18n => ({
	t,
	language,
	name: (code) => nameOf(code, language),
	names: (codes) =>
		fewOf(
			codes.map((code) => nameOf(code, language)),
			t,
		),
	unit: (code) => writeUnit(code, language),
	pairName: ({ from, to }) => `${writeUnit(from, language)}/${writeUnit(to, language)}`,
	money(value, unit) {
		const figure = formatAmount(value, unit, language);
		if (value === null) return figure;
		return unit === "TRY" ? figure.replace(/^−?/, "$&₺") : `${figure} ${writeUnit(unit, language)}`;
	},
	price: (value, code) => (value === null ? "" : priceSign(code)) + formatRate(value, language),
	listPrice: (value, code) => (value === null ? "" : priceSign(code)) + formatListPrice(value, code, language),
	level: (value, code) => priceSign(code) + writeDecimal(Exact.of(value).toString(), language),
	ago: (age) => (age < MINUTE ? t("age.moments") : formatAgo(age, language)),
	caps: (text) => (language === "tr" ? text.replace(/i/g, "İ") : text).toUpperCase(),
});

export const I18nContext = createContext<I18n>(createI18n("en"));

export const useI18n = (): I18n => useContext(I18nContext);
