import {
	convert,
	Exact,
	type Language,
	limitProblem,
	NO_FIGURE,
	readField,
	roundAmount,
	writeDecimal,
} from "@lira/core";
import { createSelector } from "@reduxjs/toolkit";
import type { AppState } from "../../../store/createStore";
import type { Thunk } from "../../../store/hooks";
import { selectBook } from "../../Markets/modules/selectors";
import { selectSide } from "./selectors";

export interface PrintedRow {
	text: string;
	/** Within the input limits, so that it can be edited rather than started afresh. */
	editable: boolean;
}

/** What each row shows. All come straight from the typed figure, so moving between rows can't make them drift. */
export const selectPrintedRows: (state: AppState, language: Language) => Record<string, PrintedRow> = createSelector(
	[selectBook, selectSide, ({ converter }: AppState) => converter, (_state: AppState, language: Language) => language],
	(book, side, { units, typedRow }, language) => {
		const typed = readField(typedRow.amount, "any").value;
		const amount = typed === undefined ? null : Exact.of(typed);
		return Object.fromEntries(
			units.map((unit) => {
				const result = convert(book, amount, { from: typedRow.unit, to: unit }, side);
				const digits = result && roundAmount(result, unit);
				return [
					unit,
					{
						text: digits ? writeDecimal(digits, language) : NO_FIGURE,
						editable: digits !== null && !limitProblem(digits),
					},
				];
			}),
		);
	},
);

/** What a tap on a row starts editing: its figure, or nothing if that is past the input limits. */
export const textToEdit =
	(unit: string, language: Language): Thunk<string> =>
	(_dispatch, getState) => {
		const row = selectPrintedRows(getState(), language)[unit];
		return row?.editable ? row.text : "";
	};
