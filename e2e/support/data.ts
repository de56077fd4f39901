import { openDatabase } from "../../server/src/database/open";
import { importCloses } from "../../server/src/history/import/importCloses";
import { readSettings } from "../../server/src/settings";
import { START } from "./fixtures";

export const INSTALL_ID = "3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b";
export const LIFETIME = { tier: "pro", plan: "lifetime", expiresAt: null, adFreeUntil: null };

const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;

export const several = (count, make) => Array.from({ length: count }, (_, at) => make(at + 1));

/** One that is far from firing. A higher number is a newer alarm. */
export const alarm = (number, fields = {}) => ({
	id: idOf(number),
	code: "USD",
	direction: "above",
	level: 50 + number,
	enabled: true,
	state: "active",
	createdAt: new Date(START + (number - 1000) * 1000).toISOString(),
	triggeredAt: null,
	...fields,
});

export const holding = (number, fields = {}) => ({
	id: idOf(number),
	kind: "gold",
	code: "GRA",
	quantity: String(number),
	unitCostTry: null,
	acquiredAt: null,
	note: null,
	...fields,
});

export const alarmsState = (items, fields = {}) => ({
	items,
	queued: Object.fromEntries(items.map(({ id }) => [id, 1])),
	summaryOn: false,
	summaryQueued: false,
	pushInterests: [],
	permission: "granted",
	shownMessages: [],
	...fields,
});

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

/** Imports daily closes, given as `{ USD: { "2026-06-05": 36 } }`. */
export const loadHistory = async (market, histories) => {
	const { db, close: closeDatabase } = await openDatabase(readSettings(market.settings));
	for (const [code, days] of Object.entries(histories)) {
		const closes = Object.entries(days).map(([date, close]) => ({ date, close }));
		await importCloses(db, code, closes, "2027-01-06");
	}
	await closeDatabase();
};
