import { createSelector } from "reselect";
import type { AppState } from "../../../store/createStore";
import type { FavoritesState } from "./favoritesSlice";

export const codesOf = ({ items }: FavoritesState): string[] =>
	[...items].sort((one, other) => one.position - other.position).map(({ code }) => code);

export const selectFavorites: (state: AppState) => string[] = createSelector(
	({ favorites }: AppState) => favorites,
	codesOf,
);
