import { configOf, type FeedOptions, fetchRows, inspect } from "./feedsInspect";
import { writeAccepted, writeCodes, writeWithheld } from "./feedsReport";
import { plainScales } from "./feedsScales";

export const checkFeed = async (source: string, options: FeedOptions & { json?: boolean }): Promise<void> => {
	const config = configOf(source, options);
	const { format, rows } = await fetchRows(config);
	const { quotes, withheld, missing, failure } = inspect(rows, config);
	if (failure) console.error(`The poll would fail: ${failure}.`);
	if (quotes.length === 0) process.exitCode = 1;
	if (options.json) return console.log(JSON.stringify({ quotes, withheld, missing }, null, 2));

	const sections = [
		`Format: ${format}`,
		writeAccepted(quotes),
		writeWithheld(withheld),
		writeCodes("Missing", missing),
	];
	const scales = plainScales(rows, withheld);
	if (Object.keys(scales).length > 0)
		sections.push(`"feeds add" mends these with a scale, as does this in FEEDS:\n  "scale": ${JSON.stringify(scales)}`);
	console.log(sections.join("\n\n"));
};
