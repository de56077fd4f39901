import { createSlice, type PayloadAction, type UnknownAction } from "@reduxjs/toolkit";

export interface Undoable {
	/** What was done, in words. */
	text: string;
	/** Takes it back. Each puts back only its own item, so that later changes stay. */
	restore: UnknownAction[];
}

const initialState: Undoable[] = [];

/** What can still be undone, oldest first. */
export const undoSlice = createSlice({
	name: "undo",
	initialState,
	reducers: {
		undoOffered: (state, { payload }: PayloadAction<Undoable>) => [...state, payload],
		undoUsed: (state) => state.slice(0, -1),
		undoEnded: () => initialState,
	},
});

export const { undoOffered, undoUsed, undoEnded } = undoSlice.actions;
