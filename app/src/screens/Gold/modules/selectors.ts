import { budgetGrams, Exact, formatAmount, goldValue, readField } from "@lira/core";
import { createSelector } from "@reduxjs/toolkit";
import type { GoldForm } from "@/store/gold/goldFormat";
import { selectGoldSide } from "@/store/gold/selectors";
import { selectBook } from "@/store/prices/selectors";
import { selectLanguage } from "@/store/settings/settingsSlice";
import type { Select } from "@/store/types";
import { lotIn } from "./items";

const selectForm: Select<GoldForm> = ({ gold }) => gold.form;

/** What the jewelry or the coins in the form are worth in lira. */
export const selectWorthFigure: Select<string> = createSelector(
	[selectForm, selectBook, selectGoldSide, selectLanguage],
	(form, book, side, language) => {
		const lot = lotIn(form);
		return formatAmount(lot && goldValue(book, lot, side), "TRY", language);
	},
);

/** The grams that the budget buys. */
export const selectBudgetFigure: Select<string> = createSelector(
	[selectForm, selectBook, selectLanguage],
	(form, book, language) => {
		const budget = readField(form.budget, "positive").value;
		return formatAmount(budget ? budgetGrams(book, Exact.of(budget)) : null, "GRA", language, "down");
	},
);
