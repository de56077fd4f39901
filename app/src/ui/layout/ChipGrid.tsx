import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface Props {
	label: string;
	role: "radiogroup" | "group";
	children: ReactNode;
}

/** Chips that wrap, so that every choice is in sight. */
export const ChipGrid = ({ label, role, children }: Props): ReactElement => (
	<View role={role} aria-label={label} style={styles.grid}>
		{children}
	</View>
);

export const GROWING = StyleSheet.create({ chip: { flexGrow: 1, maxWidth: "100%", paddingVertical: 2 } }).chip;

const styles = StyleSheet.create({ grid: { flexDirection: "row", flexWrap: "wrap", columnGap: 5 } });
