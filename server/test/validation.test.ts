import { DAY, HOUR, INSTRUMENTS, MINUTE, quoteSchema } from "@lira/core";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { FORMATS } from "../src/feeds/formats";
import { FeedError } from "../src/feeds/reply";
import { combineFeeds } from "../src/quotes/combine";
import { NEW_FEED_STATE } from "../src/quotes/feedState";
import { applyPoll } from "../src/quotes/validate";
import { NOON } from "./support/harness";

const USUAL = { USD: [39.95, 40], EUR: [43.9, 44], GBP: [51, 51.2], GRA: [3300, 3310], BTC: [4e6, 4e6] };

/** One feed, polled by hand on a frozen clock. */
const scenario = (trust = []) => {
	let state = NEW_FEED_STATE;
	const pollRows = (rows, now) => {
		state = applyPoll(rows, { state, trust, elsewhere: () => undefined, now });
		const quotes = combineFeeds(new Map([["main", state]]), now, false)?.quotes ?? [];
		return {
			quotes,
			served: Object.fromEntries(quotes.map((quote) => [quote.code, quote])),
			reasons: Object.fromEntries(state.withheld.map(({ code, reason }) => [code, reason])),
		};
	};
	const poll = (changes = {}, now = NOON) =>
		pollRows(
			Object.entries({ ...USUAL, ...changes }).map(([code, [buy, sell, more]]) => ({
				code,
				buy,
				sell,
				updatedAt: now,
				...more,
			})),
			now,
		);
	return Object.assign(poll, { rows: pollRows });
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
		const { withheld } = applyPoll(rows, { state: NEW_FEED_STATE, trust: [], elsewhere: () => undefined, now: NOON });
		expect(withheld.map(({ code }) => code)).toEqual(["USDT", "USDC", "BTC"]);
		const [cut] = applyPoll([{ code: "BTC", sell: 4_800_000, usdPrice: 100 }], {
			state: NEW_FEED_STATE,
			trust: [],
			elsewhere: () => undefined,
			now: NOON,
		}).withheld;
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
					const { quotes } = poll.rows(FORMATS["keyed-json"](JSON.stringify({ USD: { Selling: 40 }, ...each })), NOON);
					expect(quotes.filter((quote) => !quoteSchema.safeParse(quote).success)).toEqual([]);
				}
			}),
			{ seed: 20270106, numRuns: 500 },
		);
	});
});

describe("a jump", () => {
	test("of over 20% is served once the next poll confirms it", () => {
		const poll = scenario();
		poll();
		expect(poll({ USD: [49.9, 50] })).toMatchObject({
			served: { USD: { sell: 40 } },
			reasons: { USD: expect.stringContaining("next poll") },
		});
		expect(poll({ USD: [50.1, 50.2] }).served.USD.sell).toBe(50.2);
	});

	test("that doesn't last is never served", () => {
		const poll = scenario();
		const sells = [40, 60, 40, 60, 25, 40].map((sell) => poll({ USD: [sell, sell] }).served.USD.sell);
		expect(sells).toEqual([40, 40, 40, 40, 40, 40]);
	});

	test("of exactly 20%, or of 50% in crypto, is served at once", () => {
		const poll = scenario();
		poll();
		expect(poll({ USD: [47.9, 48], BTC: [6e6, 6e6] }).reasons).toEqual({});
	});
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

	test("is Friday's on Monday, but never last week's", () => {
		const poll = scenario();
		poll({}, NOON + 2 * DAY);
		expect(poll({ USD: [40, 41] }, NOON + 5 * DAY).served.USD.prevClose).toBe(40);
		expect(poll({ USD: [41, 42] }, NOON + 12 * DAY).served.USD.prevClose).toBeNull();
	});
});

describe("a quote's time", () => {
	test("is its feed's last change while every price stands still", () => {
		const poll = scenario();
		poll({}, NOON);
		expect(poll({}, NOON + HOUR).served.USD.updatedAt).toBe("2027-01-06T09:00:00Z");
		expect(poll({ EUR: [44, 44.1] }, NOON + 2 * HOUR).served.USD.updatedAt).toBe("2027-01-06T11:00:00Z");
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
