import { readFileSync } from "node:fs";
import { several, startWith } from "./support/data";
import { expect, open, PRICES, shown, test } from "./support/fixtures";
import { LANGUAGES } from "./support/languages";
import { expectSaved, expectTexts, tap } from "./support/steps";

test.use({
	prices: {
		...PRICES,
		YARIM: [10_700, 10_850],
		TAM: [21_200, 21_600],
		ATA: [22_000, 22_400],
		AYAR22: [3010, 3020],
		AYAR14: [1800, 2400],
		CEYREK_ESKI: [5300, 5380],
	},
	permissions: ["clipboard-read", "clipboard-write"],
});

const type = (page, testID, text) => shown(page, testID).fill(text);

const addCoins = async (page, code, count) => {
	await tap(page, "gold-add-coin", `line-coin-${code}`);
	await type(page, "line-count", count);
	await tap(page, "line-save");
};

for (const { locale, figure, say } of LANGUAGES) {
	const expectFigures = (page, figures) =>
		expectTexts(page, Object.fromEntries(Object.entries(figures).map(([testID, text]) => [testID, figure(text)])));

	test.describe(locale, () => {
		test.use({ locale });

		test("jewelry is worth grams × karat / 24 × the gram price, on either side", async ({ page }) => {
			await open(page, "/");
			await tap(page, "chip-gold", "open-gold");
			await expectFigures(page, {
				"gold-price": "₺3,310.00",
				"gold-change": "+0.61%",
				"gold-result": "30,341.67",
				"gold-working": "10 g × 22/24 × 3,310.00",
				"gold-fine": "9.1667 g",
				"gold-market-quote": "₺30,200.00",
				"gold-usd": "758.54 USD",
				"gold-eur": "689.58 EUR",
			});
			await expectTexts(page, { "gold-age": say(/less than a minute ago · Source: main/, /az önce · Kaynak: main/) });

			for (const [karat, hallmark, value] of [
				[8, 333, "11,033.33"],
				[14, 585, "19,308.33"],
				[18, 750, "24,825.00"],
				[21, 875, "28,962.50"],
				[24, 995, "33,100.00"],
			]) {
				await tap(page, `gold-karat-${karat}`);
				await expect(shown(page, `gold-karat-${karat}`)).toContainText(String(hallmark));
				await expectFigures(page, { "gold-result": value });
			}
			await expect(page.getByTestId("gold-market-quote")).toBeHidden();

			await tap(page, "gold-side-selling", "gold-karat-22", "gold-quick-20");
			await expectFigures(page, { "gold-result": "60,500.00", "gold-market-quote": "₺60,200.00" });
			await type(page, "gold-grams", "7,5");
			await expectFigures(page, { "gold-result": "22,687.50", "gold-working": "7.5 g × 22/24 × 3,300.00" });
			await tap(page, "back");
			await expect(shown(page, "chip-gold")).toBeVisible();
		});

		test("a buyer's offer is held against the value with workmanship, in lira or milyem", async ({ page }) => {
			await open(page, "/app/gold");
			await type(page, "gold-offer", "30341,67");
			await expectTexts(page, { "offer-verdict": say(/matches/, /aynı/) });
			await type(page, "gold-offer", "32000");
			await expectTexts(page, {
				"offer-verdict": say(/would pay more/, /daha fazla ödersiniz/),
				"offer-milyem": /50[.,]1.*966[.,]8/,
			});
			await expectFigures(page, { "offer-gap": "+₺1,658.33 (+5.47%)", "offer-workmanship": "₺165.83/g" });

			await type(page, "gold-workmanship", "150");
			await expectFigures(page, {
				"gold-result": "30,341.67",
				"gold-workmanship-cost": "₺1,500.00",
				"gold-with-workmanship": "₺31,841.67",
			});
			await expectTexts(page, { "offer-verdict": say(/fair/, /adil/) });
			await tap(page, "gold-workmanship-unit-milyem");
			await expect(shown(page, "gold-workmanship")).toHaveValue("");
			for (const unsettled of ["abc", "915"]) {
				await type(page, "gold-workmanship", unsettled);
				await expect(shown(page, "gold-workmanship-problem")).toBeVisible();
				await expect(page.getByTestId("offer-verdict")).toBeHidden();
			}
			await tap(page, "gold-workmanship-meaning-whole");
			await expectFigures(page, { "gold-with-workmanship": "₺30,286.50" });

			await type(page, "gold-grams", "25,4");
			await expect(shown(page, "gold-offer")).toHaveValue("");
			for (const [milyem, price] of [
				["935", "₺78,609.19"],
				["0,020", "₺78,749.31"],
				["0,935", "₺78,609.19"],
			]) {
				await type(page, "gold-workmanship", milyem);
				await expectFigures(page, { "gold-with-workmanship": price });
			}
		});

		test("a seller's offer is held against both figures, without the stones, offline", async ({ page, context }) => {
			await open(page, "/app/gold");
			await context.setOffline(true);
			await type(page, "gold-offer", "32000");
			await tap(page, "gold-side-selling");
			await expect(shown(page, "gold-offer")).toHaveValue("");
			await expect(page.getByTestId("gold-workmanship")).toBeHidden();
			await tap(page, "gold-karat-14");
			await type(page, "gold-stones", "10");
			await expectTexts(page, { "gold-result": "—", "gold-stones-problem": say(/weigh less/, /hafif olmalı/) });
			await type(page, "gold-grams", "20");
			await type(page, "gold-offer", "17950");
			await expectFigures(page, { "offer-value": "₺19,250.00", "offer-quoted": "₺18,000.00" });
			await expectTexts(page, { "offer-verdict": say("A fair offer.", "Teklif adil.") });
			await type(page, "gold-offer", "17000");
			await expectTexts(page, { "offer-verdict": say(/is low/, /düşük/) });
		});

		test("coins are worth their own quote, with their premium and the cost of a round trip", async ({ page }) => {
			await open(page, "/app/gold");
			await tap(page, "gold-mode-coins", "gold-count-more", "gold-count-more");
			await expect(page.getByTestId(/^gold-coin-/)).toHaveCount(10);
			await expectFigures(page, {
				"gold-result": "16,350.00",
				"gold-working": "3 × 5,450.00",
				"gold-weight": "1.754 g",
				"gold-fine-each": "1.6077 g",
				"gold-fine": "4.8231 g",
				"gold-premium": "₺128.46 (+2.41%)",
				"gold-round-trip": "₺300.00",
			});
			await tap(page, "gold-count-fewer", "gold-coin-ATA");
			await expectFigures(page, { "gold-result": "44,800.00" });
			await tap(page, "gold-coin-CUMHURIYET");
			await expectTexts(page, { "gold-result": "—", "gold-working": say(/no price for Republic/, /için fiyat yok/) });
		});

		test("a budget buys whole coins at sell prices, and says what is left or missing", async ({ page }) => {
			await open(page, "/app/gold");
			await tap(page, "gold-side-selling", "gold-mode-budget");
			await type(page, "gold-budget", "20000");
			await expectFigures(page, {
				"gold-result": "6.0422",
				"budget-CEYREK-count": "3",
				"budget-YARIM-count": "1",
				"budget-TAM-count": "0",
				"budget-BESLI-count": "—",
			});
			for (const text of ["₺3,650.00", "4.8231 g"])
				await expect(shown(page, "budget-CEYREK")).toContainText(figure(text));
			await expect(shown(page, "budget-TAM")).toContainText(say("Short of one by", "eksik") + figure("₺1,600.00"));
			const marked = page.getByTestId(/^budget-[A-Z]+$/).filter({ hasText: say("Least premium", "En düşük prim") });
			await expect(marked).toHaveAttribute("data-testid", "budget-YARIM");
			await type(page, "gold-budget", "22000");
			await expect(marked).toHaveAttribute("data-testid", "budget-TAM");
			await type(page, "gold-budget", "100");
			await expect(marked).toHaveCount(0);
		});

		test("a list totals both sides, can be changed with undo, is shared, and reopens as it was", async ({ page }) => {
			await open(page, "/app/gold");
			await tap(page, "gold-mode-list");
			await addCoins(page, "CEYREK", "3");
			await addCoins(page, "ATA", "1");
			await tap(page, "gold-add-jewelry", "line-quick-20", "line-count-more", "line-save");
			const whole = { "gold-result": "160,116.67", "gold-other-side": "₺159,050.00", "gold-fine": "48.104 g" };
			await expectFigures(page, whole);

			await shown(page, "gold-line-1").getByRole("button").last().click();
			await expectFigures(page, { "gold-result": "137,716.67" });
			await tap(page, "undo");
			await shown(page, "gold-line-0").getByRole("button").first().click();
			await tap(page, "line-count-more", "line-save");
			await expectFigures(page, { "gold-result": "165,566.67" });
			await tap(page, "undo");
			await expectFigures(page, whole);

			await addCoins(page, "BESLI", "1");
			await expectFigures(page, { "gold-result": "160,116.67" });
			await expectTexts(page, { "gold-left-out": say(/leaves out 5x Gold Coin/, /dahil değil: Beşli Altın/) });
			await tap(page, "gold-compare");
			await type(page, "gold-offer", "300000");
			await expectTexts(page, { "gold-offer-problem": say(/can't be compared/, /karşılaştırılamıyor/) });
			await tap(page, "sheet-close", "gold-share");
			await expect(page.getByText(say("The list is copied.", "Liste kopyalandı."))).toBeVisible();
			const text = await page.evaluate(() => navigator.clipboard.readText());
			expect(text).toContain(`3 × ${say("Quarter Gold Coin", "Çeyrek Altın")}: ${figure("₺16,350.00")}`);
			expect(text).toContain(figure("₺159,050.00"));
			expect(text).toMatch(/6 (Jan|Oca) 2027 10:\d\d/);

			await expectSaved(page, "gold", { form: { listOffer: { text: "300000" } } });
			await open(page, "/app/gold");
			await expectFigures(page, { "gold-result": "160,116.67" });
			await expect(page.getByTestId(/^gold-line-/)).toHaveCount(4);
		});

		test("bad input gets a message at its field, and the text is kept", async ({ page }) => {
			await open(page, "/app/gold");
			for (const [mode, field, text, message] of [
				["jewelry", "gold-grams", "", say(/Enter an amount/, /Bir tutar girin/)],
				["jewelry", "gold-grams", "0", say(/more than 0/, /0'dan büyük/)],
				["jewelry", "gold-grams", "-5", say(/negative/, /eksi olamaz/)],
				["coins", "gold-count", "1.5", say(/whole number/, /tam sayı/)],
				["budget", "gold-budget", "1234567890123", say(/12 digits/, /12 basamak/)],
				["budget", "gold-budget", "abc", say(/isn't a number/, /sayı değil/)],
			]) {
				await tap(page, `gold-mode-${mode}`);
				await type(page, field, text);
				await expectTexts(page, { [`${field}-problem`]: message, "gold-result": "—" });
				await expect(shown(page, field)).toHaveValue(text);
			}
		});
	});
}

test("an old-dated coin has its own quote, or the new one's figure by that name", async ({ page }) => {
	await open(page, "/app/gold");
	await tap(page, "gold-mode-coins", "gold-dating-old");
	await expectTexts(page, { "gold-result": "5,380.00", "gold-as-new": "₺5,450.00", "gold-old-gap": "−₺70.00" });
	await tap(page, "gold-coin-YARIM", "gold-dating-old");
	await expectTexts(page, { "gold-result": "—", "gold-working": /no price for Old-dated Half.*New-dated.*₺10,850.00/ });
});

test("a restart goes back to the price basis, without the other side's offer, and a budget shows the sell price", async ({
	page,
}) => {
	await open(page, "/app/gold");
	await tap(page, "gold-side-selling", "gold-mode-budget");
	await expectTexts(page, { "gold-price": "₺3,310.00" });
	await tap(page, "gold-mode-jewelry");
	await type(page, "gold-offer", "29000");
	await expectSaved(page, "gold", { form: { jewelryOffer: { text: "29000" } } });
	await open(page, "/app/gold");
	await expect(shown(page, "gold-side-buying")).toBeChecked();
	await expect(shown(page, "gold-offer")).toHaveValue("");
});

test("a trade-in gives the difference to pay, and judges the jeweller's", async ({ page }) => {
	await open(page, "/app/gold");
	await tap(page, "gold-mode-trade", "trade-given-add", "line-karat-14", "line-save", "trade-taken-add");
	await type(page, "line-workmanship", "150");
	await tap(page, "line-save");
	await expectTexts(page, {
		"trade-given-total": "₺19,250.00",
		"trade-taken-total": "₺31,841.67",
		"gold-result": "12,591.67",
	});
	await type(page, "gold-offer", "12500");
	await expectTexts(page, { "offer-verdict": "A fair offer." });
	await type(page, "gold-offer", "16000");
	await expectTexts(page, { "offer-verdict": /is high/ });
});

test("a wedding's list takes a name and two taps a guest, finds a giver, and exports them as text", async ({
	page,
	context,
}) => {
	await open(page, "/app/gold");
	await context.setOffline(true);
	await tap(page, "gold-mode-list", "gold-lists", "list-new");
	await type(page, "list-name", "Düğün/2027");
	await tap(page, "sheet-close");
	for (const [giver, gift] of [
		["Ayşe Işık", "CEYREK"],
		["=1+1", "GRA"],
		["İsmail", "CEYREK"],
	]) {
		await type(page, "gold-giver", giver);
		await tap(page, `gold-gift-${gift}`, "gold-add-gift");
	}
	await type(page, "gold-giver", "Hans");
	await tap(page, "gold-add-cash", "line-currency", "pick-EUR");
	await type(page, "line-amount", "100");
	await tap(page, "line-save");
	await expectTexts(page, {
		"gold-result": "18,610.00",
		"gold-subtotals": /2 × Quarter Gold Coin₺10,900.00.*100.00 EUR₺4,400.00/,
	});

	const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "gold-csv")]);
	expect(download.suggestedFilename()).toBe("dugun-2027.csv");
	expect(readFileSync(await download.path(), "utf8")).toContain(`\r\n"'=1+1";"Gram Gold";1;1;1;3300;3310\r\n`);

	await type(page, "gold-search", "isik");
	await expect(page.getByTestId(/^gold-line-/).filter({ visible: true })).toHaveText([/Ayşe Işık/]);
	await tap(page, "gold-lists", "list-remove-1", "undo", "list-open-0");
	await expect(page.getByTestId("gold-result")).toBeHidden();
	await expectSaved(page, "gold", { lists: [{ lines: [] }, { name: "Düğün/2027", lines: several(4, () => ({})) }] });
});

test("a double tap adds, saves or removes one line, and the Undo names it and leaves", async ({ page }) => {
	await page.clock.install();
	await open(page, "/app/gold");
	await shown(page, "gold-add").dblclick();
	await tap(page, "gold-mode-list", "gold-add-coin");
	await shown(page, "line-save").dblclick();
	await tap(page, "gold-gift-TAM", "gold-add-gift");
	await expect(page.getByTestId(/^gold-line-/)).toHaveCount(3);
	await shown(page, "gold-line-0").getByRole("button").last().dblclick();
	await expect(shown(page, "undo-bar")).toContainText("10 g of 22K");
	await page.clock.fastForward(15_000);
	await expect(page.getByTestId("undo-bar")).toBeHidden();
	await expectTexts(page, { "gold-result": "27,050.00" });
});

test("the list of an earlier release becomes the first, and takes no more at 1,000 lines", async ({ page }) => {
	const lines = several(999, () => ({ kind: "coin", code: "CEYREK", count: "1" }));
	await startWith(page, { gold: { form: { mode: "list" }, lines } });
	await open(page, "/app/gold");
	await tap(page, "gold-add-gift");
	await expectTexts(page, {
		"gold-result": "5,450,000.00",
		"gold-subtotals": /^1,000 × Quarter/,
		"gold-list-full": /1,000 lines/,
	});
	expect(await page.getByTestId(/^gold-line-/).count()).toBeLessThan(40);
});

test.describe("at 360 by 640, in Turkish", () => {
	test.use({
		locale: "tr-TR",
		viewport: { width: 360, height: 640 },
		prices: { USD: PRICES.USD, GRA: [5942.51, 5950], AYAR14: [3284.53, 4200] },
	});

	test("the weight, the karats and the result are in sight offline, and the dealer's own price is fair", async ({
		page,
		context,
	}) => {
		await open(page, "/app/gold");
		await context.setOffline(true);
		await tap(page, "gold-side-selling", "gold-karat-14");
		await shown(page, "gold-grams").click({ delay: 80 });
		await page.keyboard.type("12,4");
		await expect(shown(page, "gold-grams")).toHaveValue("12,4");
		for (const id of ["status-age", "gold-grams", "gold-karat-8", "gold-karat-24", "gold-result"])
			await expect(shown(page, id), id).toBeInViewport({ ratio: 0.99 });
		await type(page, "gold-offer", "40700");
		await expectTexts(page, { "offer-value": "₺42.984,16", "offer-quoted": "₺40.728,17", "offer-verdict": /adil/ });
		await type(page, "gold-offer", "39000");
		await expectTexts(page, { "offer-verdict": /düşük/ });
	});
});
