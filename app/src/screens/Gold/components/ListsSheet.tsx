import { LIST_LIMITS } from "@lira/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { newId } from "@/modules/platform/ids";
import { formChanged, listRemoved, listSaved } from "@/store/gold/goldSlice";
import { selectOpenList } from "@/store/gold/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { withUndo } from "@/store/undo/undo";
import { INSET } from "@/theme/metrics";
import { listRow, makeStyles } from "@/theme/theme";
import { IconButton } from "@/ui/buttons/IconButton";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { Touchable } from "@/ui/buttons/Touchable";
import { Card } from "@/ui/layout/Card";
import { ScrollArea } from "@/ui/layout/ScrollArea";
import { Sheet } from "@/ui/sheets/Sheet";
import { AppText } from "@/ui/text/AppText";
import { Note } from "@/ui/text/Note";
import { listName } from "../modules/itemText";
import { NameField } from "./NameField";

interface Props {
	onClose: () => void;
}

/** Names the open list, opens another, and adds or removes one. */
export const ListsSheet = ({ onClose }: Props): ReactElement => {
	const styles = useStyles();
	const i18n = useI18n();
	const { t } = i18n;
	const dispatch = useAppDispatch();
	const lists = useAppSelector(({ gold }) => gold.lists);
	const open = useAppSelector(selectOpenList);
	const add = (): void => {
		const id = newId();
		dispatch(listSaved({ list: { id, name: null, lines: [] } }));
		dispatch(formChanged({ listId: id }));
	};
	const choose = (listId: string): void => {
		dispatch(formChanged({ listId }));
		onClose();
	};

	return (
		<Sheet title={t("gold.lists")} onClose={onClose}>
			<ScrollArea>
				<Card>
					<NameField
						label={t("gold.listName")}
						name={open.name ?? ""}
						onChange={(name) => dispatch(listSaved({ list: { ...open, name } }))}
						testID="list-name"
					/>
					{lists.length < LIST_LIMITS.lists ? (
						<LinkButton once icon="add-circle-outline" title={t("gold.newList")} testID="list-new" onPress={add} />
					) : (
						<Note warning>{t("gold.full.lists", { max: LIST_LIMITS.lists })}</Note>
					)}
				</Card>
				{lists.map((list, at) => {
					const name = listName(list, i18n);
					return (
						<View key={list.id} style={[styles.row, list === open && styles.open]}>
							<Touchable testID={`list-open-${at}`} onPress={() => choose(list.id)} style={styles.body}>
								<AppText bold>{name}</AppText>
								<Note>{t("gold.lineCount", { lines: list.lines.length })}</Note>
							</Touchable>
							<IconButton
								once
								icon="trash-outline"
								label={t("action.remove", { name })}
								testID={`list-remove-${at}`}
								onPress={() =>
									dispatch(withUndo(t("action.removed", { name }), listRemoved(list.id), listSaved({ list, at })))
								}
							/>
						</View>
					);
				})}
			</ScrollArea>
		</Sheet>
	);
};

const useStyles = makeStyles((theme) => ({
	row: listRow(theme),
	open: { borderColor: theme.colors.accentFill, backgroundColor: theme.colors.accentTint },
	body: { flex: 1, paddingLeft: INSET, paddingVertical: 6 },
}));
