import { expect, open, test } from "./support/fixtures";
import {
	brokenFigures,
	doubleTextSize,
	expectOrder,
	expectSaved,
	expectStatus,
	idsInOrder,
	leaveAndReturn,
	star,
	stored,
} from "./support/steps";

test("search ignores case and Turkish letters, and knows everyday names", async ({ page }) => {
	await open(page, "/");
	const search = page.getByTestId("market-search");
	const firstMatches = {
		ISVICRE: "CHF",
		dolar: "USD",
		avro: "EUR",
		sterlin: "GBP",
		bilezik: "AYAR22",
		bıtcoın: "BTC",
		"bist 100": "XU100",
	};
	for (const [query, code] of Object.entries(firstMatches)) {
		await search.fill(query);
		await expect.poll(async () => (await idsInOrder(page, "row-"))[0], query).toBe(code);
	}
	await search.fill("zzzz");
	await expect(page.getByText("Nothing matches that")).toBeVisible();
	await page.getByRole("button", { name: "Clear" }).click();
	await expect(page.getByTestId("row-USD")).toBeVisible();
});

test("a star adds a favorite, and a second tap removes it", async ({ page }) => {
	await open(page, "/");
	await page.getByRole("button", { name: "Add US Dollar to favorites" }).click();
	await page.getByTestId("chip-favorites").click();
	await expectOrder(page, "row-", ["USD"]);
	await page.getByRole("button", { name: "Remove US Dollar from favorites" }).click();
	await expect(page.getByText("Star instruments to pin them here.")).toBeVisible();
});

test("it opens on Currency until there is a favorite, then on the chip last used", async ({ page }) => {
	await open(page, "/");
	await page.getByTestId("chip-gold").click();
	await open(page, "/");
	await expect(page.getByTestId("chip-currency")).toHaveAttribute("aria-selected", "true");
	await page.getByTestId("chip-crypto").click();
	await page.getByTestId("star-BTC").click();
	await expect.poll(async () => (await stored(page, "favorites")).items).toHaveLength(1);
	await open(page, "/");
	await expect(page.getByTestId("chip-crypto")).toHaveAttribute("aria-selected", "true");
});

test("buttons reorder and remove favorites, and the positions stay consecutive", async ({ page }) => {
	await open(page, "/");
	await star(page, ["USD", "EUR", "GRA"]);
	await page.getByTestId("favorites-arrange").click();
	await expect(page.getByRole("button", { name: "Move US Dollar up" })).toBeDisabled();
	await page.getByRole("button", { name: "Move Gram Gold up" }).click();
	await page.getByRole("button", { name: "Remove US Dollar", exact: true }).click();
	await page.getByTestId("sheet-close").click();
	await expectOrder(page, "row-", ["GRA", "EUR"]);
	await expect
		.poll(async () => (await stored(page, "favorites")).items)
		.toEqual([
			{ code: "GRA", position: 0 },
			{ code: "EUR", position: 1 },
		]);
});

const tickerMoves = (page) =>
	page.getByTestId("ticker").evaluate(async (tape) => {
		const { x } = tape.getBoundingClientRect();
		for (let frames = 0; frames < 5; frames++) await new Promise(requestAnimationFrame);
		return tape.getBoundingClientRect().x !== x;
	});

test("the ticker moves, and stays paused across a restart until it is started", async ({ page }) => {
	await open(page, "/");
	await expect(page.getByTestId("ticker")).toContainText("USD₺40.00+0.50%");
	await expect.poll(() => tickerMoves(page)).toBe(true);
	await page.getByRole("button", { name: "Pause the ticker" }).click();
	await expect.poll(() => tickerMoves(page)).toBe(false);
	await expectSaved(page, "settings", { tickerPaused: true });
	await open(page, "/");
	expect(await tickerMoves(page)).toBe(false);
	await page.getByRole("button", { name: "Start the ticker" }).click();
	await expect.poll(() => tickerMoves(page)).toBe(true);
});

/** Notes each row that changes from now on, and the colour of its flash. */
const watchRows = async (page) => {
	const seen = await page.getByTestId("price-list").evaluateHandle((list) => {
		const rows = {};
		new MutationObserver((changes) => {
			for (const { target } of changes) {
				const row = (target instanceof Element ? target : target.parentElement)?.closest("[data-testid^=row-]");
				if (row)
					rows[row.dataset.testid] ||= row.querySelector("[data-testid=price-flash]")?.style.backgroundColor ?? null;
			}
		}).observe(list, { subtree: true, childList: true, characterData: true, attributeFilter: ["aria-label"] });
		return rows;
	});
	return () => seen.jsonValue();
};

