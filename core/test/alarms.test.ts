import { expect, test } from "vitest";
import { alarmsOverLimit, isAlarmMet } from "../src";

test("an alarm is met at its level and beyond it", () => {
	const metAt = (direction) => [39.99, 40, 40.01].map((sell) => isAlarmMet({ direction, level: "40" }, sell));
	expect(metAt("above")).toEqual([false, true, true]);
	expect(metAt("below")).toEqual([true, true, false]);
});

test("a downgrade keeps the oldest enabled alarms, whatever zone their times are in", () => {
	const alarms = Object.freeze([
		{ id: "newest", enabled: true, createdAt: "2027-01-06T11:00:00Z" },
		{ id: "off", enabled: false, createdAt: "2027-01-01T00:00:00Z" },
		{ id: "middle", enabled: true, createdAt: "2027-01-06T10:00:00Z" },
		{ id: "oldest", enabled: true, createdAt: "2027-01-06T12:00:00+03:00" },
	]);
	expect(alarmsOverLimit(alarms, 1).map(({ id }) => id)).toEqual(["middle", "newest"]);
	expect(alarmsOverLimit(alarms, 3)).toEqual([]);
});
