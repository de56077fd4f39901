import { type Holding, holdingSchema } from "@lira/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import type { StoredFormat } from "@/store/persistence/storedFormat";

const schema = z.object({ items: z.array(holdingSchema) });

interface HoldingsState extends z.infer<typeof schema> {
	/** The latest one deleted, and where it stood. It is not stored. */
	undo?: { holding: Holding; at: number };
}

export const holdingsFormat: StoredFormat<HoldingsState> = { key: "holdings", schema, migrations: [] };

const initialState: HoldingsState = { items: [] };

export const holdingsSlice = createSlice({
	name: "holdings",
	initialState,
	reducers: {
		// Saving ends the chance to undo, so that undoing can't take the list past its limit.
		holdingSaved: ({ items }, { payload }: PayloadAction<Holding>) => ({
			items: items.some(({ id }) => id === payload.id)
				? items.map((item) => (item.id === payload.id ? payload : item))
				: [...items, payload],
		}),
		holdingDeleted(state, { payload }: PayloadAction<string>) {
			const at = state.items.findIndex(({ id }) => id === payload);
			const [holding] = at < 0 ? [] : state.items.splice(at, 1);
			if (holding) state.undo = { holding, at };
		},
		deletionClosed(state, { payload: { undone } }: PayloadAction<{ undone: boolean }>) {
			if (undone && state.undo) state.items.splice(state.undo.at, 0, state.undo.holding);
			delete state.undo;
		},
	},
});

export const { holdingSaved, holdingDeleted, deletionClosed } = holdingsSlice.actions;
