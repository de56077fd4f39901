import { dayRatesSchema, RANGES, toIso } from "@lira/core";
import { addListener, isAnyOf } from "@reduxjs/toolkit";
import { REHYDRATE } from "redux-persist";
import * as z from "zod/mini";
import type { StoredFormat } from "@/store/persistence/storedFormat";
import type { Vault } from "@/store/persistence/vault";
import type { AppStore } from "@/store/types";
import { type Chart, type ChartKey, historyApi, type LoadedRates, type RatesKey } from "./historyApi";
import { selectChart } from "./selectors";

const MAX_CHARTS = 80;
const MAX_DAYS = 40;
const SAVE_AFTER = 200;

const savedChartSchema = z.object({
	code: z.string(),
	range: z.enum(RANGES),
	sample: z.boolean(),
	loadedAt: z.number(),
	// Two lists of numbers take a quarter of the room of a list of points.
	times: z.array(z.number()),
	closes: z.array(z.number()),
	/** Zero where it is the close. */
	highs: z.optional(z.array(z.number())),
	lows: z.optional(z.array(z.number())),
});
type SavedChart = z.infer<typeof savedChartSchema>;

const schema = z.object({
	items: z.array(savedChartSchema),
	days: z.optional(z.array(z.extend(dayRatesSchema, { loadedAt: z.number() }))),
});
type SavedCharts = z.infer<typeof schema>;

export const chartsFormat: StoredFormat<SavedCharts> = { key: "charts", schema, migrations: [] };

const pack = (key: ChartKey, { points, loadedAt, sample }: Chart): SavedChart => ({
	...key,
	sample,
	loadedAt,
	times: points.map(({ ts }) => Date.parse(ts)),
	closes: points.map(({ close }) => close),
	highs: points.map(({ high }) => high ?? 0),
	lows: points.map(({ low }) => low ?? 0),
});

const unpack = ({ code, loadedAt, sample, times, closes, highs, lows }: SavedChart): Chart => ({
	sample,
	loadedAt,
	points: closes.map((close, at) => ({
		code,
		close,
		ts: toIso(times[at] ?? 0),
		high: highs?.[at] || undefined,
		low: lows?.[at] || undefined,
	})),
});

const keyOf = ({ code, range, sample }: ChartKey): ChartKey => ({ code, range, sample });

/** Fills the query cache from the device, and saves its latest entries there. */
export const persistHistory = (store: AppStore, vault: Vault<SavedCharts>): void => {
	const cached = (key: ChartKey): Chart | undefined => selectChart(store.getState(), key);

	const cachedDay = (key: RatesKey): LoadedRates | undefined =>
		historyApi.endpoints.rates.select(key)(store.getState()).data;

	const restore = ({ items, days = [] }: SavedCharts): void => {
		const entries = items
			.filter((saved) => !cached(saved))
			.map((saved) => ({ endpointName: "chart" as const, arg: keyOf(saved), value: unpack(saved) }));
		const dayEntries = days
			.map((value) => ({
				endpointName: "rates" as const,
				arg: { date: value.date, source: value.source, sample: value.sample },
				value,
			}))
			.filter(({ arg }) => !cachedDay(arg));
		store.dispatch(historyApi.util.upsertQueryEntries([...entries, ...dayEntries]));
	};

	const save = (): Promise<void> => {
		const items = historyApi.util
			.selectCachedArgsForQuery(store.getState(), "chart")
			.flatMap((key) => {
				const chart = cached(key);
				return chart ? { key, chart } : [];
			})
			.sort((one, other) => other.chart.loadedAt - one.chart.loadedAt)
			.slice(0, MAX_CHARTS)
			.map(({ key, chart }) => pack(key, chart));
		const days = historyApi.util
			.selectCachedArgsForQuery(store.getState(), "rates")
			.flatMap((key) => cachedDay(key) ?? [])
			.sort((one, other) => other.loadedAt - one.loadedAt)
			.slice(0, MAX_DAYS);
		return vault.write({ items, days });
	};

	store.dispatch(
		addListener({
			predicate: ({ type, key, payload }) => type === REHYDRATE && key === chartsFormat.key && payload !== undefined,
			effect: ({ payload }) => restore(payload as SavedCharts),
		}),
	);
	store.dispatch(
		addListener({
			matcher: isAnyOf(historyApi.endpoints.chart.matchFulfilled, historyApi.endpoints.rates.matchFulfilled),
			// Several often come together, and are written once.
			async effect(_action, { cancelActiveListeners, delay }) {
				cancelActiveListeners();
				await delay(SAVE_AFTER);
				await save();
			},
		}),
	);
	void vault.read().then((payload) => store.dispatch({ type: REHYDRATE, key: chartsFormat.key, payload }));
};
