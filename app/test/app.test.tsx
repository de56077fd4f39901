import { afterAll, beforeAll, expect, jest, test } from "@jest/globals";
import { configure, fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { registerTaskAsync } from "expo-background-task";
import { impactAsync } from "expo-haptics";
import { requestPermissionsAsync, scheduleNotificationAsync } from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";
import { App } from "../src/App";
import { defineBackgroundTask } from "../src/screens/Alarms/modules/backgroundTask";
import { useRowFacts } from "../src/screens/Markets/modules/useRowFacts";
import { startServer } from "./phone";

// Each render of a Markets row makes one call of this, which is how they are counted.
jest.mock("../src/screens/Markets/modules/useRowFacts", () => ({
	useRowFacts: jest.fn(jest.requireActual("../src/screens/Markets/modules/useRowFacts").useRowFacts),
}));

// The first test waits for the whole app to be compiled.
configure({ asyncUtilTimeout: 180_000 });
let server;

beforeAll(async () => {
	AppState.currentState = "active";
	server = await startServer();
});
afterAll(() => server.stop());

const tap = async (...testIDs) => {
	for (const testID of testIDs) fireEvent.press(await screen.findByTestId(testID));
};
const expectText = (testID, text) => waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

const openApp = async () => {
	render(<App />);
	await screen.findByTestId("refresh");
	await expectText("status", "Live");
};

test("it shows the server's prices, and converts with haptics", async () => {
	await openApp();
	expect(within(screen.getByTestId("row-USD")).getByText("39.95")).toBeTruthy();
	await tap("tab-converter", "key-1", "key-0", "key-0");
	await expectText("converter-result", "4,000.00");
	expect(impactAsync).toHaveBeenCalledTimes(3);
});

test("every other screen mounts", async () => {
	await openApp();
	await tap("star-USD", "chip-favorites");
	fireEvent.press(await screen.findByLabelText(/^US Dollar, Buy/));
	await screen.findByTestId("chart");
	await tap("back", "chip-currency", "open-indicators");
	await expectText("indicator-basket", "42.00");
	await tap("back", "open-statistics", "back", "tab-more", "more-gold");
	await expectText("gold-result", "30,341.67");
	await tap("back", "more-what-if", "back", "more-settings", "settings-pro");
	await screen.findByTestId("plan-lifetime");

	await tap("tab-assets", "assets-add");
	fireEvent.changeText(await screen.findByTestId("holding-quantity"), "10");
	await tap("holding-date");
	fireEvent(screen.UNSAFE_getByProps({ mode: "date" }), "valueChange", {}, new Date(2026, 2, 4, 23, 30));
	await tap("holding-save");
	await expectText("assets-total", "33,000.00");
	expect(screen.getByText("4 Mar 2026")).toBeTruthy();
});

test("a refresh that changes three prices renders those three rows again, and no other", async () => {
	await openApp();
	await server.setPrices({ EUR: [44.9, 45], GBP: [52, 52.2], CAD: [29, 29.1] });
	useRowFacts.mockClear();
	await tap("refresh");
	await within(screen.getByTestId("row-EUR")).findByText("45.00");
	await expectText("status", "Live");
	expect(new Set(useRowFacts.mock.calls.flat())).toEqual(new Set(["EUR", "GBP", "CAD"]));
});

test("an alarm asks for permission, and the background task shows its message as a system notification, once", async () => {
	await openApp();
	await tap("tab-alarms", "alarms-new");
	fireEvent.changeText(await screen.findByTestId("alarm-level"), "41");
	await tap("alarm-save");
	await expectText("alarm-state", "Active");
	expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
	expect(registerTaskAsync).toHaveBeenCalledWith("collect-messages", { minimumInterval: 15 });
	screen.unmount();

	await server.setPrices({ USD: [41.45, 41.5] });
	defineBackgroundTask();
	const [[, runTask]] = defineTask.mock.calls;
	await waitFor(async () => {
		expect(await runTask()).toBe(1);
		expect(scheduleNotificationAsync).toHaveBeenCalled();
	});
	await runTask();
	expect(scheduleNotificationAsync.mock.calls).toMatchObject([
		[{ content: { title: "US Dollar is at or above 41.00" } }],
	]);
});
