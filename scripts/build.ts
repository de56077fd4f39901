import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import { buildWeb } from "./buildWeb";
import { ROOT } from "./expo";
import { filesIn } from "./files";

const SHARED_INPUTS = ["package.json", "package-lock.json", "scripts", "core/src"];

const buildCommand = async (): Promise<void> => {
	await build({
		absWorkingDir: ROOT,
		entryPoints: { cli: "server/src/cli/main.ts" },
		outdir: "dist",
		bundle: true,
		platform: "node",
		format: "esm",
		target: "node20",
		external: ["better-sqlite3", "pg-native"],
		legalComments: "linked",
		// The bundled CommonJS libraries need `require` for Node's own modules.
		banner: {
			js: '#!/usr/bin/env node\nimport { createRequire as createBundleRequire } from "node:module";\nconst require = createBundleRequire(import.meta.url);',
		},
	});
};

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

await buildPart("server", ["server/src"], buildCommand);
await buildPart(
	"app",
	["app/src", "app/public", "app/assets", "app/index.ts", "app/app.config.ts", "app/metro.config.js"],
	() => buildWeb(join(ROOT, "dist", "web")),
);
