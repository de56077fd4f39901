import { readFile, stat } from "node:fs/promises";
import { DATE_ORDERS, isInstrument, istanbulDate, MAX_TIMES_OFF } from "@lira/core";
import { Command, InvalidArgumentError, Option } from "commander";
import { CsvError } from "csv-parse/sync";
import { openDatabase } from "../database/open";
import { codeOf, OperatorError } from "../errors";
import { DECIMAL_MARKS } from "../history/import/conventions";
import { readDateCell } from "../history/import/dates";
import { importCloses } from "../history/import/importCloses";
import { type DailyClose, readCloses, type ReadOptions } from "../history/import/readCloses";
import { readSettings } from "../settings";

const MAX_FILE_BYTES = 10_000_000;

const parseCode = (text: string): string => {
	const code = text.trim().toUpperCase();
	if (!isInstrument(code)) throw new InvalidArgumentError("It is not an instrument's code, such as USD or GRA.");
	return code;
};

const parseDate = (text: string): string => {
	const { dmy, mdy } = readDateCell(text) ?? {};
	const date = dmy ?? mdy;
	if (!date || (mdy ?? date) !== date) throw new InvalidArgumentError("Write it as YYYY-MM-DD.");
	return date;
};

const readClosesFrom = async (file: string, today: string, options: ReadOptions): Promise<DailyClose[]> => {
	try {
		if ((await stat(file)).size > MAX_FILE_BYTES) throw new OperatorError("The file is larger than 10 MB.");
		return readCloses(new TextDecoder().decode(await readFile(file)), today, options);
	} catch (error) {
		const cause =
			error instanceof OperatorError || error instanceof CsvError
				? error.message
				: codeOf(error) && `${file} can't be read (${codeOf(error)}).`;
		throw cause ? new OperatorError(`${cause}\nNothing was imported.`) : error;
	}
};

export const historyCommand = new Command("history").description("work with price history");

historyCommand
	.command("import")
	.description("load an instrument's daily closes from a CSV file into the database of DATA_DIR or DATABASE_URL")
	.argument("<file>", "a CSV file with a date and a price in each row")
	.requiredOption("--code <code>", "the instrument, such as USD", parseCode)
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
		`import a file that is over ${MAX_TIMES_OFF} times off, and remove the stored closes in its span that are as far off`,
	)
	.addHelpText("after", "\nAfter an import the database holds real prices, and the server needs FEEDS to start on it.")
	.action(async (file: string, { code, force, ...options }: ReadOptions & { code: string; force?: boolean }) => {
		const today = istanbulDate(Date.now());
		const closes = await readClosesFrom(file, today, options);
		const { db, close } = await openDatabase(readSettings(process.env));
		const removed = await importCloses(db, code, closes, today, force).finally(close);
		const [first, last] = [closes[0], closes.at(-1)];
		console.log(
			`Imported ${closes.length} closes for ${code}, from ${first?.date} (${first?.close}) to ${last?.date} (${last?.close}).`,
		);
		if (removed > 0)
			console.log(`Stored closes that were over ${MAX_TIMES_OFF} times off, and are removed or replaced: ${removed}.`);
	});
