import { type GoldLine, type GoldList, NO_AMOUNT, type Side, type TypedAmount } from "@lira/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { patched, withItem, without } from "@/modules/collections/lists";
import { backupMerged } from "../backup/backupMerged";
import { settingsChanged } from "../settings/settingsSlice";
import { FIRST_LIST, GOLD_DEFAULTS, type GoldForm, type GoldState } from "./goldFormat";

export type OfferField = "jewelryOffer" | "coinsOffer" | "listOffer" | "tradeOffer";

/** An offer was made for one item, and goes when that changes. */
const OFFER_FOR: Partial<Record<keyof GoldForm, OfferField>> = {
	karat: "jewelryOffer",
	grams: "jewelryOffer",
	stones: "jewelryOffer",
	coin: "coinsOffer",
	count: "coinsOffer",
	listId: "listOffer",
};
const NO_OFFERS = { jewelryOffer: NO_AMOUNT, coinsOffer: NO_AMOUNT, listOffer: NO_AMOUNT };

const changeLines = (state: GoldState, listId: string, change: (lines: GoldLine[]) => GoldLine[]): void => {
	const traded = [state.given, state.taken].find(({ id }) => id === listId);
	// The first list stands in when all have been removed.
	if (!traded && !state.lists.some(({ id }) => id === listId)) state.lists.push({ ...FIRST_LIST, id: listId });
	const list = traded ?? state.lists.find(({ id }) => id === listId);
	if (list) list.lines = change(list.lines);
	Object.assign(state.form, traded ? { tradeOffer: NO_AMOUNT, tradeSide: null } : { listOffer: NO_AMOUNT });
};

export const goldSlice = createSlice({
	name: "gold",
	initialState: GOLD_DEFAULTS,
	reducers: {
		formChanged({ form }, { payload }: PayloadAction<Partial<GoldForm>>) {
			for (const field of Object.keys(payload) as (keyof GoldForm)[]) {
				const offer = OFFER_FOR[field];
				if (offer && form[offer].text && !shallowEqual(form[field], payload[field])) form[offer] = NO_AMOUNT;
			}
			Object.assign(form, payload);
		},
		sideChosen(state, { payload }: PayloadAction<Side>) {
			state.side = payload;
			Object.assign(state.form, NO_OFFERS);
		},
		offerTyped(
			{ form },
			{ payload: { field, offer, side } }: PayloadAction<{ field: OfferField; offer: TypedAmount; side: Side }>,
		) {
			Object.assign(form, side !== form.offerSide && NO_OFFERS, { [field]: offer, offerSide: side });
		},
		lineSaved: (
			state,
			{ payload: { listId, line, at } }: PayloadAction<{ listId: string; line: GoldLine; at?: number }>,
		) => changeLines(state, listId, (lines) => withItem(lines, line, at)),
		lineRemoved: (state, { payload: { listId, id } }: PayloadAction<{ listId: string; id: string }>) =>
			changeLines(state, listId, (lines) => lines.filter((line) => line.id !== id)),
		listSaved(state, { payload: { list, at } }: PayloadAction<{ list: GoldList; at?: number }>) {
			state.lists = withItem(state.lists, list, at);
		},
		listRemoved(state, { payload: id }: PayloadAction<string>) {
			state.lists = state.lists.filter((list) => list.id !== id);
			if (id === state.form.listId) state.form.listOffer = NO_AMOUNT;
		},
	},
	extraReducers: (builder) =>
		builder
			.addCase(backupMerged, (state, { payload: { added, removed } }) => {
				for (const { id, lines, isWhole } of removed.lists) {
					changeLines(state, id, (own) => without(own, lines));
					if (isWhole) state.lists = state.lists.filter((list) => list.id !== id || list.lines.length > 0);
				}
				for (const { id, name, lines, isWhole } of added.lists) {
					if (isWhole) state.lists = withItem(state.lists, { id, name, lines: [] });
					changeLines(state, id, (own) => patched(own, lines, []));
				}
			})
			.addCase(settingsChanged, (state, { payload }) => {
				if (!payload.priceBasis) return;
				delete state.side;
				Object.assign(state.form, NO_OFFERS);
			}),
});

export const { formChanged, sideChosen, offerTyped, lineSaved, lineRemoved, listSaved, listRemoved } =
	goldSlice.actions;
