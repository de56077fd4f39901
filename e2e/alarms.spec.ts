import { rmSync } from "node:fs";
import { alarm, alarmsState, askServer, LIFETIME, several, startWith } from "./support/data";
import { expect, PRICES, shown, test } from "./support/fixtures";
import {
	addAlarm,
	aged,
	expectSaved,
	expectTexts,
	HOUR,
	leaveAndReturn,
	pickUnit,
	syncNow,
	tap,
} from "./support/steps";

const WAITING = "Not yet active: waiting for the server";

const row = (page, level) => shown(page, "alarm").filter({ hasText: `: ₺${level}` });

const expectOnServer = (market, alarms) => expect.poll(() => askServer(market, "/alarms")).toMatchObject(alarms);

const openWith = async (page, alarms, more = {}) => {
	await startWith(page, { alarms: alarmsState(alarms), ...more });
	await page.goto("/app/alarms");
	await expectTexts(page, { "alarm-state": alarms.map(() => "Active") });
};

test("the editor starts on the current price, which can't be saved", async ({ page, market }) => {
	await startWith(page, {});
	await page.goto("/app/alarms/new");
	const level = shown(page, "alarm-level");
	await expect(level).toHaveValue("40");
	await expect(shown(page, "alarm-save")).toBeDisabled();
	await level.fill("0");
	await expectTexts(page, { "alarm-level-problem": "The amount must be more than 0." });
	await expect(shown(page, "alarm-save")).toBeDisabled();

	await tap(page, "alarm-instrument");
	await pickUnit(page, "ONS");
	await expect(level).toHaveValue(/^2,?501$/);
	await level.fill("2400.5");
	await tap(page, "alarm-below", "alarm-save");
	await expectTexts(page, { alarm: /Gold OunceBelow: \$2,400\.5Active/ });
	await expectOnServer(market, [{ code: "ONS", direction: "below", level: 2400.5, enabled: true }]);
});

test("leaving the editor asks only if the level was changed", async ({ page }) => {
	await page.goto("/app/alarms/new");
	await expect(shown(page, "alarm-level")).toHaveValue("40");
	await tap(page, "alarm-level", "back", "alarms-new");
	await shown(page, "alarm-level").fill("41");
	await tap(page, "back", "discard-leave");
	await expect(page.getByText("No alarms yet")).toBeVisible();
});

test("an alarm fires when the price reaches it, and again only after the toggle", async ({ page, market }) => {
	await openWith(page, [alarm(1, { level: 41 })]);
	await market.setPrices({ USD: [40.9, 41] });
	await expectOnServer(market, [{ state: "triggered" }]);
	await syncNow(page);
	await expectTexts(page, { "message-alarm": /at or above ₺41/, "alarm-state": /^Triggered/ });
	await expect(shown(page, "alarm-toggle")).not.toBeChecked();

	await market.setPrices({ USD: [39.9, 40] });
	await syncNow(page);
	await tap(page, "alarm-toggle");
	await expectTexts(page, { "alarm-state": "Active" });
	await market.setPrices({ USD: [41.9, 42] });
	await expectOnServer(market, [{ state: "triggered" }]);
	await syncNow(page);
	await expectTexts(page, { "message-alarm": [/Sell price ₺42\.00/, /Sell price ₺41\.00/] });
});

test("a message is shown once, even if its acknowledgement is lost", async ({ page, market }) => {
	await page.route("**/messages/*", (route) => route.abort());
	await openWith(page, [alarm(1)]);
	await addAlarm(page, "39");
	await shown(page, "message-alarm").getByRole("button", { name: "Close" }).click();
	await expectSaved(page, "alarms", { shownMessages: [expect.any(String)] });
	expect(await askServer(market, "/messages")).toHaveLength(1);

	await page.unroute("**/messages/*");
	await page.reload();
	await expect.poll(() => askServer(market, "/messages")).toEqual([]);
	await expect(row(page, 39)).toContainText("Triggered");
	await expect(page.getByTestId("message-alarm")).toBeHidden();
});

test("edits made offline are marked, outlast a restart, and are sent later", async ({ page, market }) => {
	await openWith(page, several(3, alarm));
	await page.route(/:\d+\/(quotes|alarms|device)/, (route) => route.abort());
	await row(page, 51).getByTestId("alarm-delete").click();
	await row(page, 52).getByTestId("alarm-toggle").click();
	await addAlarm(page, "60");
	await expectSaved(page, "alarms", { items: [{ level: 52 }, { level: 53 }, { level: 60 }] });
	await page.reload();
	await expect(row(page, 52)).toContainText("Off, but the server doesn't know yet");
	await expect(row(page, 60)).toContainText(WAITING);
	expect(await askServer(market, "/alarms")).toMatchObject(several(3, alarm));

	await page.unrouteAll();
	await syncNow(page);
	await expect(row(page, 60)).toContainText("Active");
	await expect(shown(page, "alarm")).toHaveCount(3);
	const onServer = await askServer(market, "/alarms");
	expect(Object.fromEntries(onServer.map(({ level, enabled }) => [level, enabled]))).toEqual({
		52: false,
		53: true,
		60: true,
	});
});

test("a list that was on its way neither drops a new alarm nor brings back a deleted one", async ({ page, market }) => {
	await openWith(page, [alarm(1)]);
	let release;
	const released = new Promise((resolve) => (release = resolve));
	await page.route(
		"**/device",
		async (route) => {
			await released;
			await route.fulfill({ json: { summaryOn: false, pushInterests: [], alarms: [alarm(1)], messages: [] } });
		},
		{ times: 1 },
	);
	const asked = page.waitForRequest("**/device");
	await tap(page, "tab-more", "tab-alarms");
	await asked;
	await tap(page, "alarm-delete");
	await addAlarm(page, "60");
	release();
	await expectOnServer(market, [{ level: 60 }]);
	await expectTexts(page, { alarm: [/Above: ₺60Active/] });
});

