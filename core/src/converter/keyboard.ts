import type { Language } from "../language";
import { MARKS } from "../numbers/format";
import { splitAtLastMark } from "../numbers/marks";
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

/** A half-typed number as a keypad operand. Null if its marks are misplaced. */
const operandOf = (text: string, language: Language): string | null => {
	const split = splitAtLastMark(text, language);
	return split && `${split.before}${split.isDecimal ? "." : ""}${split.after}`;
};

/** Takes a digit or either mark, so that typing "1.250,50" gives what pasting it would. */
export const typeCharacter = (typing: Typing, character: string, language: Language): Typing | KeyRefusal => {
	const text = typing.text + character;
	const operand = operandOf(text, language);
	if (operand === null) return typing;
	const entry = withOperand(typing.entry, operand);
	return typeof entry === "string" ? entry : { entry, text };
};
