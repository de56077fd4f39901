import { createHash } from "node:crypto";
import { expect, open, sending, test } from "./support/fixtures";
import { expectAmounts, expectStatus, waitUntilKeptForOffline } from "./support/steps";

test.use({ serviceWorkers: "allow" });

test("any link reopens with the server gone, with its fonts and icons", async ({ page, context, market }) => {
	await open(page, "/");
	await waitUntilKeptForOffline(page);
	await market.stop();
	// Only the service worker may supply the files.
	await (await context.newCDPSession(page)).send("Network.clearBrowserCache");

	await page.goto("/app/converter?from=EUR&to=TRY&amount=100");
	await expectAmounts(page, "100", "4,400.00");
	await expectStatus(page, "Offline");
	const loadedFonts = () =>
		page.evaluate(() =>
			[...document.fonts]
				.filter(({ status }) => status === "loaded")
				.map(({ family }) => family)
				.sort(),
		);
	await expect.poll(loadedFonts).toEqual(["NunitoSans_400Regular", "NunitoSans_700Bold", "ionicons"]);
	await page.goto("/app/markets");
	await expect(page.getByTestId("row-USD")).toContainText("₺39.9500₺40.0000");
});

test("it never answers an API call", async ({ page, market }) => {
	await open(page, "/");
	await waitUntilKeptForOffline(page);
	const call = (path) =>
		page.evaluate(
			(url) =>
				fetch(url).then(
					({ status }) => status,
					() => "failed",
				),
			path,
		);
	expect([await call("/quotes"), await call("/health")]).toEqual([200, 200]);
	await market.stop();
	expect([await call("/quotes"), await call("/health")]).toEqual(["failed", "failed"]);
	await expect(page.goto("/quotes")).rejects.toThrow("ERR_CONNECTION_REFUSED");
});

test("it picks up a new release", async ({ page, market, standIn }) => {
	await open(page, standIn.url);
	await waitUntilKeptForOffline(page);

	// A release differs in its page, and so in the page's hash in the worker.
	const [index, worker] = await Promise.all(
		["/index.html", "/sw.js"].map(async (path) => (await fetch(market.url + path)).text()),
	);
	const hashOf = (text) => createHash("md5").update(text).digest("hex");
	const newIndex = index.replace("<head>", '<head><meta name="release" content="next">');
	const release = {
		"/index.html": sending(newIndex, 200, { "content-type": "text/html" }),
		"/sw.js": sending(worker.replace(hashOf(index), hashOf(newIndex)), 200, { "content-type": "text/javascript" }),
	};
	standIn.handler = (request, response) => (release[request.url.split("?")[0]] ?? standIn.passOn)(request, response);

	const next = page.locator("meta[name=release]");
	await expect(async () => {
		await open(page, standIn.url);
		expect(await next.count()).toBe(1);
	}).toPass({ timeout: 60_000, intervals: [2000] });
	await standIn.close();
	await page.reload();
	await expect(page.getByTestId("row-USD")).toContainText("₺39.9500₺40.0000");
	await expect(next).toHaveCount(1);
});
