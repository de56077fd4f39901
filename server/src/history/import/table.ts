import { parse } from "csv-parse/sync";
import { OperatorError } from "../../errors";
import { readDateCell } from "./dates";

export interface Row {
	line: number;
	cells: string[];
}

/** The dated part of a file, without its title and its empty rows. */
export interface Table {
	/** Empty if the file has none. */
	header: string[];
	rows: Row[];
	dateColumn: number;
}

const DELIMITERS = [",", ";", "\t", "|"];
/** Enough rows to get past any title. */
const ROWS_TO_JUDGE = 200;

/** A cell without the sign, the percent sign or the currency around its digits. */
export const digitsOf = (cell: string): string => cell.replace(/[\s'’%$₺€£]|TL|TRY|USD/gi, "").replace(/^[-+−]/, "");

export const isFigure = (cell: string): boolean => /^[.,]?\d[\d.,]*$/.test(digitsOf(cell)) && !readDateCell(cell);

const split = (text: string, delimiter: string, to?: number): Row[] => {
	const rows: Row[] = [];
	parse(text, {
		delimiter,
		to,
		record_delimiter: ["\r\n", "\n", "\r"],
		relax_column_count: true,
		relax_quotes: true,
		trim: true,
		skip_records_with_empty_values: true,
		on_record: (cells: string[], { lines }) => {
			rows.push({ line: lines, cells });
			return cells;
		},
	});
	return rows;
};

const datedColumnOf = ({ cells }: Row): number => (cells.some(isFigure) ? cells.findIndex(readDateCell) : -1);

const countDatedRows = (text: string, delimiter: string): number => {
	try {
		return split(text, delimiter, ROWS_TO_JUDGE).filter((row) => datedColumnOf(row) >= 0).length;
	} catch {
		// Quotes make no sense with the wrong delimiter.
		return 0;
	}
};

export const readTable = (text: string): Table => {
	const counts = DELIMITERS.map((delimiter) => countDatedRows(text, delimiter));
	const rows = split(text, DELIMITERS[counts.indexOf(Math.max(...counts))] ?? ",");

	// The median, so that a title with a date in it can't mislead.
	const columns = rows
		.slice(0, ROWS_TO_JUDGE)
		.map(datedColumnOf)
		.filter((column) => column >= 0)
		.sort((one, other) => one - other);
	const dateColumn = columns[columns.length >> 1];
	if (dateColumn === undefined) {
		throw new OperatorError(
			"No row has both a date and a price. Save the file as UTF-8 CSV, with dates such as 2024-12-30 or 30.12.2024.",
		);
	}

	const firstPriced = rows.findIndex((row) => datedColumnOf(row) === dateColumn);
	const isHeader = ({ cells }: Row): boolean =>
		cells.filter(Boolean).length > 1 && !cells.some((cell) => isFigure(cell) || readDateCell(cell));
	const headerAt = rows.slice(0, firstPriced).findLastIndex(isHeader);
	return { header: rows[headerAt]?.cells ?? [], rows: rows.slice(headerAt + 1), dateColumn };
};
