import { categoryOf, Exact, isInstrument } from "@lira/core";
import { OperatorError } from "../../errors";
import { chooseDateOrder } from "./conventions";
import { readColumn, type ReadOptions } from "./readCloses";
import { type DailyClose, derivedClose, type Series } from "./series";
import { readTable, type Table } from "./table";

// Reads a table with a column for each currency, in units per one unit of a base.

const LIRA = "TRY";

const isCurrency = (code: string): boolean => isInstrument(code) && categoryOf(code) === "currency";

/** The currency that a header names, as USD, EUR/USD or EURUSD. */
const codeIn = (header: string, base: string): string =>
	header.toUpperCase().replace(new RegExp(`^${base}[ /_-]?(?=[A-Z]{3}$)`), "");

const readColumns = (table: Table, base: string, today: string, options: ReadOptions): Map<string, DailyClose[]> => {
	const settled = { ...options, dateOrder: options.dateOrder ?? chooseDateOrder(table) };
	const columns = new Map<string, DailyClose[]>();
	for (const [column, header] of table.header.entries()) {
		const code = codeIn(header, base);
		if (!isCurrency(code) && code !== LIRA && code !== base) continue;
		if (columns.has(code)) throw new OperatorError(`The table has two ${code} columns. Remove one.`);
		try {
			columns.set(code, readColumn(table, column, today, settled));
		} catch (error) {
			throw error instanceof OperatorError ? new OperatorError(`Column ${code}: ${error.message}`) : error;
		}
	}
	return columns;
};

const rejectOtherBase = (base: string, own: readonly DailyClose[] = []): void => {
	const other = own.find(({ close }) => close !== 1);
	if (other)
		throw new OperatorError(
			`The table has ${other.close} for ${base} on ${other.date}, so its rates are not per 1 ${base}. Name the currency that they are per with --base.`,
		);
};

const rejectMissingLira = (base: string, { from }: ReadOptions): never => {
	throw new OperatorError(
		`The table has no rates${from ? ` on or after ${from}` : ""} under ${base === LIRA ? "a currency's code, such as USD" : `the header ${LIRA}, which lira prices are worked out from`}. ` +
			"For a file of one instrument's prices, use --code in place of --base.",
	);
};

/** Each known currency's closes in lira, the base's too. A day without a lira rate gives none. */
export const readRates = (text: string, base: string, today: string, options: ReadOptions): Series[] => {
	const columns = readColumns(readTable(text), base, today, options);
	rejectOtherBase(base, columns.get(base));
	const lira = columns.get(LIRA) ?? [];
	const liraPerBase = new Map(lira.map(({ date, close }) => [date, close]));
	const inLira = ({ date, close }: DailyClose): DailyClose[] => {
		const rate = base === LIRA ? 1 : liraPerBase.get(date);
		return rate ? [derivedClose(date, Exact.of(rate).over(close))] : [];
	};
	const others = [...columns].filter(([code]) => code !== base);
	const all = [
		{ code: base, closes: lira },
		...others.map(([code, rates]) => ({ code, closes: rates.flatMap(inLira) })),
	].filter(({ code, closes }) => isCurrency(code) && closes.length > 0);
	return all.length > 0 ? all : rejectMissingLira(base, options);
};
