import { holding, LIFETIME, several, startWith } from "./support/data";
import { expect, open, shown, START, test } from "./support/fixtures";
import { expectSaved, expectTexts, pickUnit, saveHolding, stored, tap } from "./support/steps";

const row = (page, text) => shown(page, "holding").filter({ hasText: text });

const swipeLeft = async (page, target, distance) => {
	// Clear of the add pill.
	await target.evaluate((element) => element.scrollIntoView({ block: "center" }));
	await target.hover();
	const { x, y, width, height } = await target.boundingBox();
	await page.mouse.move(x + width - 20, y + height / 2);
	await page.mouse.down();
	await page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 12 });
	await page.mouse.up();
};

test("the totals use buy prices, and say what they leave out", async ({ page }) => {
	const items = [
		holding(1, { quantity: "10", unitCostTry: "3500" }),
		holding(2, { code: "ONS", quantity: "1" }),
		holding(3, { kind: "cash", code: "TRY", quantity: "7125" }),
		holding(4, { kind: "crypto", code: "ETH" }),
	];
	await startWith(page, { holdings: { items } });
	await open(page, "/app/assets");
	await expectTexts(page, {
		// 33,000 + 2,500 × 39.95 + 7,125
		"assets-total": "140,000.00",
		// 10 × (3,310 - 3,290) + 2,501 × 40 - 2,490 × 39.80
		"assets-today": "+₺1,138.00",
		"assets-profit": /^[-−]₺2,000\.00 \([-−]5\.71%\)$/,
		"assets-allocation": "Gold Ounce71.34%Gram Gold23.57%Turkish Lira5.09%",
		"assets-summary": /The totals leave out Ethereum/,
	});
});

test("the editor refuses bad input at its field, then adds, changes and deletes", async ({ page }) => {
	await page.clock.install({ time: START });
	await open(page, "/");
	await tap(page, "tab-assets", "assets-add", "holding-save");
	await expectTexts(page, { "holding-quantity-problem": "Enter an amount." });
	await saveHolding(page, { quantity: "0", cost: "-1", date: "2027-01-07" });
	await expectTexts(page, {
		"holding-quantity-problem": "The amount must be more than 0.",
		"holding-cost-problem": "The amount can't be negative.",
		"holding-date-problem": "The date can't be in the future.",
	});

	await tap(page, "holding-kind-cash", "holding-instrument");
	await pickUnit(page, "EUR");
	await saveHolding(page, { quantity: "100", cost: "40", date: "2026-06-05", note: "Holiday" });
	await expectTexts(page, {
		holding: /Euro₺4,390\.00100 EUR\+₺390\.00 \(\+9\.75%\)Unit cost ₺40\.005 Jun 2026 · Holiday/,
	});

	await tap(page, "holding");
	await expect(shown(page, "holding-cost")).toHaveValue("40");
	await saveHolding(page, { quantity: "200", cost: "" });
	await expectTexts(page, { "assets-total": "8,780.00", "assets-profit": "—" });
	await expectSaved(page, "holdings", { items: [{ kind: "cash", quantity: "200", acquiredAt: "2026-06-05" }] });

	await tap(page, "holding", "holding-delete");
	await expect(page.getByText("Add your first holding.")).toBeVisible();
	await tap(page, "undo");
	await expectTexts(page, { "assets-total": "8,780.00" });
});

test("leaving the editor asks before typed text is lost", async ({ page }) => {
	await open(page, "/");
	await tap(page, "tab-assets", "assets-add");
	await shown(page, "holding-quantity").fill("12");
	await tap(page, "back", "discard-stay");
	await expect(shown(page, "holding-quantity")).toHaveValue("12");
	await tap(page, "tab-assets", "discard-leave", "assets-add");
	await expect(shown(page, "holding-quantity")).toHaveValue("");
});

test("an amount keeps its value when the language changes with the editor open", async ({ page }) => {
	await startWith(page, { holdings: { items: [holding(7, { unitCostTry: "3000.5" })] } });
	await open(page, "/app/assets");
	await tap(page, "holding");
	await shown(page, "holding-quantity").fill("1.250");
	await tap(page, "tab-more", "more-settings", "language-tr", "tab-assets", "holding-save");
	await expectTexts(page, { "assets-total": "4.125,00" });
	await expectSaved(page, "holdings", { items: [{ quantity: "1.25", unitCostTry: "3000.5" }] });
});

test("a link to a holding opens it filled in", async ({ page }) => {
	await startWith(page, { holdings: { items: [holding(7)] } });
	await page.goto(`/app/assets/edit?id=${holding(7).id}`);
	await expect(shown(page, "holding-quantity")).toHaveValue("7");
	await tap(page, "back");
	await expectTexts(page, { "assets-total": "23,100.00" });
});

test("a swipe deletes one holding, and undo puts it back in its place", async ({ page }) => {
	await startWith(page, { holdings: { items: several(3, holding) } });
	await open(page, "/app/assets");
	await tap(page, "position-GRA");
	await swipeLeft(page, row(page, "2 g"), 200);
	await expectTexts(page, { "assets-total": "13,200.00" });
	await row(page, "3 g").scrollIntoViewIfNeeded();
	await expect(row(page, "3 g")).toBeInViewport({ ratio: 0.9 });
	await tap(page, "undo");
	await expectTexts(page, { "assets-total": "19,800.00" });
	await expectSaved(page, "holdings", { items: several(3, holding) });
	await row(page, "2 g").click();
	await expect(shown(page, "holding-quantity")).toHaveValue("2");
});

test("past the free limit, holdings are kept and can be changed, but none can be added", async ({ page }) => {
	await startWith(page, { holdings: { items: several(11, holding) } });
	await open(page, "/app/assets");
	await tap(page, "position-GRA");
	await row(page, /₺3,300\.001 g/).click();
	await saveHolding(page, { quantity: "5" });
	await expectTexts(page, { "assets-total": "231,000.00" });
	await tap(page, "assets-add");
	await expect(shown(page, "paywall")).toBeVisible();

	await page.goto("/app/assets/edit");
	await saveHolding(page, { quantity: "1" });
	await expect(shown(page, "paywall")).toBeVisible();
	expect((await stored(page, "holdings")).items).toHaveLength(11);
});

test("1,000 holdings open and scroll to the end, with only those in sight drawn", async ({ page }) => {
	await startWith(page, { holdings: { items: several(1000, holding) }, services: { entitlement: LIFETIME } });
	await open(page, "/app/assets");
	// 500,500 g at 3,300
	await expectTexts(page, { "assets-total": "1,651,650,000.00" });
	await tap(page, "position-GRA");
	await expect(async () => {
		await page.mouse.wheel(0, 100_000);
		await expect(row(page, /₺3,300,000\.001,?000 g/)).toBeInViewport({ timeout: 1000 });
	}).toPass();
	expect(await page.getByTestId("holding").count()).toBeLessThan(60);
});
