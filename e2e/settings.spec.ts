import { expect, open, shown, test } from "./support/fixtures";
import { expectAmounts, expectSaved, expectTexts, tap } from "./support/steps";

test("the theme and the language apply at once, and outlast a restart", async ({ page }) => {
	await page.goto("/app/settings");
	await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
	await expect(page.getByText(/^Prices are for information only/)).toBeVisible();
	await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(247, 247, 248)");
	await tap(page, "theme-dark", "language-tr");
	await expect(page.getByRole("heading", { name: "Ayarlar" })).toBeVisible();
	await expectSaved(page, "settings", { theme: "dark", language: "tr" });

	await open(page, "/");
	await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(26, 31, 37)");
	await expect(page.getByTestId("row-USD")).toContainText("₺39,9500₺40,0000");
});

test("the price basis is where the converter and the gold calculator start", async ({ page }) => {
	await page.goto("/app/settings");
	await tap(page, "basis-buy", "back", "more-gold");
	await expect(shown(page, "gold-side-selling")).toBeChecked();
	await expectTexts(page, { "gold-result": "30,250.00" });
	await tap(page, "tab-converter", "preset-100");
	await expectAmounts(page, "100", "3,995.00");
});
