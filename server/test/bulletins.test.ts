import { DAY, dayRatesSchema, healthSchema, INSTRUMENTS, istanbulStartOf, SECOND } from "@lira/core";
import { describe, expect, test } from "vitest";
import { savePoints } from "../src/history/store";
import { PRICES, sending } from "./support/feedServer";
import { connectTo, localFeed, localServer, newDatabase, NOON, POSTGRES_URL, runServer, SOON } from "./support/harness";

const now = () => NOON;
const KEY = "very-secret";

const bulletinOf = (day, usd = 40, eur = 44) => `<Tarih_Date Tarih="${day.split("-").reverse().join(".")}">
	<Currency Kod="USD"><Unit>1</Unit><ForexBuying>${usd - 0.5}</ForexBuying><ForexSelling>${usd}</ForexSelling></Currency>
	<Currency Kod="EUR"><Unit>1</Unit><ForexBuying>43.5</ForexBuying><ForexSelling>${eur}</ForexSelling></Currency>
	<Currency Kod="JPY"><Unit>100</Unit><ForexBuying>27.5</ForexBuying><ForexSelling>27.75</ForexSelling></Currency>
</Tarih_Date>`;

const dayIn = (url) => url.replace(/.*\/(\d\d)(\d\d)(\d{4})\.xml$/, "$3-$2-$1");

/** A bank with an archive. `days` holds the handlers of the days that don't get `usual`. */
const localBank = async (days = {}, usual = (day) => sending(bulletinOf(day))) => {
	const archive = await localServer((request, response) => {
		const day = dayIn(request.url);
		(days[day] ?? usual(day))(request, response);
	});
	const { url } = await localServer(sending(bulletinOf("2027-01-05")));
	const config = {
		format: "bank-xml",
		archive: `${archive.url}/${KEY}/YYYYMM/DDMMYYYY.xml`,
		headers: { "X-Key": KEY },
	};
	return { url, config, requests: archive.requests, asked: () => archive.requests.map(({ url }) => dayIn(url)) };
};

const progressOf = async (server) => healthSchema.parse(await server.get("/health")).archives[0];
const leftOf = (server) => async () => {
	const progress = await progressOf(server);
	return progress && progress.total - progress.done;
};
const rateOf = async (server, query, code = "USD") =>
	dayRatesSchema.parse(await server.get(`/rates?${query}`)).rates.find((rate) => rate.code === code);

const saveClose = (db, code, day, close) =>
	savePoints(db, DAY, [{ code, ts: istanbulStartOf(day) + DAY - SECOND, close }]);

describe("GET /rates", () => {
	test("gives each close of that day, or the nearest earlier one within 10 days", async () => {
		const server = await runServer({ feeds: [await localFeed(PRICES, now)], now });
		const db = await connectTo(server.database);
		await saveClose(db, "USD", "2026-03-18", 37);
		await saveClose(db, "USD", "2026-03-19", 38);
		await saveClose(db, "USD", "2026-03-20", 39);
		await saveClose(db, "EUR", "2026-03-09", 42);
		await saveClose(db, "GBP", "2026-03-08", 50);
		expect((await server.get("/rates?date=2026-03-19")).rates).toEqual([
			{ code: "EUR", buy: 42, sell: 42, date: "2026-03-09" },
			{ code: "USD", buy: 38, sell: 38, date: "2026-03-19" },
		]);
		expect(await server.get("/rates?source=bank")).toEqual({
			date: "2027-01-06",
			source: "bank",
			sample: false,
			rates: [],
		});
	});

	test("refuses a future or malformed date, and an unknown source", async () => {
		const server = await runServer({ now });
		for (const query of ["date=2027-01-07", "date=2026-02-30", "date=19.03.2026", "date=", "source=shop"])
			expect(await server.get(`/rates?${query}`)).toMatchObject({
				statusCode: 400,
				message: expect.stringContaining(query.split("=")[0]),
			});
	});

	test("has ten years of both sources in the sample market", async () => {
		const server = await runServer({ now });
		const reply = await fetch(`${server.url}/rates?date=2017-01-06`);
		expect([reply.headers.get("content-encoding"), reply.headers.get("cache-control")]).toEqual([
			"gzip",
			expect.stringContaining("s-maxage=5"),
		]);
		expect(await reply.json()).toMatchObject({ sample: true, rates: { length: INSTRUMENTS.length } });
		expect((await server.get("/rates?date=2016-12-01")).rates).toEqual([]);
		// New Year's Day and a weekend lie between.
		const bank = await rateOf(server, "date=2027-01-04&source=bank");
		expect(bank.date).toBe("2026-12-31");
		expect(bank.buy).toBeLessThan(bank.sell);
		const close = await rateOf(server, "date=2027-01-04");
		expect(await server.get("/history?code=USD&range=1M")).toContainEqual(
			expect.objectContaining({ ts: "2027-01-04T20:59:59Z", close: close.sell }),
		);
	});
});

