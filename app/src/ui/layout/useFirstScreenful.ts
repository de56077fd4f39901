import { useDeferredValue } from "react";

const SCREENFUL = 10;

/** For a list that mounts all its rows: the first ones open with the screen, and the rest follow. */
export const useFirstScreenful = <Item>(items: readonly Item[]): Item[] =>
	items.slice(0, useDeferredValue(Infinity, SCREENFUL));
