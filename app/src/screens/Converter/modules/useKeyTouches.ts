import type { Key } from "@lira/core";
import { type RefObject, useRef, useState } from "react";
import type { GestureResponderEvent, NativeTouchEvent, View, ViewProps } from "react-native";
import { acceptTap } from "@/ui/buttons/tapGuard";
import { KEY_PLACES, KEYPAD, type KeyPlace } from "./keyGrid";

/** How far past its edge a finger may slide and still press the key. */
const SLIP = 16;

interface Finger {
	place: KeyPlace;
	keypad: DOMRect;
}

const isOn = ({ place, keypad }: Finger, { pageX, pageY }: NativeTouchEvent, slip: number): boolean => {
	const [x, y] = [pageX - keypad.left, pageY - keypad.top];
	const { width, height } = keypad;
	return (
		x >= place.left * width - slip &&
		x <= place.right * width + slip &&
		y >= place.top * height - slip &&
		y <= place.bottom * height + slip
	);
};

/**
 * Follows every finger on the keypad, so that two thumbs lose no key. A Pressable takes one finger at a time, and Android
 * sends them all to the view under the first, so keys are found by position. Gives the keys that are down, and the
 * keypad's handlers.
 */
export const useKeyTouches = (view: RefObject<View | null>, onPress: (key: Key) => void): [Key[], ViewProps] => {
	const fingers = useRef(new Map<string, Finger>());
	const [down, setDown] = useState<Key[]>([]);

	const forEachTouch = (event: GestureResponderEvent, handle: (touch: NativeTouchEvent) => void): void => {
		Array.from(event.nativeEvent.changedTouches).forEach(handle);
		setDown([...fingers.current.values()].map(({ place }) => place.key));
	};

	const land = (touch: NativeTouchEvent): void => {
		const keypad = view.current?.getBoundingClientRect();
		const finger = keypad && KEY_PLACES.map((place) => ({ place, keypad })).find((each) => isOn(each, touch, 0));
		if (finger) fingers.current.set(touch.identifier, finger);
	};

	const lift = (touch: NativeTouchEvent): void => {
		const finger = fingers.current.get(touch.identifier);
		fingers.current.delete(touch.identifier);
		if (finger && isOn(finger, touch, SLIP) && acceptTap(touch, KEYPAD)) onPress(finger.place.key);
	};

	return [
		down,
		{
			// A mouse, a keyboard and a screen reader still press the keys themselves.
			onStartShouldSetResponderCapture: ({ nativeEvent }) =>
				!("type" in nativeEvent && nativeEvent.type === "mousedown"),
			onTouchStart: (event) => forEachTouch(event, land),
			onTouchEnd: (event) => {
				// Or a browser would follow the touch with a click.
				event.preventDefault();
				forEachTouch(event, lift);
			},
			onTouchCancel: (event) => forEachTouch(event, ({ identifier }) => fingers.current.delete(identifier)),
		},
	];
};
