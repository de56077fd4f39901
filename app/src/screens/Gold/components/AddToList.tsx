import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { lineAdded, MAX_LINES } from "@/store/gold/goldSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { Thunk } from "@/store/types";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { Note } from "@/ui/text/Note";
import { lotIn } from "../modules/items";

const addTypedLot = (): Thunk => (dispatch, getState) => {
	const lot = lotIn(getState().gold.form);
	if (lot) dispatch(lineAdded(lot));
};

export const AddToList = (): ReactElement => {
	const { t } = useI18n();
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
