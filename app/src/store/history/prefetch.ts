import { DAY, HOUR, istanbulDate, pairLegs, RANGES } from "@lira/core";
import { isAnyOf } from "@reduxjs/toolkit";
import { pinned } from "../converter/converterSlice";
import { selectFavorites, starred } from "../favorites/favoritesSlice";
import { listen } from "../listen";
import { callEnded } from "../prices/connectionSlice";
import { selectIsSample, selectNow } from "../prices/selectors";
import type { AppState } from "../rootReducer";
import { selectSummaryCards } from "../settings/summaryCards";
import type { AppDispatch } from "../types";
import { type ChartKey, historyApi } from "./historyApi";
import { selectChart } from "./selectors";

/** Fewer than are saved, which leaves room for those that the user opens. */
const MAX_KEPT_AHEAD = 64;
/** With the prices, this keeps an open app under 300 KB an hour. What doesn't fit waits for the next hour. */
const POINTS_AN_HOUR = 8500;
/** The part of that which is held back for the day's chart of a new favorite or pair. */
const POINTS_IN_RESERVE = 2500;
/** What a reply's headers weigh, in points. */
const POINTS_A_CALL = 25;

interface Wanted extends ChartKey {
	goodFor: number;
}

/** The charts of the summary, the pairs and the favorites, the most needed first. */
const selectWanted = (state: AppState): Wanted[] => {
	const sample = selectIsSample(state);
	const cards = selectSummaryCards(state);
	const codes = [...new Set([...cards, ...state.converter.chips.flatMap(pairLegs), ...selectFavorites(state)])];
	return RANGES.flatMap((range) =>
		codes.map((code) => ({
			code,
			range,
			sample,
			goodFor: range !== "1D" ? DAY : cards.includes(code) ? HOUR : 6 * HOUR,
		})),
	).slice(0, MAX_KEPT_AHEAD);
};

const selectNextChart = (state: AppState): ChartKey | undefined => {
	const charts = selectWanted(state).map(({ goodFor, ...key }) => {
		const chart = selectChart(state, key);
		const age = chart ? Math.abs(selectNow(state) - chart.loadedAt) : Infinity;
		return { key, goodFor, age, cost: age < HOUR ? (chart?.points.length ?? 0) + POINTS_A_CALL : 0 };
	});
	const due = charts.filter(({ age, goodFor }) => age >= goodFor);
	const onScreen = due.find(({ goodFor }) => goodFor === HOUR);
	if (onScreen) return onScreen.key;
	const missing = due.find(({ age }) => age === Infinity);
	const allowed = POINTS_AN_HOUR - (missing?.key.range === "1D" ? 0 : POINTS_IN_RESERVE);
	return charts.reduce((spent, { cost }) => spent + cost, 0) < allowed ? (missing ?? due[0])?.key : undefined;
};

/** While the server answers, fetches what should open offline: charts, and the latest bulletin. Returns what stops it. */
export const startPrefetching = (dispatch: AppDispatch): (() => void) =>
	dispatch(
		listen({
			predicate: (action, state, before) =>
				isAnyOf(callEnded, starred, pinned)(action) || state.settings.summaryCards !== before.settings.summaryCards,
			async effect(_action, { getState, cancelActiveListeners, pause }) {
				cancelActiveListeners();
				if (getState().connection.outcome !== "ok") return;
				const bulletin = {
					date: istanbulDate(selectNow(getState())),
					source: "bank",
					sample: selectIsSample(getState()),
				} as const;
				void dispatch(historyApi.endpoints.rates.initiate(bulletin, { subscribe: false }));

				// One at a time, so that they never hold up what the user asks for.
				for (let left = MAX_KEPT_AHEAD; left > 0; left--) {
					const key = selectNextChart(getState());
					if (!key) return;
					const load = dispatch(historyApi.endpoints.chart.initiate(key, { subscribe: false, forceRefetch: true }));
					if (!(await pause(load)).isSuccess) return;
				}
			},
		}),
	);
