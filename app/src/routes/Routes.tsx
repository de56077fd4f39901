import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useWords } from "../modules/words";
import { AlarmKeeper } from "../screens/Alarms/AlarmKeeper";
import { startPolling } from "../screens/Markets/modules/polling";
import { useAppDispatch } from "../store/hooks";
import { useLook } from "../theme/theme";
import { FloatingTabBar } from "./FloatingTabBar";
import { LINKS } from "./links";
import { type TabParams, TABS } from "./params";
import { TabStack } from "./TabStack";

const Tabs = createBottomTabNavigator<TabParams>();

interface Props {
	/** Shown while a phone looks for the link that opened the app. */
	meanwhile: ReactNode;
}

export const Routes = ({ meanwhile }: Props): ReactElement => {
	const { dark, colors } = useLook();
	const { t } = useWords();
	const dispatch = useAppDispatch();
	useEffect(() => dispatch(startPolling()), [dispatch]);

	const base = dark ? DarkTheme : DefaultTheme;
	return (
		<NavigationContainer
			linking={LINKS}
			fallback={meanwhile}
			theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
			documentTitle={{ formatter: () => t("appName") }}
		>
			<Tabs.Navigator
				tabBar={(props) => <FloatingTabBar {...props} />}
				screenOptions={{ headerShown: false, lazy: true }}
			>
				{TABS.map((name) => (
					<Tabs.Screen key={name} name={name} component={TabStack} />
				))}
			</Tabs.Navigator>
			<AlarmKeeper />
		</NavigationContainer>
	);
};
