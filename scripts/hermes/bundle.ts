import { transformAsync } from "@babel/core";
import { build } from "esbuild";
import { join, relative, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { ROOT } from "../expo";

const RUNTIME = fileURLToPath(new URL("runtime", import.meta.url));

/** Each file loads inside a group, so that one that throws is named and the others still run. */
const loadFile = (file: string): string =>
	`describe(${JSON.stringify(relative(ROOT, file))}, () => require(${JSON.stringify(resolve(file))}));`;

const entry = (files: string[]): string => `
	import "./polyfills";
	import { describe, runTests } from "./suite";
	${files.map(loadFile).join("\n")}
	runTests().then((outcomes) => print(JSON.stringify(outcomes)));
`;

/** One script that runs the test files, and prints their outcomes as its last line. */
export const bundleTests = async (files: string[]): Promise<string> => {
	const { outputFiles } = await build({
		stdin: { contents: entry(files), resolveDir: RUNTIME },
		alias: { vitest: join(RUNTIME, "vitest.ts") },
		bundle: true,
		write: false,
		target: "es2020",
		banner: { js: '"use strict";' },
	});
	// Hermes 0.12 has no classes or block scope, and esbuild can't take those out.
	const compiled = await transformAsync(outputFiles.map(({ text }) => text).join(""), {
		cwd: ROOT,
		filename: "tests.js",
		configFile: false,
		babelrc: false,
		compact: false,
		sourceType: "script",
		presets: [["babel-preset-expo", { unstable_transformProfile: "hermes-v0", enableBabelRuntime: false }]],
	});
	if (!compiled?.code) throw new Error("Babel gave no code");
	return compiled.code;
};
