import { describe, expect, test } from "@jest/globals";
import { frameOf } from "./support/layout";
import { layoutFaults } from "./support/layoutFaults";
import { newPhone } from "./support/phone";
import { TOURS } from "./support/tours";

const WINDOWS = [1, 1.3, 2].flatMap((fontScale) => [320, 390, 360].map((width) => ({ width, fontScale })));

describe.each(["en-US", "tr-TR"])("in %s", (locale) => {
	test.each(Object.keys(TOURS))("%s: every box fits, at each width and text size", async (name) => {
		const phone = await newPhone({ locale, prices: null, stored: TOURS[name].stored });
		const faults = new Map();
		await TOURS[name].run(phone, async (stop, testID) => {
			await phone.find(testID);
			for (const window of WINDOWS) {
				phone.setWindow(window);
				for (const fault of layoutFaults(phone.layout(), phone.window))
					faults.set(
						`${stop}: ${fault.replace(/\d+/g, "")}`,
						`${stop}, ${window.width} × ${window.fontScale}: ${fault}`,
					);
			}
			phone.setWindow(WINDOWS[2]);
		});
		expect([...faults.values()]).toEqual([]);
	});
});

test("the keypad's last column keeps to its rows", async () => {
	const phone = await newPhone();
	await phone.openLive("app/converter");
	const boxes = phone.layout();
	const edge = (key, side) => frameOf(boxes, phone.all(`key-${key}`)[0])[side];
	for (const side of ["top", "bottom"]) {
		expect(edge("back", side)).toBeCloseTo(edge("7", side));
		expect(edge("clear", side)).toBeCloseTo(edge("4", side));
	}
	expect(edge("equals", "top")).toBeCloseTo(edge("1", "top"));
	expect(edge("equals", "bottom")).toBeCloseTo(edge("0", "bottom"));
});
