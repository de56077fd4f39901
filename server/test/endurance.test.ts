// Prices keep coming whatever else goes wrong. The built server runs with a small heap.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, openSync, writeSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test } from "vitest";
import { alarmOf, deviceOf, runMarket } from "./support/device";
import { PRICES, sending } from "./support/feedServer";
import {
	CLI,
	connectTo,
	feedsFile,
	localFeed,
	localServer,
	NOON,
	POSTGRES_URL,
	runCommand,
	runServer,
	scratchFolder,
	SOON,
	spawnServer,
} from "./support/harness";

const SMALL_HEAP = { NODE_OPTIONS: "--max-old-space-size=128" };

test.runIf(existsSync("/dev/full"))("a full disk under the log costs only the log", async () => {
	const feed = await localFeed();
	const failing = await localServer(sending("", 500));
	const { port, url, close } = await localServer();
	await close();
	const full = openSync("/dev/full", "w");
	const child = spawn(process.execPath, [CLI, "serve"], {
		env: { ...SMALL_HEAP, PORT: String(port), DATA_DIR: scratchFolder(), FEEDS: feedsFile([feed, failing]) },
		stdio: ["ignore", full, full],
	});
	onTestFinished(() => void child.kill("SIGKILL"));
	await expect.poll(() => failing.requests.length, SOON).toBeGreaterThan(2);
	expect((await fetch(`${url}/quotes`)).status).toBe(200);
	child.kill("SIGTERM");
	expect(await once(child, "exit")).toEqual([0, null]);
});

const many = (count, make) => Array.from({ length: count }, (_, at) => make(at)).join(",");

test.each([
	["2.4 million numbers", () => `{"quotes":[${many(2_400_000, () => 0)}]}`],
	["400,000 keys", () => `{${many(400_000, (at) => `"${at}":{}`)}}`],
	["a million tags", () => `<Tarih_Date>${"<a/>".repeat(1_000_000)}</Tarih_Date>`],
	["10,001 rows", () => `{"quotes":[${many(10_001, () => "{}")}]}`],
])("a reply of %s is a failed poll, and the other feed is served", async (_name, reply) => {
	const server = await spawnServer({
		...SMALL_HEAP,
		FEEDS: feedsFile([await localServer(sending(reply())), await localFeed()]),
	});
	await expect
		.poll(() => server.get("/health"), SOON)
		.toMatchObject({
			status: "ok",
			feeds: [{ lastError: { message: expect.stringContaining("too many rows") } }, { ok: true }],
		});
});

test("/health says when alarms can't be written, and a level that was crossed meanwhile fires afterwards", async () => {
	const market = await runMarket();
	const db = await connectTo(market.database);
	const phone = deviceOf(market);
	const [crossed, far, later] = [alarmOf({ level: 40.4 }), alarmOf({ level: 40.6 }), alarmOf({ level: 40.3 })];
	for (const alarm of [crossed, far, later]) await phone.put(alarm);

	await sql`alter table messages rename to away`.execute(db);
	await market.moveTo(NOON + 60_000, { USD: [40.45, 40.5] });
	// The price goes back first, or a reply under way could bring the high one at the later time.
	await market.moveTo(NOON + 60_000, { USD: PRICES.USD });
	await market.moveTo(NOON + 120_000);
	expect(await market.get("/health")).toMatchObject({
		status: "failing",
		stale: false,
		databaseFaults: expect.arrayContaining([expect.objectContaining({ job: "alarms" })]),
	});

	if (POSTGRES_URL) {
		const follower = await runServer({ feeds: [market.feed], database: market.database, now: () => market.clock.at });
		expect(await follower.get("/health")).toMatchObject({ status: "failing", polling: false });
	}

	await db
		.updateTable("alarms")
		.set({ armed_at: NOON + 120_000 })
		.where("id", "=", later.id)
		.execute();
	await sql`alter table away rename to messages`.execute(db);
	await expect.poll(() => market.get("/health"), SOON).toMatchObject({ status: "ok", databaseFaults: [] });
	expect(await phone.messages()).toMatchObject([
		{ alarmId: crossed.id, price: 40.5, triggeredAt: expect.stringContaining("09:01:00") },
	]);
});

describe("on SQLite", () => {
	const start = async (DATA_DIR = scratchFolder()) => {
		const feed = await localFeed();
		const settings = { ...SMALL_HEAP, DATA_DIR, FEEDS: feedsFile([feed]) };
		return { ...(await spawnServer(settings)), feed, settings, file: join(DATA_DIR, "lira-tracker.sqlite") };
	};

	test("another process's write lock holds up no price, and loses no alarm", async () => {
		const server = await start();
		const phone = deviceOf(server);
		await phone.put(alarmOf({ level: 40.4 }));
		const other = new Sqlite(server.file).exec("begin immediate");
		onTestFinished(() => void other.close());

		let isAnswered = false;
		const writing = phone.put(alarmOf()).finally(() => (isAnswered = true));
		for (let count = 0; count < 20; count++) await server.quote("USD");
		expect(isAnswered).toBe(false);
		expect((await writing).status).toBe(500);

		for (const USD of [[40.45, 40.5], PRICES.USD]) {
			server.feed.prices = { ...PRICES, USD };
			await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ sell: USD[1] });
		}
		expect((await server.get("/health")).databaseFaults).toContainEqual(
			expect.objectContaining({ job: "prices", cause: "SQLITE_BUSY" }),
		);
		other.exec("rollback");
		await expect.poll(phone.messages, SOON).toMatchObject([{ price: 40.5 }]);
	});

	test("a damaged table shows in /health before any alarm is due", async () => {
		const first = await start();
		await first.kill("SIGTERM");
		const db = new Sqlite(first.file);
		const page = db.prepare("select rootpage from sqlite_schema where name = 'messages'").pluck().get();
		db.close();
		writeSync(openSync(first.file, "r+"), Buffer.alloc(4096, 7), 0, 4096, (page - 1) * 4096);

		const server = await start(first.settings.DATA_DIR);
		await expect
			.poll(() => server.get("/health"), SOON)
			.toMatchObject({
				status: "failing",
				databaseFaults: expect.arrayContaining([expect.objectContaining({ cause: "SQLITE_CORRUPT" })]),
			});
		expect(await server.quote("USD")).toMatchObject({ sell: 40 });
	});

	test("a second server on the same file is refused, until the first has died", async () => {
		const first = await start();
		expect(await runCommand(["serve"], first.settings)).toMatchObject({
			code: 1,
			stderr: expect.stringContaining("another server is running on it"),
		});
		await first.kill();
		expect(await (await spawnServer(first.settings)).quote("USD")).toMatchObject({ sell: 40 });
	});
});
