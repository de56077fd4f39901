import { alarm, alarmsState, askServer, holding, several, startWith } from "./support/data";
import { expect, open, shown, test } from "./support/fixtures";
import {
	addAlarm,
	expectAmounts,
	expectCause,
	expectOrder,
	expectSaved,
	expectStatus,
	expectTexts,
	HOUR,
	launchPhone,
	MINUTE,
	passTime,
	saveHolding,
	star,
	stored,
	syncNow,
	tap,
	tapKeys,
	waitUntilKeptForOffline,
	typeIntoRow,
} from "./support/steps";

const expectNoAds = async (page) => {
	for (const tab of ["markets", "assets", "alarms", "more"]) {
		await tap(page, `tab-${tab}`);
		await expect(page.getByTestId(`tab-${tab}`)).toHaveAttribute("aria-selected", "true");
		await expect(page.getByTestId("ad-banner")).toHaveCount(0);
	}
};

test("acceptance check 1: a fresh install shows live rows, and the empty hints", async ({ page }) => {
	await open(page, "/");
	await expect(page.getByTestId("row-USD")).toContainText("US Dollar+0.50%USD₺39.9500₺40.0000");
	await page.getByTestId("chip-favorites").click();
	await expect(page.getByText("Star instruments to pin them here.")).toBeVisible();
	await page.getByTestId("tab-assets").click();
	await expect(page.getByText("Add your first holding.")).toBeVisible();
});

test("acceptance check 2: the last-update time advances after 60 s, and on a tap", async ({ page, market }) => {
	await page.clock.install();
	await open(page, "/");
	const lastUpdate = page.getByTestId("last-update");
	await expect(lastUpdate).toHaveText(/^10:30:\d\d$/);

	await passTime(page, market, MINUTE);
	await expect(lastUpdate).toHaveText(/^10:31:\d\d$/);
	await expectStatus(page, "Live");

	// With the phone's clock held, "Refreshing" stays up for as long as the test needs to see it.
	await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 20_000);
	market.setTime("2027-01-06T10:32:10+03:00");
	await page.getByTestId("refresh").click();
	await expectStatus(page, "Refreshing");
	await page.clock.resume();
	await expectStatus(page, "Live");
	await expect(lastUpdate).toHaveText(/^10:32:\d\d$/);
});

test("acceptance check 3: reopened offline, it shows the saved prices and their age", async ({ market }, testInfo) => {
	const profile = testInfo.outputPath("profile");
	const expectFigures = async (page) => {
		await expect(page.getByTestId("row-USD")).toContainText("₺39.9500₺40.0000");
		await page.getByTestId("tab-converter").click();
		await page.getByTestId("preset-100").click();
		await expectAmounts(page, "100", "4,000.00");
		await expect(page.getByTestId("pair-EUR-USD")).toContainText("1.10");
		await tap(page, "tab-more", "more-gold");
		await expectTexts(page, { "gold-result": "30,341.67", "gold-usd": "758.54 USD" });
	};

	const online = await launchPhone(profile);
	const before = await online.newPage();
	await open(before, market.url);
	await expectFigures(before);
	await waitUntilKeptForOffline(before);
	await online.close();
	await market.stop();

	const offline = await launchPhone(profile, { offline: true });
	const after = await offline.newPage();
	await after.clock.install({ time: Date.now() + 2 * HOUR + MINUTE });
	await after.goto(market.url);
	await expectStatus(after, "Offline");
	await expectTexts(after, { "status-age": "2 hours ago" });
	await expectCause(after, /Offline.*2 hours ago \(6 Jan 2027 10:30:\d\d\)/);
	await expectFigures(after);
	await expectTexts(after, { "age-banner": /2 hours ago/, "gold-age": /2 hours ago/ });
	await offline.close();
});

test("acceptance check 4: 100 USD is 4,000.00 TRY, and the inverse reads 0.025", async ({ page }) => {
	await open(page, "/");
	await page.getByTestId("tab-converter").click();
	await tapKeys(page, "100");
	await expectAmounts(page, "100", "4,000.00");
	await expect(page.getByTestId("converter-rate")).toHaveText("1 USD = 40.00 TRY · 1 TRY = 0.025 USD");
	await page.getByTestId("converter-swap").click();
	await expectAmounts(page, "100", "2.50");
	await expect(page.getByTestId("converter-rate")).toHaveText("1 TRY = 0.025 USD · 1 USD = 40.00 TRY");
});

test("acceptance check 5: editing the EUR row changes the USD and GRA rows", async ({ page }) => {
	await open(page, "/app/converter");
	await page.getByTestId("converter-mode-multi").click();
	await typeIntoRow(page, "EUR", "1000");
	await expect(page.getByTestId("multi-USD")).toHaveText("1,100.00");
	await expect(page.getByTestId("multi-GRA")).toHaveText("13.2931");
});

test("acceptance check 6: an alarm just under the price notifies, and shows as triggered", async ({ page }) => {
	await open(page, "/");
	await tap(page, "tab-alarms");
	await addAlarm(page, "39.99");
	await expectTexts(page, {
		"message-alarm": /US Dollar is at or above ₺39\.99Sell price ₺40\.00 at 6 Jan 10:3\d/,
		"alarm-state": /^Triggered · 6 Jan 10:3\d$/,
		"alarms-counter": "0 / 5 enabled",
	});
});

