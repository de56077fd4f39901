import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { persistStore, REHYDRATE } from "redux-persist";
import { historyApi } from "./history/historyApi";
import { chartsFormat, persistHistory } from "./history/persistHistory";
import { watchOtherWriters } from "./persistence/otherTabs";
import { problemChanged } from "./persistence/storageSlice";
import { Vault, type Vaults } from "./persistence/vault";
import { createRootReducer } from "./rootReducer";
import type { AppStore } from "./types";

export const createStore = (): AppStore => {
	const charts = new Vault(chartsFormat, { items: [] });
	const vaults: Vaults = new Map([[chartsFormat.key, charts]]);
	const store = configureStore({
		reducer: createRootReducer(vaults),
		middleware: (defaults) =>
			defaults({ thunk: { extraArgument: vaults }, serializableCheck: false, immutableCheck: false })
				.prepend(createListenerMiddleware().middleware)
				.concat(historyApi.middleware),
		devTools: __DEV__,
	});

	for (const [key, vault] of vaults) {
		vault.onProblem = (problem) => {
			if ((store.getState().storage[key] ?? null) !== problem) store.dispatch(problemChanged({ key, problem }));
		};
		watchOtherWriters(vault.storageKey, (text) => store.dispatch({ type: REHYDRATE, key, payload: vault.adopt(text) }));
	}
	persistStore(store);
	persistHistory(store, charts);
	return store;
};
