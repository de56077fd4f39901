import { categoryOf, DAY, Exact, type Instrument, instrumentOf, istanbulStartOf, MAX_HISTORY_GAP } from "@lira/core";
import type { Database } from "../../database/tables";
import { OperatorError } from "../../errors";
import { percentApart } from "../../plausibility/prices";
import { type DailyClose, derivedClose, holdsForMost, type Series } from "./series";
import { findLeadIn, findOverlaps, loadCloses } from "./storedCloses";

export type FileUnit = Instrument["quoteUnit"];
export const FILE_UNITS: readonly FileUnit[] = ["TRY", "USD"];

const RATE_REACH_DAYS = MAX_HISTORY_GAP / DAY;
/** Room for a coin's moves between nearby days, and too little to take a dollar for a lira. */
const UNIT_FITS_PERCENT = 25;

type RateOn = (date: string) => number | undefined;

/** Each day's stored USD close, or the nearest earlier one. */
const loadDollarRates = async (db: Database, { closes: [first] }: Series): Promise<RateOn> => {
	const stored = first ? await loadCloses(db, "USD", first.date, MAX_HISTORY_GAP) : [];
	const rates = new Map(stored.map(({ date, close }) => [istanbulStartOf(date), close]));
	return (date) => {
		const day = istanbulStartOf(date);
		return Array.from({ length: RATE_REACH_DAYS + 1 }, (_, back) => rates.get(day - back * DAY)).find(Boolean);
	};
};

/** Coins are quoted in lira, but most of their files are in dollars, and no rough worth tells the two apart. */
const inferCoinUnit = async (db: Database, series: Series): Promise<FileUnit> => {
	const overlaps = [...(await findLeadIn(db, series)), ...(await findOverlaps(db, series))];
	const rateOn = await loadDollarRates(db, series);
	const fits = (unit: FileUnit): boolean =>
		holdsForMost(overlaps, ({ stored, given }) => {
			const rate = unit === "TRY" ? 1 : rateOn(given.date);
			return rate !== undefined && percentApart(given.close * rate, stored.close) <= UNIT_FITS_PERCENT;
		});
	const [unit, rival] = FILE_UNITS.filter(fits);
	if (unit && !rival) return unit;
	throw new OperatorError(
		`${series.code} is quoted in lira, but most crypto files are in dollars, and no stored price settles which this one is in. ` +
			"Add --unit USD or --unit TRY.",
	);
};

export const inferUnit = async (db: Database, series: Series): Promise<FileUnit> =>
	categoryOf(series.code) === "crypto" ? inferCoinUnit(db, series) : instrumentOf(series.code).quoteUnit;

const rejectMissingRates = ({ closes }: Series, rateOn: RateOn): void => {
	const missing = closes.filter(({ date }) => !rateOn(date)).map(({ date }) => date);
	const [first, last] = [missing[0], missing.at(-1)];
	if (!last) return;
	const next = closes.find(({ date }) => date > last);
	throw new OperatorError(
		`The file is converted at each day's USD close, but none is stored for ${first === last ? last : `${missing.length} of its days, from ${first} to ${last}`}, or in the ${RATE_REACH_DAYS} days before. ` +
			`Import USD's history for those days first${next ? `, or leave them out with --from ${next.date}` : ""}.`,
	);
};

/** Converts a series that is in `unit` to its instrument's own. */
export const toQuoteUnit = async (db: Database, series: Series, unit: FileUnit): Promise<Series> => {
	const { code, closes } = series;
	if (unit === instrumentOf(code).quoteUnit) return series;
	if (code === unit) throw new OperatorError(`A file of ${code} can't be priced in ${unit}. Leave --unit out.`);
	const rateOn = await loadDollarRates(db, series);
	rejectMissingRates(series, rateOn);
	const convert = ({ date, close }: DailyClose): DailyClose =>
		derivedClose(date, Exact.of(close)[unit === "USD" ? "times" : "over"](rateOn(date) ?? NaN));
	return { code, closes: closes.map(convert) };
};
