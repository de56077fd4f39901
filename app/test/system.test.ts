// Where the app meets the phone's system: fingers, storage, notifications, pickers and a screen reader.
import { describe, expect, jest, test } from "@jest/globals";
import { alarm, alarmsState, holding, INSTALL_ID, several } from "../../e2e/support/storedData";
import { newPhone } from "./support/phone";
import { until } from "./support/until";

const TASK_SUCCEEDED = 1;

describe("the converter", () => {
	test("on a Turkish phone it starts in Turkish, and pastes from and copies to the clipboard", async () => {
		const phone = await newPhone({ locale: "tr-TR", clipboard: "1.250,50" });
		await phone.openLive("app/converter");
		await phone.tap("converter-paste");
		await phone.expectTexts({ status: "Canlı", "converter-result": "50.020,00" });
		await phone.tap("converter-copy");
		await until(() => expect(phone.clipboard).toBe("50.020,00"));
	});

	test("two thumbs that overlap lose no digit, and a finger that slides away or is taken over types nothing", async () => {
		const phone = await newPhone();
		await phone.openLive("app/converter");
		await phone.touch("touchStart", { 0: "1" });
		await phone.touch("touchStart", { 1: "9" });
		await phone.touch("touchEnd", { 0: "1" });
		await phone.touch("touchEnd", { 1: "9" });
		await phone.touch("touchStart", { 0: "7" });
		await phone.touch("touchEnd", { 0: "9" });
		await phone.touch("touchStart", { 0: "4" });
		await phone.touch("touchCancel", { 0: "4" });
		// A screen reader presses the key itself.
		await phone.tap("key-5");
		await phone.expectTexts({ "converter-amount": "195", "converter-result": "7,800.00" });
		expect(phone.haptics).toHaveLength(3);
		await until(() => expect(phone.spoken).toContain("7,800.00 Turkish Lira"));
	});

	test("Android's Back and VoiceOver's escape close a sheet, and leave its screen", async () => {
		const phone = await newPhone();
		await phone.openLive("app/converter");
		for (const event of ["requestClose", "accessibilityEscape"]) {
			await phone.tap("converter-from");
			phone.library.fireEvent(await phone.find("sheet"), event);
			expect(phone.all("sheet")).toEqual([]);
		}
		await phone.find("converter-result");
	});
});

describe("storage", () => {
	const stored = { holdings: { items: [holding(10)] } };

	test("a slow read holds nothing up, and what is added meanwhile joins what it brings", async () => {
		let release;
		const released = new Promise((resolve) => (release = resolve));
		const phone = await newPhone({ stored, beforeRead: (key) => key === "lira:holdings" && released });
		await phone.open("app/assets/edit");
		await phone.expectTexts({ "storage-notice": /Still opening your saved holdings/ });
		await phone.type({ "holding-quantity": "5" });
		await phone.tap("holding-save");
		await phone.expectTexts({ "assets-total": "16,500.00" });
		expect(phone.stored("holdings")).toEqual(stored.holdings);

		release();
		await phone.expectTexts({ "assets-total": "49,500.00" });
		await phone.expectSaved("holdings", { items: [{ quantity: "10" }, { quantity: "5" }] });
	});

	test("a failed read is reported, is never written over, and can be tried again", async () => {
		const failing = (key) => key === "lira:holdings" && Promise.reject(new Error("Row too big to fit"));
		const phone = await newPhone({ stored, beforeRead: failing });
		await phone.open("app/assets");
		await phone.expectTexts({ "storage-notice": /holdings could not be opened/ });
		await phone.tap("assets-add");
		await phone.type({ "holding-quantity": "5" });
		await phone.tap("holding-save");
		await phone.expectTexts({ "assets-total": "16,500.00" });
		expect(phone.stored("holdings")).toEqual(stored.holdings);

		phone.beforeRead = () => undefined;
		phone.library.fireEvent.press(await phone.findText("Retry"));
		await phone.expectTexts({ "assets-total": "49,500.00" });
	});
});

