import { istanbulDate } from "@lira/core";
import { addListener } from "@reduxjs/toolkit";
import { callEnded } from "@/store/prices/connectionSlice";
import { selectIsSample, selectNow } from "@/store/prices/selectors";
import type { AppDispatch, Thunk } from "@/store/types";
import { historyApi } from "./historyApi";

/** Keeps the latest bulletin ahead of need, so that it opens offline. */
const prefetch = (): Thunk => (dispatch, getState) => {
	const state = getState();
	const key = { date: istanbulDate(selectNow(state)), source: "bank", sample: selectIsSample(state) } as const;
	void dispatch(historyApi.endpoints.rates.initiate(key, { subscribe: false }));
};

/** Runs after each successful refresh. Returns what stops it. */
export const startPrefetching = (dispatch: AppDispatch): (() => void) =>
	dispatch(
		addListener({
			actionCreator: callEnded,
			effect: ({ payload }) => void (payload.outcome === "ok" && dispatch(prefetch())),
		}),
	);
