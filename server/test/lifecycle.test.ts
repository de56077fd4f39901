import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { alarmOf, deviceOf } from "./support/device";
import { connectTo, localFeed, newDatabase, runCommand, runServer, SOON, spawnServer } from "./support/harness";

test("on SIGTERM the server finishes a request under way, stores it, and exits with 0", async () => {
	const database = await newDatabase();
	const server = await spawnServer(database);
	const [installId, alarm] = [randomUUID(), alarmOf({ level: 1000 })];
	const put = request(`${server.url}/alarms/${alarm.id}`, {
		method: "PUT",
		headers: { "x-install-id": installId, "content-type": "application/json", expect: "100-continue" },
	});
	await once(put, "continue");

	const exited = server.kill("SIGTERM");
	await expect
		.poll(
			() =>
				server.get("/health").then(
					() => "open",
					() => "closed",
				),
			SOON,
		)
		.toBe("closed");
	const [response] = await once(put.end(JSON.stringify(alarm)), "response");
	expect([await json(response), await exited]).toEqual([alarm, 0]);
	expect(await deviceOf(await runServer({ database }), installId).alarms()).toEqual([alarm]);
});

test("the longest list of feeds starts without a warning from Node", async () => {
	const emitWarning = vi.spyOn(process, "emitWarning");
	onTestFinished(() => emitWarning.mockRestore());
	const { url } = await localFeed();
	const server = await runServer({
		feeds: Array.from({ length: 20 }, (_, at) => ({ url, config: { name: `feed-${at}` } })),
	});
	await expect.poll(() => server.quote("USD"), SOON).toBeDefined();
	expect(emitWarning.mock.calls.map(String)).toEqual([]);
});

describe("the database", () => {
	test("is left as it was by a migration that fails, which runs once the cause is gone", async () => {
		const database = await newDatabase();
		const db = await connectTo(database);
		const tables = async () => (await db.introspection.getTables()).map(({ name }) => name).sort();
		// As before any migration, but with the last table of the alarms' one in the way.
		await sql`delete from kysely_migration`.execute(db);
		for (const table of await tables()) if (table !== "messages") await db.schema.dropTable(table).execute();
		const before = await tables();

		await expect(runServer({ database })).rejects.toThrow(/can't be opened.*messages.*already exists/);
		expect(await tables()).toEqual(before);
		await db.schema.dropTable("messages").execute();
		expect((await deviceOf(await runServer({ database })).put(alarmOf())).status).toBe(200);
	});

	test("is refused, with the cause, if a newer release wrote it", async () => {
		const database = await newDatabase();
		await sql`insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')`.execute(
			await connectTo(database),
		);
		expect(await runCommand(["serve"], database)).toMatchObject({
			code: 1,
			stderr: expect.stringMatching(/^The database in .* can't be opened: it was written by a newer release\n$/),
		});
	});
});

test.each([
	["", /serve[^]*feeds[^]*history/],
	["serve", /DATABASE_URL/],
	["feeds", /check/],
	["feeds check", /--format/],
	["history", /import/],
	["history import", /--code[^]*--date-order/],
])("lira-tracker %s --help says how to use it", async (command, content) => {
	const { code, stdout } = await runCommand([...command.split(" ").filter(Boolean), "--help"]);
	expect([code, stdout]).toEqual([0, expect.stringContaining(`Usage: lira-tracker ${command}`)]);
	expect(stdout).toMatch(content);
});
