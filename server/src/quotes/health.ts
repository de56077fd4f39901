import { type FeedHealth, type Health, isFrozen, isStale, toIso } from "@lira/core";
import type { FeedState } from "./feedState";
import type { Publication } from "./store";

export const feedHealthOf = (name: string, { delivered, lastSuccess, lastError, withheld }: FeedState): FeedHealth => ({
	name,
	ok: delivered.length > 0,
	lastSuccess: lastSuccess === null ? null : toIso(lastSuccess),
	lastError: lastError && { at: toIso(lastError.at), message: lastError.message },
	withheld: withheld.map(({ code, reason }) => ({ code, reason })),
});

export const healthOf = ({ snapshot, feeds }: Publication, now: number, polling: boolean): Health => {
	const { quotes = [], sample = false, fetchedAt = null } = snapshot ?? {};
	const frozen = quotes.filter((quote) => isFrozen(quote, now, sample)).map(({ code }) => code);
	const stale = !snapshot || isStale(snapshot, now) || frozen.length === quotes.length;
	return { status: stale ? "stale" : "ok", stale, sample, polling, fetchedAt, quotes: quotes.length, frozen, feeds };
};
