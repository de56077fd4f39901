import { expect, open, test } from "./support/fixtures";
import { doubleTextSize } from "./support/steps";
import { faultsOnTour, TOURS } from "./support/tours";

/** The words and figures that wrap in the middle, or reach past a box that they are in. */
const brokenTexts = (page) =>
	page.evaluate(() => {
		const isCut = ({ left, right }, box) => {
			if (!box || /auto|scroll/.test(getComputedStyle(box).overflowX)) return false;
			const bounds = box.getBoundingClientRect();
			return (
				(bounds.width > 0 && (left < bounds.left - 1 || right > bounds.right + 1)) ||
				isCut({ left, right }, box.parentElement)
			);
		};
		const broken = [...document.querySelectorAll("input")]
			.filter((input) => input.checkVisibility() && input.scrollWidth > input.clientWidth + 1)
			.map(({ value }) => `${value} is cut in its field`);

		const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
		while (texts.nextNode()) {
			const { currentNode: node } = texts;
			const box = node.parentElement;
			// The ticker runs off the screen, and what is only spoken has no room at all.
			if (
				!box.checkVisibility() ||
				box.closest("[data-testid^=ticker]") ||
				box.closest("[role=status]")?.offsetWidth <= 1
			)
				continue;
			for (const { 0: text, index } of node.data.matchAll(/[-−+$%]*\d[\d.,]*\d%?|\p{L}{2,}/gu)) {
				const range = new Range();
				range.setStart(node, index);
				range.setEnd(node, index + text.length);
				if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(`${text} wraps`);
				else if (isCut(range.getBoundingClientRect(), box)) broken.push(`${text} is cut`);
			}
		}
		return broken;
	});

for (const locale of ["en-US", "tr-TR"]) {
	test.describe(locale, () => {
		test.use({ locale, prices: null, viewport: { width: 320, height: 640 } });
		for (const [name, tour] of Object.entries(TOURS))
			test(`${name}: nothing is cut or broken at a width of 320 with 200% text`, async ({ page }) => {
				await doubleTextSize(page);
				expect(await faultsOnTour(page, tour, () => brokenTexts(page))).toEqual([]);
			});
	});
}

test("at a width of 390 all five of Markets' chips are in sight", async ({ page }) => {
	await open(page, "/");
	await expect(page.getByTestId("chip-crypto")).toBeInViewport({ ratio: 0.99 });
});

test("with 200% text the age banner leaves the first price in sight on a small phone", async ({ page, context }) => {
	await page.setViewportSize({ width: 320, height: 640 });
	await doubleTextSize(page);
	await open(page, "/");
	await context.setOffline(true);
	await expect(page.getByTestId("status-age")).toBeInViewport();
	await expect(page.getByTestId("row-USD").getByText("39.95")).toBeInViewport();
	await page.getByTestId("status-details").click();
	await expect(page.getByTestId("age-banner").getByRole("button", { name: "Retry" })).toBeInViewport();
});
