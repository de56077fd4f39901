import { categoryOf, type Exact, isInstrument, type Language, readDate, readDecimal, SECOND } from "@lira/core";

export type Fields = Record<string, unknown>;

export const isFields = (value: unknown): value is Fields =>
	typeof value === "object" && value !== null && !Array.isArray(value);

/** A row that isn't an object reads as one without prices, and is withheld as such. */
export const fieldsOf = (value: unknown): Fields => (isFields(value) ? value : {});

/** The objects in a list. A lone object is a list of one, as XML and a reply for one symbol give it. */
export const rowsOf = (value: unknown): Fields[] => [value].flat().filter(isFields);

export const isCurrency = (code: string): boolean => isInstrument(code) && categoryOf(code) === "currency";

const isBlank = (value: unknown): boolean => value === undefined || value === null || value === "";

/** Reads 41.5, "6.248,14", "$4.149,01" or "%-0,34". `marks` settles only what is ambiguous, such as "41.609". */
export const numberOf = (value: unknown, marks: Language): number | undefined => {
	if (isBlank(value)) return undefined;
	if (typeof value === "number") return value;
	if (typeof value !== "string" || value.length > 40) return NaN;
	const [, sign = "", digits = ""] = /^([-+]?)(.*)$/.exec(value.replace(/[\s%$₺]/g, "")) ?? [];
	return Number(sign + readDecimal(digits, marks)?.value);
};

/** Multiplies without floating-point error. NaN stays NaN, so that validation reports it. */
export const scaled = (price: number, factor: Exact): number =>
	Number.isFinite(price) ? factor.times(price).toNumber() : NaN;

// The year must have four digits, since "26-03-19" could be year first or day first.
const TIMESTAMP =
	/^(\d{4}[-./]\d\d?[-./]\d\d?|\d\d?[-./]\d\d?[-./]\d{4})(?:[ T](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[-+]\d\d:?\d\d)?)?$/;

/** Reads a date, year first or day first, or seconds or milliseconds since 1970. A time without a zone is Istanbul's. */
export const instantOf = (value: unknown): number | undefined => {
	if (isBlank(value)) return undefined;
	if (typeof value === "number") return value <= 0 ? NaN : value < 1e11 ? value * SECOND : value;
	const [, day = "", time = "00:00", zone = "+03:00"] =
		(typeof value === "string" && TIMESTAMP.exec(value.trim())) || [];
	const date = readDate(day).dmy;
	return date ? Date.parse(`${date}T${time}${zone}`) : NaN;
};
