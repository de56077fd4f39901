import { expect, open, PRICES, sending, snapshotOf, START, test } from "./support/fixtures";
import { aged, expectCause, expectStatus, expectTexts, HOUR, MINUTE } from "./support/steps";

const rowOf = async (page, code) => {
	await page.getByTestId("market-search").fill(code);
	return page.getByTestId(`row-${code}`);
};

/** Ages are measured from the reply's Date, which would otherwise be the real one. */
const sendingAtStart = (snapshot) => (request, response) =>
	sending(snapshot)(request, response.setHeader("date", new Date(START).toUTCString()));

test.describe("with quotes of every kind", () => {
	test.use({
		prices: {
			...PRICES,
			EUR: [43.9, 44, 44.2, aged(40 * MINUTE)],
			GBP: [50, 50.2, 50, aged(19 * HOUR, { daily: true })],
			CHF: [45, 45, 45],
			CAD: [29, 29.1],
			AUD: [26, 26.1, 26, aged(10 * MINUTE)],
		},
	});

	test("a frozen quote and a daily bulletin show their own age, while the rest are live", async ({ page }) => {
		await open(page, "/");
		await expect(page.getByTestId("row-EUR")).toContainText("40 minutes ago");
		await expect(page.getByTestId("row-GBP")).toContainText("Daily bulletin · 19 hours ago");
		await expect(page.getByTestId("row-USD")).not.toContainText("ago");
		await expect(page.getByTestId("ticker")).toContainText("EUR₺44.0040 minutes ago");
		await expect(await rowOf(page, "AUD")).toHaveText(/\+0\.38%AUD₺26\.0000₺26\.1000\W*$/);
		await expect(page.getByTestId("age-banner")).toBeHidden();
	});

	test("a missing quote, a single price and an unknown change are never 0", async ({ page }) => {
		await open(page, "/");
		await expect(await rowOf(page, "JPY")).toContainText("No price—JPY——");
		await expect(await rowOf(page, "CHF")).toContainText("0.00%CHF₺45.0000₺45.0000");
		await expect(
			page.getByRole("button", { name: "Swiss Franc, Single price ₺45.00, daily change 0.00%" }),
		).toBeVisible();
		await expect(await rowOf(page, "CAD")).toContainText("—CAD₺29.0000₺29.1000");
		await expect(page.getByRole("button", { name: /Sell ₺29\.10, daily change unknown$/ })).toBeVisible();
	});
});

test("a row in dollars says so, and crypto gives its dollar price too", async ({ page }) => {
	await open(page, "/");
	await expect(await rowOf(page, "ONS")).toContainText("in dollars+0.44%$2,500.00$2,501.00");
	await expect(await rowOf(page, "BTC")).toContainText("$100,000.00+2.56%BTC₺3,990,000.00₺4,000,000.00");
});

test("at the weekend the market is closed and not stale, and crypto trades on", async ({ page, market }) => {
	market.setTime("2027-01-09T12:00:00+03:00");
	const friday = { updatedAt: "2027-01-08T23:59:00+03:00" };
	await market.setPrices({ USD: [40.1, 40.2, 40, friday], BTC: [4_000_000, 4_010_000, 3_900_000] });
	await open(page, "/");
	await expect(page.getByTestId("row-USD")).toContainText(/\+0\.50%.*Market closed/);
	await expect(page.getByTestId("age-banner")).toBeHidden();
	await expect(await rowOf(page, "BTC")).not.toContainText(/closed|ago/);
});

test("outside its hours only the index is closed", async ({ page, market }) => {
	market.setTime("2027-01-06T21:00:00+03:00");
	const atTheClose = { updatedAt: "2027-01-06T18:10:00+03:00" };
	await market.setPrices({ XU100: [10_000, 10_000, 9900, atTheClose], USD: [40.1, 40.2, 40] });
	await open(page, "/");
	await expect(page.getByTestId("row-USD")).not.toContainText(/closed|ago/);
	await expect(await rowOf(page, "XU100")).toContainText("points+1.01%10,000.0010,000.00Market closed");
});

