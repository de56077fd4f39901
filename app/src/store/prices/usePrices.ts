import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "@/store/hooks";
import type { PriceState } from "./selectors";

/** Selects plain facts about the prices. It runs only when they or the time change, and not on each key that is typed. */
export const usePrices = <Facts>(select: (state: PriceState) => Facts): Facts => {
	const selector = useMemo(
		() =>
			createSelector(
				[({ snapshot }: PriceState) => snapshot, ({ connection }: PriceState) => connection],
				(snapshot, connection) => select({ snapshot, connection }),
				{ memoize: lruMemoize, argsMemoize: lruMemoize },
			),
		[select],
	);
	return useAppSelector(selector, shallowEqual);
};
