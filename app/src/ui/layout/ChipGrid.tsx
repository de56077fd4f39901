import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface Props {
	label: string;
	role: "radiogroup" | "group";
	tight?: boolean;
	children: ReactNode;
}

/** Chips that wrap, so that every choice is in sight. */
export const ChipGrid = ({ label, role, tight, children }: Props): ReactElement => (
	<View role={role} aria-label={label} style={[styles.grid, tight && styles.tight]}>
		{children}
	</View>
);

export const GROWING = StyleSheet.create({ chip: { flexGrow: 1, maxWidth: "100%", paddingVertical: 2 } }).chip;

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", columnGap: 5 },
	tight: { columnGap: 2 },
});
