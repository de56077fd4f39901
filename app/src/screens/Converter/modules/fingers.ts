// A browser's events for a finger on the keypad are taken here, ahead of React, which would look each one up through
// the whole tree before the next frame.

const keys = new WeakSet<EventTarget>();
const following = new Map<number, (end: PointerEvent) => void>();

const claimTouch = (event: Event): void => {
	event.stopPropagation();
	if (event.cancelable) event.preventDefault();
};

/** Makes an element a key, on which a touch is never a gesture: no tap, long press, scroll or pinch. */
export const takeFingers = (key: Element | null): void => {
	if (!key) return;
	keys.add(key);
	key.addEventListener("touchstart", claimTouch, { passive: false });
};

/** Calls back once, when the finger lifts or the system takes it over. */
export const followFinger = (pointerId: number, onEnd: (end: PointerEvent) => void): void => {
	following.set(pointerId, onEnd);
};

const end = (event: PointerEvent): void => {
	const onEnd = following.get(event.pointerId);
	if (!onEnd) return;
	following.delete(event.pointerId);
	event.stopPropagation();
	onEnd(event);
};

const mute = (event: Event): void => {
	const isMouse = event instanceof PointerEvent && event.pointerType === "mouse";
	if (!isMouse && event.target && keys.has(event.target)) event.stopPropagation();
};

for (const type of ["pointerup", "pointercancel"] as const) document.addEventListener(type, end, { capture: true });
for (const type of ["touchmove", "touchend", "touchcancel", "gotpointercapture", "lostpointercapture", "pointerout"])
	document.addEventListener(type, mute, { capture: true });
