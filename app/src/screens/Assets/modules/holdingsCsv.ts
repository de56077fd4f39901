import { csvNumber, positionOf, writeCsv } from "@lira/core";
import { priceNotes } from "@/components/prices/priceNotes";
import type { I18n } from "@/modules/i18n/useI18n";
import { selectHoldings, selectPortfolio } from "@/store/holdings/selectors";
import { selectBook, selectIsSample } from "@/store/prices/selectors";
import type { Thunk } from "@/store/types";
import { quantityUnit } from "./quantityUnit";

const COLUMNS = ["name", "quantity", "unit", "cost", "value", "profit", "date", "note"] as const;

export const holdingsAsCsv =
	(i18n: I18n): Thunk<string> =>
	(_dispatch, getState) => {
		const { t, name } = i18n;
		const state = getState();
		const [book, holdings, total] = [selectBook(state), selectHoldings(state), selectPortfolio(state)];
		const notes = [
			...(total.unpriced.length > 0 ? [t("assets.leavesOut", { names: total.unpriced.map(name).join(", ") })] : []),
			...priceNotes(
				book,
				total.allocation.map(({ code }) => code),
				selectIsSample(state),
				i18n,
			),
		];
		return writeCsv([
			COLUMNS.map((column) => t(`assets.columns.${column}`)),
			...holdings.map((holding) => {
				const { code, acquiredAt, note } = holding;
				const { quantity, averageCost, value, profit } = positionOf(book, [holding]);
				return [
					name(code),
					csvNumber(quantity, 8),
					quantityUnit(code, i18n),
					csvNumber(averageCost, 8),
					csvNumber(value, 2),
					csvNumber(profit, 2),
					acquiredAt,
					note,
				];
			}),
			[],
			[t("gold.inAll"), null, null, null, csvNumber(total.value, 2), csvNumber(total.profit, 2)],
			...notes.map((note) => [note]),
		]);
	};
