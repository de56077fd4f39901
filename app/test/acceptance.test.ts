import { expect, test } from "@jest/globals";
import { alarm, alarmsState, holding, INSTALL_ID, several } from "../../e2e/support/storedData";
import { newPhone } from "./support/phone";
import { until } from "./support/until";

const MINUTE = 60_000;

const expectNoAds = async (phone) => {
	for (const tab of ["markets", "assets", "alarms", "more"]) {
		await phone.tap(`tab-${tab}`);
		await phone.find("screen");
		expect(phone.all("ad-banner")).toEqual([]);
	}
};

const rowsOf = (phone) => phone.all(/^row-/).map(({ props }) => props.testID.slice(4));

test("acceptance check 1: a fresh install shows live rows, and the empty hints", async () => {
	const phone = await newPhone();
	await phone.openLive();
	await phone.expectTexts({ "row-USD": /US Dollar.*₺39\.9500₺40\.0000/ });
	await phone.tap("chip-favorites");
	await phone.findText("Star instruments to pin them here.");
	await phone.tap("tab-assets");
	await phone.findText("Add your first holding.");
});

test("acceptance check 2: the last-update time advances after 60 s, and on a tap", async () => {
	const phone = await newPhone();
	await phone.openLive();
	await phone.expectTexts({ "last-update": /^10:30:\d\d$/ });
	await phone.server.setTime("2027-01-06T10:30:00+03:00");
	await phone.passTime(MINUTE);
	await phone.expectTexts({ "last-update": /^10:31:\d\d$/, status: "Live" });

	await phone.server.setTime("2027-01-06T10:33:00+03:00");
	await phone.tap("refresh");
	await phone.expectTexts({ status: "Refreshing" });
	await phone.expectTexts({ "last-update": /^10:33:\d\d$/, status: "Live" });
});

test("acceptance check 3: reopened in airplane mode, it shows the saved prices and their age", async () => {
	const phone = await newPhone();
	await phone.openLive();
	await phone.expectSaved("snapshot", { saved: expect.any(Object) });
	phone.kill();
	phone.online = false;
	await phone.passTime(125 * MINUTE);

	await phone.open();
	await phone.expectTexts({ status: /^Offline/, "age-banner": /2 hours ago/, "row-USD": /₺39\.9500₺40\.0000/ });
	await phone.tap("tab-converter", "preset-100");
	await phone.expectTexts({ "converter-result": "4,000.00", "age-banner": /2 hours ago/ });
});

test("acceptance check 4: 100 USD is 4,000.00 TRY, and the inverse reads 0.025", async () => {
	const phone = await newPhone();
	await phone.openLive();
	await phone.tap("tab-converter");
	await phone.tapKeys("100");
	await phone.expectTexts({ "converter-amount": "100", "converter-result": "4,000.00" });
	await phone.tap("converter-side-buy");
	await phone.expectTexts({ "converter-result": "3,995.00" });
	await phone.tap("converter-side-sell", "converter-swap");
	await phone.expectTexts({ "converter-result": "2.50", "converter-rate": /^1 TRY = 0\.025 USD/ });
});

test("acceptance check 5: editing the EUR row changes the USD and GRA rows", async () => {
	const phone = await newPhone();
	await phone.openLive("app/converter");
	await phone.tap("converter-mode-multi", "unit-EUR");
	await phone.tapKeys("1000");
	await phone.expectTexts({ "multi-USD": "1,100.00", "multi-GRA": "13.2931" });
});

test("acceptance check 6: an alarm just under the price notifies, and shows as triggered", async () => {
	const phone = await newPhone();
	await phone.openLive();
	await phone.tap("tab-alarms");
	await phone.addAlarm("39.99");
	await phone.expectTexts({ "alarm-state": /^Triggered/, "message-alarm": /US Dollar is at or above ₺39\.99/ });
	expect(phone.notifications).toMatchObject([{ content: { title: "US Dollar is at or above ₺39.99" } }]);
});

