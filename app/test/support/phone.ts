import { setTimeout as sleep } from "node:timers/promises";
import { afterEach, expect, jest } from "@jest/globals";
import { START } from "../../../e2e/support/storedData";
import { frameOf, layOut } from "./layout";
import { installNativeModules } from "./nativeModules";
import { startServer } from "./server";
import { until } from "./until";

const KEY_NAMES = { ".": "point", "+": "plus", "*": "times", "=": "equals", C: "clear", "<": "back" };
/** Less than a call may take. */
const STEP = 9000;
const cleanups = [];

afterEach(() => {
	for (const cleanup of cleanups.splice(0).reverse()) cleanup();
	jest.useRealTimers();
});

/** A clock that runs by itself and can be moved on. Starting it drops every timer. */
const startClock = (now) =>
	jest.useFakeTimers({ now, advanceTimers: true, doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });

const hostOf = (component) => component.find(({ type }) => typeof type === "string");

const textOf = (node) =>
	typeof node === "string" ? node.replaceAll("\u00a0", " ") : node.children.map(textOf).join("");

/** A phone: what its system holds, which outlasts the app, and what a user does with it. */
class Phone {
	locale = "en-US";
	window = { width: 360, height: 640, scale: 3, fontScale: 1 };
	online = true;
	storage = new Map();
	isFull = false;
	/** May wait, or throw. */
	beforeRead = async (_key) => undefined;
	clipboard = "";
	permission = "undetermined";
	permissionAnswer = "granted";
	notifications = [];
	lastResponse = null;
	tasks = new Map();
	shared = [];
	/** The app's files: their text by URI. */
	files = new Map();
	/** What the share sheet was given, as `{name, text, mimeType, UTI}`. */
	sharedFiles = [];
	/** What the user chooses in the document picker, as `{name, text, mimeType}`. Null cancels. */
	pickedFile = null;
	haptics = [];
	spoken = [];
	scrolls = [];
	calls = [];
	openCalls = new Set();
	view = null;

	/** Starts the app's process with no screen, as the system does for a background task. Gives its root component. */
	startProcess() {
		this.kill();
		jest.resetModules();
		this.modules = installNativeModules(this);
		const now = Date.now();
		// Loading the library sets the fake timers up again, with other options.
		this.library = require("@testing-library/react-native/pure");
		startClock(now);
		const {
			AccessibilityInfo,
			AppRegistry,
			AppState,
			Dimensions,
			Linking,
			ScrollView,
			TextInput,
			View,
		} = require("react-native");
		this.os = require("react-native").Platform.OS;
		Dimensions.set({ window: this.window, screen: this.window });
		AppState.currentState = "active";
		Linking.getInitialURL.mockResolvedValue(this.link ?? null);
		AccessibilityInfo.announceForAccessibility.mockImplementation((text) => this.spoken.push(text));
		this.measureWithYoga(View, TextInput, ScrollView);

		const register = jest.spyOn(AppRegistry, "registerComponent");
		require("../../index");
		return register.mock.lastCall[1]();
	}

	/** Lets the app's code measure its views. Nothing scrolls here, so a request to scroll is only noted. */
	measureWithYoga(View, TextInput, ScrollView) {
		const phone = this;
		for (const { prototype } of [View, TextInput, ScrollView])
			prototype.getBoundingClientRect = function () {
				const component = phone.view?.UNSAFE_root.findAll(({ instance }) => instance === this)[0];
				const box = component && phone.layout().find(({ element }) => element === hostOf(component));
				return box?.frame ?? { left: 0, top: 0, right: 0, bottom: 0, width: 0, height: 0 };
			};
		Object.assign(ScrollView.prototype, {
			scrollTop: 0,
			scrollLeft: 0,
			getNativeScrollRef() {
				return this;
			},
			scrollTo: (offset) => phone.scrolls.push(offset),
		});
	}

	/** Starts the app afresh, perhaps by a link such as `app/gold`. `wrap` may put a component around it. */
	async open(path = undefined, wrap = (app) => app) {
		this.link = path && `liratracker://${path}`;
		const App = this.startProcess();
		this.view = this.library.render(wrap(require("react").createElement(App)));
		// Timers and replies update the app outside any test step, as they do on a phone.
		globalThis.IS_REACT_ACT_ENVIRONMENT = false;
		await this.find("screen");
	}

	async openLive(path = undefined, wrap = undefined) {
		await this.open(path, wrap);
		await this.expectTexts({ status: /^(Live|Canlı)/ });
	}

	kill() {
		this.view?.unmount();
		this.view = null;
		for (const call of this.openCalls) call.abort();
		startClock(Date.now());
	}

	all(testID) {
		return this.view.queryAllByTestId(testID);
	}

	/** The one in front: a sheet's, if there is one. */
	find(testID) {
		return until(() => this.view.getAllByTestId(testID).at(-1));
	}

	findText(text) {
		return until(() => this.view.getAllByText(text).at(-1));
	}

	async tap(...testIDs) {
		for (const testID of testIDs) this.library.fireEvent.press(await this.find(testID));
	}

