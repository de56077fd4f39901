import { readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { generateSW } from "workbox-build";
import { runExpo } from "./expo";
import { filesIn } from "./files";

const addServiceWorker = async (folder: string): Promise<void> => {
	const { warnings } = await generateSW({
		globDirectory: folder,
		// Fonts are exported under assets/node_modules, which Workbox ignores by default.
		globPatterns: ["**/*"],
		globIgnores: [],
		maximumFileSizeToCacheInBytes: 10_000_000,
		// A hashed name needs no revision, and Chromium keeps a script compiled only if it is cached under its own address.
		dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
		swDest: join(folder, "sw.js"),
		// Only the app's own links. The API is never answered from a cache.
		navigateFallback: "/index.html",
		navigateFallbackAllowlist: [/^\/(app(\/.*)?)?(\?.*)?$/],
		skipWaiting: true,
		clientsClaim: true,
		inlineWorkboxRuntime: true,
		sourcemap: false,
	});
	// Workbox only warns about a file that it leaves out, and the app would then not open offline.
	if (warnings.length > 0) throw new Error(warnings.join("\n"));
};

const compressBeside = async (path: string): Promise<void> => {
	const bytes = await readFile(path);
	await writeFile(
		`${path}.br`,
		await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
	);
	await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
};

export const buildWeb = async (folder: string): Promise<void> => {
	await runExpo(["export", "--platform", "web", "--output-dir", folder]);
	await rm(join(folder, "metadata.json"), { force: true });
	await addServiceWorker(folder);
	await Promise.all(
		filesIn(folder)
			.filter((path) => /\.(js|html|ttf|css)$/.test(path))
			.map(compressBeside),
	);
};
