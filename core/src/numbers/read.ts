import * as z from "zod/mini";
import { UNIT_CODES } from "../instruments/catalog";
import { foldText } from "../instruments/search";
import { type Language, LANGUAGES } from "../language";
import { Exact } from "./exact";
import { writeDecimal } from "./format";
import { isGrouped, splitAtLastMark } from "./marks";

const MAX_WHOLE_DIGITS = 12;
export const MAX_DECIMALS = 8;
export const MAX_AMOUNT_LENGTH = 100;

/** Plain decimals. `other` is the second reading of an ambiguous text, such as "50.000". */
export interface DecimalReading {
	value: string;
	other?: string;
}

export type AmountProblem =
	"empty" | "notANumber" | "negative" | "several" | "marks" | "tooManyDigits" | "tooManyDecimals";
type AmountReading = (DecimalReading & { problem?: undefined }) | { problem: AmountProblem };

/** A field's text with the language it was typed in, so that a change of language cannot change its value. */
export interface TypedAmount {
	text: string;
	language: Language;
}

const plain = (whole: string, fraction: string = ""): string => Exact.of(`0${whole}.${fraction}0`).toString();

/** Reads digits with either mark as the decimal mark. The language decides only where both readings are possible. */
export const readDecimal = (text: string, language: Language): DecimalReading | null => {
	if (!/^[\d.,]+$/.test(text) || !/\d/.test(text)) return null;
	const split = splitAtLastMark(text, language);
	if (!split) return null;
	const { before, after, isDecimal, isAmbiguous } = split;
	// Only a number that is still being typed may end in an incomplete group.
	if (!isDecimal && text !== before && !isGrouped(text)) return null;

	const read = (asDecimal: boolean): string => (asDecimal ? plain(before, after) : plain(before + after));
	return isAmbiguous ? { value: read(isDecimal), other: read(!isDecimal) } : { value: read(isDecimal) };
};

const UNIT_WORDS = [
	"TL",
	"lira",
	"dolar",
	"dollars?",
	"euros?",
	"avro",
	"sterlin",
	"grams?",
	"gr",
	"g",
	"adet",
	...UNIT_CODES,
];
const UNIT = `(?:US\\$|[₺$€£¥₿₽₹]|${UNIT_WORDS.join("|")})`;
const MULTIPLES: Record<string, number> = {
	bin: 1e3,
	milyon: 1e6,
	milyar: 1e9,
	thousand: 1e3,
	million: 1e6,
	billion: 1e9,
};
// A price tag closes a whole amount with ",-".
const ENDING = `(?:(${Object.keys(MULTIPLES).join("|")})|[.,][-–])?`;
const PARTS = new RegExp(`^${UNIT}?(.*?)${ENDING}(?:${UNIT}\\.?)?$`, "i");
// Cells of a spreadsheet, or a space that can't be grouping thousands.
const SEVERAL = /\d\s*[\t\r\n]\s*\d|\d\s+(?=\d)(?!\d{3}(?!\d))/;
// Spaces of every width, the apostrophes that Swiss figures group with, and the direction marks that copied text carries.
const FILLER = /[\s'’\u200b-\u200f\u202a-\u202e]/g;

/** Which input limit a plain decimal is past, if any. */
export const limitProblem = (value: string): "tooManyDigits" | "tooManyDecimals" | undefined => {
	const [whole = "", fraction = ""] = value.split(".");
	if (whole.length > MAX_WHOLE_DIGITS) return "tooManyDigits";
	return fraction.length > MAX_DECIMALS ? "tooManyDecimals" : undefined;
};

/** The one reader of typed and pasted amounts. */
export const readAmount = (text: string, language: Language): AmountReading => {
	if (text.length > MAX_AMOUNT_LENGTH) return { problem: "tooManyDigits" };
	const compact = foldText(text).replace(FILLER, "");
	if (compact === "") return { problem: "empty" };
	if (/^\D*[-−–][^a-z]*\d/i.test(compact)) return { problem: "negative" };

	const [, figure = "", multiple = ""] = PARTS.exec(compact.replace(/^\+/, "")) ?? [];
	// A lone mark is an unfinished number, such as the start of ",5".
	if (/^[.,]$/.test(compact)) return { problem: "empty" };
	if (!/^[\d.,]+$/.test(figure)) return { problem: "notANumber" };
	if (SEVERAL.test(text)) return { problem: "several" };

	const written = readDecimal(figure, language);
	if (!written) return { problem: "marks" };
	const times = (value: string): string =>
		Exact.of(value)
			.times(MULTIPLES[multiple] ?? 1)
			.toString();
	const reading = { value: times(written.value), ...(written.other && { other: times(written.other) }) };
	const problem = limitProblem(reading.value);
	return problem ? { problem } : reading;
};

/** Writes a plain decimal so that it has one reading, in either language. */
export const writeUnambiguous = (value: string, language: Language): string => {
	const text = writeDecimal(value, language);
	if (readDecimal(text, language)?.other === undefined) return text;
	return value.includes(".") ? `${text}0` : value;
};

/** A field's text for the current language: as typed, or written again if the language has changed since. */
export const textIn = ({ text, language: typedIn }: TypedAmount, language: Language): string => {
	if (typedIn === language) return text;
	const reading = readAmount(text, typedIn);
	return reading.problem ? text : writeUnambiguous(reading.value, language);
};

type FieldProblem = AmountProblem | "zero" | "notWhole";
type FieldReading = { value: string; problem?: undefined } | { value?: undefined; problem: FieldProblem };
export type FieldRule = "any" | "positive" | "count";

/** Reads a form's field, and validates it against the field's rule. */
export const readField = ({ text, language }: TypedAmount, rule: FieldRule): FieldReading => {
	const reading = readAmount(text, language);
	if (reading.problem) return reading;
	if (rule !== "any" && reading.value === "0") return { problem: "zero" };
	if (rule === "count" && reading.value.includes(".")) return { problem: "notWhole" };
	return { value: reading.value };
};

/** A plain decimal, such as "12.5". */
export const decimalSchema = z.string().check(z.regex(/^\d+(\.\d+)?$/));

export const typedAmountSchema = z.object({ text: z.string(), language: z.enum(LANGUAGES) });
export const NO_AMOUNT: TypedAmount = { text: "", language: "en" };

/** A plain decimal as a field's text. */
export const asTyped = (value: string | number, language: Language): TypedAmount => ({
	text: writeUnambiguous(String(value), language),
	language,
});
