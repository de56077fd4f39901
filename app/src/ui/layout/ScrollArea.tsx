import { type ReactElement, type Ref, useImperativeHandle, useRef } from "react";
import { Platform, ScrollView, type ScrollViewProps, StyleSheet, TextInput } from "react-native";
import { scrollIntoView } from "./scrollIntoView";

/** For a field's label above it, and its problem below. */
const AROUND_FIELD = 28;

interface Props extends ScrollViewProps {
	ref?: Ref<ScrollView | null>;
}

/** Scrolls whatever may overflow. A tap reaches a button even while the keyboard is up. */
export const ScrollArea = ({ ref, onLayout, ...rest }: Props): ReactElement => {
	const scroller = useRef<ScrollView>(null);
	useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current);
	return (
		<ScrollView
			ref={scroller}
			keyboardShouldPersistTaps="handled"
			// In a browser it takes the focus, so that the arrow keys scroll a page that has no control of its own.
			tabIndex={Platform.OS === "web" ? 0 : undefined}
			contentContainerStyle={styles.content}
			onLayout={(event) => {
				onLayout?.(event);
				// The keyboard has taken room from it. Android and browsers bring the field into sight by themselves.
				if (Platform.OS === "ios")
					scrollIntoView(scroller.current, TextInput.State.currentlyFocusedInput(), { margin: AROUND_FIELD });
			}}
			{...rest}
		/>
	);
};

const styles = StyleSheet.create({ content: { paddingTop: 2, paddingBottom: 12 } });
