import { expect, open, test } from "./support/fixtures";
import { brokenFigures, doubleTextSize, expectAmounts, leaveAndReturn, paste, tapKeys } from "./support/steps";

test("the keys calculate, with the expression in view and the result following each key", async ({ page }) => {
	await open(page, "/app/converter");
	const expression = page.getByTestId("converter-expression");
	await tapKeys(page, "2+3*4");
	await expect(expression).toHaveText("2 + 3 × 4");
	await expectAmounts(page, "14", "560.00");
	await tapKeys(page, "=");
	await expect(expression).toBeHidden();
	await expectAmounts(page, "14", "560.00");

	await tapKeys(page, "C80+");
	await expectAmounts(page, "80", "3,200.00");
	await tapKeys(page, "*.5");
	await expectAmounts(page, "40", "1,600.00");
	await tapKeys(page, "C200/0");
	await expectAmounts(page, "—", "—");
	await tapKeys(page, ".5");
	await expectAmounts(page, "400", "16,000.00");
	await tapKeys(page, "C1-5");
	await expectAmounts(page, "—", "—");
	await tapKeys(page, "<<");
	await expectAmounts(page, "1", "40.00");
});

test("the physical keyboard types, with grouping, and leaves a sheet's field alone", async ({ page }) => {
	await open(page, "/app/converter");
	await page.keyboard.type("1234567,5");
	await expectAmounts(page, "1,234,567.5", "49,382,700.00");
	await page.keyboard.press("Escape");
	await page.keyboard.type("6*79");
	await page.keyboard.press("Backspace");
	await page.keyboard.press("Enter");
	await expect(page.getByTestId("converter-expression")).toBeHidden();
	await expectAmounts(page, "42", "1,680.00");

	await page.getByTestId("converter-from").click();
	await page.getByTestId("picker-search").pressSequentially("22");
	await expect(page.getByTestId("pick-AYAR22")).toBeVisible();
	await page.keyboard.press("Escape");
	await expect(page.getByTestId("sheet")).toBeHidden();
	await expectAmounts(page, "42", "1,680.00");
});

test("the physical keyboard's thousands marks are read as a paste's are, with the other reading at hand", async ({
	page,
}) => {
	await open(page, "/app/converter");
	await page.keyboard.type("1,250.50");
	await expectAmounts(page, "1,250.50", "50,020.00");
	await page.keyboard.press("Escape");
	await page.keyboard.type("5+50,000");
	await expectAmounts(page, "50,005", "2,000,200.00");
	await page.getByRole("button", { name: "I meant 50", exact: true }).click();
	await expectAmounts(page, "55", "2,200.00");
});

test("a key past 12 digits or 8 decimals is ignored, with a hint", async ({ page }) => {
	await open(page, "/app/converter");
	await page.keyboard.type("1234567890123");
	await expectAmounts(page, "123,456,789,012", "4,938,271,560,480.00");
	await expect(page.getByTestId("converter-remark")).toHaveText("Up to 12 digits before the decimal mark.");
	await page.keyboard.type(".123456789");
	await expect(page.getByTestId("converter-amount")).toHaveText("123,456,789,012.12345678");
	await expect(page.getByTestId("converter-remark")).toHaveText("Up to 8 digits after the decimal mark.");
	await tapKeys(page, "<");
	await expect(page.getByTestId("converter-remark")).toBeHidden();
});

test("either side can be typed into, and a screen reader is told the other with its unit", async ({ page }) => {
	await open(page, "/app/converter");
	const spoken = page.getByTestId("converter-spoken");
	await expect(spoken).toHaveAttribute("aria-live", "polite");
	await tapKeys(page, "100");
	await expect(spoken).toHaveText("4,000.00 Turkish Lira");
	await page.getByTestId("converter-result").click();
	await tapKeys(page, "500");
	await expectAmounts(page, "12.50", "500");
	await expect(spoken).toHaveText("12.50 US Dollar");
	await tapKeys(page, "/0");
	await expect(spoken).toHaveText("No result");
});

test("a refresh updates the result and leaves a half-typed calculation alone", async ({ page, market }) => {
	await open(page, "/app/converter");
	await tapKeys(page, "10+2.");
	await market.setPrices({ USD: [40.9, 41, 39.8] });
	await leaveAndReturn(page);
	await expectAmounts(page, "12", "492.00");
	await tapKeys(page, "5");
	await expect(page.getByTestId("converter-expression")).toHaveText("10 + 2.5");
	await expectAmounts(page, "12.5", "512.50");
});

