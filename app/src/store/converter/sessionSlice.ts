import type { AmountProblem, DealSide, FoundAmount, KeyRefusal, Pair, RateSource, Side, TypedAmount } from "@lira/core";
import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import { settingsChanged } from "@/store/settings/settingsSlice";
import { converterSlice, type End, entered, rowTyped, unitAdded } from "./converterSlice";

/** What the converter has to tell about the last thing done. */
export type Remark =
	| { kind: "keyRefused"; problem: KeyRefusal }
	| { kind: "pasteRefused"; text: string; problem: AmountProblem }
	| { kind: "twoReadings"; value: string; other: string }
	| { kind: "severalAmounts"; amounts: FoundAmount[] }
	| { kind: "copied"; text: string }
	| { kind: "nothingToPaste" | "notCopied" | "pinsFull" };

export interface Ignored {
	codes: string[];
	/** A unit that was given for both ends. */
	repeated: string | null;
	amount: string | null;
	date: string | null;
	source: string | null;
}

/** The part of the converter's state that doesn't outlast the app. */
interface SessionState {
	/** Null follows the price basis in Settings. */
	side: Side | null;
	/** The end that the next key goes to. Null is the end last typed into. */
	focus: End | null;
	/** The same for multi mode's rows. */
	focusedUnit: string | null;
	/** Whether a digit begins a new amount, as it does after anything but typing. */
	afresh: boolean;
	remark: Remark | null;
	/** The rate last offered. */
	offer: { board: Pair; side: DealSide | null; rate: TypedAmount } | null;
	/** Null is today. */
	date: string | null;
	source: RateSource;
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
	date: null,
	source: "market",
	ignored: null,
};

export const sessionSlice = createSlice({
	name: "converterSession",
	initialState,
	reducers: {
		sessionChanged: (state, { payload }: PayloadAction<Partial<SessionState>>) => ({
			...state,
			afresh: true,
			...payload,
		}),
		/** It follows a key, so typing goes on. */
		remarked: (state, { payload }: PayloadAction<Remark>) => ({ ...state, remark: payload }),
	},
	extraReducers: (builder) =>
		builder
			.addCase(settingsChanged, (state, { payload }) => {
				if (payload.priceBasis) state.side = null;
			})
			.addCase(unitAdded, (state, { payload }) => {
				state.focusedUnit = payload;
			})
			.addMatcher(
				({ type }) => type.startsWith(`${converterSlice.name}/`),
				(state, action) => {
					state.afresh = !isAnyOf(entered, rowTyped)(action);
					state.remark = null;
				},
			),
});

export const { sessionChanged, remarked } = sessionSlice.actions;
