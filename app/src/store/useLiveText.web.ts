import { useLayoutEffect, useRef } from "react";
import type { Text as TextView } from "react-native";
import { type Select, useAppStore } from "./hooks";
import type { LiveText } from "./useLiveText";

/** It writes to the page itself, since even the least render walks all the way down from React's root. */
export const useLiveText = (select: Select<string>): LiveText => {
	const store = useAppStore();
	const ref = useRef<TextView & Element>(null);

	useLayoutEffect(() => {
		const node = new Text();
		const write = (): void => {
			const next = select(store.getState());
			if (next !== node.data) node.data = next;
		};
		write();
		ref.current?.replaceChildren(node);
		return store.subscribe(write);
	}, [select, store]);

	return { ref };
};
