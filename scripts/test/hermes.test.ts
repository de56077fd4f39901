import { type SpawnSyncReturns, spawnSync } from "node:child_process";
import { describe, expect, test } from "vitest";
import { ROOT } from "../expo";
import { canRunHermes } from "../hermes/engine";

const run = (...fixtures: string[]): SpawnSyncReturns<string> =>
	spawnSync(
		process.execPath,
		["--import", "tsx", "scripts/hermes/main.ts", ...fixtures.map((name) => `scripts/test/fixtures/${name}.ts`)],
		{ cwd: ROOT, encoding: "utf8" },
	);

describe.skipIf(!canRunHermes())("the Hermes runner", () => {
	test("passes what is right, and fails what is wrong or doesn't load", () => {
		const { status, stdout } = run("unloadable", "matchers");
		expect(stdout).toContain("unloadable.ts > (loading)\nError: broken at load");
		expect(stdout).not.toContain("> right");
		expect(stdout.match(/> wrong\n(Assertion)?Error: expected/g)).toHaveLength(19);
		expect(stdout).toMatch(/\nhermes: 19 passed, 20 failed\n$/);
		expect(status).toBe(1);
	});

	test("fails when a test never ends", () => {
		const { status, stderr } = run("unfinished");
		expect(stderr).toContain("Hermes ended before the tests did");
		expect(status).toBe(1);
	});
});
