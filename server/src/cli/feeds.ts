import { pathToFileURL } from "node:url";
import { dailyChange, Exact, formatChange, INSTRUMENTS, isFrozen, type Quote } from "@lira/core";
import { Command, InvalidArgumentError, Option } from "commander";
import { OperatorError } from "../errors";
import { createFeed, feedConfigSchema } from "../feeds/config";
import { FORMAT_NAMES } from "../feeds/formats";
import { pollOnce } from "../feeds/poller";
import { applyPoll } from "../quotes/pipeline";
import { publicationOf } from "../quotes/publication";
import { NEW_FEED_STATE, newMarketState, type Withheld } from "../quotes/state";

interface CheckOptions {
	format: string;
	json?: boolean;
	header?: Record<string, string>;
	scale?: Record<string, string>;
	trust?: string[];
}

interface CheckReport {
	quotes: Quote[];
	withheld: Withheld[];
	missing: string[];
}

/** Collects a repeated option such as "JPY=100" into an object. */
const collectPairs =
	(separator: string) =>
	(text: string, pairs: Record<string, string> = {}): Record<string, string> => {
		const at = text.indexOf(separator);
		if (at < 1) throw new InvalidArgumentError(`It needs a name, "${separator}" and a value.`);
		return { ...pairs, [text.slice(0, at).trim()]: text.slice(at + 1).trim() };
	};

const checkReply = async (
	source: string,
	{ format, header, scale = {}, trust }: CheckOptions,
): Promise<CheckReport> => {
	const { data: config, error } = feedConfigSchema.safeParse({
		name: "check",
		url: /^(https?|file):/i.test(source) ? source : pathToFileURL(source).href,
		format,
		headers: header,
		scale: Object.fromEntries(Object.entries(scale).map(([code, factor]) => [code, Number(factor)])),
		trust,
	});
	if (error)
		throw new OperatorError(error.issues.map(({ path, message }) => `${path.join(" ")}: ${message}`).join("\n"));

	const outcome = await pollOnce(createFeed(config, pathToFileURL("./")), new AbortController().signal);
	const result = applyPoll(newMarketState([config.name]), { feed: config, outcome, now: Date.now(), sample: false });
	const { withheld, lastError } = result.state.feeds.get(config.name) ?? NEW_FEED_STATE;
	if (lastError && withheld.length === 0)
		throw new OperatorError(`No prices as ${config.format}: ${lastError.message}.`);
	if (lastError) console.error(`The poll would fail: ${lastError.message}.`);

	const quotes = publicationOf(result, false).snapshot?.quotes ?? [];
	const given = new Set([...quotes, ...withheld].map(({ code }) => code));
	return { quotes, withheld, missing: INSTRUMENTS.map(({ code }) => code).filter((code) => !given.has(code)) };
};

const quoteLine = (quote: Quote): string => {
	const figures = [
		Exact.of(quote.buy).toString(),
		Exact.of(quote.sell).toString(),
		formatChange(dailyChange(quote), "en"),
	];
	const age = isFrozen(quote, Date.now(), false) ? " (frozen)" : "";
	return `  ${quote.code.padEnd(11)}${figures.map((figure) => figure.padStart(13)).join("")}  ${quote.updatedAt}${age}`;
};

const writeReport = ({ quotes, withheld, missing }: CheckReport): string => {
	const scales = Object.fromEntries(withheld.flatMap(({ code, scale }) => (scale ? [[code, scale]] : [])));
	return [
		`Accepted (${quotes.length}): code, buy, sell, daily change, time`,
		...quotes.map(quoteLine),
		`\nWithheld (${withheld.length})`,
		...withheld.map(({ code, reason }) => `  ${code.padEnd(11)}${reason}`),
		`\nMissing (${missing.length})`,
		`  ${missing.join(" ")}`,
		...(Object.keys(scales).length > 0
			? [
					"\nIf the feed quotes these in another unit, this in its FEEDS entry mends them:",
					`  "scale": ${JSON.stringify(scales)}`,
				]
			: []),
	].join("\n");
};

export const feedsCommand = new Command("feeds").description("work with price feeds");

feedsCommand
	.command("check")
	.description("read one reply, and list what is accepted, withheld and missing")
	.argument("<file-or-url>", "a saved reply, or the feed's address")
	.addOption(new Option("--format <format>", `one of ${FORMAT_NAMES.join(", ")}`).makeOptionMandatory())
	.option("--header <name:value>", "a request header; may be repeated", collectPairs(":"))
	.option("--scale <code=factor>", "multiply an instrument's prices; may be repeated", collectPairs("="))
	.option("--trust <codes>", "skip the check of magnitude for these, separated by commas", (codes) => codes.split(","))
	.option("--json", "print {quotes, withheld, missing} as JSON")
	.action(async (source: string, options: CheckOptions) => {
		const report = await checkReply(source, options);
		console.log(options.json ? JSON.stringify(report, null, 2) : writeReport(report));
		if (report.quotes.length === 0) process.exitCode = 1;
	});
