import { expect, test } from "vitest";
import { simulate } from "../../bench/simulation/simulate";

// `npm run bench -- simulation` plays a whole month.
test("three days of faulty feeds show no wrong price, fire no false alarm, miss none, and serve each real move in 15 s", () => {
	const { delays, firedAlarms, ...counts } = simulate(3, 1);
	expect(counts).toMatchObject({ wrongPrices: 0, falseAlarms: 0, missedAlarms: 0 });
	expect(firedAlarms).toBeGreaterThan(30);
	expect(delays).toHaveLength(3);
	expect(Math.max(...delays)).toBeLessThanOrEqual(15);
}, 120_000);
