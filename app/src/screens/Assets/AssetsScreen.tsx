import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { StorageNotices } from "@/components/notices/StorageNotices";
import { ScreenFrame } from "@/components/page/ScreenFrame";
import { StatusLine } from "@/components/prices/StatusLine";
import { useI18n } from "@/modules/i18n/useI18n";
import type { ScreenProps } from "@/modules/navigation/params";
import { selectCanAddHolding } from "@/store/entitlement/selectors";
import { deletionClosed } from "@/store/holdings/holdingsSlice";
import { selectHoldings } from "@/store/holdings/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { GUTTER, RADII } from "@/theme/metrics";
import { MainButton } from "@/ui/buttons/MainButton";
import { EmptyState } from "@/ui/layout/EmptyState";
import { UndoBar } from "@/ui/layout/UndoBar";
import { HoldingRow } from "./components/HoldingRow";
import { PortfolioSummary } from "./components/PortfolioSummary";

export const AssetsScreen = ({ navigation }: ScreenProps<"Assets">): ReactElement => {
	const { t, name } = useI18n();
	const dispatch = useAppDispatch();
	const holdings = useAppSelector(selectHoldings);
	const isRead = useAppSelector((state) => state.holdings._persist.rehydrated);
	const deleted = useAppSelector((state) => state.holdings.undo?.holding);
	const canAdd = useAppSelector(selectCanAddHolding);
	const hasAny = holdings.length > 0;

	const add = (): void => (canAdd ? navigation.navigate("HoldingEditor") : navigation.navigate("Paywall"));
	const open = (id: string): void => navigation.navigate("HoldingEditor", { id });
	const closeUndo = (undone: boolean): void => void dispatch(deletionClosed({ undone }));

	return (
		<ScreenFrame ad title={t("tabs.assets")}>
			{hasAny && <StatusLine />}
			<GestureHandlerRootView style={styles.list}>
				<FlashList
					testID="holdings"
					data={holdings}
					keyExtractor={({ id }) => id}
					renderItem={({ item }) => <HoldingRow holding={item} onOpen={open} />}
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
					ListFooterComponent={<View style={styles.clearance} />}
				/>
				{hasAny && (
					<MainButton icon="add" title={t("assets.add")} testID="assets-add" onPress={add} style={styles.add} />
				)}
			</GestureHandlerRootView>
			{deleted && (
				<UndoBar
					text={t("assets.deleted", { name: name(deleted.code) })}
					onUndo={() => closeUndo(true)}
					onClose={() => closeUndo(false)}
				/>
			)}
		</ScreenFrame>
	);
};

const styles = StyleSheet.create({
	list: { flex: 1 },
	clearance: { height: 72 },
	add: { position: "absolute", right: GUTTER, bottom: 8, borderRadius: RADII.round },
});
