import type { ReactElement, ReactNode } from "react";
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

interface Props {
	/** Gives the box its size, which can't come from what is in it. */
	style: StyleProp<ViewStyle>;
	/** Lays out what is in it. */
	inside?: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** A row for what changes on each key. A browser then lays out this box alone, and not the page around it. */
export const Sealed = ({ style, inside, children }: Props): ReactElement => (
	<View style={style}>
		<View style={[StyleSheet.absoluteFill, styles.inside, inside]}>{children}</View>
	</View>
);

const styles = StyleSheet.create({
	inside: { flexDirection: "row", alignItems: "center", ...Platform.select({ web: { contain: "strict" } }) },
});