test("presets set the amount, and gold and crypto get small ones first", async ({ page }) => {
	await open(page, "/app/converter");
	const presets = page.getByRole("group", { name: "Preset amounts" }).getByRole("button");
	await expect(presets).toHaveText(["100", "500", "1,000", "5,000"]);
	await page.getByTestId("preset-5000").click();
	await expectAmounts(page, "5,000", "200,000.00");
	for (const [code, result] of Object.entries({ GRA: "16,550.00", BTC: "20,000,000.00" })) {
		await page.getByTestId(`pair-${code}-TRY`).click();
		await expect(presets).toHaveText(["1", "5", "10", "100", "500", "1,000", "5,000"]);
		await page.getByTestId("preset-5").click();
		await expectAmounts(page, "5", result);
	}
});

test.describe("on a Turkish phone, with the clipboard", () => {
	test.use({ locale: "tr-TR", permissions: ["clipboard-read", "clipboard-write"] });

	const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

	test("an amount is pasted in any ordinary form, and a bad one is refused", async ({ page }) => {
		await open(page, "/app/converter");
		await paste(page, "1,250.50");
		await expectAmounts(page, "1.250,5", "50.020,00");
		await paste(page, "₺4.000,00");
		await expectAmounts(page, "100,00", "4.000");
		await paste(page, "1.2.3");
		await expect(page.getByTestId("converter-remark")).toContainText("“1.2.3” yapıştırılmadı.");
		await expectAmounts(page, "100,00", "4.000");

		await paste(page, "50.000");
		await expectAmounts(page, "1.250,00", "50.000");
		await expect(page.getByTestId("other-reading")).toContainText("50000 olarak okundu.");
		await page.getByRole("button", { name: "50 demek istedim" }).click();
		await expectAmounts(page, "1,25", "50");
	});

	test("the result is copied by its button, and the shortcuts copy and paste", async ({ page }) => {
		await open(page, "/app/converter");
		await tapKeys(page, "100");
		await page.getByTestId("converter-copy").click();
		await expect(page.getByTestId("converter-remark")).toHaveText("4.000,00 kopyalandı.");
		expect(await clipboard(page)).toBe("4.000,00");
		await page.keyboard.press("ControlOrMeta+v");
		await expectAmounts(page, "4.000", "160.000,00");
		await page.keyboard.press("ControlOrMeta+c");
		await expect.poll(() => clipboard(page)).toBe("160.000,00");
	});
});

for (const locale of ["en-US", "tr-TR"]) {
	test.describe(`in ${locale}`, () => {
		test.use({ locale });

		test("the card, the pairs, the presets and the keys fit 390 by 844, clear of the tab bar", async ({ page }) => {
			await open(page, "/app/converter");
			await expect(page.getByTestId("converter-exchange")).toBeVisible();
			const scroller = page.getByTestId("converter-page");
			expect(await scroller.evaluate(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight)).toBe(0);
			const [key, tab] = await Promise.all(["key-0", "tab-converter"].map((id) => page.getByTestId(id).boundingBox()));
			expect(key.y + key.height).toBeLessThanOrEqual(tab.y);
			expect(key.height).toBeGreaterThanOrEqual(48);
		});

		test("at 320 by 568 with 200% text, the result stays whole and in sight while typing", async ({
			page,
			context,
		}) => {
			await page.setViewportSize({ width: 320, height: 568 });
			await doubleTextSize(page);
			await open(page, "/app/converter");
			await context.setOffline(true);
			await page.getByTestId("pair-BTC-TRY").click();
			for (const keys of ["9", "99999999999", "9", "*2"]) {
				await tapKeys(page, keys);
				await expect(page.getByTestId("converter-result")).toBeInViewport({ ratio: 0.95 });
				expect(await brokenFigures(page.getByTestId("converter-result"))).toEqual([]);
			}
			await expect(page.getByTestId("converter-result")).toHaveText(/^7.999.999.999.992.000.000.00$/);

			// Typing into the lower side makes the upper one the result.
			await page.getByTestId("converter-swap").click();
			await page.getByTestId("converter-result").click();
			await tapKeys(page, "C9999999999999");
			await expect(page.getByTestId("converter-amount")).toHaveText(/^3.999.999.999.996.000.000.00$/);
			await expect(page.getByTestId("converter-amount")).toBeInViewport({ ratio: 0.95 });
		});
	});
}

