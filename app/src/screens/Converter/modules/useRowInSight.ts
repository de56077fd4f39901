import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { leastScroll } from "./leastScroll";

/** Rows can grow, or be measured for the first time, for a moment after a key. */
const FOLLOW_FOR = 400;

interface RowInSight {
	attach: (list: FlashListRef<string> | null) => void;
	onHeaderLayout: (event: LayoutChangeEvent) => void;
	onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
	onRowsLayout: () => void;
	/** Scrolls no further than it must to show the whole row. */
	reveal: () => void;
}

/** Keeps the row that the keys go to in sight. It leaves the list at its top, with any banner, until a row is used. */
export const useRowInSight = (index: number): RowInSight => {
	const list = useRef<FlashListRef<string> | null>(null);
	// The list's own figures for these two go wrong when a banner comes into its header.
	const header = useRef(0);
	const scrolled = useRef(0);
	const followUntil = useRef(0);
	const lastIndex = useRef(index);

	const follow = (): void => {
		const row = list.current?.getLayout(index);
		if (!list.current || !row || performance.now() > followUntil.current) return;
		const top = header.current + row.y;
		const offset = leastScroll(
			{ top, bottom: top + row.height },
			list.current.getWindowSize().height,
			scrolled.current,
			"bottom",
		);
		if (Math.abs(offset - scrolled.current) > 1) list.current.scrollToOffset({ offset, animated: false });
	};

	const reveal = (): void => {
		followUntil.current = performance.now() + FOLLOW_FOR;
		follow();
	};

	useEffect(() => {
		if (index !== lastIndex.current) reveal();
		lastIndex.current = index;
	});

	return {
		attach: (view) => {
			list.current = view;
		},
		onHeaderLayout: ({ nativeEvent }) => {
			header.current = nativeEvent.layout.height;
		},
		onScroll: ({ nativeEvent }) => {
			scrolled.current = nativeEvent.contentOffset.y;
		},
		onRowsLayout: follow,
		reveal,
	};
};
