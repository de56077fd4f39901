import { startTransition, useEffect, useState } from "react";
import { type Select, useAppStore } from "./hooks";

/**
 * What was typed, a moment after it changes, in a render that the next key can interrupt. Lesser figures use it so as not
 * to hold a key's result up. Prices that are drawn never go through it, and `select` builds no object.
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
