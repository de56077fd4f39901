import type { PricePoint, Range } from "@lira/core";
import { useIsFocused } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useEffect } from "react";
import { historyApi } from "@/store/history/historyApi";
import { useAppSelector } from "@/store/hooks";
import { ageSince, selectHasPrices, selectIsSample } from "@/store/prices/selectors";

export interface HistoryLoad {
	/** The saved ones until new ones come, or if they don't. Undefined without either. */
	points: readonly PricePoint[] | undefined;
	failed: boolean;
	age: number;
	/** When they were loaded, on the server's clock. */
	loadedAt: number;
	sample: boolean;
	retry: () => void;
}

/** Loads a history, and again with each refresh of the prices while its screen is in front. Without a code it loads nothing. */
export const useHistory = (code: string | undefined, range: Range): HistoryLoad => {
	const isFocused = useIsFocused();
	const sample = useAppSelector(selectIsSample);
	const checkedAt = useAppSelector(({ connection }) => connection.checkedAt);
	const hasPrices = useAppSelector(selectHasPrices);
	const { currentData, isError, refetch } = historyApi.useChartQuery(code ? { code, range, sample } : skipToken);
	// The server has changed between sample and real prices, and the next refresh will say so.
	const isOtherKind = hasPrices && currentData !== undefined && currentData.sample !== sample;
	const chart = isOtherKind ? undefined : currentData;
	const age = useAppSelector((state) => (chart ? ageSince(state, chart.loadedAt) : 0));

	useEffect(() => {
		if (isFocused && code) void refetch();
	}, [checkedAt, code, isFocused, range, refetch, sample]);

	return {
		points: chart?.points,
		failed: isError || isOtherKind,
		age,
		loadedAt: chart?.loadedAt ?? 0,
		sample: chart?.sample ?? sample,
		retry: () => void (code && refetch()),
	};
};
