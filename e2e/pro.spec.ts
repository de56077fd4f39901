import { alarm, alarmsState, askServer, LIFETIME, script, several, startWith } from "./support/data";
import { expect, shown, START, test } from "./support/fixtures";
import { expectSaved, expectTexts, HOUR, passTime, tap } from "./support/steps";

test("a cancelled or failed purchase changes nothing, and a completed one lasts", async ({ page }) => {
	await page.clock.install({ time: START });
	await page.goto("/app/pro");
	await expect(page.getByText(/It charges nothing/)).toBeVisible();
	await expect(page.getByTestId(/^plan-(?!tier)/)).toHaveText([/Monthly/, /Yearly.*₺33.33 a month/, /Lifetime/]);
	for (const [purchase, outcome, tier] of [
		["cancelled", "The purchase was cancelled. Nothing changed.", "Free"],
		["failed", "The purchase failed. Nothing changed.", "Free"],
		["purchased", "You have Pro now.", "Pro"],
	]) {
		await script(page, { purchase });
		await tap(page, "plan-monthly");
		await expectTexts(page, { "paywall-outcome": outcome, "plan-tier": tier });
	}
	await expectTexts(page, { paywall: /Monthly, until 6 Feb 2027/ });
	await expectSaved(page, "entitlement", { tier: "pro" });
	await page.goto("/app/alarms");
	await expectTexts(page, { "alarms-counter": "0 / 50 enabled" });
});

test("Settings restores a purchase, or says that there is none", async ({ page }) => {
	await page.goto("/app/settings");
	await tap(page, "settings-restore");
	await expect(page.getByText("There is no purchase to restore.")).toBeVisible();
	await script(page, { entitlement: LIFETIME });
	await tap(page, "settings-restore");
	await expect(page.getByText("Your purchase is restored.")).toBeVisible();
	await expectTexts(page, { "plan-tier": "Pro" });
});

test("when a subscription lapses, only the five oldest alarms stay on, and ads return", async ({ page, market }) => {
	const entitlement = { ...LIFETIME, plan: "monthly", expiresAt: new Date(START + HOUR).toISOString() };
	await page.clock.install({ time: START });
	await startWith(page, { entitlement, services: { entitlement }, alarms: alarmsState(several(7, alarm).reverse()) });
	await page.goto("/app/alarms");
	await expectTexts(page, { "alarms-counter": "7 / 50 enabled", "alarm-state": several(7, () => "Active") });
	await expect(page.getByTestId("ad-banner")).toBeHidden();

	await passTime(page, market, HOUR);
	await expectTexts(page, { "alarms-counter": "5 / 5 enabled", "ad-banner": /Ad placeholder/ });
	await expect
		.poll(() => askServer(market, "/alarms"))
		.toMatchObject(several(7, (number) => alarm(number, { enabled: number <= 5 })));
	await tap(page, "alarms-new");
	await expect(shown(page, "paywall")).toBeVisible();
});

test("an ad that fails or is closed early gives no break", async ({ page }) => {
	await page.goto("/app/pro");
	for (const [rewarded, outcome] of [
		["failed", "No ad available, try later."],
		["dismissed", /closed early/],
	]) {
		await script(page, { rewarded });
		await tap(page, "watch-ad");
		await expectTexts(page, { "paywall-outcome": outcome });
	}
	await tap(page, "back");
	await expect(page.getByTestId("ad-banner")).toBeVisible();
});
