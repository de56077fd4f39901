import { type ExactLike, formatAmount, formatRate, instrumentOf, type Language, MINUTE, nameOf } from "@lira/core";
import type { TFunction } from "i18next";
import { createContext, useContext } from "react";
import { formatAgo } from "./dates";
import { translator } from "./translations";

/** The current language's texts, and the ways of writing a figure that several screens share. */
export interface I18n {
	t: TFunction;
	language: Language;
	name: (code: string) => string;
	/** An amount with its unit, such as "4,000.00 TRY". */
	money: (value: ExactLike | null, unit: string) => string;
	/** A price in an instrument's own quote unit. One in dollars says so. */
	price: (value: ExactLike | null, code: string) => string;
	ago: (age: number) => string;
	/** Capitals, with Turkish's dotted İ. */
	caps: (text: string) => string;
}

const NO_BREAK = "\u00a0";

export const createI18n = (language: Language, t: TFunction = translator.getFixedT(language)): I18n => ({
	t,
	language,
	name: (code) => nameOf(code, language),
	money: (value, unit) => formatAmount(value, unit, language) + (value === null ? "" : NO_BREAK + unit),
	price: (value, code) =>
		(value !== null && instrumentOf(code).quoteUnit === "USD" ? "$" : "") + formatRate(value, language),
	ago: (age) => (age < MINUTE ? t("age.moments") : formatAgo(age, language)),
	caps: (text) => (language === "tr" ? text.replace(/i/g, "İ") : text).toUpperCase(),
});

export const I18nContext = createContext<I18n>(createI18n("en"));

export const useI18n = (): I18n => useContext(I18nContext);
