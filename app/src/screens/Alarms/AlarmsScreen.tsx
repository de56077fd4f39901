import type { Alarm } from "@lira/core";
import { useFocusEffect } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useCallback, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { RearmOffer } from "@/components/alarms/RearmOffer";
import { useArming } from "@/components/alarms/useArming";
import { useNewAlarm } from "@/components/alarms/useNewAlarm";
import { PermissionBanner } from "@/components/notices/PermissionBanner";
import { StorageNotices } from "@/components/notices/StorageNotices";
import { ScreenFrame } from "@/components/page/ScreenFrame";
import { useI18n } from "@/modules/i18n/useI18n";
import type { ScreenProps } from "@/modules/navigation/params";
import { selectEnabledCount } from "@/store/alarms/selectors";
import { syncAlarms } from "@/store/alarms/sync";
import { selectAlarmLimit } from "@/store/entitlement/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { GUTTER } from "@/theme/metrics";
import { MainButton } from "@/ui/buttons/MainButton";
import { EmptyState } from "@/ui/layout/EmptyState";
import { ListCell } from "@/ui/layout/ListCell";
import { AppText } from "@/ui/text/AppText";
import { AlarmRow } from "./components/AlarmRow";

export const AlarmsScreen = ({ route }: ScreenProps<"Alarms">): ReactElement => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const newAlarm = useNewAlarm();
	const { arm, question } = useArming();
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
		<ScreenFrame ad title={t("tabs.alarms")}>
			<FlashList
				CellRendererComponent={ListCell}
				ref={list}
				onLoad={showMarked}
				data={alarms}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => <AlarmRow alarm={item} marked={item.id === marked} onArm={arm} />}
				maintainVisibleContentPosition={{ disabled: true }}
				ListHeaderComponent={
					<>
						<StorageNotices />
						<PermissionBanner />
						<RearmOffer />
						<View style={styles.top}>
							<AppText bold tone="secondary" testID="alarms-counter">
								{t("alarms.counter", { used, limit })}
							</AppText>
							<MainButton icon="add" title={t("alarms.add")} testID="alarms-new" onPress={() => newAlarm()} />
						</View>
					</>
				}
				ListEmptyComponent={
					<EmptyState icon="notifications-outline" title={t("alarms.empty")} hint={t("alarms.emptyHint")} />
				}
			/>
			{question}
		</ScreenFrame>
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
