import { GRAMS_PER_OUNCE, instrumentOf } from "@lira/core";

// Round figures for 2026. They only have to be within five times of the truth, and are never served as real prices.

/** The days on which prices, in today's units, stood within five times of these figures. */
export const ROUGH_PERIOD = { from: "2024-07-01", to: "2026-12-31" };
export const ROUGH_LIRA_PER_DOLLAR = 48;
export const ROUGH_GOLD_OUNCE = 4150;

const UNITS_PER_DOLLAR: Record<string, number> = {
	USD: 1,
	EUR: 0.87,
	GBP: 0.75,
	CHF: 0.81,
	CAD: 1.4,
	RUB: 78,
	AED: 3.67,
	AUD: 1.45,
	DKK: 6.5,
	SEK: 9.6,
	NOK: 9.9,
	JPY: 158,
	KWD: 0.31,
	ZAR: 16.5,
	BHD: 0.377,
	LYD: 6.2,
	SAR: 3.75,
	IQD: 1310,
	ILS: 3.1,
	INR: 94,
	MXN: 17.6,
	HUF: 315,
	NZD: 1.75,
	BRL: 5.2,
	IDR: 17_500,
	CZK: 21,
	PLN: 3.7,
	RON: 4.5,
	CNY: 6.8,
	ARS: 1500,
	ALL: 82,
	AZN: 1.7,
	BAM: 1.7,
	CLP: 930,
	COP: 3500,
	CRC: 470,
	DZD: 132,
	EGP: 49,
	HKD: 7.8,
	ISK: 125,
	JOD: 0.71,
	KRW: 1480,
	KZT: 480,
	LBP: 89_500,
	LKR: 325,
	MAD: 9.3,
	MDL: 17.3,
	MKD: 54,
	MYR: 4.1,
	OMR: 0.385,
	PEN: 3.4,
	PHP: 61,
	PKR: 278,
	QAR: 3.64,
	RSD: 102,
	SGD: 1.29,
	SYP: 120,
	THB: 33,
	TWD: 32,
	UAH: 44,
	UYU: 40,
	GEL: 2.65,
	TND: 2.95,
	USDT: 1,
	USDC: 1,
};

const METAL_DOLLARS: Record<string, number> = {
	XAG: 60,
	GUMUS: 60 / GRAMS_PER_OUNCE,
	PLATIN: 1650 / GRAMS_PER_OUNCE,
	PALADYUM: 1300 / GRAMS_PER_OUNCE,
};

/** What one unit is roughly worth in dollars. The index, and a coin that is not pegged, move too far to have one. */
export const roughDollars = (code: string): number | undefined => {
	const { goldGrams, purity = 1 } = instrumentOf(code);
	if (goldGrams) return (goldGrams * purity * ROUGH_GOLD_OUNCE) / GRAMS_PER_OUNCE;
	const units = UNITS_PER_DOLLAR[code];
	return units ? 1 / units : METAL_DOLLARS[code];
};
