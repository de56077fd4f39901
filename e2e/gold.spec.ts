import { expect, open, PRICES, shown, test } from "./support/fixtures";
import { LANGUAGES } from "./support/languages";
import { expectSaved, expectTexts, tap } from "./support/steps";

test.use({
	prices: { ...PRICES, YARIM: [10_700, 10_850], TAM: [21_200, 21_600], ATA: [22_000, 22_400], AYAR22: [3010, 3020] },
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
				"gold-price": "3,310.00",
				"gold-change": "+0.61%",
				"gold-result": "30,341.67",
				"gold-working": "10 g × 22/24 × 3,310.00",
				"gold-fine": "9.1667 g",
				"gold-market-quote": "30,200.00 TRY",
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
			await expectFigures(page, { "gold-result": "60,500.00", "gold-market-quote": "60,200.00 TRY" });
			await type(page, "gold-grams", "7,5");
			await expectFigures(page, { "gold-result": "22,687.50", "gold-working": "7.5 g × 22/24 × 3,300.00" });
			await tap(page, "back");
			await expect(shown(page, "more-gold")).toBeVisible();
		});

		test("workmanship has its own line, and an offer is worded for the side", async ({ page }) => {
			await open(page, "/app/gold");
			await type(page, "gold-offer", "32000");
			await expectTexts(page, { "offer-verdict": say(/would pay more/, /daha fazla ödersiniz/) });
			await expectFigures(page, {
				"offer-gap": "1,658.33 TRY",
				"offer-gap-percent": "5.47%",
				"offer-gap-per-gram": "165.83 TRY",
			});

			await type(page, "gold-workmanship", "150");
			await expectFigures(page, {
				"gold-result": "30,341.67",
				"gold-workmanship-cost": "1,500.00 TRY",
				"gold-with-workmanship": "31,841.67 TRY",
				"offer-gap": "158.33 TRY",
			});
			await tap(page, "gold-workmanship-unit-milyem");
			await type(page, "gold-workmanship", "936");
			await expectTexts(page, { "gold-workmanship-problem": /916/ });
			await type(page, "gold-workmanship", "20");
			await expectFigures(page, { "gold-workmanship-cost": "662.00 TRY", "gold-with-workmanship": "31,003.67 TRY" });

			await tap(page, "gold-side-selling");
			await expect(page.getByTestId("gold-workmanship")).toBeHidden();
			await type(page, "gold-offer", "29000");
			await expectTexts(page, { "offer-verdict": say(/would get less/, /daha az alırsınız/) });
			await expectFigures(page, { "offer-gap": "1,250.00 TRY", "offer-gap-percent": "4.13%" });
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
				"gold-premium": "128.46 TRY (+2.41%)",
				"gold-round-trip": "300.00 TRY",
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
			for (const text of ["3,650.00 TRY", "4.8231 g"])
				await expect(shown(page, "budget-CEYREK")).toContainText(figure(text));
			await expect(shown(page, "budget-TAM")).toContainText(say("Short of one by", "eksik") + figure("1,600.00"));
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
			const whole = { "gold-result": "160,116.67", "gold-other-side": "159,050.00 TRY", "gold-fine": "48.104 g" };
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
			await type(page, "gold-offer", "300000");
			await expectTexts(page, { "gold-offer-problem": say(/can't be compared/, /karşılaştırılamıyor/) });
			await tap(page, "gold-share");
			await expect(page.getByText(say("The list is copied.", "Liste kopyalandı."))).toBeVisible();
			const text = await page.evaluate(() => navigator.clipboard.readText());
			expect(text).toContain(`3 × ${say("Quarter Gold Coin", "Çeyrek Altın")}: ${figure("16,350.00 TRY")}`);
			expect(text).toContain(figure("159,050.00 TRY"));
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
