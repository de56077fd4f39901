import { FeedError } from "../reply";
import type { Adapter } from "./adapter";
import { fieldsOf, instantOf, numberOf, rowsOf } from "./values";

/** Our own QuoteSnapshot, so that any source can be adapted to it. */
export const snapshot: Adapter = {
	matches: ({ json }) => Array.isArray(fieldsOf(json).quotes),
	read: ({ json }) => {
		const { quotes, fetchedAt, sample } = fieldsOf(json);
		if (sample) throw new FeedError("the reply is marked as sample prices");
		return rowsOf(quotes).map((row) => ({
			code: typeof row.code === "string" ? row.code.trim().toUpperCase() : "",
			buy: numberOf(row.buy, "en"),
			sell: numberOf(row.sell, "en") ?? NaN,
			prevClose: numberOf(row.prevClose, "en"),
			changePct: numberOf(row.changePct, "en"),
			usdPrice: numberOf(row.usdPrice, "en"),
			updatedAt: instantOf(row.updatedAt) ?? instantOf(fetchedAt),
			daily: row.daily === true || undefined,
		}));
	},
};