	async tapLabel(label) {
		this.library.fireEvent.press(await until(() => this.view.getAllByLabelText(label).at(-1)));
	}

	async type(fields) {
		for (const [testID, text] of Object.entries(fields))
			this.library.fireEvent.changeText(await this.find(testID), text);
	}

	/** Picks a unit in the sheet that is open. */
	async pick(code) {
		await this.type({ "picker-search": code });
		await this.tap(`pick-${code}`);
	}

	async star(code) {
		await this.type({ "market-search": code });
		await this.tap(`star-${code}`);
	}

	/** Saves an alarm on the dollar, from the Alarms list. */
	async addAlarm(level) {
		await this.tap("alarms-new");
		await this.type({ "alarm-level": level });
		await this.tap("alarm-save");
		await this.find("alarms-counter");
	}

	/** Lets go of a dragged row. The drag itself runs on the UI thread, which isn't here. */
	async drop(fromIndex, toIndex) {
		const [list] = await until(() => this.view.UNSAFE_getAllByProps({ overDrag: "vertical" }));
		const data = list.props.data.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, list.props.data[fromIndex]);
		this.library.act(() => list.props.onDragEnd({ data, fromIndex, toIndex }));
	}

	/** Puts fingers down on keys, or lifts them. Android sends every finger's events to the view under the first. */
	async touch(event, fingers) {
		const layout = this.layout();
		const changedTouches = [];
		for (const [identifier, key] of Object.entries(fingers)) {
			const element = await this.find(`key-${KEY_NAMES[key] ?? key}`);
			const { left, top, width, height } = frameOf(layout, element);
			if (identifier === "0" || this.os === "ios") this.touched = element;
			changedTouches.push({ identifier: Number(identifier), pageX: left + width / 2, pageY: top + height / 2 });
		}
		this.library.fireEvent(this.touched, event, { nativeEvent: { changedTouches }, preventDefault: () => undefined });
	}

	/** `C` clears, and `<` is backspace. */
	async tapKeys(keys) {
		for (const key of keys) for (const event of ["touchStart", "touchEnd"]) await this.touch(event, { 0: key });
	}

	expectTexts(texts) {
		return until(() => {
			for (const [testID, wanted] of Object.entries(texts))
				expect({ [testID]: textOf(this.view.getAllByTestId(testID).at(-1)) }).toEqual({
					[testID]: wanted instanceof RegExp ? expect.stringMatching(wanted) : wanted,
				});
		});
	}

	stored(key) {
		return JSON.parse(this.storage.get(`lira:${key}`) ?? "{}").data;
	}

	expectSaved(key, fields) {
		return until(() => expect(this.stored(key)).toMatchObject(fields));
	}

	setOnline(online) {
		this.online = online;
		this.modules.ExpoNetwork.emit("onNetworkStateChanged", { isConnected: online });
	}

	setWindow(changes) {
		this.window = { ...this.window, ...changes };
		this.library.act(() => require("react-native").Dimensions.set({ window: this.window, screen: this.window }));
	}

	layout() {
		return layOut(this.view.UNSAFE_root, this.window);
	}

	/** Moves the server's clock and the phone's on together. The app's timers run for the last minute of it. */
	async passTime(span) {
		await this.server.setTime(this.server.now() + span);
		const lived = Math.min(span, 60_000);
		jest.setSystemTime(Date.now() + span - lived);
		for (let passed = 0; passed < lived; passed += STEP) {
			jest.advanceTimersByTime(Math.min(STEP, lived - passed));
			await this.settle();
		}
	}

	/** Waits until the app has no call under way. */
	async settle() {
		do await sleep(60);
		while (this.openCalls.size > 0);
	}

	/** Gives what the task answered. */
	runBackgroundTask() {
		const [taskName] = this.tasks.keys();
		const { ExpoTaskManager } = this.modules;
		return new Promise((resolve) => {
			this.onTaskFinished = resolve;
			ExpoTaskManager.emit(ExpoTaskManager.EVENT_NAME, { data: null, executionInfo: { eventId: "1", taskName } });
		});
	}

	/** The system keeps the tap for an app that it has to start. */
	async tapNotification(request) {
		this.lastResponse = { actionIdentifier: "expo.modules.notifications.actions.DEFAULT", notification: { request } };
		if (!this.view) return this.open();
		this.modules.ExpoNotificationsEmitter.emit("onDidReceiveNotificationResponse", this.lastResponse);
	}
}

/** A phone beside its own server. `stored` is the app's data by key, in version 1, and `system` sets the rest. */
export const newPhone = async ({ prices = undefined, feeds = undefined, stored = {}, ...system } = {}) => {
	startClock(START);
	const server = await startServer({ prices, feeds });
	process.env.EXPO_PUBLIC_SERVER_PORT = server.port;
	const phone = Object.assign(new Phone(), system, { server });
	for (const [key, data] of Object.entries(stored))
		phone.storage.set(`lira:${key}`, JSON.stringify({ version: 1, data }));
	cleanups.push(server.stop, () => phone.kill());
	return phone;
};
