import { readFileSync } from "node:fs";
import { alarm, alarmsState, holding, LIFETIME, several, startWith } from "./support/data";
import { expect, open, shown, test } from "./support/fixtures";
import { expectTexts, stored, tap } from "./support/steps";

const download = async (page, testID) => {
	const [file] = await Promise.all([page.waitForEvent("download"), tap(page, testID)]);
	return readFileSync(await file.path());
};
const pick = async (page, buffer) => {
	const [chooser] = await Promise.all([page.waitForEvent("filechooser"), shown(page, "backup-restore").press("Enter")]);
	await chooser.setFiles({ name: "backup.json", mimeType: "application/json", buffer });
};

test("a Pro phone's backup restores on a new free one, whose alarms are registered again", async ({ page, market }) => {
	await startWith(page, {
		services: { entitlement: LIFETIME },
		entitlement: LIFETIME,
		holdings: { items: several(12, holding) },
		alarms: alarmsState(several(6, alarm)),
	});
	await open(page, "/app/assets");
	await shown(page, "backup-note").getByText("never been backed up").click();
	const file = await download(page, "backup-save");
	await tap(page, "back");
	await expectTexts(page, { "assets-total": "257,400.00" });
	await expect(shown(page, "backup-note")).toBeHidden();

	await page.goto("/health");
	await page.evaluate(() => localStorage.clear());
	await page.goto("/app/settings");
	for (const [bad, cause] of [
		[file.subarray(0, 300), /cut short/],
		[Buffer.from("a;b"), /isn't a Lira Tracker backup/],
		[Buffer.alloc(11_000_000), /over 10 MB/],
	]) {
		await pick(page, bad);
		await expectTexts(page, { "backup-problem": cause });
	}
	await pick(page, file);
	await expectTexts(page, { "backup-holdings": "12 (12 new)", "backup-alarms": "6 (6 new)" });
	await tap(page, "backup-confirm");
	await expectTexts(page, { "alarms-over-limit": /Without Pro only 5.*Above: ₺56/ });

	const headers = { "x-install-id": (await stored(page, "device")).installId };
	const onServer = async () =>
		(await (await fetch(`${market.url}/alarms`, { headers })).json()).map(({ enabled }) => enabled);
	await expect.poll(onServer).toEqual([true, true, true, true, true, false]);
	expect((await stored(page, "holdings")).items).toEqual(several(12, holding));
	await tap(page, "undo");
	await expect.poll(onServer).toEqual([]);
	expect((await stored(page, "holdings")).items).toEqual([]);
});

test("holdings export as CSV, in which a note stays text", async ({ page }) => {
	await startWith(page, { holdings: { items: [holding(10, { unitCostTry: "3000.5", note: "=1+1" })] } });
	await open(page, "/app/assets");
	expect(String(await download(page, "assets-csv"))).toContain(`"Gram Gold";10;"g";3000,5;33000;2995;;"'=1+1"\r\n`);
});
