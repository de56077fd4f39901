import { type GoldLine, linesFrom } from "@lira/core";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { StorageNotices } from "@/components/notices/StorageNotices";
import { useI18n } from "@/modules/i18n/useI18n";
import { selectGoldSide, selectOpenList } from "@/store/gold/selectors";
import { useAppSelector } from "@/store/hooks";
import { GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { ChoiceBox } from "@/ui/forms/ChoiceBox";
import { SearchField } from "@/ui/forms/SearchField";
import { ListCell } from "@/ui/layout/ListCell";
import { Disclaimer } from "@/ui/text/Disclaimer";
import { Icon } from "@/ui/text/Icon";
import { Note } from "@/ui/text/Note";
import { listName } from "../modules/itemText";
import { LineSheet } from "./LineSheet";
import { ListLine } from "./ListLine";
import { ListsSheet } from "./ListsSheet";
import { ListTotal } from "./ListTotal";
import { QuickAdd } from "./QuickAdd";

export const ListMode = (): ReactElement => {
	const i18n = useI18n();
	const { t } = i18n;
	const { cramped } = useTheme();
	const list = useAppSelector(selectOpenList);
	const side = useAppSelector(selectGoldSide);
	const [typed, setQuery] = useState("");
	const [sheet, setSheet] = useState<GoldLine | "lists" | null>(null);
	const close = (): void => setSheet(null);
	const hasGivers = list.lines.some(({ giver }) => giver);
	const query = useDeferredValue(hasGivers ? typed.trim() : "");

	return (
		<>
			<FlashList
				CellRendererComponent={ListCell}
				testID="gold-lines"
				data={linesFrom(list.lines, query)}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => {
					const at = list.lines.indexOf(item);
					return (
						<ListLine listId={list.id} line={item} at={at} side={side} onEdit={setSheet} testID={`gold-line-${at}`} />
					);
				}}
				keyboardShouldPersistTaps="handled"
				maintainVisibleContentPosition={{ disabled: true }}
				drawDistance={600}
				ListHeaderComponent={
					<>
						<StorageNotices />
						<View style={[styles.top, !cramped && styles.sideBySide]}>
							<ChoiceBox
								label={t("gold.lists")}
								value={listName(list, i18n)}
								before={<Icon name="albums-outline" />}
								testID="gold-lists"
								onPress={() => setSheet("lists")}
							/>
							{hasGivers && (
								<SearchField
									query={typed}
									onChange={setQuery}
									hint={t("gold.searchGiver")}
									testID="gold-search"
									style={!cramped && styles.search}
								/>
							)}
						</View>
						{/* Hidden, not removed, so that a name that is half typed stays. */}
						<View style={query !== "" && styles.hidden}>
							<QuickAdd list={list} />
							{list.lines.length > 0 && <ListTotal list={list} />}
						</View>
					</>
				}
				ListEmptyComponent={
					<Note size="small" align="center" style={styles.empty}>
						{t(query ? "gold.noGiver" : "gold.emptyList")}
					</Note>
				}
				ListFooterComponent={Disclaimer}
			/>
			{sheet === "lists" ? (
				<ListsSheet onClose={close} />
			) : (
				sheet && <LineSheet listId={list.id} start={sheet} extra="giver" onClose={close} />
			)}
		</>
	);
};

const styles = StyleSheet.create({
	top: { gap: 6, marginHorizontal: GUTTER, marginVertical: 4 },
	sideBySide: { flexDirection: "row" },
	search: { width: "52%" },
	hidden: { display: "none" },
	empty: { padding: 24 },
});
