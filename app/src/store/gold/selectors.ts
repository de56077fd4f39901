import { type GoldList, LIST_LIMITS, NO_AMOUNT, type Side, type TypedAmount } from "@lira/core";
import type { AppState } from "@/store/rootReducer";
import { FIRST_LIST, type GoldState } from "./goldFormat";
import type { OfferField } from "./goldSlice";

/** A user who is selling gets the buy price, and one who is buying pays the sell price. */
export const selectGoldSide = ({ gold, settings }: AppState): Side => gold.side ?? settings.priceBasis;

/** An offer that was typed on the other side, before a restart, is not judged on this one. */
export const selectOffer = (state: AppState, field: OfferField): TypedAmount => {
	const { form } = state.gold;
	const applies = field === "tradeOffer" || (form.offerSide ?? state.settings.priceBasis) === selectGoldSide(state);
	return applies ? form[field] : NO_AMOUNT;
};

export const selectOpenList = ({ gold: { lists, form } }: AppState): GoldList =>
	lists.find(({ id }) => id === form.listId) ?? lists[0] ?? FIRST_LIST;

/** The named lists, and the two sides of the trade-in. */
export const listsOf = ({ gold }: { gold: GoldState }): GoldList[] => [...gold.lists, gold.given, gold.taken];

export const countLines = (lists: readonly GoldList[]): number =>
	lists.reduce((count, { lines }) => count + lines.length, 0);

/** The limit that keeps this list from taking another line. */
export const selectListLimit = (state: AppState, list: GoldList): "lines" | "linesInAll" | null => {
	if (list.lines.length >= LIST_LIMITS.lines) return "lines";
	return countLines(listsOf(state)) >= LIST_LIMITS.linesInAll ? "linesInAll" : null;
};
