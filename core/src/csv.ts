import { Exact, type ExactLike } from "./numbers/exact";

/** A string is text, whatever it looks like. */
export type CsvCell = string | { decimal: string } | null | undefined;

export const csvNumber = (value: ExactLike | null, places: number): CsvCell =>
	value === null ? null : { decimal: Exact.of(value).round(places) };

// A spreadsheet would run these as a formula. An apostrophe before them keeps them text.
const FORMULA_START = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;

const writeCell = (cell: CsvCell): string => {
	if (!cell) return "";
	if (typeof cell !== "string") return cell.decimal.replace(".", ",");
	return `"${FORMULA_START.test(cell) ? "'" : ""}${cell.replace(/"/g, '""')}"`;
};

/** As Turkish Excel reads it: a byte order mark for UTF-8, semicolons between cells, and decimal commas. */
export const writeCsv = (rows: readonly (readonly CsvCell[])[]): string =>
	`\uFEFF${rows.map((row) => `${row.map(writeCell).join(";")}\r\n`).join("")}`;
