import { mkdirSync, writeFileSync } from "node:fs";
import { request as forward } from "node:http";
import { fileURLToPath } from "node:url";
import { test as base, expect } from "@playwright/test";
import { START } from "./storedData";
import { startServer } from "../../server/src/server";
import { readSettings } from "../../server/src/settings";
import { PRICES, sending, snapshotOf, startLocalServer } from "../../server/test/support/feedServer";

export { expect, PRICES, sending, snapshotOf, START };

const WEB_ROOT = fileURLToPath(new URL("../../dist/web", import.meta.url));

export const test = base.extend({
	/** What the feed starts with. Null runs the sample market. */
	prices: [PRICES, { option: true }],

	/** The real server with the built app, on a local feed and on a clock that the test may set. */
	market: async ({ prices }, use, testInfo) => {
		let offset = START - Date.now();
		const now = () => Date.now() + offset;
		const feed = await startLocalServer(sending(() => snapshotOf(market.prices, now())));
		const folder = testInfo.outputPath("server");
		mkdirSync(folder, { recursive: true });
		writeFileSync(
			`${folder}/feeds.json`,
			JSON.stringify([{ name: "main", url: feed.url, format: "snapshot", everySeconds: 1 }]),
		);
		const settings = { DATA_DIR: `${folder}/data`, FEEDS: prices ? `${folder}/feeds.json` : "", LOG_LEVEL: "silent" };
		let server;

		const served = async () => (await fetch(`${market.url}/quotes`)).json();
		const market = {
			prices,
			feed,
			now,
			settings,
			url: "",
			/** Starts it again at the same address. */
			start: async () => {
				server = await startServer(readSettings({ ...settings, PORT: market.url ? new URL(market.url).port : "0" }), {
					webRoot: WEB_ROOT,
					now,
				});
				market.url = server.url;
			},
			stop: async () => {
				await server?.stop();
				server = undefined;
			},
			setTime: (at) => {
				offset = new Date(at).getTime() - Date.now();
			},
			/** Changes some prices, and waits until the server serves them. */
			setPrices: async (changes) => {
				market.prices = { ...market.prices, ...changes };
				const quotes = Object.entries(changes).map(([code, [buy, sell]]) =>
					expect.objectContaining({ code, buy, sell }),
				);
				await expect.poll(async () => (await served()).quotes).toEqual(expect.arrayContaining(quotes));
			},
		};
		await market.start();
		await expect.poll(async () => (await served()).quotes).toBeDefined();
		await use(market);
		await Promise.all([market.stop(), feed.close()]);
	},

	/**
	 * The stand-in for tests that need the server to misbehave. It answers GET /quotes with its `quotes` handler, which
	 * may send a fixed snapshot, a delayed reply or an error. All else goes on to the real server.
	 */
	standIn: async ({ market }, use) => {
		const passOn = (request, response) => {
			const { method, headers, url } = request;
			const onward = forward(market.url + url, { method, headers }, (reply) =>
				reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
			);
			request.pipe(onward.on("error", () => response.destroy()));
		};
		const standIn = await startLocalServer((request, response) =>
			(request.url.startsWith("/quotes") ? standIn.quotes : passOn)(request, response),
		);
		await use(Object.assign(standIn, { quotes: passOn, passOn }));
		await standIn.close();
	},

	baseURL: ({ market }, use) => use(market.url),

	/** An error that the app doesn't catch fails the test, and so does a call to any host but its own server. */
	page: async ({ page }, use) => {
		const faults = [];
		page.on("pageerror", (error) => faults.push(error.message));
		page.on("request", (request) => {
			const url = new URL(request.url());
			if (
				url.protocol.startsWith("http") &&
				!request.isNavigationRequest() &&
				url.origin !== new URL(page.url()).origin
			)
				faults.push(`A call to ${url}`);
		});
		await use(page);
		expect(faults).toEqual([]);
	},
});

/** The element with this testID on the screen in front. Screens behind it stay mounted. */
export const shown = (page, testID) =>
	page.getByTestId(testID).and(page.locator(":not([aria-hidden=true] *)")).filter({ visible: true });

/** Opens a screen by its link, and waits for live prices, and for the fonts so that the network may then be cut. */
export const open = async (page, path) => {
	await page.goto(path);
	await expect(page.getByTestId("status")).toHaveText(/^(Live|Canlı)/);
	await page.evaluate(() => document.fonts.ready);
};
