import { type Book, type Quote, quotesBehind, toBook } from "@lira/core";
import { useMemo } from "react";
import { useAppSelector } from "@/store/hooks";
import type { Select } from "@/store/types";
import { selectBook } from "./selectors";

const FIGURES = ["buy", "sell", "prevClose", "usdPrice"] as const;

const hasSamePrices = (one: Quote[], other: Quote[]): boolean =>
	one.length === other.length &&
	one.every(
		(quote, at) => quote.code === other[at]?.code && FIGURES.every((figure) => quote[figure] === other[at]?.[figure]),
	);

/** The quotes behind these units. It renders again only when one of their prices changes, so take no time from it. */
export const useBook = (codes: readonly string[], select: Select<Book> = selectBook): Book => {
	const quotes = useAppSelector((state) => quotesBehind(select(state), codes), hasSamePrices);
	return useMemo(() => toBook(quotes), [quotes]);
};
