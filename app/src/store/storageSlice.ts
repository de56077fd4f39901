import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { StoredKey } from "./keys";

export type StorageTrouble = "slow" | "unreadable" | "newer" | "unsaved";

const initialState: Partial<Record<StoredKey, StorageTrouble>> = {};

export const storageSlice = createSlice({
	name: "storage",
	initialState,
	reducers: {
		troubleChanged(
			state,
			{ payload: { key, trouble } }: PayloadAction<{ key: StoredKey; trouble: StorageTrouble | null }>,
		) {
			if (trouble) state[key] = trouble;
			else delete state[key];
		},
	},
});

export const { troubleChanged } = storageSlice.actions;
