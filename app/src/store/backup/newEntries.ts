import { type GoldList, groupBy, LIST_LIMITS, MAX_ALARMS_KEPT } from "@lira/core";
import { patched, without } from "@/modules/collections/lists";
import { selectFavorites } from "../favorites/favoritesSlice";
import { FIRST_LIST } from "../gold/goldFormat";
import { countLines, listsOf } from "../gold/selectors";
import type { UserData } from "./backupFile";
import type { Entries, ListPart } from "./backupMerged";

/** Android can't read back a stored key of over 2 MB. */
const MAX_KEY_BYTES = 2_000_000;

const isUnused = ({ name, lines }: GoldList): boolean => name === null && lines.length === 0;

const newListParts = (own: GoldList[], saved: GoldList[]): ListPart[] => {
	const homes = new Map(own.flatMap((list) => list.lines.map(({ id }) => [id, list])));
	return saved
		.filter((list) => !isUnused(list))
		.flatMap((list): ListPart[] => {
			const lines = list.lines.filter(({ id }) => !homes.has(id));
			// Every phone's first list has the same id, which therefore doesn't make two of them one list.
			const isTaken = own.some(
				(each) => each.id === FIRST_LIST.id && !isUnused(each) && (each.name === null || each.name !== list.name),
			);
			const id = list.id === FIRST_LIST.id && isTaken ? `${list.id}-${list.lines[0]?.id ?? list.name}` : list.id;
			const home =
				list.lines.map((line) => homes.get(line.id)).find(Boolean) ??
				own.find((each) => each.id === id && !(id === FIRST_LIST.id && isUnused(each)));
			if (!home) return [{ ...list, id, isWhole: true }];
			return lines.length > 0 ? [{ ...home, lines, isWhole: false }] : [];
		});
};

/** What a backup has and the phone lacks. Where both have an entry, the phone's stays as it is. */
export const newEntries = (own: UserData, saved: UserData): Entries => ({
	holdings: without(saved.holdings.items, own.holdings.items),
	alarms: without(saved.alarms.items, own.alarms.items),
	favorites: selectFavorites(saved).filter((code) => !selectFavorites(own).includes(code)),
	lists: newListParts(listsOf(own), listsOf(saved)),
});

/** The kind of entry of which there would be more than the app can keep. */
export const overflowOf = (own: UserData, added: Entries): "holdings" | "alarms" | "lists" | null => {
	if (new TextEncoder().encode(JSON.stringify([own.holdings.items, added.holdings])).length > MAX_KEY_BYTES)
		return "holdings";
	if (own.alarms.items.length + added.alarms.length > MAX_ALARMS_KEPT) return "alarms";

	const parts = [...listsOf(own), ...added.lists];
	const named = patched<GoldList>(
		own.gold.lists,
		added.lists.filter(({ isWhole }) => isWhole),
		[],
	).filter((list) => !isUnused(list));
	const fits =
		named.length <= LIST_LIMITS.lists &&
		countLines(parts) <= LIST_LIMITS.linesInAll &&
		groupBy(parts, ({ id }) => id).every((list) => countLines(list) <= LIST_LIMITS.lines);
	return fits ? null : "lists";
};
