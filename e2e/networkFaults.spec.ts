import { expect, open, PRICES, sending, snapshotOf, START, test } from "./support/fixtures";
import { expectCause, expectStatus, HOUR, MINUTE, SECOND, stored } from "./support/steps";

const DEARER = { ...PRICES, USD: [41.9, 42, 39.8] };

/** Answers as a server would at the time `at`. */
const replyAt = (at, body, status = 200, headers = {}) =>
	sending(body, status, { date: new Date(at).toUTCString(), ...headers });

const savedPrices = async (page) => (await stored(page, "snapshot")).saved;

/** Opens Markets, does `cause` and a refresh, and expects the status and the banner with the saved prices as they were. */
const expectFault = async (page, url, cause, status, banner) => {
	await open(page, url);
	const before = await savedPrices(page);
	expect(before.quotes).toHaveLength(6);
	await cause();
	await expectStatus(page, status);
	await expect(page.getByTestId("age-banner")).toBeVisible();
	await expectCause(page, banner);
	await expect(page.getByTestId("row-USD")).toContainText("₺39.9500₺40.0000");
	expect(await savedPrices(page)).toEqual(before);
};

const BAD_REPLIES = {
	"a 404": [(now) => replyAt(now, { message: "Not found" }, 404), "The server has a problem"],
	"a 500 that carries prices": [(now) => replyAt(now, snapshotOf(DEARER, now), 500), "The server has a problem"],
	"a Wi-Fi login page": [
		(now) => replyAt(now, "<html>Sign in</html>", 200, { "content-type": "text/html" }),
		"need a sign-in?",
	],
	"half a JSON body": [(now) => replyAt(now, JSON.stringify(snapshotOf(DEARER, now)).slice(0, 300)), "held no prices"],
	"a snapshot with no quotes": [(now) => replyAt(now, snapshotOf({}, now)), "held no prices"],
	"a cached reply older than the saved one": [
		(now) => replyAt(now - HOUR, snapshotOf(DEARER, now - HOUR)),
		"an old copy",
	],
};

for (const [fault, [handlerAt, banner]] of Object.entries(BAD_REPLIES)) {
	test(`${fault} is stale, and leaves the saved prices`, async ({ page, market, standIn }) => {
		const cause = () => {
			standIn.quotes = handlerAt(market.now());
			return page.getByTestId("refresh").click();
		};
		await expectFault(page, standIn.url, cause, "Stale", banner);
		standIn.quotes = standIn.passOn;
		await page.getByRole("button", { name: "Retry" }).click();
		await expectStatus(page, "Live");
		await expect(page.getByTestId("age-banner")).toBeHidden();
	});
}

test("no network is offline, and leaves the saved prices", async ({ page, context }) => {
	await expectFault(page, "/", () => context.setOffline(true), "Offline", "no internet connection");
});

test("a refused connection is offline, and leaves the saved prices", async ({ page, market }) => {
	const cause = async () => {
		await market.stop();
		await page.getByTestId("refresh").click();
	};
	await expectFault(page, "/", cause, "Offline", "can't be reached");
});

const HUNG_REPLIES = { starts: () => undefined, ends: (response) => response.writeHead(200).write('{"quotes":[') };

for (const [never, begin] of Object.entries(HUNG_REPLIES)) {
	test(`a reply that never ${never} is given up at 10 s, and the next poll runs`, async ({ page, standIn }) => {
		await page.clock.install();
		const cause = async () => {
			const asked = new Promise((resolve) => (standIn.quotes = (_request, response) => resolve(begin(response))));
			await page.getByTestId("refresh").click();
			await asked;
			await expectStatus(page, "Refreshing");
			await page.clock.fastForward(10 * SECOND);
		};
		await expectFault(page, standIn.url, cause, "Offline", "doesn't answer");
		standIn.quotes = standIn.passOn;
		await page.clock.fastForward(MINUTE);
		await expectStatus(page, "Live");
	});
}

test("a missing or malformed quote keeps its last price and its own age, and unknown things are ignored", async ({
	page,
	standIn,
}) => {
	await open(page, standIn.url);
	const later = START + 31 * MINUTE;
	const prices = { USD: [41.9, 42, 39.8, { volume: 7 }], EUR: ["n/a", 45], XYZ: [1, 2] };
	standIn.quotes = replyAt(later, { ...snapshotOf(prices, later), region: "TR" });
	await page.getByTestId("refresh").click();
	await expect(page.getByTestId("row-USD")).toContainText("₺41.9000₺42.0000");
	await expectStatus(page, "Live");
	await expect(page.getByTestId("row-EUR")).toContainText(/43\.9000₺44\.0000.*3[01] minutes ago/);
	await page.getByTestId("chip-gold").click();
	await expect(page.getByTestId("row-GRA")).toContainText(/3,310\.00.*3[01] minutes ago/);
});

test("sample and real quotes are never merged", async ({ page, market, standIn }) => {
	await open(page, standIn.url);
	standIn.quotes = replyAt(market.now(), { ...snapshotOf({ GBP: [50, 51] }, market.now()), sample: true });
	await page.getByTestId("refresh").click();
	await expectStatus(page, "Live · sample");
	await expect(page.getByTestId("row-USD")).toContainText("No price");

	standIn.quotes = standIn.passOn;
	await page.getByTestId("refresh").click();
	await expectStatus(page, "Live");
	await expect(page.getByTestId("row-GBP")).toContainText("No price");
});

test("a cache that replays one reply can't keep it live", async ({ page, standIn }) => {
	standIn.quotes = replyAt(START, snapshotOf(PRICES, START));
	await page.clock.install({ time: START });
	await open(page, standIn.url);
	await page.clock.fastForward(10 * MINUTE);
	await expectStatus(page, "Stale");
	await expect(page.getByTestId("age-banner")).toContainText("10 minutes ago");
	await page.reload();
	await expectStatus(page, "Stale");
});

test("a cache that owns up to a reply's Age can't make it live on a first launch", async ({ page, standIn }) => {
	standIn.quotes = replyAt(START, snapshotOf(PRICES, START), 200, { age: "7200" });
	await page.clock.install({ time: START });
	await page.goto(standIn.url);
	await expectStatus(page, "Stale");
	await expect(page.getByTestId("age-banner")).toContainText("2 hours ago");
});

test("a reply that the browser was told to keep doesn't hide newer prices", async ({ page, market, standIn }) => {
	standIn.quotes = replyAt(START, snapshotOf(PRICES, START), 200, { "cache-control": "max-age=86400" });
	await page.clock.install({ time: START });
	await open(page, standIn.url);
	standIn.quotes = standIn.passOn;
	market.setTime(START + 5 * MINUTE);
	await market.setPrices({ USD: DEARER.USD });
	await page.clock.fastForward(5 * MINUTE);
	await expect(page.getByTestId("row-USD")).toContainText("42.00");
	await expectStatus(page, "Live");
});

test("a server restarted with its feed down serves its last prices with their true age", async ({ page, market }) => {
	await market.stop();
	await market.feed.close();
	market.setTime(market.now() + 2 * HOUR + MINUTE);
	await market.start();
	await page.goto("/");
	await expectStatus(page, "Stale");
	await expect(page.getByTestId("row-USD")).toContainText("₺39.9500₺40.0000");
	await expectCause(page, /no newer prices.*2 hours ago \(6 Jan 2027 10:30/);
});