test("under reduced motion the ticker stands still and no price flashes", async ({ page, market }) => {
	await page.emulateMedia({ reducedMotion: "reduce" });
	await open(page, "/");
	expect(await tickerMoves(page)).toBe(false);
	const changedRows = await watchRows(page);
	await market.setPrices({ USD: [40.1, 40.2, 39.8] });
	await page.getByTestId("refresh").click();
	await expect(page.getByTestId("row-USD")).toContainText("40.20");
	expect(await changedRows()).toEqual({ "row-USD": null });
});

test("a refresh flashes the three changed rows, touches no other, and keeps the scroll position", async ({
	page,
	market,
}) => {
	await market.setPrices({ GBP: [50, 50.1, 50], CHF: [45, 45.1, 45] });
	await open(page, "/");
	const list = page.getByTestId("price-list");
	await list.evaluate((element) => (element.scrollTop = 60));
	await page.getByTestId("row-CHF").hover();
	const changedRows = await watchRows(page);
	await market.setPrices({ EUR: [44.4, 44.5, 44.2], GBP: [49, 49.1, 50], CHF: [46, 46.1, 45] });
	await leaveAndReturn(page);
	await expect(page.getByTestId("row-EUR")).toContainText("₺44.4000₺44.5000");
	await expect(page.getByTestId("price-flash")).toHaveCount(0);
	const [green, red] = ["rgb(4, 117, 82)", "rgb(197, 30, 25)"];
	expect(await changedRows()).toEqual({ "row-EUR": green, "row-GBP": red, "row-CHF": green });
	expect(await list.evaluate((element) => element.scrollTop)).toBe(60);
});

test("behind another screen the list keeps its place, and its prices keep up", async ({ page, market }) => {
	await open(page, "/");
	const list = page.getByTestId("price-list");
	await list.evaluate((element) => (element.scrollTop = 60));
	await page.getByTestId("tab-converter").click();
	await market.setPrices({ EUR: [44.4, 44.5, 44.2] });
	await leaveAndReturn(page);
	await expect(page.getByTestId("pair-EUR-TRY")).toContainText("44.50");
	await page.getByTestId("tab-markets").click();
	await expect(page.getByTestId("row-EUR")).toContainText("₺44.4000₺44.5000");
	await page.getByTestId("row-EUR").click();
	await expect(list).toBeHidden();
	await page.goBack();
	await expect(page.getByTestId("row-EUR")).toBeInViewport();
	expect(await list.evaluate((element) => element.scrollTop)).toBe(60);
});

test.describe("on a touch screen", () => {
	test.use({ hasTouch: true });

	for (const chip of ["currency", "favorites"]) {
		test(`pulling the ${chip} list down refreshes it`, async ({ page, market }) => {
			await open(page, "/");
			await star(page, ["USD", "EUR"]);
			await expect(page.getByTestId("favorites-arrange")).toBeVisible();
			await page.getByTestId(`chip-${chip}`).click();
			await market.setPrices({ USD: [40.1, 40.2, 39.8] });
			const { y } = await page.getByTestId("price-list").boundingBox();
			const session = await page.context().newCDPSession(page);
			const touch = (type, ...ys) =>
				session.send("Input.dispatchTouchEvent", { type, touchPoints: ys.map((each) => ({ x: 150, y: y + each })) });
			await touch("touchStart", 50);
			for (const step of [80, 130, 200]) await touch("touchMove", step);
			await touch("touchEnd");
			await expect(page.getByTestId("row-USD")).toContainText("₺40.1000₺40.2000");
			await expectStatus(page, "Live");
		});
	}
});

for (const locale of ["en-US", "tr-TR"]) {
	test.describe(`at a width of 320 with 200% text, in ${locale}`, () => {
		test.use({ locale, prices: null, viewport: { width: 320, height: 568 } });

		test("no figure is cut or wrapped, and every chip can be reached", async ({ page }) => {
			await doubleTextSize(page);
			await open(page, "/");
			for (const [chip, code] of Object.entries({ currency: "USD", gold: "GRA", metals: "GUMUS", crypto: "BTC" })) {
				await page.getByTestId(`chip-${chip}`).click();
				const row = page.getByTestId(`row-${code}`);
				await expect(row.getByText(/^(Sell|Satış)$/)).toHaveCSS("font-size", "24px");
				await row.scrollIntoViewIfNeeded();
				await expect(page.getByTestId(`star-${code}`)).toBeInViewport();
				expect(await brokenFigures(row)).toEqual([]);
			}
			expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
		});
	});
}

test("the keyboard's focus stays out of a tab that is behind", async ({ page }) => {
	await open(page, "/");
	await page.getByTestId("tab-more").click();
	await page.getByTestId("more-gold").focus();
	await page.keyboard.press("Shift+Tab");
	await page.keyboard.press("Shift+Tab");
	await expect(page.locator("[aria-hidden=true] :focus")).toHaveCount(0);
	await expect(page.getByTestId("market-search")).toBeHidden();
});
