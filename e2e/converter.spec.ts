import { categoryOf, UNIT_CODES } from "@lira/core";
import { expect, open, test } from "./support/fixtures";
import {
	expectAmounts,
	expectOrder,
	expectSaved,
	expectStatus,
	idsInOrder,
	leaveAndReturn,
	pickUnit,
	star,
	tapKeys,
	typeIntoRow,
} from "./support/steps";

test("the exchange line shows where it differs from the chosen side", async ({ page }) => {
	await open(page, "/app/converter?from=USD&to=TRY&amount=100");
	await expect(page.getByTestId("converter-exchange")).toHaveText("₺3,995.00");
	await page.getByTestId("converter-side-buy").click();
	await expectAmounts(page, "100", "3,995.00");
	await expect(page.getByTestId("converter-exchange")).toBeHidden();
	await tapKeys(page, "C.7");
	await expectAmounts(page, "0.7", "27.97");
	await expect(page.getByText("Prices are for information only.")).toBeVisible();
});

test("a price in dollars goes through USD/TRY, and a tiny result keeps its digits", async ({ page }) => {
	await open(page, "/app/converter?from=ONS&to=TRY&amount=1");
	await page.getByTestId("converter-side-buy").click();
	await expectAmounts(page, "1", "99,875.00");
	await open(page, "/app/converter?from=TRY&to=BTC&amount=1");
	await expectAmounts(page, "1", "0.00000025");
});

test("a sheet stays on the bottom edge when its field takes the focus as it opens", async ({ page }) => {
	await open(page, "/app/converter");
	await page.getByTestId("converter-compare").click();
	await page.getByTestId("offer-rate").fill("39");
	await page.getByTestId("offer-side-selling").click();
	await expect(page.getByTestId("offer-yield")).toBeInViewport();
	// 75% of the height, less the handle.
	await expect.poll(async () => Math.round((await page.getByTestId("sheet").boundingBox()).y)).toBe(234);
	await page.getByTestId("offer-gap").evaluate((element) => element.scrollIntoView());
	expect(Math.round((await page.getByTestId("sheet").boundingBox()).y)).toBe(234);
});

test("the picker lists favorites, recent units and categories, each row with its price", async ({ page }) => {
	await open(page, "/");
	await star(page, ["GRA", "XU100"]);
	await page.getByTestId("tab-converter").click();
	await page.getByTestId("converter-from").click();
	await pickUnit(page, "BTC");
	await page.getByTestId("converter-to").click();
	const sheet = page.getByTestId("sheet");
	await expect(sheet.getByRole("heading")).toContainText([/Convert to/i, /Favorites/i, /Recent/i, /Currency/i]);
	await expect.poll(async () => (await idsInOrder(sheet, "pick-")).slice(0, 4)).toEqual(["GRA", "BTC", "TRY", "USD"]);
	await expect(page.getByTestId("pick-GRA").first()).toContainText("3,310.00");

	await page.getByTestId("picker-search").fill("XU100");
	await expect(sheet.getByText("Nothing matches that")).toBeVisible();
	await page.getByTestId("picker-search").fill("avro");
	await page.keyboard.press("Enter");
	await expectAmounts(page, "1", "90,909.09");
});

test("the pair, the amount and the mode come back after a restart", async ({ page }) => {
	await open(page, "/app/converter?from=EUR&to=USD&amount=5");
	await expectAmounts(page, "5", "5.50");
	await tapKeys(page, "250");
	await expectSaved(page, "converter", { entry: { typed: "250" } });
	await page.reload();
	await expectAmounts(page, "250", "275.00");
	await page.getByTestId("converter-mode-multi").click();
	await expectSaved(page, "converter", { mode: "multi" });
	await page.reload();
	await expect(page.getByTestId("multi-USD")).toBeVisible();

	await page.goto("/app/converter?from=gra&to=tl&amount=2,5");
	await expectAmounts(page, "2.5", "8,275.00");
	await expect(page.getByTestId("link-ignored")).toBeHidden();
});

