import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

const PACKAGE = dirname(createRequire(import.meta.url).resolve("hermes-engine-cli/package.json"));
const BINARIES: Partial<Record<NodeJS.Platform, string>> = { darwin: "osx-bin/hermes", win32: "win64-bin/hermes.exe" };
const HERMES = join(PACKAGE, BINARIES[process.platform] ?? "linux64-bin/hermes");
const TIME_LIMIT = 300_000;

/** The package has no binary for Linux on Arm, among others. */
export const canRunHermes = (): boolean => spawnSync(HERMES, ["--version"]).status === 0;

/** Returns what the script printed, and throws if it crashed. */
export const runOnHermes = (script: string): string => {
	const folder = mkdtempSync(join(tmpdir(), "lira-hermes-"));
	try {
		const file = join(folder, "tests.js");
		writeFileSync(file, script);
		return execFileSync(HERMES, ["-w", file], { encoding: "utf8", maxBuffer: Infinity, timeout: TIME_LIMIT });
	} finally {
		rmSync(folder, { recursive: true, force: true });
	}
};
