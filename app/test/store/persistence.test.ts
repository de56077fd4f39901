import AsyncStorage from "@react-native-async-storage/async-storage";
import { describe, expect, test } from "@jest/globals";
import * as z from "zod/mini";
import { holding } from "../../../e2e/support/storedData";
import VERSION_1 from "../../../e2e/support/storedVersion1.json";
import { keptCopies, openStore, saved } from "../support/store";
import { selectFavorites, starred } from "@/store/favorites/favoritesSlice";
import { historyApi } from "@/store/history/historyApi";
import { Vault } from "@/store/persistence/vault";

const changed = (key, changes) => ({ [key]: { version: 1, data: { ...VERSION_1[key].data, ...changes } } });

test("all that version 1 stored opens whole", async () => {
	const state = (await openStore(VERSION_1)).getState();
	expect(state.storage).toEqual({});
	for (const key of [
		"snapshot",
		"favorites",
		"settings",
		"device",
		"converter",
		"gold",
		"holdings",
		"alarms",
		"entitlement",
	])
		expect(state[key]).toMatchObject(VERSION_1[key].data);
	const { data } = historyApi.endpoints.chart.select({ code: "USD", range: "1D", sample: false })(state);
	expect(data.points.map(({ close }) => close)).toEqual([39.8, 40.5, 40]);
});

describe("one bad value costs only itself", () => {
	test("a retired favorite goes, and the key is copied aside before it is next written", async () => {
		const items = ["USD", "BGN", "GRA"].map((code, position) => ({ code, position }));
		const stored = changed("favorites", { items });
		const store = await openStore(stored);
		await store.flush();
		expect(selectFavorites(store.getState())).toEqual(["USD", "GRA"]);
		expect(store.getState().storage).toEqual({ favorites: "damaged" });
		expect(await saved("favorites")).toEqual(stored.favorites);

		store.dispatch(starred("BTC"));
		await store.flush();
		expect((await saved("favorites")).data.items.map(({ code }) => code)).toEqual(["USD", "GRA", "BTC"]);
		expect(await keptCopies("favorites")).toEqual([stored.favorites]);
		expect(store.getState().storage).toEqual({});
	});

	test.each([
		["settings", { language: "de" }, { language: null }],
		["settings", { theme: 3, priceBasis: undefined }, { theme: "system", priceBasis: "sell" }],
		[
			"converter",
			{ pair: { from: "BGN", to: "TRY" }, recent: ["BGN", "GRA"] },
			{ pair: { from: "USD", to: "TRY" }, recent: ["GRA"] },
		],
		[
			"holdings",
			{ items: [holding(1, { quantity: "abc" }), null, holding(2, { acquiredAt: "dün" })] },
			{ items: [holding(2)] },
		],
		["alarms", { queued: { a: "x", b: 1 } }, { queued: { b: 1 } }],
		["snapshot", { clock: { serverTime: "noon" } }, { clock: null }],
	])("%s with %j", async (key, damage, left) => {
		const { _persist, ...state } = (await openStore(changed(key, damage))).getState()[key];
		expect(state).toMatchObject({ ...VERSION_1[key].data, ...left });
	});

	test.each([{ items: "x" }, {}, null, []])("but %j is no list of holdings, and stays locked", async (data) => {
		const store = await openStore({ holdings: { version: 1, data } });
		await store.flush();
		expect(store.getState().storage).toEqual({ holdings: "unreadable" });
		expect(await saved("holdings")).toEqual({ version: 1, data });
	});
});

describe("a format with migrations", () => {
	const format = {
		key: "gold",
		schema: z.object({ grams: z.array(z.string()) }),
		migrations: [({ weight }) => ({ weights: [weight] }), ({ weights }) => ({ grams: weights.map(String) })],
	};
	const open = async (version, data) => {
		await AsyncStorage.setItem("lira:gold", JSON.stringify({ version, data }));
		const vault = new Vault(format, { grams: [] });
		return { vault, state: await vault.read() };
	};

	test.each([
		[1, { weight: 7.5 }],
		[2, { weights: [7.5] }],
		[3, { grams: ["7.5"] }],
	])("takes version %i through the steps that follow it, and writes the newest", async (version, data) => {
		const { vault, state } = await open(version, data);
		await vault.write(state);
		expect(await saved("gold")).toEqual({ version: 3, data: { grams: ["7.5"] } });
	});

	test.each([
		[4, { grams: ["1"] }],
		[2, { weights: 7.5 }],
	])("never writes over version %i with %j, which is newer or fails its migration", async (version, data) => {
		const { vault, state } = await open(version, data);
		await vault.write({ grams: [] });
		expect(state).toBeUndefined();
		expect(await saved("gold")).toEqual({ version, data });
	});
});
