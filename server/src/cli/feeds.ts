import { Command, InvalidArgumentError } from "commander";
import { FORMAT_NAMES } from "../feeds/formats";
import { addFeed } from "./feedsAdd";
import { checkFeed } from "./feedsCheck";

/** Collects a repeated option such as "JPY=100" into an object. */
const collectPairs =
	(separator: string) =>
	(text: string, pairs: Record<string, string> = {}): Record<string, string> => {
		const at = text.indexOf(separator);
		if (at < 1) throw new InvalidArgumentError(`It needs a name, "${separator}" and a value.`);
		return { ...pairs, [text.slice(0, at).trim()]: text.slice(at + 1).trim() };
	};

export const feedsCommand = new Command("feeds").description("work with price feeds");

const readingCommand = (name: string): Command =>
	feedsCommand
		.command(name)
		.argument("<file-or-url>", "the feed's address, or a saved reply")
		.option("--format <format>", `one of ${FORMAT_NAMES.join(", ")}; told from the reply if left out`)
		.option("--header <name:value>", "a request header; may be repeated", collectPairs(":"));

readingCommand("add")
	.description("check a feed, and add it to the list in FEEDS, or else in ./feeds.json")
	.option("--name <name>", "what users see as the prices' source")
	.option("--every <seconds>", "how often to poll it")
	.action(addFeed);

readingCommand("check")
	.description("read one reply, and list what is accepted, withheld and missing")
	.option("--scale <code=factor>", "multiply an instrument's prices; may be repeated", collectPairs("="))
	.option("--trust <codes>", "skip the check of magnitude for these, separated by commas", (codes) => codes.split(","))
	.option("--json", "print {quotes, withheld, missing} as JSON")
	.action(checkFeed);
