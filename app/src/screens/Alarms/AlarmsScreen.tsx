import type { Alarm } from "@lira/core";
import { useFocusEffect } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useCallback, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "../../components/EmptyState";
import { Frame } from "../../components/Frame";
import { Label } from "../../components/Label";
import { MainButton } from "../../components/MainButton";
import { Notices } from "../../components/Notices";
import { PermissionBanner } from "../../components/PermissionBanner";
import { useWords } from "../../modules/words";
import type { ScreenProps } from "../../routes/params";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { GUTTER } from "../../theme/metrics";
import { selectAlarmLimit } from "../Paywall/modules/entitlementSlice";
import { AlarmRow } from "./components/AlarmRow";
import { selectEnabledCount } from "./modules/alarmsSlice";
import { syncAlarms } from "./modules/sync";
import { useNewAlarm } from "./modules/useNewAlarm";

export const AlarmsScreen = ({ route }: ScreenProps<"Alarms">): ReactElement => {
	const { t } = useWords();
	const dispatch = useAppDispatch();
	const newAlarm = useNewAlarm();
	const alarms = useAppSelector((state) => state.alarms.items);
	const used = useAppSelector(selectEnabledCount);
	const limit = useAppSelector(selectAlarmLimit);
	useFocusEffect(useCallback(() => void dispatch(syncAlarms()), [dispatch]));

	const list = useRef<FlashListRef<Alarm>>(null);
	const marked = route.params?.id;
	const index = alarms.findIndex(({ id }) => id === marked);
	const showMarked = useCallback(() => {
		if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
	}, [index]);
	useEffect(showMarked, [showMarked]);

	return (
		<Frame ad title={t("tabs.alarms")}>
			<FlashList
				ref={list}
				onLoad={showMarked}
				data={alarms}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => <AlarmRow alarm={item} marked={item.id === marked} />}
				maintainVisibleContentPosition={{ disabled: true }}
				ListHeaderComponent={
					<>
						<Notices priced={false} />
						<PermissionBanner />
						<View style={styles.top}>
							<Label bold tone="secondary" testID="alarms-counter">
								{t("alarms.counter", { used, limit })}
							</Label>
							<MainButton icon="add" title={t("alarms.add")} testID="alarms-new" onPress={() => newAlarm()} />
						</View>
					</>
				}
				ListEmptyComponent={
					<EmptyState icon="notifications-outline" title={t("alarms.empty")} hint={t("alarms.emptyHint")} />
				}
			/>
		</Frame>
	);
};

const styles = StyleSheet.create({
	top: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: 8,
		margin: GUTTER,
		marginBottom: 6,
		paddingLeft: 4,
	},
});
