import { holding, startWith } from "./support/data";
import { expect, open, shown, test } from "./support/fixtures";
import { expectSaved, expectTexts, saveHolding, tap } from "./support/steps";

const quarters = (number, unitCostTry) => holding(number, { code: "CEYREK", unitCostTry });

test("lots are grouped by instrument, and each removal can be undone, after a save too", async ({ page }) => {
	const items = [quarters(1, "4000"), quarters(3, "5000"), quarters(2, null)];
	await startWith(page, { holdings: { items } });
	await open(page, "/app/assets");
	await expectTexts(page, { "position-CEYREK": /₺32,100.00.*6 pcs.*\+₺2,400.00.*Average cost ₺4,750.00.*3 lots/s });
	await expect(shown(page, "holding")).toHaveCount(0);
	await tap(page, "position-CEYREK");
	for (const button of ["holding-delete", "holding-delete", "holding-save"]) {
		await shown(page, "holding").first().click();
		await tap(page, button);
	}
	await tap(page, "undo", "undo");
	await expectSaved(page, "holdings", { items });
});

test("lira has no cost, and a cost doesn't survive a change of instrument", async ({ page }) => {
	const lira = holding(1, { kind: "cash", code: "TRY", quantity: "10000", unitCostTry: "10000" });
	await startWith(page, { holdings: { items: [lira] } });
	await open(page, "/app/assets");
	await expectTexts(page, { "assets-total": "10,000.00", "assets-profit": "—" });
	await tap(page, "holding");
	await expect(shown(page, "holding-quantity")).toBeVisible();
	await expect(shown(page, "holding-cost")).toBeHidden();
	await tap(page, "back", "assets-add");
	await shown(page, "holding-cost").fill("3100.50");
	await tap(page, "holding-kind-cash");
	await saveHolding(page, { quantity: "100" });
	await expectSaved(page, "holdings", { items: [{ code: "TRY" }, { code: "USD", unitCostTry: null }] });
});

test.describe("without previous closes", () => {
	const prices = { USD: [39.95, 40], EUR: [43.9, 44], GBP: [52, 52.1], CHF: [46, 46.1], CAD: [29, 29.1] };
	test.use({ prices });

	test("the note names a few instruments, and counts the rest", async ({ page }) => {
		await startWith(page, {
			holdings: { items: Object.keys(prices).map((code, at) => holding(at + 1, { kind: "cash", code })) },
		});
		await open(page, "/app/assets");
		await expectTexts(page, { "assets-summary": /leaves out US Dollar, Euro, British Pound and 2 more:/ });
	});
});

test("an old-dated coin is counted in pieces", async ({ page }) => {
	await startWith(page, { holdings: { items: [holding(2, { code: "CEYREK_ESKI" })] } });
	await open(page, "/app/assets");
	await expectTexts(page, { holding: /2 pcs/ });
});
