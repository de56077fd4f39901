import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Store } from "@reduxjs/toolkit";
import { NO_CALL_YET } from "../screens/Markets/modules/connection";
import { DEFAULT_SETTINGS } from "../screens/Settings/modules/settings";
import type { AppState } from "./createStore";
import { storageKeyOf, type StoredKey } from "./keys";

/** The formats that the opening view knows. With any other, the app opens without it. */
const VERSION = 1;
/** Past this, waiting for a read would only hold the rest of the app up. */
const PATIENCE = 300;

const NOTHING_STORED = { snapshot: { saved: null, clock: null }, settings: DEFAULT_SETTINGS, favorites: { items: [] } };

const peek = async (key: StoredKey): Promise<[StoredKey, unknown]> => {
	const { version, data } = JSON.parse((await AsyncStorage.getItem(storageKeyOf(key))) ?? "");
	if (version !== VERSION) throw new RangeError(`Unknown format of ${key}`);
	return [key, data];
};

/**
 * A store that only holds what the opening view shows, and never changes or writes. The real one takes longer to set
 * up than those rows take to draw. It is not checked here: it was when it was written, and the real store checks it.
 */
export const openGlimpse = async (): Promise<Store<Partial<AppState>>> => {
	const reads = Promise.all((Object.keys(NOTHING_STORED) as StoredKey[]).map(peek)).catch(() => []);
	const stored = await Promise.race([reads, new Promise<[]>((resolve) => setTimeout(resolve, PATIENCE, []))]);
	const state = { ...NOTHING_STORED, ...Object.fromEntries(stored), connection: NO_CALL_YET };
	const ignore = (): void => undefined;
	return { getState: () => state, subscribe: () => ignore, dispatch: ignore } as unknown as Store<Partial<AppState>>;
};
