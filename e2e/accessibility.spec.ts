import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "./support/fixtures";
import { faultsOnTour, TOURS } from "./support/tours";

const WCAG = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const CONTROLS = "button, input, [role=button], [role=radio], [role=switch], [role=tab], [role=link]";

const violations = async (page) =>
	(
		await new AxeBuilder({ page })
			.options({ resultTypes: ["violations"] })
			.withTags(WCAG)
			.setLegacyMode()
			.analyze()
	).violations.flatMap(({ id, nodes }) =>
		nodes.map(({ html, failureSummary }) => `${id} in ${html.slice(0, 200)}: ${failureSummary}`),
	);

const smallTargets = (page) =>
	page
		.locator(CONTROLS)
		.filter({ visible: true })
		.evaluateAll((controls) =>
			controls
				.filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48)
				.map((small) => `${small.ariaLabel ?? small.textContent} is ${small.offsetWidth} by ${small.offsetHeight}`),
		);

for (const [colorScheme, locale] of [
	["light", "en-US"],
	["dark", "tr-TR"],
]) {
	test.describe(`${colorScheme}, ${locale}`, () => {
		test.use({ colorScheme, locale, prices: null, contextOptions: { reducedMotion: "reduce" } });
		for (const [name, tour] of Object.entries(TOURS))
			test(`${name}: every screen meets WCAG AA, with targets of 48`, async ({ page }) => {
				test.slow();
				const inspect = async () => [...(await violations(page)), ...(await smallTargets(page))];
				expect(await faultsOnTour(page, tour, inspect)).toEqual([]);
			});
	});
}