describe("notifications", () => {
	test("the background task shows a fired alarm once, and a tap on it opens that alarm", async () => {
		const phone = await newPhone({ stored: { alarms: alarmsState(several(3, alarm), { permission: null }) } });
		await phone.open("app/alarms/new");
		await phone.expectTexts({ "alarm-late": /While the app is closed/ });
		await phone.type({ "alarm-level": "40.4" });
		await phone.tap("alarm-save");
		await until(() => expect(phone.stored("alarms").queued).toEqual({}));
		await until(() => expect([...phone.tasks.values()]).toEqual([{ minimumInterval: 15 }]));
		await phone.settle();
		expect(phone.permission).toBe("granted");

		phone.startProcess();
		await phone.server.setPrices({ USD: [40.45, 40.5] });
		await until(async () => {
			expect(await phone.runBackgroundTask()).toBe(TASK_SUCCEEDED);
			expect(phone.notifications).toHaveLength(1);
		});
		await phone.runBackgroundTask();
		expect(phone.notifications).toMatchObject([
			{ content: { title: expect.stringMatching(/US Dollar is at or above ₺40\.4/) } },
		]);

		await phone.tapNotification(phone.notifications[0]);
		await phone.expectTexts({ "alarm-marked": /40\.4.*Triggered/, "message-alarm": /40\.4/ });
		// The tap is used once.
		await phone.openLive();
		await phone.find("row-USD");
	});

	test("a tap on the summary shows it, from another tab", async () => {
		const alarms = alarmsState([], { summaryOn: true, summaryQueued: true });
		const phone = await newPhone({ permission: "granted", stored: { alarms, device: { installId: INSTALL_ID } } });
		await phone.open("app/settings");
		await phone.expectSaved("alarms", { summaryQueued: false });
		await phone.server.setTime("2027-01-06T12:00:00+03:00");
		await until(async () => {
			await phone.runBackgroundTask();
			expect(phone.notifications).toHaveLength(1);
		});
		await phone.tapLabel("Close");
		await phone.tapNotification(phone.notifications[0]);
		await phone.expectTexts({ "message-summary": /Market summary, 6 Jan 12:00.*US Dollar/, "row-USD": /40\.00/ });
	});

	test("a denied permission brings the banner, which opens the system's settings", async () => {
		const phone = await newPhone({ permissionAnswer: "denied" });
		await phone.open("app/alarms");
		await phone.addAlarm("45");
		phone.library.fireEvent.press(await phone.findText("Open settings"));
		await until(() => expect(require("react-native").Linking.openSettings).toHaveBeenCalledTimes(1));
	});
});

test("the gold calculator's new result reaches a screen reader, and its list goes to the share sheet", async () => {
	const phone = await newPhone();
	await phone.openLive("app/gold");
	await phone.type({ "gold-grams": "20" });
	await phone.expectTexts({ "gold-result": "60,683.33" });
	if (phone.os === "ios") await until(() => expect(phone.spoken.join()).toMatch(/60,683\.33/));
	else expect(phone.view.UNSAFE_getAllByProps({ "aria-live": "polite" })).not.toEqual([]);

	await phone.tap("gold-add", "gold-mode-list", "gold-share");
	await until(() => expect(phone.shared).toEqual([expect.stringMatching(/20 g of 22K.*60,683\.33/)]));
});

