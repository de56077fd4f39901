import { expect, test } from "vitest";
import { isSameMagnitude } from "../src";

test("figures are of the same magnitude up to exactly 5 times apart, either way", () => {
	expect([0, 7.99, 8, 40, 200, 200.01].filter((figure) => isSameMagnitude(figure, 40))).toEqual([8, 40, 200]);
	expect(isSameMagnitude(2.35, 0.47)).toBe(true);
});