describe("a polled bulletin", () => {
	test("is kept beside a preferred live feed, without its implausible rows, and counts from the next day", async () => {
		const bank = await localServer(sending(bulletinOf("2027-01-05", 40.1, 4400)));
		const clock = { at: NOON };
		const feeds = [await localFeed(PRICES, now), { url: bank.url, config: { format: "bank-xml" } }];
		const server = await runServer({ feeds, now: () => clock.at });
		await expect
			.poll(() => rateOf(server, "source=bank"), SOON)
			.toEqual({ code: "USD", buy: 39.6, sell: 40.1, date: "2027-01-05" });
		expect(await server.quote("USD")).toMatchObject({ source: "main" });
		expect(await rateOf(server, "source=bank", "EUR")).toBeUndefined();
		expect(await rateOf(server, "source=bank&date=2027-01-05")).toBeUndefined();

		bank.handler = sending(bulletinOf("2027-01-05", 40.2));
		await expect.poll(() => rateOf(server, "source=bank"), SOON).toMatchObject({ sell: 40.2 });
		clock.at += 10 * DAY;
		expect(await rateOf(server, "source=bank&date=2027-01-15")).toBeDefined();
		expect(await rateOf(server, "source=bank&date=2027-01-16")).toBeUndefined();
	});
});

describe("an archive", () => {
	test("fills the year's working days around stored closes, resumes, and then takes the days that pass", async () => {
		const days = { "2026-12-30": sending("", 404), "2026-12-01": () => undefined };
		const bank = await localBank(days);
		const database = await newDatabase();
		await saveClose(await connectTo(database), "USD", "2026-12-29", 41);
		const clock = { at: NOON };
		const setup = { feeds: [bank], database, now: () => clock.at, archivePace: 1 };
		const first = await runServer(setup);
		await expect.poll(bank.asked, SOON).toContain("2026-12-01");
		const stopping = performance.now();
		await first.stop();
		expect(performance.now() - stopping).toBeLessThan(3 * SECOND);
		expect(bank.asked().slice(0, 3)).toEqual(["2027-01-05", "2027-01-04", "2026-12-31"]);

		delete days["2026-12-01"];
		const second = await runServer(setup);
		await expect.poll(leftOf(second), SOON).toBe(0);
		expect(await progressOf(second)).toMatchObject({ feed: "main", total: bank.asked().length - 1, lastError: null });
		expect(bank.asked().at(-1)).toBe("2026-01-06");
		expect(await rateOf(second, "date=2026-12-31&source=bank")).toMatchObject({ sell: 40, date: "2026-12-29" });
		expect(await rateOf(second, "date=2026-12-29")).toMatchObject({ sell: 41 });
		expect(await rateOf(second, "date=2026-06-10", "JPY")).toMatchObject({ sell: 0.2775, date: "2026-06-10" });

		clock.at += 2 * DAY;
		await expect.poll(() => bank.asked().slice(-2), SOON).toEqual(["2027-01-07", "2027-01-06"]);
	}, 60_000);

	test("tries failures again, takes no wrong bulletin, and shows neither its address nor its headers", async () => {
		const days = {
			"2026-12-31": sending("", 503),
			"2026-12-29": sending(bulletinOf("2027-01-05", 45)),
			"2026-12-24": sending(bulletinOf("2026-12-24", 40, 440)),
		};
		const bank = await localBank(days);
		const server = await runServer({ feeds: [bank], now, archivePace: 1 });
		await expect.poll(leftOf(server), SOON).toBe(2);
		expect((await progressOf(server)).lastError.message).toMatch(/answered 503|is the bulletin of 2027-01-05/);
		expect(await rateOf(server, "date=2026-12-30&source=bank")).toMatchObject({ date: "2026-12-28" });
		expect(await rateOf(server, "date=2026-12-25&source=bank", "EUR")).toBeUndefined();
		expect(bank.requests[0].headers["x-key"]).toBe(KEY);
		expect(JSON.stringify([server.logs, await server.get("/health")])).not.toContain(KEY);

		delete days["2026-12-31"];
		delete days["2026-12-29"];
		await expect.poll(leftOf(server), SOON).toBe(0);
		expect((await progressOf(server)).lastError).toBeNull();
	}, 60_000);

	test("says so when every day is a 404, and starts afresh once the pattern is mended", async () => {
		const wrong = await localBank({}, () => sending("", 404));
		const first = await runServer({ feeds: [wrong], now, archivePace: 1 });
		await expect.poll(async () => (await progressOf(first))?.lastError?.message, SOON).toMatch(/address pattern/);
		await first.stop();
		const mended = await localBank();
		await runServer({ feeds: [mended], now, archivePace: 1, database: first.database });
		await expect.poll(() => mended.asked()[0], SOON).toBe("2027-01-05");
	});

	test("is asked once a second at most", async () => {
		const bank = await localBank();
		await runServer({ feeds: [bank], now });
		await expect.poll(() => bank.requests.length, SOON).toBeGreaterThan(2);
		const [first, second, third] = bank.requests.map(({ at }) => at);
		expect(Math.min(second - first, third - second)).toBeGreaterThanOrEqual(SECOND);
	});

	test.runIf(POSTGRES_URL)("shows its progress on a server that follows", async () => {
		const feeds = [await localBank()];
		const { database } = await runServer({ feeds, now });
		const follower = await runServer({ feeds, now, database });
		await expect.poll(async () => (await progressOf(follower))?.done, SOON).toBeGreaterThan(0);
		expect(await follower.get("/health")).toMatchObject({ polling: false });
	});

	test.each([
		[{ archive: "http://127.0.0.1/{YYYY}/{MM}.xml" }, "must hold"],
		[{ archive: "{YYYY}{MM}{DD}" }, "must be an http"],
		[{ archive: "http://127.0.0.1/{YYYY}{MM}{DD}", format: "snapshot" }, "is only for a bank-xml feed"],
	])("is checked at the start: %o", async (config, message) => {
		const bank = await localBank();
		const feeds = [{ url: bank.url, config: { format: "bank-xml", ...config } }];
		await expect(runServer({ feeds })).rejects.toThrow(`FEEDS[0].archive: ${message}`);
	});
});
