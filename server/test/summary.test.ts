import { DAY, HOUR, MINUTE, SECOND, toIso } from "@lira/core";
import { describe, expect, test } from "vitest";
import { dueSummary } from "../src/alarms/summary";
import { deviceOf, runMarket } from "./support/device";
import { sending } from "./support/feedServer";
import { NOON, SOON } from "./support/harness";

const istanbul = (time) => Date.parse(`${time}+03:00`);
const slotsOf = async (phone) => (await phone.messages()).map(({ slot }) => Date.parse(slot));

const subscribed = async (market) => {
	const phone = deviceOf(market);
	await phone.setSummary(true);
	return phone;
};

describe("the summary", () => {
	test("is due at 09:00, 12:00 and 18:00 in Istanbul, from Monday to Friday", () => {
		const monday = istanbul("2027-01-04T00:00");
		const begins = [];
		for (let at = monday; at < monday + 7 * DAY; at += MINUTE)
			if (dueSummary(at) && !dueSummary(at - 1)) begins.push(at);
		expect(begins).toEqual(
			["04", "05", "06", "07", "08"].flatMap((day) =>
				["09", "12", "18"].map((hour) => istanbul(`2027-01-${day}T${hour}:00`)),
			),
		);
	});

	test("brings four prices to each device that had it on, until that device acknowledges it", async () => {
		const market = await runMarket({ at: NOON - SECOND });
		const [phone, second, quitter, late] = [
			await subscribed(market),
			await subscribed(market),
			await subscribed(market),
			deviceOf(market),
		];
		await quitter.setSummary(false);
		expect(await phone.messages()).toEqual([]);

		market.clock.at = NOON;
		await expect.poll(() => slotsOf(phone), SOON).toEqual([NOON]);
		const [summary] = await phone.messages();
		expect(summary).toMatchObject({
			kind: "summary",
			stale: false,
			sample: false,
			quotes: [
				{ code: "USD", sell: 40, prevClose: 39.8 },
				{ code: "EUR", sell: 44 },
				{ code: "GRA", sell: 3310 },
				{ code: "BTC", sell: 4_000_000 },
			],
		});

		market.clock.at += MINUTE;
		await Promise.all([phone.acknowledge(summary), second.setSummary(true), late.setSummary(true)]);
		expect(await Promise.all([phone, second, quitter, late].map(slotsOf))).toEqual([[], [NOON], [], []]);
	});

	test("is dropped at the next slot, and Friday's last never arrives on Saturday", async () => {
		const [noon, evening] = [istanbul("2027-01-08T12:00"), istanbul("2027-01-08T18:00")];
		const market = await runMarket({ at: noon - SECOND });
		const phone = await subscribed(market);
		for (const slot of [noon, evening]) {
			market.clock.at = slot;
			await expect.poll(() => slotsOf(phone), SOON).toEqual([slot]);
		}
		market.clock.at = istanbul("2027-01-08T23:59:59");
		expect(await slotsOf(phone)).toEqual([evening]);
		market.clock.at += SECOND;
		expect(await slotsOf(phone)).toEqual([]);
		await market.moveTo(noon + DAY);
		expect(await slotsOf(phone)).toEqual([]);
	});

	test("is caught up after a short outage, with new prices, and is not sent again after a restart", async () => {
		const before = await runMarket({ at: NOON - HOUR });
		const [{ installId }, { installId: idle }] = [await subscribed(before), await subscribed(before)];
		await before.stop();

		const back = await runMarket({ database: before.database, at: NOON + 10 * MINUTE, prices: { USD: [40.9, 41] } });
		await expect.poll(() => slotsOf(deviceOf(back, installId)), SOON).toEqual([NOON]);
		const [summary] = await deviceOf(back, installId).messages();
		expect(summary.quotes[0]).toMatchObject({ code: "USD", sell: 41 });
		await deviceOf(back, installId).acknowledge(summary);
		await back.stop();

		const again = await runMarket({ database: before.database, at: NOON + 20 * MINUTE });
		await again.moveTo(NOON + 21 * MINUTE);
		expect([await deviceOf(again, installId).messages(), await deviceOf(again, idle).messages()]).toEqual([
			[],
			[summary],
		]);
	});

	test("says that its prices are old when the feed is down", async () => {
		const market = await runMarket({ at: NOON - 5 * MINUTE });
		const phone = await subscribed(market);
		market.feed.handler = sending("", 500);
		await expect.poll(() => market.get("/health"), SOON).toMatchObject({ feeds: [{ ok: false }] });
		market.clock.at = NOON;
		await expect.poll(phone.messages, SOON).toMatchObject([{ stale: true }]);
		expect((await phone.messages())[0].quotes[0].updatedAt).toBe(toIso(NOON - 5 * MINUTE));
	});
});
