import { Exact, GRAMS_PER_OUNCE } from "@lira/core";
import { scaled } from "../feeds/formats/values";
import type { FeedRow, PricedRow } from "../feeds/reply";
import type { Prices } from "../plausibility/prices";
import { feedCloseOf } from "./previousClose";

/** Each metal's ounce in dollars and its gram in lira. XPT and XPD are not instruments, only sources. */
const METALS = [
	{ ounce: "XAG", gram: "GUMUS" },
	{ ounce: "XPT", gram: "PLATIN" },
	{ ounce: "XPD", gram: "PALADYUM" },
];
const DERIVED_DIGITS = 7;

type Source = Omit<FeedRow, "prevClose" | "usdPrice"> & { prevClose?: number | null };

const follow = (code: string, source: Source, dollar: Source & Prices, toGram: boolean): FeedRow => {
	const through = (price: number, dollarRate: number): number => {
		const perGram = Exact.of(dollarRate).over(GRAMS_PER_OUNCE);
		return Number(scaled(price, toGram ? perGram : Exact.of(1).over(perGram)).toPrecision(DERIVED_DIGITS));
	};
	const [close, dollarClose] = [source, dollar].map(feedCloseOf);
	return {
		code,
		// Dividing each side by its own dollar rate could put buy above sell, so towards the ounce both use the sell rate.
		buy: source.buy && through(source.buy, toGram ? dollar.buy : dollar.sell),
		sell: through(source.sell, dollar.sell),
		prevClose: close && dollarClose ? through(close, dollarClose) : undefined,
		updatedAt: Math.min(source.updatedAt ?? Infinity, dollar.updatedAt ?? Infinity),
		daily: source.daily ?? dollar.daily,
	};
};

/** Rows for the metals that a reply gives in only one of their two forms. */
export const deriveMetals = (
	rows: ReadonlyMap<string, FeedRow>,
	accepted: ReadonlyMap<string, PricedRow>,
	dollar: (Source & Prices) | undefined,
): FeedRow[] => {
	if (!dollar) return [];
	const derived = METALS.flatMap(({ ounce, gram }) => {
		const source = ounce === "XAG" ? accepted.get(ounce) : rows.get(ounce);
		return source && !rows.has(gram) ? follow(gram, source, dollar, true) : [];
	});
	const silver = accepted.get("GUMUS");
	return silver && !rows.has("XAG") ? [...derived, follow("XAG", silver, dollar, false)] : derived;
};
