import type { GoldLine } from "@lira/core";
import { useI18n } from "@/modules/i18n/useI18n";
import { newId } from "@/modules/platform/ids";
import { lineRemoved, lineSaved } from "@/store/gold/goldSlice";
import { useAppDispatch } from "@/store/hooks";
import { withUndo } from "@/store/undo/undo";
import { describeLine } from "./itemText";

export type LineContent = Omit<GoldLine, "id">;

interface LineActions {
	add: (content: LineContent) => void;
	change: (line: GoldLine, content: LineContent) => void;
	remove: (line: GoldLine, at: number) => void;
}

/** Changes a list's lines. Each change leaves an Undo that names it. */
export const useLines = (listId: string): LineActions => {
	const i18n = useI18n();
	const dispatch = useAppDispatch();
	const say = (key: "gold.added" | "gold.changed" | "action.removed", line: GoldLine): string =>
		i18n.t(key, { name: describeLine(line, i18n) });

	return {
		add(content) {
			const line = { ...content, id: newId() };
			dispatch(withUndo(say("gold.added", line), lineSaved({ listId, line }), lineRemoved({ listId, id: line.id })));
		},
		change(before, content) {
			const line = { ...content, id: before.id };
			dispatch(withUndo(say("gold.changed", line), lineSaved({ listId, line }), lineSaved({ listId, line: before })));
		},
		remove: (line, at) =>
			dispatch(
				withUndo(say("action.removed", line), lineRemoved({ listId, id: line.id }), lineSaved({ listId, line, at })),
			),
	};
};
