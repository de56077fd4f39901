import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { buildWeb } from "./buildWeb";
import { bundleProgram } from "./bundleProgram";
import { ROOT } from "./expo";
import { filesIn } from "./files";

const SHARED_INPUTS = ["package.json", "package-lock.json", "scripts", "core/src"];

/** With --if-stale, a part whose inputs haven't changed is left as it is. */
const buildPart = async (name: string, inputs: string[], make: () => Promise<void>): Promise<void> => {
	const hash = createHash("sha256");
	for (const path of [...SHARED_INPUTS, ...inputs].flatMap((input) => filesIn(join(ROOT, input))))
		hash.update(path).update(readFileSync(path));
	const stamp = hash.digest("hex");
	const stampPath = join(ROOT, "dist", `.${name}.stamp`);
	if (process.argv.includes("--if-stale") && existsSync(stampPath) && readFileSync(stampPath, "utf8") === stamp) return;
	console.error(`Building the ${name}…`);
	await make();
	writeFileSync(stampPath, stamp);
};

await buildPart("server", ["server/src"], () => bundleProgram("server/src/cli/main.ts", "dist/cli.js"));
await buildPart(
	"app",
	[
		"app/src",
		"app/public",
		"app/assets",
		"app/index.ts",
		"app/app.config.ts",
		"app/metro.config.js",
		"app/babel.config.js",
	],
	() => buildWeb(join(ROOT, "dist", "web")),
);
