import fc from "fast-check";
import { expect, test } from "vitest";
import {
	budgetGrams,
	COIN_CODES,
	coinPremium,
	Exact,
	fineGrams,
	formatAmount,
	goldTotal,
	goldValue,
	karatMarketValue,
	KARATS,
	planBudget,
	roundAmount,
	roundTripCost,
	toBook,
} from "../src";
import { book, fraction, positives, quote } from "./fixtures";

const bracelet = { kind: "jewelry", karat: 22, grams: "10", count: "1" };
const quarters = { kind: "coin", code: "CEYREK", count: "3" };

test("jewelry is grams × karat / 24 × the gram price", () => {
	expect(goldValue(book, bracelet, "sell").round(2)).toBe("30341.67");
	expect(goldValue(book, bracelet, "buy").round(2)).toBe("30250");
	expect(fineGrams(bracelet).round(4)).toBe("9.1667");
});

test("a karat's market value is its own quote times the grams, where it has one", () => {
	const quoted = toBook([quote("AYAR22", 3000, 3050.5)]);
	expect(karatMarketValue(quoted, 22, "10.5", "sell").toString()).toBe("32030.25");
	expect(karatMarketValue(quoted, 22, "10.5", "buy").toString()).toBe("31500");
	expect(karatMarketValue(quoted, 18, "10", "sell")).toBe(null);
	expect(karatMarketValue(quoted, 21, "10", "sell")).toBe(null);
});

test("a coin has its own quote, a premium over its gold and a cost to buy and sell back", () => {
	expect(goldValue(book, quarters, "sell").round(2)).toBe("16350");
	expect(fineGrams(quarters).round(7)).toBe("4.8231492");
	const { amount, percent } = coinPremium(book, "CEYREK", "sell");
	expect([amount.round(2), percent.round(2)]).toEqual(["128.46", "2.41"]);
	expect(roundTripCost(book, quarters).round(2)).toBe("300");
	expect(goldValue(book, { ...quarters, code: "ATA" }, "sell")).toBeNull();
});

test("20,000 buys 6.0422 g, or 3 quarters with 3,650 left", () => {
	const { coins, best } = planBudget({ ...book, TAM: quote("TAM", 21000, 21500) }, Exact.of(20000));
	const purchase = Object.fromEntries(coins.map((coin) => [coin.code, coin.purchase]));
	expect(formatAmount(budgetGrams(book, Exact.of(20000)), "GRA", "en", "down")).toBe("6.0422");
	expect([purchase.CEYREK.count, purchase.CEYREK.change.round(2)]).toEqual(["3", "3650"]);
	expect([purchase.TAM.count, purchase.TAM.shortfall.round(2), purchase.ATA]).toEqual(["0", "1500", null]);
	expect(best).toBe("CEYREK");
});

test("the coin with the least premium is marked once the budget reaches it", () => {
	expect(planBudget({ ...book, TAM: quote("TAM", 21000, 21500) }, Exact.of(21500)).best).toBe("TAM");
});

test("a budget is never overspent, and never leaves enough for one more", () => {
	fc.assert(
		fc.property(positives(), positives(6, 2), (budget, price) => {
			const prices = toBook([quote("GRA", +price, +price), quote("CEYREK", +price, +price)]);
			const grams = budgetGrams(prices, Exact.of(budget));
			const { coins } = planBudget(prices, Exact.of(budget));
			const { count, change } = coins[0].purchase;
			const [top, bottom] = fraction.over(fraction.of(budget), fraction.of(price));
			expect(count).toBe(String(top / bottom));
			expect(change.sign).toBeGreaterThanOrEqual(0);
			expect(change.compare(price)).toBe(-1);
			expect(
				Exact.of(roundAmount(grams, "GRA", "down"))
					.times(price)
					.compare(budget),
			).toBeLessThanOrEqual(0);
		}),
	);
});

test("a list's total is the sum of its exact lines, and says what it leaves out", () => {
	const count = fc.integer({ min: 1, max: 999 }).map(String);
	const item = fc.oneof(
		fc.record({ kind: fc.constant("jewelry"), karat: fc.constantFrom(...KARATS), grams: positives(4, 3), count }),
		fc.record({ kind: fc.constant("coin"), code: fc.constantFrom(...COIN_CODES.slice(0, 2)), count }),
	);
	const { of, times, over, plus, round } = fraction;
	const lineValue = ({ kind, code, karat, grams, count: pieces }) =>
		times(
			of(pieces),
			kind === "coin"
				? of(code === "CEYREK" ? "5450" : "0")
				: times(over(times(of(grams), of(String(karat))), of("24")), of("3310")),
		);
	fc.assert(
		fc.property(fc.array(item, { maxLength: 20 }), (items) => {
			const total = goldTotal(book, [bracelet, ...items]);
			expect(total.value.sell.round(10)).toBe(round([bracelet, ...items].map(lineValue).reduce(plus), 10));
			expect(total.unpriced).toEqual(items.some(({ code }) => code === "YARIM") ? ["YARIM"] : []);
		}),
	);
});
