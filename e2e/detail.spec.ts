import { loadHistory } from "./support/data";
import { expect, open, PRICES, shown, test } from "./support/fixtures";
import { expectAmounts, expectSaved, expectTexts, HOUR, MINUTE, passTime, tap, tapKeys } from "./support/steps";

test.use({ prices: { ...PRICES, BTC: [3_990_000, 4_000_000, 3_900_000, { usdPrice: 100_000 }] } });

// The first is the close before the year, which is not its own.
const DOLLAR = {
	"2026-01-05": 30,
	"2026-01-08": 32,
	"2026-01-12": 32,
	"2026-06-05": 36,
	"2026-10-29": 35,
	"2026-11-02": 35,
	"2026-12-17": 42,
	"2026-12-21": 42,
	"2027-01-04": 38,
};

test("each range has its own high, low, average and change", async ({ page, market }) => {
	await loadHistory(market, { USD: DOLLAR });
	await open(page, "/");
	await tap(page, "row-USD");
	await expectTexts(page, {
		"detail-sell": "40.00",
		"detail-buy": "₺39.95",
		"detail-change": "+0.50%",
		"detail-age": /Source: main/,
		"period-spread": "0.13%",
	});
	// Averages weigh time and skip gaps: the last 34.5 hours at 39, and 4 days each at 42, 35 and 32.
	for (const [range, high, low, average, change] of [
		["1W", "40.00", "38.00", "₺39.00", "+5.26%"],
		["1M", "42.00", "38.00", /^₺41\.20/, /^[-−]4\.76%$/],
		["3M", "42.00", "35.00", /^₺38\.57/, "+14.29%"],
		["1Y", "42.00", "32.00", /^₺36\.61/, "+25.00%"],
	]) {
		await tap(page, `range-${range}`);
		await expectTexts(page, {
			"period-high": `₺${high}`,
			"period-low": `₺${low}`,
			"period-average": average,
			"period-change": change,
		});
	}
	await expect(shown(page, "chart")).toHaveAccessibleName("Price chart from ₺32.00 to ₺40.00");
});

test("crypto has its dollar price, and Convert and Set alarm open prefilled", async ({ page }) => {
	await open(page, "/app/detail/BTC");
	await expectTexts(page, { "detail-usd": "$100,000.00" });
	await tap(page, "detail-convert");
	await expectAmounts(page, "1", "4,000,000.00");
	await tapKeys(page, "C2");
	await tap(page, "tab-markets", "detail-convert");
	await expectAmounts(page, "1", "4,000,000.00");

	await tap(page, "tab-markets", "detail-alarm");
	await expectTexts(page, { "alarm-instrument": /Bitcoin/ });
	await expect(shown(page, "alarm-level")).toHaveValue(/^4,?000,?000$/);
	await tap(page, "back");
	await expectTexts(page, { "detail-usd": "$100,000.00" });
});

test("the chart shows that it is loading, that it failed, and comes with Retry", async ({ page }) => {
	const held = [];
	await page.route("**/history?*", (route) => held.push(route));
	await open(page, "/app/detail/USD");
	await expect(page.getByTestId("history-loading")).toBeVisible();
	await expect(async () => {
		for (const route of held.splice(0)) await route.fulfill({ status: 500 });
		expect(await page.getByTestId("history-failed").allTextContents()).toEqual([
			"The history could not be loadedRetry",
		]);
	}).toPass();
	await page.unroute("**/history?*");
	await page.getByTestId("history-failed").getByRole("button").click();
	await expect(page.getByTestId("chart")).toBeVisible();
	await expect(page.getByTestId("history-failed")).toBeHidden();
});

test("an instrument without prices is empty, and an unknown one says so", async ({ page }) => {
	await open(page, "/app/detail/GBP");
	await expect(page.getByText("No prices in this period yet")).toBeVisible();
	await expectTexts(page, { "detail-sell": "—", "period-high": "—", "period-spread": "—" });
	await page.goto("/app/detail/NOPE");
	await expect(page.getByText("There is no such instrument")).toBeVisible();
});

test("offline it shows the last chart seen, with its age", async ({ page, market, context }) => {
	await loadHistory(market, { CHF: DOLLAR });
	await page.clock.install();
	await open(page, "/app/detail/CHF");
	await tap(page, "range-1M");
	await expectSaved(page, "charts", {
		items: expect.arrayContaining([expect.objectContaining({ code: "CHF", range: "1M" })]),
	});
	await tap(page, "back");
	await context.setOffline(true);
	await passTime(page, market, 3 * HOUR + MINUTE);
	await tap(page, "row-CHF", "range-1M");
	await expectTexts(page, { "period-high": "₺42.00", "history-failed": /It is from 3 hours ago/ });
	await tap(page, "range-1Y");
	await expectTexts(page, { "period-high": "—", "history-failed": /could not be loaded/ });

	await context.setOffline(false);
	await expectTexts(page, { "period-low": "₺32.00" });
});
