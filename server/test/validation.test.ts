import { DAY, HOUR, INSTRUMENTS, isFrozen, MINUTE, quoteSchema } from "@lira/core";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { keyedJson } from "../src/feeds/formats/keyedJson";
import { FeedError } from "../src/feeds/reply";
import { applyPoll } from "../src/quotes/pipeline";
import { publicationOf } from "../src/quotes/publication";
import { newMarketState } from "../src/quotes/state";
import { NOON } from "./support/harness";

const USUAL = { USD: [39.95, 40], EUR: [43.9, 44], GBP: [51, 51.2], GRA: [3300, 3310], BTC: [4e6, 4e6] };

/** Feeds that are polled by hand on a frozen clock. The function polls the first, and `.backup` the second. */
const scenario = (trust = []) => {
	let state = newMarketState(["main", "backup"]);
	const pollRows = (outcome, now, name = "main") => {
		const result = applyPoll(state, { feed: { name, trust }, outcome, now, sample: false });
		state = result.state;
		const { snapshot, feeds, ...rest } = publicationOf(result, false);
		const { ok, withheld, lastError } = feeds.find((feed) => feed.name === name);
		const quotes = snapshot?.quotes ?? [];
		return {
			...rest,
			quotes,
			served: Object.fromEntries(quotes.map((quote) => [quote.code, quote])),
			reasons: Object.fromEntries(withheld.map(({ code, reason }) => [code, reason])),
			withheld: state.feeds.get(name).withheld,
			failure: ok ? null : lastError.message,
			wantsRecheck: result.wantsRecheck,
		};
	};
	const pollOf =
		(name) =>
		(changes = {}, now = NOON) =>
			pollRows(
				Object.entries({ ...USUAL, ...changes }).map(([code, [buy, sell, more]]) => ({
					code,
					buy,
					sell,
					updatedAt: now,
					...more,
				})),
				now,
				name,
			);
	return Object.assign(pollOf("main"), {
		backup: pollOf("backup"),
		rows: pollRows,
		fail: (now = NOON) => pollRows(new FeedError("502"), now),
	});
};

describe("a bad quote is withheld, and costs no other", () => {
	test.each([
		[[0, 44], /buy price is zero/],
		[[43, -44], /sell price is negative/],
		[[43, NaN], /not a number/],
		[[43, Infinity], /not a number/],
		[[45, 44], /above sell/],
		[[29, 44], /spread/],
		[[4390, 4400], /times above its rough worth/],
		[[43, 44, { updatedAt: NaN }], /time/],
	])("%j", (euro, reason) => {
		const { served, reasons } = scenario()({ EUR: euro, XYZ: [0, 0] });
		expect(reasons).toEqual({ EUR: expect.stringMatching(reason) });
		expect(Object.keys(served)).toEqual(["USD", "GBP", "GRA", "BTC"]);
	});

	test("a wrong dollar is caught on the first poll, and doesn't drag the rest with it", () => {
		expect(Object.keys(scenario()({ USD: [3995, 4000] }).reasons)).toEqual(["USD"]);
	});

	test("a coin's first price is held against its peg, or against its own dollar price", () => {
		const poll = scenario();
		poll();
		const { served, reasons } = poll({
			USDT: [1, 1],
			ETH: [3600, 3600, { usdPrice: 3600 }],
			SOL: [7200, 7200, { usdPrice: 180 }],
			PEPE: [0.000272, 0.000272, { usdPrice: 0.00001 }],
		});
		expect(reasons).toEqual({
			USDT: "1 is 40 times below its rough worth, 40",
			ETH: "3600 is 40 times below the worth of its own dollar price, 144000",
		});
		expect([served.SOL.sell, served.PEPE.sell]).toEqual([7200, 0.000272]);
	});

	test("a feed that prices every coin in dollars doesn't pass for lira, and is advised no scale by a dollar price", () => {
		const rows = Object.entries({ USDT: 1, USDC: 1, BTC: 100_000 }).map(([code, sell]) => ({
			code,
			sell,
			usdPrice: sell,
		}));
		const { withheld } = scenario().rows(rows, NOON);
		expect(withheld.map(({ code }) => code)).toEqual(["USDT", "USDC", "BTC"]);
		const [cut] = scenario().rows([{ code: "BTC", sell: 4_800_000, usdPrice: 100 }], NOON).withheld;
		expect(cut).toEqual({ code: "BTC", reason: expect.stringContaining("its own dollar price") });
	});

	test("years of inflation don't outdate the first poll's check", () => {
		expect(scenario()({ USD: [799, 800], EUR: [879, 880], GBP: [1020, 1024], GRA: [66000, 66200] }).reasons).toEqual(
			{},
		);
	});

	test("over 5 times off is never confirmed by repeating it, unless the code is trusted", () => {
		const results = [scenario(), scenario(["BTC"])].map((poll) => {
			poll();
			poll({ BTC: [4e4, 4e4] });
			return poll({ BTC: [4e4, 4e4] }).served.BTC.sell;
		});
		expect(results).toEqual([4e6, 4e4]);
	});

	test("whatever a reply holds, only well-formed quotes come out", () => {
		const value = fc.oneof(
			fc.double(),
			fc.double({ min: 0, max: 5000 }),
			fc.jsonValue({ maxDepth: 1 }),
			fc.stringMatching(/^[-%$]?[0-9.,]{0,9}$/),
		);
		const row = fc.record({ Buying: value, Selling: value, Change: value, USD_Price: value }, { requiredKeys: [] });
		const reply = fc.dictionary(
			fc.constantFrom("XPT", "XAG", "GUMUS", "USD", "BTC", ...INSTRUMENTS.slice(0, 5).map(({ code }) => code)),
			fc.oneof(row, value),
		);
		fc.assert(
			fc.property(fc.array(reply, { minLength: 1, maxLength: 3 }), (replies) => {
				const poll = scenario();
				for (const each of replies) {
					const { quotes } = poll.rows(keyedJson.read({ json: { USD: { Selling: 40 }, ...each } }), NOON);
					expect(quotes.filter((quote) => !quoteSchema.safeParse(quote).success)).toEqual([]);
				}
			}),
			{ seed: 20270106, numRuns: 500 },
		);
	});
});

