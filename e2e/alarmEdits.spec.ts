import { alarm, alarmsState, askServer, several, startWith } from "./support/data";
import { expect, shown, test } from "./support/fixtures";
import { expectSaved, expectTexts, tap } from "./support/steps";

const openWith = async (page, items, more = {}) => {
	await startWith(page, { alarms: alarmsState(items), ...more });
	await page.goto("/app/alarms");
	await expect(shown(page, "alarm-state").first()).toHaveText(/^(Active|Triggered)/);
};

test("offline, one alarm is changed and one deleted: the change holds and the deleted one stays silent", async ({
	page,
	context,
	market,
}) => {
	await openWith(page, [alarm(1, { level: 40.2 }), alarm(2, { level: 40.3 })]);
	await expect.poll(() => askServer(market, "/alarms")).toHaveLength(2);
	await context.setOffline(true);
	await shown(page, "alarm-delete").last().click();
	await tap(page, "alarm-open");
	await expect(shown(page, "alarm-level")).toHaveValue("40.2");
	await shown(page, "alarm-level").fill("45");
	await tap(page, "alarm-save");

	await market.setPrices({ USD: [40.45, 40.5] });
	await expect.poll(() => askServer(market, "/messages")).toHaveLength(2);
	await context.setOffline(false);
	await expect.poll(() => askServer(market, "/alarms")).toMatchObject([{ level: 45, enabled: true }]);
	await expect.poll(() => askServer(market, "/messages")).toEqual([]);
	await expect(shown(page, "message-alarm")).toHaveText([/at or above ₺40.2/]);
});

test("a double tap deletes one alarm, and that can be undone", async ({ page, market }) => {
	await openWith(page, several(3, alarm));
	await shown(page, "alarm-delete").first().dblclick({ delay: 60 });
	await expectTexts(page, { "alarms-counter": "2 / 5 enabled", "undo-bar": /US Dollar, Above: ₺51 deleted/ });
	await tap(page, "undo");
	await expectSaved(page, "alarms", { items: several(3, alarm) });
	await expect.poll(() => askServer(market, "/alarms")).toEqual(several(3, alarm));
});

test("cards outlast a restart and close together, and arming a passed level asks first", async ({ page }) => {
	await openWith(page, [alarm(1, { level: 0.00028615 }), alarm(2, { level: 1 })]);
	await expectSaved(page, "inbox", { messages: [{}, {}] });
	await expectSaved(page, "snapshot", { saved: { quotes: expect.any(Array) } });
	await page.reload();
	await expect(shown(page, "message-alarm").filter({ hasText: "at or above ₺0.00028615" })).toBeVisible();
	await tap(page, "messages-close", "undo");
	await expect(shown(page, "message-alarm")).toHaveCount(2);
	await tap(page, "messages-close");
	await expect(shown(page, "message-alarm")).toHaveCount(0);

	await shown(page, "alarm-toggle").first().press("Enter");
	await expect(page.getByTestId("sheet")).toContainText("fires at once");
	await tap(page, "arm-not");
	await expectTexts(page, { "alarms-counter": "0 / 5 enabled" });
});

test("a lapse names the alarms that it turns off, and buying again offers them back", async ({ page, market }) => {
	await openWith(page, several(7, alarm));
	await expectTexts(page, { "alarms-over-limit": /Without Pro.*₺56.*₺57/ });
	await tap(page, "alarms-new", "plan-monthly", "alarms-rearm");
	await expect.poll(() => askServer(market, "/alarms")).toEqual(several(7, alarm));
	await expect(shown(page, "alarms-over-limit")).toBeHidden();
});

test("a server that keeps answering 409 isn't asked over and over", async ({ page }) => {
	let puts = 0;
	await page.route(/\/alarms\/0/, (route) => route.fulfill({ status: 409, json: { puts: ++puts } }));
	await startWith(page, { alarms: alarmsState([alarm(1)]) });
	await page.goto("/", { waitUntil: "networkidle" });
	await expect(shown(page, "paywall")).toBeVisible();
	expect(puts).toBeLessThan(10);
});

test("at 375 by 667 a failure shows, a double tap buys once, and a subscriber moves to Lifetime", async ({ page }) => {
	await page.setViewportSize({ width: 375, height: 667 });
	await startWith(page, { services: { purchase: "failed" } });
	await page.goto("/app/pro");
	await tap(page, "plan-yearly");
	await expectTexts(page, { "paywall-outcome": /failed/ });
	await expect(shown(page, "paywall-outcome")).toBeInViewport({ ratio: 1 });
	await page.evaluate(() => localStorage.removeItem("lira:local-services"));
	await shown(page, "plan-monthly").dblclick({ delay: 60 });
	await expectTexts(page, { "paywall-outcome": "You have Pro now." });
	await tap(page, "plan-lifetime");
	await expectSaved(page, "entitlement", { plan: "lifetime" });
});
