import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { NetworkFailure } from "@/modules/api/callServer";

export type CallOutcome = "ok" | NetworkFailure | "noNetwork" | "serverError" | "notPrices" | "olderReply";

interface ConnectionState {
	/** How the latest call for prices ended. Null until one has. */
	outcome: CallOutcome | null;
	refreshing: boolean;
	hasNetwork: boolean;
	/** The server's time at the latest call that succeeded. */
	checkedAt: number | null;
	/** The server's time, moved on every few seconds. Null until the saved clock has been read. */
	now: number | null;
}

const initialState: ConnectionState = {
	outcome: null,
	refreshing: false,
	hasNetwork: true,
	checkedAt: null,
	now: null,
};

export const connectionSlice = createSlice({
	name: "connection",
	initialState,
	reducers: {
		refreshShown(state, { payload }: PayloadAction<boolean>) {
			state.refreshing = payload;
		},
		callEnded(state, { payload: { outcome, now } }: PayloadAction<{ outcome: CallOutcome; now: number }>) {
			const gotNoReply = outcome === "timeout" || outcome === "unreachable";
			state.outcome = gotNoReply && !state.hasNetwork ? "noNetwork" : outcome;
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
