import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { TabName } from "@/modules/navigation/params";
import { GUTTER, RADII } from "@/theme/metrics";
import { makeStyles, surface } from "@/theme/theme";
import { FloatingTab } from "./FloatingTab";

/** It floats in a strip of its own, so that it never covers a screen's content. */
export const FloatingTabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
	const styles = useStyles();

	const press = (key: string, name: string): void => {
		// The event is what takes a tab's stack back to its home.
		navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
		navigation.navigate(name);
	};

	return (
		<View role="navigation" style={[styles.strip, { paddingBottom: Math.max(insets.bottom, 6) }]}>
			<View role="tablist" style={styles.bar}>
				{state.routes.map(({ key, name }, at) => (
					<FloatingTab key={key} name={name as TabName} active={at === state.index} onPress={() => press(key, name)} />
				))}
			</View>
		</View>
	);
};

const useStyles = makeStyles((theme) => ({
	strip: { paddingTop: 10, paddingHorizontal: GUTTER, backgroundColor: theme.colors.page },
	bar: { ...surface(theme, RADII.tabBar), flexDirection: "row" },
}));