describe("relations within a reply", () => {
	test("an ounce that is 2.5 times too low is withheld, also as a first price beside one gram", () => {
		const rows = Object.entries({ USD: 48.83, GRA: 6448, ONS: 1631 }).map(([code, sell]) => ({ code, sell }));
		expect(scenario().rows(rows, NOON).reasons).toEqual({
			ONS: "it comes to 2561 for a gram of fine gold, where its other forms give 6448",
		});
	});

	test.each([
		[{ CEYREK: [10_700, 10_900], YARIM: [5350, 5450] }, ["CEYREK", "YARIM"]],
		[{ GUMUS: [49, 50], XAG: [99, 100] }, ["XAG"]],
		[{ USDT: [40, 40], USDC: [80, 80] }, ["USDC"]],
		[{ AYAR14: [1830, 2470], CEYREK: [5350, 5450] }, []],
	])("with %j, %j are withheld", (prices, codes) => {
		expect(Object.keys(scenario()(prices).reasons)).toEqual(codes);
	});

	test("rows that slip by one are a failed poll, however often they repeat", () => {
		const poll = scenario();
		poll({ JPY: [0.25, 0.26] });
		const slipped = { USD: [0.25, 0.26], EUR: USUAL.USD, GBP: USUAL.EUR, GRA: USUAL.GBP, BTC: USUAL.GRA };
		for (let count = 0; count < 3; count++)
			expect(poll(slipped)).toMatchObject({
				failure: expect.stringContaining("slipped"),
				served: { EUR: { sell: 44 } },
			});
	});
});

describe("a move", () => {
	test("of over 3% has the feeds asked again, and is served once it repeats", () => {
		const poll = scenario();
		poll();
		expect(poll({ USD: [41.2, 41.25] })).toMatchObject({
			served: { USD: { sell: 40 } },
			reasons: { USD: expect.stringContaining("next poll") },
			wantsRecheck: true,
		});
		expect(poll({ USD: [41.25, 41.3] })).toMatchObject({ served: { USD: { sell: 41.3 } }, wantsRecheck: false });
	});

	test("that doesn't last is never served", () => {
		const poll = scenario();
		const sells = [40, 43.6, 40, 60, 25, 40].map((sell) => poll({ USD: [sell, sell] }).served.USD.sell);
		expect(sells).toEqual([40, 40, 40, 40, 40, 40]);
	});

	test("of exactly 3%, or of 8% in crypto, is served at once", () => {
		const poll = scenario();
		poll();
		expect(poll({ USD: [41, 41.2], BTC: [4.32e6, 4.32e6] }).reasons).toEqual({});
	});

	test("waits for another live feed, even one that always stands apart, and is served once that moves too", () => {
		const poll = scenario();
		poll();
		poll.backup({ USD: [41.5, 41.6] });
		poll({ USD: [49.9, 50] });
		expect(poll({ USD: [49.9, 50] })).toMatchObject({
			served: { USD: { sell: 40 } },
			reasons: { USD: expect.stringContaining("another feed") },
		});
		expect(poll.backup({ USD: [51.9, 52] }).served.USD).toMatchObject({ sell: 50, source: "main" });
	});
});

