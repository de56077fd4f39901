import { readFile, stat } from "node:fs/promises";
import { DATE_ORDERS, instrumentOf, isInstrument, istanbulDate } from "@lira/core";
import { Command, InvalidArgumentError, Option } from "commander";
import { CsvError } from "csv-parse/sync";
import { openDatabase } from "../database/open";
import { codeOf, OperatorError } from "../errors";
import { MAX_PERCENT_OFF } from "../history/import/checks";
import { DECIMAL_MARKS } from "../history/import/conventions";
import { readDateCell } from "../history/import/dates";
import { type Imported, type ImportOptions, importSeries } from "../history/import/importCloses";
import { dateByClose, type Dating, DATINGS } from "../history/import/periods";
import { readCloses, type ReadOptions } from "../history/import/readCloses";
import { readRates } from "../history/import/readRates";
import type { Series } from "../history/import/series";
import { FILE_UNITS, type FileUnit } from "../history/import/units";
import { readSettings } from "../settings";

const MAX_FILE_BYTES = 10_000_000;

interface CommandOptions extends ReadOptions, ImportOptions {
	code?: string;
	base?: string;
	datedBy?: Dating;
}

const parseCode = (text: string): string => {
	const code = text.trim().toUpperCase();
	if (!isInstrument(code)) throw new InvalidArgumentError("It is not an instrument's code, such as USD or GRA.");
	return code;
};

const parseBase = (text: string): string => {
	const base = text.trim().toUpperCase();
	if (!/^[A-Z]{3}$/.test(base)) throw new InvalidArgumentError("It is not a currency's code, such as EUR.");
	return base;
};

const parseUnit = (text: string): FileUnit => {
	const unit = FILE_UNITS.find((each) => each === text.trim().toUpperCase());
	if (!unit) throw new InvalidArgumentError(`It must be ${FILE_UNITS.join(" or ")}.`);
	return unit;
};

const parseDate = (text: string): string => {
	const { dmy, mdy } = readDateCell(text) ?? {};
	const date = dmy ?? mdy;
	if (!date || (mdy ?? date) !== date) throw new InvalidArgumentError("Write it as YYYY-MM-DD.");
	return date;
};

const readText = async (file: string): Promise<string> => {
	try {
		if ((await stat(file)).size > MAX_FILE_BYTES) throw new OperatorError("The file is larger than 10 MB.");
		return new TextDecoder().decode(await readFile(file));
	} catch (error) {
		throw codeOf(error) ? new OperatorError(`${file} can't be read (${codeOf(error)}).`) : error;
	}
};

const readSeries = (text: string, today: string, { code, base, ...options }: CommandOptions): Series[] => {
	if (code) return [{ code, closes: readCloses(text, today, options) }];
	if (base) return readRates(text, base, today, options);
	throw new OperatorError("Name the file's instrument with --code USD, or a table's base currency with --base EUR.");
};

const report = ({ code, closes, fileUnit, overruled }: Imported): void => {
	const [first, last] = [closes[0], closes.at(-1)];
	const { quoteUnit } = instrumentOf(code);
	console.log(
		`Imported ${closes.length} closes for ${code}, from ${first?.date} (${first?.close}) to ${last?.date} (${last?.close}).`,
	);
	if (fileUnit !== quoteUnit)
		console.log(`They were converted from ${fileUnit} to ${quoteUnit} at each day's stored USD close.`);
	if (overruled > 0) console.log(`Stored closes of ${code} that are removed or replaced: ${overruled}.`);
};

const importFile = async (file: string, options: CommandOptions): Promise<void> => {
	const today = istanbulDate(Date.now());
	const series = dateByClose(readSeries(await readText(file), today, options), options.datedBy, today);
	const { db, close } = await openDatabase(readSettings(process.env));
	(await importSeries(db, series, today, options).finally(close)).forEach(report);
	if (options.datedBy === "start")
		console.log("Each close is dated by its period's last trading day. A period that hasn't ended is left out.");
};

export const historyCommand = new Command("history").description("work with price history");

historyCommand
	.command("import")
	.description("load daily closes from a CSV file into the database of DATA_DIR or DATABASE_URL")
	.argument("<file>", "a CSV file with a date and a price in each row")
	.option("--code <code>", "the instrument, such as USD", parseCode)
	.addOption(
		new Option("--base <currency>", "in place of --code, for a table of currencies per one unit of this one")
			.argParser(parseBase)
			.conflicts(["code", "column", "unit"]),
	)
	.option("--unit <unit>", "TRY or USD, what the file's prices are in", parseUnit)
	.addOption(
		new Option("--dated-by <day>", "whether a date is its session's, week's or month's start, or its close").choices(
			DATINGS,
		),
	)
	.option("--from <date>", "leave out rows before this date", parseDate)
	.option("--column <name-or-number>", "the column of the close, where the file leaves that open")
	.addOption(
		new Option("--date-order <order>", "day or month first, where the file leaves that open").choices(DATE_ORDERS),
	)
	.addOption(
		new Option("--decimal <mark>", "the decimal mark, where the file leaves that open").choices(
			Object.keys(DECIMAL_MARKS),
		),
	)
	.option(
		"--force",
		`import a file that is over ${MAX_PERCENT_OFF}% from the stored closes or far from its rough worth, and replace those closes`,
	)
	.addHelpText("after", "\nAfter an import the database holds real prices, and the server needs FEEDS to start on it.")
	.action((file: string, options: CommandOptions) =>
		importFile(file, options).catch((error: unknown) => {
			const isRefusal = error instanceof OperatorError || error instanceof CsvError;
			throw isRefusal ? new OperatorError(`${error.message}\nNothing was imported.`) : error;
		}),
	);
