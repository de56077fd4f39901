import { holding, startWith } from "./support/data";
import { expect, open, PRICES, shown, snapshotOf, START, test } from "./support/fixtures";
import { doubleTextSize, expectOrder, expectStatus, HOUR, MINUTE, passTime, stored, tap } from "./support/steps";

test.use({ viewport: { width: 360, height: 640 } });

const CARDS = ["USD", "EUR", "GRA", "CEYREK"];
const expectWhole = async (page, ...testIDs) => {
	for (const testID of testIDs) await expect(shown(page, testID), testID).toBeInViewport({ ratio: 1 });
};
const fontSizes = (texts) => texts.evaluateAll((all) => all.map((each) => parseFloat(getComputedStyle(each).fontSize)));

test("the summary gives four prices, and keeps the user's choice", async ({ page }) => {
	await open(page, "/");
	await expectOrder(page, "summary-", CARDS);
	await expect(shown(page, "summary-USD")).toContainText("₺40.0000");
	await expect(shown(page, "summary-CEYREK")).toContainText(/Quarter Gold Coin₺5,450.00/);
	await expect(shown(page, "row-USD")).toContainText("₺39.9500₺40.0000");

	await tap(page, "cards-choose");
	for (const [card, code] of [
		["card-1", "BTC"],
		["card-0", "GRA"],
	]) {
		await tap(page, card);
		await page.getByTestId("picker-search").fill(code);
		await page.getByTestId("picker-search").press("Enter");
	}
	await expect.poll(async () => (await stored(page, "settings"))?.summaryCards[0]).toBe("GRA");
	await page.reload();
	await expectOrder(page, "summary-", ["GRA", "BTC", "USD", "CEYREK"]);
	await tap(page, "summary-BTC");
	await expect(shown(page, "detail-sell")).toHaveText("4,000,000.00");
});

test("Back from an alarm or the converter returns to Detail, whose buttons are whole", async ({ page }) => {
	await open(page, "/app/detail/EUR");
	await expectWhole(page, "detail-alarm", "detail-convert");
	await tap(page, "detail-alarm", "back", "detail-convert");
	await expect(shown(page, "converter-result")).toHaveText("44.00");
	await page.goBack();
	await expect(shown(page, "detail-sell")).toHaveText("44.00");
});

test.describe("on the sample market, in Turkish", () => {
	test.use({ prices: null, locale: "tr-TR" });

	test("the summary and four rows are in sight, and three after two days offline", async ({ page, context }) => {
		await page.clock.install();
		await open(page, "/");
		const cards = CARDS.map((code) => `summary-${code}`);
		await expect(page.getByTestId("sparkline")).toHaveCount(4);
		await expectWhole(page, ...cards, "chip-crypto", "row-CHF");
		await context.setOffline(true);
		await page.clock.fastForward(47.5 * HOUR);
		await expect(shown(page, "status-age")).toContainText("47 saat önce");
		await expect(shown(page, "last-update")).toHaveText(/^6 Oca 10:\d\d:\d\d$/);
		await expectWhole(page, ...cards, "row-GBP");
		expect((await shown(page, "age-banner").boundingBox()).height).toBeLessThanOrEqual(30);
	});

	test("the summary scrolls away, the headings stay, and Bitcoin can be read", async ({ page }) => {
		await open(page, "/");
		await tap(page, "chip-crypto");
		const figures = shown(page, "row-BTC").getByText(/^₺/);
		await expect(figures).toHaveCount(2);
		expect(Math.min(...(await fontSizes(figures)))).toBeGreaterThanOrEqual(12);
		await shown(page, "row-BTC").hover();
		await page.mouse.wheel(0, 500);
		await expect(shown(page, "summary-USD")).not.toBeInViewport();
		await expect(page.getByTestId("column-heads").last()).toBeInViewport({ ratio: 1 });
	});

	test("with large text, offline, prices are in sight and the tabs' labels are of one size", async ({
		page,
		context,
	}) => {
		await doubleTextSize(page);
		await page.setViewportSize({ width: 320, height: 640 });
		await open(page, "/");
		await context.setOffline(true);
		await expectWhole(page, "age-banner", "summary-USD", "summary-EUR");
		expect(new Set(await fontSizes(page.locator('[data-testid^="tab-"]').getByText(/[a-z]/))).size).toBe(1);
	});

	test("charts of the summary, a favorite and a pair open offline without an earlier visit", async ({
		page,
		context,
	}) => {
		await open(page, "/");
		await expect.poll(async () => (await stored(page, "charts"))?.items.length).toBeGreaterThanOrEqual(29);
		await tap(page, "star-CHF");
		await expect.poll(async () => (await stored(page, "charts")).items.map(({ code }) => code)).toContain("CHF");
		await context.setOffline(true);
		for (const taps of [
			["summary-USD"],
			["range-1Y"],
			["back", "row-CHF"],
			["tab-converter", "pair-EUR-USD", "converter-chart"],
		]) {
			await tap(page, ...taps);
			await expect(shown(page, "chart")).toBeVisible();
		}
	});

	test("an hour on Markets downloads at most 300 KB", async ({ page, market }) => {
		test.slow();
		const items = ["CHF", "JPY", "ETH", "SOL", "ONS", "GUMUS", "TAM", "XU100"].map((code, position) => ({
			code,
			position,
		}));
		await startWith(page, { favorites: { items } });
		const replies = [];
		page.on("requestfinished", (request) => request.resourceType() === "xhr" && replies.push(request));
		await page.clock.install({ time: START });
		await open(page, "/");
		await expect.poll(async () => (await stored(page, "charts"))?.items.length).toBeGreaterThan(20);
		for (let minute = 1; minute < 60; minute += 19) {
			const polled = page.waitForResponse(/quotes/);
			await passTime(page, market, (minute === 1 ? 1 : 19) * MINUTE);
			await polled;
		}
		const weigh = async (request) => {
			const { responseBodySize, responseHeadersSize } = await request.sizes();
			return responseBodySize + responseHeadersSize;
		};
		const isPoll = (request) => request.url().includes("/quotes");
		const rest = await Promise.all(replies.filter((each) => !isPoll(each)).map(weigh));
		// At worst, each minute's poll brings a whole new snapshot.
		const bytes = 60 * (await weigh(replies.find(isPoll))) + rest.reduce((sum, each) => sum + each);
		expect(bytes).toBeLessThanOrEqual(300_000);
	});
});

