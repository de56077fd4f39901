import { categoryOf, DAY, isInstrument } from "@lira/core";
import { percentApart } from "../../plausibility/prices";
import type { FeedRow } from "../reply";
import type { Adapter } from "./adapter";
import { type Fields, fieldsOf, instantOf, numberOf, rowsOf } from "./values";

const MAX_PERCENT_FROM_TETHER_PAIR = 10;

type Ticker = Omit<FeedRow, "code">;

const pairsIn = (json: unknown): Fields[] =>
	rowsOf(fieldsOf(json).data ?? json).filter((row) => typeof (row.pair ?? row.symbol) === "string");

const sellOf = (row: Fields): unknown => row.ask ?? row.askPrice ?? row.price ?? row.last ?? row.lastPrice;

const tickerOf = (row: Fields): Ticker => ({
	buy: numberOf(row.bid ?? row.bidPrice, "en"),
	sell: numberOf(sellOf(row), "en") ?? NaN,
	updatedAt: instantOf(row.timestamp ?? row.closeTime),
});

/** With neither a bid nor a time, an old last price shows only against the coin's price in Tether. */
const isLeftBehind = (code: string, sell: number, tickers: ReadonlyMap<string, Ticker>): boolean => {
	const throughTether = (tickers.get(`${code}USDT`)?.sell ?? NaN) * (tickers.get("USDTTRY")?.sell ?? NaN);
	return throughTether > 0 && percentApart(sell, throughTether) > MAX_PERCENT_FROM_TETHER_PAIR;
};

/** A crypto exchange's tickers. Its changes are over 24 hours, not since a close, so they are unused. */
export const exchangeJson: Adapter = {
	matches: ({ json }) => pairsIn(json).some((row) => sellOf(row) !== undefined),
	read: ({ json }) => {
		const tickers = new Map(
			pairsIn(json).map((row) => [
				String(row.pair ?? row.symbol)
					.toUpperCase()
					.replace(/[-_/]/, ""),
				tickerOf(row),
			]),
		);
		const newest = [...tickers.values()].reduce((latest, { updatedAt }) => Math.max(latest, updatedAt || 0), 0);
		return [...tickers].flatMap(([pair, ticker]) => {
			const code = /^(.+)TRY$/.exec(pair)?.[1];
			if (!code || !isInstrument(code) || categoryOf(code) !== "crypto") return [];
			const { buy, sell, updatedAt = newest } = ticker;
			const isDelisted =
				(buy ?? sell) === 0 || newest - updatedAt > DAY || (buy === undefined && isLeftBehind(code, sell, tickers));
			return isDelisted ? [] : { code, ...ticker };
		});
	},
};
