import { chromium } from "@playwright/test";
import { LAUNCH_OPTIONS, PHONE } from "./chromium";
import { expect, shown, START } from "./fixtures";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

/** A quote's fields that date it `age` before the server's start. */
export const aged = (age, more = {}) => ({ updatedAt: new Date(START - age).toISOString(), ...more });

export const expectStatus = (page, status) => expect(page.getByTestId("status")).toHaveText(status);

/** What the app has saved under a key. */
export const stored = (page, key) =>
	page.evaluate((name) => JSON.parse(localStorage.getItem(name) ?? "{}").data, `lira:${key}`);

/** Saving follows a change by a moment, so a test waits for it before a restart. */
export const expectSaved = (page, key, fields) => expect.poll(() => stored(page, key)).toMatchObject(fields);

export const setInFront = (page, inFront) =>
	page.evaluate(
		(value) => {
			Object.defineProperty(document, "visibilityState", { value, configurable: true });
			document.dispatchEvent(new Event("visibilitychange"));
		},
		inFront ? "visible" : "hidden",
	);

/** Makes any screen call for prices, without touching it. */
export const leaveAndReturn = async (page) => {
	await setInFront(page, false);
	await setInFront(page, true);
};

/** Moves the server's clock and the phone's on together. The page needs `page.clock.install()`. */
export const passTime = async (page, market, span) => {
	market.setTime(market.now() + span);
	await page.clock.fastForward(span);
};

/** Call it before the page loads. */
export const doubleTextSize = async (page) => {
	const session = await page.context().newCDPSession(page);
	await session.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
};

/** A browser whose storage and service worker outlast it, in the folder `profile`. */
export const launchPhone = (profile, options = {}) =>
	chromium.launchPersistentContext(profile, { ...LAUNCH_OPTIONS, ...PHONE, serviceWorkers: "allow", ...options });

export const waitUntilKeptForOffline = (page) =>
	page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");

/** The ends of the testIDs that start with `prefix`, in reading order. Lists place their rows out of DOM order. */
export const idsInOrder = (scope, prefix) =>
	scope
		.locator(`[data-testid^="${prefix}"]`)
		.filter({ visible: true })
		.evaluateAll(
			(elements, skipped) =>
				elements
					.map((element) => ({ id: element.dataset.testid.slice(skipped), box: element.getBoundingClientRect() }))
					.sort((one, other) => Math.round(one.box.y - other.box.y) || one.box.x - other.box.x)
					.map(({ id }) => id),
			prefix.length,
		);

export const expectOrder = (scope, prefix, ids) => expect.poll(() => idsInOrder(scope, prefix)).toEqual(ids);

/** Stars each instrument from a search, and opens Favorites. */
export const star = async (page, codes) => {
	for (const code of codes) {
		await page.getByTestId("market-search").fill(code);
		await tap(page, `star-${code}`);
	}
	await page.getByTestId("chip-favorites").click();
};

const KEY_NAMES = {
	".": "point",
	"+": "plus",
	"-": "minus",
	"*": "times",
	"/": "divide",
	"=": "equals",
	C: "clear",
	"<": "back",
};

/** Taps the converter's keys. `C` clears, and `<` is backspace. */
export const tapKeys = async (page, keys) => {
	for (const key of keys) await page.getByTestId(`key-${KEY_NAMES[key] ?? key}`).click();
};

export const expectAmounts = async (page, amount, result) => {
	await expect(page.getByTestId("converter-amount")).toHaveText(amount);
	await expect(page.getByTestId("converter-result")).toHaveText(result);
};

/** Picks a unit in the sheet that is open. */
export const pickUnit = async (page, code) => {
	await page.getByTestId("picker-search").fill(code);
	await page.getByTestId(`pick-${code}`).click();
	await expect(page.getByTestId("sheet")).toBeHidden();
};

/** The figures in `scope` that wrap between two digits, or reach past its sides. */
export const brokenFigures = (scope) =>
	scope.evaluate((root) => {
		const bounds = root.getBoundingClientRect();
		const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
		const broken = [];
		while (texts.nextNode()) {
			const node = texts.currentNode;
			if (node.parentElement.closest("[role=status]")) continue;
			for (const { 0: figure, index } of node.data.matchAll(/\d[\d.,]*\d/g)) {
				const range = new Range();
				range.setStart(node, index);
				range.setEnd(node, index + figure.length);
				const { left, right } = range.getBoundingClientRect();
				if (range.getClientRects().length > 1 || left < bounds.left - 1 || right > bounds.right + 1)
					broken.push(figure);
			}
		}
		return broken;
	});

/** Checks texts on the screen in front, by testID. */
export const expectTexts = async (page, texts) => {
	for (const [testID, text] of Object.entries(texts)) await expect(shown(page, testID), testID).toHaveText(text);
};

/** The app takes a tap at the last one's place for half of a double tap, until this has passed. */
const outwaitDoubleTap = (page) => page.waitForTimeout(400);

const lastTapped = new WeakMap();

/** Separate taps, as a person makes them: never two at one place in the time of a double tap. */
export const tap = async (page, ...testIDs) => {
	for (const testID of testIDs) {
		const place = await shown(page, testID).evaluate((element) => {
			const { x, y, width, height } = element.getBoundingClientRect();
			return { x: x + width / 2, y: y + height / 2 };
		});
		const last = lastTapped.get(page);
		if (last && Math.hypot(place.x - last.x, place.y - last.y) < 24) await outwaitDoubleTap(page);
		await shown(page, testID).click();
		lastTapped.set(page, place);
	}
};

/** Opens the status line, if it is closed, and checks the cause and the date that it gives. */
export const expectCause = async (page, text) => {
	if ((await shown(page, "status-details").getAttribute("aria-expanded")) !== "true") await tap(page, "status-details");
	await expect(shown(page, "status-cause")).toContainText(text);
};

/** Pastes into the converter. The page needs the clipboard's permissions. */
export const paste = async (page, text) => {
	await page.evaluate((each) => navigator.clipboard.writeText(each), text);
	await tap(page, "converter-paste");
};

/** Saves an alarm on the dollar, from the Alarms list. */
export const addAlarm = async (page, level, direction = "above") => {
	await tap(page, "alarms-new", `alarm-${direction}`);
	await shown(page, "alarm-level").fill(level);
	await tap(page, "alarm-save");
	await expect(shown(page, "alarms-counter")).toBeVisible();
};

/** Types into the holding editor that is open, and taps Save. */
export const saveHolding = async (page, fields) => {
	for (const [name, text] of Object.entries(fields)) await shown(page, `holding-${name}`).fill(text);
	await tap(page, "holding-save");
};

/** Makes the app call for prices, and waits until the sync that follows has the server's state. */
export const syncNow = async (page) => {
	const answered = page.waitForResponse(
		(reply) => reply.url().endsWith("/device") && reply.request().method() === "GET",
	);
	await leaveAndReturn(page);
	await answered;
};

export const typeIntoRow = async (page, code, keys) => {
	await page.getByTestId(`multi-${code}`).click();
	await tapKeys(page, `C${keys}`);
};
