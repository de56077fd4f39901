// Stand-ins for the native modules, which no test here can run.
import { jest } from "@jest/globals";

jest.mock("@react-native-async-storage/async-storage", () =>
	jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
	"react-native-safe-area-context",
	() => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ getRandomBytes: jest.requireActual("node:crypto").randomBytes }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-US" }] }));
jest.mock("expo-haptics", () => ({
	impactAsync: jest.fn(async () => undefined),
	ImpactFeedbackStyle: { Light: "light" },
}));
jest.mock("expo-network", () => ({
	getNetworkStateAsync: async () => ({ isConnected: true }),
	addNetworkStateListener: () => ({ remove: () => undefined }),
}));
jest.mock("expo-constants", () => ({
	__esModule: true,
	...jest.requireActual("expo-constants"),
	default: {
		executionEnvironment: "bare",
		expoConfig: { version: "0.0.0", scheme: "liratracker", hostUri: "127.0.0.1:8081" },
	},
}));
jest.mock("expo-notifications", () => ({
	AndroidImportance: { HIGH: 6 },
	setNotificationHandler: jest.fn(),
	setNotificationChannelAsync: jest.fn(async () => null),
	requestPermissionsAsync: jest.fn(async () => ({ granted: true, status: "granted" })),
	getPermissionsAsync: jest.fn(async () => ({ granted: false, status: "undetermined" })),
	scheduleNotificationAsync: jest.fn(async () => "id"),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn(async () => false) }));
jest.mock("expo-background-task", () => ({
	BackgroundTaskResult: { Success: 1, Failed: 2 },
	registerTaskAsync: jest.fn(async () => undefined),
	unregisterTaskAsync: jest.fn(async () => undefined),
}));
jest.mock("@react-native-community/datetimepicker", () => ({ __esModule: true, default: "DateTimePicker" }));

// Nothing is laid out here, so lists are given a phone's size.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
	const measuring = (height) => () => ({ x: 0, y: 0, width: 390, height });
	return {
		...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
		measureParentSize: measuring(800),
		measureFirstChildLayout: measuring(800),
		measureItemLayout: measuring(66),
	};
});
