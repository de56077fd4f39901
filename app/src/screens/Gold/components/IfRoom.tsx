import { type GoldList, LIST_LIMITS, writeDecimal } from "@lira/core";
import type { ReactNode } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { selectListLimit } from "@/store/gold/selectors";
import { useAppSelector } from "@/store/hooks";
import { Note } from "@/ui/text/Note";

interface Props {
	list: GoldList;
	children: ReactNode;
}

/** The controls that add a line, or the reason why the list takes no more. */
export const IfRoom = ({ list, children }: Props): ReactNode => {
	const { t, language } = useI18n();
	const limit = useAppSelector((state) => selectListLimit(state, list));
	if (!limit) return children;
	return (
		<Note warning testID="gold-list-full">
			{t(`gold.full.${limit}`, { max: writeDecimal(String(LIST_LIMITS[limit]), language) })}
		</Note>
	);
};
