import {
	combineReducers,
	configureStore,
	type EnhancedStore,
	type Reducer,
	type ThunkDispatch,
	type UnknownAction,
} from "@reduxjs/toolkit";
import { persistStore, type PersistState, REHYDRATE } from "redux-persist";
import { deviceFormat, deviceSlice } from "../modules/device";
import { converterFormat, converterSlice } from "../screens/Converter/modules/converterSlice";
import { deskSlice } from "../screens/Converter/modules/deskSlice";
import { connectionSlice } from "../screens/Markets/modules/connectionSlice";
import { favoritesFormat, favoritesSlice } from "../screens/Markets/modules/favoritesSlice";
import { snapshotFormat, snapshotSlice } from "../screens/Markets/modules/snapshotSlice";
import { settingsFormat, settingsSlice } from "../screens/Settings/modules/settingsSlice";
import { watchOtherWriters } from "./otherTabs";
import { persisted } from "./persisted";
import { storageSlice, troubleChanged } from "./storageSlice";
import type { StoredFormat, StoredKey } from "./storedFormat";
import { Vault } from "./vault";

export type Vaults = Map<StoredKey, Vault<object>>;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the state's type is read from here
const createReducer = (vaults: Vaults) => {
	const kept = <State extends object>(
		{ reducer }: { reducer: Reducer<State> },
		format: StoredFormat<State>,
	): Reducer<State & { _persist: PersistState }> => {
		const vault = new Vault(format);
		vaults.set(format.key, vault);
		return persisted(reducer, vault);
	};
	return combineReducers({
		// Kept on the device, each under its own key.
		snapshot: kept(snapshotSlice, snapshotFormat),
		settings: kept(settingsSlice, settingsFormat),
		favorites: kept(favoritesSlice, favoritesFormat),
		device: kept(deviceSlice, deviceFormat),
		converter: kept(converterSlice, converterFormat),
		// Gone when the app closes.
		connection: connectionSlice.reducer,
		desk: deskSlice.reducer,
		storage: storageSlice.reducer,
	});
};

export type AppState = ReturnType<ReturnType<typeof createReducer>>;
export type AppStore = EnhancedStore<AppState> & { dispatch: ThunkDispatch<AppState, Vaults, UnknownAction> };

export const createStore = (): AppStore => {
	const vaults: Vaults = new Map();
	const store = configureStore({
		reducer: createReducer(vaults),
		middleware: (defaults) =>
			defaults({ thunk: { extraArgument: vaults }, serializableCheck: false, immutableCheck: false }),
		devTools: __DEV__,
	});

	for (const [key, vault] of vaults) {
		vault.onTrouble = (trouble) => {
			if ((store.getState().storage[key] ?? null) !== trouble) store.dispatch(troubleChanged({ key, trouble }));
		};
		watchOtherWriters(vault.storageKey, (text) => store.dispatch({ type: REHYDRATE, key, payload: vault.adopt(text) }));
	}
	persistStore(store);
	return store;
};
