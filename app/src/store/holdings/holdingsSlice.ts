import { type Holding, holdingSchema } from "@lira/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import { patched, withItem } from "@/modules/collections/lists";
import { backupMerged } from "../backup/backupMerged";
import type { StoredFormat } from "../persistence/storedFormat";

const schema = z.object({
	items: z.array(holdingSchema),
	/** There has been a backup, or the user has closed the note that says there hasn't. */
	knowsOfBackup: z.optional(z.boolean()),
});
type HoldingsState = z.infer<typeof schema>;

export const holdingsFormat: StoredFormat<HoldingsState> = { key: "holdings", schema, migrations: [] };

const initialState: HoldingsState = { items: [] };

export const holdingsSlice = createSlice({
	name: "holdings",
	initialState,
	reducers: {
		holdingSaved(state, { payload }: PayloadAction<Holding>) {
			state.items = withItem(state.items, payload);
		},
		holdingDeleted(state, { payload }: PayloadAction<string>) {
			state.items = state.items.filter(({ id }) => id !== payload);
		},
		holdingRestored(state, { payload: { holding, at } }: PayloadAction<{ holding: Holding; at: number }>) {
			state.items = withItem(state.items, holding, at);
		},
		backupNoted(state) {
			state.knowsOfBackup = true;
		},
	},
	extraReducers: (builder) =>
		builder.addCase(backupMerged, (state, { payload: { added, removed } }) => {
			state.items = patched(state.items, added.holdings, removed.holdings);
			if (added.holdings.length > 0) state.knowsOfBackup = true;
		}),
});

export const { holdingSaved, holdingDeleted, holdingRestored, backupNoted } = holdingsSlice.actions;
