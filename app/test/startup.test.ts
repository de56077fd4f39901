import { afterEach, expect, jest, test } from "@jest/globals";
import { alarm } from "../../e2e/support/storedData";
import VERSION_1 from "../../e2e/support/storedVersion1.json";
import { newPhone } from "./support/phone";
import { until } from "./support/until";

const INDICATORS = "@/screens/Indicators/IndicatorsScreen";
const GATEWAY = "@/modules/services/pushGateway";

afterEach(() => [INDICATORS, GATEWAY].forEach((path) => jest.dontMock(path)));

test("a retired favorite and an unknown language cost only themselves", async () => {
	const items = ["USD", "BGN", "GRA"].map((code, position) => ({ code, position }));
	const phone = await newPhone({
		stored: { favorites: { items }, settings: { ...VERSION_1.settings.data, language: "de" } },
	});
	await phone.openLive();
	await until(() => expect(phone.all(/^row-/).map(({ props }) => props.testID)).toEqual(["row-USD", "row-GRA"]));
	await phone.expectTexts({ "storage-notice": /favorites, settings|settings, favorites/ });
});

test("a screen that crashes offers a restart, which keeps even what could not be saved", async () => {
	jest.doMock(INDICATORS, () => ({
		IndicatorsScreen: () => {
			throw new Error("A fault in a screen");
		},
	}));
	const logged = jest.spyOn(console, "error").mockImplementation(() => undefined);
	const phone = await newPhone({ isFull: true });
	await phone.openLive();
	await phone.tap("star-EUR", "open-indicators", "crash-restart", "chip-favorites");
	await phone.expectTexts({ "row-EUR": /44\.00/, status: "Live" });
	logged.mockRestore();
});

test("a real push gateway needs only the interface: it is given the interests, and its messages show once", async () => {
	const gateway = {
		requestPermission: async () => "granted",
		getToken: async () => "token",
		subscribe: jest.fn(async () => undefined),
		onReceive: jest.fn(() => () => undefined),
	};
	jest.doMock(GATEWAY, () => ({ pushGateway: gateway }));
	const phone = await newPhone({ permission: "granted" });
	await phone.open("app/alarms");
	await phone.addAlarm("45");
	await until(() =>
		expect(gateway.subscribe.mock.calls).toEqual([["token", [expect.stringMatching(/^device-\w{32}$/)]]]),
	);

	const { id: alarmId, code, direction, level, createdAt: triggeredAt } = alarm(1);
	const message = {
		id: "m1",
		kind: "alarm",
		alarmId,
		code,
		direction,
		level,
		price: level,
		triggeredAt,
		sample: false,
	};
	for (const each of [message, message]) gateway.onReceive.mock.lastCall[0](each);
	await phone.expectTexts({ "message-alarm": /US Dollar is at or above ₺51/ });
	await phone.settle();
	expect(phone.notifications).toHaveLength(1);
});
