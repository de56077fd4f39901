import { type Histories, historySchema, type PricePoint, type Range, toIso } from "@lira/core";
import { useEffect, useState } from "react";
import { callServer } from "../../../modules/api";
import { useInFront } from "../../../modules/inFront";
import { type Thunk, useAppDispatch, useAppSelector } from "../../../store/hooks";
import { ageSince, selectIsSample, selectNow } from "../../Markets/modules/selectors";
import { chartLoaded, type SavedChart } from "./chartsSlice";

export interface HistoryLoad {
	histories: Histories;
	/** Every code has a history, be it a saved one. */
	complete: boolean;
	failed: boolean;
	/** Of the oldest history. */
	age: number;
	retry: () => void;
}

const loadHistory =
	(code: string, range: Range): Thunk<Promise<boolean>> =>
	async (dispatch, getState) => {
		const reply = await callServer(getState().device.installId, "/history", { params: { code, range } });
		const points =
			typeof reply !== "string" && reply.status === 200 ? historySchema.safeParse(reply.data).data : undefined;
		if (!points) return false;
		const state = getState();
		dispatch(
			chartLoaded({
				code,
				range,
				sample: selectIsSample(state),
				loadedAt: selectNow(state),
				times: points.map(({ ts }) => Date.parse(ts)),
				closes: points.map(({ close }) => close),
			}),
		);
		return true;
	};

const pointsOf = ({ code, times, closes }: SavedChart): PricePoint[] =>
	closes.map((close, at) => ({ code, close, ts: toIso(times[at] ?? 0) }));

/** Loads histories, and again with each refresh of the prices. Until they come, or if they don't, it gives the saved ones. */
export const useHistories = (codes: readonly string[], range: Range): HistoryLoad => {
	const dispatch = useAppDispatch();
	const inFront = useInFront();
	const sample = useAppSelector(selectIsSample);
	const checkedAt = useAppSelector(({ connection }) => connection.checkedAt);
	const items = useAppSelector(({ charts }) => charts.items);
	const wanted = [...new Set(codes)].join();
	const [tries, setTries] = useState(0);
	const [failure, setFailure] = useState<string | null>(null);
	const attempt = `${wanted} ${range} ${tries}`;

	useEffect(() => {
		if (!inFront) return undefined;
		let isCurrent = true;
		void Promise.all(wanted.split(",").map((code) => dispatch(loadHistory(code, range)))).then((loaded) => {
			if (isCurrent) setFailure(loaded.includes(false) ? attempt : null);
		});
		return () => {
			isCurrent = false;
		};
	}, [attempt, checkedAt, dispatch, inFront, range, wanted]);

	const charts = items.filter(
		(chart) => chart.range === range && chart.sample === sample && codes.includes(chart.code),
	);
	const age = useAppSelector((state) => Math.max(0, ...charts.map(({ loadedAt }) => ageSince(state, loadedAt))));

	return {
		histories: Object.fromEntries(charts.map((chart) => [chart.code, pointsOf(chart)])),
		complete: codes.every((code) => charts.some((chart) => chart.code === code)),
		failed: failure === attempt,
		age,
		retry: () => setTries(tries + 1),
	};
};
