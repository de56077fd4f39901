import type { ReactElement, Ref } from "react";
import { Platform, ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

interface Props extends ScrollViewProps {
	ref?: Ref<ScrollView>;
}

/** Scrolls whatever may overflow. A tap reaches a button even while the keyboard is up. */
export const Scroller = (props: Props): ReactElement => (
	// In a browser it takes the focus, so that the arrow keys scroll a page that has no control of its own.
	<ScrollView
		keyboardShouldPersistTaps="handled"
		tabIndex={Platform.OS === "web" ? 0 : undefined}
		contentContainerStyle={styles.content}
		{...props}
	/>
);

const styles = StyleSheet.create({ content: { paddingTop: 2, paddingBottom: 12 } });
