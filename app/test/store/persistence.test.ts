import AsyncStorage from "@react-native-async-storage/async-storage";
import { describe, expect, test } from "@jest/globals";
import * as z from "zod/mini";
import { holding } from "../../../e2e/support/storedData";
import VERSION_1 from "../../../e2e/support/storedVersion1.json";
import { keptCopies, openStore, saved } from "../support/store";
import { NO_FEE } from "@/store/converter/converterSlice";
import { selectFavorites, starred } from "@/store/favorites/favoritesSlice";
import { selectOffer, selectOpenList } from "@/store/gold/selectors";
import { historyApi } from "@/store/history/historyApi";
import { Vault } from "@/store/persistence/vault";

const changed = (key, changes) => ({ [key]: { version: 1, data: { ...VERSION_1[key].data, ...changes } } });

test("all that version 1 stored opens whole", async () => {
	const state = (await openStore(VERSION_1)).getState();
	expect(state.storage).toEqual({});
	for (const key of ["snapshot", "favorites", "settings", "device", "converter", "holdings", "alarms", "entitlement"])
		expect(state[key]).toMatchObject(VERSION_1[key].data);
	expect(selectOpenList(state).lines.map(({ lot }) => lot)).toEqual(VERSION_1.gold.data.lines);
	const { data } = historyApi.endpoints.chart.select({ code: "USD", range: "1D", sample: false })(state);
	expect(data.points.map(({ close }) => close)).toEqual([39.8, 40.5, 40]);
});

describe("version 1", () => {
	const coins = { kind: "coin", code: "CEYREK", count: "3" };

	test("of gold keeps its form, and its lines become the first list", async () => {
		const {
			form: { side, ...form },
			lines,
		} = VERSION_1.gold.data;
		const store = await openStore({ gold: VERSION_1.gold });
		const list = selectOpenList(store.getState());
		expect(list.lines.map(({ lot }) => lot)).toEqual(lines);
		expect(new Set(list.lines.map(({ id }) => id)).size).toBe(lines.length);

		await store.flush();
		const gold = await saved("gold");
		expect(gold).toMatchObject({ version: 2, data: { form: { ...form, offerSide: side }, lists: [list] } });
		const reopened = (await openStore()).getState();
		expect(reopened.gold).toMatchObject(gold.data);
		expect(reopened.storage).toEqual({});
	});

	test("of gold doesn't show a seller's offer to a buyer", async () => {
		const offerOn = async (side) => {
			const store = await openStore(changed("gold", { form: { ...VERSION_1.gold.data.form, side } }));
			await store.flush();
			return selectOffer(store.getState(), "listOffer").text;
		};
		expect([await offerOn("sell"), await offerOn("buy")]).toEqual(["30000", ""]);
	});

	test("of gold loses only a bad line", async () => {
		const state = (await openStore(changed("gold", { lines: [{ ...coins, code: "GONE" }, coins] }))).getState();
		expect(selectOpenList(state).lines).toMatchObject([{ lot: coins }]);
		expect(state.storage).toEqual({ gold: "damaged" });
	});

	test("of the converter keeps everything, and has no fee", async () => {
		const store = await openStore({ converter: VERSION_1.converter });
		await store.flush();
		expect(await saved("converter")).toEqual({ version: 2, data: { ...VERSION_1.converter.data, fee: NO_FEE } });
		expect(await keptCopies("converter")).toEqual([]);
	});

	test.each([
		["gold", { lines: "x" }],
		["converter", null],
	])("of %s with %j can't be migrated, and stays as it is", async (key, data) => {
		const store = await openStore({ [key]: { version: 1, data } });
		await store.flush();
		expect(store.getState().storage).toEqual({ [key]: "unreadable" });
		expect(await saved(key)).toEqual({ version: 1, data });
	});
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
