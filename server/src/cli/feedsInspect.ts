import { pathToFileURL } from "node:url";
import { INSTRUMENTS, type Quote } from "@lira/core";
import { OperatorError } from "../errors";
import { applyScale, type FeedConfig, feedConfigSchema } from "../feeds/config";
import { download } from "../feeds/download";
import { type FormatName, readReply } from "../feeds/formats";
import { FeedError, type FeedRow } from "../feeds/reply";
import { applyPoll } from "../quotes/pipeline";
import { publicationOf } from "../quotes/publication";
import { NEW_FEED_STATE, newMarketState, type Withheld } from "../quotes/state";

export interface FeedOptions {
	name?: string;
	format?: string;
	every?: string;
	header?: Record<string, string>;
	scale?: Record<string, string>;
	trust?: string[];
}

export interface Report {
	quotes: Quote[];
	withheld: Withheld[];
	missing: string[];
	/** Set if the poll would fail as a whole. */
	failure?: string;
}

/** The feed that a command's arguments describe. `source` may be a path. */
export const configOf = (
	source: string,
	{ name, format, every, header, scale = {}, trust }: FeedOptions,
): FeedConfig => {
	const { data, error } = feedConfigSchema.safeParse({
		name: name ?? "new",
		url: /^(https?|file):/i.test(source) ? source : pathToFileURL(source).href,
		format,
		everySeconds: every === undefined ? undefined : Number(every),
		headers: header,
		scale: Object.fromEntries(Object.entries(scale).map(([code, factor]) => [code, Number(factor)])),
		trust,
	});
	if (error)
		throw new OperatorError(error.issues.map(({ path, message }) => `${path.join(" ")}: ${message}`).join("\n"));
	return data;
};

/** One reply's rows, before any scale. */
export const fetchRows = async ({
	url,
	headers,
	format,
}: FeedConfig): Promise<{ format: FormatName; rows: FeedRow[] }> => {
	try {
		const text = await download(new URL(url, pathToFileURL("./")), headers, new AbortController().signal);
		return readReply(text, format);
	} catch (error) {
		throw error instanceof FeedError ? new OperatorError(`No prices: ${error.message}.`) : error;
	}
};

export const codesBesides = (given: readonly { code: string }[]): string[] =>
	INSTRUMENTS.map(({ code }) => code).filter((code) => !given.some((each) => each.code === code));

/** What a server with only this feed would make of these rows at its first poll. */
export const inspect = (rows: readonly FeedRow[], feed: FeedConfig): Report => {
	const outcome = rows.map((row) => applyScale(row, feed.scale[row.code]));
	const result = applyPoll(newMarketState([feed.name]), { feed, outcome, now: Date.now(), sample: false });
	const { withheld, lastError } = result.state.feeds.get(feed.name) ?? NEW_FEED_STATE;
	if (lastError && withheld.length === 0) throw new OperatorError(`No prices: ${lastError.message}.`);
	const quotes = publicationOf(result, false).snapshot?.quotes ?? [];
	return { quotes, withheld, missing: codesBesides([...quotes, ...withheld]), failure: lastError?.message };
};
