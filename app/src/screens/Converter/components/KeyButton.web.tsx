import { type MouseEvent, type PointerEventHandler, type ReactElement, useRef } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { PRESSED_OPACITY, TARGET } from "../../../theme/metrics";
import { dropFocus } from "../modules/dropFocus";
import { followFinger, takeFingers } from "../modules/fingers";
import type { KeyButtonProps } from "./KeyButton";

/** How far past its edge a finger may slide and still press the key. */
const SLIP = 16;
/** A key stays dim for this long, so that the quickest tap shows, and the result is drawn first. */
const AFTERGLOW = 70;
/** A click this soon after a finger's press is the same press. */
const ECHO = 400;

const isNear = ({ left, right, top, bottom }: DOMRect, { clientX: x, clientY: y }: PointerEvent): boolean =>
	x >= left - SLIP && x <= right + SLIP && y >= top - SLIP && y <= bottom + SLIP;

const restore = (key: HTMLElement): void => void setTimeout(() => (key.style.opacity = ""), AFTERGLOW);
const onMouseDone: PointerEventHandler<HTMLElement> = ({ currentTarget }) => restore(currentTarget);

/**
 * It answers as a finger or a pen lifts. Before its click, a browser plays a whole mouse at a button and moves the focus,
 * and it sends no click at all while another finger is down, which loses keys that are typed with two thumbs.
 */
export const KeyButton = ({ onPress, style, ...rest }: KeyButtonProps): ReactElement => {
	const liftedAt = useRef(-Infinity);

	const onPointerDown: PointerEventHandler<HTMLElement> = ({ currentTarget: key, pointerId, pointerType, button }) => {
		if (button !== 0) return;
		const box = key.getBoundingClientRect();
		// Outside React, which would render the key twice for it.
		key.style.opacity = String(PRESSED_OPACITY);
		dropFocus();
		if (pointerType === "mouse") return;
		followFinger(pointerId, (end) => {
			restore(key);
			if (end.type === "pointercancel" || !isNear(box, end)) return;
			liftedAt.current = end.timeStamp;
			onPress();
		});
	};

	// A mouse, a keyboard and a screen reader still click.
	const onClick = ({ timeStamp }: MouseEvent): void => {
		if (timeStamp - liftedAt.current > ECHO) onPress();
	};

	const webProps: object = {
		ref: takeFingers,
		onPointerDown,
		onPointerUp: onMouseDone,
		onPointerLeave: onMouseDone,
		onClick,
	};
	return <View role="button" style={[styles.key, style]} {...webProps} {...rest} />;
};

const styles = StyleSheet.create({
	// Its face takes no events, so that each one's target is the key itself.
	key: {
		minWidth: TARGET,
		minHeight: TARGET,
		cursor: "pointer",
		touchAction: "none",
		pointerEvents: "box-only",
	} as ViewStyle,
});
