import { once } from "node:events";
import { get } from "node:http";
import { pathToFileURL } from "node:url";
import { healthSchema, HOUR, MINUTE, snapshotSchema, toBook } from "@lira/core";
import { describe, expect, test } from "vitest";
import { createSampleFeed } from "../src/feeds/sample/feed";
import { PRICES, sending, snapshotOf } from "./support/feedServer";
import {
	localFeed,
	localServer,
	newDatabase,
	NOON,
	runCommand,
	runServer,
	scratchFile,
	SOON,
	spawnServer,
} from "./support/harness";

const rawGet = async (url, headers) => {
	const [response] = await once(get(url, { headers }), "response");
	return { status: response.statusCode, headers: response.headers, body: Buffer.concat(await response.toArray()) };
};

describe("the sample market", () => {
	test("has all 112 instruments, marked as samples and consistent with each other", async () => {
		const server = await runServer();
		const snapshot = snapshotSchema.parse(await server.get("/quotes"));
		const { USD, ONS, GRA, CEYREK, BTC } = toBook(snapshot.quotes);
		expect([snapshot.quotes.length, snapshot.sample]).toEqual([112, true]);
		expect(GRA.sell / ((ONS.sell * USD.sell) / 31.1035)).toBeCloseTo(1, 2);
		expect(CEYREK.sell / GRA.sell).toBeCloseTo(1.636, 3);
		expect((BTC.usdPrice * USD.sell) / BTC.sell).toBeCloseTo(1, 4);
		expect(healthSchema.parse(await server.get("/health"))).toMatchObject({
			status: "ok",
			sample: true,
			feeds: [{ withheld: [] }],
		});
	});

	test("moves from one minute to the next on a Sunday night", async () => {
		const sunday = Date.parse("2027-01-10T03:00:00+03:00");
		const [before, after] = await Promise.all([sunday, sunday + MINUTE].map((at) => createSampleFeed(() => at).read()));
		expect(after.filter(({ sell }, at) => sell !== before[at].sell).length).toBeGreaterThan(95);
	});

	test("is cleared by the first start with FEEDS, and never comes back to that database", async () => {
		const sample = await runServer();
		await sample.stop();
		const real = await runServer({ database: sample.database, feeds: [await localFeed({ USD: PRICES.USD })] });
		await expect
			.poll(() => real.get("/quotes"), SOON)
			.toEqual({ fetchedAt: expect.any(String), quotes: [expect.objectContaining({ sell: 40 })] });
		await real.stop();
		await expect(runServer({ database: sample.database })).rejects.toThrow(/FEEDS is not set.*real prices/);
	});
});

describe("GET /quotes", () => {
	test("is compressed to under 3.5 KB, and answers 304 when nothing changed", async () => {
		const url = `${(await runServer()).url}/quotes`;
		for (const [accepted, sent] of [
			["gzip", "gzip"],
			["gzip, deflate, br", "br"],
			["br;q=0, gzip", "gzip"],
		]) {
			const { headers, body } = await rawGet(url, { "accept-encoding": accepted });
			expect(headers).toMatchObject({ "content-encoding": sent, vary: "accept-encoding" });
			expect(body.length + JSON.stringify(headers).length).toBeLessThan(3500);
		}
		const plain = await rawGet(url, {});
		expect(JSON.parse(plain.body).quotes).toHaveLength(112);
		const again = await rawGet(url, { "if-none-match": plain.headers.etag });
		expect([again.status, again.body.length, typeof again.headers.date]).toEqual([304, 0, "string"]);
	});

	test("is an error that no cache keeps, until a feed has answered", async () => {
		const server = await runServer({ feeds: [await localServer(sending("", 500))] });
		const response = await fetch(`${server.url}/quotes`);
		expect([response.status, response.headers.get("cache-control")]).toEqual([503, "no-store"]);
		expect(await server.get("/health")).toMatchObject({ status: "stale", fetchedAt: null });
	});

	test("gives the stored snapshot with its true fetchedAt after a restart with every feed down", async () => {
		const feed = await localFeed(PRICES, () => NOON);
		const first = await runServer({ feeds: [feed], now: () => NOON });
		await expect.poll(() => first.quote("USD"), SOON).toBeDefined();
		const before = await first.get("/quotes");
		await first.stop();
		await feed.close();

		const second = await runServer({ feeds: [feed], database: first.database, now: () => NOON + 2 * HOUR });
		await expect
			.poll(() => second.get("/health"), SOON)
			.toMatchObject({ stale: true, feeds: [{ ok: false, lastSuccess: "2027-01-06T09:00:00Z" }] });
		expect(await second.get("/quotes")).toEqual(before);
	});

	test("can come from a file", async () => {
		const server = await runServer({ feeds: [{ url: pathToFileURL(scratchFile(snapshotOf())).href }] });
		await expect.poll(() => server.quote("EUR"), SOON).toMatchObject({ buy: 43.9, sell: 44, source: "main" });
	});
});

