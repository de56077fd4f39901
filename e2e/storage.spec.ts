import { readFileSync } from "node:fs";
import { UNIT_CODES } from "@lira/core";
import { expect, open, START, test } from "./support/fixtures";
import {
	expectAmounts,
	expectOrder,
	expectSaved,
	expectStatus,
	expectTexts,
	launchPhone,
	SECOND,
	star,
	stored,
	tap,
	tapKeys,
	waitUntilKeptForOffline,
} from "./support/steps";

const FAVORITES = '{"version":1,"data":{"items":[{"code":"GRA","position":0},{"code":"BTC","position":1}]}}';

const bytesOf = (page, key) => page.evaluate((name) => localStorage.getItem(name), `lira:${key}`);

/** Puts text under keys before the app's first start. */
const seed = async (page, texts) => {
	await page.goto("/health");
	await page.evaluate(
		(all) => Object.entries(all).forEach(([key, text]) => localStorage.setItem(`lira:${key}`, text)),
		texts,
	);
};

/** From the next load on, reads of the favorites hang or throw until `window.mend()`. */
const breakReads = (page, how) =>
	page.addInitScript((fault) => {
		const { getItem } = Storage.prototype;
		const mended = new Promise((resolve) => {
			window.mend = () => resolve((Storage.prototype.getItem = getItem));
		});
		Storage.prototype.getItem = function (key) {
			if (key !== "lira:favorites") return getItem.call(this, key);
			if (fault === "throw") throw new Error("The disk can't be read");
			return mended.then(() => getItem.call(this, key));
		};
	}, how);

const notice = (page) => page.getByTestId("storage-notice");

/** Stars the dollar, and waits for a later write under another key. */
const starAndSaveElsewhere = async (page) => {
	await page.getByTestId("star-USD").click();
	await page.getByTestId("chip-favorites").click();
	await expect.poll(async () => (await stored(page, "settings")).marketChip).toBe("favorites");
};

test("what version 1 stored opens, with no server to ask", async ({ page }) => {
	const keys = JSON.parse(readFileSync(new URL("support/storedVersion1.json", import.meta.url), "utf8"));
	await seed(page, Object.fromEntries(Object.entries(keys).map(([key, value]) => [key, JSON.stringify(value)])));
	await page.route(/:\d+\/(quotes|history|alarms|device|messages)/, (route) => route.abort());
	await page.clock.install({ time: START + 150 * 60 * SECOND });
	await page.goto("/");
	await expect(page.getByTestId("age-banner")).toContainText("2 saat önce");
	await expectOrder(page, "row-", ["GRA", "USD"]);
	await page.getByTestId("tab-converter").click();
	await expectAmounts(page, "2,5", "8.250,00");
	await expect(page.getByTestId("pair-GRA-USD")).toBeVisible();
	await tap(page, "tab-assets");
	await expectTexts(page, { "assets-profit": "+₺3.000,00 (+%10,00)", holding: /5 Haz 2026 · Düğün/ });
	await tap(page, "tab-alarms");
	await expectTexts(page, { "alarm-state": ["Tetiklendi · 6 Oca 10:00", /^Henüz aktif değil/] });
	await tap(page, "tab-more", "more-settings");
	await expect(page.getByTestId("summary-toggle")).toBeChecked();
	await expect(page.getByText("Reklamsız süre bitişi: 6 Oca 2027 13:45")).toBeVisible();
	await tap(page, "back", "more-gold");
	// At the buy price, which is the saved basis.
	await expectTexts(page, { "gold-result": "30.250,00", "gold-line-1": /3 × Çeyrek Altın/ });
	await tap(page, "tab-markets", "row-USD");
	await expectTexts(page, { "period-high": "₺40,50", "history-failed": /2 saat önce/ });
	await expect(notice(page)).toBeHidden();
});

