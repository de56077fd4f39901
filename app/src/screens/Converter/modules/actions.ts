import {
	type Entry,
	entryFromResult,
	entryOf,
	type Exact,
	foldText,
	formatAmount,
	isUnit,
	type Key,
	pressKey,
	readAmount,
} from "@lira/core";
import type { UnknownAction } from "@reduxjs/toolkit";
import { getStringAsync, setStringAsync } from "expo-clipboard";
import type { ConverterLink } from "../../../routes/params";
import type { AppState } from "../../../store/createStore";
import type { Thunk } from "../../../store/hooks";
import { selectLanguage } from "../../Settings/modules/settings";
import { type End, entered, modeChosen, otherEnd, rowTyped, unitChosen } from "./converterSlice";
import { deskChanged } from "./deskSlice";
import { selectAmounts, selectFocus, selectFocusedUnit, selectRow } from "./selectors";

const MAX_QUOTED_LENGTH = 24;

const shortened = (text: string): string =>
	text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;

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

export const keyPressed =
	(key: Key): Thunk =>
	(dispatch, getState) => {
		const { unit, amount, entry, enter } = focusedSlot(getState());
		const next = pressKey(entry ?? entryFromResult(amount, key, unit), key, unit);
		dispatch(typeof next === "string" ? deskChanged({ remark: { kind: "keyRefused", problem: next } }) : enter(next));
	};

/** Puts a whole amount in, which the next digit replaces. */
export const amountSet =
	(value: string | number): Thunk =>
	(dispatch, getState) => {
		dispatch(focusedSlot(getState()).enter(entryOf(value)));
	};

export const textPasted =
	(text: string): Thunk =>
	(dispatch, getState) => {
		const reading = readAmount(text.trim(), selectLanguage(getState()));
		if (reading.problem) {
			const { problem } = reading;
			dispatch(
				deskChanged({
					remark:
						text.trim() === ""
							? { kind: "nothingToPaste" }
							: { kind: "pasteRefused", text: shortened(text.trim()), problem },
				}),
			);
			return;
		}
		const { value, other } = reading;
		dispatch(amountSet(value));
		if (other !== undefined) dispatch(deskChanged({ remark: { kind: "twoReadings", value, other } }));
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
	dispatch(deskChanged({ remark: isCopied ? { kind: "copied", text } : { kind: "notCopied" } }));
};

/** Takes what it can from a link, and notes the rest. */
export const linkOpened =
	(link: ConverterLink): Thunk =>
	(dispatch, getState) => {
		const codes: string[] = [];
		for (const end of ["from", "to"] satisfies End[]) {
			if (!link[end]) continue;
			const given = String(link[end]).trim();
			const unit = foldText(given).toUpperCase().replace(/^TL$/, "TRY");
			if (isUnit(unit)) dispatch(unitChosen({ end, unit }));
			else codes.push(shortened(given));
		}

		const text = link.amount ? String(link.amount) : null;
		const isRead = text !== null && !readAmount(text, selectLanguage(getState())).problem;
		const amount = text === null || isRead ? null : shortened(text);
		dispatch(modeChosen("quick"));
		dispatch(deskChanged({ focus: "from", ignored: codes.length > 0 || amount !== null ? { codes, amount } : null }));
		if (isRead) dispatch(textPasted(text));
	};