test.describe("on a touch screen", () => {
	test.use({ hasTouch: true });

	const fingersOn = async (page) => {
		await open(page, "/app/converter");
		await page.getByTestId("key-clear").tap();
		const session = await page.context().newCDPSession(page);
		const at = async (key, id) => {
			const { x, y, width, height } = await page.getByTestId(`key-${key}`).boundingBox();
			return { id, x: x + width / 2, y: y + height / 2 };
		};
		return { at, send: (type, ...touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints }) };
	};

	test("a tap types once, and so does each of two thumbs that overlap", async ({ page }) => {
		const { at, send } = await fingersOn(page);
		await page.getByTestId("key-7").tap();
		const [left, right] = [await at("1", 0), await at("9", 1)];
		await send("touchStart", left);
		await expect(page.getByTestId("key-1")).toHaveCSS("opacity", "0.55");
		await send("touchStart", left, right);
		// Real thumbs never keep still.
		const [movedLeft, movedRight] = [left, right].map((finger) => ({ ...finger, x: finger.x + 4, y: finger.y - 3 }));
		await send("touchMove", movedLeft, movedRight);
		await send("touchEnd", movedLeft);
		await send("touchEnd", movedRight);
		await send("touchStart", left);
		await send("touchMove", { ...left, y: left.y + 20 });
		await send("touchEnd");
		await expectAmounts(page, "7,191", "287,640.00");
		await expect(page.getByTestId("key-1")).toHaveCSS("opacity", "1");
	});

	test("after a tap on a key, a keyboard's Enter is the equals key", async ({ page }) => {
		await fingersOn(page);
		for (const id of ["converter-swap", "key-8", "key-times", "key-5"]) await page.getByTestId(id).tap();
		await page.keyboard.press("Enter");
		await expect(page.getByTestId("converter-expression")).toBeHidden();
		await expectAmounts(page, "40", "1.00");
	});

	test("a pen types once, and its side button types nothing", async ({ page }) => {
		const { at } = await fingersOn(page);
		const { x, y } = await at("4", 0);
		const session = await page.context().newCDPSession(page);
		for (const type of ["mousePressed", "mouseReleased"])
			await session.send("Input.dispatchMouseEvent", { type, x, y, button: "left", clickCount: 1, pointerType: "pen" });
		for (const type of ["mousePressed", "mouseReleased"])
			await session.send("Input.dispatchMouseEvent", {
				type,
				x,
				y,
				button: "right",
				clickCount: 1,
				pointerType: "pen",
			});
		await expectAmounts(page, "4", "160.00");
	});

	test("a finger that slides away, or that the system takes over, types nothing", async ({ page }) => {
		const { at, send } = await fingersOn(page);
		await send("touchStart", await at("7", 0));
		await send("touchMove", await at("9", 0));
		await send("touchEnd");
		await send("touchStart", await at("4", 0));
		await send("touchCancel");
		await page.getByTestId("key-2").tap();
		await expectAmounts(page, "2", "80.00");
		for (const key of ["7", "4"]) await expect(page.getByTestId(`key-${key}`)).toHaveCSS("opacity", "1");
	});
});

test("a mouse's other button, or a press that is dragged off, types nothing and leaves no key dim", async ({
	page,
}) => {
	await open(page, "/app/converter");
	for (const [key, button] of [
		["7", "right"],
		["8", "left"],
	]) {
		await page.getByTestId(`key-${key}`).hover();
		await page.mouse.down({ button });
		await page.getByTestId("key-1").hover();
		await page.mouse.up({ button });
		await expect(page.getByTestId(`key-${key}`)).toHaveCSS("opacity", "1");
	}
	await expectAmounts(page, "1", "40.00");
});

test("Enter and Space press the key that has the focus, once", async ({ page }) => {
	await open(page, "/app/converter");
	await page.getByTestId("key-5").press("Enter");
	await page.getByTestId("key-6").press("Space");
	await expectAmounts(page, "56", "2,240.00");
});

test("no key moves when a remark comes or goes, a figure takes its own line, or the mode changes", async ({ page }) => {
	await open(page, "/app/converter?from=BTC&to=CUMHURIYET&amount=50.000");
	const place = () => page.getByTestId("key-9").boundingBox();
	const first = await place();
	await tapKeys(page, "C9999999999999");
	await expect(page.getByTestId("converter-remark")).toBeVisible();
	expect(await place()).toEqual(first);
	await page.getByTestId("converter-mode-multi").click();
	expect(await place()).toEqual(first);
});

test("with large text, a long unit leaves an offer's figure readable", async ({ page }) => {
	await page.setViewportSize({ width: 320, height: 640 });
	await doubleTextSize(page);
	await open(page, "/app/converter?from=BTC&to=CUMHURIYET");
	await page.getByTestId("converter-compare").click();
	const field = page.getByTestId("offer-rate");
	await field.fill("100.6403");
	expect(await field.evaluate((input) => parseFloat(getComputedStyle(input).fontSize))).toBeGreaterThan(24);
});