test("acceptance check 7: with 5 enabled alarms on the free tier, New shows the Paywall", async () => {
	const phone = await newPhone({ stored: { alarms: alarmsState(several(5, alarm)) } });
	await phone.open("app/alarms");
	await phone.expectTexts({ "alarms-counter": "5 / 5 enabled" });
	await phone.tap("alarms-new");
	await phone.expectTexts({ paywall: /The free tier has 5 enabled alarms/ });
});

test("acceptance check 8: after a lifetime purchase an 11th holding is added, and no ad shows", async () => {
	const phone = await newPhone({ stored: { holdings: { items: several(10, holding) } } });
	await phone.openLive("app/assets");
	await phone.expectTexts({ "assets-total": "181,500.00", "ad-banner": /Ad placeholder/ });
	await phone.tap("assets-add", "plan-lifetime");
	await phone.expectTexts({ "plan-tier": "Pro" });
	await phone.tap("back", "assets-add");
	await phone.type({ "holding-quantity": "5" });
	await phone.tap("holding-save");
	await phone.expectTexts({ "assets-total": "198,000.00" });
	await expectNoAds(phone);
});

test("acceptance check 9: 10 g bought at 3,000 is worth 33,000, up 3,000 or 10%", async () => {
	const phone = await newPhone();
	await phone.openLive();
	await phone.tap("tab-assets", "assets-add");
	await phone.type({ "holding-quantity": "10", "holding-cost": "3000" });
	await phone.tap("holding-save");
	await phone.expectTexts({ "assets-total": "33,000.00", "assets-profit": /^\+₺?3,000\.00.*\s\(\+10\.00%\)$/ });
});

test("acceptance check 10: a favorite dragged to the top is there after a restart", async () => {
	const phone = await newPhone();
	await phone.openLive();
	for (const code of ["USD", "GRA", "BTC"]) await phone.star(code);
	await phone.tap("chip-favorites");
	await until(() => expect(rowsOf(phone)).toEqual(["USD", "GRA", "BTC"]));
	await phone.drop(2, 0);
	await phone.expectSaved("favorites", { items: ["BTC", "USD", "GRA"].map((code, position) => ({ code, position })) });

	await phone.openLive();
	await until(() => expect(rowsOf(phone)).toEqual(["BTC", "USD", "GRA"]));
});

test("acceptance check 11: the summary arrives on a weekday at 12:00, and not on Saturday", async () => {
	const phone = await newPhone({ stored: { device: { installId: INSTALL_ID } } });
	const waiting = () => phone.server.ask("/messages", { "x-install-id": INSTALL_ID });
	await phone.open("app/settings");
	await phone.tap("summary-toggle");
	await phone.expectSaved("alarms", { summaryOn: true, summaryQueued: false });
	// A sync that is still under way would collect the summary before it is seen waiting.
	await phone.settle();

	await phone.server.setTime("2027-01-08T12:00:00+03:00");
	await until(async () => expect(await waiting()).toHaveLength(1));
	await phone.passTime(MINUTE);
	await until(() => expect(phone.notifications).toMatchObject([{ content: { title: "Market summary, 8 Jan 12:00" } }]));

	await phone.server.setTime("2027-01-09T12:00:00+03:00");
	await phone.passTime(MINUTE);
	await phone.passTime(MINUTE);
	expect(await waiting()).toEqual([]);
	expect(phone.notifications).toHaveLength(1);
});

test("acceptance check 12: after a rewarded ad, no ad shows for 60 minutes", async () => {
	const phone = await newPhone();
	await phone.openLive();
	await phone.tapLabel("Remove ads");
	await phone.tap("watch-ad");
	await phone.expectTexts({ "paywall-outcome": "Enjoy 60 minutes without ads." });
	await phone.tap("back");
	await phone.passTime(58 * MINUTE);
	await expectNoAds(phone);
	await phone.passTime(2 * MINUTE);
	await phone.find("ad-banner");
});
