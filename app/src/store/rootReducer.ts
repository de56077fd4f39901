import { combineReducers, type Reducer } from "@reduxjs/toolkit";
import type { PersistState } from "redux-persist";
import { alarmsFormat, alarmsSlice } from "./alarms/alarmsSlice";
import { inboxFormat, inboxSlice } from "./alarms/inboxSlice";
import { converterFormat, converterSlice } from "./converter/converterSlice";
import { sessionSlice } from "./converter/sessionSlice";
import { deviceFormat, deviceSlice } from "./device/deviceSlice";
import { entitlementFormat, entitlementSlice } from "./entitlement/entitlementSlice";
import { favoritesFormat, favoritesSlice } from "./favorites/favoritesSlice";
import { goldFormat } from "./gold/goldFormat";
import { goldSlice } from "./gold/goldSlice";
import { historyApi } from "./history/historyApi";
import { holdingsFormat, holdingsSlice } from "./holdings/holdingsSlice";
import { persisted } from "./persistence/persisted";
import { storageSlice } from "./persistence/storageSlice";
import type { StoredFormat } from "./persistence/storedFormat";
import { Vault, type Vaults } from "./persistence/vault";
import { connectionSlice } from "./prices/connectionSlice";
import { snapshotFormat, snapshotSlice } from "./prices/snapshotSlice";
import { settingsFormat, settingsSlice } from "./settings/settingsSlice";
import { undoSlice } from "./undo/undoSlice";
import { whatIfFormat, whatIfSlice } from "./whatIf/whatIfSlice";

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the state's type is read from here
export const createRootReducer = (vaults: Vaults) => {
	const kept = <State extends object>(
		slice: { reducer: Reducer<State>; getInitialState: () => State },
		format: StoredFormat<State>,
	): Reducer<State & { _persist: PersistState }> => {
		const vault = new Vault(format, slice.getInitialState());
		vaults.set(format.key, vault);
		return persisted(slice.reducer, vault);
	};
	return combineReducers({
		// Kept on the device, each under its own key.
		snapshot: kept(snapshotSlice, snapshotFormat),
		settings: kept(settingsSlice, settingsFormat),
		favorites: kept(favoritesSlice, favoritesFormat),
		device: kept(deviceSlice, deviceFormat),
		converter: kept(converterSlice, converterFormat),
		gold: kept(goldSlice, goldFormat),
		whatIf: kept(whatIfSlice, whatIfFormat),
		holdings: kept(holdingsSlice, holdingsFormat),
		alarms: kept(alarmsSlice, alarmsFormat),
		inbox: kept(inboxSlice, inboxFormat),
		entitlement: kept(entitlementSlice, entitlementFormat),
		// A query cache. `persistHistory` keeps its latest entries.
		history: historyApi.reducer,
		// Gone when the app closes.
		connection: connectionSlice.reducer,
		converterSession: sessionSlice.reducer,
		undo: undoSlice.reducer,
		storage: storageSlice.reducer,
	});
};

export type AppState = ReturnType<ReturnType<typeof createRootReducer>>;