describe("a change of feed", () => {
	const HIGH = { USD: [45.9, 46] };

	test("is at once within 1%, and otherwise when the served quote is 3 minutes old, skipping the levels between", () => {
		const poll = scenario();
		poll();
		expect(poll.backup(HIGH).disagreements).toEqual([
			{ code: "USD", source: "main", served: 40, feed: "backup", sell: 46 },
		]);
		expect(poll.fail().served).toMatchObject({ USD: { sell: 40, source: "main" }, EUR: { source: "backup" } });
		expect(poll.backup(HIGH, NOON + 3 * MINUTE - 1).served.USD.source).toBe("main");
		for (const minutes of [3, 4])
			expect(poll.backup(HIGH, NOON + minutes * MINUTE)).toMatchObject({
				served: { USD: { sell: 46 } },
				skipped: { USD: { from: 40, to: 46 } },
			});
		// A real rise of 2% reaches the levels up to 40.80.
		expect(poll.backup({ USD: [46.8, 46.92] }, NOON + 5 * MINUTE).skipped.USD.from).toBeCloseTo(40.8);
		expect(poll({ USD: [40.7, 40.8] }, NOON + 6 * MINUTE).served.USD).toMatchObject({ sell: 40.8, source: "main" });
		expect(poll({ USD: [40.7, 40.8] }, NOON + 7 * MINUTE).skipped.USD).toBeUndefined();
	});

	test("follows when one group sticks while crypto moves", () => {
		const poll = scenario();
		poll();
		poll.backup();
		const later = NOON + 16 * MINUTE;
		expect(poll({ BTC: [4.01e6, 4.01e6] }, later).served.USD.updatedAt).toBe("2027-01-06T09:00:00Z");
		expect(poll.backup({ USD: [40.05, 40.1] }, later).served).toMatchObject({
			USD: { sell: 40.1, source: "backup" },
			BTC: { source: "main" },
		});
	});
});

test("after the clock is set back, nothing that was dated ahead counts as current, until a poll confirms it", () => {
	const poll = scenario();
	poll({}, NOON + DAY);
	expect(poll.fail().quotes.every((quote) => isFrozen(quote, NOON, false) && Date.parse(quote.updatedAt) < NOON)).toBe(
		true,
	);
	expect(poll()).toMatchObject({ served: { USD: { updatedAt: "2027-01-06T09:00:00Z" } }, clockSetBacks: 1 });
});

describe("the previous close", () => {
	test("is the feed's close, then its change, then null", () => {
		const { served } = scenario()({
			USD: [39.95, 40, { prevClose: 39.8, changePct: 9 }],
			EUR: [43.9, 44, { changePct: 10 }],
			GRA: [3300, 3310, { prevClose: 0, changePct: -100 }],
		});
		expect([served.USD, served.EUR, served.GRA]).toMatchObject([
			{ prevClose: 39.8, changePct: 0.5025 },
			{ prevClose: 40, changePct: 10 },
			{ prevClose: null, changePct: null },
		]);
	});

	test("is otherwise our own last sell price before Istanbul's midnight", () => {
		const poll = scenario();
		poll({}, NOON);
		expect(poll({ USD: [40, 41] }, NOON + 12 * HOUR - MINUTE).served.USD.prevClose).toBeNull();
		poll({ USD: [41, 42] }, NOON + 12 * HOUR);
		expect(poll({ USD: [42, 43.05] }, NOON + DAY).served.USD).toMatchObject({ prevClose: 41, changePct: 5 });
	});

	test("or follows from another feed's change today", () => {
		const poll = scenario();
		poll();
		expect(poll.backup({ USD: [40.1, 40.2, { changePct: 0.5 }] }).served.USD).toMatchObject({
			source: "main",
			changePct: 0.5,
		});
	});

	test("is Friday's on Monday, but never last week's", () => {
		const poll = scenario();
		poll({}, NOON + 2 * DAY);
		expect(poll({ USD: [40, 41] }, NOON + 5 * DAY).served.USD.prevClose).toBe(40);
		expect(poll({ USD: [41, 42] }, NOON + 12 * DAY).served.USD.prevClose).toBeNull();
	});
});

describe("a quote's time", () => {
	test("is its group's last change while all of that stands still", () => {
		const poll = scenario();
		poll({}, NOON);
		expect(poll({}, NOON + HOUR).served.USD.updatedAt).toBe("2027-01-06T09:00:00Z");
		expect(poll({ EUR: [44, 44.1] }, NOON + 2 * HOUR).served.USD.updatedAt).toBe("2027-01-06T11:00:00Z");
	});

	test("of the ounce and of Bitcoin is their own last change", () => {
		const poll = scenario();
		poll({ ONS: [2500, 2501] });
		const { GRA, ONS } = poll({ ONS: [2500, 2501], GRA: [3301, 3311] }, NOON + HOUR).served;
		expect([GRA.updatedAt, ONS.updatedAt]).toEqual(["2027-01-06T10:00:00Z", "2027-01-06T09:00:00Z"]);
	});

	test("is never in the future", () => {
		expect(scenario()({ USD: [39.95, 40, { updatedAt: NOON + DAY }] }).served.USD.updatedAt).toBe(
			"2027-01-06T09:00:00Z",
		);
	});

	test("stays as it was when a poll fails", () => {
		const poll = scenario();
		poll({}, NOON);
		expect(poll.rows(new FeedError("down"), NOON + HOUR).served.USD).toMatchObject({
			sell: 40,
			updatedAt: "2027-01-06T09:00:00Z",
		});
	});
});
