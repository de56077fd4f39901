import { foldText } from "@lira/core";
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

/** In a tie the comma is chosen last, since it also occurs inside numbers and dates. */
const DELIMITERS = [";", "\t", "|", ","];
/** Enough rows to get past any title. */
const ROWS_TO_JUDGE = 200;

/** A cell without the sign, the percent sign or the currency around its digits. */
export const digitsOf = (cell: string): string => cell.replace(/[\s'’%$₺€£]|TL|TRY|USD/gi, "").replace(/^[-+−]/, "");

/** Spreadsheets write very small prices as 1.2E-05. */
export const hasExponent = (cell: string): boolean => /^\d+([.,]\d+)?e[-+]?\d+$/i.test(digitsOf(cell));

export const isFigure = (cell: string): boolean =>
	hasExponent(cell) || (/^[.,]?\d[\d.,]*$/.test(digitsOf(cell)) && !readDateCell(cell));

/** How files mark a day without a price. */
export const isBlank = (cell: string): boolean => /^(|null|nan|none|nd|#?n\/?a|#yok|[-–—.]+)$/i.test(cell);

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
		// The wrong delimiter can make quoted cells unparsable.
		return 0;
	}
};

/** Of the rows above the prices, the one that names the columns. A title may come before it, and units after it. */
const findHeader = (above: Row[], dateColumn: number): Row | undefined => {
	const worded = above.filter(
		({ cells }) => cells.filter(Boolean).length > 1 && !cells.some((cell) => isFigure(cell) || readDateCell(cell)),
	);
	const namesDate = ({ cells }: Row): boolean => /^(date|tarih)$/.test(foldText(cells[dateColumn] ?? ""));
	const namesEach = ({ cells }: Row): boolean =>
		!isBlank(cells[dateColumn] ?? "") && new Set(cells.filter(Boolean)).size === cells.filter(Boolean).length;
	return worded.findLast(namesDate) ?? worded.findLast(namesEach) ?? worded.at(-1);
};

export const readTable = (text: string): Table => {
	const counts = DELIMITERS.map((delimiter) => countDatedRows(text, delimiter));
	const most = Math.max(...counts);
	const rows = split(text, (most > 0 && DELIMITERS[counts.indexOf(most)]) || ",");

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
	const header = findHeader(rows.slice(0, firstPriced), dateColumn);
	return { header: header?.cells ?? [], rows: header ? rows.slice(rows.indexOf(header) + 1) : rows, dateColumn };
};