test("a digit begins a new amount after a restart, a pair or a tap on the figure, but finishes an open calculation", async ({
	page,
}) => {
	await open(page, "/app/converter");
	await tapKeys(page, "250");
	await expectSaved(page, "converter", { entry: { typed: "250" } });
	await page.reload();
	await tapKeys(page, "100");
	await expectAmounts(page, "100", "4,000.00");
	await page.getByTestId("pair-EUR-TRY").click();
	await tapKeys(page, "20");
	await expectAmounts(page, "20", "880.00");
	await page.getByTestId("converter-amount").click();
	await tapKeys(page, "3*");
	await page.getByTestId("pair-USD-TRY").click();
	await tapKeys(page, "2+");
	await page.getByTestId("preset-500").click();
	await expectAmounts(page, "506", "20,240.00");
});

test("a link replaces an open calculation, and one unit at both ends stays the amount's", async ({ page }) => {
	await open(page, "/app/converter");
	await tapKeys(page, "7+");
	await expectSaved(page, "converter", { entry: { typed: "7+" } });
	await open(page, "/app/converter?from=USD&to=usd&amount=5");
	await expectAmounts(page, "5", "200.00");
	await expect(page.getByTestId("link-ignored")).toContainText("USD as both units");
});

test("on a small phone, a pair or a preset brings the result back into sight", async ({ page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await open(page, "/app/converter");
	for (const chip of ["preset-500", "pair-EUR-TRY"]) {
		await page.getByTestId("converter-page").evaluate((element) => (element.scrollTop = 1000));
		await expect(page.getByTestId("converter-result")).not.toBeInViewport();
		await page.getByTestId(chip).click({ delay: 100 });
		await expect(page.getByTestId("converter-result")).toBeInViewport({ ratio: 1 });
	}
});

test("a link with an unknown code or a bad amount says what it ignored, and keeps the rest", async ({ page }) => {
	await open(page, "/app/converter?from=EUR&to=XYZ&amount=1e5");
	const notice = page.getByTestId("link-ignored");
	await expect(notice).toContainText("Ignored in the link: unknown unit “XYZ”, the amount “1e5”.");
	await expectAmounts(page, "1", "44.00");
	await notice.getByRole("button", { name: "Close" }).click();
	await expect(notice).toBeHidden();

	await expectSaved(page, "converter", { pair: { from: "EUR" } });
	await open(page, "/app/converter?from=XU100&amount=10");
	await expect(notice).toContainText("unknown unit “XU100”.");
	await expectAmounts(page, "10", "440.00");
});

test.describe("multi mode", () => {
	test.beforeEach(async ({ page }) => {
		await open(page, "/app/converter");
		await page.getByTestId("converter-mode-multi").click();
	});

	const figuresInOrder = async (page) =>
		Promise.all((await idsInOrder(page, "unit-")).map((code) => page.getByTestId(`multi-${code}`).textContent()));
	const expectRows = (page, values) => expect.poll(() => figuresInOrder(page)).toEqual(values);

	test("moving between rows never makes the amounts drift", async ({ page }) => {
		await typeIntoRow(page, "TRY", "1000");
		await expectRows(page, ["1,000", "25.00", "22.73", "0.3021"]);
		for (const code of ["GRA", "EUR", "USD", "TRY"]) await page.getByTestId(`multi-${code}`).click();
		await expectRows(page, ["1,000", "25.00", "22.73", "0.3021"]);
	});

	test("a row takes a calculation, and goes on from its exact figure", async ({ page }) => {
		await typeIntoRow(page, "USD", "200/0");
		await expectRows(page, ["—", "—", "—", "—"]);
		await tapKeys(page, ".5");
		await expect(page.getByTestId("converter-expression")).toHaveText("200 ÷ 0.5");
		await expectRows(page, ["16,000.00", "400", "363.64", "4.8338"]);
		await page.getByTestId("multi-EUR").click();
		await tapKeys(page, "*11");
		await expectRows(page, ["176,000.00", "4,400.00", "4,000", "53.1722"]);
	});

	test("a row takes a pasted amount and offers its other reading, and can be copied", async ({ page, context }) => {
		await context.grantPermissions(["clipboard-read", "clipboard-write"]);
		await page.evaluate(() => navigator.clipboard.writeText("50.000"));
		await page.getByTestId("converter-paste").click();
		await expect(page.getByTestId("multi-TRY")).toHaveText("2,000.00");
		await page.getByRole("button", { name: "I meant 50000" }).click();
		await page.getByTestId("multi-TRY").click();
		await page.getByTestId("converter-copy").click();
		await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("2,000,000.00");
	});

	test("a refresh updates the other rows while one is being typed into", async ({ page, market }) => {
		await page.getByTestId("multi-EUR").click();
		await page.keyboard.type("10.");
		await market.setPrices({ EUR: [44.9, 45, 44.2] });
		await leaveAndReturn(page);
		await expect(page.getByTestId("multi-TRY")).toHaveText("450.00");
		await page.keyboard.type("5");
		await expectRows(page, ["472.50", "11.81", "10.5", "0.1427"]);
	});

	test("a result past the input limits is started afresh", async ({ page }) => {
		await typeIntoRow(page, "USD", "999999999999");
		await page.getByRole("button", { name: "TRY 39,999,999,999,960.00 Turkish Lira" }).click();
		await tapKeys(page, "<80");
		await expectRows(page, ["80", "2.00", "1.82", "0.02417"]);
	});

	test("a key brings its whole row into sight, under a banner and as the row grows", async ({ page, context }) => {
		await page.setViewportSize({ width: 320, height: 568 });
		await expectSaved(page, "converter", { mode: "multi" });
		await page.reload();
		await expectStatus(page, "Live");
		await expect(page.getByTestId("unit-USD")).toBeInViewport({ ratio: 0.98 });
		await context.setOffline(true);
		await expect(page.getByTestId("age-banner")).toBeInViewport({ ratio: 1 });
		await tapKeys(page, "250+5");
		await expect(page.getByTestId("unit-USD")).toBeInViewport({ ratio: 0.98 });
		await page.getByTestId("multi-add").click();
		await pickUnit(page, "CUMHURIYET");
		const added = page.getByTestId("unit-CUMHURIYET");
		await expect(added).toBeInViewport({ ratio: 0.98 });
		const { height } = await added.boundingBox();
		await tapKeys(page, "C999999999999.12345678");
		expect((await added.boundingBox()).height).toBeGreaterThan(height);
		await expect(added).toBeInViewport({ ratio: 0.98 });
	});

	test("units are added, removed and reordered, and the list is saved", async ({ page }) => {
		await page.getByTestId("multi-add").click();
		await pickUnit(page, "BTC");
		await page.getByTestId("multi-arrange").click();
		await page.getByRole("button", { name: "Remove Euro" }).click();
		await page.getByRole("button", { name: "Move Bitcoin up" }).click();
		await expectOrder(page, "arrange-", ["TRY", "USD", "BTC", "GRA"]);
		await expectSaved(page, "converter", { units: ["TRY", "USD", "BTC", "GRA"] });
		await page.reload();
		await expectRows(page, ["4,000.00", "100", "0.001", "1.2085"]);
	});
});

test("the picker mounts only the rows near its window, and scrolls to the last", async ({ page }) => {
	await open(page, "/app/converter");
	await page.getByTestId("converter-from").click();
	await page.getByTestId("pick-EUR").hover();
	expect(await page.locator("[data-testid^=pick-]").count()).toBeLessThan(50);
	const last = page.getByTestId(`pick-${UNIT_CODES.findLast((code) => categoryOf(code) === "crypto")}`);
	await expect(async () => {
		await page.mouse.wheel(0, 3000);
		await expect(last).toBeInViewport({ ratio: 0.9, timeout: 300 });
	}).toPass();
});
