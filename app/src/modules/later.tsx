import {
	type ComponentProps,
	type ComponentType,
	type ReactElement,
	type ReactNode,
	useSyncExternalStore,
} from "react";
import type * as laterParts from "../routes/laterParts";

// What the first screen can do without is one piece of code that loads behind it. It is one piece because the
// bundler would load whatever several pieces share before the first screen.

type Parts = typeof laterParts;
const RETRY_AFTER = 3000;

let parts: Parts | undefined;
let loading: Promise<void> | undefined;
const listeners = new Set<() => void>();

export const loadLaterParts = (): Promise<void> =>
	(loading ??= import("../routes/laterParts").then(
		(loaded) => {
			parts = loaded;
			listeners.forEach((listener) => listener());
		},
		() => {
			loading = undefined;
			setTimeout(loadLaterParts, RETRY_AFTER);
		},
	));

const subscribe = (listener: () => void): (() => void) => {
	listeners.add(listener);
	return () => listeners.delete(listener);
};

/** A component that shows `Stopgap` until its code has loaded. */
export const later = <Name extends keyof Parts>(
	name: Name,
	Stopgap?: ComponentType<ComponentProps<Parts[Name]>>,
): ((props: ComponentProps<Parts[Name]>) => ReactNode) =>
	function Later(props): ReactElement | null {
		const Part = (useSyncExternalStore(subscribe, () => parts?.[name]) ?? Stopgap) as ComponentType<object> | undefined;
		return Part ? <Part {...(props as object)} /> : null;
	};
