import type { Language } from "../language";
import { CRYPTO } from "./crypto";
import { CURRENCIES } from "./currencies";
import type { Category, Instrument } from "./instrument";
import { GOLD, METALS_AND_INDEX } from "./metals";

/** Everything that has a quote, in the order that lists show it. */
export const INSTRUMENTS: readonly Instrument[] = [...CURRENCIES, ...GOLD, ...METALS_AND_INDEX, ...CRYPTO];

const LIRA: Instrument = {
	code: "TRY",
	nameTr: "Türk Lirası",
	nameEn: "Turkish Lira",
	everydayNames: "tl",
	category: "currency",
	quoteUnit: "TRY",
};

/** What an amount can be in: the lira, and every instrument but the index. */
export const UNITS: readonly Instrument[] = [LIRA, ...INSTRUMENTS.filter(({ category }) => category !== "index")];
export const UNIT_CODES: readonly string[] = UNITS.map(({ code }) => code);

const BY_CODE = new Map([LIRA, ...INSTRUMENTS].map((instrument) => [instrument.code, instrument]));

export const isInstrument = (code: string): boolean => code !== LIRA.code && BY_CODE.has(code);
export const isUnit = (code: string): boolean => UNIT_CODES.includes(code);

export const instrumentOf = (code: string): Instrument => {
	const instrument = BY_CODE.get(code);
	if (!instrument) throw new RangeError(`Unknown instrument: ${code}`);
	return instrument;
};

export const categoryOf = (code: string): Category => instrumentOf(code).category;

export const nameOf = (code: string, language: Language): string =>
	instrumentOf(code)[language === "tr" ? "nameTr" : "nameEn"];

/** The categories as the app shows them: the index stands with the metals. */
export const GROUPS = ["currency", "gold", "metals", "crypto"] as const;
export type Group = (typeof GROUPS)[number];

export const groupOf = (code: string): Group => {
	const category = categoryOf(code);
	return category === "metal" || category === "index" ? "metals" : category;
};

export const codesIn = (group: Group, among: readonly Instrument[] = INSTRUMENTS): string[] =>
	among.map(({ code }) => code).filter((code) => groupOf(code) === group);
