import type { AmountProblem, KeyRefusal, Pair, Side, TypedAmount } from "@lira/core";
import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import { settingsChanged } from "@/store/settings/settingsSlice";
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
	/** A unit that was given for both ends. */
	repeated: string | null;
	amount: string | null;
}

/** The part of the converter's state that doesn't outlast the app. */
interface SessionState {
	/** Null follows the price basis in Settings. */
	side: Side | null;
	/** The end that the next key goes to. Null is the end last typed into. */
	focus: End | null;
	/** The same for multi mode's rows. */
	focusedUnit: string | null;
	/** Whether a digit begins a new amount, as it does after a restart, or a tap on a figure or a pair. */
	afresh: boolean;
	remark: Remark | null;
	/** The rate last offered for a pair, as `board` is written. */
	offer: { pair: Pair; board: Pair; rate: TypedAmount } | null;
	/** What a link held that could not be used. */
	ignored: Ignored | null;
}

const initialState: SessionState = {
	side: null,
	focus: null,
	focusedUnit: null,
	afresh: true,
	remark: null,
	offer: null,
	ignored: null,
};

export const sessionSlice = createSlice({
	name: "converterSession",
	initialState,
	reducers: {
		sessionChanged: (state, { payload }: PayloadAction<Partial<SessionState>>) => ({ ...state, ...payload }),
	},
	extraReducers: (builder) =>
		builder
			.addCase(settingsChanged, (state, { payload }) => {
				if (payload.priceBasis) state.side = null;
			})
			.addCase(unitAdded, (state, { payload }) => {
				state.focusedUnit = payload;
			})
			.addCase(pairChosen, (state) => {
				state.afresh = true;
			})
			.addMatcher(isAnyOf(entered, rowTyped), (state) => {
				state.afresh = false;
			})
			.addMatcher(
				isAnyOf(entered, rowTyped, modeChosen, pairChosen, swapped, unitChosen, pinned, unpinned),
				(state) => {
					state.remark = null;
				},
			),
});

export const { sessionChanged } = sessionSlice.actions;
