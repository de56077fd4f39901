import { readFile } from "node:fs/promises";
import { pathToFileURL } from "node:url";
import { Exact, isInstrument } from "@lira/core";
import * as z from "zod";
import { codeOf, OperatorError } from "../errors";
import { archivePatternSchema, createArchive } from "./archive";
import { download } from "./download";
import { FORMAT_NAMES, readReply } from "./formats";
import { scaled } from "./formats/values";
import type { Feed, FeedRow } from "./reply";

const MAX_FEEDS = 20;

const codeSchema = z.string().trim().toUpperCase().refine(isInstrument, "is not an instrument's code");

export const feedConfigSchema = z.strictObject({
	name: z.string().trim().min(1).max(40),
	url: z
		.string()
		.trim()
		.refine((url) => /^(https?|file):/i.test(url) && URL.canParse(url), "must be an http:, https: or file: address"),
	format: z.string().trim().toLowerCase().pipe(z.enum(FORMAT_NAMES)).optional(),
	everySeconds: z.number().min(1).max(86_400).default(60),
	headers: z.record(z.string().regex(/^[\w-]+$/), z.string().regex(/^[ -~]*$/, "must be printable ASCII")).default({}),
	scale: z.record(codeSchema, z.number().positive()).default({}),
	trust: z.array(codeSchema).default([]),
	archive: archivePatternSchema.optional(),
});
export type FeedConfig = z.infer<typeof feedConfigSchema>;

const feedListSchema = z
	.array(
		feedConfigSchema.refine(({ archive, format = "bank-xml" }) => !archive || format === "bank-xml", {
			path: ["archive"],
			error: "is only for a bank-xml feed",
		}),
		"must be a list of feeds",
	)
	.min(1, "lists no feed")
	.max(MAX_FEEDS)
	.refine((feeds) => new Set(feeds.map(({ name }) => name)).size === feeds.length, "has two feeds of one name");

export const applyScale = (row: FeedRow, factor: number | undefined): FeedRow => {
	if (factor === undefined) return row;
	const times = (price: number): number => scaled(price, Exact.of(factor));
	return {
		...row,
		buy: row.buy && times(row.buy),
		sell: times(row.sell),
		prevClose: row.prevClose && times(row.prevClose),
		// The dollar price may not need the same factor, so it is dropped and derived from the lira price.
		usdPrice: undefined,
	};
};

/** `base` is what a relative file: address starts from. */
const createFeed = (
	{ name, url, format, everySeconds, headers, scale, trust, archive }: FeedConfig,
	base?: URL,
): Feed => ({
	name,
	everySeconds,
	trust,
	archive: archive ? createArchive(archive, headers, (row) => applyScale(row, scale[row.code])) : undefined,
	read: async (signal) =>
		readReply(await download(new URL(url, base), headers, signal), format).rows.map((row) =>
			applyScale(row, scale[row.code]),
		),
});

export const readJsonFile = async (path: string): Promise<unknown> => {
	try {
		return JSON.parse(new TextDecoder().decode(await readFile(path)));
	} catch (error) {
		// Neither the parser's message nor the setting's value is shown, since either may hold a key.
		const cause = error instanceof SyntaxError ? "it is not valid JSON" : `it can't be read (${codeOf(error)})`;
		throw new OperatorError(`FEEDS must be the path of a JSON file, and ${cause}`);
	}
};

export const parseFeedList = (list: unknown): FeedConfig[] => {
	const { data, error } = feedListSchema.safeParse(list);
	if (error) {
		throw new OperatorError(
			error.issues.map((issue) => `FEEDS${z.core.toDotPath(issue.path)}: ${issue.message}`).join("\n"),
		);
	}
	return data;
};

export const loadFeeds = async (path: string): Promise<Feed[]> =>
	parseFeedList(await readJsonFile(path)).map((config) => createFeed(config, pathToFileURL(path)));
