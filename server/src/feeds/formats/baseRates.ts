import { Exact, HOUR, istanbulMidnight } from "@lira/core";
import { isPrice } from "../../plausibility/prices";
import { FeedError } from "../reply";
import type { Adapter, Reply } from "./adapter";
import { type Fields, fieldsOf, instantOf, isCurrency, isFields, numberOf, rowsOf } from "./values";

/** Rates that have only a date are out by 16:00 in Frankfurt, which is this in Istanbul at the latest. */
const PUBLISHED_AT = 18 * HOUR;
const CROSS_DIGITS = 6;

interface Table {
	base: string;
	/** Units of each currency for one of the base. */
	rates: Fields;
	updatedAt: number | undefined;
}

const publishedOn = (date: unknown): number | undefined => {
	const at = instantOf(date);
	return at && at === istanbulMidnight(at) ? at + PUBLISHED_AT : at;
};

/** The envelope names no base: it is the euro. Of several days, the newest comes first. */
const tableInXml = ({ Envelope }: Fields): Table | undefined => {
	const [day] = rowsOf(fieldsOf(fieldsOf(Envelope).Cube).Cube);
	if (!day) return undefined;
	const rates = Object.fromEntries(rowsOf(day.Cube).map((row) => [String(row["@_currency"]), row["@_rate"]]));
	return { base: "EUR", rates, updatedAt: publishedOn(day["@_time"]) };
};

const tableInJson = (reply: Fields): Table | undefined => {
	const base = reply.base_code ?? reply.base;
	const rates = reply.rates ?? reply.conversion_rates;
	if (typeof base !== "string" || !isFields(rates)) return undefined;
	const time = reply.time_last_update_unix ?? reply.timestamp;
	return { base: base.toUpperCase(), rates, updatedAt: instantOf(time) ?? publishedOn(reply.date) };
};

const tableIn = ({ json, xml }: Reply): Table | undefined => (xml ? tableInXml(xml) : tableInJson(fieldsOf(json)));

/** Daily reference rates against any base, crossed into lira. Metals among them are left out: their unit is not ours. */
export const baseRates: Adapter = {
	matches: (reply) => tableIn(reply) !== undefined,
	read: (reply) => {
		const table = tableIn(reply);
		const rates: Fields = table ? { ...table.rates, [table.base]: 1 } : {};
		const lira = numberOf(rates.TRY, "en");
		if (!isPrice(lira)) throw new FeedError("the reply has no rate for the lira");
		const inLira = (rate: number | undefined): number => {
			if (!isPrice(rate)) return NaN;
			return rate === 1 ? lira : Exact.of(lira).over(rate).toNumber(CROSS_DIGITS);
		};
		return Object.keys(rates)
			.filter(isCurrency)
			.map((code) => ({ code, sell: inLira(numberOf(rates[code], "en")), updatedAt: table?.updatedAt, daily: true }));
	},
};
