import { expect, open, test } from "./support/fixtures";
import {
	expectAmounts,
	expectOrder,
	expectStatus,
	HOUR,
	launchPhone,
	MINUTE,
	passTime,
	star,
	stored,
	tapKeys,
	waitUntilKeptForOffline,
} from "./support/steps";

test("acceptance check 1: a fresh install shows live rows, and the empty hints", async ({ page }) => {
	await open(page, "/");
	await expect(page.getByTestId("row-USD")).toContainText(/US Dollar39\.9540\.00.*\+0\.50%/);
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
		await expect(page.getByTestId("row-USD")).toContainText("39.9540.00");
		await page.getByTestId("tab-converter").click();
		await page.getByTestId("preset-100").click();
		await expectAmounts(page, "100", "4,000.00");
		await expect(page.getByTestId("pair-EUR-USD")).toContainText("1.10");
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
	await expect(after.getByTestId("age-banner")).toContainText(/Offline.*2 hours ago \(6 Jan 2027 10:30:\d\d\)/);
	await expectFigures(after);
	await expect(after.getByTestId("age-banner")).toContainText("2 hours ago");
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
	await page.getByTestId("multi-EUR").fill("1000");
	await expect(page.getByTestId("multi-USD")).toHaveValue("1,100.00");
	await expect(page.getByTestId("multi-GRA")).toHaveValue("13.2931");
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
