import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";

/** Rows can grow, or be measured for the first time, for a moment after a key. */
const FOLLOW_FOR = 400;

type List = FlashListRef<string>;

interface RowInSight {
	attach: (list: List | null) => void;
	/** Scrolls no further than it must to show the whole row. */
	reveal: () => void;
	onLaidOut: () => void;
}

const scrollTo = (list: List | null, index: number): void => {
	const row = list?.getLayout(index);
	if (!list || !row) return;
	const top = list.getFirstItemOffset() + row.y;
	const scrolled = list.getAbsoluteLastScrollOffset();
	const offset = Math.max(Math.min(scrolled, top), top + row.height - list.getWindowSize().height);
	if (Math.abs(offset - scrolled) > 1) list.scrollToOffset({ offset, animated: false });
};

/** Keeps the row that the keys go to in sight. It leaves the list at its top, with any banner, until a row is used. */
export const useRowInSight = (index: number): RowInSight => {
	const list = useRef<List | null>(null);
	const followUntil = useRef(0);
	const lastIndex = useRef(index);

	const reveal = (): void => {
		followUntil.current = performance.now() + FOLLOW_FOR;
		scrollTo(list.current, index);
	};

	useEffect(() => {
		if (index !== lastIndex.current) reveal();
		lastIndex.current = index;
	});

	return {
		attach: (view) => {
			list.current = view;
		},
		reveal,
		onLaidOut: () => {
			if (performance.now() < followUntil.current) scrollTo(list.current, index);
		},
	};
};
