import { gzipSync } from "node:zlib";
import { DAY, HOUR, MINUTE, SECOND } from "@lira/core";
import { describe, expect, test } from "vitest";
import { waitAfter } from "../src/feeds/poller";
import { alarmOf, deviceOf } from "./support/device";
import { PRICES, sending, snapshotOf } from "./support/feedServer";
import { localFeed, localServer, NOON, runServer, SOON } from "./support/harness";

const KEY = "s3cret-key";
const BACKUP_PRICES = { USD: [40.15, 40.2], GBP: [51, 51.2] };

const trickle = (_request, response) => {
	response.writeHead(200);
	const drip = setInterval(() => response.write(" "), 200);
	response.on("close", () => clearInterval(drip));
};

const breakOff = (_request, response) => {
	response.writeHead(200, { "content-length": 5000 }).write('{"quotes":[', () => response.destroy());
};

describe("a faulty feed costs one failed poll, delays no other, and leaks no key", () => {
	test.each([
		["hangs", () => undefined, "within 10 s"],
		["trickles", trickle, "within 10 s"],
		["redirects in a loop", sending("", 302, { location: `/again?key=${KEY}` }), "redirected more than 5"],
		["answers 429", sending(KEY, 429), "answered 429"],
		["answers 503", sending(snapshotOf({ USD: [45, 45] }), 503), "answered 503"],
		["sends HTML", sending(`<html>${KEY}</html>`), "HTML"],
		["sends half its JSON", sending(`{"key":"${KEY}","quotes":[{"co`), "not whole JSON"],
		["breaks off", breakOff, "broke off"],
		["sends nothing", sending(""), "empty"],
		["sends no quotes", sending({ quotes: [] }), "no known instrument"],
		["sends sample prices", sending({ ...snapshotOf(), sample: true }), "sample"],
		["sends over 5 MB", sending(" ".repeat(5_000_001)), "larger than 5 MB"],
		[
			"sends over 5 MB, compressed",
			sending(gzipSync(" ".repeat(50_000_000)), 200, { "content-encoding": "gzip" }),
			"larger than 5 MB",
		],
	])("when it %s", async (_name, fault, cause) => {
		const [main, backup] = [await localFeed(), await localFeed(BACKUP_PRICES)];
		const url = `${main.url.replace("//", `//user:${KEY}@`)}/${KEY}?key=${KEY}`;
		const server = await runServer({ feeds: [{ url, config: { headers: { "X-Key": KEY } } }, backup] });
		await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ sell: 40, source: "main" });

		main.handler = fault;
		backup.prices = { ...BACKUP_PRICES, GBP: [52, 52.2] };
		await expect.poll(() => server.quote("GBP"), { timeout: 8000 }).toMatchObject({ sell: 52.2 });
		await expect.poll(async () => (await server.get("/health")).feeds[0].lastError?.message, SOON).toContain(cause);
		expect(await server.quote("USD")).toMatchObject({ sell: 40.2, source: "backup" });
		expect(await server.quote("EUR")).toMatchObject({ sell: 44, source: "main" });
		expect(JSON.stringify([await server.get("/health"), server.logs])).not.toContain(KEY);
		expect(server.logs.join()).toContain(cause);
	});
});

test("an instrument returns to the first feed when that recovers", async () => {
	const [main, backup] = [await localFeed(), await localFeed(BACKUP_PRICES)];
	await main.close();
	const server = await runServer({ feeds: [main, backup] });
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ source: "backup" });
	await main.reopen();
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ source: "main", sell: 40 });
});

test("a withheld quote comes from the next feed, with its reason in the log and in /health", async () => {
	const server = await runServer({
		feeds: [await localFeed({ ...PRICES, USD: [0, 0] }), await localFeed(BACKUP_PRICES)],
	});
	await expect.poll(async () => (await server.get("/health")).quotes, SOON).toBe(7);
	expect(await server.quote("USD")).toMatchObject({ source: "backup" });
	expect((await server.get("/health")).feeds[0].withheld).toEqual([{ code: "USD", reason: "the sell price is zero" }]);
	expect(server.logs.filter((line) => line.includes("USD is withheld: the sell price is zero"))).toHaveLength(1);
});