test("acceptance check 7: with 5 enabled alarms on the free tier, New shows the Paywall", async ({ page }) => {
	await startWith(page, { alarms: alarmsState(several(4, alarm)) });
	await page.goto("/app/alarms");
	await addAlarm(page, "60");
	await expectTexts(page, { "alarms-counter": "5 / 5 enabled" });
	await tap(page, "alarms-new");
	await expectTexts(page, { paywall: /The free tier has 5 enabled alarms/ });
});

test("acceptance check 8: after a lifetime purchase an 11th holding is added, and no ad shows", async ({ page }) => {
	await startWith(page, { holdings: { items: several(10, holding) } });
	await open(page, "/app/assets");
	await expectTexts(page, { "assets-total": "181,500.00", "ad-banner": /Ad placeholder/ });
	await tap(page, "assets-add", "plan-lifetime");
	await expectTexts(page, { "plan-tier": "Pro" });
	await tap(page, "back", "assets-add");
	await saveHolding(page, { quantity: "5" });
	await expectTexts(page, { "assets-total": "198,000.00" });
	await expectNoAds(page);
});

test("acceptance check 9: 10 g bought at 3,000 is worth 33,000, up 3,000 or 10%", async ({ page }) => {
	await open(page, "/");
	await tap(page, "tab-assets", "assets-add");
	await saveHolding(page, { quantity: "10", cost: "3000" });
	await expectTexts(page, { "assets-total": "33,000.00", "assets-profit": "+₺3,000.00 (+10.00%)" });
});

test("acceptance check 10: a favorite dragged to the top is there after a restart", async ({ page }) => {
	await open(page, "/");
	await star(page, ["USD", "GRA", "BTC"]);
	await expect(page.getByText("Hold a row to drag it.")).toBeVisible();
	await expectOrder(page, "row-", ["USD", "GRA", "BTC"]);

	const third = page.getByTestId("row-BTC");
	// The rows can be dragged once the list has measured and placed them.
	await expect
		.poll(() => page.getByTestId("price-list").locator("[style*=absolute]", { has: third }).count())
		.toBeGreaterThan(0);
	await third.hover();
	const [from, to] = [await third.boundingBox(), await page.getByTestId("row-USD").boundingBox()];
	await page.mouse.down();
	// A held row grows once it can be dragged.
	await expect.poll(async () => (await third.boundingBox()).width).toBeGreaterThan(from.width + 5);
	await page.mouse.move(to.x + to.width / 2, to.y + 10, { steps: 20 });
	await expectOrder(page, "row-", ["BTC", "USD", "GRA"]);
	await page.mouse.up();
	await expect
		.poll(async () => (await stored(page, "favorites")).items)
		.toEqual([
			{ code: "BTC", position: 0 },
			{ code: "USD", position: 1 },
			{ code: "GRA", position: 2 },
		]);
	await expect(page.getByTestId("tab-markets")).toHaveAttribute("aria-selected", "true");
	await expect(third).toBeVisible();

	await open(page, "/");
	await expectOrder(page, "row-", ["BTC", "USD", "GRA"]);
});

test("acceptance check 11: the summary arrives on a weekday at 12:00, and not on Saturday", async ({
	page,
	market,
}) => {
	await startWith(page, {});
	await page.goto("/app/settings");
	await tap(page, "summary-toggle");
	await expectSaved(page, "alarms", { summaryOn: true, summaryQueued: false });

	market.setTime("2027-01-08T11:59:58+03:00");
	await market.setPrices({ USD: [40.15, 40.2, 40] });
	await expect.poll(() => askServer(market, "/messages")).toHaveLength(1);
	await syncNow(page);
	await expectTexts(page, {
		"message-summary":
			/Market summary, 8 Jan 12:00US Dollar ₺40\.20 \(\+0\.50%\)\sEuro ₺44\.00.*\sGram Gold ₺3,310\.00.*\sBitcoin ₺4,000,000\.00/,
	});
	await shown(page, "message-summary").getByRole("button", { name: "Close" }).click();

	market.setTime("2027-01-09T12:00:00+03:00");
	// Once a second poll is served, all that the first one set off is done.
	for (const sell of [4_010_000, 4_020_000]) await market.setPrices({ BTC: [3_990_000, sell] });
	expect(await askServer(market, "/messages")).toEqual([]);
	await syncNow(page);
	await expect(page.getByTestId("message-summary")).toBeHidden();
});

test("acceptance check 12: after a rewarded ad, no ad shows for 60 minutes", async ({ page, market }) => {
	await page.clock.install();
	await open(page, "/");
	await page.getByRole("button", { name: "Remove ads" }).click();
	await tap(page, "watch-ad");
	await expectTexts(page, { "paywall-outcome": "Enjoy 60 minutes without ads." });
	await expectSaved(page, "entitlement", { adFreeUntil: expect.any(String) });

	await passTime(page, market, 58 * MINUTE);
	await page.goto("/");
	await expect(page.getByTestId("row-USD")).toBeVisible();
	await expectNoAds(page);
	await passTime(page, market, 2 * MINUTE);
	await expect(page.getByTestId("ad-banner")).toBeVisible();
});
