import type { Reducer, UnknownAction } from "@reduxjs/toolkit";
import { type PersistConfig, type PersistedState, persistReducer, type PersistState } from "redux-persist";
import type { Vault } from "./vault";

/** Keeps a slice in a vault. What the user does before a read succeeds is played again on top of what it brings. */
export const persisted = <State extends object>(
	reducer: Reducer<State>,
	vault: Vault<State>,
): Reducer<State & { _persist: PersistState }> => {
	let isRead = false;
	let early: UnknownAction[] = [];
	let hasFailed = false;
	vault.onEmpty = () => {
		isRead = true;
		early = [];
	};

	const recording: Reducer<State> = (state, action) => {
		const next = reducer(state, action);
		// Even an action that changes nothing yet may change what the read brings. A failed read may never be mended,
		// so after one only the changes are held.
		if (!isRead && !action.type.startsWith("persist/") && (!hasFailed || next !== state)) early.push(action);
		return next;
	};

	const read = async (): Promise<PersistedState> => {
		const stored = await vault.read();
		hasFailed = !stored;
		return stored as PersistedState;
	};

	const config: PersistConfig<State> = {
		key: vault.format.key,
		storage: {
			getItem: read,
			setItem: (_key: string, state: unknown) => vault.write(state),
			removeItem: async () => undefined,
		},
		getStoredState: read,
		serialize: false,
		// The default treats a slow read as an empty one, and then writes over the data.
		timeout: 0,
		stateReconciler: (stored: State) => {
			isRead = true;
			return early.splice(0).reduce<State>((state, action) => reducer(state, action), stored);
		},
	};
	return persistReducer(config, recording);
};
