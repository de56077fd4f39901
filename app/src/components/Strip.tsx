import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { ScrollView, StyleSheet, View, type ViewProps } from "react-native";
import { GUTTER } from "../theme/metrics";
import { useLook } from "../theme/theme";

export interface StripHandle {
	/** Scrolls no further than it must to show one of the items. */
	reveal: (item: View) => void;
}

interface Props {
	ref?: Ref<StripHandle>;
	role: ViewProps["role"];
	label: string;
	children: ReactNode;
	/** Comes after the items, and is not one of them. */
	tail?: ReactNode;
}

/** A row of chips that scrolls sideways. */
export const Strip = ({ ref, role, label, children, tail }: Props): ReactElement => {
	const { width } = useLook();
	const scroller = useRef<ScrollView>(null);
	const items = useRef<View>(null);
	const scrolled = useRef(0);

	useImperativeHandle(ref, () => ({
		reveal: (item) => {
			if (!items.current) return;
			item.measureLayout(items.current, (left, _top, itemWidth) => {
				const x = Math.min(left, Math.max(scrolled.current, left + itemWidth + 2 * GUTTER - width));
				if (x !== scrolled.current) scroller.current?.scrollTo({ x, animated: false });
			});
		},
	}));

	return (
		<ScrollView
			ref={scroller}
			onScroll={({ nativeEvent }) => {
				scrolled.current = nativeEvent.contentOffset.x;
			}}
			scrollEventThrottle={32}
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.strip}
			contentContainerStyle={styles.content}
		>
			<View ref={items} role={role} aria-label={label} style={styles.items}>
				{children}
			</View>
			{tail}
		</ScrollView>
	);
};

const styles = StyleSheet.create({
	strip: { flexGrow: 0, flexShrink: 0 },
	content: { flexGrow: 1, paddingHorizontal: GUTTER, alignItems: "center" },
	items: { flexGrow: 1, flexDirection: "row", gap: 5 },
});
