// What each screen shows without scrolling at the design size: 360 by 640, in Turkish.
import { describe, expect, jest, test } from "@jest/globals";
import { KARATS } from "@lira/core";
import { isInSight } from "./support/layoutFaults";
import { newPhone } from "./support/phone";

const HOUR = 3_600_000;
const KEYS = [..."0123456789", "point", "plus", "minus", "times", "divide", "clear", "back", "equals"];

/** `shows` are testIDs. */
const SCREENS = [
	{
		name: "Markets shows its summary and three whole rows, or four when live",
		path: "app/markets",
		shows: [...["USD", "EUR", "GRA", "CEYREK"].map((code) => `summary-${code}`), "chip-crypto", "row-GBP"],
		live: ["row-CHF"],
	},
	{
		name: "the converter shows both amounts, the rate, a row of pairs and the keys",
		path: "app/converter",
		shows: [
			"converter-amount",
			"converter-result",
			"converter-rate",
			"pair-USD-TRY",
			"pair-EUR-TRY",
			...KEYS.map((key) => `key-${key}`),
		],
	},
	{
		name: "the gold calculator shows the weight, the karats and the result",
		path: "app/gold",
		shows: ["gold-grams", ...KARATS.map((karat) => `gold-karat-${karat}`), "gold-result"],
	},
];

const OPENINGS = {
	live: (phone, path) => phone.openLive(path),
	async offline(phone, path) {
		await phone.openLive(path);
		await phone.expectSaved("snapshot", { saved: expect.objectContaining({ quotes: expect.any(Array) }) });
		phone.kill();
		phone.online = false;
		jest.setSystemTime(Date.now() + 2 * HOUR);
		await phone.open(path);
		await phone.expectTexts({ status: /^Çevrimdışı/, "status-age": /2 saat/ });
	},
};

const MARKETS = { "a feed's": undefined, sample: null };

describe.each(Object.keys(OPENINGS))("%s", (opening) => {
	describe.each(Object.keys(MARKETS))("on %s prices", (market) => {
		test.each(SCREENS)("$name", async ({ path, shows: always, live = [] }) => {
			const shows = opening === "live" ? [...always, ...live] : always;
			const phone = await newPhone({ locale: "tr-TR", prices: MARKETS[market] });
			await OPENINGS[opening](phone, path);
			phone.setWindow({ width: 360, height: 640 });
			for (const testID of shows) await phone.find(testID);
			const boxes = phone.layout();
			const boxOf = (testID) => boxes.findLast(({ element }) => element.props.testID === testID);
			expect(shows.filter((testID) => !isInSight(boxOf(testID)))).toEqual([]);
		});
	});
});
