import { describe, expect, test } from "vitest";
import {
	FREE_ENTITLEMENT,
	indicatorsOf,
	marketStatistics,
	lateStartOf,
	periodFigures,
	rangeStart,
	splitAtGaps,
	portfolioOf,
	profitPercent,
	showsAds,
	tierAt,
	toBook,
	whatIf,
	whatIfDateProblem,
} from "../src";
import { book, quote } from "./fixtures";

const rounded = (figures) =>
	Object.fromEntries(Object.entries(figures).map(([name, figure]) => [name, figure?.round(4) ?? null]));
const points = (code, closes) =>
	Object.entries(closes).map(([date, close]) => ({ code, ts: `${date}T20:59:59Z`, close }));

test("the indicators use sell prices, and one without its quotes has no figure", () => {
	expect(rounded(indicatorsOf({ ...book, XAG: quote("XAG", 30, 31.25) }))).toEqual({
		basket: "42",
		parity: "1.1",
		goldSilver: "80.032",
		theoreticalGram: "3216.3583",
		premium: "93.6417",
		premiumPercent: "2.9114",
		ounceInLira: "100040",
		indexInDollars: null,
	});
});

test("a period's figures", () => {
	const { high, low, average, change } = periodFigures(
		points("USD", { "2027-01-01": 40, "2027-01-02": 44, "2027-01-03": 39 }),
	);
	expect([high, low, average.round(4), change.round(4)]).toEqual([44, 39, "41.75", "-2.5"]);
	expect(periodFigures([])).toBeNull();
});

test("a period's high and low include what each day touched, and its average weighs time and skips a gap", () => {
	const days = points("GRA", { "2020-05-11": 389, "2027-01-01": 100, "2027-01-05": 100 });
	const hours = ["2027-01-05T21:59:59Z", "2027-01-05T22:59:59Z"].map((ts) => ({
		code: "GRA",
		ts,
		close: 200,
		low: 90,
		high: 400,
	}));
	const { high, low, average } = periodFigures([...days, ...hours]);
	expect([high, low]).toEqual([400, 90]);
	expect(average.toNumber()).toBeLessThan(110);
	expect(splitAtGaps([...days, ...hours]).map(({ length }) => length)).toEqual([1, 4]);
});

test("a day on a closed market is its last session, and a history says when it starts late", () => {
	const sunday = Date.parse("2027-01-10T12:00:00+03:00");
	expect(["USD", "BTC"].map((code) => rangeStart("1D", code, sunday, false))).toEqual(
		["2027-01-08T00:00:00+03:00", "2027-01-09T12:00:00+03:00"].map(Date.parse),
	);
	const start = rangeStart("1M", "USD", sunday, false);
	expect(lateStartOf(points("USD", { "2026-12-14": 40 }), "1M", start)).toBeNull();
	expect(lateStartOf(points("USD", { "2027-01-04": 40 }), "1M", start)).not.toBeNull();
});

describe("statistics", () => {
	const NOW = Date.parse("2027-01-06T09:00:00Z");
	const moving = (changes) =>
		toBook(
			Object.entries(changes).map(([code, percent]) =>
				quote(code, 1, 100 + (percent ?? 0), { prevClose: percent === null ? null : 100 }),
			),
		);

	test("an unknown change stays out, and a flat one neither rises nor falls", () => {
		const statistics = marketStatistics(
			moving({ USD: 1, EUR: -0.25, GBP: 0, CHF: null, CAD: 2.25, BTC: -6 }),
			NOW,
			false,
		);
		const [currency, gold] = statistics.groups;
		expect([
			currency.rising,
			currency.falling,
			currency.positiveRatio.round(2),
			currency.averageChange.round(2),
		]).toEqual([2, 1, "50", "0.75"]);
		expect(gold).toMatchObject({ rising: 0, positiveRatio: null, averageChange: null });
		expect([statistics.gainers, statistics.losers].map((movers) => movers.map(({ code }) => code))).toEqual([
			["CAD", "USD"],
			["BTC", "EUR"],
		]);
		expect([statistics.intensity, statistics.liveliest.group]).toEqual([[2, 0, 1, 1, 1], "crypto"]);
	});

	test("a frozen quote stays out, and on a Sunday Friday's moves are not today's", () => {
		const risen = (code, sell, updatedAt) => quote(code, 1, sell, { prevClose: 100, updatedAt });
		const sunday = "2027-01-10T09:00:00Z";
		const quotes = [
			risen("USD", 105, "2027-01-08T20:59:00Z"),
			risen("ETH", 120, "2027-01-04T09:00:00Z"),
			risen("BTC", 101, sunday),
		];
		const { movers, gainers, lastSession, intensity, liveliest } = marketStatistics(
			toBook(quotes),
			Date.parse(sunday),
			false,
		);
		expect([movers, gainers, lastSession.gainers].map((list) => list.map(({ code }) => code))).toEqual([
			["USD", "BTC"],
			["BTC"],
			["USD"],
		]);
		expect([intensity, liveliest.group]).toEqual([[0, 0, 1, 0, 0], "crypto"]);
	});

	test.each([
		[5, "strongUp"],
		[4, "strongUp"],
		[3, "up"],
		[2, "down"],
		[1, "strongDown"],
	])("%i of 5 rising is %s", (rising, momentum) => {
		const changes = Object.fromEntries(
			["USD", "EUR", "GBP", "CHF", "CAD"].map((code, at) => [code, at < rising ? 1 : -1]),
		);
		expect(marketStatistics(moving(changes), NOW, false).momentum).toBe(momentum);
	});
});

