import { type PointerEvent, type ReactElement, type TouchEvent, useRef } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { PRESSED_OPACITY, TARGET } from "../../../theme/metrics";
import type { KeyButtonProps } from "./KeyButton";

/** How far past its edge a finger may slide and still press the key. */
const SLIP = 16;
/** A key stays dim for this long, so that the quickest tap shows, and the result is drawn first. */
const AFTERGLOW = 70;

const isNear = ({ left, right, top, bottom }: DOMRect, x: number, y: number): boolean =>
	x >= left - SLIP && x <= right + SLIP && y >= top - SLIP && y <= bottom + SLIP;

const restore = ({ currentTarget }: PointerEvent<HTMLElement>): void =>
	void setTimeout(() => (currentTarget.style.opacity = ""), AFTERGLOW);

/**
 * It answers as the finger lifts. Before its click, a browser plays a whole mouse at a button and moves the focus, and
 * it sends no click at all while another finger is down, which loses keys that are typed with two thumbs.
 */
export const KeyButton = ({ onPress, style, ...rest }: KeyButtonProps): ReactElement => {
	const box = useRef<DOMRect>(null);

	const onPointerDown = ({ currentTarget }: PointerEvent<HTMLElement>): void => {
		box.current = currentTarget.getBoundingClientRect();
		currentTarget.style.opacity = String(PRESSED_OPACITY);
	};

	const onTouchEnd = (event: TouchEvent<HTMLElement>): void => {
		const finger = Array.from(event.changedTouches).find(({ target }) => target === event.target);
		if (!finger || !box.current || !event.cancelable) return;
		event.preventDefault();
		if (isNear(box.current, finger.clientX, finger.clientY)) onPress();
	};

	// A mouse, a keyboard and a screen reader still click.
	const handlers: object = {
		onClick: onPress,
		onTouchEnd,
		onPointerDown,
		onPointerUp: restore,
		onPointerLeave: restore,
	};
	return <View role="button" style={[styles.key, style]} {...handlers} {...rest} />;
};

const styles = StyleSheet.create({
	key: { minWidth: TARGET, minHeight: TARGET, cursor: "pointer", touchAction: "manipulation" } as ViewStyle,
});
