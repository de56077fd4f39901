import { loadBulletins, loadHistory } from "./support/data";
import { expect, open, shown, test } from "./support/fixtures";
import {
	expectAmounts,
	expectOrder,
	expectSaved,
	expectStatus,
	expectTexts,
	paste,
	pickUnit,
	tap,
	tapKeys,
	typeIntoRow,
} from "./support/steps";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

const type = (page, testID, text) => shown(page, testID).fill(text);

const expectOffer = async (page, rate, [total, verdict, gap, percent]) => {
	await type(page, "offer-rate", rate);
	await expectTexts(page, {
		"offer-yield": total,
		"offer-verdict": verdict,
		"offer-gap": gap,
		"offer-gap-percent": percent,
	});
};

test.describe("an offer", () => {
	test("is judged for the user's side, against that column of the board", async ({ page }) => {
		await open(page, "/app/converter?from=USD&to=TRY&amount=1000");
		await tap(page, "converter-compare");
		await type(page, "offer-rate", "40.50");
		await expectTexts(page, { "offer-no-verdict": "Are you buying USD, or selling it?" });
		await expect(page.getByTestId("offer-verdict")).toBeHidden();
		await tap(page, "offer-side-buying");
		await expect(page.getByLabel("The board's Sell column, for 1 USD")).toHaveValue("40.50");
		await expectOffer(page, "40.50", ["₺40,500.00", /pay more/, "₺500.00", "1.25%"]);
		await expectOffer(page, "40.000004", ["₺40,000.00", /matches/, "₺0.00", "0.00%"]);

		await tap(page, "offer-side-selling");
		await expect(page.getByLabel("The board's Buy column, for 1 USD")).toHaveValue("");
		await expectOffer(page, "39,5", ["₺39,500.00", /get less/, "₺450.00", "1.13%"]);
		// Between the buy and the sell price, which is more than the market pays a seller.
		await expectOffer(page, "39.97", ["₺39,970.00", /get more/, "₺20.00", "0.05%"]);
		await tap(page, "sheet-close", "preset-100", "converter-compare");
		await expectTexts(page, { "offer-yield": "₺3,997.00" });
	});

	test("holds the unit that isn't lira, and gets no gap for a rate that can't be", async ({ page }) => {
		await open(page, "/app/converter?from=TRY&to=USD&amount=1000");
		await tap(page, "converter-compare", "offer-side-buying");
		await expectTexts(page, { "offer-amount": "25.00 USD" });
		await expectOffer(page, "50", ["₺1,250.00", /pay more/, "₺250.00", "25.00%"]);
		await type(page, "offer-rate", "0.025");
		await expectTexts(page, { "offer-verdict": /over 5 times off the market/ });
		await expect(page.getByTestId("offer-gap")).toBeHidden();
		await type(page, "offer-rate", "0");
		await expectTexts(page, { "offer-rate-problem": "The amount must be more than 0." });
		await expect(page.getByTestId("offer-verdict")).toBeHidden();
	});

	test("says why there is no verdict without a price", async ({ page }) => {
		await open(page, "/app/converter?from=GBP&to=TRY&amount=100");
		await tap(page, "converter-compare", "offer-side-buying");
		await type(page, "offer-rate", "51");
		await expectTexts(page, { "offer-yield": "₺5,100.00", "offer-no-verdict": /no price for GBP/ });
		await expect(page.getByTestId("offer-verdict")).toBeHidden();
	});
});

