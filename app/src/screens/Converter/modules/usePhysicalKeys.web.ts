import { DIGIT_KEYS, type Key } from "@lira/core";
import { useEffect } from "react";
import { useAppDispatch } from "../../../store/hooks";
import { copyResult, textPasted } from "./actions";
import { dropFocus } from "./dropFocus";

const KEYS = new Map<string, Key>([
	...DIGIT_KEYS.map((digit): [string, Key] => [digit, digit]),
	...Object.entries<Key>({
		".": "point",
		",": "point",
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
]);

/** A field or a sheet has the keyboard. */
const isTaken = ({ target }: Event): boolean =>
	target instanceof HTMLInputElement || document.querySelector("[aria-modal=true]") !== null;

/** Lets a computer's keyboard work the keypad, with paste and copy. */
export const usePhysicalKeys = (listening: boolean, press: (key: Key) => void): void => {
	const dispatch = useAppDispatch();

	useEffect(() => {
		if (!listening) return undefined;
		const stop = new AbortController();
		const { signal } = stop;

		const onKey = (event: KeyboardEvent): void => {
			const key = KEYS.get(event.key);
			if (!key || isTaken(event) || event.ctrlKey || event.metaKey) return;
			// Enter belongs to a button that the user has moved to.
			if (event.key === "Enter" && document.activeElement?.hasAttribute("role")) return;
			dropFocus();
			event.preventDefault();
			press(key);
		};

		window.addEventListener("keydown", onKey, { signal });
		window.addEventListener(
			"paste",
			(event) => isTaken(event) || dispatch(textPasted(event.clipboardData?.getData("text") ?? "")),
			{ signal },
		);
		window.addEventListener("copy", (event) => isTaken(event) || String(getSelection()) || dispatch(copyResult()), {
			signal,
		});
		return () => stop.abort();
	}, [dispatch, listening, press]);
};
