import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";

/** Every file at or below a path, in a fixed order. */
export const filesIn = (path: string): string[] =>
	statSync(path).isDirectory()
		? readdirSync(path)
				.sort()
				.flatMap((name) => filesIn(join(path, name)))
		: [path];