describe("the command", () => {
	const feed = { name: "main", url: "http://127.0.0.1:9/?key=s3cret", format: "snapshot" };

	test.each([
		[() => ({ PORT: "eighty" }), /^PORT must/],
		[() => ({ PORT: "70000" }), /^PORT must/],
		[() => ({ HOST: "not a host" }), /^HOST must/],
		[() => ({ DATA_DIR: scratchFile("a file") }), /DATA_DIR/],
		[() => ({ DATABASE_URL: "mysql://s3cret" }), /^DATABASE_URL must/],
		[() => ({ DATABASE_URL: "postgres://me:s3cret@127.0.0.1:9/none" }), /DATABASE_URL can't be opened/],
		[() => ({ TRUST_PROXY: "yes" }), /^TRUST_PROXY must/],
		[() => ({ FEEDS: feed.url }), /^FEEDS must be the path/],
		[() => ({ FEEDS: scratchFile('[{"url": s3cret}]') }), /^FEEDS.*not valid JSON/],
		[() => ({ FEEDS: scratchFile([]) }), /^FEEDS: lists no feed/],
		[() => ({ FEEDS: scratchFile([feed, feed]) }), /^FEEDS: has two feeds/],
		[() => ({ FEEDS: scratchFile([{ ...feed, format: "csv" }]) }), /^FEEDS\[0\]\.format/],
		[() => ({ FEEDS: scratchFile([{ ...feed, everySeconds: 0 }]) }), /^FEEDS\[0\]\.everySeconds/],
		[() => ({ FEEDS: scratchFile([{ ...feed, scale: { YEN: 100 } }]) }), /^FEEDS\[0\]\.scale\.YEN/],
		[() => ({ FEEDS: scratchFile([{ ...feed, every: 5 }]) }), /^FEEDS\[0\].*every/],
	])("stops on wrong setting %#, and names it", async (settings, message) => {
		const { code, stderr } = await runCommand(["serve"], settings());
		expect([code, stderr]).toEqual([1, expect.stringMatching(message)]);
		expect(stderr).not.toMatch(/s3cret|\n\s+at /);
	});

	test("names PORT when it is taken", async () => {
		const { port } = await localServer(sending(""));
		expect((await runCommand(["serve"], { PORT: String(port) })).stderr).toContain(`PORT ${port} is in use`);
	});

	test("a start with FEEDS on a taken port leaves the database to the sample server that has it", async () => {
		const database = await newDatabase();
		const sample = await runServer({ database });
		const second = { ...database, FEEDS: scratchFile([feed]), PORT: new URL(sample.url).port };
		expect((await runCommand(["serve"], second)).stderr).toContain("is in use");
		await sample.stop();
		expect(await (await runServer({ database })).get("/quotes")).toMatchObject({ sample: true });
	});

	test("serves the app at its links, and exits cleanly on SIGTERM", async () => {
		const server = await spawnServer({});
		for (const path of ["/", "/app/converter?from=USD"])
			expect(await (await fetch(server.url + path)).text()).toContain('id="root"');
		expect((await fetch(`${server.url}/nothing`)).status).toBe(404);
		expect(await server.kill("SIGTERM")).toBe(0);
	});
});
