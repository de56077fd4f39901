import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS, PHONE } from "./support/chromium";

export default defineConfig({
	outputDir: "test-results",
	fullyParallel: true,
	forbidOnly: true,
	workers: Math.max(1, availableParallelism() - 1),
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	// Only the tests of reopening offline need the service worker.
	use: {
		...PHONE,
		launchOptions: LAUNCH_OPTIONS,
		serviceWorkers: "block",
		screenshot: "only-on-failure",
		actionTimeout: 15_000,
	},
});
