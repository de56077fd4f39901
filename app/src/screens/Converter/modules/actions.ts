import {
	awaitsOperand,
	type DecimalReading,
	EMPTY_ENTRY,
	type Entry,
	entryFromResult,
	entryOf,
	isFigureKey,
	isSamePair,
	type Key,
	type KeyRefusal,
	type Pair,
	pressKey,
	readDecimal,
	typeCharacter,
	type Typing,
	typingOf,
	withAmount,
	withoutOperand,
} from "@lira/core";
import type { UnknownAction } from "@reduxjs/toolkit";
import { chipRestored, rowTyped, unitRemoved, unitRestored, unpinned } from "@/store/converter/converterSlice";
import { remarked, sessionChanged } from "@/store/converter/sessionSlice";
import type { AppState } from "@/store/rootReducer";
import { selectLanguage } from "@/store/settings/settingsSlice";
import type { Thunk } from "@/store/types";
import { withUndo } from "@/store/undo/undo";
import { selectRow, selectTypedRow } from "./selectors";
import { focusedSlot, typedSlot } from "./slots";

/** The entry that a key meets. */
const entryFor = (state: AppState, key: Key): Entry => {
	const { unit, amount, entry } = focusedSlot(state);
	if (!entry) return entryFromResult(amount, key, unit);
	return state.converterSession.afresh && isFigureKey(key) && !awaitsOperand(entry) ? EMPTY_ENTRY : entry;
};

const refused = (problem: KeyRefusal): UnknownAction => remarked({ kind: "keyRefused", problem });

export const keyPressed =
	(key: Key): Thunk =>
	(dispatch, getState) => {
		const { unit, enter } = focusedSlot(getState());
		const next = pressKey(entryFor(getState(), key), key, unit);
		dispatch(typeof next === "string" ? refused(next) : enter(next));
	};

export const offerOtherReading =
	({ value, other }: DecimalReading): Thunk =>
	(dispatch) => {
		if (other !== undefined) dispatch(remarked({ kind: "twoReadings", value, other }));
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
		const { entry, enter } = typedSlot(getState());
		dispatch(sessionChanged({ focus: null, focusedUnit: null }));
		dispatch(enter(withAmount(entry && withoutOperand(entry), value)));
	};

/** If it was the one typed into, the others keep their amounts and follow the first of them from now on. */
export const removeUnit =
	(unit: string, text: string): Thunk =>
	(dispatch, getState) => {
		const state = getState();
		const { units } = state.converter;
		const typedRow = selectTypedRow(state);
		const heir =
			units.find((each) => each !== unit && selectRow(state, each).amount) ?? units.find((each) => each !== unit);
		const restore = unitRestored({ at: units.indexOf(unit), unit });
		if (typedRow.unit !== unit || !heir) return dispatch(withUndo(text, unitRemoved(unit), restore));

		const { amount } = selectRow(state, heir);
		dispatch(rowTyped({ unit: heir, entry: amount ? entryOf(amount) : EMPTY_ENTRY }));
		dispatch(withUndo(text, unitRemoved(unit), rowTyped(typedRow), restore));
	};

export const unpin =
	(pair: Pair, text: string): Thunk =>
	(dispatch, getState) => {
		const at = getState().converter.chips.findIndex((chip) => isSamePair(chip, pair));
		dispatch(withUndo(text, unpinned(pair), chipRestored({ at, pair })));
	};
