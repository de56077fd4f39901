import { expect, open, test } from "./support/fixtures";
import {
	expectCause,
	expectSaved,
	expectStatus,
	HOUR,
	leaveAndReturn,
	MINUTE,
	passTime,
	SECOND,
	setInFront,
} from "./support/steps";

/** Counts calls as the page starts them, so that a call that wasn't made needs no waiting for. */
const countCalls = async (page) => {
	await page.addInitScript(() => {
		const { open: openCall } = XMLHttpRequest.prototype;
		window.callsForPrices = 0;
		XMLHttpRequest.prototype.open = function (...call) {
			if (call[1].includes("/quotes")) window.callsForPrices++;
			openCall.apply(this, call);
		};
	});
	return () => page.evaluate(() => window.callsForPrices);
};

/** Opens Markets with the phone's clock held, and the poll's minute just begun. */
const openHeld = async (page, url) => {
	await page.clock.install();
	await open(page, url);
	await setInFront(page, false);
	await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30 * SECOND);
	await setInFront(page, true);
};

const settle = (page) =>
	expect(async () => {
		await page.clock.runFor(100);
		expect(await page.getByTestId("status").textContent()).toBe("Live");
	}).toPass({ intervals: [50], timeout: 15_000 });

test("it polls every 60 s in front, never behind, and at once when it comes back", async ({ page }) => {
	const calls = await countCalls(page);
	await openHeld(page, "/");
	const began = await page.evaluate(() => Date.now());
	await settle(page);
	const before = await calls();
	await page.clock.pauseAt(began + 59 * SECOND);
	expect(await calls()).toBe(before);
	await page.clock.runFor(SECOND);
	await expect.poll(calls).toBe(before + 1);
	await settle(page);

	await setInFront(page, false);
	await page.clock.runFor(90 * SECOND);
	expect(await calls()).toBe(before + 1);
	await setInFront(page, true);
	await expect.poll(calls).toBe(before + 2);
});

test("calls never overlap", async ({ page, standIn }) => {
	const calls = await countCalls(page);
	await openHeld(page, standIn.url);
	await settle(page);
	const before = await calls();
	const held = new Promise((resolve) => (standIn.quotes = (...exchange) => resolve(exchange)));
	await page.getByTestId("refresh").click({ clickCount: 3 });
	standIn.passOn(...(await held));
	await settle(page);
	expect(await calls()).toBe(before + 1);
});

test("a call from before the app was left is given up for a new one", async ({ page, standIn }) => {
	await openHeld(page, standIn.url);
	await settle(page);
	const hung = new Promise((resolve) => (standIn.quotes = (_request, response) => resolve(response)));
	await page.getByTestId("refresh").click();
	const response = await hung;
	standIn.quotes = standIn.passOn;
	await leaveAndReturn(page);
	await settle(page);
	await expect.poll(() => response.closed).toBe(true);
});

test("it refreshes at once when the network returns", async ({ page, context, market }) => {
	await openHeld(page, "/");
	await settle(page);
	await context.setOffline(true);
	await expectStatus(page, "Offline");
	await market.setPrices({ USD: [40.9, 41, 39.8] });
	await context.setOffline(false);
	await settle(page);
	await expect(page.getByTestId("row-USD")).toContainText("41.00");
	await expect(page.getByTestId("age-banner")).toBeHidden();
});

test("a cold start shows the saved prices without waiting, and isn't live before a call succeeds", async ({
	page,
	standIn,
}) => {
	await open(page, standIn.url);
	await page.addInitScript(() => {
		new MutationObserver(() => {
			window.wasEmpty ||= /No prices yet|Getting new prices|USD · No price/.test(document.body?.textContent);
		}).observe(document, { subtree: true, childList: true });
	});
	const held = new Promise((resolve) => (standIn.quotes = (...exchange) => resolve(exchange)));
	await page.reload();
	await expect(page.getByTestId("row-USD")).toContainText("₺39.9500₺40.0000");
	await expectStatus(page, "Refreshing");
	expect(await page.evaluate(() => window.wasEmpty)).toBe(false);
	standIn.passOn(...(await held));
	await expectStatus(page, "Live");
});

test("a first launch with no network shows Retry, and fills by itself when the network comes", async ({
	page,
	context,
	standIn,
}) => {
	standIn.quotes = (_request, response) => response.destroy();
	await page.goto(standIn.url);
	await expectStatus(page, "Offline");
	await page.evaluate(() => document.fonts.ready);
	await context.setOffline(true);
	const empty = page.getByTestId("no-prices");
	await expect(empty).toContainText(/No prices yet.*no internet connection/);
	await empty.getByRole("button", { name: "Retry" }).click();
	await expectStatus(page, "Offline");
	standIn.quotes = standIn.passOn;
	await context.setOffline(false);
	await expect(page.getByTestId("row-USD")).toContainText("₺39.9500₺40.0000");
	await expectStatus(page, "Live");
});

test("the banner counts on, insists past a day, covers nothing and is heard once", async ({
	page,
	context,
	market,
}) => {
	await page.clock.install();
	await open(page, "/");
	// The ticker comes with the code of the other screens.
	await expect(page.getByTestId("ticker")).toBeVisible();
	await context.setOffline(true);
	const banner = page.getByTestId("age-banner");
	const announcement = page.getByTestId("age-announcement");
	await expectCause(page, /no internet connection.*less than a minute ago \(6 Jan 2027 10:30:\d\d\).*Retry/);
	const heard = await announcement.textContent();
	expect(heard).toContain("Offline: no internet connection");

	await passTime(page, market, 2 * HOUR + MINUTE);
	await expect(banner).toContainText("2 hours ago");
	await expect(banner).not.toContainText("over a day");
	const [box, firstRow] = [await banner.boundingBox(), await page.getByTestId("row-USD").boundingBox()];
	expect(box.y + box.height).toBeLessThanOrEqual(firstRow.y);

	await page.getByTestId("tab-converter").click();
	await passTime(page, market, 23 * HOUR);
	await expect(page.getByTestId("status-age")).toHaveText("25 hours ago");
	await expectCause(page, /25 hours ago.*over a day old/);
	await page.getByTestId("converter-mode-multi").click();
	await expect(banner).toBeInViewport();
	await expect(announcement).toHaveText(heard);
});

test("prices over a day old say so at once, while the first call still hangs", async ({ page }) => {
	await open(page, "/");
	await expectSaved(page, "snapshot", { saved: { quotes: expect.any(Array) } });
	await page.route("**/quotes*", () => undefined);
	await page.clock.install({ time: Date.now() + 49 * HOUR });
	await page.reload();
	await expect(page.getByTestId("age-banner")).toContainText("2 days ago");
	await expectCause(page, /Getting new prices.*2 days ago.*over a day old/);
});
