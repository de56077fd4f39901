import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../theme/colors";
import { useLook } from "../theme/theme";
import type { TextSize } from "../theme/type";
import { Label } from "./Label";

interface Props {
	label: string;
	value: string;
	tone?: Tone;
	size?: TextSize;
	testID?: string;
}

/** A label and its figure. Where they don't fit side by side, the figure takes its own line. */
export const Line = ({ label, value, tone, size = "small", testID }: Props): ReactElement => (
	<View accessible style={styles.line}>
		<Label size={size === "caption" ? size : "small"} tone="secondary" style={styles.label}>
			{label}
		</Label>
		<Label size={size} bold tone={tone} fit={useLook().innerWidth} testID={testID} style={styles.value}>
			{value}
		</Label>
	</View>
);

const styles = StyleSheet.create({
	line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 12 },
	label: { flexShrink: 1 },
	value: { marginLeft: "auto" },
});
