import { type Book, istanbulDate, istanbulStartOf, legsOf, quotesBehind, toBook, toIso } from "@lira/core";
import { createSelector } from "@reduxjs/toolkit";
import { historyApi, type LoadedRates, type RatesKey } from "@/store/history/historyApi";
import { selectBook, selectIsSample, selectNow } from "@/store/prices/selectors";
import type { AppState } from "@/store/rootReducer";

/** Which day's rates the converter uses. Null for the live prices. */
export const selectRatesKey = createSelector(
	[
		({ converterSession }: AppState) => converterSession.date,
		({ converterSession }: AppState) => converterSession.source,
		(state: AppState) => istanbulDate(selectNow(state)),
		selectIsSample,
	],
	(chosen, source, today, sample): RatesKey | null => {
		const date = chosen ?? today;
		return source === "market" && date === today ? null : { date, source, sample };
	},
);

const selectCached = (state: AppState, key: RatesKey): LoadedRates | undefined =>
	historyApi.endpoints.rates.select(key)(state).data;

/** Without a signal, the newest saved bulletin stands in for today's. The screen names its date. */
export const selectDayRates = (state: AppState): LoadedRates | undefined => {
	const key = selectRatesKey(state);
	if (!key) return undefined;
	const own = selectCached(state, key);
	if (own || key.date !== istanbulDate(selectNow(state))) return own;
	return historyApi.util
		.selectCachedArgsForQuery(state, "rates")
		.filter(({ source, sample }) => source === key.source && sample === key.sample)
		.sort((one, other) => (one.date < other.date ? 1 : -1))
		.map((each) => selectCached(state, each))
		.find((each) => each?.rates.length);
};

const selectDayBook = createSelector(selectDayRates, (day) =>
	toBook(
		day?.rates.map(({ code, buy, sell, date }) => ({
			code,
			buy,
			sell,
			prevClose: null,
			changePct: null,
			updatedAt: toIso(istanbulStartOf(date)),
		})) ?? [],
	),
);

/** The prices that every figure in the converter comes from. */
export const selectConverterBook = (state: AppState): Book =>
	selectRatesKey(state) ? selectDayBook(state) : selectBook(state);

/** The days that the rates behind these units are from, oldest first. */
export const selectRateDays = (state: AppState, units: readonly string[]): string[] =>
	[
		...new Set(quotesBehind(selectDayBook(state), units).map(({ updatedAt }) => istanbulDate(Date.parse(updatedAt)))),
	].sort();

export const selectUnpriced = (state: AppState, units: readonly string[]): string[] =>
	[...new Set(units.flatMap(legsOf))].filter((code) => !selectConverterBook(state)[code]);
