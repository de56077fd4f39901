import type { GoldLot } from "@lira/core";
import type { ReactElement } from "react";
import { LinkButton } from "../../../components/LinkButton";
import { Note } from "../../../components/Note";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { lineAdded, MAX_LINES } from "../modules/goldSlice";

interface Props {
	item: GoldLot | null;
}

export const AddToList = ({ item }: Props): ReactElement => {
	const { t } = useWords();
	const dispatch = useAppDispatch();
	const isFull = useAppSelector(({ gold }) => gold.lines.length >= MAX_LINES);
	if (isFull) return <Note warning>{t("gold.listFull", { max: MAX_LINES })}</Note>;
	return (
		<LinkButton
			icon="add-circle-outline"
			title={t("gold.addToList")}
			testID="gold-add"
			disabled={!item}
			onPress={() => item && dispatch(lineAdded(item))}
		/>
	);
};
