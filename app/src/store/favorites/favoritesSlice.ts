import { instrumentCodeSchema } from "@lira/core";
import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import { inserted } from "@/modules/collections/lists";
import type { StoredFormat } from "@/store/persistence/storedFormat";
import { backupMerged } from "../backup/backupMerged";

const schema = z.object({ items: z.array(z.object({ code: instrumentCodeSchema, position: z.int() })) });
type FavoritesState = z.infer<typeof schema>;

export const favoritesFormat: StoredFormat<FavoritesState> = { key: "favorites", schema, migrations: [] };

const codesOf = ({ items }: FavoritesState): string[] =>
	[...items].sort((one, other) => one.position - other.position).map(({ code }) => code);

const inOrder = (codes: string[]): FavoritesState => ({
	items: [...new Set(codes)].map((code, position) => ({ code, position })),
});

export const favoritesSlice = createSlice({
	name: "favorites",
	initialState: inOrder([]),
	reducers: {
		starred: (state, { payload }: PayloadAction<string>) => inOrder([...codesOf(state), payload]),
		unstarred: (state, { payload }: PayloadAction<string>) =>
			inOrder(codesOf(state).filter((code) => code !== payload)),
		favoriteRestored: (state, { payload: { at, code } }: PayloadAction<{ at: number; code: string }>) =>
			inOrder(inserted(codesOf(state), at, code)),
		// One that was starred elsewhere in the meantime keeps its place at the end.
		favoritesReordered: (state, { payload }: PayloadAction<string[]>) => inOrder([...payload, ...codesOf(state)]),
	},
	extraReducers: (builder) =>
		builder.addCase(backupMerged, (state, { payload: { added, removed } }) =>
			inOrder([...codesOf(state).filter((code) => !removed.favorites.includes(code)), ...added.favorites]),
		),
});

export const { starred, unstarred, favoriteRestored, favoritesReordered } = favoritesSlice.actions;

export const selectFavorites = createSelector(({ favorites }: { favorites: FavoritesState }) => favorites, codesOf);
