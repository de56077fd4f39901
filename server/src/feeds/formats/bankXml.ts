import { BULLETIN_TIME, Exact, istanbulMidnight } from "@lira/core";
import { FeedError } from "../reply";
import type { Adapter } from "./adapter";
import { fieldsOf, instantOf, numberOf, rowsOf, scaled } from "./values";

/** A central bank's daily bulletin. Only its ASCII parts are read, so its declared encoding doesn't matter. */
export const bankXml: Adapter = {
	matches: ({ xml }) => xml?.Tarih_Date !== undefined,
	read: ({ xml }) => {
		const bulletin = fieldsOf(xml?.Tarih_Date);
		const day = instantOf(bulletin["@_Tarih"]);
		if (!day) throw new FeedError("the reply is not a dated Tarih_Date bulletin");
		return rowsOf(bulletin.Currency).map((row) => {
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
				bulletin: true,
			};
		});
	},
};
