import { expect, open, test } from "./support/fixtures";
import { expectStatus, leaveAndReturn } from "./support/steps";

/** The texts of some elements, in the first frame after a tap that shows the first of them. */
const firstFrameAfter = async (page, tab, testIDs) => {
	const watch = await page.evaluateHandle((ids) => {
		const find = (id) => document.querySelector(`[data-testid=${id}]`);
		const look = (resolve) =>
			find(ids[0]).checkVisibility({ visibilityProperty: true })
				? resolve(ids.map((id) => find(id).textContent.replace(/\s/g, " ")))
				: requestAnimationFrame(() => look(resolve));
		return { texts: new Promise(look) };
	}, testIDs);
	await page.getByTestId(tab).click();
	return watch.evaluate(({ texts }) => texts);
};

const moveDollar = async (page, market) => {
	await market.setPrices({ USD: [43.9, 44, 40] });
	await leaveAndReturn(page);
};

test("Markets comes back with the new prices and the true status in its first frame", async ({
	page,
	market,
	context,
}) => {
	await open(page, "/");
	await page.getByTestId("tab-converter").click();
	await moveDollar(page, market);
	await expect(page.getByTestId("converter-result")).toHaveText("44.00");
	await context.setOffline(true);
	await expectStatus(page, "Offline");
	expect(await firstFrameAfter(page, "tab-markets", ["row-USD", "status"])).toEqual([
		expect.stringContaining("₺43.9000₺44.0000"),
		"Offline",
	]);
});

for (const [path, tab, shown] of [
	["/app/converter", "tab-converter", { "converter-result": "44.00", "converter-exchange": "₺43.90" }],
	["/app/gold", "tab-more", { "gold-result": "30,341.67", "gold-usd": "689.58 USD" }],
]) {
	test(`${path} comes back with even its lesser figures new in its first frame`, async ({ page, market }) => {
		await open(page, path);
		await expect(page.getByTestId(Object.keys(shown)[1])).toBeVisible();
		await page.getByTestId("tab-markets").click();
		await moveDollar(page, market);
		await expect(page.getByTestId("row-USD")).toContainText("₺43.9000₺44.0000");
		expect(await firstFrameAfter(page, tab, Object.keys(shown))).toEqual(Object.values(shown));
	});
}

test("a sheet goes behind with its screen, and comes back with what was typed and the new prices", async ({
	page,
	market,
}) => {
	await open(page, "/");
	await page.getByTestId("tab-converter").click();
	await page.getByTestId("converter-compare").click();
	await page.getByTestId("offer-side-selling").click();
	await page.getByTestId("offer-rate").fill("39");
	await page.goBack();
	await expect(page.getByTestId("sheet")).toHaveCount(0);
	await moveDollar(page, market);
	await expect(page.getByTestId("row-USD")).toContainText("₺43.9000₺44.0000");
	await page.getByTestId("tab-converter").click();
	await expect(page.getByTestId("offer-rate")).toHaveValue("39");
	await expect(page.getByTestId("offer-market")).toContainText("43.90");
});
