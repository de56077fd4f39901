import { resolve } from "node:path";
import { isFrozen, SECOND, STALE_AFTER } from "@lira/core";
import { OperatorError } from "../errors";
import type { FeedConfig } from "../feeds/config";
import type { FormatName } from "../feeds/formats";
import type { FeedRow } from "../feeds/reply";
import { missingFrom, type PolledFeed, pollListed } from "./feedsCoverage";
import { configOf, type FeedOptions, fetchRows, inspect } from "./feedsInspect";
import { readList, writeList } from "./feedsList";
import { writeCodes, writeWithheld } from "./feedsReport";
import { plainScales } from "./feedsScales";

const DAILY_EVERY_SECONDS = 900;
const DAILY_FORMATS: readonly (FormatName | undefined)[] = ["bank-xml", "base-rates"];

const isDaily = ({ feed, rows }: PolledFeed): boolean =>
	rows ? rows.length > 0 && rows.every(({ daily }) => daily) : DAILY_FORMATS.includes(feed.format);

const keepsPricesFresh = ({ everySeconds }: FeedConfig): boolean => everySeconds * SECOND < STALE_AFTER;

/** Everyone sees a feed's name, so it comes from the format and not from the address. */
const freeName = (format: FormatName, feeds: readonly FeedConfig[]): string => {
	const stem = format.replace(/-(json|xml)$/, "");
	let name = stem;
	for (let number = 2; feeds.some((feed) => feed.name === name); number++) name = `${stem}-${number}`;
	return name;
};

/** Checks a reply and says what it gives. Answers with the scales that mend it. */
const vet = (rows: FeedRow[], config: FeedConfig): FeedConfig["scale"] => {
	const first = inspect(rows, config);
	if (first.failure) throw new OperatorError(`${writeWithheld(first.withheld)}\n\nNot added: ${first.failure}.`);
	const scale = plainScales(rows, first.withheld);
	const { quotes, withheld } = inspect(rows, { ...config, scale });

	console.log(`The feed gives ${quotes.length} ${quotes.length === 1 ? "quote" : "quotes"}.`);
	for (const { code, reason } of first.withheld)
		if (scale[code]) console.log(`${code} is multiplied by ${scale[code]}, since ${reason}.`);
	if (quotes.every((quote) => isFrozen(quote, Date.now(), false)))
		console.log("Its prices are old, and will be shown with their age.");
	if (withheld.length > 0) console.log(`\n${writeWithheld(withheld)}`);
	return scale;
};

const shellWord = (word: string): string => (/^[\w./-]+$/.test(word) ? word : `'${word.replaceAll("'", "'\\''")}'`);

const tellMissing = (polled: readonly PolledFeed[]): void => {
	const missing = missingFrom(polled);
	const isComplete = missing.length === 0;
	console.log(
		`\n${isComplete ? "The list's feeds give every instrument." : writeCodes("Still missing from the list's feeds", missing)}`,
	);
	for (const { feed, rows } of polled)
		if (!rows)
			console.log(`"${feed.name}" gave no prices just now${isComplete ? "" : ", and may have some of these"}.`);
};

const tellNextStep = (path: string, polled: readonly PolledFeed[]): void => {
	tellMissing(polled);
	if (!polled.some(({ feed }) => keepsPricesFresh(feed)))
		console.log(`No feed is polled in under ${STALE_AFTER / SECOND} s, so the app will call the prices stale.`);
	const setting = `FEEDS=${shellWord(path)}`;
	console.log(`\nAdd another feed, or start the server (restart one that runs):\n  ${setting} lira-tracker serve`);
	console.log(`In a checkout:\n  ${setting} npm start`);
};

export const addFeed = async (source: string, options: FeedOptions): Promise<void> => {
	const path = resolve(process.env.FEEDS?.trim() || "feeds.json");
	const config = configOf(source, options);
	const { entries, feeds } = await readList(path);

	const listed = feeds.find(({ url }) => url === new URL(config.url).href);
	if (listed) {
		console.log(`This feed is already in ${path} as "${listed.name}". To change it, edit that file.`);
		return tellNextStep(path, await Promise.all(feeds.map(pollListed)));
	}
	if (options.name && feeds.some(({ name }) => name === config.name))
		throw new OperatorError(`The list already has a feed named "${config.name}". Choose another --name.`);

	const { format, rows } = await fetchRows(config);
	const scale = vet(rows, config);
	const others = await Promise.all(feeds.map(pollListed));
	const daily = isDaily({ feed: config, rows });
	const isSlow = daily && options.every === undefined && feeds.some(keepsPricesFresh);
	const name = options.name ? config.name : freeName(format, feeds);
	const everySeconds = isSlow ? DAILY_EVERY_SECONDS : config.everySeconds;
	const { url, headers } = config;
	const entry = {
		name,
		url,
		format,
		everySeconds,
		...(Object.keys(headers).length > 0 && { headers }),
		...(Object.keys(scale).length > 0 && { scale }),
	};

	// Behind a daily feed, live prices would never be served while its rates are current.
	const firstDaily = daily ? undefined : others.find(isDaily);
	const at = firstDaily ? others.indexOf(firstDaily) : others.length;
	await writeList(path, entries.toSpliced(at, 0, entry));
	const place = firstDaily ? `, ahead of the daily "${firstDaily.feed.name}"` : "";
	console.log(`\nAdded "${name}" (${format}, every ${everySeconds} s) to ${path}${place}.`);
	tellNextStep(path, others.toSpliced(at, 0, { feed: { ...config, ...entry }, rows }));
};
