import { DATE_ORDERS, type DateOrder, foldText, type Language, readDecimal } from "@lira/core";
import { OperatorError } from "../../errors";
import { readDateCell } from "./dates";
import { digitsOf, isBlank, isFigure, type Row, type Table } from "./table";

// Infers a file's price column, decimal mark and date order. Where one is ambiguous, the error asks for an option.

export const DECIMAL_MARKS = { point: "en", comma: "tr" } as const satisfies Record<string, Language>;
export type DecimalMark = keyof typeof DECIMAL_MARKS;

/** Headers of a sell price, and then of a close. The central bank's sell series has an S after its currency. */
const PRICE_HEADERS = [
	/\b(sell|selling|ask|satis)\b|\bdk [a-z]{3} s\b/,
	/^(close|closing|kapanis|simdi|son|last)\b/,
	/^(price|fiyat|rate|kur|value|deger)\b/,
];

/** Headers of columns that look like a close but are not. */
const OTHER_HEADERS =
	/\b(buy|buying|bid|alis|open|acilis|high|yuksek|low|dusuk|volume|hacim|hac|change|fark)\b|\bdk [a-z]{3} a\b/;

const plainHeader = (cell: string): string =>
	foldText(cell)
		.replace(/[^a-z0-9]+/g, " ")
		.trim();

export const choosePriceColumn = ({ header, rows, dateColumn }: Table, wanted: string | undefined): number => {
	const numeric = [
		...new Set(rows.flatMap(({ cells }) => cells.flatMap((cell, at) => (isFigure(cell) ? at : [])))),
	].sort((one, other) => one - other);
	const list = (columns: number[]): string =>
		columns.map((at) => `${at + 1}${header[at] ? ` (${header[at]})` : ""}`).join(", ");
	const named = (matches: (name: string) => boolean): number[] =>
		numeric.filter((at) => matches(plainHeader(header[at] ?? "")));

	const isEmpty = (at: number): boolean =>
		rows.every(({ cells }) => isBlank(cells[at] ?? "") || !readDateCell(cells[dateColumn] ?? ""));
	const doubt = (cause: string): never => {
		throw new OperatorError(`${cause}. To import another price, choose from ${list(numeric)} with --column NUMBER.`);
	};

	const likeliest = (): number[] => {
		// With its Turkish letters lost, "Satış" can't be told from "Alış".
		if (numeric.length > 1 && numeric.some((at) => header[at]?.includes("\ufffd")))
			throw new OperatorError(
				`The headers are not UTF-8. Save the file as "CSV UTF-8", or choose from ${list(numeric)} with --column NUMBER.`,
			);
		for (const pattern of PRICE_HEADERS) {
			const columns = named((name) => pattern.test(name));
			if (columns.length > 0) return columns;
			const empty = header.findIndex((name, at) => pattern.test(plainHeader(name)) && isEmpty(at));
			if (empty >= 0) doubt(`Column ${list([empty])} has no prices`);
		}
		if (named((name) => !OTHER_HEADERS.test(name)).length === 0) doubt("No column is a sell price or a close");
		return numeric;
	};

	const candidates =
		wanted === undefined
			? likeliest()
			: /^\d+$/.test(wanted)
				? numeric.filter((at) => at + 1 === Number(wanted))
				: named((name) => name === plainHeader(wanted));
	const [column] = candidates;
	if (column === undefined)
		throw new OperatorError(`--column ${wanted} is none of the columns with numbers: ${list(numeric)}.`);
	if (candidates.length > 1)
		throw new OperatorError(
			`The close could be in any of the columns ${list(candidates)}. Choose one with --column NAME or --column NUMBER.`,
		);
	return column;
};

/** The decimal mark that a cell proves, if any. */
const markShownBy = (cell: string): DecimalMark | undefined => {
	const digits = digitsOf(cell);
	const reading = isFigure(cell) ? readDecimal(digits, "en") : null;
	const last = /[.,](?=\d*$)/.exec(digits)?.[0];
	if (!reading || reading.other !== undefined || !last) return undefined;
	const groups = digits.indexOf(last) < digits.lastIndexOf(last);
	return (last === ".") !== groups ? "point" : "comma";
};

export const chooseDecimalMark = (rows: Row[], column: number): DecimalMark => {
	const priceOf = ({ cells }: Row): string => cells[column] ?? "";
	const doubtful = rows.find((row) => readDecimal(digitsOf(priceOf(row)), "en")?.other !== undefined);
	if (!doubtful) return "point";

	const marksIn = (cells: string[]): DecimalMark[] => [...new Set(cells.flatMap((cell) => markShownBy(cell) ?? []))];
	const own = marksIn(rows.map(priceOf));
	const [mark, rival] = own.length > 0 ? own : marksIn(rows.flatMap(({ cells }) => cells));
	// Other columns may use another convention, so they can't be the only evidence that the mark separates thousands.
	const asDecimal = priceOf(doubtful).includes(",") ? "comma" : "point";
	if (mark && !rival && (own.length > 0 || mark === asDecimal)) return mark;
	throw new OperatorError(
		`Line ${doubtful.line}: the mark in "${priceOf(doubtful)}" could be a decimal mark or group thousands. Settle it with --decimal point or --decimal comma.`,
	);
};

export const chooseDateOrder = ({ rows, dateColumn }: Table): DateOrder => {
	const dated = rows.flatMap(({ line, cells }) => {
		const readings = readDateCell(cells[dateColumn] ?? "");
		return readings ? { line, cell: cells[dateColumn], ...readings } : [];
	});
	const [order, rival] = DATE_ORDERS.filter((each) => dated.every((date) => date[each]));
	const doubtful = dated.find(({ dmy, mdy }) => dmy !== mdy);
	if (order && !(rival && doubtful)) return order;
	const cause = order
		? "could have the day or the month first"
		: "and other dates disagree on whether the day or the month is first";
	throw new OperatorError(
		`Line ${doubtful?.line}: "${doubtful?.cell}" ${cause}. Settle it with --date-order dmy or --date-order mdy.`,
	);
};
