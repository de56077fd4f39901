import { DAY, HOUR, SECOND } from "@lira/core";
import { expect, test } from "vitest";
import { alarmOf, deviceOf, runMarket } from "./support/device";
import { connectTo, NOON, runServer, SOON } from "./support/harness";

test("GET /device is a 304 until an edit, a firing, an acknowledgement, a deletion or a summary", async () => {
	const market = await runMarket({ at: NOON - HOUR });
	const phone = deviceOf(market);
	const alarm = alarmOf({ level: 40.4 });
	let etag = "";
	const ask = () => phone.call("GET", "/device", undefined, { "if-none-match": etag });
	const expectChange = async (body) => {
		await expect.poll(ask, SOON).toMatchObject({ status: 200, body });
		etag = (await ask()).headers.get("etag");
		expect((await ask()).status).toBe(304);
	};

	await expectChange({ summaryOn: false, alarms: [], messages: [] });
	await phone.put(alarm);
	await expectChange({ alarms: [alarm] });
	await market.moveTo(NOON - SECOND, { USD: [40.45, 40.5] });
	await expectChange({ alarms: [{ state: "triggered" }], messages: [{ alarmId: alarm.id }] });
	await phone.acknowledge((await phone.messages())[0]);
	await expectChange({ messages: [] });
	await phone.call("DELETE", `/alarms/${alarm.id}`);
	await expectChange({ alarms: [] });
	await phone.setSummary(true);
	await expectChange({ summaryOn: true });
	await market.moveTo(NOON);
	await expectChange({ messages: [{ kind: "summary" }] });
	expect((await phone.call("GET", "/device")).headers.get("cache-control")).toBe("no-store");
});

test("a firing is kept for 180 days, and a device for 400 after it was last heard from", async () => {
	const market = await runMarket();
	const db = await connectTo(market.database);
	const [away, present] = [deviceOf(market), deviceOf(market)];
	for (const phone of [away, present]) for (const level of [1, 100]) await phone.put(alarmOf({ level }));
	const count = async (query) => (await query.selectAll().execute()).length;
	const counts = () =>
		Promise.all(
			[
				db.selectFrom("devices"),
				db.selectFrom("alarms"),
				db.selectFrom("messages").where("interest", "!=", "summary"),
			].map(count),
		);

	for (const [days, kept] of [
		[175, [2, 4, 2]],
		[182, [2, 2, 0]],
		[406, [1, 1, 0]],
	]) {
		await market.moveTo(NOON + days * DAY, { BTC: [3_990_000, 4_000_000 + days] });
		await expect.poll(counts, SOON).toEqual(kept);
		await present.messages();
	}
	expect(await present.alarms()).toMatchObject([{ level: 100, enabled: true }]);
});

test("one address adds at most 1,000 devices a day, and those it has go on working", async () => {
	const server = await runServer();
	const phones = Array.from({ length: 1000 }, () => deviceOf(server));
	for (let at = 0; at < phones.length; at += 20)
		await Promise.all(phones.slice(at, at + 20).map((phone) => phone.setSummary(true)));
	expect(await deviceOf(server).put(alarmOf())).toMatchObject({
		status: 429,
		body: { message: expect.stringContaining("new devices") },
	});
	expect((await phones[999].put(alarmOf())).status).toBe(200);
});
