import { INSTALL_ID } from "./storedData";
import { openDatabase } from "../../server/src/database/open";
import { saveBulletin } from "../../server/src/history/bulletins";
import { importCloses } from "../../server/src/history/import/importCloses";
import { readSettings } from "../../server/src/settings";

export * from "./storedData";

/** Sets how the local push, billing and ad services answer from now on. */
export const script = (page, answers) =>
	page.evaluate((text) => localStorage.setItem("lira:local-services", text), JSON.stringify(answers));

/** Saves data on the device before the app's first start. `services` is the local services' script. */
export const startWith = async (page, { services = {}, ...keys }) => {
	await page.goto("/health");
	await script(page, services);
	await page.evaluate(
		(all) => {
			for (const [key, data] of Object.entries(all))
				localStorage.setItem(`lira:${key}`, JSON.stringify({ version: 1, data }));
		},
		{ device: { installId: INSTALL_ID }, ...keys },
	);
};

/** Calls the server as the device that `startWith` sets up. */
export const askServer = async (market, path, method = "GET", body = undefined) => {
	const reply = await fetch(market.url + path, {
		method,
		headers: { "x-install-id": INSTALL_ID, "content-type": "application/json" },
		body: JSON.stringify(body),
	});
	return reply.json();
};

/** Stores the central bank's rates for the dollar, given as `{ "2026-06-05": [35.9, 36] }`. */
export const loadBulletins = async (market, days) => {
	const { db, close: closeDatabase } = await openDatabase(readSettings(market.settings));
	await saveBulletin(
		db,
		Object.entries(days).map(([day, [buy, sell]]) => ({ day, code: "USD", buy, sell })),
	);
	await closeDatabase();
};

/** Imports daily closes, given as `{ USD: { "2026-06-05": 36 } }`. */
export const loadHistory = async (market, histories) => {
	const { db, close: closeDatabase } = await openDatabase(readSettings(market.settings));
	for (const [code, days] of Object.entries(histories)) {
		const closes = Object.entries(days).map(([date, close]) => ({ date, close }));
		await importCloses(db, code, closes, "2027-01-06");
	}
	await closeDatabase();
};
