import { DAY, historySchema, HOUR, istanbulDate, MINUTE, periodFigures, RANGES, SECOND, toIso } from "@lira/core";
import { describe, expect, test } from "vitest";
import { importCloses } from "../src/history/import/importCloses";
import { storedHistory } from "../src/history/ranges";
import { recordQuotes } from "../src/history/store";
import { runMarket } from "./support/device";
import { PRICES } from "./support/feedServer";
import { connectTo, newDatabase, NOON, runServer } from "./support/harness";

const historyOf = async (server, range, code = "USD") =>
	historySchema.parse(await server.get(`/history?code=${code}&range=${range}`));

const record = (db, times, priceAt) =>
	db.transaction().execute(async (inside) => {
		for (const at of times) await recordQuotes(inside, [{ code: "USD", sell: priceAt(at), updatedAt: toIso(at) }], at);
	});

const every = (step, from, to) => Array.from({ length: (to - from) / step }, (_, at) => from + at * step);

describe("recording", () => {
	test("keeps each accepted poll's sell price, and no withheld one", async () => {
		const market = await runMarket();
		await market.moveTo(NOON + MINUTE, { USD: [40.4, 40.5] });
		await market.moveTo(NOON + 2 * MINUTE, { USD: [0, 0], EUR: [44.4, 44.5] });
		expect(await historyOf(market, "1D")).toEqual([
			{ code: "USD", ts: "2027-01-06T09:00:00Z", close: 40 },
			{ code: "USD", ts: "2027-01-06T09:01:00Z", close: 40.5, low: 40 },
		]);
		expect(await historyOf(market, "1Y", "EUR")).toEqual([
			{ code: "EUR", ts: "2027-01-06T09:02:00Z", close: 44.5, low: 44 },
		]);
	});

	test("keeps every digit of a tiny price and of a large one", async () => {
		const market = await runMarket({
			prices: { ...PRICES, PEPE: [0.000303156, 0.000303156], BTC: [4e6, 4_000_000.123456] },
		});
		expect(await historyOf(market, "1D", "PEPE")).toMatchObject([{ close: 0.000303156 }]);
		expect(await historyOf(market, "1D", "BTC")).toMatchObject([{ close: 4_000_000.123456 }]);
	});

	test("closes a day at Istanbul's midnight", async () => {
		const database = await newDatabase();
		const midnight = NOON - 12 * HOUR;
		await record(await connectTo(database), [midnight - HOUR, midnight - SECOND, midnight], (at) =>
			at < midnight ? 39 : 39.5,
		);
		expect(await historyOf(await runMarket({ database }), "1M")).toMatchObject([
			{ ts: "2027-01-05T20:59:59Z", close: 39 },
			{ ts: "2027-01-06T09:00:00Z", close: 40 },
		]);
	});

	test("grows by only one point a day after the first eight days", async () => {
		const db = await connectTo(await newDatabase());
		const countAfter = async (from, to) => {
			await record(db, every(HOUR, NOON + from * DAY, NOON + to * DAY), () => 40);
			return (await db.selectFrom("price_points").select("ts").execute()).length;
		};
		const settled = await countAfter(0, 9);
		expect(await countAfter(9, 14)).toBe(settled + 5);
	});
});

