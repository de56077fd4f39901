import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { interestOf, ownerOf } from "../src/alarms/interests";
import { alarmOf, deviceOf, runMarket, storeAlarms } from "./support/device";
import { connectTo, NOON } from "./support/harness";

const times = (count, make) => Array.from({ length: count }, (_, at) => make(at));

describe("a device's alarms", () => {
	test("are created, changed and deleted, and deleting twice is no error", async () => {
		const phone = deviceOf(await runMarket());
		const alarm = alarmOf({ level: 41.12345678 });
		expect(await phone.put(alarm)).toMatchObject({ status: 200, body: alarm });
		const changed = { ...alarm, code: "EUR", direction: "below", level: 43, enabled: false };
		await phone.put(changed);
		expect(await phone.alarms()).toEqual([changed]);
		for (let time = 0; time < 2; time++) expect((await phone.call("DELETE", `/alarms/${alarm.id}`)).status).toBe(204);
		expect(await phone.alarms()).toEqual([]);
	});

	test("are listed oldest first, however their times are written", async () => {
		const phone = deviceOf(await runMarket());
		const alarms = ["2027-01-05T12:00:00+03:00", "2027-01-05T10:00:00Z", "2027-01-05T10:00:00.500Z"].map((createdAt) =>
			alarmOf({ createdAt }),
		);
		await Promise.all(alarms.map(phone.put));
		expect(await phone.alarms()).toEqual(alarms);
	});

	test("and its messages can't be read or changed by another device", async () => {
		const market = await runMarket();
		const [phone, other] = [deviceOf(market), deviceOf(market)];
		const { body: fired } = await phone.put(alarmOf({ level: 39 }));
		const [message] = await phone.messages();
		expect([await other.alarms(), await other.messages()]).toEqual([[], []]);

		await other.put({ ...fired, level: 50, enabled: true });
		await other.call("DELETE", `/alarms/${fired.id}`);
		await other.acknowledge(message);
		expect([await phone.alarms(), await phone.messages()]).toEqual([[fired], [message]]);
		expect(await deviceOf(market, phone.installId.toUpperCase()).alarms()).toEqual([fired]);
	});

	test("leave the installId out of the log, the replies and the database, also when a request fails", async () => {
		const market = await runMarket();
		const db = await connectTo(market.database);
		const phone = deviceOf(market);
		const replies = [
			await phone.put(alarmOf({ level: 39 })),
			await phone.setSummary(true),
			await phone.put(alarmOf({ level: 0 })),
		];
		const rows = await Promise.all(
			["alarms", "devices", "messages"].map((table) => db.selectFrom(table).selectAll().execute()),
		);
		await sql`drop table alarms`.execute(db);
		replies.push(await phone.put(alarmOf()));

		expect(replies.map(({ status }) => status)).toEqual([200, 200, 400, 500]);
		expect(market.logs.join()).toContain("PUT /alarms/:id");
		expect(JSON.stringify([market.logs, replies, rows])).not.toContain(phone.installId);
	});
});

