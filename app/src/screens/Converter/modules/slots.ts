import type { Entry, Exact } from "@lira/core";
import type { UnknownAction } from "@reduxjs/toolkit";
import { type End, entered, rowTyped } from "@/store/converter/converterSlice";
import type { AppState } from "@/store/rootReducer";
import { selectAmounts, selectFocus, selectFocusedUnit, selectRow, selectTypedRow } from "./selectors";

/** One of the figures on screen. */
export interface Slot {
	unit: string;
	amount: Exact | null;
	/** Null unless it is the one that was typed into. */
	entry: Entry | null;
	enter: (entry: Entry) => UnknownAction;
}

export const endSlot = (state: AppState, end: End): Slot => {
	const { pair, typedEnd, entry } = state.converter;
	return {
		unit: pair[end],
		amount: selectAmounts(state)[end],
		entry: end === typedEnd ? entry : null,
		enter: (next) => entered({ end, entry: next }),
	};
};

export const rowSlot = (state: AppState, unit: string): Slot => {
	const typedRow = selectTypedRow(state);
	return {
		unit,
		amount: selectRow(state, unit).amount,
		entry: unit === typedRow.unit ? typedRow.entry : null,
		enter: (entry) => rowTyped({ unit, entry }),
	};
};

/** Where the next key goes. */
export const focusedSlot = (state: AppState): Slot =>
	state.converter.mode === "quick" ? endSlot(state, selectFocus(state)) : rowSlot(state, selectFocusedUnit(state));

/** Where the last one went. */
export const typedSlot = (state: AppState): Slot =>
	state.converter.mode === "quick"
		? endSlot(state, state.converter.typedEnd)
		: rowSlot(state, selectTypedRow(state).unit);
