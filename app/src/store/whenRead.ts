import type { AppStore } from "./createStore";
import type { StoredKey } from "./keys";

/** Waits until these keys have been read. With `orSlow`, it doesn't wait for a read that is slow. */
export const whenRead = (store: AppStore, keys: readonly StoredKey[], { orSlow }: { orSlow: boolean }): Promise<void> =>
	new Promise((resolve) => {
		const check = (): void => {
			const state = store.getState();
			if (!keys.every((key) => state[key]._persist.rehydrated || (orSlow && state.storage[key] === "slow"))) return;
			unsubscribe();
			resolve();
		};
		const unsubscribe = store.subscribe(check);
		check();
	});
