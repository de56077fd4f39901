import { type MouseEvent, type PointerEvent, type ReactElement, useRef } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { PRESSED_OPACITY, TARGET } from "../../../theme/metrics";
import type { KeyButtonProps } from "./KeyButton";

/** How far past its edge a finger may slide and still press the key. */
const SLIP = 16;
/** A key stays dim for this long, so that the quickest tap shows, and the result is drawn first. */
const AFTERGLOW = 70;
/** A click this soon after a finger's press is the same press. */
const ECHO = 400;

const isNear = ({ left, right, top, bottom }: DOMRect, x: number, y: number): boolean =>
	x >= left - SLIP && x <= right + SLIP && y >= top - SLIP && y <= bottom + SLIP;

const restore = ({ currentTarget }: PointerEvent<HTMLElement>): void =>
	void setTimeout(() => (currentTarget.style.opacity = ""), AFTERGLOW);

// A finger on a key sends all these as well. Nothing needs them, and React would look each one up before the next frame.
for (const type of ["touchstart", "touchmove", "touchend", "gotpointercapture", "lostpointercapture", "pointerout"]) {
	const mute = (event: Event): void => {
		const isMouse = "pointerType" in event && event.pointerType !== "touch";
		if (isMouse || !(event.target instanceof Element) || !event.target.closest("[data-key]")) return;
		event.stopPropagation();
		if (type === "touchend" && event.cancelable) event.preventDefault();
	};
	window.addEventListener(type, mute, { capture: true });
}

/**
 * It answers as the finger lifts. Before its click, a browser plays a whole mouse at a button and moves the focus, and
 * it sends no click at all while another finger is down, which loses keys that are typed with two thumbs.
 */
export const KeyButton = ({ onPress, style, ...rest }: KeyButtonProps): ReactElement => {
	const box = useRef<DOMRect>(null);
	const liftedAt = useRef(-Infinity);

	const onPointerDown = ({ currentTarget }: PointerEvent<HTMLElement>): void => {
		box.current = currentTarget.getBoundingClientRect();
		currentTarget.style.opacity = String(PRESSED_OPACITY);
		// Or a keyboard's Enter would go to the button that was tapped before.
		if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
	};

	const onPointerUp = (event: PointerEvent<HTMLElement>): void => {
		restore(event);
		if (event.pointerType !== "touch" || !box.current || !isNear(box.current, event.clientX, event.clientY)) return;
		liftedAt.current = event.timeStamp;
		onPress();
	};

	// A mouse, a keyboard and a screen reader still click.
	const onClick = ({ timeStamp }: MouseEvent): void => {
		if (timeStamp - liftedAt.current > ECHO) onPress();
	};

	const webProps: object = {
		dataSet: { key: "" },
		onPointerDown,
		onPointerUp,
		onPointerCancel: restore,
		onPointerLeave: restore,
		onClick,
	};
	return <View role="button" style={[styles.key, style]} {...webProps} {...rest} />;
};

const styles = StyleSheet.create({
	// Otherwise the browser takes a finger that moves for a scroll, and two for a pinch.
	key: { minWidth: TARGET, minHeight: TARGET, cursor: "pointer", touchAction: "none" } as ViewStyle,
});
