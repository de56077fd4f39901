import { GRAMS_PER_OUNCE } from "../instruments/metals";
import { Exact, percentChange } from "../numbers/exact";
import type { Book } from "../prices/book";

/** The instruments that each indicator rests on. */
export const INDICATOR_INPUTS = {
	basket: ["USD", "EUR"],
	parity: ["EUR", "USD"],
	goldSilver: ["ONS", "XAG"],
	premium: ["GRA", "ONS", "USD"],
	ounceInLira: ["ONS", "USD"],
	indexInDollars: ["XU100", "USD"],
} as const;

export type Indicator = keyof typeof INDICATOR_INPUTS;

/** From sell prices. A figure is null where one of its quotes is missing. */
export const indicatorsOf = (book: Book): Record<Indicator | "theoreticalGram" | "premiumPercent", Exact | null> => {
	const [usd, eur, gram, ounce, silver, index] = ["USD", "EUR", "GRA", "ONS", "XAG", "XU100"].map(
		(code) => book[code] && Exact.of(book[code].sell),
	);
	const ounceInLira = (ounce && usd && ounce.times(usd)) ?? null;
	const theoreticalGram = ounceInLira && ounceInLira.over(GRAMS_PER_OUNCE);
	return {
		basket: (usd && eur && usd.plus(eur).times(0.5)) ?? null,
		parity: (usd && eur?.over(usd)) ?? null,
		goldSilver: (silver && ounce?.over(silver)) ?? null,
		theoreticalGram,
		premium: (theoreticalGram && gram?.minus(theoreticalGram)) ?? null,
		premiumPercent: (theoreticalGram && gram && percentChange(gram, theoreticalGram)) ?? null,
		ounceInLira,
		indexInDollars: (usd && index?.over(usd)) ?? null,
	};
};
