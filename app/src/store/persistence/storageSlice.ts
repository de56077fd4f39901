import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { StoredKey } from "./keys";

export type StorageProblem = "slow" | "damaged" | "unreadable" | "newer" | "unsaved";

const initialState: Partial<Record<StoredKey, StorageProblem>> = {};

export const storageSlice = createSlice({
	name: "storage",
	initialState,
	reducers: {
		problemChanged(
			state,
			{ payload: { key, problem } }: PayloadAction<{ key: StoredKey; problem: StorageProblem | null }>,
		) {
			if (problem) state[key] = problem;
			else delete state[key];
		},
	},
});

export const { problemChanged } = storageSlice.actions;
