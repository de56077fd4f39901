import { createSelector } from "@reduxjs/toolkit";
import type { AppState } from "../rootReducer";
import type { Select, Thunk } from "../types";
import { settingsChanged } from "./settingsSlice";

const USUAL_CARDS = ["USD", "EUR", "GRA", "CEYREK"];

export const selectSummaryCards: Select<string[]> = createSelector(
	({ settings }: AppState) => settings.summaryCards,
	(chosen) => USUAL_CARDS.map((usual, at) => chosen[at] ?? usual),
);

/** One that has a card already changes places with this one. */
export const chooseSummaryCard =
	(place: number, code: string): Thunk =>
	(dispatch, getState) => {
		const cards = selectSummaryCards(getState());
		const summaryCards = cards.map((each, at) => (at === place ? code : each === code ? (cards[place] ?? null) : each));
		dispatch(settingsChanged({ summaryCards }));
	};
