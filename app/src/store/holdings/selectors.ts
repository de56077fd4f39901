import { type Holding, type Portfolio, portfolioOf } from "@lira/core";
import { createSelector } from "@reduxjs/toolkit";
import { selectBook } from "@/store/prices/selectors";
import type { AppState } from "@/store/rootReducer";

export const selectHoldings = ({ holdings }: AppState): Holding[] => holdings.items;

export const selectPortfolio: (state: AppState) => Portfolio = createSelector(
	[selectBook, selectHoldings],
	portfolioOf,
);
