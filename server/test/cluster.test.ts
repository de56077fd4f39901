import { exec } from "node:child_process";
import { randomUUID } from "node:crypto";
import { renameSync, writeFileSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import { HOUR } from "@lira/core";
import { describe, expect, onTestFinished, test } from "vitest";
import { alarmOf, deviceOf, storeAlarms } from "./support/device";
import { PRICES } from "./support/feedServer";
import {
	connectTo,
	feedsFile,
	localFeed,
	newDatabase,
	NOON,
	POSTGRES_URL,
	scratchFile,
	SOON,
	spawnServer,
} from "./support/harness";

const RESTART = process.env.TEST_DATABASE_RESTART;

/** Three servers that start together on an empty database, an hour before the noon summary. */
const startCluster = async () => {
	let shift = NOON - HOUR - Date.now();
	const shiftFile = scratchFile(String(shift));
	const feed = await localFeed(PRICES, () => Date.now() + shift);
	const database = await newDatabase();
	const settings = {
		...database,
		FEEDS: feedsFile([feed]),
		NODE_OPTIONS: `--import ${new URL("support/shiftClock.js", import.meta.url)}`,
		CLOCK_SHIFT_FILE: shiftFile,
	};
	const servers = await Promise.all([1, 2, 3].map(() => spawnServer(settings)));
	const reachNoon = () => {
		shift += HOUR;
		writeFileSync(`${shiftFile}.next`, String(shift));
		renameSync(`${shiftFile}.next`, shiftFile);
	};
	await allServe(servers, 40);
	return { servers, feed, database, reachNoon };
};

const allServe = (servers, sell) =>
	expect
		.poll(() => Promise.all(servers.map(async (server) => (await server.quote("USD"))?.sell)), SOON)
		.toEqual(servers.map(() => sell));

const pollersOf = async (servers) => {
	const healths = await Promise.all(servers.map((server) => server.get("/health")));
	return servers.filter((_, at) => healths[at].polling);
};

/** Asks for prices and saves alarms without a pause, until it is stopped. */
const keepUsing = (servers) => {
	const [statuses, saved] = [new Set(), []];
	let going = true;
	const running = Promise.all(
		servers.map(async (server) => {
			while (going) {
				const [phone, alarm] = [deviceOf(server), alarmOf()];
				statuses.add((await phone.call("GET", "/quotes")).status);
				if ((await phone.put(alarm)).status === 200) saved.push(alarm.id);
				await sleep(20);
			}
		}),
	);
	const stop = () => {
		going = false;
		return running;
	};
	onTestFinished(stop);
	const saveMore = () => {
		const before = saved.length;
		return expect.poll(() => saved.length, SOON).toBeGreaterThan(before + 10);
	};
	return { statuses, saved, saveMore, stop };
};

const expectEachFiredOnce = async (db, ids) => {
	await expect
		.poll(() => db.selectFrom("alarms").select("id").where("enabled", "=", 1).limit(1).execute(), SOON)
		.toEqual([]);
	const stored = new Set((await db.selectFrom("alarms").select("id").execute()).map(({ id }) => id));
	const messages = await db.selectFrom("messages").select("body").where("interest", "!=", "summary").execute();
	expect(ids.filter((id) => !stored.has(id))).toEqual([]);
	expect(messages.map(({ body }) => JSON.parse(body).alarmId).sort()).toEqual([...stored].sort());
};

describe.skipIf(!POSTGRES_URL)("three servers on one PostgreSQL", () => {
	test("have one poller, serve the same prices, and share a device's limit", async () => {
		const { servers, feed } = await startCluster();
		feed.prices = { USD: [40.4, 40.5] };
		await allServe(servers, 40.5);
		expect(await pollersOf(servers)).toHaveLength(1);

		const installId = randomUUID();
		const replies = await Promise.all(
			Array.from({ length: 75 }, (_, at) => deviceOf(servers[at % 3], installId).put(alarmOf())),
		);
		expect([200, 409].map((code) => replies.filter(({ status }) => status === code).length)).toEqual([50, 25]);
	});

	test.each(
		[
			["the poller is killed", true, (poller) => poller.kill()],
			["the database crashes and restarts", false, () => promisify(exec)(RESTART)],
		].filter(([, kills]) => kills || RESTART),
	)("keep serving, and lose or repeat nothing, when %s during a wave of alarms", async (_name, kills, disaster) => {
		const { servers, feed, database, reachNoon } = await startCluster();
		const db = await connectTo(database);
		const [poller] = await pollersOf(servers);
		const survivors = servers.filter((server) => !kills || server !== poller);
		const [phone, idle] = survivors.map((server) => deviceOf(server));
		await Promise.all([phone.setSummary(true), idle.setSummary(true)]);
		reachNoon();
		await expect.poll(phone.messages, SOON).toMatchObject([{ kind: "summary" }]);
		const [summary] = await phone.messages();
		await phone.acknowledge(summary);

		await storeAlarms(
			db,
			randomUUID(),
			Array.from({ length: 5000 }, () => ({})),
		);
		const use = keepUsing(survivors);
		await use.saveMore();
		feed.prices = { USD: [41.9, 42] };
		await expect
			.poll(() => db.selectFrom("alarms").select("id").where("enabled", "=", 0).limit(1).execute(), {
				...SOON,
				interval: 5,
			})
			.toHaveLength(1);
		await disaster(poller);

		feed.prices = { USD: [42.9, 43] };
		await allServe(survivors, 43);
		await use.saveMore();
		await use.stop();
		await expect.poll(() => pollersOf(survivors), SOON).toHaveLength(1);
		expect([...use.statuses]).toEqual([200]);
		await expectEachFiredOnce(db, use.saved);
		expect([await phone.messages(), await idle.messages()]).toEqual([[], [summary]]);
		expect(await Promise.all(survivors.map((server) => server.kill("SIGTERM")))).toEqual(survivors.map(() => 0));
	});
});
