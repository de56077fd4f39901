// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runExpo } from "./expo";

const folder = mkdtempSync(join(tmpdir(), "lira-export-"));
// React Native ships no Hermes compiler for Linux on Arm.
const hasCompiler = !(process.platform === "linux" && process.arch === "arm64");

try {
	await runExpo([
		"export",
		"--platform",
		"ios",
		"--platform",
		"android",
		"--output-dir",
		folder,
		...(hasCompiler ? [] : ["--no-bytecode"]),
	]);
} finally {
	rmSync(folder, { recursive: true, force: true });
}
