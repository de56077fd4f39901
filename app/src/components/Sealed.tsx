import type { ReactElement, ReactNode } from "react";
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

interface Props {
	/** Gives the box its size, which can't come from what is in it. */
	style: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** A row for what changes on each key. A browser then lays out this box alone, and not the page around it. */
export const Sealed = ({ style, children }: Props): ReactElement => (
	<View style={style}>
		<View style={[StyleSheet.absoluteFill, styles.inside]}>{children}</View>
	</View>
);

const styles = StyleSheet.create({
	inside: {
		flexDirection: "row",
		justifyContent: "flex-end",
		alignItems: "center",
		...Platform.select({ web: { contain: "strict" } }),
	},
});
