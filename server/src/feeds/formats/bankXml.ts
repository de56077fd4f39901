import { BULLETIN_TIME, Exact, istanbulMidnight } from "@lira/core";
import { XMLParser } from "fast-xml-parser";
import { FeedError, type FeedFormat } from "../reply";
import { type Fields, fieldsOf, instantOf, numberOf, scaled } from "./values";

const parser = new XMLParser({ ignoreAttributes: false, parseTagValue: false, processEntities: false });

const parseXml = (text: string): Fields => {
	try {
		return fieldsOf(parser.parse(text, true));
	} catch {
		throw new FeedError("the reply is not whole XML");
	}
};

/** A central bank's daily bulletin. Only its ASCII parts are read, so its declared encoding doesn't matter. */
export const readBankXml: FeedFormat = (text) => {
	const bulletin = fieldsOf(parseXml(text.trimStart()).Tarih_Date);
	const day = instantOf(bulletin["@_Tarih"]);
	if (!day) throw new FeedError("the reply is not a dated Tarih_Date bulletin");
	return [bulletin.Currency]
		.flat()
		.map(fieldsOf)
		.map((row) => {
			const unit = numberOf(row.Unit, "en") ?? 1;
			const perUnit = (value: unknown): number | undefined => {
				const price = numberOf(value, "en");
				return price && (unit > 0 ? scaled(price, Exact.of(1).over(unit)) : NaN);
			};
			return {
				code: String(row["@_Kod"] ?? row["@_CurrencyCode"]),
				buy: perUnit(row.ForexBuying),
				sell: perUnit(row.ForexSelling) ?? NaN,
				updatedAt: istanbulMidnight(day) + BULLETIN_TIME,
				daily: true,
			};
		});
};
