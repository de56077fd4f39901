import type { ReactElement } from "react";
import { LinkButton } from "../../../components/LinkButton";
import { Note } from "../../../components/Note";
import { useWords } from "../../../modules/words";
import { type Thunk, useAppDispatch, useAppSelector } from "../../../store/hooks";
import { lineAdded, MAX_LINES } from "../modules/goldSlice";
import { lotIn } from "../modules/items";

const addTypedLot = (): Thunk => (dispatch, getState) => {
	const lot = lotIn(getState().gold.form);
	if (lot) dispatch(lineAdded(lot));
};

export const AddToList = (): ReactElement => {
	const { t } = useWords();
	const dispatch = useAppDispatch();
	const isFull = useAppSelector(({ gold }) => gold.lines.length >= MAX_LINES);
	const isReadable = useAppSelector(({ gold }) => lotIn(gold.form) !== null);
	if (isFull) return <Note warning>{t("gold.listFull", { max: MAX_LINES })}</Note>;
	return (
		<LinkButton
			icon="add-circle-outline"
			title={t("gold.addToList")}
			testID="gold-add"
			disabled={!isReadable}
			onPress={() => dispatch(addTypedLot())}
		/>
	);
};
