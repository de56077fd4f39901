import { describe, expect, test } from "@jest/globals";
import { alarm, holding, several } from "../../../e2e/support/storedData";
import { openStore } from "../support/store";
import {
	alarmSaved,
	alarmDeleted,
	alarmTurned,
	editAccepted,
	limitApplied,
	messageShown,
	serverListed,
} from "@/store/alarms/alarmsSlice";
import { pinned, unitChosen, unitRemoved, unpinned } from "@/store/converter/converterSlice";
import { favoritesReordered, starred, unstarred } from "@/store/favorites/favoritesSlice";
import { holdingSaved } from "@/store/holdings/holdingsSlice";
import { callEnded, networkChanged } from "@/store/prices/connectionSlice";

const after = async (...actions) => {
	const store = await openStore();
	actions.forEach(store.dispatch);
	return store.getState();
};

describe("the alarm queue", () => {
	const [one, two] = several(2, alarm);
	const accepted = (each, edits = 1) => editAccepted({ id: each.id, edits, alarm: each });

	test("an alarm whose firing was shown isn't sent again to a server that has forgotten it", async () => {
		const message = { ...one, id: "told", kind: "alarm", alarmId: one.id, triggeredAt: "2027-01-06T08:00:00Z" };
		const { alarms } = await after(
			alarmSaved(one),
			alarmSaved(two),
			accepted(one),
			accepted(two),
			messageShown(message),
			serverListed([]),
		);
		expect(alarms.items[0]).toMatchObject({ enabled: false, state: "triggered" });
		expect(alarms.queued).toEqual({ [two.id]: 1 });
	});

	test("an edit that is made while another is on its way stays queued", async () => {
		const { alarms } = await after(alarmSaved(one), alarmTurned({ id: one.id, enabled: false }), accepted(one));
		expect(alarms).toMatchObject({ items: [{ enabled: false }], queued: { [one.id]: 2 } });
	});

	test("the server's list brings firings, and undoes no queued edit or deletion", async () => {
		const fired = { ...two, enabled: false, state: "triggered", triggeredAt: "2027-01-06T08:00:00Z" };
		const { alarms } = await after(
			alarmSaved(one),
			alarmSaved(two),
			accepted(two),
			alarmDeleted(one.id),
			serverListed([one, fired]),
		);
		expect(alarms.items).toEqual([fired]);
		expect(Object.keys(alarms.queued)).toEqual([one.id]);
	});

	test("an alarm that the server has lost is sent again", async () => {
		const { alarms } = await after(alarmSaved(one), accepted(one), serverListed([]));
		expect(alarms).toMatchObject({ items: [one], queued: { [one.id]: 1 } });
	});

	test("a lower limit keeps the oldest on, and queues the rest", async () => {
		const all = several(7, alarm).reverse();
		const { alarms } = await after(...all.flatMap((each) => [alarmSaved(each), accepted(each)]), limitApplied(5));
		expect(alarms.items.map(({ enabled }) => enabled)).toEqual([false, false, true, true, true, true, true]);
		expect(Object.keys(alarms.queued).sort()).toEqual([alarm(6).id, alarm(7).id]);
	});
});

test("favorites keep consecutive positions, and one starred during a drag keeps its place", async () => {
	const { favorites } = await after(
		...["USD", "EUR", "GRA", "BTC", "USD"].map(starred),
		unstarred("EUR"),
		favoritesReordered(["GRA", "USD"]),
	);
	expect(favorites.items).toEqual(["GRA", "USD", "BTC"].map((code, position) => ({ code, position })));
});

test("choosing the other end's unit swaps the pair, a popular pair can't be unpinned, and two units stay", async () => {
	const own = { from: "GRA", to: "USD" };
	const { converter } = await after(
		unitChosen({ end: "from", unit: "TRY" }),
		...[own, own].map(pinned),
		unpinned({ from: "USD", to: "TRY" }),
		...["TRY", "USD", "EUR"].map(unitRemoved),
	);
	expect(converter).toMatchObject({ pair: { from: "TRY", to: "USD" }, units: ["EUR", "GRA"] });
	expect(converter.chips).toHaveLength(7);
});

test("saving a holding twice changes it in its place", async () => {
	const { holdings } = await after(...[holding(1), holding(2), holding(1, { quantity: "9" })].map(holdingSaved));
	expect(holdings.items.map(({ quantity }) => quantity)).toEqual(["9", "2"]);
});

test("a call that gets no reply without a network is put down to the network", async () => {
	const { connection } = await after(
		callEnded({ outcome: "ok", now: 1 }),
		networkChanged(false),
		callEnded({ outcome: "timeout", now: 2 }),
	);
	expect(connection).toMatchObject({ outcome: "noNetwork", checkedAt: 1, now: 2 });
});
