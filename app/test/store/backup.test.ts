import { expect, test } from "@jest/globals";
import { FREE_ENTITLEMENT } from "@lira/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { alarm, holding, LIFETIME, several, START } from "../../../e2e/support/storedData";
import { openStore } from "../support/store";
import { alarmSaved, summaryTurned } from "@/store/alarms/alarmsSlice";
import { readBackup, writeBackup } from "@/store/backup/backupFile";
import { newEntries, overflowOf } from "@/store/backup/newEntries";
import { restoreBackup } from "@/store/backup/restoreBackup";
import { pinned, unitAdded } from "@/store/converter/converterSlice";
import { storeAnswered } from "@/store/entitlement/entitlementSlice";
import { starred } from "@/store/favorites/favoritesSlice";
import { formChanged, lineSaved, listSaved } from "@/store/gold/goldSlice";
import { holdingSaved } from "@/store/holdings/holdingsSlice";
import { snapshotReceived } from "@/store/prices/snapshotSlice";
import { settingsChanged } from "@/store/settings/settingsSlice";
import { undoLatest } from "@/store/undo/undo";

const phoneAfter = async (actions = [], entitlement = LIFETIME) => {
	await AsyncStorage.clear();
	const store = await openStore();
	[storeAnswered(entitlement), ...actions].forEach(store.dispatch);
	await store.flush();
	return store;
};
const fileOf = (store) => writeBackup(store.getState(), START);
const restore = (store, file) => store.dispatch(restoreBackup(readBackup(file).data, "Restored"));
/** All that the user entered. A list with no name and no lines is none. */
const entered = (store) => {
	const { holdings, gold, ...rest } = readBackup(fileOf(store)).data;
	return {
		...rest,
		holdings: holdings.items,
		gold: { ...gold, lists: gold.lists.filter(({ name, lines }) => name || lines.length) },
	};
};
const line = (id, giver) => ({ id, giver, lot: { kind: "coin", code: "CEYREK", count: "1" } });

const text = fc.string({ unit: "binary", minLength: 1, maxLength: 12 });
const code = fc.constantFrom("USD", "GRA", "BTC", "CEYREK", "JPY");
/** What a user may do. Ids are numbered from `first`, so that two phones share none. */
const doings = (first) =>
	fc
		.array(
			fc.record({
				kind: fc.nat(8),
				code,
				text,
				amount: fc.bigInt(1n, 10n ** 12n - 1n),
				listId: fc.constantFrom("first", "given", "taken"),
			}),
			{ maxLength: 25, size: "max" },
		)
		.map((all) =>
			all.map(
				({ kind, code, text, amount, listId }, at) =>
					[
						holdingSaved(holding(first + at, { code, note: text, quantity: `${amount}.00000001` })),
						alarmSaved(alarm(first + at, { code, level: Number(amount) / 100 })),
						starred(code),
						lineSaved({ listId, line: line(`line-${first + at}`, text) }),
						listSaved({
							list: {
								id: `list-${first + at}`,
								name: text,
								lines: several(at % 3, (each) => line(`${first + at}-${each}`, text)),
							},
						}),
						pinned({ from: "CHF", to: code }),
						unitAdded(code),
						settingsChanged({ theme: at % 2 ? "dark" : "light", summaryCards: [code] }),
						summaryTurned(true),
					][kind],
			),
		);
const RUNS = { seed: 21, numRuns: 40 };

test("a backup restores whole on a new phone, and a second time changes nothing", () =>
	fc.assert(
		fc.asyncProperty(doings(1), async (actions) => {
			const old = await phoneAfter(actions);
			const fresh = await phoneAfter();
			for (let times = 0; times < 2; times++) {
				restore(fresh, fileOf(old));
				expect(entered(fresh)).toEqual(entered(old));
			}
			await fresh.flush();
			expect(entered(await openStore())).toEqual(entered(old));
		}),
		RUNS,
	));

