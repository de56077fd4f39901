import {
	type ExactLike,
	formatAmount,
	formatRate,
	instrumentOf,
	kindOf,
	type Language,
	MINUTE,
	nameOf,
	type Pair,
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
	/** A code for currencies and crypto, and a name for gold and metals. */
	unit: (code: string) => string;
	pairName: (pair: Pair) => string;
	/** An amount with its unit, such as "₺4,000.00" or "100.00 USD". */
	money: (value: ExactLike | null, unit: string) => string;
	/** A price in an instrument's own quote unit. One in dollars says so. */
	price: (value: ExactLike | null, code: string) => string;
	ago: (age: number) => string;
	/** Capitals, with Turkish's dotted İ. */
	caps: (text: string) => string;
}

const writeUnit = (code: string, language: Language): string =>
	kindOf(code) === "gold" ? nameOf(code, language) : code;

export const createI18n = (language: Language, t: TFunction = translator.getFixedT(language)): I18n => ({
	t,
	language,
	name: (code) => nameOf(code, language),
	unit: (code) => writeUnit(code, language),
	pairName: ({ from, to }) => `${writeUnit(from, language)}/${writeUnit(to, language)}`,
	money(value, unit) {
		const figure = formatAmount(value, unit, language);
		if (value === null) return figure;
		return unit === "TRY" ? figure.replace(/^−?/, "$&₺") : `${figure} ${writeUnit(unit, language)}`;
	},
	price: (value, code) =>
		(value !== null && instrumentOf(code).quoteUnit === "USD" ? "$" : "") + formatRate(value, language),
	ago: (age) => (age < MINUTE ? t("age.moments") : formatAgo(age, language)),
	caps: (text) => (language === "tr" ? text.replace(/i/g, "İ") : text).toUpperCase(),
});

export const I18nContext = createContext<I18n>(createI18n("en"));

export const useI18n = (): I18n => useContext(I18nContext);
