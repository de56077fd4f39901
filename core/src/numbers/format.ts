import { categoryOf } from "../instruments/catalog";
import type { Language } from "../language";
import { Exact, type ExactLike, type Rounding } from "./exact";

/** What stands in for a figure that is unknown. */
export const NO_FIGURE = "—";
export const MINUS = "−";

export const MARKS: Record<Language, { decimal: string; group: string }> = {
	tr: { decimal: ",", group: "." },
	en: { decimal: ".", group: "," },
};

const AMOUNT_PLACES = { currency: 2, index: 2, gold: 4, metal: 4, crypto: 8 } as const;
const SIGNIFICANT_BELOW_ONE = 4;

/** Groups a plain decimal and gives it the language's marks. It keeps every digit, and a trailing mark. */
export const writeDecimal = (plain: string, language: Language): string => {
	const { decimal, group } = MARKS[language];
	const [whole = "", fraction] = plain.replace("-", MINUS).split(".");
	const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group);
	return fraction === undefined ? grouped : grouped + decimal + fraction;
};

const padDecimals = (plain: string, places: number = 2): string => {
	const [whole, fraction = ""] = plain.split(".");
	return `${whole}.${fraction.padEnd(places, "0")}`;
};

const placesFor = ({ magnitude }: Exact, usual: number): number =>
	Math.max(usual, magnitude < 0 ? SIGNIFICANT_BELOW_ONE - 1 - magnitude : 0);

const roundForDisplay = (value: Exact, places: number, rounding?: Rounding): string =>
	padDecimals(value.round(placesFor(value, places), rounding));

/** The digits that `formatAmount` shows, as a plain decimal. */
export const roundAmount = (value: ExactLike, unit: string, rounding?: Rounding): string =>
	roundForDisplay(Exact.of(value), AMOUNT_PLACES[categoryOf(unit)], rounding);

/** An amount of a unit: 2 decimals for a currency, up to 4 for gold and metal, up to 8 for crypto. */
export const formatAmount = (value: ExactLike | null, unit: string, language: Language, rounding?: Rounding): string =>
	value === null ? NO_FIGURE : writeDecimal(roundAmount(value, unit, rounding), language);

/** A rate or a unit price: up to 4 decimals below 1,000, and 2 from there. */
export const formatRate = (value: ExactLike | null, language: Language): string => {
	if (value === null) return NO_FIGURE;
	const exact = Exact.of(value);
	return writeDecimal(roundForDisplay(exact, exact.magnitude < 3 ? 4 : 2), language);
};

/** A price in a list. It keeps its zeros, so that a column lines up: 4 decimals for a currency, and 2 for the rest. */
export const formatListPrice = (value: ExactLike | null, code: string, language: Language): string => {
	if (value === null) return NO_FIGURE;
	const exact = Exact.of(value);
	const places = placesFor(exact, categoryOf(code) === "currency" ? 4 : 2);
	return writeDecimal(padDecimals(exact.round(places), places), language);
};

/** A gain or a loss, which always shows its sign. */
export const formatGain = (value: Exact | null, unit: string, language: Language): string =>
	(value?.sign === 1 ? "+" : "") + formatAmount(value, unit, language);

/** The sign of a percentage as it is shown, so that a move too small to print is neither green nor red. */
export const shownSign = (percent: Exact | null): -1 | 0 | 1 => (percent ? Exact.of(percent.round(2)).sign : 0);

export const formatPercent = (percent: Exact | null, language: Language): string => {
	if (percent === null) return NO_FIGURE;
	const digits = writeDecimal(padDecimals(percent.abs().round(2)), language);
	return (shownSign(percent) < 0 ? MINUS : "") + (language === "tr" ? `%${digits}` : `${digits}%`);
};

/** A percentage that rose or fell, which always shows its sign. */
export const formatChange = (percent: Exact | null, language: Language): string =>
	(shownSign(percent) > 0 ? "+" : "") + formatPercent(percent, language);
