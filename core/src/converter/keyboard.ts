import type { Language } from "../language";
import { MARKS } from "../numbers/format";
import { isGrouped } from "../numbers/read";
import { type Entry, type KeyRefusal, lastOperand, withOperand } from "./keypad";

/** An entry, with its last number as it was typed on a keyboard, which has both marks. */
export interface Typing {
	entry: Entry;
	text: string;
}

export const typingOf = (entry: Entry, language: Language): Typing => ({
	entry,
	text: lastOperand(entry).replace(".", MARKS[language].decimal),
});

const digitsOf = (text: string): string => text.replace(/[.,]/g, "");

/** What a number that may be unfinished comes to, by the reader's rules. Null if its last mark can't stand there. */
const operandOf = (text: string, language: Language): string | null => {
	const [, whole = "", mark = "", rest = ""] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
	if (mark === "") return text;
	if (/[.,]/.test(whole) && !isGrouped(whole)) return null;
	const groups = whole.includes(mark) || (isGrouped(text) && mark !== MARKS[language].decimal);
	return groups ? digitsOf(text) : `${digitsOf(whole)}.${rest}`;
};

/** Takes a digit or either mark, so that typing "1.250,50" gives what pasting it would. */
export const typeCharacter = (typing: Typing, character: string, language: Language): Typing | KeyRefusal => {
	const text = typing.text + character;
	const operand = operandOf(text, language);
	if (operand === null) return typing;
	const entry = withOperand(typing.entry, operand);
	return typeof entry === "string" ? entry : { entry, text };
};