describe("GET /history", () => {
	test("thins a day of polls to 400 points, keeping its ends, its high and its low", async () => {
		const database = await newDatabase();
		const spikes = { [NOON - 601 * MINUTE]: 45, [NOON - 600 * MINUTE]: 35 };
		await record(
			await connectTo(database),
			every(2 * MINUTE, NOON - DAY - HOUR, NOON).concat(NOON - 601 * MINUTE),
			(at) => spikes[at] ?? 39,
		);
		const points = await historyOf(await runMarket({ database }), "1D");
		const closes = points.map(({ close }) => close);
		expect(points.length).toBeGreaterThan(390);
		expect(points.length).toBeLessThanOrEqual(400);
		expect([points[0].ts, closes.at(-1), Math.max(...closes), Math.min(...closes)]).toEqual([
			toIso(NOON - DAY),
			40,
			45,
			35,
		]);
	});

	test("gives a week by the hour, and longer ranges by the day", async () => {
		const database = await newDatabase();
		const db = await connectTo(database);
		const closes = every(DAY, NOON - 500 * DAY, NOON - 9 * DAY).map((at) => ({ date: istanbulDate(at), close: 38 }));
		await importCloses(db, "USD", closes, istanbulDate(NOON));
		await record(db, every(HOUR, NOON - 9 * DAY, NOON), () => 39);
		const market = await runMarket({ database });
		const shapes = {};
		for (const range of RANGES) {
			const points = await historyOf(market, range);
			expect(points.map(({ ts }) => ts)).toEqual([...new Set(points.map(({ ts }) => ts))].sort());
			shapes[range] = [points.length, istanbulDate(Date.parse(points[0].ts)), points.at(-1).close];
		}
		expect(shapes).toEqual({
			"1D": [25, "2027-01-05", 40],
			"1W": [169, "2026-12-30", 40],
			"1M": [31, "2026-12-07", 40],
			"3M": [92, "2026-10-07", 40],
			"1Y": [367, "2026-01-05", 40],
		});
	});

	test("starts a year with the last close before it, across a holiday", async () => {
		const database = await newDatabase();
		const closes = [
			{ date: "2025-12-30", close: 30 },
			{ date: "2025-12-31", close: 31 },
			{ date: "2026-01-07", close: 32 },
		];
		await importCloses(await connectTo(database), "USD", closes, istanbulDate(NOON));
		expect((await historyOf(await runMarket({ database }), "1Y")).map(({ close }) => close)).toEqual([31, 32, 40]);
	});

	test("keeps what each day touched, so that a longer range's high is never below a shorter one's", async () => {
		const database = await newDatabase();
		const spikes = { [NOON - 3 * DAY]: 41, [NOON - 2 * HOUR - 30 * MINUTE]: 38 };
		await record(await connectTo(database), every(30 * MINUTE, NOON - 4 * DAY, NOON), (at) => spikes[at] ?? 40);
		const market = await runMarket({ database });
		const figures = await Promise.all(RANGES.map(async (range) => periodFigures(await historyOf(market, range))));
		expect(figures.map(({ high, low }) => [high, low])).toEqual([[40, 38], ...Array(4).fill([41, 38])]);
	});

	test("leaves out a close from years before the year, and gives Friday's session on a Sunday", async () => {
		const database = await newDatabase();
		const db = await connectTo(database);
		await importCloses(db, "USD", [{ date: "2020-05-11", close: 7 }], istanbulDate(NOON));
		const friday = NOON + 2 * DAY;
		await record(db, every(10 * MINUTE, friday, friday + HOUR), () => 40);
		await recordQuotes(db, [{ code: "USD", sell: 40, updatedAt: toIso(friday + HOUR) }], friday + 2 * DAY);
		const history = (range) => storedHistory(db, "USD", range, friday + 2 * DAY);
		expect([(await history("1D")).length, (await history("1Y")).length]).toEqual([7, 1]);
	});

	test("names an unknown code or range, and is empty for an instrument without prices", async () => {
		const market = await runMarket();
		for (const [query, field] of [
			["code=XYZ&range=1D", "code"],
			["code=constructor&range=1D", "code"],
			["code=USD&code=EUR&range=1D", "code"],
			["range=1D", "code"],
			["code=USD&range=5Y", "range must be one of 1D, 1W, 1M, 3M, 1Y"],
			["code=USD", "range"],
		])
			expect(await market.get(`/history?${query}`)).toMatchObject({
				statusCode: 400,
				message: expect.stringContaining(field),
			});
		expect(await historyOf(market, "1w", "gbp")).toEqual([]);
	});
});

describe("the sample market's history", () => {
	test.each(["USD", "CEYREK", "PEPE"])("of %s fills every range and joins the live price", async (code) => {
		const server = await runServer({ now: () => NOON });
		const { sell, updatedAt } = await server.quote(code);
		for (const range of RANGES) {
			const points = await historyOf(server, range, code);
			expect(points.length).toBeGreaterThan(30);
			expect(points.length).toBeLessThanOrEqual(400);
			expect(points.at(-1)).toMatchObject({ code, ts: updatedAt, close: sell });
			expect(points.at(-2).close / sell).toBeCloseTo(1, 1);
		}
		expect((await historyOf(server, "1Y", code))[0].ts).toBe("2026-01-05T20:59:59Z");
	});

	test("is marked, and no range contradicts a shorter one", async () => {
		const server = await runServer({ now: () => NOON });
		expect((await fetch(`${server.url}/history?code=USD&range=1D`)).headers.get("x-sample")).toBe("true");
		for (const code of ["USD", "GRA", "BTC", "JPY"]) {
			const figures = await Promise.all(
				RANGES.map(async (range) => periodFigures(await historyOf(server, range, code))),
			);
			const [highs, lows] = ["high", "low"].map((name) => figures.map((each) => each[name]));
			expect([highs, lows]).toEqual([highs.toSorted((a, b) => a - b), lows.toSorted((a, b) => b - a)]);
		}
	});

	test("never ends up among real prices", async () => {
		const sample = await runServer({ now: () => NOON - HOUR });
		expect(await historyOf(sample, "1Y")).toHaveLength(367);
		await sample.stop();
		const real = await runMarket({ database: sample.database });
		for (const range of RANGES) expect(await historyOf(real, range)).toMatchObject([{ close: 40 }]);
		expect(await historyOf(real, "1Y", "GBP")).toEqual([]);
	});
});
