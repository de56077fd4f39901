import { measureText, widthOf, wordsOf } from "./textMetrics";

/** Allows for rounding to pixels. */
const SLACK = 1;
const LEAST_SCROLLING_HEIGHT = 48;

const ancestorsOf = ({ parent }) => (parent ? [parent, ...ancestorsOf(parent)] : []);
const isScroller = ({ element }) => element.type === "RCTScrollView";
const scrolls = (box, horizontal) => isScroller(box) && Boolean(box.element.props.horizontal) === horizontal;

/** How far a frame reaches past another, along each axis. */
const overhang = (frame, bounds) => ({
	across: Math.max(bounds.left - frame.left, frame.right - bounds.right),
	down: Math.max(bounds.top - frame.top, frame.bottom - bounds.bottom),
});

/** A negative margin is an overhang that was asked for. */
const allowance = (style) =>
	SLACK -
	Math.min(
		0,
		...Object.entries(style).flatMap(([name, value]) => (name.startsWith("margin") && value < 0 ? value : [])),
	);

const leavesParent = ({ frame, parent, style }) => {
	if (!parent || frame.width * frame.height === 0) return null;
	const { across, down } = overhang(frame, parent.frame);
	const over = Math.max(scrolls(parent, true) ? 0 : across, scrolls(parent, false) ? 0 : down);
	return over > allowance(style) && `reaches ${Math.round(over)} outside its parent`;
};

const leavesScreen = (box, { width, height }) => {
	const { type, props } = box.element;
	if (!props.onClick && type !== "TextInput") return null;
	const { across, down } = overhang(box.frame, { left: 0, top: 0, right: width, bottom: height });
	const canScroll = (horizontal) => ancestorsOf(box).some((each) => scrolls(each, horizontal));
	return ((across > SLACK && !canScroll(true)) || (down > SLACK && !canScroll(false))) && "is off the screen";
};

const isCrushed = ({ element, text, style, innerWidth, innerHeight }) => {
	if (element.type === "TextInput")
		return (
			element.props.inputMode === "decimal" &&
			widthOf(element.props.value, style) > innerWidth + SLACK &&
			`cuts its figure at a width of ${Math.round(innerWidth)}`
		);
	if (!text) return null;
	const broken = text
		.split("\n")
		.flatMap(wordsOf)
		.find((word) => widthOf(word.trim(), style) > innerWidth + SLACK);
	if (broken) return `breaks "${broken.trim()}" at a width of ${Math.round(innerWidth)}`;
	return measureText(text, style, innerWidth + SLACK).height > innerHeight + SLACK && "is cut below";
};

const hasNoRoom = (box) =>
	scrolls(box, false) &&
	box.frame.height < Math.min(LEAST_SCROLLING_HEIGHT, box.children[0].frame.height) - SLACK &&
	`scrolls in a height of ${Math.round(box.frame.height)}`;

const textsIn = (box) => box.text ?? box.children.map(textsIn).join("");
const nameOf = (box) =>
	`${[box, ...ancestorsOf(box)].find(({ element }) => element.props.testID)?.element.props.testID} "${textsIn(box).slice(0, 30)}"`;

/** Boxes that leave their parent, controls that leave the screen, and text that is crushed. */
export const layoutFaults = (boxes, window) =>
	boxes.flatMap((box) =>
		[leavesParent, leavesScreen, isCrushed, hasNoRoom]
			.map((check) => check(box, window))
			.filter(Boolean)
			.map((fault) => `${nameOf(box)} ${fault}`),
	);

/** Whether all of a box shows without scrolling. */
export const isInSight = (box) =>
	ancestorsOf(box)
		.filter((each) => isScroller(each) || !each.parent)
		.every(({ frame }) => Math.max(...Object.values(overhang(box.frame, frame))) <= SLACK);