test("a read that takes 6 s is waited for, and what was done meanwhile is kept too", async ({ page }) => {
	await seed(page, { favorites: FAVORITES });
	await breakReads(page, "hang");
	await page.clock.install();
	await open(page, "/");
	await expect(notice(page)).toContainText("Still opening your saved favorites.");
	await starAndSaveElsewhere(page);
	await page.clock.fastForward(6 * SECOND);
	expect(await page.evaluate(() => localStorage["lira:favorites"])).toBe(FAVORITES);

	await page.evaluate(() => window.mend());
	await expectOrder(page, "row-", ["GRA", "BTC", "USD"]);
	await expect(notice(page)).toBeHidden();
	await expect.poll(async () => (await stored(page, "favorites")).items).toHaveLength(3);
});

test("a read that throws is reported and not written over, and Retry brings the data back", async ({ page }) => {
	await seed(page, { favorites: FAVORITES });
	await breakReads(page, "throw");
	await open(page, "/");
	await expect(notice(page)).toContainText("Your saved favorites could not be opened.");
	await starAndSaveElsewhere(page);
	await page.evaluate(() => window.mend());
	expect(await bytesOf(page, "favorites")).toBe(FAVORITES);
	await notice(page).getByRole("button", { name: "Retry" }).click();
	await expect(notice(page)).toBeHidden();
	await expectOrder(page, "row-", ["GRA", "BTC", "USD"]);
});

test("unreadable bytes are kept, also when the user starts afresh", async ({ page }) => {
	await seed(page, { favorites: "\u0001not json" });
	await open(page, "/");
	await expect(notice(page)).toContainText("Your saved favorites could not be opened.");
	await starAndSaveElsewhere(page);
	expect(await bytesOf(page, "favorites")).toBe("\u0001not json");
	await page.getByRole("button", { name: "Keep a copy and start afresh" }).click();
	await expect(notice(page)).toBeHidden();
	await expect.poll(() => stored(page, "favorites")).toEqual({ items: [{ code: "USD", position: 0 }] });
	expect(await page.evaluate(() => Object.values(localStorage))).toContain("\u0001not json");
});

test("data from a newer version is kept as it is", async ({ page }) => {
	const newer = '{"version":99,"data":{"lists":[]}}';
	await seed(page, { favorites: newer });
	await open(page, "/");
	await expect(notice(page)).toContainText("Your favorites were saved by a newer version.");
	await starAndSaveElsewhere(page);
	expect(await bytesOf(page, "favorites")).toBe(newer);
});

test("a snapshot cut off in mid-write costs no other key", async ({ page }) => {
	await seed(page, { favorites: FAVORITES });
	await open(page, "/");
	const half = (await bytesOf(page, "snapshot")).slice(0, 400);
	await seed(page, { snapshot: half });
	await open(page, "/");
	await expect(notice(page)).toContainText("Your saved prices could not be opened.");
	await starAndSaveElsewhere(page);
	await expectOrder(page, "row-", ["GRA", "BTC", "USD"]);
	await expect(page.getByTestId("row-GRA")).toContainText("3,310.00");
	expect(await bytesOf(page, "snapshot")).toBe(half);
});

test("a browser that is killed while the app is saving reopens with everything whole", async ({ market }, testInfo) => {
	const profile = testInfo.outputPath("profile");
	const start = async () => {
		const phone = await launchPhone(profile, { baseURL: market.url });
		return { phone, page: await phone.newPage() };
	};
	const first = await start();
	await seed(first.page, { favorites: FAVORITES });
	await open(first.page, "/app/converter?from=EUR&to=TRY&amount=7");
	await expectSaved(first.page, "converter", { pair: { from: "EUR" } });
	await waitUntilKeptForOffline(first.page);
	await first.phone.close();

	const killed = await start();
	await open(killed.page, "/app/converter");
	const session = await killed.phone.browser().newBrowserCDPSession();
	const { processInfo } = await session.send("SystemInfo.getProcessInfo");
	await tapKeys(killed.page, "C7");
	// Each key is a write, and they go on until the browser is gone.
	await killed.page.evaluate(() => {
		const keys = ["7", "back"].map((key) => document.querySelector(`[data-testid=key-${key}]`));
		setInterval(() => keys.reverse()[1].click(), 5);
	});
	await expect.poll(async () => (await stored(killed.page, "converter")).entry.typed).toBe("77");
	const gone = killed.phone.waitForEvent("close");
	process.kill(-processInfo.find(({ type }) => type === "browser").id, "SIGKILL");
	await gone;
	await market.stop();

	const { phone, page } = await start();
	await page.goto("/");
	await expectStatus(page, "Offline");
	await tap(page, "chip-favorites");
	await expectOrder(page, "row-", ["GRA", "BTC"]);
	await expect(page.getByTestId("row-GRA")).toContainText("3,310.00");
	await tap(page, "tab-converter");
	await expectTexts(page, { "converter-result": /^(308|3,388)\.00$/ });
	await expect(notice(page)).toHaveCount(0);
	await phone.close();
});

