import { convert, Exact, formatAmount, type Language, limitProblem, readField, roundAmount } from "@lira/core";
import { createSelector } from "@reduxjs/toolkit";
import type { AppState } from "../../../store/createStore";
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
				return [
					unit,
					{
						text: formatAmount(result, unit, language),
						editable: result !== null && !limitProblem(roundAmount(result, unit)),
					},
				];
			}),
		);
	},
);
