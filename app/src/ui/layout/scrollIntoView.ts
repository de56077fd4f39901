import type { ScrollView, View } from "react-native";

interface Options {
	horizontal?: boolean;
	/** Room to leave on both sides. */
	margin?: number;
	/** The end to show of a view that doesn't fit. */
	prefer?: "start" | "end";
}

/** Scrolls no further than it must to show a view whole. */
export const scrollIntoView = (
	scroller: ScrollView | null | undefined,
	view: Pick<View, "getBoundingClientRect"> | null,
	{ horizontal = false, margin = 0, prefer = "start" }: Options = {},
): void => {
	const port = scroller?.getNativeScrollRef();
	if (!scroller || !port || !view) return;
	const [start, end] = horizontal ? (["left", "right"] as const) : (["top", "bottom"] as const);
	const [outer, inner] = [port.getBoundingClientRect(), view.getBoundingClientRect()];
	if (outer[end] <= outer[start]) return;

	const [toStart, toEnd] = [inner[start] - margin - outer[start], inner[end] + margin - outer[end]];
	const step = prefer === "end" ? Math.max(Math.min(0, toStart), toEnd) : Math.min(Math.max(0, toEnd), toStart);
	const scrolled = horizontal ? port.scrollLeft : port.scrollTop;
	const offset = Math.max(0, scrolled + step);
	if (Math.abs(offset - scrolled) > 1) scroller.scrollTo({ [horizontal ? "x" : "y"]: offset, animated: false });
};