test("a feed that freezes gives way, and with none current the newest quote is served with its own time", async () => {
	let now = NOON;
	const [main, backup] = [await localFeed(PRICES, () => now), await localFeed(BACKUP_PRICES, () => now)];
	const server = await runServer({ feeds: [main, backup], now: () => now });
	await expect.poll(async () => (await server.get("/health")).quotes, SOON).toBe(7);

	now += 16 * MINUTE;
	backup.prices = { USD: [41.05, 41.1] };
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ source: "backup", sell: 41.1 });

	now += 16 * MINUTE;
	await expect
		.poll(() => server.get("/health"), SOON)
		.toMatchObject({ fetchedAt: "2027-01-06T09:32:00Z", stale: true });
	expect(await server.quote("USD")).toMatchObject({ source: "backup", updatedAt: "2027-01-06T09:16:00Z" });
});

const BULLETIN_RATE =
	'<Currency Kod="USD"><Unit>1</Unit><ForexBuying>39.1</ForexBuying><ForexSelling>39.2</ForexSelling></Currency>';
const yesterdaysBulletin = async () =>
	Object.assign(await localServer(sending(`<Tarih_Date Tarih="05.01.2027">${BULLETIN_RATE}</Tarih_Date>`)), {
		config: { format: "bank-xml" },
	});

const morePolls = (feed, count) => {
	const polls = feed.requests.length;
	return expect.poll(() => feed.requests.length, SOON).toBeGreaterThan(polls + count);
};

test("a failing feed gives way to yesterday's bulletin only once it is frozen, and that fires no alarm", async () => {
	let now = NOON;
	const main = await localFeed(PRICES, () => now);
	const bank = await yesterdaysBulletin();
	const server = await runServer({ feeds: [main, bank], now: () => now });
	await expect
		.poll(async () => (await server.get("/health")).feeds.every(({ lastSuccess }) => lastSuccess), SOON)
		.toBe(true);
	const device = deviceOf(server);
	await device.put(alarmOf({ direction: "below", level: 39.5 }));

	main.handler = sending("");
	await expect.poll(async () => (await server.get("/health")).feeds[0].lastError, SOON).toBeTruthy();
	expect(await server.quote("USD")).toMatchObject({ sell: 40, source: "main" });

	now += 16 * MINUTE;
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ sell: 39.2, source: "backup" });
	await morePolls(bank, 0);
	await device.put(alarmOf({ direction: "below", level: 39.4 }));
	expect(await device.alarms()).toMatchObject([{ state: "active" }, { state: "active" }]);

	bank.handler = sending(`<Tarih_Date Tarih="06.01.2027">${BULLETIN_RATE.replace("39.2", "39.3")}</Tarih_Date>`);
	now += 4 * HOUR;
	await expect.poll(() => device.alarms(), SOON).toMatchObject([{ state: "triggered" }, { state: "triggered" }]);
});

test("a live feed further down the list is taken before yesterday's bulletin, and fires alarms", async () => {
	let now = NOON;
	const [main, third] = [await localFeed(PRICES, () => now), await localFeed(PRICES, () => now)];
	const server = await runServer({ feeds: [main, await yesterdaysBulletin(), third], now: () => now });
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ source: "main" });
	const device = deviceOf(server);
	await device.put(alarmOf({ level: 40.5 }));
	main.handler = sending("");
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ source: "third" });
	now += 16 * MINUTE;
	third.prices = { USD: [40.95, 41] };
	await expect.poll(() => device.alarms(), SOON).toMatchObject([{ state: "triggered" }]);
	expect(await server.quote("USD")).toMatchObject({ sell: 41, source: "third" });
});

test("a preferred feed that turns up late is held to the prices that a backup has been serving", async () => {
	let now = NOON;
	const [main, backup] = [await localFeed(PRICES, () => now), await localFeed(PRICES, () => now)];
	main.handler = sending("");
	const server = await runServer({ feeds: [main, backup], now: () => now });
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ source: "backup" });
	const device = deviceOf(server);
	await device.put(alarmOf({ level: 60 }));
	await device.put(alarmOf({ code: "BTC", direction: "below", level: 3_000_000 }));

	now += 6 * MINUTE;
	const wrongCoin = { ...PRICES, BTC: [100_000, 100_000] };
	const replies = [{ ...wrongCoin, USD: [79.9, 80] }];
	main.handler = sending(() => snapshotOf(replies.shift() ?? wrongCoin, now));
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ sell: 40, source: "main" });
	await morePolls(main, 1);
	expect(await server.quote("BTC")).toMatchObject({ sell: 4_000_000, source: "backup" });
	expect(await device.alarms()).toMatchObject([{ state: "active" }, { state: "active" }]);
});

