import { expect, test } from "@jest/globals";
import { UNIT_CODES } from "@lira/core";
import VERSION_1 from "../../e2e/support/storedVersion1.json";
import { newPhone } from "./support/phone";
import { watchRenders } from "./support/renders";

const placesOf = (renders, pattern) =>
	[...new Set(renders.flatMap(({ within }) => within.filter((id) => pattern.test(id))))].sort();

const pollWith = async (phone, prices) => {
	await phone.server.setPrices(prices);
	await phone.passTime(60_000);
	await phone.expectTexts({ status: "Live" });
};

/** The app's timers run meanwhile, and may add renders of their own to one key's. So it is the quietest of three. */
const rendersOfAKey = async (phone, during) => {
	const tries = [];
	for (const digit of "234") tries.push(await during(() => phone.tap(`key-${digit}`)));
	return tries.sort((one, other) => one.length - other.length)[0];
};

test("a poll that changes one price renders that price's readers, and a key only the figures that it changes", async () => {
	const phone = await newPhone();
	const { wrap, during } = watchRenders(phone);
	await phone.openLive(undefined, wrap);
	expect(placesOf(await during(() => pollWith(phone, { CHF: [47.2, 47.3, 47] })), /^(row|summary)-/)).toEqual([
		"row-CHF",
	]);

	await phone.tap("tab-converter", "key-1");
	const key = await rendersOfAKey(phone, during);
	expect(placesOf(key, /^(?!screen|converter-page)/)).toEqual(
		["amount", "exchange", "result", "spoken"].map((part) => `converter-${part}`),
	);
	expect(key.length).toBeLessThan(16);

	// Markets is behind, and the converter doesn't show the franc.
	const poll = await during(() => pollWith(phone, { CHF: [47.3, 47.4, 47] }));
	expect(placesOf(poll, /^(row|pair|price|converter-(rate|result|exchange))/)).toEqual([]);
});

test("a key in multi mode renders as much with 30 rows as with those in sight", async () => {
	const counts = [];
	for (const rows of [14, 30]) {
		const converter = { ...VERSION_1.converter.data, mode: "multi", units: UNIT_CODES.slice(0, rows) };
		const phone = await newPhone({ prices: null, stored: { converter } });
		const { wrap, during } = watchRenders(phone);
		await phone.openLive("app/converter", wrap);
		await phone.tap("key-1");
		counts.push((await rendersOfAKey(phone, during)).length);
		phone.kill();
	}
	expect(counts[0]).toBeGreaterThan(0);
	expect(counts[1]).toBe(counts[0]);
});
