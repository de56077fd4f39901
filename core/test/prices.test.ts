import { describe, expect, test } from "vitest";
import {
	closedMarkets,
	codesIn,
	freshnessOf,
	GROUPS,
	INSTRUMENTS,
	isFrozen,
	isMarketOpen,
	isOlderThanSaved,
	isSnapshotFrozen,
	isStale,
	isUnit,
	mergeSnapshots,
	newestPriceAt,
	readSnapshot,
	searchInstruments,
	spreadPercent,
} from "../src";
import { quote } from "./fixtures";

// 2027-01-08 is a Friday.
const at = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}:00+03:00`);
const quoted = (code, dayAndTime, more) =>
	quote(code, 1, 1, { updatedAt: new Date(at(dayAndTime)).toISOString(), ...more });

describe("instruments", () => {
	test("there are 112, each with its own code", () => {
		expect(new Set(INSTRUMENTS.map(({ code }) => code)).size).toBe(112);
		expect(GROUPS.map((group) => codesIn(group).length)).toEqual([63, 22, 5, 22]);
	});

	test("the lira is a unit and the index is not", () => {
		expect([isUnit("TRY"), isUnit("XU100")]).toEqual([true, false]);
	});

	test.each([
		["ISVICRE", "CHF"],
		["ısvıçre", "CHF"],
		["İSVİÇRE frangı", "CHF"],
		["dolar", "USD"],
		["avro", "EUR"],
		["sterlin", "GBP"],
		["bilezik", "AYAR22"],
		["ceyrek", "CEYREK"],
		["quarter", "CEYREK"],
		["sol", "SOL"],
		["gümüş", "GUMUS"],
		[" gram  altin ", "GRA"],
		["bist100", "XU100"],
	])("a search for %j finds %s first", (query, code) => {
		expect(searchInstruments(query, INSTRUMENTS)[0]).toBe(code);
	});

	test("a query is text, not a pattern", () => {
		expect(searchInstruments(".*", INSTRUMENTS)).toEqual([]);
	});
});

describe("age", () => {
	test("a snapshot is stale once it is over 3 minutes old", () => {
		const snapshot = { fetchedAt: "2027-01-08T09:00:00Z" };
		expect([isStale(snapshot, at("08T12:03")), isStale(snapshot, at("08T12:03") + 1)]).toEqual([false, true]);
	});

	test.each([
		["USD", "08T12:00", "08T12:15", false],
		["USD", "08T12:00", "08T12:16", true],
		["USD", "08T23:55", "10T18:00", false],
		["USD", "08T23:55", "11T01:10", false],
		["USD", "08T23:55", "11T01:11", true],
		["BTC", "09T12:00", "09T12:16", true],
		["XU100", "07T18:10", "08T10:14", false],
		["XU100", "07T18:10", "08T10:16", true],
	])("%s from %s, seen at %s, is frozen: %s", (code, from, now, frozen) => {
		expect(isFrozen(quoted(code, from), at(now), false)).toBe(frozen);
	});

	test("Friday's bulletin is current until Monday's is due", () => {
		const bulletin = quoted("USD", "08T15:30", { daily: true });
		expect([isFrozen(bulletin, at("11T15:29"), false), isFrozen(bulletin, at("11T15:31"), false)]).toEqual([
			false,
			true,
		]);
	});

	test("markets close, but the sample market doesn't", () => {
		expect(["currency", "index", "crypto"].map((category) => isMarketOpen(category, at("08T19:00")))).toEqual([
			true,
			false,
			true,
		]);
		expect(freshnessOf([quoted("USD", "08T23:59")], at("09T12:00"), false)).toMatchObject({
			closed: true,
			frozen: false,
		});
		expect(freshnessOf([quoted("USD", "08T23:59")], at("09T12:00"), true)).toMatchObject({
			closed: false,
			frozen: true,
		});
	});

	test("a cross rate is as old as its older leg, and never from the future", () => {
		expect(freshnessOf([quoted("USD", "08T12:00"), quoted("EUR", "08T10:00")], at("08T12:01"), false)).toMatchObject({
			asOf: at("08T10:00"),
			frozen: true,
		});
		expect(freshnessOf([quoted("USD", "08T13:00")], at("08T12:00"), false).asOf).toBe(at("08T12:00"));
	});
});

describe("a whole snapshot", () => {
	test("nothing dated over a minute ahead is current, or has an age", () => {
		const ahead = quoted("USD", "08T12:01");
		const judge = (now) => [
			isFrozen(ahead, now, false),
			isStale({ fetchedAt: ahead.updatedAt }, now),
			freshnessOf([ahead], now, false).ahead,
			newestPriceAt({ quotes: [ahead] }, now),
		];
		expect(judge(at("08T12:00"))).toEqual([false, false, false, at("08T12:00")]);
		expect(judge(at("08T12:00") - 1)).toEqual([true, true, true, null]);
	});

	test.each([
		["one quote moves", { USD: "08T10:00", BTC: "08T12:00" }, "08T12:00", false],
		["none moves", { USD: "08T10:00", BTC: "08T11:00" }, "08T12:00", true],
		["the only open market stands still", { USD: "08T23:59", BTC: "09T11:00" }, "09T12:00", true],
		["all closed on time", { USD: "08T23:59" }, "09T12:00", false],
		["all stopped before the close", { USD: "07T12:00" }, "09T12:00", true],
	])("where %s", (_name, times, now, frozen) => {
		const quotes = Object.entries(times).map(([code, time]) => quoted(code, time));
		expect(isSnapshotFrozen({ quotes }, at(now))).toBe(frozen);
	});
});

describe("public holidays", () => {
	const on = (time) => Date.parse(`${time}:00+03:00`);
	const dated = (code, time, more) => quote(code, 1, 1, { updatedAt: new Date(on(time)).toISOString(), ...more });

	test.each([
		["index", "2027-01-01T12:00", false],
		["index", "2026-05-27T12:00", false],
		["index", "2028-02-28T12:00", false],
		["index", "2027-03-08T12:39", true],
		["index", "2027-03-08T12:40", false],
		["index", "2030-10-28T13:00", false],
		["currency", "2027-03-09T12:00", true],
		["gold", "2027-03-09T12:00", true],
	])("%s at %s is open: %s", (category, time, open) => {
		expect(isMarketOpen(category, on(time))).toBe(open);
	});

	test("the index is closed and as old as its close, while a board that stands still is frozen", () => {
		const now = on("2027-03-10T12:00");
		expect(["XU100", "GRA"].map((code) => isFrozen(dated(code, "2027-03-08T12:40"), now, false))).toEqual([
			false,
			true,
		]);
		expect(freshnessOf([dated("XU100", "2027-03-10T12:00")], now, false)).toMatchObject({
			asOf: on("2027-03-08T12:40") - 1,
			closed: true,
		});
		expect(closedMarkets(["USD", "XU100"], now, false)).toEqual([{ category: "index", lastSession: "2027-03-08" }]);
		expect(closedMarkets(["XU100"], now, true)).toEqual([]);
	});

	test("no bulletin is due on a half day or a holiday", () => {
		const bulletin = dated("USD", "2027-03-05T15:30", { daily: true });
		expect(["2027-03-12T15:29", "2027-03-12T15:31"].map((now) => isFrozen(bulletin, on(now), false))).toEqual([
			false,
			true,
		]);
	});
});

describe("snapshots", () => {
	const saved = { fetchedAt: "2027-01-08T09:00:00Z", quotes: [quote("USD", 39, 40), quote("EUR", 43, 44)] };
	const later = { fetchedAt: "2027-01-08T09:01:00Z", quotes: [quote("USD", 40, 41)] };

	test("one price has no spread", () => {
		expect([spreadPercent(quote("USD", 40, 40)), spreadPercent(quote("USD", 40, 41)).round(2)]).toEqual([null, "2.5"]);
	});

	test("a malformed or unknown quote costs only itself", () => {
		const quotes = [
			quote("USD", 40, 41, { novel: 1 }),
			quote("EUR", 0, 44),
			quote("GBP", 9, 8),
			quote("NEW", 1, 1),
			null,
		];
		expect(readSnapshot({ ...later, quotes, novel: true })).toEqual(later);
	});

	test.each([null, "<html>", {}, { ...later, quotes: [] }, { ...later, fetchedAt: "today" }])(
		"%j is no snapshot",
		(body) => {
			expect(readSnapshot(body)).toBeNull();
		},
	);

	test("a missing instrument keeps its last-known quote, unless the kinds differ", () => {
		expect(mergeSnapshots(saved, later).quotes.map(({ sell }) => sell)).toEqual([41, 44]);
		expect(mergeSnapshots({ ...saved, sample: true }, later)).toEqual(later);
	});

	test("an older reply is recognised, unless the saved time lies in the future", () => {
		expect(isOlderThanSaved(saved, later, at("08T12:05"))).toBe(true);
		expect(isOlderThanSaved(saved, later, at("08T11:00"))).toBe(false);
	});
});
