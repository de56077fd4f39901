// Stand-ins for native modules. Each package's own JavaScript runs on top of them.
import { Buffer } from "node:buffer";
import { randomFillSync, randomUUID } from "node:crypto";
import { basename, extname } from "node:path";
import { jest } from "@jest/globals";
import { xmlHttpRequestOn } from "./networking";

const CACHE = "file:///cache/";

const fileModulesOf = (phone) => {
	const read = (uri) => {
		if (!phone.files.has(uri)) throw new Error(`${uri}: No such file or directory`);
		return phone.files.get(uri);
	};

	class FileSystemPath {
		constructor(uri) {
			this.uri = uri;
		}
		validatePath() {}
	}

	class FileSystemFile extends FileSystemPath {
		create({ overwrite = false } = {}) {
			if (phone.files.has(this.uri) && !overwrite) throw new Error("Unable to create the file: it already exists");
			phone.files.set(this.uri, "");
		}
		write(text) {
			if (phone.isFull) throw new Error("No space left on device");
			phone.files.set(this.uri, text);
		}
		async text() {
			return read(this.uri);
		}
	}

	return {
		FileSystem: { cacheDirectory: CACHE, FileSystemDirectory: FileSystemPath, FileSystemFile },
		ExpoSharing: {
			shareAsync: async (uri, options) =>
				void phone.sharedFiles.push({ ...options, name: basename(uri), text: read(uri) }),
		},
		ExpoDocumentPicker: {
			// The app gets a copy in its cache, under another name.
			getDocumentAsync: async () => {
				if (!phone.pickedFile) return { canceled: true, assets: null };
				const { name, text, mimeType } = phone.pickedFile;
				const uri = `${CACHE}DocumentPicker/${randomUUID()}${extname(name)}`;
				phone.files.set(uri, text);
				return {
					canceled: false,
					assets: [{ uri, name, mimeType, size: Buffer.byteLength(text), lastModified: Date.now() }],
				};
			},
		},
	};
};

const expoModulesOf = (phone, platform) => ({
	...fileModulesOf(phone),
	ExponentConstants: {
		executionEnvironment: "bare",
		manifest: JSON.stringify({ version: "0.0.0", scheme: "liratracker" }),
	},
	ExpoCrypto: { getRandomValues: (bytes) => randomFillSync(bytes) },
	ExpoLocalization: { getLocales: () => [{ languageTag: phone.locale }] },
	ExpoHaptics: { impactAsync: async (style) => void phone.haptics.push(style) },
	ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: phone.online }) },
	ExpoClipboard: {
		getStringAsync: async () => phone.clipboard,
		setStringAsync: async (text) => {
			phone.clipboard = text;
			return true;
		},
	},
	ExpoNotificationPermissionsModule: {
		getPermissionsAsync: async () => ({ status: phone.permission, granted: phone.permission === "granted" }),
		// The system asks once, and then repeats the answer.
		requestPermissionsAsync: async () => {
			if (phone.permission === "undetermined") phone.permission = phone.permissionAnswer;
			return { status: phone.permission, granted: phone.permission === "granted" };
		},
	},
	ExpoNotificationChannelManager: { setNotificationChannelAsync: async (id, channel) => ({ id, ...channel }) },
	ExpoNotificationChannelGroupManager: {},
	ExpoNotificationScheduler: {
		// Android hands a notification's data back as JSON text.
		scheduleNotificationAsync: async (identifier, { data, ...content }) => {
			const payload = platform === "android" ? { dataString: JSON.stringify(data) } : { data };
			if (phone.permission === "granted") phone.notifications.push({ identifier, content: { ...content, ...payload } });
			return identifier;
		},
	},
	ExpoNotificationsEmitter: {
		getLastNotificationResponse: () => phone.lastResponse,
		clearLastNotificationResponse: () => void (phone.lastResponse = null),
	},
	NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
	ExpoBackgroundTask: {
		getStatusAsync: async () => 2,
		registerTaskAsync: async (name, options) => void phone.tasks.set(name, options),
		unregisterTaskAsync: async (name) => void phone.tasks.delete(name),
	},
	ExpoTaskManager: {
		EVENT_NAME: "TaskManager.executeTask",
		isTaskRegisteredAsync: async (name) => phone.tasks.has(name),
		notifyTaskFinishedAsync: async (_name, { result }) => phone.onTaskFinished(result),
	},
});

const asyncStorageOf = (phone) => ({
	multiGet: async (keys, done) => {
		try {
			await Promise.all(keys.map((key) => phone.beforeRead(key)));
		} catch ({ message }) {
			return done([{ message }]);
		}
		done(
			undefined,
			keys.map((key) => [key, phone.storage.get(key) ?? null]),
		);
	},
	multiSet: async (pairs, done) => {
		await undefined;
		if (phone.isFull) return done([{ message: "database or disk is full" }]);
		for (const [key, text] of pairs) phone.storage.set(key, text);
		done();
	},
});

const reactNativeModulesOf = (phone) => ({
	RNCAsyncStorage: asyncStorageOf(phone),
	// A development build, which gets its code from a bundler on the server's computer.
	SourceCode: { getConstants: () => ({ scriptURL: "http://127.0.0.1:8081/app/index.bundle?dev=true" }) },
	ShareModule: {
		share: async ({ message }) => {
			phone.shared.push(message);
			return { action: "sharedAction" };
		},
	},
	ActionSheetManager: {
		showShareActionSheetWithOptions: ({ message }, _failed, done) => {
			phone.shared.push(message);
			done(true, "com.apple.UIKit.activity.Message");
		},
	},
	RNCTimePicker: {},
	RNCMaterialDatePicker: {},
	RNCMaterialTimePicker: {},
	RNCDatePicker: {
		open: (options) => new Promise((answer) => (phone.dateDialog = { options, answer })),
		dismiss: async () => false,
	},
});

/** Lists measure themselves while they render, before the layout check has a tree to lay out. */
const mockListMeasures = (phone) => {
	const path = "@shopify/flash-list/dist/recyclerview/utils/measureLayout";
	const measuring = (height) => () => ({ x: 0, y: 0, width: phone.window.width, height });
	jest.doMock(path, () => ({
		...jest.requireActual(path),
		measureParentSize: measuring(phone.window.height),
		measureFirstChildLayout: measuring(phone.window.height),
		measureItemLayout: measuring(60),
	}));
};

/** Call it after `jest.resetModules()`. It returns Expo's modules, which send the system's events. */
export const installNativeModules = (phone) => {
	globalThis.XMLHttpRequest = xmlHttpRequestOn(phone);
	Object.assign(require("react-native").NativeModules, reactNativeModulesOf(phone));
	jest.doMock(
		"react-native-safe-area-context",
		() => jest.requireActual("react-native-safe-area-context/jest/mock").default,
	);
	mockListMeasures(phone);

	const core = require("expo-modules-core");
	const modules = Object.fromEntries(
		Object.entries(expoModulesOf(phone, require("react-native").Platform.OS)).map(([name, members]) => [
			name,
			Object.assign(new core.NativeModule(), { __expo_module_name__: name }, members),
		]),
	);
	for (const lookUp of ["requireNativeModule", "requireOptionalNativeModule"]) {
		const automatic = core[lookUp];
		// jest-expo has a module that would make this look like Expo Go.
		core[lookUp] = (name) => (name === "ExpoGo" ? null : (modules[name] ?? automatic(name)));
	}
	return modules;
};
