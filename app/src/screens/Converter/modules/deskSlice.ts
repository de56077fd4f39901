import type { AmountProblem, KeyRefusal, Side } from "@lira/core";
import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import { settingsChanged } from "../../Settings/modules/settingsSlice";
import {
	type End,
	entered,
	modeChosen,
	pairChosen,
	pinned,
	rowTyped,
	swapped,
	unitAdded,
	unitChosen,
	unpinned,
} from "./converterSlice";

/** What the converter has to tell about the last thing done. */
export type Remark =
	| { kind: "keyRefused"; problem: KeyRefusal }
	| { kind: "pasteRefused"; text: string; problem: AmountProblem }
	| { kind: "twoReadings"; value: string; other: string }
	| { kind: "copied"; text: string }
	| { kind: "nothingToPaste" | "notCopied" | "pinsFull" };

export interface Ignored {
	codes: string[];
	amount: string | null;
}

/** The part of the converter's state that doesn't outlast the app. */
interface DeskState {
	/** Null follows the price basis in Settings. */
	side: Side | null;
	/** The end that the next key goes to. Null is the end last typed into. */
	focus: End | null;
	/** The same for multi mode's rows. */
	focusedUnit: string | null;
	remark: Remark | null;
	/** What a link held that could not be used. */
	ignored: Ignored | null;
}

const initialState: DeskState = { side: null, focus: null, focusedUnit: null, remark: null, ignored: null };

export const deskSlice = createSlice({
	name: "desk",
	initialState,
	reducers: { deskChanged: (state, { payload }: PayloadAction<Partial<DeskState>>) => ({ ...state, ...payload }) },
	extraReducers: (builder) =>
		builder
			.addCase(settingsChanged, (state, { payload }) => {
				if (payload.priceBasis) state.side = null;
			})
			.addCase(unitAdded, (state, { payload }) => {
				state.focusedUnit = payload;
			})
			.addMatcher(
				isAnyOf(entered, rowTyped, modeChosen, pairChosen, swapped, unitChosen, pinned, unpinned),
				(state) => {
					state.remark = null;
				},
			),
});

export const { deskChanged } = deskSlice.actions;