test("on a public holiday the index is closed, and as old as its last session", async ({ page, market }) => {
	market.setTime("2027-03-10T12:45:00+03:00");
	await market.setPrices({ XU100: [10_000, 10_000, 9900], USD: [40.1, 40.2, 40] });
	await open(page, "/");
	await expect(await rowOf(page, "XU100")).toContainText("points+1.01%10,000.0010,000.00Market closed");
	await open(page, "/app/detail/XU100");
	await expectTexts(page, { "detail-age": /2 days ago · Market closed/ });
});

test("months-old quotes in a fresh reply are stale, and the banner gives their age, offline too", async ({
	page,
	context,
	standIn,
}) => {
	standIn.quotes = sendingAtStart({
		...snapshotOf(PRICES, START - 185 * 24 * HOUR),
		fetchedAt: new Date(START).toISOString(),
	});
	await page.clock.install({ time: START });
	await page.goto(standIn.url);
	await expectTexts(page, { status: "Stale", "status-age": "6 months ago" });
	await expectCause(page, /stopped updating.*6 months ago \(5 Jul 2026/);
	await context.setOffline(true);
	await expectTexts(page, { status: "Offline", "age-banner": /no internet.*6 months ago \(5 Jul 2026/ });
});

test("prices dated in the future are stale, and have no age", async ({ page, standIn }) => {
	standIn.quotes = sendingAtStart(snapshotOf(PRICES, START + 400 * 24 * HOUR));
	await page.clock.install({ time: START });
	await page.goto(standIn.url);
	await expectTexts(page, { status: "Stale", "row-USD": /Age unknown/, "last-update": /^10 Feb 2028 10:30/ });
	await expectCause(page, "dated in the future");
});

for (const hours of [5, -5]) {
	test(`a phone whose clock is ${hours} hours off neither cries stale nor hides it`, async ({ page, market }) => {
		await page.clock.install({ time: market.now() + hours * HOUR });
		await open(page, "/");
		await expect(page.getByTestId("last-update")).toHaveText(/^10:30:/);
		await expect(page.getByTestId("row-USD")).not.toContainText("ago");

		await market.feed.close();
		await expect.poll(async () => (await fetch(`${market.url}/health`)).text()).toMatch(/"lastError":\{/);
		market.setTime(market.now() + 10 * MINUTE + 5000);
		await page.getByTestId("refresh").click();
		await expectStatus(page, "Stale");
		await expectCause(page, /no newer prices.*10 minutes ago/);
		await expect(page.getByTestId("last-update")).toHaveText(/^10:30:/);
	});
}

test("setting the phone's clock while the app is open doesn't make live prices stale", async ({ page, market }) => {
	await page.clock.install();
	await open(page, "/");
	await page.clock.setSystemTime(Date.now() + 5 * HOUR);
	market.setTime(market.now() + 2000);
	await market.setPrices({ USD: [40.1, 40.2, 39.8] });
	await page.getByTestId("refresh").click();
	await expect(page.getByTestId("row-USD")).toContainText("40.20");
	await expectStatus(page, "Live");
});

test.describe("on the sample market", () => {
	test.use({ prices: null });

	test("prices are marked as samples, in the converter and offline too", async ({ page, context }) => {
		await open(page, "/");
		await expectStatus(page, "Live · sample");
		await expectCause(page, /Sample prices, not real/);
		await page.getByTestId("tab-converter").click();
		await expect(page.getByTestId("converter-age")).toContainText("Sample prices");
		await context.setOffline(true);
		await expectStatus(page, "Offline · sample");
		await expect(page.getByTestId("sample-badge")).toBeVisible();
	});
});

test.describe("on a Turkish phone", () => {
	test.use({ locale: "tr-TR" });

	test("names and numbers are Turkish", async ({ page }) => {
		await open(page, "/");
		await expectStatus(page, "Canlı");
		await expect(await rowOf(page, "GRA")).toContainText("Gram Altın+%0,61₺3.300,00₺3.310,00");
	});
});
