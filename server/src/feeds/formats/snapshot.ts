import { FeedError, type FeedFormat } from "../reply";
import { fieldsOf, instantOf, numberOf, parseJson } from "./values";

/** Our own QuoteSnapshot, so that any source can be adapted to it. */
export const readSnapshotJson: FeedFormat = (text) => {
	const { quotes, fetchedAt, sample } = parseJson(text);
	if (sample) throw new FeedError("the reply is marked as sample prices");
	if (!Array.isArray(quotes)) throw new FeedError('the reply has no "quotes" list');
	return quotes
		.map(fieldsOf)
		.map((row) => ({
			code: typeof row.code === "string" ? row.code.trim().toUpperCase() : "",
			buy: numberOf(row.buy, "en"),
			sell: numberOf(row.sell, "en") ?? NaN,
			prevClose: numberOf(row.prevClose, "en"),
			changePct: numberOf(row.changePct, "en"),
			usdPrice: numberOf(row.usdPrice, "en"),
			updatedAt: instantOf(row.updatedAt) ?? instantOf(fetchedAt),
			daily: row.daily === true || undefined,
		}));
};
