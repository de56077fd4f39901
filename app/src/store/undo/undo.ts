import type { UnknownAction } from "@reduxjs/toolkit";
import type { Thunk } from "@/store/types";
import { undoOffered, undoUsed } from "./undoSlice";

/** The one way to remove something. */
export const withUndo =
	(text: string, action: UnknownAction, ...restore: UnknownAction[]): Thunk =>
	(dispatch) => {
		dispatch(action);
		dispatch(undoOffered({ text, restore }));
	};

export const undoLatest = (): Thunk => (dispatch, getState) => {
	for (const action of getState().undo.at(-1)?.restore ?? []) dispatch(action);
	dispatch(undoUsed());
};
