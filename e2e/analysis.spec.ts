import { loadHistory } from "./support/data";
import { expect, open, PRICES, shown, test } from "./support/fixtures";
import { aged, expectSaved, expectTexts, MINUTE, pickUnit, tap } from "./support/steps";

test.use({ prices: { ...PRICES, GBP: [51.9, 52], XAG: [31, 31.25, 32], XU100: [10_000, 10_000, 9400] } });

test("Statistics counts each category, and leaves out what has no previous close", async ({ page }) => {
	await open(page, "/");
	await tap(page, "open-statistics");
	await expectTexts(page, {
		// USD +0.503% and EUR -0.452%. GRA +0.608%, ONS +0.442% and CEYREK flat.
		"statistics-currency": "CurrencyRising1Falling1Positive ratio50.00%Average change+0.03%",
		"statistics-gold": "GoldRising2Falling0Positive ratio66.67%Average change+0.35%",
		"statistics-crypto": "CryptoRising1Falling0Positive ratio100.00%Average change+2.56%",
		"statistics-momentum": "Rising",
		"statistics-highlights": /BIST 100 rose the most\+6\.38%.* fell the most[-−]2\.34%Crypto moved the most/,
		"statistics-gainers":
			/BIST 100\+6\.38%.*Bitcoin\+2\.56%.*Gram Gold\+0\.61%.*US Dollar\+0\.50%.*Gold Ounce\+0\.44%$/,
		"statistics-losers": /Silver Ounce[-−]2\.34%.*Euro[-−]0\.45%$/,
		"intensity-0": "3",
		"intensity-1": "2",
		// Gram silver follows from its ounce and the dollar, and is down 1.85%.
		"intensity-2": "1",
		"intensity-3": "2",
		"intensity-4": "1",
	});
});

test("Indicators follow the spec's formulas, on sell prices", async ({ page }) => {
	await open(page, "/");
	await tap(page, "open-indicators");
	await expectTexts(page, {
		"indicator-basket": "42.00",
		"indicator-parity": "1.10",
		"indicator-goldSilver": "80.032",
		// 2,501 × 40 ÷ 31.1035 is 3,216.36.
		"indicator-premium": "93.64",
		"indicator-premium-percent": "+2.91%",
		"indicator-ounceInLira": "100,040.00",
		"indicator-indexInDollars": "250.00",
	});
});

test("on a Sunday, Friday's figures are neither live nor today's", async ({ page, market }) => {
	market.setTime("2027-01-10T12:00:00+03:00");
	const friday = { updatedAt: "2027-01-08T23:59:00+03:00" };
	await market.setPrices({ USD: [40.1, 40.2, 40, friday], BTC: [4_000_000, 4_010_000, 3_900_000] });
	await page.goto("/app/statistics");
	await expectTexts(page, {
		status: "Some markets closed",
		"statistics-closed": /Closed: Currency.*Last session: 8 Jan 2027/,
		"statistics-currency": /Closed: Currency\. Last session: 8 Jan 2027/,
		"statistics-gainers": /^\W*Bitcoin\+[\d.]+%$/,
		"statistics-last-session": /US Dollar\+/,
	});
	await page.goto("/app/indicators");
	await expectTexts(page, {
		status: "Markets closed",
		"indicator-basket-closed": "Closed: Currency. Last session: 8 Jan 2027.",
	});
});

test.describe("with a frozen and a missing price", () => {
	test.use({ prices: { ...PRICES, GBP: [51.9, 52, 48, aged(40 * MINUTE)] } });

	test("Statistics leaves the frozen one out, and a dash names the missing one", async ({ page }) => {
		await open(page, "/app/statistics");
		await expectTexts(page, { "statistics-highlights": /Bitcoin rose the most/ });
		await open(page, "/app/indicators");
		await expectTexts(page, { "indicator-goldSilver-missing": "No price has come for: Silver Ounce" });
		await open(page, "/app/detail/XAG");
		await expectTexts(page, { "detail-missing": "No price has come for: Silver Ounce" });
	});
});

test("What If uses the nearest earlier close, and that day's dollar rate", async ({ page, market }) => {
	await loadHistory(market, {
		USD: { "2026-06-05": 32, "2026-06-08": 33 },
		EUR: { "2026-06-05": 40 },
		GRA: { "2026-06-05": 2500, "2026-06-08": 2600 },
		ONS: { "2026-06-05": 2000 },
	});
	await open(page, "/app/what-if");
	const date = shown(page, "what-if-date");
	await date.fill("2026-06-07");
	await expectTexts(page, {
		"what-if-value": "13,240.00",
		"what-if-change": "+32.40%",
		"what-if-then": "2,500.00",
		"what-if-USD": /₺12,500\.00\+25\.00%/,
		"what-if-EUR": /₺11,000\.00\+10\.00%/,
		"what-if-BTC": /BitcoinNo data for that date——/,
	});
	await expect(page.getByText("Price on 5 Jun 2026")).toBeVisible();

	await tap(page, "what-if-instrument");
	await pickUnit(page, "ONS");
	await shown(page, "what-if-amount").fill("64000");
	await expectTexts(page, { "what-if-then": "64,000.00", "what-if-value": "100,040.00" });

	await date.fill("2026-01-06");
	await expectTexts(page, { "what-if-no-data": "No data for that date" });
	await date.fill("2026-01-05");
	await expectTexts(page, { "what-if-date-problem": /^Out of range/ });
	await date.fill("2027-01-07");
	await expectTexts(page, { "what-if-date-problem": "The date can't be in the future." });
});

test("What If never starts from a close that is over 10 days back, names a rival's own day, and remembers its entries", async ({
	page,
	market,
}) => {
	await loadHistory(market, { GRA: { "2020-05-11": 389.419 }, USD: { "2027-01-05": 39.8 }, EUR: { "2026-12-31": 43 } });
	await open(page, "/app/what-if");
	await shown(page, "what-if-date").fill("2027-01-05");
	await shown(page, "what-if-amount").fill("3980");
	await page.route("**/history?code=BTC*", (route) => route.abort());
	await expectSaved(page, "whatIf", { amount: { text: "3980" } });
	await open(page, "/app/what-if");
	await expectTexts(page, {
		"what-if-no-data": "No data for that date",
		"what-if-USD": /^US Dollar.?4,000\.00/,
		"what-if-EUR": /Price on 31 Dec 2026/,
		"what-if-GRA": /No data for that date/,
	});
});
