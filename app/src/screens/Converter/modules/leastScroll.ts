interface Span {
	top: number;
	bottom: number;
}

/** The offset nearest to `scrolled` that shows the whole span. If the span is taller than the window, its `end` wins. */
export const leastScroll = ({ top, bottom }: Span, window: number, scrolled: number, end: keyof Span): number => {
	const showingBottom = Math.max(Math.min(scrolled, top), bottom - window);
	return end === "bottom" ? showingBottom : Math.min(showingBottom, top);
};