test("a server that has lost its data is sent the alarms and the summary flag again", async ({ page, market }) => {
	await openWith(page, several(2, alarm), { alarms: alarmsState(several(2, alarm), { summaryOn: true }) });
	await expectSaved(page, "alarms", { pushInterests: [expect.any(String), expect.any(String)] });
	await market.stop();
	rmSync(market.settings.DATA_DIR, { recursive: true });
	const flag = page.waitForRequest((request) => request.url().endsWith("/device") && request.method() === "PUT");
	await market.start();
	await syncNow(page);
	await expectOnServer(market, several(2, alarm));
	expect((await flag).postDataJSON()).toEqual({ summaryOn: true });
});

test("an edit that the server keeps refusing holds up neither other edits nor messages", async ({ page }) => {
	await page.route(`**/alarms/${alarm(1).id}`, (route) => route.fulfill({ status: 422, json: {} }));
	await startWith(page, { alarms: alarmsState([alarm(1), alarm(2, { level: 39 })]) });
	await page.goto("/app/alarms");
	await expectTexts(page, { "message-alarm": /at or above ₺39/ });
	await expect(row(page, 51)).toContainText(WAITING);
});

test("the server's 409 opens the Paywall, and leaves the alarm off", async ({ page, market }) => {
	await openWith(page, [alarm(60)], { services: { entitlement: LIFETIME } });
	// The app would otherwise learn of these, and stop at its own limit.
	await page.route("**/device", (route) => route.abort());
	for (const other of several(49, alarm)) await askServer(market, `/alarms/${other.id}`, "PUT", other);
	await tap(page, "alarms-new");
	await shown(page, "alarm-level").fill("45");
	await tap(page, "alarm-save");
	await expectTexts(page, { paywall: /Pro has up to 50 enabled alarms/ });
	await tap(page, "back");
	await expect(row(page, 45).getByTestId("alarm-state")).toHaveText("Off");
});

test("turning an alarm on counts against the limit", async ({ page }) => {
	await startWith(page, { alarms: alarmsState([alarm(9, { enabled: false }), ...several(5, alarm)]) });
	await page.goto("/app/alarms");
	await row(page, 59).getByTestId("alarm-toggle").click();
	await expect(shown(page, "paywall")).toBeVisible();
	await tap(page, "back");
	await expectTexts(page, { "alarms-counter": "5 / 5 enabled" });
});

test("a denied permission shows the banner, and messages still show in the app", async ({ page }) => {
	await startWith(page, { services: { permission: "denied" } });
	await page.goto("/app/alarms");
	await expect(page.getByText("No alarms yet")).toBeVisible();
	await expect(page.getByTestId("permission-banner")).toBeHidden();
	await addAlarm(page, "41", "below");
	await expectTexts(page, { "permission-banner": /Notifications are turned off/, "message-alarm": /at or below ₺41/ });
	await tap(page, "tab-more", "more-settings");
	await expect(shown(page, "permission-banner")).toBeVisible();
});

test("the summary flag waits for the server", async ({ page }) => {
	await page.route("**/device", (route) => route.abort());
	await page.goto("/app/settings");
	await tap(page, "summary-toggle");
	await expectTexts(page, { "summary-queued": "Not yet sent to the server." });
	await page.unrouteAll();
	await syncNow(page);
	await expect(page.getByTestId("summary-queued")).toBeHidden();
});

test("an open app asks for its alarms with one conditional request, and not at all without any", async ({ page }) => {
	const replies = [];
	page.on("response", (reply) => /:\d+\/(alarms|device|messages)/.test(reply.url()) && replies.push(reply.status()));
	const poll = async () => {
		replies.length = 0;
		await Promise.all([page.waitForResponse(/quotes/), leaveAndReturn(page)]);
		await expect(page.getByTestId("status")).toHaveText("Live");
		return replies;
	};
	await page.goto("/app/alarms");
	await tap(page, "tab-markets");
	expect(await poll()).toEqual([]);
	await tap(page, "tab-alarms");
	await addAlarm(page, "60");
	await tap(page, "tab-markets");
	await expect.poll(poll).toEqual([304]);
});

test("an alarm set from Detail returns there", async ({ page }) => {
	await page.goto("/app/alarms");
	await tap(page, "tab-markets", "row-EUR", "detail-alarm");
	await shown(page, "alarm-level").fill("45");
	await tap(page, "alarm-save");
	await expectTexts(page, { "detail-sell": "44.00" });
	await tap(page, "tab-alarms");
	await expectTexts(page, { alarm: /EuroAbove: ₺45Active/ });
});

test.describe("on a frozen price", () => {
	test.use({ prices: { ...PRICES, USD: [39.95, 40, 39.8, aged(HOUR)] } });

	test("an alarm that is already true waits for a current price, and then fires", async ({ page, market }) => {
		await startWith(page, {});
		await page.goto("/app/alarms/new");
		await expect(shown(page, "alarm-level")).toHaveValue("40");
		await shown(page, "alarm-level").fill("39");
		await expectTexts(page, { "alarm-waits": /waits for one/ });
		await expect(shown(page, "alarm-hint")).toBeHidden();
		await tap(page, "alarm-save");
		await expectTexts(page, { "alarm-state": "Waiting for a current price" });
		await market.setPrices({ USD: [40.05, 40.1, 39.8] });
		await expectOnServer(market, [{ state: "triggered" }]);
	});
});