test("an age doesn't go down when the phone's clock is set back offline", async ({ page, standIn }) => {
	await page.clock.install({ time: START });
	await open(page, standIn.url);
	standIn.quotes = (request) => request.destroy();
	await page.clock.fastForward(4 * 24 * HOUR + HOUR);
	await expect(shown(page, "status-age")).toContainText("4 days ago");
	await expect.poll(async () => (await stored(page, "snapshot")).clock.serverTime).toBeGreaterThan(START + 96 * HOUR);

	await page.goto(`${standIn.url}/health`);
	await page.clock.setSystemTime(START - 3 * HOUR);
	await page.goto(standIn.url);
	await expect(shown(page, "status-age")).toContainText("at least 4 days ago");
	await page.clock.fastForward(24 * HOUR);
	await tap(page, "status-details");
	await expect(shown(page, "status-cause")).toContainText("at least 5 days ago (6 Jan 2027 10:30");
});

test("a cache's old reply with its old Date isn't live, even on a first launch", async ({ page, standIn }) => {
	standIn.quotes = (_request, response) =>
		response.writeHead(200, { date: new Date(START).toUTCString() }).end(JSON.stringify(snapshotOf(PRICES, START)));
	await page.clock.install({ time: START + 2 * HOUR + MINUTE });
	await page.goto(standIn.url);
	await expectStatus(page, "Stale");
	await tap(page, "status-details");
	await expect(shown(page, "status-cause")).toContainText(/an old copy.*2 hours ago/);
});

test("a first run behind a Wi-Fi sign-in says so, with Retry on every screen", async ({ page, standIn }) => {
	standIn.quotes = (_request, response) => response.writeHead(511).end("<html>Sign in</html>");
	for (const screen of ["markets", "converter", "gold", "indicators", "what-if", "detail/USD", "statistics"]) {
		await page.goto(`${standIn.url}/app/${screen}`);
		await expectStatus(page, "No prices yet");
		await expect(page.getByRole("button", { name: "Retry" }).first()).toBeInViewport();
	}
	await expect(shown(page, "no-prices")).toContainText("Does this Wi-Fi need a sign-in?");
});

test("it can be installed, and asks for persistent storage once there is something to lose", async ({
	page,
	context,
	request,
}) => {
	await page.addInitScript(() => {
		window.asked = 0;
		navigator.storage.persist = async () => ++window.asked > 0;
	});
	await open(page, "/");
	const { data, errors } = await (await context.newCDPSession(page)).send("Page.getAppManifest");
	expect(errors).toEqual([]);
	const { display, icons } = JSON.parse(data);
	expect(display).toBe("standalone");
	for (const { src, sizes } of icons) {
		const png = await (await request.get(src)).body();
		expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
	}
	expect(await page.evaluate(() => window.asked)).toBe(0);
	await startWith(page, { holdings: { items: [holding(1)] } });
	await open(page, "/");
	await expect.poll(() => page.evaluate(() => window.asked)).toBe(1);
});