test("a backup's wrong first price for a coin neither holds the right one out nor stands in for it", async () => {
	let hoursOn = 0;
	const now = () => Date.now() + hoursOn * HOUR;
	const [main, backup] = [
		await localFeed(PRICES, now),
		await localFeed({ ...BACKUP_PRICES, BTC: [100_000, 100_000] }, now),
	];
	const feedsNow = async () => (await server.get("/health")).feeds;
	await main.close();
	const server = await runServer({ feeds: [main, backup], now });
	await expect.poll(() => server.quote("GBP"), SOON).toMatchObject({ source: "backup" });
	await main.reopen();
	await expect.poll(() => server.quote("BTC"), SOON).toMatchObject({ sell: 4_000_000, source: "main" });
	await expect.poll(async () => (await feedsNow())[1].withheld, SOON).toMatchObject([{ code: "BTC" }]);

	await main.close();
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ source: "backup" });
	hoursOn = 2;
	await morePolls(backup, 1);
	expect(await server.quote("BTC")).toMatchObject({ sell: 4_000_000 });

	backup.prices = { ...BACKUP_PRICES, BTC: [4_100_000, 4_100_000] };
	await expect.poll(() => server.quote("BTC"), SOON).toMatchObject({ sell: 4_100_000, source: "backup" });
});

test("a coin that is quoted by the thousand is served once it is scaled, with its dollar price worked out", async () => {
	const { url } = await localFeed({ ...PRICES, PEPE: [0.272, 0.272, null, { usdPrice: 0.0068 }] });
	const server = await runServer({ feeds: [{ url, config: { scale: { PEPE: 0.001 } } }] });
	await expect.poll(() => server.quote("PEPE"), SOON).toMatchObject({ sell: 0.000272, usdPrice: 0.0000068 });
});

test("Retry-After is honoured", async () => {
	const feed = await localServer(sending("", 429, { "retry-after": "3" }));
	await runServer({ feeds: [feed] });
	await expect.poll(() => feed.requests.length, SOON).toBe(2);
	expect(feed.requests[1].at - feed.requests[0].at).toBeGreaterThan(2900);
});

test("failures in a row back off, up to 5 minutes", () => {
	expect([0, 1, 2, 3, 4, 99].map((failures) => waitAfter(60 * SECOND, failures) / SECOND)).toEqual([
		60, 60, 120, 240, 300, 300,
	]);
});

test("a redirect to another origin doesn't carry the feed's headers there", async () => {
	const elsewhere = await localFeed();
	const feed = await localServer(sending("", 302, { location: elsewhere.url }));
	const server = await runServer({ feeds: [{ url: feed.url, config: { headers: { "X-Key": KEY } } }] });
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ sell: 40 });
	expect([feed.requests[0].headers["x-key"], elsewhere.requests[0].headers["x-key"]]).toEqual([KEY, undefined]);
});

test("a spike for one poll reaches no price, chart or alarm, and a devaluation in both feeds is served in seconds", async () => {
	const slowly = { config: { everySeconds: 60 } };
	const [main, backup] = [await localFeed(), Object.assign(await localFeed(), slowly)];
	const server = await runServer({ feeds: [main, backup] });
	const device = deviceOf(server);
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ sell: 40 });
	await device.put(alarmOf({ level: 42 }));

	const replies = [{ ...PRICES, USD: [43.55, 43.6] }];
	main.handler = sending(() => snapshotOf(replies.shift() ?? main.prices));
	await morePolls(main, 2);
	expect((await server.get("/history?code=USD&range=1D")).map(({ close, high = close }) => high)).not.toContain(43.6);
	expect(await device.alarms()).toMatchObject([{ state: "active" }]);

	main.prices = backup.prices = { ...PRICES, USD: [49.9, 50] };
	await expect.poll(() => device.alarms(), SOON).toMatchObject([{ state: "triggered" }]);
	expect(await server.quote("USD")).toMatchObject({ sell: 50, source: "main" });
});

