import { build } from "esbuild";
import { ROOT } from "./expo";

/** One file with all that a Node program needs, but for the native SQLite addon. */
export const bundleProgram = async (entry: string, outfile: string): Promise<void> => {
	await build({
		absWorkingDir: ROOT,
		entryPoints: [entry],
		outfile,
		bundle: true,
		platform: "node",
		format: "esm",
		target: "node20",
		external: ["better-sqlite3", "pg-native"],
		// Node keeps a program's text in memory, at two bytes a character if one comment isn't Latin-1.
		minifyWhitespace: true,
		lineLimit: 200,
		legalComments: "linked",
		// The bundled CommonJS libraries need `require` for Node's own modules.
		banner: {
			js: '#!/usr/bin/env node\nimport { createRequire as createBundleRequire } from "node:module";\nconst require = createBundleRequire(import.meta.url);',
		},
	});
};
