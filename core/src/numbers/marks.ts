import type { Language } from "../language";
import { MARKS } from "./format";

/** A number split at its last point or comma. */
interface MarkSplit {
	/** The digits before that mark. */
	before: string;
	/** The digits after it. */
	after: string;
	/** False if the mark separates thousands, or if there is none. */
	isDecimal: boolean;
	/** Both readings are valid, as in "50.000", so the language decided. */
	isAmbiguous: boolean;
}

/** Whether a text is a whole number with thousands separators, such as "1.250.000". */
export const isGrouped = (text: string): boolean => /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/.test(text);

/** Decides whether the last mark of a number, which may be half typed, is decimal. Null if the marks are misplaced. */
export const splitAtLastMark = (text: string, language: Language): MarkSplit | null => {
	const at = Math.max(text.lastIndexOf("."), text.lastIndexOf(","));
	if (at < 0) return { before: text, after: "", isDecimal: false, isAmbiguous: false };

	const mark = text.charAt(at);
	const whole = text.slice(0, at);
	if (/[.,]/.test(whole) && !isGrouped(whole)) return null;

	const isRepeated = whole.includes(mark);
	const isAmbiguous = !isRepeated && isGrouped(text);
	return {
		before: whole.replace(/[.,]/g, ""),
		after: text.slice(at + 1),
		isDecimal: isAmbiguous ? mark === MARKS[language].decimal : !isRepeated,
		isAmbiguous,
	};
};
