import { type DateOrder, isSameMagnitude, type Language, MAX_TIMES_OFF, readDecimal } from "@lira/core";
import { OperatorError } from "../../errors";
import { isPrice } from "../../plausibility/prices";
import { chooseDateOrder, chooseDecimalMark, choosePriceColumn, DECIMAL_MARKS, type DecimalMark } from "./conventions";
import { readDateCell } from "./dates";
import type { DailyClose } from "./series";
import { digitsOf, hasExponent, isBlank, isFigure, readTable, type Row, type Table } from "./table";

export interface ReadOptions {
	/** Rows before this date are left out. */
	from?: string;
	column?: string;
	dateOrder?: DateOrder;
	decimal?: DecimalMark;
}

const readPrice = (cell: string, marks: Language): number => {
	if (/%|(?<!e)[-−]/i.test(cell)) return NaN;
	const digits = digitsOf(cell);
	return Number(hasExponent(cell) ? digits.replace(",", ".") : readDecimal(digits, marks)?.value);
};

const refuse = ({ line }: Row, problem: string): never => {
	throw new OperatorError(`Line ${line}: ${problem}.`);
};

const rejectUnitChanges = (closes: DailyClose[]): void => {
	const at = closes.findLastIndex(({ close }, index) => !isSameMagnitude(close, closes[index - 1]?.close ?? close));
	const [before, after] = [closes[at - 1], closes[at]];
	if (!before || !after) return;
	throw new OperatorError(
		`On ${after.date} the close goes from ${before.close} to ${after.close}, over ${MAX_TIMES_OFF} times off: the unit changed, or one of the two is wrong. ` +
			`Mend the file, or leave the earlier rows out with --from ${after.date}.`,
	);
};

/** A column's closes, oldest first. It refuses the whole file rather than drop or guess a price. */
export const readColumn = (table: Table, column: number, today: string, options: ReadOptions): DailyClose[] => {
	const { header, rows, dateColumn } = table;
	const order = options.dateOrder ?? chooseDateOrder(table);
	const marks = DECIMAL_MARKS[options.decimal ?? chooseDecimalMark(rows, column)];
	const closes = new Map<string, number>();
	const lastPriced = rows.findLastIndex(
		({ cells }) => isFigure(cells[column] ?? "") && readDateCell(cells[dateColumn] ?? ""),
	);

	for (const [at, row] of rows.entries()) {
		const [dateCell = "", priceCell = ""] = [row.cells[dateColumn], row.cells[column]];
		const readings = readDateCell(dateCell);
		const isTotal = at > lastPriced && !/^(\d|$)|\d{4}$/.test(dateCell);
		// A note, units, a repeated header, or a total or an average under the rows.
		if (!readings && (!isFigure(priceCell) || isTotal)) continue;
		const date = readings?.[order] ?? refuse(row, `"${dateCell}" is not a date`);
		if (date < (options.from ?? "") || isBlank(priceCell)) continue;

		if (header.length > 0 && row.cells.findLastIndex(Boolean) >= header.length)
			refuse(
				row,
				"it has more cells than the header. Quote numbers that have a comma, or separate cells with semicolons",
			);
		if (date > today) refuse(row, `${date} is in the future`);
		const close = readPrice(priceCell, marks);
		if (!isPrice(close)) refuse(row, `"${priceCell}" is not a price`);
		if ((closes.get(date) ?? close) !== close) refuse(row, `${date} has two closes, ${closes.get(date)} and ${close}`);
		closes.set(date, close);
	}

	const sorted = [...closes]
		.map(([date, close]) => ({ date, close }))
		.sort((one, other) => (one.date < other.date ? -1 : 1));
	rejectUnitChanges(sorted);
	return sorted;
};

/** The closes in a file of one instrument. */
export const readCloses = (text: string, today: string, options: ReadOptions): DailyClose[] => {
	const table = readTable(text);
	const closes = readColumn(table, choosePriceColumn(table, options.column), today, options);
	if (closes.length === 0)
		throw new OperatorError(`The file has no close${options.from ? ` on or after ${options.from}` : ""}.`);
	return closes;
};
