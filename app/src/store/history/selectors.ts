import type { AppState } from "../rootReducer";
import { type Chart, type ChartKey, historyApi } from "./historyApi";

export const selectChart = (state: AppState, { code, range, sample }: ChartKey): Chart | undefined =>
	historyApi.endpoints.chart.select({ code, range, sample })(state).data;
