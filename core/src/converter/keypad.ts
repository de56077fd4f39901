import * as z from "zod/mini";
import type { Language } from "../language";
import { Exact } from "../numbers/exact";
import { MINUS, roundAmount, writeDecimal } from "../numbers/format";
import { limitProblem, MAX_DECIMALS } from "../numbers/read";

const DIGIT_KEYS = ["0", "1", "2", "3", "4", "5", "6", "7", "8", "9"] as const;
export const KEYS = [...DIGIT_KEYS, "point", "plus", "minus", "times", "divide", "clear", "back", "equals"] as const;
export type Key = (typeof KEYS)[number];
export type KeyRefusal = "tooManyDigits" | "tooManyDecimals" | "tooLong";

/** Whether a key writes a number: a digit, or the decimal mark. */
export const isFigureKey = (key: Key): boolean => key === "point" || DIGIT_KEYS.some((digit) => digit === key);

const MAX_OPERANDS = 30;
/** Bounds the exact fraction that a long chain of `=` builds up. */
const MAX_CARRIED_LENGTH = 400;

export const entrySchema = z.object({
	/** The exact result that `typed` continues from. Typing a digit replaces it. */
	carried: z.nullable(z.string().check(z.regex(/^-?\d+(\.\d+)?(\/(?=.*[1-9])\d+(\.\d+)?)?$/))),
	/** The keys pressed after it, such as "2+3*4.5". */
	typed: z.string().check(z.regex(/^(\d+(\.\d*)?)?([-+*/]\d+(\.\d*)?)*[-+*/]?$/)),
});
export type Entry = z.infer<typeof entrySchema>;

export const EMPTY_ENTRY: Entry = { carried: null, typed: "" };
export const entryOf = (figure: Exact | number | string): Entry => ({ carried: String(figure), typed: "" });

const OPERATORS: Partial<Record<Key, string>> = { plus: "+", minus: "-", times: "*", divide: "/" };
export const OPERATOR_SIGNS: Record<string, string> = { "+": "+", "-": MINUS, "*": "×", "/": "÷" };

/** Operands at the even places and operators at the odd ones. The first and the last may be empty. */
const partsOf = (typed: string): string[] => typed.split(/([-+*/])/);

/** Null after a division by zero. A trailing operator is ignored. */
const calculate = ({ carried, typed }: Entry): Exact | null => {
	const [first, ...rest] = partsOf(typed);
	let total = Exact.ZERO;
	let term = Exact.of(carried ?? (first || 0));
	for (let at = 0; rest[at + 1]; at += 2) {
		const operator = rest[at];
		const operand = Exact.of(rest[at + 1] ?? 0);
		if (operator === "*") term = term.times(operand);
		else if (operator === "/" && operand.sign === 0) return null;
		else if (operator === "/") term = term.over(operand);
		else {
			total = total.plus(term);
			term = operator === "-" ? operand.times(-1) : operand;
		}
	}
	return total.plus(term);
};

/** The amount that an entry stands for. Null if it is negative or divides by zero. */
export const entryValue = (entry: Entry): Exact | null => {
	const value = calculate(entry);
	return value && value.sign >= 0 ? value : null;
};

/** Editing continues from the displayed digits, unless they are past the input limits. */
const editable = (shown: string): Entry =>
	shown.startsWith("-") || limitProblem(shown) ? EMPTY_ENTRY : { carried: null, typed: shown };

/** A carried figure is shown in full if it is within the input limits, and otherwise rounded for its unit. */
const shownCarried = (carried: string, unit: string): string => {
	const value = Exact.of(carried);
	const rounded = value.round(MAX_DECIMALS);
	return value.compare(rounded) === 0 ? rounded : roundAmount(value, unit);
};

export const lastOperand = ({ typed }: Entry): string => partsOf(typed).at(-1) ?? "";

/** Whether it ends in an operator. */
export const awaitsOperand = (entry: Entry): boolean => entry.typed !== "" && lastOperand(entry) === "";

export const withoutOperand = (entry: Entry): Entry => ({ ...entry, typed: entry.typed.replace(/[\d.]+$/, "") });

/** Puts digits, with at most one point, in place of the last number. */
export const withOperand = (entry: Entry, digits: string): Entry | KeyRefusal => {
	const { carried, typed } = entry.typed === "" ? EMPTY_ENTRY : withoutOperand(entry);
	const operand = `0${digits}`.replace(/^0+(?=\d)/, "");
	return limitProblem(operand) ?? { carried, typed: typed + operand };
};

/** A whole amount completes an open calculation. Otherwise it replaces the entry, and the next digit replaces it. */
export const withAmount = (entry: Entry | null, value: string | number): Entry =>
	entry && awaitsOperand(entry) ? { ...entry, typed: entry.typed + String(value) } : entryOf(value);

const typeInto = (entry: Entry, character: string): Entry | KeyRefusal => {
	const operand = lastOperand(entry);
	return character === "." && operand.includes(".") ? entry : withOperand(entry, operand + character);
};

const addOperator = ({ carried, typed }: Entry, operator: string): Entry | KeyRefusal => {
	const before = typed.replace(/\.?[-+*/]?$/, "");
	if (partsOf(before).length >= 2 * MAX_OPERANDS - 1 || (carried?.length ?? 0) > MAX_CARRIED_LENGTH) return "tooLong";
	return { carried, typed: (before || (carried === null ? "0" : "")) + operator };
};

/** The entry after a key, or why the key was ignored. `unit` says how a carried figure is shown. */
export const pressKey = (entry: Entry, key: Key, unit: string): Entry | KeyRefusal => {
	const operator = OPERATORS[key];
	if (operator) return addOperator(entry, operator);
	if (key === "clear") return EMPTY_ENTRY;
	if (key === "equals") {
		const value = calculate(entry);
		return value ? entryOf(value) : entry;
	}
	if (key === "back") {
		const { carried, typed } = entry.carried && !entry.typed ? editable(shownCarried(entry.carried, unit)) : entry;
		return { carried, typed: typed.slice(0, -1) };
	}
	return typeInto(entry, key === "point" ? "." : key);
};

/** The entry to start from when the user edits a converted figure. Backspace edits the displayed digits. */
export const entryFromResult = (result: Exact | null, key: Key, unit: string): Entry => {
	if (!result) return EMPTY_ENTRY;
	return key === "back" ? editable(roundAmount(result, unit)) : entryOf(result);
};

export const isCalculation = ({ typed }: Entry): boolean => partsOf(typed).length > 1;

/** The entry as it was typed, grouped and with the language's marks. */
export const writeEntry = ({ carried, typed }: Entry, unit: string, language: Language): string => {
	const [first, ...rest] = partsOf(typed);
	return [carried === null ? first || "0" : shownCarried(carried, unit), ...rest]
		.map((part, at) => (at % 2 === 1 ? OPERATOR_SIGNS[part] : writeDecimal(part, language)))
		.join(" ")
		.trimEnd();
};

/** The figure to show for an entry: the digits as typed, or what a calculation comes to so far. */
export const entryFigure = (entry: Entry): Entry | null => {
	if (!isCalculation(entry)) return entry;
	const value = calculate(entry);
	return value && entryOf(value);
};
