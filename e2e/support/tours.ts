import { alarm, alarmsState, holding, startWith } from "./data";
import { expect, open, shown } from "./fixtures";
import { pickUnit, saveHolding, star, tap, tapKeys } from "./steps";

const LONGEST = "999999999999";

const fill = async (page, ...testIDs) => {
	for (const testID of testIDs) await shown(page, testID).fill(LONGEST);
};

/**
 * Between them these visit every screen and sheet, with the longest amounts that can be typed. Each calls
 * `stop(name, testID)` where there is something to check once that element shows. They expect the sample market.
 */
export const TOURS = {
	async markets(page, stop) {
		await open(page, "/");
		await stop("currencies", "row-USD");
		await tap(page, "cards-choose");
		await stop("choosing the cards", "card-0");
		await tap(page, "sheet-close", "chip-favorites");
		await stop("no favorites", "chip-favorites");
		await star(page, ["BTC", "PEPE", "BESLI"]);
		await stop("favorites", "favorites-arrange");
		await tap(page, "favorites-arrange");
		await stop("arranging favorites", "sheet");
		await tap(page, "sheet-close");
		await page.context().setOffline(true);
		await stop("offline", "age-banner");
	},

	async analysis(page, stop) {
		await open(page, "/app/detail/BTC");
		await stop("Detail", "chart");
		await tap(page, "back", "open-statistics");
		await stop("Statistics", "statistics-losers");
		await tap(page, "back", "open-indicators");
		await stop("Indicators", "indicator-basket");
		await tap(page, "tab-more", "more-what-if");
		await fill(page, "what-if-amount");
		await stop("What If", "what-if-value");
	},

	async converter(page, stop) {
		await open(page, "/app/converter");
		await tap(page, "pair-BTC-TRY");
		await tapKeys(page, `C${LONGEST}`);
		await stop("quick", "converter-result");
		await tap(page, "converter-options", "fee-tax");
		await stop("options", "options-done");
		await tap(page, "converter-source-bank", "options-done");
		await stop("the central bank", "converter-live");
		await tap(page, "converter-live", "converter-compare", "offer-side-buying");
		await fill(page, "offer-rate");
		await stop("offer", "offer-verdict");
		await tap(page, "sheet-close", "pairs-arrange");
		await stop("arranging pairs", "sheet");
		await tap(page, "sheet-close", "converter-from");
		await stop("picker", "picker-search");
		await pickUnit(page, "CUMHURIYET");
		await stop("a long code", "converter-result");
		await tap(page, "converter-chart");
		await stop("Pair", "chart");
		await tap(page, "back", "converter-mode-multi");
		await tapKeys(page, LONGEST);
		await stop("multi", "multi-add");
	},

	async gold(page, stop) {
		await open(page, "/app/gold");
		await fill(page, "gold-grams", "gold-workmanship", "gold-offer");
		await stop("jewelry", "offer-verdict");
		await tap(page, "gold-add", "gold-mode-coins", "gold-coin-BESLI");
		await fill(page, "gold-count", "gold-offer");
		await stop("coins", "offer-verdict");
		await tap(page, "gold-add", "gold-mode-budget");
		await fill(page, "gold-budget");
		await stop("budget", "budget-BESLI");
		await tap(page, "gold-mode-list");
		await stop("list", "gold-line-1");
		await tap(page, "gold-add-jewelry");
		await fill(page, "line-grams", "line-count");
		await stop("a jewelry line", "line-grams");
		await tap(page, "sheet-close", "gold-add-coin");
		await stop("a coin line", "line-coin-ATA");
		await tap(page, "sheet-close", "gold-compare");
		await fill(page, "gold-offer");
		await stop("a list's offer", "offer-verdict");
		await tap(page, "sheet-close", "gold-lists", "list-new");
		await stop("lists", "list-open-1");
	},

	async tradeIn(page, stop) {
		await open(page, "/app/gold");
		await tap(page, "gold-mode-trade", "trade-given-add", "line-save", "trade-taken-add");
		await fill(page, "line-grams", "line-workmanship");
		await stop("what is taken", "line-workmanship");
		await tap(page, "line-save");
		await fill(page, "gold-offer");
		await stop("trade-in", "offer-verdict");
	},

	async assets(page, stop) {
		await open(page, "/");
		await tap(page, "tab-assets");
		await stop("empty", "assets-add");
		await tap(page, "assets-add");
		await tap(page, "holding-instrument");
		await pickUnit(page, "CUMHURIYET");
		await saveHolding(page, { date: "2999-01-01", quantity: LONGEST, cost: LONGEST });
		await stop("editor", "holding-date-problem");
		await tap(page, "back");
		await stop("leaving", "discard-stay");
		const longest = { kind: "crypto", code: "BTC", quantity: LONGEST, unitCostTry: "0.01" };
		const dated = { code: "CUMHURIYET", unitCostTry: "50000", acquiredAt: "2026-06-05", note: "Wedding" };
		await startWith(page, { holdings: { items: [holding(1, longest), holding(2, dated), holding(3), holding(4)] } });
		await open(page, "/app/assets");
		await stop("holdings", "assets-allocation");
	},

	async alarms(page, stop) {
		const items = [
			alarm(1, { code: "BTC", level: Number(LONGEST) }),
			alarm(2, { level: 1 }),
			alarm(3, { level: 123_456_789_012.345 }),
		];
		await startWith(page, { alarms: alarmsState(items, { permission: "denied" }) });
		await page.goto("/app/alarms");
		await stop("list", "message-alarm");
		await shown(page, "message-alarm").getByRole("button").click();
		await tap(page, "alarms-new");
		await fill(page, "alarm-level");
		await stop("editor", "alarm-save");
		await tap(page, "tab-more");
		await stop("More", "more-gold");
		await tap(page, "more-settings");
		await stop("Settings", "summary-toggle");
		await tap(page, "settings-pro");
		await stop("Paywall", "plan-lifetime");
	},
};

/** Runs a tour, and gives the faults that `inspect` finds, each with its stop's name. */
export const faultsOnTour = async (page, tour, inspect) => {
	const faults = [];
	await tour(page, async (name, testID) => {
		await expect(shown(page, testID)).toBeVisible();
		await page.evaluate(() => document.fonts.ready);
		// A sheet has to have finished sliding in.
		if (await page.getByTestId("sheet").isVisible()) await page.getByTestId("sheet-close").click({ trial: true });
		faults.push(...(await inspect(name)).map((fault) => `${name}: ${fault}`));
	});
	return faults;
};
