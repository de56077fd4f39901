import type { Thunk } from "@/store/types";
import { withUndo } from "@/store/undo/undo";
import { favoriteRestored, selectFavorites, unstarred } from "./favoritesSlice";

export const unstar =
	(code: string, text: string): Thunk =>
	(dispatch, getState) =>
		dispatch(
			withUndo(text, unstarred(code), favoriteRestored({ at: selectFavorites(getState()).indexOf(code), code })),
		);
