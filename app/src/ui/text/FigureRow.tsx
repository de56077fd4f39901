import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/theme/colors";
import type { TextSize } from "@/theme/type";
import { FigureText } from "./FigureText";

interface Props {
	label: string;
	value: string;
	tone?: Tone;
	size?: TextSize;
	testID?: string;
}

/** A label and its figure. Where they don't fit side by side, the figure takes its own line. */
export const FigureRow = ({ label, value, tone, size = "small", testID }: Props): ReactElement => (
	<View accessible style={styles.line}>
		<FigureText size={size === "caption" ? size : "small"} tone="secondary" style={styles.label}>
			{label}
		</FigureText>
		<FigureText size={size} bold tone={tone} align="right" testID={testID} style={styles.value}>
			{value}
		</FigureText>
	</View>
);

const styles = StyleSheet.create({
	line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 12 },
	label: { flexShrink: 1 },
	value: { marginLeft: "auto", maxWidth: "100%" },
});
