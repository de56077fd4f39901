import { categoryOf } from "@lira/core";
import type { FeedRow } from "../feeds/reply";
import { percentApart } from "../plausibility/prices";
import { impliedDollarRate, roughPrice } from "../plausibility/worth";
import type { Withheld } from "../quotes/state";

const PLAIN_PERCENT = 25;

/** The powers of ten that put withheld quotes right on their rough worth. */
export const plainScales = (rows: readonly FeedRow[], withheld: readonly Withheld[]): Record<string, number> => {
	const dollarRate = impliedDollarRate(rows);
	return Object.fromEntries(
		withheld.flatMap(({ code, scale }) => {
			// An exchange's reply implies no dollar rate, so a coin that is far off may only be old, or priced in dollars.
			if (!scale || categoryOf(code) === "crypto") return [];
			const sell = rows.findLast((row) => row.code === code)?.sell ?? NaN;
			return percentApart(sell * scale, roughPrice(code, dollarRate) ?? NaN) <= PLAIN_PERCENT ? [[code, scale]] : [];
		}),
	);
};
