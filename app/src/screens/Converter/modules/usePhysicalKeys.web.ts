import type { Key, Typing } from "@lira/core";
import { useEffect, useRef } from "react";
import { useAppDispatch } from "@/store/hooks";
import { characterTyped, keyPressed } from "./actions";
import { copyResult, textPasted } from "./clipboard";

const KEYS = new Map(
	Object.entries<Key>({
		"+": "plus",
		"-": "minus",
		"*": "times",
		x: "times",
		"/": "divide",
		"=": "equals",
		Enter: "equals",
		Backspace: "back",
		Delete: "clear",
		Escape: "clear",
		c: "clear",
		C: "clear",
	}),
);

/** Enter goes to the button that has the focus, so a key that is typed or tapped takes the focus off it. */
const dropFocus = (): void => {
	if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
};

const isOnKeypad = ({ target }: Event): boolean =>
	target instanceof Element && target.closest("[data-testid=keypad]") !== null;

/** A field or a sheet has the keyboard. */
const isTaken = ({ target }: Event): boolean =>
	target instanceof HTMLInputElement || document.querySelector("[aria-modal=true]") !== null;

/** Lets a computer's keyboard work the keypad, with paste and copy. */
export const usePhysicalKeys = (listening: boolean, afterKey: () => void): void => {
	const dispatch = useAppDispatch();
	const typing = useRef<Typing>(null);

	useEffect(() => {
		if (!listening) return undefined;
		const stop = new AbortController();
		const { signal } = stop;

		const onKey = (event: KeyboardEvent): void => {
			const key = KEYS.get(event.key);
			if ((!key && !/^[\d.,]$/.test(event.key)) || isTaken(event) || event.ctrlKey || event.metaKey) return;
			// Enter belongs to a button that the user has moved to.
			if (event.key === "Enter" && document.activeElement?.hasAttribute("role")) return;
			dropFocus();
			event.preventDefault();
			if (key) dispatch(keyPressed(key));
			else typing.current = dispatch(characterTyped(event.key, typing.current));
			afterKey();
		};

		window.addEventListener("keydown", onKey, { signal });
		window.addEventListener("pointerup", (event) => isOnKeypad(event) && dropFocus(), { signal });
		window.addEventListener(
			"paste",
			(event) => isTaken(event) || dispatch(textPasted(event.clipboardData?.getData("text") ?? "")),
			{ signal },
		);
		window.addEventListener("copy", (event) => isTaken(event) || String(getSelection()) || dispatch(copyResult()), {
			signal,
		});
		return () => stop.abort();
	}, [afterKey, dispatch, listening]);
};
