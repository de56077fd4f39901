import { useSyncExternalStore } from "react";
import { AccessibilityInfo } from "react-native";

// Still until the system has said that motion is welcome.
let reduced = true;
const listeners = new Set<() => void>();

const update = (value: boolean): void => {
	reduced = value;
	listeners.forEach((listener) => listener());
};

void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener("reduceMotionChanged", update);

const subscribe = (listener: () => void): (() => void) => {
	listeners.add(listener);
	return () => listeners.delete(listener);
};

export const useReducedMotion = (): boolean => useSyncExternalStore(subscribe, () => reduced);
