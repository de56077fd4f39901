import {
	combineReducers,
	configureStore,
	createListenerMiddleware,
	type EnhancedStore,
	type UnsubscribeListener,
	type Reducer,
	type ThunkDispatch,
	type UnknownAction,
} from "@reduxjs/toolkit";
import { persistStore, type PersistState, REHYDRATE } from "redux-persist";
import { deviceFormat, deviceSlice } from "../modules/device";
import { alarmsFormat, alarmsSlice } from "../screens/Alarms/modules/alarmsSlice";
import { inboxSlice } from "../screens/Alarms/modules/inboxSlice";
import { holdingsFormat, holdingsSlice } from "../screens/Assets/modules/holdingsSlice";
import { converterFormat, converterSlice } from "../screens/Converter/modules/converterSlice";
import { deskSlice } from "../screens/Converter/modules/deskSlice";
import { chartsFormat, chartsSlice } from "../screens/Detail/modules/chartsSlice";
import { goldFormat, goldSlice } from "../screens/Gold/modules/goldSlice";
import { connectionSlice } from "../screens/Markets/modules/connectionSlice";
import { favoritesFormat, favoritesSlice } from "../screens/Markets/modules/favoritesSlice";
import { snapshotFormat, snapshotSlice } from "../screens/Markets/modules/snapshotSlice";
import { entitlementFormat, entitlementSlice } from "../screens/Paywall/modules/entitlementSlice";
import { settingsFormat, settingsSlice } from "../screens/Settings/modules/settingsSlice";
import { watchOtherWriters } from "./otherTabs";
import { persisted } from "./persisted";
import { storageSlice, troubleChanged } from "./storageSlice";
import type { StoredKey } from "./keys";
import type { StoredFormat } from "./storedFormat";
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
		gold: kept(goldSlice, goldFormat),
		holdings: kept(holdingsSlice, holdingsFormat),
		alarms: kept(alarmsSlice, alarmsFormat),
		entitlement: kept(entitlementSlice, entitlementFormat),
		charts: kept(chartsSlice, chartsFormat),
		// Gone when the app closes.
		connection: connectionSlice.reducer,
		desk: deskSlice.reducer,
		inbox: inboxSlice.reducer,
		storage: storageSlice.reducer,
	});
};

export type AppState = ReturnType<ReturnType<typeof createReducer>>;
type Listening = (action: { type: "listenerMiddleware/add" }) => UnsubscribeListener;
export type AppStore = {
	dispatch: Listening & ThunkDispatch<AppState, Vaults, UnknownAction>;
} & EnhancedStore<AppState>;

export const createStore = (): AppStore => {
	const vaults: Vaults = new Map();
	const store = configureStore({
		reducer: createReducer(vaults),
		middleware: (defaults) =>
			defaults({ thunk: { extraArgument: vaults }, serializableCheck: false, immutableCheck: false }).prepend(
				createListenerMiddleware().middleware,
			),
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