test("a saved fee adds a line and counts against the user, and the tax only when buying", async ({ page }) => {
	await open(page, "/app/converter?from=EUR&to=TRY&amount=85");
	await expect(page.getByTestId("converter-with-fee")).toBeHidden();
	await tap(page, "converter-options");
	await type(page, "converter-fee", "2.5");
	await expectSaved(page, "converter", { fee: { percent: { text: "2.5" } } });
	await open(page, "/app/converter");
	await expectTexts(page, { "converter-result": "3,740.00", "converter-with-fee": "₺3,833.50" });

	await tap(page, "pair-USD-TRY", "preset-1000", "converter-compare", "offer-side-selling");
	await expectOffer(page, "40", ["₺39,000.00", /get less/, "₺950.00", "2.38%"]);
	await tap(page, "sheet-close", "converter-options", "fee-tax", "options-done", "converter-compare");
	await expectOffer(page, "40", ["₺40,000.00", /get more/, "₺50.00", "0.13%"]);
	await tap(page, "offer-side-buying");
	await expectOffer(page, "40.5", ["₺40,581.00", /pay more/, "₺581.00", "1.45%"]);
	await expectTexts(page, { "offer-fee": "₺81.00" });
	await tap(page, "sheet-close", "converter-options", "fee-none", "options-done");
	await expect(page.getByTestId("converter-with-fee")).toBeHidden();
});

test("a date converts at its close, names the day used, and is gone after a restart", async ({ page, market }) => {
	await loadHistory(market, { USD: { "2019-06-07": 5.8, "2026-06-05": 36 } });
	await open(page, "/app/converter?from=USD&to=TRY&amount=100");
	await tap(page, "converter-options");
	await type(page, "converter-date", "2027-01-07");
	await expectTexts(page, { "converter-date-problem": "The date can't be in the future." });
	await type(page, "converter-date", "2026-06-07");
	await tap(page, "options-done");
	await expectTexts(page, {
		status: "Past day: 7 Jun 2026",
		"converter-result": "3,600.00",
		"converter-age": "At the close of 5 Jun 2026.",
	});
	await tap(page, "pair-EUR-TRY");
	await expectTexts(page, { "converter-result": "—", "converter-age": "There is no history for EUR on that day." });

	await page.goto("/app/converter?from=USD&to=TRY&amount=10&date=2019-06-07");
	await expectTexts(page, { status: "Past day: 7 Jun 2019", "converter-result": "58.00" });
	await expectSaved(page, "converter", { entry: { carried: "10" } });
	await page.reload();
	await expectTexts(page, { status: "Live", "converter-result": "400.00" });
});

