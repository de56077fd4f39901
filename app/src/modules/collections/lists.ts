/** The list with one item moved by `step` places. A move past either end changes nothing. */
export const moved = <Item>(items: readonly Item[], from: number, step: number): Item[] => {
	const rest = items.filter((_, at) => at !== from);
	const to = Math.max(0, from + step);
	return [...rest.slice(0, to), ...items.slice(from, from + 1).filter(() => from >= 0), ...rest.slice(to)];
};

export const inserted = <Item>(items: readonly Item[], at: number, item: Item): Item[] => [
	...items.slice(0, at),
	item,
	...items.slice(at),
];

/** The list with this item in place of the one with its id. A new one goes at `at`, or last. */
export const withItem = <Item extends { id: string }>(
	items: readonly Item[],
	item: Item,
	at: number = items.length,
): Item[] =>
	items.some(({ id }) => id === item.id)
		? items.map((each) => (each.id === item.id ? item : each))
		: inserted(items, at, item);

/** The items whose ids are not among the others'. */
export const without = <Item extends { id: string }>(items: readonly Item[], others: readonly Item[]): Item[] => {
	const ids = new Set(others.map(({ id }) => id));
	return items.filter(({ id }) => !ids.has(id));
};

/** The list with some items added and others removed. No id is in it twice. */
export const patched = <Item extends { id: string }>(
	items: readonly Item[],
	added: readonly Item[],
	removed: readonly Item[],
): Item[] => [...new Map([...without(items, removed), ...added].map((item) => [item.id, item])).values()];
