import AsyncStorage from "@react-native-async-storage/async-storage";
import { beforeEach, expect } from "@jest/globals";
import { createStore } from "@/store/createStore";
import { flushStorage } from "@/store/persistence/flush";
import { until } from "./until";

beforeEach(() => AsyncStorage.clear());

export const saved = async (key) => JSON.parse(await AsyncStorage.getItem(`lira:${key}`));

export const keptCopies = async (key) => {
	const keys = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(`lira:${key}:kept:`));
	return (await AsyncStorage.multiGet(keys)).map(([, text]) => JSON.parse(text));
};

/** The real store with no screens, once it has read the device. `stored` holds `{version, data}` by key. */
export const openStore = async (stored = {}) => {
	for (const [key, value] of Object.entries(stored)) await AsyncStorage.setItem(`lira:${key}`, JSON.stringify(value));
	const store = createStore();
	await until(() =>
		expect(Object.values(store.getState()).filter((slice) => slice._persist?.rehydrated === false)).toEqual([]),
	);
	return Object.assign(store, { flush: () => store.dispatch(flushStorage()) });
};
