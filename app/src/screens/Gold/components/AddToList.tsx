import type { GoldLot } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { selectOpenList } from "@/store/gold/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { Thunk } from "@/store/types";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { lotIn } from "../modules/items";
import { listName } from "../modules/itemText";
import { useLines } from "../modules/useLines";
import { IfRoom } from "./IfRoom";

const typedLot: Thunk<GoldLot | null> = (_dispatch, getState) => lotIn(getState().gold.form);

export const AddToList = (): ReactElement => {
	const i18n = useI18n();
	const dispatch = useAppDispatch();
	const list = useAppSelector(selectOpenList);
	const isReadable = useAppSelector(({ gold }) => lotIn(gold.form) !== null);
	const lines = useLines(list.id);
	const add = (): void => {
		const lot = dispatch(typedLot);
		if (lot) lines.add({ lot });
	};

	return (
		<IfRoom list={list}>
			<LinkButton
				once
				icon="add-circle-outline"
				title={i18n.t("gold.addToList", { name: listName(list, i18n) })}
				testID="gold-add"
				disabled={!isReadable}
				onPress={add}
			/>
		</IfRoom>
	);
};
