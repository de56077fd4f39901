import { existsSync } from "node:fs";
import { mkdir, realpath, rename, rm, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { pathToFileURL } from "node:url";
import { codeOf, OperatorError } from "../errors";
import { type FeedConfig, parseFeedList, readJsonFile } from "../feeds/config";

export interface FeedList {
	/** As the operator wrote them, without defaults. */
	entries: unknown[];
	/** The same feeds, with whole addresses. */
	feeds: FeedConfig[];
}

export const readList = async (path: string): Promise<FeedList> => {
	const entries = existsSync(path) ? await readJsonFile(path) : [];
	if (Array.isArray(entries) && entries.length === 0) return { entries, feeds: [] };
	const feeds = parseFeedList(entries).map((feed) => ({ ...feed, url: new URL(feed.url, pathToFileURL(path)).href }));
	return { entries: entries as unknown[], feeds };
};

/** Replaces the file in one step. Only its owner can read it, since addresses and headers may hold keys. */
export const writeList = async (path: string, entries: unknown[]): Promise<void> => {
	parseFeedList(entries);
	const target = await realpath(path).catch(() => path);
	const draft = `${target}.${process.pid}.tmp`;
	try {
		await mkdir(dirname(target), { recursive: true });
		await writeFile(draft, `${JSON.stringify(entries, null, 2)}\n`, { mode: 0o600, flush: true });
		await rename(draft, target);
	} catch (error) {
		await rm(draft, { force: true }).catch(() => undefined);
		throw new OperatorError(`The list of feeds can't be written (${codeOf(error)}).`);
	}
};
