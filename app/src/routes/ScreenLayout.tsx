import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";

// In a browser, a tab that is behind is only covered. It would still be laid out and painted, and take the focus.
const BEHIND = Platform.select({ web: { visibility: "hidden", contentVisibility: "hidden" } }) as ViewStyle | undefined;

interface Props {
	children: ReactNode;
}

export const ScreenLayout = ({ children }: Props): ReactElement => (
	<View style={[styles.screen, !useIsFocused() && BEHIND]}>{children}</View>
);

const styles = StyleSheet.create({ screen: { flex: 1 } });
