import { useSyncExternalStore } from "react";
import type * as laterParts from "../routes/laterParts";

// All that the opening view can do without is one piece of code that loads behind it. It is one piece because the
// bundler would load whatever several pieces share before the opening view.

type Parts = typeof laterParts;
const RETRY_AFTER = 3000;

let parts: Parts | undefined;
const listeners = new Set<() => void>();

export const loadLaterParts = async (): Promise<void> => {
	while (!parts) {
		parts = await import("../routes/laterParts").catch(
			() => new Promise<undefined>((resolve) => setTimeout(resolve, RETRY_AFTER, undefined)),
		);
	}
	listeners.forEach((listener) => listener());
};

const subscribe = (listener: () => void): (() => void) => {
	listeners.add(listener);
	return () => listeners.delete(listener);
};

export const useLaterParts = (): Parts | undefined => useSyncExternalStore(subscribe, () => parts);
