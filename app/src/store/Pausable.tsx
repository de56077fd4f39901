import { type ReactElement, type ReactNode, useLayoutEffect, useState } from "react";
import { Provider } from "react-redux";
import { useAppStore } from "./hooks";

interface Props {
	paused: boolean;
	children: ReactNode;
}

/** While paused, what is inside isn't told of the store's changes. It catches up before it is drawn again. */
export const Pausable = ({ paused, children }: Props): ReactElement => {
	const store = useAppStore();
	const [listeners] = useState(() => new Set<() => void>());
	const [relay] = useState(() => ({
		...store,
		subscribe: (listener: () => void) => {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	}));

	useLayoutEffect(() => {
		if (paused) return undefined;
		const tell = (): void => listeners.forEach((listener) => listener());
		tell();
		return store.subscribe(tell);
	}, [listeners, paused, store]);

	return <Provider store={relay}>{children}</Provider>;
};
