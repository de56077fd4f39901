import { expect, open, test } from "./support/fixtures";

test("acceptance check 1: a fresh install shows live rows, and the empty hints", async ({ page }) => {
	await open(page, "/");
	await expect(page.getByTestId("row-USD")).toContainText(/US Dollar39\.9540\.00.*\+0\.50%/);
	await page.getByTestId("chip-favorites").click();
	await expect(page.getByText("Star instruments to pin them here.")).toBeVisible();
	await page.getByTestId("tab-assets").click();
	await expect(page.getByText("Add your first holding.")).toBeVisible();
});
