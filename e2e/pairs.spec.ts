import { expect, open, PRICES, test } from "./support/fixtures";
import {
	aged,
	expectAmounts,
	expectOrder,
	expectStatus,
	HOUR,
	idsInOrder,
	MINUTE,
	passTime,
	pickUnit,
	stored,
	tapKeys,
	typeIntoRow,
} from "./support/steps";

const POPULAR = ["USD-TRY", "EUR-TRY", "GBP-TRY", "GRA-TRY", "EUR-USD", "BTC-TRY"];

const chooseFrom = async (page, code) => {
	await page.getByTestId("converter-from").click();
	await pickUnit(page, code);
};

test("each chip has its rate and its own change, and follows the Buy/Sell switch", async ({ page }) => {
	await open(page, "/app/converter");
	const chips = page.getByRole("radiogroup", { name: "Popular pairs" }).getByRole("radio");
	await expect(chips).toHaveText([
		"USD/TRY+0.50%40.00",
		"EUR/TRY−0.45%44.00",
		"GBP/TRY——No price",
		"Gram Gold/TRY+0.61%3,310.00",
		// 44 / 40 against 44.20 / 39.80.
		"EUR/USD−0.95%1.10",
		"BTC/TRY+2.56%4,000,000.00",
	]);
	await page.getByTestId("converter-side-buy").click();
	await expect(chips).toContainText(["39.95", "43.90", "No price", "3,300.00", "1.0989", "3,990,000.00"]);
});

test("one tap sets the pair and keeps the amount, and the chip is marked in either direction", async ({ page }) => {
	await open(page, "/app/converter");
	await tapKeys(page, "250");
	await page.getByTestId("pair-EUR-USD").click();
	await expectAmounts(page, "250", "275.00");
	await page.getByTestId("converter-swap").click();
	await expectAmounts(page, "250", "227.27");
	await expect(page.locator("[data-testid^=pair-][aria-checked=true]")).toHaveText([/^EUR\/USD/]);

	await page.getByTestId("pair-GBP-TRY").click();
	await expectAmounts(page, "250", "—");
	await expect(page.getByTestId("converter-age")).toHaveText("There is no price for GBP yet.");
});

test("offline, the chips still work and give their age", async ({ page, context, market }) => {
	await page.clock.install();
	await open(page, "/app/converter");
	await context.setOffline(true);
	await passTime(page, market, 2 * HOUR + MINUTE);
	await expectStatus(page, "Offline");
	await expect(page.getByTestId("pair-EUR-TRY")).toContainText("44.002 hours ago");
	await page.getByTestId("pair-EUR-TRY").click();
	await expectAmounts(page, "1", "44.00");
});

test.describe("with a frozen euro", () => {
	test.use({ prices: { ...PRICES, EUR: [43.9, 44, 44.2, aged(40 * MINUTE)] } });

	test("a cross rate is as old as its older leg", async ({ page }) => {
		await open(page, "/app/converter");
		await expect(page.getByTestId("converter-age")).toHaveText("Prices: less than a minute ago");
		await expect(page.getByTestId("pair-USD-TRY")).not.toContainText("ago");
		await expect(page.getByTestId("pair-EUR-USD")).toContainText("40 minutes ago");
		await page.getByTestId("pair-EUR-USD").click();
		await expect(page.getByTestId("converter-age")).toHaveText("Prices: 40 minutes ago");
	});

	test("in multi mode, every row that follows from the euro gives its age", async ({ page }) => {
		await open(page, "/app/converter");
		await page.getByTestId("converter-mode-multi").click();
		// One under each row that is affected, and one under the list.
		const ages = page.getByText("Prices: 40 minutes ago");
		await expect(ages).toHaveCount(2);
		await typeIntoRow(page, "EUR", "10");
		await expect(ages).toHaveCount(5);
	});
});

test("a pinned pair and the chips' order survive a restart, and it can be unpinned", async ({ page }) => {
	await open(page, "/app/converter");
	await chooseFrom(page, "CEYREK");
	await page.getByRole("button", { name: "Pin this pair" }).click();
	await expect(page.getByTestId("pair-CEYREK-TRY")).toContainText("5,450.00");
	await expect(page.getByTestId("pair-CEYREK-TRY")).toBeInViewport({ ratio: 0.9 });
	await page.getByTestId("pairs-arrange").click();
	await page.getByRole("button", { name: "Move Quarter Gold Coin/TRY up" }).click();
	await page.getByRole("button", { name: "Move USD/TRY down" }).click();
	await expect(page.getByRole("button", { name: /^Remove/ })).toHaveCount(1);
	await expect.poll(async () => (await stored(page, "converter")).chips[0].from).toBe("EUR");

	await open(page, "/app/converter");
	await expectOrder(page, "pair-", ["EUR-TRY", "USD-TRY", "GBP-TRY", "GRA-TRY", "EUR-USD", "CEYREK-TRY", "BTC-TRY"]);
	await page.getByRole("button", { name: "Unpin this pair" }).click();
	await expect(page.getByTestId("pair-CEYREK-TRY")).toBeHidden();
});

test("a thirteenth pin is refused with a hint", async ({ page }) => {
	const codes = ["CHF", "CAD", "AUD", "JPY", "SAR", "AED", "RUB", "CNY", "SEK", "NOK", "DKK", "KWD"];
	await open(page, "/app/converter");
	for (const code of [...codes, "CEYREK"]) {
		await chooseFrom(page, code);
		await page.getByTestId("converter-pin").click();
	}
	await expect(page.getByTestId("converter-remark")).toHaveText("You can pin up to 12 pairs. Unpin one first.");
	expect(await idsInOrder(page, "pair-")).toEqual([...POPULAR, ...codes.map((code) => `${code}-TRY`)]);
});