test("a list of favorites longer than a screen shows them all", async ({ page }) => {
	const codes = UNIT_CODES.slice(1, 26);
	const items = codes.map((code, position) => ({ code, position }));
	await seed(page, { favorites: JSON.stringify({ version: 1, data: { items } }) });
	await open(page, "/");
	await tap(page, "chip-favorites");
	await expectOrder(page, "row-", codes);
});

test("a full disk is reported and loses nothing, and Retry saves once there is room", async ({ page }) => {
	await seed(page, { favorites: FAVORITES });
	await open(page, "/");
	// The latest bulletin is saved just after the first prices.
	await expect.poll(() => stored(page, "charts")).toBeDefined();
	await page.evaluate(() => {
		for (let filler = "", size = 2 ** 23; size >= 1; size /= 2) {
			try {
				localStorage.setItem("filler", filler + "x".repeat(size));
				filler = localStorage.getItem("filler");
			} catch {
				// A smaller piece may still fit.
			}
		}
	});
	await page.getByTestId("star-USD").click();
	await expect(notice(page)).toContainText("Your favorites could not be saved.");
	expect(await bytesOf(page, "favorites")).toBe(FAVORITES);
	await page.evaluate(() => localStorage.removeItem("filler"));
	await notice(page).getByRole("button", { name: "Retry" }).click();
	await expect(notice(page)).toBeHidden();
	expect((await stored(page, "favorites")).items).toHaveLength(3);
});

test("saving a snapshot rewrites none of the user's own data", async ({ page, market }) => {
	await seed(page, { favorites: FAVORITES });
	await open(page, "/");
	const written = await page.evaluateHandle(() => {
		const keys = [];
		const { setItem } = Storage.prototype;
		Storage.prototype.setItem = function (key, text) {
			if (key !== "lira:charts") keys.push(key);
			setItem.call(this, key, text);
		};
		return keys;
	});
	await market.setPrices({ USD: [40.9, 41, 39.8] });
	await page.getByTestId("refresh").click();
	await expect(page.getByTestId("row-USD")).toContainText("41.00");
	await expectStatus(page, "Live");
	expect(await written.jsonValue()).toEqual(["lira:snapshot"]);
});

test("two open tabs keep each other's changes", async ({ page, context }) => {
	const other = await context.newPage();
	await open(page, "/");
	await open(other, "/");
	await star(page, ["GRA"]);
	await star(other, ["BTC"]);
	await star(page, ["EUR"]);
	await expectOrder(other, "row-", ["GRA", "BTC", "EUR"]);
	await other.getByTestId("tab-converter").click();
	await tapKeys(other, "75");
	await expectSaved(page, "converter", { entry: { typed: "75" } });
	await other.close();

	await page.getByTestId("tab-converter").click();
	await page.getByTestId("pair-EUR-TRY").click();
	await expectSaved(page, "converter", { pair: { from: "EUR" } });
	await open(page, "/app/converter");
	await expectAmounts(page, "75", "3,300.00");
	await page.getByTestId("tab-markets").click();
	await expectOrder(page, "row-", ["GRA", "BTC", "EUR"]);
});
