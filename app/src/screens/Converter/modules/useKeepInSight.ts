import { useRef } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from "react-native";
import type { End } from "./converterSlice";
import { leastScroll } from "./leastScroll";

/** The card's padding, above and below the amounts. */
const MARGIN = 12;

interface Measures {
	/** The height of the notices above the card. */
	above: number;
	amounts: number;
	window: number;
	scrolled: number;
}

export interface InSight {
	attach: (scroller: ScrollView | null) => void;
	measure: (part: keyof Measures, event: LayoutChangeEvent) => void;
	onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
	/** Scrolls no further than it must to show both amounts. Where they don't fit, the result wins. */
	reveal: () => void;
}

export const useKeepInSight = (typingInto: End): InSight => {
	const scroller = useRef<ScrollView | null>(null);
	const measures = useRef<Measures>({ above: 0, amounts: 0, window: 0, scrolled: 0 });
	const isTyping = useRef(false);

	const reveal = (): void => {
		const { above, amounts, window, scrolled } = measures.current;
		const span = { top: above, bottom: above + amounts + MARGIN };
		const y = leastScroll(span, window, scrolled, typingInto === "from" ? "bottom" : "top");
		isTyping.current = true;
		if (window > 0 && Math.abs(y - scrolled) > 1) scroller.current?.scrollTo({ y, animated: false });
	};

	return {
		attach: (view) => {
			scroller.current = view;
		},
		measure: (part, { nativeEvent }) => {
			measures.current[part] = nativeEvent.layout.height;
			// A key can make the amounts taller after it has been handled.
			if (part === "amounts" && isTyping.current) reveal();
		},
		onScroll: ({ nativeEvent }) => {
			measures.current.scrolled = nativeEvent.contentOffset.y;
		},
		reveal,
	};
};
