import { type Health, isFrozen, isSnapshotFrozen, isStale } from "@lira/core";
import type { Publication } from "./publication";

export const healthOf = (
	{ snapshot, feeds, disagreements = [], archives = [], databaseFaults: leaderFaults = [] }: Publication,
	now: number,
	polling: boolean,
	ownFaults: Health["databaseFaults"] = [],
): Health => {
	const { quotes = [], sample = false, fetchedAt = null } = snapshot ?? {};
	const frozen = quotes.filter((quote) => isFrozen(quote, now, sample)).map(({ code }) => code);
	const databaseFaults = polling ? ownFaults : [...leaderFaults, ...ownFaults];
	const stale = !snapshot || isStale(snapshot, now) || isSnapshotFrozen(snapshot, now);
	return {
		status: stale ? "stale" : databaseFaults.length > 0 ? "failing" : "ok",
		databaseFaults,
		stale,
		sample,
		polling,
		fetchedAt,
		quotes: quotes.length,
		frozen,
		disagreements,
		feeds,
		archives,
	};
};
