import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { type CallOutcome, NO_CALL_YET } from "./connection";

export const connectionSlice = createSlice({
	name: "connection",
	initialState: NO_CALL_YET,
	reducers: {
		refreshShown(state, { payload }: PayloadAction<boolean>) {
			state.refreshing = payload;
		},
		callEnded(state, { payload: { outcome, now } }: PayloadAction<{ outcome: CallOutcome; now: number }>) {
			const isSilent = outcome === "timeout" || outcome === "unreachable";
			state.outcome = isSilent && !state.hasNetwork ? "noNetwork" : outcome;
			state.now = now;
			if (outcome === "ok") state.checkedAt = now;
		},
		networkChanged(state, { payload: hasNetwork }: PayloadAction<boolean>) {
			state.hasNetwork = hasNetwork;
			if (!hasNetwork) state.outcome = "noNetwork";
		},
		timePassed(state, { payload }: PayloadAction<number>) {
			state.now = payload;
		},
	},
});

export const { refreshShown, callEnded, networkChanged, timePassed } = connectionSlice.actions;
