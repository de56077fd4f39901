import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View, type ViewProps } from "react-native";
import { GUTTER } from "@/theme/metrics";

interface Props {
	ref?: Ref<ScrollView>;
	role: ViewProps["role"];
	label: string;
	children: ReactNode;
}

/** A row of chips that scrolls sideways. */
export const Strip = ({ ref, role, label, children }: Props): ReactElement => {
	return (
		<ScrollView
			ref={ref}
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.strip}
			contentContainerStyle={styles.content}
		>
			<View role={role} aria-label={label} style={styles.items}>
				{children}
			</View>
		</ScrollView>
	);
};

const styles = StyleSheet.create({
	strip: { flexGrow: 0, flexShrink: 0 },
	content: { flexGrow: 1, paddingHorizontal: GUTTER, alignItems: "center" },
	items: { flexGrow: 1, flexDirection: "row", gap: 5 },
});
