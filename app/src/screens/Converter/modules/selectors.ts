import {
	type Book,
	convert,
	EMPTY_ENTRY,
	entryValue,
	type Exact,
	type Fee,
	readField,
	reversed,
	type Side,
} from "@lira/core";
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import type { ConverterState, End } from "@/store/converter/converterSlice";
import type { AppState } from "@/store/rootReducer";
import { selectLanguage } from "@/store/settings/settingsSlice";
import { figureOf, type Shown } from "./figureOf";
import { selectConverterBook } from "./rates";

export const selectSide = ({ converterSession, settings }: AppState): Side =>
	converterSession.side ?? settings.priceBasis;

export const selectFocus = ({ converterSession, converter }: AppState): End =>
	converterSession.focus ?? converter.typedEnd;

export const selectConverter = ({ converter }: AppState): ConverterState => converter;

/** The exact amount at each end. */
export const amountsOf = (
	book: Book,
	side: Side,
	{ pair, typedEnd, entry }: ConverterState,
): Record<End, Exact | null> => {
	const typed = entryValue(entry);
	return typedEnd === "from"
		? { from: typed, to: convert(book, typed, pair, side) }
		: { from: convert(book, typed, reversed(pair), side), to: typed };
};

export const selectAmounts: (state: AppState) => Record<End, Exact | null> = createSelector(
	[selectConverterBook, selectSide, selectConverter],
	amountsOf,
);

/** What each end shows. */
export const selectFigures: (state: AppState) => Record<End, Shown> = createSelector(
	[selectAmounts, selectLanguage, selectConverter],
	(amounts, language, { pair, typedEnd, entry }) => {
		const shownAt = (end: End): Shown => figureOf(end === typedEnd ? entry : null, amounts[end], pair[end], language);
		return { from: shownAt("from"), to: shownAt("to") };
	},
);

export const selectFocusedUnit = ({ converterSession, converter: { units, typedRow } }: AppState): string =>
	[converterSession.focusedUnit, typedRow.unit].find((unit) => unit !== null && units.includes(unit)) ??
	units[0] ??
	typedRow.unit;

/** Rows never follow a unit that isn't among them. */
export const selectTypedRow = createSelector(
	[({ converter }: AppState) => converter.typedRow, ({ converter }: AppState) => converter.units],
	(typedRow, units) =>
		units.includes(typedRow.unit) ? typedRow : { unit: units[0] ?? typedRow.unit, entry: EMPTY_ENTRY },
);

interface Row extends Shown {
	amount: Exact | null;
}

/**
 * Gives a row's exact amount and what it shows, worked out when first asked for. Each comes straight from the typed
 * figure, so moving between rows can't make them drift.
 */
const selectRows = createSelector(
	[selectTypedRow, selectConverterBook, selectSide, selectLanguage],
	({ unit: from, entry }, book, side, language) => {
		const typed = entryValue(entry);
		return weakMapMemoize((to: string): Row => {
			const amount = from === to ? typed : convert(book, typed, { from, to }, side);
			return { amount, ...figureOf(from === to ? entry : null, amount, to, language) };
		});
	},
);

export const selectRow = (state: AppState, unit: string): Row => selectRows(state)(unit);

export const selectFee = createSelector(
	({ converter }: AppState) => converter.fee,
	({ percent, isTax }): Fee | null => {
		const { value } = readField(percent, "positive");
		return value && Number(value) < 100 ? { percent: value, isTax } : null;
	},
);
