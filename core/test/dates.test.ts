import { expect, test } from "vitest";
import { readDate } from "../src";

test("a date that names its month or starts with its year has one reading", () => {
	for (const text of ["2026-03-04", "20260304", "2026/3/4 18:00", "4 Mart 2026 Çarşamba", "Wed, March 4th, 2026"])
		expect(readDate(text)).toEqual({ dmy: "2026-03-04", mdy: "2026-03-04" });
});

test("a date that ends with its year is read in each order that is possible", () => {
	expect(readDate("04/03/26")).toEqual({ dmy: "2026-03-04", mdy: "2026-04-03" });
	expect(readDate("03/19/99")).toEqual({ dmy: undefined, mdy: "1999-03-19" });
	expect(readDate("04.03.2026")).toEqual({ dmy: "2026-03-04", mdy: undefined });
});

test("a text that is not a calendar date has no reading", () => {
	for (const text of ["", "41.60", "2026-02-30", "4 Foo 2026"])
		expect(readDate(text)).toEqual({ dmy: undefined, mdy: undefined });
});
