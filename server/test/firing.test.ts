import { randomUUID } from "node:crypto";
import { HOUR, MINUTE, toIso } from "@lira/core";
import { describe, expect, test } from "vitest";
import { alarmOf, deviceOf, runMarket, storeAlarms } from "./support/device";
import { PRICES } from "./support/feedServer";
import { connectTo, feedsFile, localFeed, newDatabase, NOON, runServer, SOON, spawnServer } from "./support/harness";

const firedIds = async (phone) => (await phone.messages()).map(({ alarmId }) => alarmId).sort();

describe("an alarm", () => {
	test("fires once when the sell price reaches its level, from either side", async () => {
		const market = await runMarket();
		const phone = deviceOf(market);
		const [above, below] = [alarmOf({ level: 41 }), alarmOf({ code: "EUR", direction: "below", level: 43 })];
		const quiet = [
			alarmOf({ level: 41.0001 }),
			alarmOf({ level: 40.5, enabled: false }),
			alarmOf({ code: "EUR", direction: "below", level: 42.95 }),
			alarmOf({ code: "GBP", direction: "below", level: 100 }),
		];
		await Promise.all([above, below, ...quiet].map(phone.put));
		await market.moveTo(NOON + MINUTE, { USD: [40.9, 41], EUR: [42.9, 43] });
		await expect.poll(() => firedIds(phone), SOON).toEqual([above.id, below.id].sort());

		const triggeredAt = toIso(NOON + MINUTE);
		expect(await phone.alarms()).toEqual(
			expect.arrayContaining([{ ...above, enabled: false, state: "triggered", triggeredAt }, ...quiet]),
		);
		expect(await phone.messages()).toContainEqual({
			id: expect.any(String),
			kind: "alarm",
			alarmId: above.id,
			code: "USD",
			direction: "above",
			level: 41,
			price: 41,
			triggeredAt,
			sample: false,
		});

		await market.stop();
		const restarted = await runMarket({ database: market.database, prices: market.feed.prices, at: NOON + 2 * MINUTE });
		await restarted.moveTo(NOON + 3 * MINUTE);
		expect(await firedIds(deviceOf(restarted, phone.installId))).toEqual([above.id, below.id].sort());
	});

	test("that is already true fires at once, and its message waits until it is acknowledged", async () => {
		const phone = deviceOf(await runServer({ now: () => NOON }));
		expect((await phone.put(alarmOf({ level: 1 }))).body).toMatchObject({ enabled: false, state: "triggered" });
		const messages = await phone.messages();
		expect(messages).toMatchObject([{ kind: "alarm", sample: true }]);
		expect(await phone.messages()).toEqual(messages);
		for (let time = 0; time < 2; time++) expect((await phone.acknowledge(messages[0])).status).toBe(204);
		expect(await phone.messages()).toEqual([]);
	});

	test("is armed again only by an edit that has seen its last firing", async () => {
		const market = await runMarket();
		const phone = deviceOf(market);
		const alarm = alarmOf({ level: 39 });
		const replies = await Promise.all([alarm, alarm, alarm].map(phone.put));
		const fired = replies[0].body;
		expect(replies.map(({ body }) => body)).toEqual([fired, fired, fired]);
		expect(await phone.messages()).toHaveLength(1);

		market.clock.at += MINUTE;
		const rearm = { ...fired, enabled: true };
		const { body: firedAgain } = await phone.put(rearm);
		expect(firedAgain).toEqual({ ...fired, triggeredAt: toIso(NOON + MINUTE) });
		expect((await phone.put(rearm)).body).toEqual(firedAgain);
		expect(await phone.messages()).toHaveLength(2);
		expect((await phone.put({ ...firedAgain, enabled: true, level: 45 })).body).toEqual({ ...alarm, level: 45 });
	});

	test("that fired before the server lost it comes back as triggered, with no new message", async () => {
		const phone = deviceOf(await runMarket());
		const alarm = alarmOf({ level: 39, enabled: false, state: "triggered", triggeredAt: "2027-01-05T11:00:00Z" });
		expect([(await phone.put(alarm)).body, await phone.messages()]).toEqual([alarm, []]);
	});

	test("is not fired by a frozen quote or a withheld one", async () => {
		const market = await runMarket({
			prices: { ...PRICES, USD: [39.95, 40, null, { updatedAt: toIso(NOON - HOUR) }] },
		});
		const phone = deviceOf(market);
		const [frozen, withheld, current] = [
			alarmOf({ level: 39 }),
			alarmOf({ code: "EUR", level: 100 }),
			alarmOf({ code: "BTC", level: 4_100_000 }),
		];
		await Promise.all([frozen, withheld, current].map(phone.put));
		await market.moveTo(NOON + MINUTE, { EUR: [4390, 4400], BTC: [4_190_000, 4_200_000] });
		await expect.poll(() => firedIds(phone), SOON).toEqual([current.id]);

		await market.moveTo(NOON + 2 * MINUTE, { USD: [40, 40.05] });
		await expect.poll(() => firedIds(phone), SOON).toEqual([current.id, frozen.id].sort());
	});
});

test("a server that is killed in the middle of firing leaves each alarm's message exactly once", async () => {
	const COUNT = 20_000;
	const database = await newDatabase();
	const db = await connectTo(database);
	await storeAlarms(
		db,
		randomUUID(),
		Array.from({ length: COUNT }, (_, at) => ({ owner: `owner-${at % 1000}` })),
	);
	const firedRows = () => db.selectFrom("alarms").select("id").where("enabled", "=", 0).execute();
	const anyFired = () => db.selectFrom("messages").select("id").where("interest", "!=", "summary").limit(1).execute();
	const feed = await localFeed();
	const settings = { ...database, FEEDS: feedsFile([feed]) };

	const first = await spawnServer(settings);
	feed.prices = { USD: [41.9, 42] };
	await expect.poll(anyFired, { ...SOON, interval: 1 }).toHaveLength(1);
	await first.kill();
	expect((await firedRows()).length).toBeLessThan(COUNT);

	await spawnServer(settings);
	await expect.poll(async () => (await firedRows()).length, { ...SOON, interval: 250 }).toBe(COUNT);
	const messages = await db.selectFrom("messages").select("body").where("interest", "!=", "summary").execute();
	expect(messages.map(({ body }) => JSON.parse(body).alarmId).sort()).toEqual(
		(await firedRows()).map(({ id }) => id).sort(),
	);
}, 90_000);