describe("what if", () => {
	const histories = {
		USD: points("USD", { "2026-06-05": 32, "2026-06-07": 33, "2026-06-08": 34 }),
		ONS: points("ONS", { "2026-06-05": 2000 }),
	};

	test("takes the nearest earlier point, and never a later one", () => {
		const { date, value, change } = whatIf(book, histories, "USD", "2026-06-06", "1000");
		expect([date, value.round(2), change.round(2)]).toEqual(["2026-06-05", "1250", "25"]);
		expect(whatIf(book, histories, "USD", "2026-06-04", "1000")).toBeNull();
	});

	test("reaches back 10 days at most", () => {
		const old = { USD: points("USD", { "2026-06-05": 32 }) };
		expect(["2026-06-15", "2026-06-16"].map((date) => whatIf(book, old, "USD", date, "1000")?.date)).toEqual([
			"2026-06-05",
			undefined,
		]);
	});

	test("puts a dollar price through its own day's dollar rate", () => {
		expect(whatIf(book, histories, "ONS", "2026-06-08", "64000").value.round(2)).toBe("100040");
	});

	test("reaches exactly a year back", () => {
		expect(["2026-01-06", "2026-01-05", "2027-01-07"].map((date) => whatIfDateProblem(date, "2027-01-06"))).toEqual([
			undefined,
			"outOfRange",
			"future",
		]);
		expect(whatIfDateProblem("2027-02-28", "2028-02-29")).toBeUndefined();
	});
});

describe("a portfolio", () => {
	const holding = (code, quantity, unitCostTry = null) => ({ code, quantity, unitCostTry });

	test("10 g bought at 3,000 is worth 33,000, a gain of 10%, and a flat day is 0", () => {
		const portfolio = portfolioOf(book, [holding("GRA", "10", "3000")]);
		expect(
			[portfolio.value, portfolio.profit, profitPercent(portfolio), portfolio.today].map((figure) => figure.round(2)),
		).toEqual(["33000", "3000", "10", "0"]);
	});

	test("profit covers only what has a cost, and each total says what it leaves out", () => {
		const portfolio = portfolioOf(book, [
			holding("USD", "100", "42"),
			holding("USD", "100"),
			holding("TRY", "500"),
			holding("ONS", "1"),
			holding("ETH", "1", "9"),
		]);
		expect(
			[portfolio.value, portfolio.profit, profitPercent(portfolio), portfolio.today].map((figure) => figure.round(2)),
		).toEqual(["108365", "-205", "-4.88", "40"]);
		expect(portfolio).toMatchObject({
			unpriced: ["ETH"],
			withoutClose: ["ONS"],
			allocation: [{ code: "ONS" }, { code: "USD" }, { code: "TRY" }],
		});
	});
});

test("a subscription lapses at its end, and an ad break ends at its own", () => {
	const end = "2027-01-06T09:00:00Z";
	const around = [Date.parse(end) - 1, Date.parse(end)];
	expect(around.map((now) => tierAt({ tier: "pro", plan: "monthly", expiresAt: end, adFreeUntil: null }, now))).toEqual(
		["pro", "free"],
	);
	expect(around.map((now) => showsAds({ ...FREE_ENTITLEMENT, adFreeUntil: end }, now))).toEqual([false, true]);
});
