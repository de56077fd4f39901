import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { StorageNotices } from "@/components/notices/StorageNotices";
import { ScreenFrame } from "@/components/page/ScreenFrame";
import { StatusLine } from "@/components/prices/StatusLine";
import { useI18n } from "@/modules/i18n/useI18n";
import type { ScreenProps } from "@/modules/navigation/params";
import { selectCanAddHolding } from "@/store/entitlement/selectors";
import { selectHoldings } from "@/store/holdings/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { GUTTER, RADII } from "@/theme/metrics";
import { CsvButton } from "@/ui/buttons/CsvButton";
import { MainButton } from "@/ui/buttons/MainButton";
import { EmptyState } from "@/ui/layout/EmptyState";
import { ListCell } from "@/ui/layout/ListCell";
import { HoldingRow } from "./components/HoldingRow";
import { PortfolioSummary } from "./components/PortfolioSummary";
import { PositionRow } from "./components/PositionRow";
import { holdingsAsCsv } from "./modules/holdingsCsv";
import { assetRows } from "./modules/rows";

export const AssetsScreen = ({ navigation }: ScreenProps<"Assets">): ReactElement => {
	const i18n = useI18n();
	const { t } = i18n;
	const dispatch = useAppDispatch();
	const holdings = useAppSelector(selectHoldings);
	const isRead = useAppSelector((state) => state.holdings._persist.rehydrated);
	const [openCodes, setOpenCodes] = useState<string[]>([]);
	const canAdd = useAppSelector(selectCanAddHolding);
	const hasAny = holdings.length > 0;

	const add = (): void => (canAdd ? navigation.navigate("HoldingEditor") : navigation.navigate("Paywall"));
	const open = (id: string): void => navigation.navigate("HoldingEditor", { id });
	const toggle = (code: string): void =>
		setOpenCodes((codes) => (codes.includes(code) ? codes.filter((each) => each !== code) : [...codes, code]));

	return (
		<ScreenFrame ad title={t("tabs.assets")}>
			{hasAny && <StatusLine />}
			<GestureHandlerRootView style={styles.list}>
				<FlashList
					CellRendererComponent={ListCell}
					testID="holdings"
					data={assetRows(holdings, openCodes)}
					getItemType={(row) => ("lots" in row ? "position" : "lot")}
					keyExtractor={({ id }) => id}
					renderItem={({ item }) =>
						"lots" in item ? (
							<PositionRow code={item.id} lots={item.lots} open={item.open} onToggle={toggle} />
						) : (
							<HoldingRow holding={item.holding} grouped={item.grouped} onOpen={open} />
						)
					}
					maintainVisibleContentPosition={{ disabled: true }}
					ListHeaderComponent={
						<>
							<StorageNotices />
							{hasAny && <PortfolioSummary />}
						</>
					}
					ListEmptyComponent={
						isRead ? (
							<EmptyState
								icon="wallet-outline"
								title={t("assets.empty")}
								hint={t("assets.emptyHint")}
								action={{ title: t("assets.add"), onPress: add, testID: "assets-add" }}
							/>
						) : null
					}
					// Room for the last row to scroll clear of the add pill.
					ListFooterComponent={
						<View style={styles.clearance}>
							{hasAny && (
								<CsvButton
									name={t("assets.holdings")}
									write={() => dispatch(holdingsAsCsv(i18n))}
									testID="assets-csv"
								/>
							)}
						</View>
					}
				/>
				{hasAny && (
					<MainButton icon="add" title={t("assets.add")} testID="assets-add" onPress={add} style={styles.add} />
				)}
			</GestureHandlerRootView>
		</ScreenFrame>
	);
};

const styles = StyleSheet.create({
	list: { flex: 1 },
	clearance: { minHeight: 72, alignItems: "flex-start", justifyContent: "center", paddingHorizontal: GUTTER + 8 },
	add: { position: "absolute", right: GUTTER, bottom: 8, borderRadius: RADII.round },
});
