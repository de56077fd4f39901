import { expect } from "@jest/globals";
import { alarm, alarmsState, holding, several } from "../../../e2e/support/storedData";
import { until } from "./until";

const LONGEST = "999999999999";
const longestIn = (...testIDs) => Object.fromEntries(testIDs.map((testID) => [testID, LONGEST]));

/**
 * Between them these visit every screen and sheet, with the longest amounts that can be typed. Each calls
 * `stop(name, testID)` where there is something to check once that element shows. They expect the sample market.
 */
export const TOURS = {
	markets: {
		async run(phone, stop) {
			await phone.openLive();
			await stop("currencies", "row-USD");
			await phone.tap("cards-choose", "card-1");
			await phone.pick("BTC");
			await stop("choosing the cards", "card-3");
			await phone.tap("sheet-close", "chip-gold");
			await stop("gold", "row-CUMHURIYET");
			await phone.tap("chip-favorites");
			await stop("no favorites", "chip-favorites");
			for (const code of ["BTC", "PEPE", "CUMHURIYET"]) await phone.star(code);
			await phone.tap("chip-favorites");
			await stop("favorites", "favorites-arrange");
			await phone.tap("favorites-arrange");
			await stop("arranging favorites", "sheet");
			await phone.tap("sheet-close");
			phone.setOnline(false);
			await stop("offline", "age-banner");
			await phone.tap("status-details");
			await stop("the cause", "status-cause");
		},
	},

	analysis: {
		async run(phone, stop) {
			await phone.openLive("app/detail/BTC");
			await stop("Detail", "chart");
			await phone.openLive("app/statistics");
			await stop("Statistics", "statistics-losers");
			await phone.openLive("app/indicators");
			await stop("Indicators", "indicator-basket");
			await phone.openLive("app/what-if");
			await phone.type(longestIn("what-if-amount"));
			await stop("What If", "what-if-value");
		},
	},

	converter: {
		async run(phone, stop) {
			await phone.openLive("app/converter");
			await stop("quick", "converter-result");
			await phone.tap("pair-BTC-TRY");
			await phone.tapKeys(`C${LONGEST}`);
			await stop("a long amount", "converter-result");
			await phone.tap("converter-compare");
			await stop("an offer without a side", "offer-no-verdict");
			await phone.tap("offer-side-buying");
			await phone.type(longestIn("offer-rate"));
			await stop("offer", "offer-verdict");
			await phone.tap("sheet-close", "pairs-arrange");
			await stop("arranging pairs", "sheet");
			await phone.tap("sheet-close", "converter-from");
			await stop("picker", "picker-search");
			await phone.pick("CUMHURIYET");
			await stop("a long code", "converter-result");
			await phone.tap("converter-mode-multi");
			await phone.tapKeys(LONGEST);
			await stop("multi", "multi-add");
			await phone.tap("multi-arrange");
			await stop("arranging units", "sheet");
		},
	},

	"converter options": {
		async run(phone, stop) {
			await phone.openLive("app/converter");
			await phone.tapKeys(LONGEST);
			await phone.tap("converter-options", "fee-tax", "converter-date");
			await stop("options", "options-done");
			await phone.tap("options-done");
			await stop("with the tax", "converter-with-fee");
			await phone.tap("converter-compare", "offer-side-buying");
			await phone.type({ "offer-rate": "99" });
			await stop("an offer with the tax", "offer-fee");
			await phone.open(`app/converter?amount=${LONGEST}&date=2026-11-25&source=bank`);
			await phone.expectTexts({ "converter-result": /\d/ });
			await stop("a past bulletin", "converter-live");
		},
	},

	pair: {
		async run(phone, stop) {
			await phone.openLive("app/converter");
			await phone.tap("pair-EUR-USD", "converter-chart");
			await stop("a cross pair", "chart");
			await phone.openLive("app/pair/CUMHURIYET/PEPE");
			await stop("a huge rate", "chart");
			await phone.tap("pair-swap");
			await stop("a tiny rate", "chart");
		},
	},

	gold: {
		async run(phone, stop) {
			await phone.openLive("app/gold");
			await phone.type(longestIn("gold-grams", "gold-workmanship", "gold-offer"));
			await stop("jewelry", "offer-verdict");
			await phone.tap("gold-add", "gold-mode-coins", "gold-coin-BESLI");
			await phone.type(longestIn("gold-count", "gold-offer"));
			await stop("coins", "offer-verdict");
			await phone.tap("gold-add", "gold-mode-budget");
			await phone.type(longestIn("gold-budget"));
			await stop("budget", "budget-BESLI");
			await phone.tap("gold-mode-list");
			await stop("list", "gold-line-1");
			await phone.tap("gold-add-jewelry");
			await phone.type(longestIn("line-grams", "line-count"));
			await stop("a jewelry line", "line-grams");
			await phone.tap("sheet-close", "gold-add-coin");
			await stop("a coin line", "line-coin-ATA");
		},
	},

	"gold lists": {
		async run(phone, stop) {
			await phone.openLive("app/gold");
			await phone.tap("gold-mode-list");
			await stop("an empty list", "gold-giver");
			await phone.type({ "gold-giver": "Bursa'dan Abdullah Karaoğlu ve eşi Şerife Gülümser Hanım" });
			await phone.tap("gold-add-cash");
			await phone.type(longestIn("line-amount"));
			await stop("a cash line", "line-currency");
			await phone.tap("line-save", "gold-add-jewelry", "line-save", "gold-lists");
			await phone.type({ "list-name": "Zeynep ile Mehmet'in düğünü" });
			await phone.tap("list-new");
			await stop("the lists", "list-open-1");
			await phone.tap("list-open-0");
			await stop("a list with a giver", "gold-search");
			await phone.tap("gold-compare");
			await phone.type(longestIn("gold-offer"));
			await stop("the list's offer", "offer-verdict");
		},
	},

	"trade-in": {
		async run(phone, stop) {
			await phone.openLive("app/gold");
			await phone.tap("gold-mode-trade");
			await stop("empty", "trade-given-add");
			await phone.tap("trade-given-add", "line-save", "trade-taken-add", "line-workmanship-unit-milyem");
			await phone.type({ "line-grams": "199999999", "line-workmanship": "500" });
			await stop("milyem that could mean either", "line-workmanship-meaning-onTop");
			await phone.tap("line-workmanship-meaning-onTop", "line-save");
			await phone.type(longestIn("gold-offer"));
			await stop("the jeweller's figure", "offer-verdict");
		},
	},

	"first holding": {
		async run(phone, stop) {
			await phone.open("app/assets");
			await stop("empty", "assets-add");
			await phone.tap("assets-add", "holding-instrument");
			await phone.pick("CUMHURIYET");
			await phone.type(longestIn("holding-quantity", "holding-cost"));
			await phone.tap("holding-date");
			await stop("editor", "holding-save");
			await phone.tap("back");
			await stop("leaving", "discard-stay");
		},
	},

	holdings: {
		stored: {
			holdings: {
				items: [
					holding(1, { kind: "crypto", code: "BTC", quantity: LONGEST, unitCostTry: "0.01" }),
					holding(2, { code: "CUMHURIYET", unitCostTry: "50000", acquiredAt: "2026-06-05", note: "Düğün" }),
					holding(3),
					holding(4, { quantity: LONGEST, unitCostTry: LONGEST }),
				],
			},
		},
		async run(phone, stop) {
			await phone.openLive("app/assets");
			await phone.tap("position-GRA");
			await stop("holdings", "assets-allocation");
		},
	},

	lapse: {
		stored: { alarms: alarmsState(several(9, alarm)) },
		async run(phone, stop) {
			await phone.open("app/alarms");
			await stop("notice", "alarms-over-limit");
			await phone.tap("alarms-new", "plan-monthly");
			await stop("offer", "alarms-rearm");
		},
	},

	alarms: {
		stored: {
			alarms: alarmsState(
				[
					alarm(1, { code: "BTC", level: Number(LONGEST) }),
					alarm(2, { level: 1 }),
					alarm(3, { level: 123_456_789_012.345 }),
				],
				{ permission: "denied" },
			),
		},
		async run(phone, stop) {
			await phone.open("app/alarms");
			await stop("list", "message-alarm");
			await phone.tapLabel(/^(Close|Kapat)$/);
			await phone.findText(/^(Triggered|Tetiklendi)/);
			await phone.tapLabel(/^Alarm: .*₺1$/);
			await stop("arming a passed level", "arm-anyway");
			await phone.tap("arm-not", "alarms-new");
			await phone.type(longestIn("alarm-level"));
			await stop("editor", "alarm-save");
			await phone.open("app/more");
			await stop("More", "more-gold");
			await phone.tap("more-settings");
			await stop("Settings", "summary-toggle");
			await phone.tap("backup-save");
			await until(() => expect(phone.sharedFiles).toHaveLength(1));
			[phone.pickedFile] = phone.sharedFiles;
			await phone.tap("backup-restore");
			await stop("restoring", "backup-confirm");
			await phone.tap("sheet-close", "settings-pro");
			await stop("Paywall", "plan-lifetime");
		},
	},
};