describe("bad input", () => {
	test("in an alarm gets a 400 that names the field, and changes nothing", async () => {
		const phone = deviceOf(await runMarket());
		const alarm = alarmOf();
		await phone.put(alarm);
		const wrong = {
			id: [randomUUID(), "1"],
			code: ["XYZ", "TRY", "usd", "toString", undefined],
			direction: ["up", null],
			level: [0, -1, "42", null, undefined, 1e300, 5e-324],
			enabled: [1, "true", undefined],
			state: ["armed"],
			createdAt: ["yesterday", "2027-02-30T00:00:00Z", `2027-01-05T10:00:00.${"0".repeat(99)}Z`],
			triggeredAt: [5, "0000-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"],
		};
		for (const [field, values] of Object.entries(wrong)) {
			for (const value of values) {
				const { body } = await phone.call("PUT", `/alarms/${alarm.id}`, { ...alarm, enabled: false, [field]: value });
				expect(body, `${field}: ${value}`).toMatchObject({
					statusCode: 400,
					message: expect.stringContaining(`body/${field}`),
				});
			}
		}
		expect(await phone.alarms()).toEqual([alarm]);
	});

	test("in the path, the body or its type gets a 4xx that no cache keeps", async () => {
		const phone = deviceOf(await runMarket());
		const path = `/alarms/${randomUUID()}`;
		for (const [request, status, message] of [
			[["PUT", "/alarms/7", alarmOf()], 400, "params/id"],
			[["DELETE", "/messages/a%00b"], 400, "params/id"],
			[["PUT", "/device", { summaryOn: "yes" }], 400, "body/summaryOn"],
			[["PUT", path, '{"code":'], 400, "JSON"],
			[["PUT", path, "null"], 400, "body"],
			[["PUT", path], 400, "empty"],
			[["PUT", path, alarmOf({ note: "x".repeat(5000) })], 413, "too large"],
			[["PUT", path, "a=1", { "content-type": "application/x-www-form-urlencoded" }], 415, "Unsupported"],
		]) {
			const reply = await phone.call(...request);
			expect([reply.status, reply.body.message, reply.headers.get("cache-control")]).toEqual([
				status,
				expect.stringContaining(message),
				"no-store",
			]);
		}
		expect(await phone.alarms()).toEqual([]);
	});

	test("in X-Install-Id is refused on every route of a device", async () => {
		const market = await runMarket();
		const alarm = alarmOf();
		const refusal = { statusCode: 400, message: expect.stringContaining("x-install-id") };
		expect(await market.get("/alarms")).toMatchObject(refusal);
		for (const request of [
			["GET", "/alarms"],
			["GET", "/messages"],
			["PUT", `/alarms/${alarm.id}`, alarm],
			["PUT", "/device", { summaryOn: true }],
			["DELETE", `/alarms/${alarm.id}`],
			["DELETE", "/messages/1"],
		])
			expect((await deviceOf(market, "undefined").call(...request)).body).toMatchObject(refusal);
	});
});

describe("limits", () => {
	test("the 51st enabled alarm gets 409, also when the requests race", async () => {
		const phone = deviceOf(await runMarket());
		const replies = await Promise.all(times(70, () => phone.put(alarmOf())));
		expect(replies.map(({ status }) => status).sort()).toEqual([...times(50, () => 200), ...times(20, () => 409)]);

		const [first] = await phone.alarms();
		const spare = alarmOf({ enabled: false });
		const statuses = [];
		for (const edit of [
			{ ...first, level: 42 },
			spare,
			{ ...spare, enabled: true },
			{ ...first, enabled: false },
			{ ...spare, enabled: true },
		])
			statuses.push((await phone.put(edit)).status);
		expect(statuses).toEqual([200, 200, 409, 200, 200]);
	});

	test("a device keeps at most 500 alarms, and can still change them", async () => {
		const market = await runMarket();
		const phone = deviceOf(market);
		await storeAlarms(
			await connectTo(market.database),
			phone.installId,
			times(499, () => ({ enabled: 0 })),
		);
		const last = alarmOf();
		expect((await phone.put(last)).status).toBe(200);
		expect((await phone.put(alarmOf())).body).toMatchObject({
			statusCode: 422,
			message: expect.stringContaining("500"),
		});
		expect((await phone.put({ ...last, level: 42 })).status).toBe(200);
	});

	test("a device with 1,000 messages waiting arms nothing until it acknowledges one", async () => {
		const market = await runMarket();
		const phone = deviceOf(market);
		const interest = interestOf(ownerOf(phone.installId));
		const db = await connectTo(market.database);
		await db
			.insertInto("messages")
			.values(times(1000, (at) => ({ interest, id: `m${at}`, body: "{}", sent_at: NOON })))
			.execute();
		expect((await phone.put(alarmOf())).body).toMatchObject({
			statusCode: 422,
			message: expect.stringContaining("Acknowledge"),
		});
		await phone.acknowledge({ id: "m0" });
		expect((await phone.put(alarmOf())).status).toBe(200);
	});

	test("past 600 writes in a minute a device must wait, but can read, and others at its address can write", async () => {
		const market = await runMarket();
		const phone = deviceOf(market);
		// Refused writes count too, and don't wait for the disk.
		for (let sent = 0; sent < 600; sent += 20) {
			const replies = await Promise.all(times(20, () => phone.setSummary("no")));
			expect(replies.map(({ status }) => status)).not.toContain(429);
		}
		const { status, headers } = await phone.put(alarmOf());
		expect([status, headers.get("retry-after")]).toEqual([429, expect.stringMatching(/^\d+$/)]);
		expect(await phone.alarms()).toEqual([]);
		expect((await phone.call("HEAD", "/alarms")).status).toBe(200);
		expect((await deviceOf(market).put(alarmOf())).status).toBe(200);
	});
});
