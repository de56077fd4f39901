import { INSTALL_ID, startWith } from "./support/data";
import { expect, open, shown, test } from "./support/fixtures";
import { addAlarm, expectSaved, expectTexts, saveHolding, star, stored, tap } from "./support/steps";

test("all the app's traffic holds nothing but the installId, alarm rows and the summary flag", async ({ page }) => {
	await startWith(page, {});
	const requests = [];
	page.on("request", (request) => requests.push(request));
	await open(page, "/");
	await star(page, ["CEYREK"]);
	await tap(page, "row-CEYREK", "range-1Y", "tab-converter", "preset-500", "tab-assets", "assets-add");
	await saveHolding(page, { quantity: "4242", cost: "3131", note: "Dowry" });
	await expectTexts(page, { "assets-total": "13,998,600.00" });
	await tap(page, "tab-more", "more-gold", "gold-add", "back", "more-what-if", "back", "more-settings");
	await tap(page, "language-tr", "theme-dark", "summary-toggle", "settings-pro", "plan-yearly", "tab-alarms");
	await addAlarm(page, "39");
	await expect(shown(page, "message-alarm")).toBeVisible();
	await tap(page, "alarm-delete");
	await expectSaved(page, "alarms", { items: [] });
	await expect.poll(async () => (await stored(page, "alarms")).queued).toEqual({});

	const calls = new Set();
	for (const request of requests.filter((each) => each.url().startsWith("http"))) {
		const { pathname, searchParams } = new URL(request.url());
		const { "x-install-id": installId, ...headers } = await request.allHeaders();
		expect(request.url() + request.postData()).not.toContain(INSTALL_ID);
		for (const name of Object.keys(headers))
			expect(name).toMatch(
				/^(accept.*|cache-control|pragma|connection|content-.*|host|if-none-match|origin|referer|sec-.*|upgrade-insecure-requests|user-agent)$/,
			);
		// A page's address may name a holding, so it must not travel with a call.
		expect(headers.referer ?? "").not.toContain("/app/");
		if (/^\/($|_expo\/|assets\/|favicon|manifest|icon-|sw\.js)/.test(pathname) && !installId) continue;
		expect(installId).toBe(INSTALL_ID);
		const fields = [...searchParams.keys(), ...Object.keys(request.postDataJSON() ?? {})].filter(
			(key) => key !== "fresh",
		);
		calls.add([request.method(), pathname.replace(/(?<=\w\/).+/, ":id"), ...fields.sort()].join(" "));
	}
	expect([...calls].sort()).toEqual([
		"DELETE /alarms/:id",
		"DELETE /messages/:id",
		"GET /device",
		"GET /history code range",
		"GET /quotes",
		"GET /rates date source",
		"PUT /alarms/:id code createdAt direction enabled id level state triggeredAt",
		"PUT /device summaryOn",
	]);
});