test("on a phone in use it keeps what is there, adds nothing twice, and is undone exactly", () =>
	fc.assert(
		fc.asyncProperty(doings(1), doings(100), async (there, here) => {
			const [other, own] = [await phoneAfter(there), await phoneAfter(here)];
			const before = entered(own);
			restore(own, fileOf(other));
			const merged = entered(own);
			expect(merged.holdings).toEqual([...before.holdings, ...entered(other).holdings]);
			const linesOf = ({ gold }) => gold.lists.map(({ lines }) => lines);
			expect(linesOf(merged)).toEqual(expect.arrayContaining([...linesOf(before), ...linesOf(entered(other))]));
			restore(own, fileOf(other));
			expect(entered(own)).toEqual(merged);
			own.dispatch(undoLatest());
			own.dispatch(undoLatest());
			expect(entered(own)).toEqual(before);
			await own.flush();
		}),
		RUNS,
	));

test("undoing a restore keeps what was entered since", async () => {
	const file = fileOf(await phoneAfter([holdingSaved(holding(1))]));
	const phone = await phoneAfter();
	restore(phone, file);
	[holdingSaved(holding(2)), undoLatest()].forEach(phone.dispatch);
	expect(entered(phone).holdings).toEqual([holding(2)]);
});

test("a backup has neither the installId nor the entitlement", async () => {
	const phone = await phoneAfter([storeAnswered(LIFETIME)]);
	expect(fileOf(phone)).not.toMatch(new RegExp(`lifetime|${phone.getState().device.installId}`));
});

test("a wrong, cut or newer file is refused by its cause, and a bad value costs only itself", async () => {
	const file = fileOf(await phoneAfter([starred("JPY"), starred("CHF")]));
	const causes = [
		["name;quantity\n", "notABackup"],
		['{"quotes":[]}', "notABackup"],
		["null", "notABackup"],
		["", "cut"],
		[file.slice(0, -20), "cut"],
		[file.replace('"version":1', '"version":2'), "newer"],
		[file.replace('"gold":{"version":2', '"gold":{"version":9'), "newer"],
		[file.replace('"holdings"', '"other"'), "damaged"],
		[file + " ".repeat(11_000_000), "tooLarge"],
	];
	expect(causes.map(([each]) => readBackup(each))).toEqual(causes.map(([, cause]) => cause));
	const resaved = `\uFEFF${JSON.stringify(JSON.parse(file), null, 2).replaceAll("\n", "\r\n")}`;
	expect(readBackup(resaved)).toEqual(readBackup(file));
	expect(readBackup(file.replace("JPY", "BGN"))).toMatchObject({
		isDamaged: true,
		data: { favorites: { items: [{ code: "CHF" }] } },
	});
});

test("a merge that the phone couldn't keep is refused", async () => {
	const withAlarms = async (first) =>
		(await phoneAfter(several(300, (at) => alarmSaved(alarm(first + at))))).getState();
	const [own, saved] = [await withAlarms(0), await withAlarms(300)];
	expect(overflowOf(own, newEntries(own, own))).toBeNull();
	expect(overflowOf(own, newEntries(own, saved))).toBe("alarms");
});

test("restored alarms displace none of the phone's, and one whose level is passed comes back off", async () => {
	const file = fileOf(
		await phoneAfter([alarm(1, { level: 39 }), alarm(2), alarm(3), alarm(4)].map((each) => alarmSaved(each))),
	);
	const time = new Date(START).toISOString();
	const received = {
		quotes: [{ code: "USD", buy: 40, sell: 40, prevClose: null, changePct: null, updatedAt: time }],
		fetchedAt: time,
	};
	const phone = await phoneAfter(
		[snapshotReceived({ received, clock: null, at: START }), ...several(3, (at) => alarmSaved(alarm(10 + at)))],
		FREE_ENTITLEMENT,
	);
	restore(phone, file);
	const { items, overLimit } = phone.getState().alarms;
	expect(items.map(({ enabled }) => enabled)).toEqual([true, true, true, false, true, true, false]);
	expect(overLimit).toEqual([alarm(4).id]);
});

test("a backup's offer for a list isn't held against the phone's own list", async () => {
	const withLine = (id) => lineSaved({ listId: "first", line: line(id) });
	const file = fileOf(
		await phoneAfter([withLine("there"), formChanged({ listOffer: { text: "5000", language: "en" } })]),
	);
	const phone = await phoneAfter([withLine("here")]);
	restore(phone, file);
	expect(phone.getState().gold.form.listOffer.text).toBe("");
});
