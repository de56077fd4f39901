import {
	awaitsOperand,
	type DecimalReading,
	EMPTY_ENTRY,
	type Entry,
	entryFromResult,
	type Exact,
	formatAmount,
	isFigureKey,
	type Key,
	type KeyRefusal,
	pressKey,
	readAmount,
	readDecimal,
	typeCharacter,
	type Typing,
	typingOf,
	withAmount,
	withoutOperand,
} from "@lira/core";
import type { UnknownAction } from "@reduxjs/toolkit";
import { getStringAsync, setStringAsync } from "expo-clipboard";
import { type End, entered, otherEnd, rowTyped } from "@/store/converter/converterSlice";
import { sessionChanged } from "@/store/converter/sessionSlice";
import type { AppState } from "@/store/rootReducer";
import { selectLanguage } from "@/store/settings/settingsSlice";
import type { Thunk } from "@/store/types";
import { selectAmounts, selectFocus, selectFocusedUnit, selectRow } from "./selectors";
import { shortened } from "./shortened";

/** One of the figures on screen. */
interface Slot {
	unit: string;
	amount: Exact | null;
	/** Null unless it is the one that was typed into. */
	entry: Entry | null;
	enter: (entry: Entry) => UnknownAction;
}

const endSlot = (state: AppState, end: End): Slot => {
	const { pair, typedEnd, entry } = state.converter;
	return {
		unit: pair[end],
		amount: selectAmounts(state)[end],
		entry: end === typedEnd ? entry : null,
		enter: (next) => entered({ end, entry: next }),
	};
};

const focusedSlot = (state: AppState): Slot => {
	const { mode, typedRow } = state.converter;
	if (mode === "quick") return endSlot(state, selectFocus(state));
	const unit = selectFocusedUnit(state);
	return {
		unit,
		amount: selectRow(state, unit).amount,
		entry: unit === typedRow.unit ? typedRow.entry : null,
		enter: (entry) => rowTyped({ unit, entry }),
	};
};

/** The entry that a key meets. */
const entryFor = (state: AppState, key: Key): Entry => {
	const { unit, amount, entry } = focusedSlot(state);
	if (!entry) return entryFromResult(amount, key, unit);
	return state.converterSession.afresh && isFigureKey(key) && !awaitsOperand(entry) ? EMPTY_ENTRY : entry;
};

const refused = (problem: KeyRefusal): UnknownAction => sessionChanged({ remark: { kind: "keyRefused", problem } });

export const keyPressed =
	(key: Key): Thunk =>
	(dispatch, getState) => {
		const { unit, enter } = focusedSlot(getState());
		const next = pressKey(entryFor(getState(), key), key, unit);
		dispatch(typeof next === "string" ? refused(next) : enter(next));
	};

const offerOtherReading =
	({ value, other }: DecimalReading): Thunk =>
	(dispatch) => {
		if (other !== undefined) dispatch(sessionChanged({ remark: { kind: "twoReadings", value, other } }));
	};

/** A keyboard's digit or mark. `last` is what this returned before, and counts unless the entry has changed since. */
export const characterTyped =
	(character: string, last: Typing | null): Thunk<Typing> =>
	(dispatch, getState) => {
		const language = selectLanguage(getState());
		const entry = entryFor(getState(), "0");
		const before = last?.entry === entry ? last : typingOf(entry, language);
		const next = typeCharacter(before, character, language);
		if (typeof next === "string") {
			dispatch(refused(next));
			return before;
		}
		dispatch(focusedSlot(getState()).enter(next.entry));
		const reading = readDecimal(next.text, language);
		if (reading) dispatch(offerOtherReading(reading));
		return next;
	};

export const amountSet =
	(value: string | number): Thunk =>
	(dispatch, getState) => {
		const { entry, enter } = focusedSlot(getState());
		dispatch(enter(withAmount(entry, value)));
	};

/** Replaces the number that was read the other way, which may be the last of a calculation. */
export const readingChosen =
	(value: string): Thunk =>
	(dispatch, getState) => {
		const { entry, enter } = focusedSlot(getState());
		dispatch(enter(withAmount(entry && withoutOperand(entry), value)));
	};

export const textPasted =
	(text: string): Thunk =>
	(dispatch, getState) => {
		const reading = readAmount(text.trim(), selectLanguage(getState()));
		if (reading.problem) {
			const { problem } = reading;
			dispatch(
				sessionChanged({
					remark:
						text.trim() === ""
							? { kind: "nothingToPaste" }
							: { kind: "pasteRefused", text: shortened(text.trim()), problem },
				}),
			);
			return;
		}
		dispatch(amountSet(reading.value));
		dispatch(offerOtherReading(reading));
	};

export const pasteFromClipboard = (): Thunk<Promise<void>> => async (dispatch) => {
	dispatch(textPasted(await getStringAsync().catch(() => "")));
};

/** In multi mode, the row that has the focus. */
export const copyResult = (): Thunk<Promise<void>> => async (dispatch, getState) => {
	const state = getState();
	const { mode, typedEnd } = state.converter;
	const { unit, amount } = mode === "quick" ? endSlot(state, otherEnd(typedEnd)) : focusedSlot(state);
	const text = formatAmount(amount, unit, selectLanguage(state));
	const isCopied = amount !== null && (await setStringAsync(text).catch(() => false));
	dispatch(sessionChanged({ remark: isCopied ? { kind: "copied", text } : { kind: "notCopied" } }));
};
