import type { AppState } from "@/store/rootReducer";
import type { AppStore } from "@/store/types";
import { selectCanSync } from "./deviceCall";
import { collectMessages } from "./messages";

const isRead = (state: AppState): boolean =>
	[state.device, state.alarms, state.inbox, state.settings].every(({ _persist }) => _persist.rehydrated);

const whenRead = (store: AppStore): Promise<void> =>
	new Promise((resolve) => {
		const check = (): void => {
			if (!isRead(store.getState())) return;
			unsubscribe();
			resolve();
		};
		const unsubscribe = store.subscribe(check);
		check();
	});

/** Collects messages, and no prices. The system may have started the app just for this. */
export const collectInBackground = async (store: AppStore): Promise<boolean> => {
	await whenRead(store);
	return selectCanSync(store.getState()) && store.dispatch(collectMessages());
};
