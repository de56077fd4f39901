import { isPrice, percentApart, type Prices, type Rejection, show } from "./prices";

const MAX_SPREAD_PERCENT = 50;

/** Rule 1, form: what is wrong with a row on its face. */
export const checkForm = ({ buy, sell, updatedAt }: Prices & { updatedAt?: number }): Rejection | undefined => {
	for (const [side, price] of Object.entries({ sell, buy })) {
		if (price === 0) return { reason: `the ${side} price is zero` };
		if (price < 0) return { reason: `the ${side} price is negative` };
		if (!isPrice(price)) return { reason: `the ${side} price is missing or not a number that a price can be` };
	}
	if (buy > sell) return { reason: `buy ${show(buy)} is above sell ${show(sell)}` };
	const spread = percentApart(sell, buy);
	if (spread > MAX_SPREAD_PERCENT) return { reason: `the spread is ${show(spread, 4)}%, over ${MAX_SPREAD_PERCENT}%` };
	return Number.isNaN(updatedAt) ? { reason: "its time can't be read" } : undefined;
};