test("an alarm between two feeds' prices doesn't fire when the higher one takes over, but does on a real rise", async () => {
	let now = NOON;
	const [main, backup] = [await localFeed(PRICES, () => now), await localFeed({ USD: [45.9, 46] }, () => now)];
	const server = await runServer({ feeds: [main, backup], now: () => now });
	await expect.poll(async () => (await server.get("/health")).disagreements, SOON).toMatchObject([{ code: "USD" }]);
	const device = deviceOf(server);
	for (const level of [40.5, 45]) await device.put(alarmOf({ level }));
	const firedLevels = async () => (await device.messages()).map(({ level }) => level);

	main.handler = sending("", 502);
	await morePolls(backup, 1);
	expect(await server.quote("USD")).toMatchObject({ sell: 40 });
	now += 3 * MINUTE;
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ sell: 46 });
	await morePolls(backup, 1);
	expect(await firedLevels()).toEqual([]);
	backup.prices = { USD: [46.8, 46.9] };
	await expect.poll(firedLevels, SOON).toEqual([40.5]);
});

const SATURDAY = NOON + 3 * DAY;

test("the first feed gets its instruments back on a closed market, though its prices have stood still for longer", async () => {
	let now = SATURDAY;
	const [main, backup] = [await localFeed(PRICES, () => now), await localFeed(PRICES, () => now)];
	const server = await runServer({ feeds: [main, backup], now: () => now });
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ source: "main" });

	main.handler = sending("", 502);
	now += HOUR;
	backup.prices = BACKUP_PRICES;
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ source: "backup", sell: 40.2 });
	main.handler = main.healthy;
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ source: "main", sell: 40 });
});

test("a jump that the other feed denied isn't let in by one 502 of that feed, but only after 3 minutes", async () => {
	let now = NOON;
	const [main, backup] = [await localFeed(PRICES, () => now), await localFeed(PRICES, () => now)];
	const server = await runServer({ feeds: [main, backup], now: () => now });
	const feedsNow = async () => (await server.get("/health")).feeds;
	await expect.poll(feedsNow, SOON).toMatchObject([{ ok: true }, { ok: true }]);

	main.prices = { ...PRICES, USD: [45.9, 46] };
	await expect.poll(async () => (await feedsNow())[0].withheld, SOON).toMatchObject([{ code: "USD" }]);
	now += MINUTE;
	await morePolls(backup, 1);
	backup.handler = sending("", 502);
	await expect.poll(feedsNow, SOON).toMatchObject([{ ok: true }, { ok: false }]);
	expect(await server.quote("USD")).toMatchObject({ sell: 40 });

	now += 3 * MINUTE;
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ sell: 46 });
});

test("a stand-in's own jump on a closed market fires no alarm when it takes over", async () => {
	let now = SATURDAY;
	const [main, backup] = [await localFeed(PRICES, () => now), await localFeed(PRICES, () => now)];
	const server = await runServer({ feeds: [main, backup], now: () => now });
	await expect.poll(async () => (await server.get("/health")).feeds, SOON).toMatchObject([{ ok: true }, { ok: true }]);
	const device = deviceOf(server);
	await device.put(alarmOf({ level: 42 }));

	now += HOUR;
	backup.prices = { ...PRICES, USD: [45.9, 46] };
	await morePolls(main, 1);
	main.handler = sending("", 502);
	await expect.poll(async () => (await server.get("/health")).feeds[0].ok, SOON).toBe(false);
	now += 3 * MINUTE;
	await expect.poll(() => server.quote("USD"), SOON).toMatchObject({ sell: 46 });
	await morePolls(backup, 2);
	expect(await device.alarms()).toMatchObject([{ state: "active" }]);
});

test("after the clock has run ahead and been corrected, nothing stays in the future, and the next summary comes", async () => {
	let now = NOON - 2 * HOUR;
	const feed = await localFeed(PRICES, () => now);
	const server = await runServer({ feeds: [feed], now: () => now });
	const device = deviceOf(server);
	await device.call("PUT", "/device", { summaryOn: true });
	now = NOON;
	await expect.poll(() => device.messages(), SOON).toHaveLength(1);
	const [early] = await device.messages();
	await device.call("DELETE", `/messages/${early.id}`);

	feed.handler = sending("", 502);
	now = NOON - HOUR;
	await expect.poll(async () => Date.parse((await server.get("/quotes")).fetchedAt), SOON).toBeLessThan(now);
	expect(await server.get("/health")).toMatchObject({ status: "stale" });
	expect((await server.get("/history?code=USD&range=1D")).filter(({ ts }) => Date.parse(ts) > now)).toEqual([]);

	feed.handler = feed.healthy;
	now = NOON;
	await expect
		.poll(() => device.messages(), SOON)
		.toMatchObject([{ kind: "summary", id: expect.not.stringMatching(`^${early.id}$`) }]);
});
