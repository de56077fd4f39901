import { createHash } from "node:crypto";
import { categoryOf, DAY, GRAMS_PER_OUNCE, HOUR, MINUTE } from "@lira/core";
import { ROUGH_GOLD_OUNCE, ROUGH_LIRA_PER_DOLLAR, roughDollars } from "../../plausibility/roughWorth";

// Sample prices are a function of the time alone, so that history, restarts and several servers all agree.

const CRYPTO_DOLLARS: Record<string, number> = {
	BTC: 100_000,
	ETH: 3600,
	BNB: 950,
	XRP: 2.3,
	SOL: 180,
	TRX: 0.31,
	DOGE: 0.19,
	ADA: 0.62,
	LINK: 17,
	XLM: 0.31,
	BCH: 480,
	SUI: 2.5,
	AVAX: 20,
	HBAR: 0.17,
	LTC: 92,
	SHIB: 0.00001,
	DOT: 3,
	UNI: 6,
	AAVE: 215,
	PEPE: 0.000007,
};
const INDEX_LEVEL = 12_500;
const TIED_TO_DOLLAR = ["USD", "AED", "SAR", "QAR", "OMR", "BHD", "JOD", "AZN", "HKD", "USDT", "USDC"];

/** Each gold form's sell price as a multiple of the gram's, and its spread in percent. */
const GOLD_FORMS: Record<string, [grams: number, spread: number]> = {
	GRA: [1, 0.01],
	HAS: [0.995, 0.01],
	CEYREK: [1.636, 2.3],
	YARIM: [3.273, 2.6],
	TAM: [6.525, 2],
	CUMHURIYET: [6.732, 1.5],
	ATA: [6.765, 2.5],
	RESAT: [6.765, 2.5],
	HAMIT: [6.765, 2.5],
	IKIBUCUK: [16.25, 1.6],
	GREMSE: [16.36, 2.3],
	BESLI: [33.03, 2],
	CEYREK_ESKI: [1.622, 2.3],
	YARIM_ESKI: [3.24, 2.6],
	TAM_ESKI: [6.486, 2],
	ATA_ESKI: [6.745, 2.5],
	GREMSE_ESKI: [16.23, 2.3],
	BESLI_ESKI: [32.9, 2],
	AYAR22: [0.913, 0.1],
	AYAR18: [0.731, 0.1],
	AYAR14: [0.57, 0.1],
};
const SPREAD_PERCENT = { currency: 0.12, gold: 0.02, metal: 0.2, index: 0, crypto: 0 };
const LIVELINESS = { currency: 0.4, gold: 1, metal: 1.5, index: 1.2, crypto: 2.5 };

/** Periods and heights of the waves that add up to a price's path. */
const WAVES = [
	[7 * MINUTE, 0.0003],
	[53 * MINUTE, 0.0006],
	[5.3 * HOUR, 0.0015],
	[31 * HOUR, 0.003],
	[4.7 * DAY, 0.007],
	[19 * DAY, 0.012],
	[83 * DAY, 0.03],
	[431 * DAY, 0.06],
] as const;

const seeds = new Map<string, Buffer>();

/** A factor near 1 that drifts in its own way for each code. */
const drift = (code: string, at: number, liveliness: number): number => {
	const seed = seeds.get(code) ?? createHash("sha256").update(code).digest();
	seeds.set(code, seed);
	const height = WAVES.reduce((sum, [period, size], index) => {
		const stretch = 0.8 + seed.readUInt8(2 * index) / 640;
		return sum + size * Math.sin((2 * Math.PI * at) / (period * stretch) + seed.readUInt8(2 * index + 1));
	}, 0);
	return Math.exp(height * liveliness);
};

const exactSell = (code: string, at: number): number => {
	const wander = TIED_TO_DOLLAR.includes(code) ? 1 : drift(code, at, LIVELINESS[categoryOf(code)]);
	const dollar = ROUGH_LIRA_PER_DOLLAR * drift("TRY", at, 0.6);
	const goldForm = GOLD_FORMS[code];
	if (goldForm) return (goldForm[0] * exactSell("ONS", at) * dollar * drift("premium", at, 0.03)) / GRAMS_PER_OUNCE;
	if (code === "GUMUS") return (exactSell("XAG", at) * dollar) / GRAMS_PER_OUNCE;
	if (code === "ONS") return ROUGH_GOLD_OUNCE * wander;
	if (code === "XU100") return INDEX_LEVEL * wander;
	const dollars = (CRYPTO_DOLLARS[code] ?? roughDollars(code) ?? NaN) * wander;
	return code === "XAG" ? dollars : dollars * dollar;
};

const quoted = (price: number): number => Number(price.toPrecision(6));

export const sampleSell = (code: string, at: number): number => quoted(exactSell(code, at));

export const sampleBuy = (code: string, at: number): number =>
	quoted(exactSell(code, at) / (1 + (GOLD_FORMS[code]?.[1] ?? SPREAD_PERCENT[categoryOf(code)]) / 100));
