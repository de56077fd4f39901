// Bundles the app for iOS and Android as a release build does, which catches imports that only the web accepts,
// and prints the size of the bytecode.
import { execFile } from "node:child_process";
import { mkdtempSync, rmSync, statSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import { runExpo } from "./expo";

const COMPILERS: Record<string, string> = {
	"darwin arm64": "osx-bin/hermesc",
	"darwin x64": "osx-bin/hermesc",
	"linux x64": "linux64-bin/hermesc",
	"win32 x64": "win64-bin/hermesc.exe",
};

/** React Native's own Hermes compiler. It ships none for Linux on Arm. */
const findCompiler = (): string | undefined => {
	const name = COMPILERS[`${process.platform} ${process.arch}`];
	const reactNative = createRequire(import.meta.url).resolve("react-native/package.json");
	return name && join(dirname(createRequire(reactNative).resolve("hermes-compiler/package.json")), "hermesc", name);
};

const megabytes = (path: string): string => `${(statSync(path).size / 1e6).toFixed(2)} MB`;

/** Gradle and Xcode leave the bundle unminified, since Hermes compiles it. */
const bundle = (platform: string, output: string): Promise<void> =>
	runExpo([
		"export:embed",
		"--entry-file=index.ts",
		`--platform=${platform}`,
		"--dev=false",
		"--minify=false",
		`--bundle-output=${output}`,
	]);

const describeBytecode = async (compiler: string, source: string): Promise<string> => {
	const compile = async (output: string, flags: string[]): Promise<string> => {
		await promisify(execFile)(compiler, ["-w", "-O", "-emit-binary", ...flags, "-out", output, source]);
		return megabytes(output);
	};
	// A source map takes the debug information out of the bytecode. Gradle always asks for one, and Xcode does when
	// SOURCEMAP_FILE is set.
	const [stripped, whole] = await Promise.all([
		compile(`${source}.hbc`, ["-output-source-map"]),
		compile(`${source}.debug.hbc`, []),
	]);
	return `${stripped} of bytecode, ${whole} with debug information`;
};

const compiler = findCompiler();
const folder = mkdtempSync(join(tmpdir(), "lira-export-"));

try {
	for (const platform of ["android", "ios"]) {
		const source = join(folder, `${platform}.js`);
		await bundle(platform, source);
		const size = compiler
			? await describeBytecode(compiler, source)
			: "bundled, with no Hermes compiler for this system";
		console.log(`${platform}: ${size}`);
	}
} finally {
	rmSync(folder, { recursive: true, force: true });
}
