import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { type TabParams, TABS } from "@/modules/navigation/params";
import { startAlarmListeners } from "@/store/alarms/listeners";
import { startPrefetching } from "@/store/history/prefetch";
import { useAppDispatch } from "@/store/hooks";
import { protectUserData } from "@/store/persistence/protectUserData";
import { startPolling } from "@/store/prices/polling";
import { useTheme } from "@/theme/theme";
import { AlarmNavigation } from "./AlarmNavigation";
import { FloatingTabBar } from "./FloatingTabBar";
import { LINKS } from "./links";
import { TabStack } from "./TabStack";

const Tabs = createBottomTabNavigator<TabParams>();
const HOME = { routes: [{ name: TABS[0] }] };

interface Props {
	ignoreFirstLink: boolean;
}

export const Routes = ({ ignoreFirstLink }: Props): ReactElement => {
	const { dark, colors } = useTheme();
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	useEffect(() => dispatch(startPolling()), [dispatch]);
	useEffect(() => protectUserData(dispatch), [dispatch]);
	useEffect(() => startPrefetching(dispatch), [dispatch]);
	useEffect(() => dispatch(startAlarmListeners()), [dispatch]);

	const base = dark ? DarkTheme : DefaultTheme;
	return (
		<NavigationContainer
			linking={LINKS}
			initialState={ignoreFirstLink ? HOME : undefined}
			theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
			documentTitle={{ formatter: () => t("appName") }}
		>
			<Tabs.Navigator
				backBehavior="history"
				tabBar={(props) => <FloatingTabBar {...props} />}
				screenOptions={{ headerShown: false, lazy: true, freezeOnBlur: true }}
			>
				{TABS.map((name) => (
					<Tabs.Screen key={name} name={name} component={TabStack} />
				))}
			</Tabs.Navigator>
			<AlarmNavigation />
		</NavigationContainer>
	);
};