test("the central bank's rate is the bulletin before the day, and is kept for offline", async ({ page, market }) => {
	await loadBulletins(market, { "2026-06-05": [35.9, 36], "2026-06-08": [36.9, 37], "2027-01-05": [39.7, 39.8] });
	const link = "/app/converter?from=USD&to=TRY&amount=1250&source=bank";
	const latest = { "converter-result": "49,750.00", "converter-age": "The bulletin of 5 Jan 2027." };
	const invoice = {
		status: "Central bank, for 8 Jun 2026",
		"converter-result": "45,000.00",
		"converter-age": "The bulletin of 5 Jun 2026.",
	};
	await page.goto(`${link}&date=2026-06-08`);
	await expectTexts(page, invoice);
	await tap(page, "converter-side-buy");
	await expectAmounts(page, "1,250", "44,875.00");
	await tap(page, "converter-side-sell", "converter-live");
	await expectTexts(page, { status: "Live", "converter-result": "50,000.00" });
	await tap(page, "converter-options", "converter-source-bank", "options-done");
	await expectTexts(page, latest);
	await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("2027-01-05");

	await page.route(/:\d+\/(quotes|rates)/, (route) => route.abort());
	await page.goto(link);
	await expectTexts(page, latest);
	await page.goto(`${link}&date=2026-06-08`);
	await expectTexts(page, invoice);
	await tap(page, "converter-options");
	await type(page, "converter-date", "2026-06-09");
	await tap(page, "options-done");
	await expectTexts(page, { "converter-result": "—", "converter-age": /aren't saved/ });
});

test.describe("on the sample market", () => {
	test.use({ prices: null });

	test("a past day and the central bank both have rates, marked as samples", async ({ page }) => {
		for (const [source, used] of [
			["market", "At the close of 8 Jun 2026."],
			["bank", "The bulletin of 5 Jun 2026."],
		]) {
			await page.goto(`/app/converter?source=${source}&date=2026-06-08`);
			await expectTexts(page, {
				status: /8 Jun 2026 · sample$/,
				"converter-result": /^\d+\.\d\d$/,
				"converter-age": used,
			});
		}
	});

	test("a cross pair is found by search, and its chart is read by finger or by steps", async ({ page }) => {
		await open(page, "/");
		await type(page, "market-search", "eur/usd");
		await tap(page, "row-EUR-USD");
		const ranges = page.getByTestId(/^range-/);
		await expect(ranges).toHaveCount(5);
		for (const range of await ranges.all()) {
			await range.click();
			await expectTexts(page, { "chart-axis": /^([01]\.\d{2,4}){3}$/ });
		}
		const chart = shown(page, "chart");
		const latest = await shown(page, "chart-reading").textContent();
		await chart.click({ position: { x: 1, y: 50 } });
		await expect(shown(page, "chart-reading")).not.toHaveText(latest);
		const touched = await chart.getAttribute("aria-valuetext");
		await chart.press("ArrowRight");
		await expect(chart).not.toHaveAttribute("aria-valuetext", touched);
		await tap(page, "pair-swap", "pair-convert");
		await expectTexts(page, { "converter-rate": /^1 USD = [\d.]+ EUR/ });
	});
});

test("a pair's other direction gets a chip of its own, which is dragged into place", async ({ page }) => {
	await open(page, "/app/converter?from=TRY&to=USD&amount=100");
	await tap(page, "converter-pin", "pair-USD-TRY");
	await expectAmounts(page, "100", "4,000.00");
	await tap(page, "pair-TRY-USD");
	await expectAmounts(page, "100", "2.50");

	await tap(page, "pairs-arrange");
	const row = page.getByTestId("arrange-TRY-USD");
	await page.getByTestId("handle-TRY-USD").hover();
	const [from, to] = [await row.boundingBox(), await page.getByTestId("handle-USD-TRY").boundingBox()];
	await page.mouse.down();
	// A held row grows once it can be dragged.
	await expect.poll(async () => (await row.boundingBox()).width).toBeGreaterThan(from.width + 5);
	await page.mouse.move(to.x + to.width / 2, to.y + 10, { steps: 20 });
	const order = ["TRY-USD", "USD-TRY", "EUR-TRY", "GBP-TRY", "GRA-TRY", "EUR-USD", "BTC-TRY"];
	await expectOrder(page, "arrange-", order);
	await page.mouse.up();
	await expectOrder(page, "pair-", order);
});

test("a pasted message gives its amount in its own unit, and several are offered", async ({ page }) => {
	await open(page, "/app/converter");
	for (const [message, amount, result] of [
		["Kira 25.000 TL'dir.", "0.625", "25"],
		["Total: $1,250.50", "1,250.5", "50,020.00"],
		["5k", "5,000", "200,000.00"],
		["2 bin 500 TL", "62.50", "2,500"],
		["*4.000,00 TL*", "100.00", "4,000"],
		["€100", "100", "4,400.00"],
		["3 çeyrek", "3", "16,350.00"],
	]) {
		await paste(page, message);
		await expectAmounts(page, amount, result);
	}
	await paste(page, "Rent €500, deposit $200");
	await expect(page.getByTestId(/^paste-choice-/)).toHaveText(["500.00 EUR", "200.00 USD"]);
	await tap(page, "paste-choice-1");
	await expectAmounts(page, "200", "8,000.00");

	await paste(page, "50.000");
	await expectAmounts(page, "50", "2,000.00");
	await tap(page, "converter-result");
	await page.getByRole("button", { name: "I meant 50000" }).click();
	await expectAmounts(page, "50,000", "2,000,000.00");
});

test("a digit begins a new amount after a swap, a unit or another tab", async ({ page }) => {
	await open(page, "/app/converter");
	await tapKeys(page, "100");
	await tap(page, "converter-swap");
	await tapKeys(page, "250");
	await expectAmounts(page, "250", "6.25");
	await tap(page, "converter-to");
	await pickUnit(page, "EUR");
	await tapKeys(page, "88");
	await expectAmounts(page, "88", "2.00");
	await tap(page, "tab-markets", "tab-converter");
	await tapKeys(page, "44");
	await expectAmounts(page, "44", "1.00");
});

for (const hasTouch of [false, true])
	test.describe(hasTouch ? "by finger" : "by mouse", () => {
		test.use({ hasTouch });

		test("a double tap in the picker doesn't reach the key under it", async ({ page }) => {
			await page.clock.install();
			await open(page, "/app/converter?from=USD&to=TRY&amount=100");
			const key = await page.getByTestId("key-5").boundingBox();
			const [x, y] = [key.x + key.width / 2, key.y + key.height / 2];
			const tapThere = () => (hasTouch ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
			await tap(page, "converter-from");
			await page.getByTestId("pick-EUR").click({ trial: true });
			// With the clock held, two taps are a double tap on the slowest machine.
			await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
			await tapThere();
			await expect(page.getByTestId("sheet")).toBeHidden();
			await tapThere();
			await page.clock.runFor(400);
			await expectTexts(page, { "converter-amount": "100" });
			await tapThere();
			await expectTexts(page, { "converter-amount": "5" });
		});
	});

test.describe("multi mode", () => {
	test.beforeEach(async ({ page }) => {
		await open(page, "/app/converter");
		await tap(page, "converter-mode-multi");
	});

	const remove = async (page, name) => {
		await tap(page, "multi-arrange");
		await page.getByRole("button", { name: `Remove ${name}` }).click();
		await tap(page, "sheet-close");
	};

	test("Copy takes a result, and rows stop following a unit that is removed", async ({ page }) => {
		await tap(page, "converter-copy");
		await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("4,000.00");
		await remove(page, "US Dollar");
		await tap(page, "converter-side-buy");
		await expectTexts(page, { "multi-TRY": "4,000", "multi-EUR": "91.12" });
		await tap(page, "undo");
		await expectTexts(page, { "multi-USD": "100", "multi-TRY": "3,995.00" });
	});

	test("the picker marks what is listed, and a unit with no price says so until it is removed", async ({ page }) => {
		await tap(page, "multi-add");
		await expect(page.getByTestId("pick-EUR")).toContainText("Already listed");
		await expect(page.getByTestId("pick-GBP")).not.toContainText("Already listed");
		await pickUnit(page, "GBP");
		await typeIntoRow(page, "GBP", "5");
		await expectTexts(page, { "multi-TRY": "—", "multi-no-price": "There is no price for GBP yet." });
		await remove(page, "British Pound");
		await expect(page.getByTestId("multi-no-price")).toBeHidden();
		await tapKeys(page, "80");
		await expectTexts(page, { "multi-USD": "2.00" });
	});

	test("the active row is in sight after a restart", async ({ page }) => {
		await page.setViewportSize({ width: 360, height: 640 });
		for (const code of ["ONS", "CEYREK", "BTC"]) {
			await tap(page, "multi-add");
			await pickUnit(page, code);
		}
		await tapKeys(page, "2");
		await expectSaved(page, "converter", { typedRow: { unit: "BTC" } });
		await open(page, "/app/converter");
		await expect(page.getByTestId("unit-BTC")).toBeInViewport({ ratio: 0.98 });
	});
});

test.describe("at 360 by 640, in Turkish", () => {
	test.use({ locale: "tr-TR", viewport: { width: 360, height: 640 } });

	test("both amounts, the rate, the pairs and the keys are in sight offline", async ({ page, context }) => {
		await open(page, "/app/converter");
		await context.setOffline(true);
		await expectStatus(page, "Çevrimdışı");
		await tapKeys(page, "1000");
		for (const id of [
			"status-age",
			"converter-amount",
			"converter-result",
			"converter-rate",
			"pair-USD-TRY",
			"pairs-arrange",
			"key-0",
		])
			await expect(page.getByTestId(id), id).toBeInViewport({ ratio: 0.99 });
		await expect(page.getByText("USD satarsanız elinize geçen")).toBeInViewport();
		const sizeOf = (id) => page.getByTestId(id).evaluate((figure) => parseFloat(getComputedStyle(figure).fontSize));
		expect(await sizeOf("converter-result")).toBeGreaterThan(await sizeOf("converter-amount"));
	});
});
