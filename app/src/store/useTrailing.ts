import { startTransition, useEffect, useState } from "react";
import { type Select, useAppStore } from "./hooks";

/**
 * A part of the state, a moment after it changes, in a render that the next key can interrupt. It is for the lesser
 * figures that follow a key, so that they don't hold its result up. `select` must be memoized if it builds an object.
 */
export const useTrailing = <Value>(select: Select<Value>): Value => {
	const store = useAppStore();
	const [value, setValue] = useState(() => select(store.getState()));

	useEffect(() => {
		let timer: ReturnType<typeof setTimeout> | undefined;
		const catchUp = (): void => {
			timer = undefined;
			startTransition(() => setValue(select(store.getState())));
		};
		catchUp();
		const stop = store.subscribe(() => (timer ??= setTimeout(catchUp, 0)));
		return () => {
			stop();
			clearTimeout(timer);
		};
	}, [select, store]);

	return value;
};