describe("files", () => {
	const listWithGift = async (system) => {
		const phone = await newPhone(system);
		await phone.openLive("app/gold");
		await phone.tap("gold-mode-list", "gold-lists");
		await phone.type({ "list-name": "Düğün 1/2" });
		await phone.tap("sheet-close");
		await phone.type({ "gold-giver": "=1+1" });
		await phone.tap("gold-add-gift");
		return phone;
	};

	test("a gold list goes to the share sheet as CSV for Turkish Excel, and again once it has changed", async () => {
		const phone = await listWithGift({ locale: "tr-TR" });
		await phone.tap("gold-csv");
		await until(() =>
			expect(phone.sharedFiles).toMatchObject([
				{ name: "dugun-1-2.csv", mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
			]),
		);
		const [header, gift] = phone.sharedFiles[0].text.split("\r\n");
		expect(header).toMatch(/^\uFEFF"Takan";"Cinsi";"Miktar";"Ağırlık \(g\)";/);
		expect(gift).toMatch(/^"'=1\+1";"Çeyrek Altın";1(,0+)?;1,75\d*;1,60\d*;5350(,00)?;5450(,00)?$/);

		await phone.type({ "gold-giver": "Ayşe" });
		await phone.tap("gold-add-gift", "gold-csv");
		await until(() => expect(phone.sharedFiles[1].text).toMatch(/"Ayşe";[^]*"Toplam";.*;10700(,00)?;10900/));
		expect(phone.files.size).toBe(1);
	});

	test("a full phone says that the file could not be saved", async () => {
		const phone = await listWithGift({ isFull: true });
		await phone.tap("gold-csv");
		await phone.findText(/The file could not be saved/);
		expect(phone.sharedFiles).toEqual([]);
	});

	test("a backup goes to the share sheet, and a picked one restores", async () => {
		const phone = await newPhone({ stored: { holdings: { items: [holding(3)] } } });
		await phone.open("app/settings");
		await phone.tap("backup-restore", "backup-save");
		await until(() =>
			expect(phone.sharedFiles).toMatchObject([{ name: "lira-tracker-2027-01-06.json", UTI: "public.json" }]),
		);
		expect(phone.all("backup-problem")).toEqual([]);
		// The sheet may have been cancelled.
		expect(phone.stored("holdings").knowsOfBackup).toBeUndefined();
		await phone.tap("backup-kept");
		await phone.expectSaved("holdings", { knowsOfBackup: true });

		phone.kill();
		phone.storage.clear();
		[phone.pickedFile] = phone.sharedFiles;
		await phone.open("app/settings");
		await phone.tap("backup-restore", "backup-confirm");
		await phone.expectSaved("holdings", { items: [holding(3)] });
	});
});

test("the date picker gives today for an empty field, and then another day", async () => {
	const phone = await newPhone();
	const pick = async (day) => {
		const timestamp = new Date(`${day}T23:30:00`).getTime();
		if (phone.os === "android") return phone.dateDialog.answer({ action: "dateSetAction", timestamp, utcOffset: 180 });
		const calendar = phone.view.UNSAFE_root.find(({ type }) => type === "RNDateTimePicker");
		// UIDatePicker reports only a day that differs from the one it shows.
		if (new Date(calendar.props.date).toDateString() !== new Date(timestamp).toDateString())
			phone.library.act(() => calendar.props.onChange({ nativeEvent: { timestamp } }));
		await phone.tap("holding-date");
	};
	await phone.open("app/assets/edit");
	for (const [day, shown] of Object.entries({ "2027-01-06": /6 Jan 2027/, "2026-03-04": /4 Mar 2026/ })) {
		await phone.tap("holding-date");
		await pick(day);
		await phone.expectTexts({ "holding-date": shown });
	}
});

test("on iOS a field that the keyboard would cover is scrolled into sight", async () => {
	const phone = await newPhone();
	await phone.open("app/assets/edit");
	const field = await phone.find("holding-note");
	jest.spyOn(require("react-native").TextInput.State, "currentlyFocusedInput").mockReturnValue(field.parent.instance);
	phone.setWindow({ height: 380 });
	const scroller = phone.layout().findLast(({ element }) => element.type === "RCTScrollView");
	phone.library.fireEvent(scroller.element, "layout", { nativeEvent: { layout: scroller.frame } });
	const hidden = field.parent.instance.getBoundingClientRect().bottom - scroller.frame.bottom;
	expect(hidden).toBeGreaterThan(0);
	expect(phone.scrolls.map(({ y }) => y >= hidden)).toEqual(phone.os === "ios" ? [true] : []);
});
