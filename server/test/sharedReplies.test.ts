import { expect, test } from "vitest";
import { SharedReplies } from "../src/http/sharedReplies";
import { QuoteCache } from "../src/quotes/cache";
import { runMarket } from "./support/device";
import { NOON } from "./support/harness";

test.each(["/history?code=USD&range=1D", "/rates"])(
	"%s has an ETag that holds until a poll changes it",
	async (path) => {
		const market = await runMarket();
		const first = await fetch(market.url + path);
		expect(first.headers.get("cache-control")).toContain("s-maxage");
		const again = () => fetch(market.url + path, { headers: { "if-none-match": first.headers.get("etag") } });
		expect((await again()).status).toBe(304);
		await market.moveTo(NOON + 1000, { USD: [40.45, 40.5] });
		expect(await (await again()).text()).toContain("40.5");
	},
);

test("callers share one load, a failure isn't kept, and the oldest replies make room", async () => {
	const shared = new SharedReplies(new QuoteCache(), () => NOON);
	let loads = 0;
	const load = async () => ++loads;
	await expect(shared.get("first", () => Promise.reject(new Error("away")))).rejects.toThrow("away");
	await Promise.all([1, 2, 3].map(() => shared.get("first", load)));
	await shared.get("first", load);
	expect(loads).toBe(1);
	for (let count = 0; count < 50; count++) await shared.get(String(count), async () => "x".repeat(1_000_000));
	await shared.get("first", load);
	expect(loads).toBe(2);
});
