import { convert, entryValue, type Exact, reversed, type Side } from "@lira/core";
import { createSelector } from "@reduxjs/toolkit";
import type { AppState } from "../../../store/createStore";
import { selectBook } from "../../Markets/modules/selectors";
import type { End } from "./converterSlice";

export const selectSide = ({ desk, settings }: AppState): Side => desk.side ?? settings.priceBasis;

export const selectFocus = ({ desk, converter }: AppState): End => desk.focus ?? converter.typedEnd;

/** The exact amount at each end. */
export const selectAmounts: (state: AppState) => Record<End, Exact | null> = createSelector(
	[selectBook, selectSide, ({ converter }: AppState) => converter],
	(book, side, { pair, typedEnd, entry }) => {
		const typed = entryValue(entry);
		return typedEnd === "from"
			? { from: typed, to: convert(book, typed, pair, side) }
			: { from: convert(book, typed, reversed(pair), side), to: typed };
	},
);

export const selectFocusedUnit = ({ desk, converter: { units, typedRow } }: AppState): string =>
	[desk.focusedUnit, typedRow.unit].find((unit) => unit !== null && units.includes(unit)) ?? units[0] ?? typedRow.unit;

const selectTypedRowAmount = createSelector(({ converter }: AppState) => converter.typedRow.entry, entryValue);

/** A row's exact amount. Each comes straight from the typed figure, so moving between rows can't make them drift. */
export const selectRowAmount: (state: AppState, unit: string) => Exact | null = createSelector(
	[
		selectTypedRowAmount,
		selectBook,
		selectSide,
		({ converter }: AppState) => converter.typedRow.unit,
		(_state: AppState, unit: string) => unit,
	],
	(typed, book, side, from, to) => (from === to ? typed : convert(book, typed, { from, to }, side)),
);
