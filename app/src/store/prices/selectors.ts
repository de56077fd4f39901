import { type Book, freshnessOf, isStale, MINUTE, type Quote, quotesBehind, toBook } from "@lira/core";
import { createSelector } from "@reduxjs/toolkit";
import { serverNow } from "@/modules/api/serverClock";
import type { AppState } from "@/store/rootReducer";
import type { CallOutcome } from "./connectionSlice";

export type PriceState = Pick<AppState, "snapshot" | "connection">;

export type Status = "live" | "refreshing" | "stale" | "offline";
/** Why the prices on screen are not live. */
export type StaleReason = Exclude<CallOutcome, "ok"> | "feedsDown" | "updating";

const NO_REPLY: readonly (StaleReason | null)[] = ["noNetwork", "unreachable", "timeout", "noServer"];

export const selectBook: (state: PriceState) => Book = createSelector(
	({ snapshot }: PriceState) => snapshot.saved,
	(saved) => toBook(saved?.quotes ?? []),
);

export const selectIsSample = ({ snapshot }: PriceState): boolean => snapshot.saved?.sample === true;

const selectOpeningTime: (state: PriceState) => number = createSelector(
	({ snapshot }: PriceState) => snapshot.clock,
	serverNow,
);

/** The server's time, to within a few seconds. */
export const selectNow = (state: PriceState): number => state.connection.now ?? selectOpeningTime(state);

export const selectFetchedAt = ({ snapshot }: PriceState): number | null =>
	snapshot.saved && Date.parse(snapshot.saved.fetchedAt);

export const selectStaleReason = (state: PriceState): StaleReason | null => {
	const { outcome, refreshing } = state.connection;
	if (outcome && outcome !== "ok") return outcome;
	const { saved } = state.snapshot;
	if (!saved || !isStale(saved, selectNow(state))) return null;
	// Prices that grew old while the app was away are about to be replaced.
	const isOverdue = (state.connection.checkedAt ?? 0) < selectNow(state) - 2 * MINUTE;
	return !outcome || (refreshing && isOverdue) ? "updating" : "feedsDown";
};

export const selectStatus = (state: PriceState): Status => {
	const { outcome, refreshing } = state.connection;
	if (refreshing || !outcome) return "refreshing";
	const reason = selectStaleReason(state);
	if (!reason) return "live";
	return NO_REPLY.includes(reason) ? "offline" : "stale";
};

/** While live, the latest successful refresh. Otherwise, when the prices were fetched. */
export const selectLastUpdate = (state: PriceState): number | null =>
	(selectStaleReason(state) ? null : state.connection.checkedAt) ?? selectFetchedAt(state);

/** In whole minutes, so that it changes no more often than its label does. */
export const ageSince = (state: PriceState, at: number): number =>
	Math.max(0, Math.floor((selectNow(state) - at) / MINUTE) * MINUTE);

/** What must be said about the quotes behind a figure. */
export interface AgeNote {
	/** Null when the quotes are current, unless it was asked for. */
	age: number | null;
	frozen: boolean;
	daily: boolean;
	closed: boolean;
}

export const ageNoteOf = (state: PriceState, quotes: readonly Quote[], always: boolean = false): AgeNote => {
	const freshness = freshnessOf(quotes, selectNow(state), selectIsSample(state));
	if (!freshness) return { age: null, frozen: false, daily: false, closed: false };
	const { asOf, frozen, daily, closed } = freshness;
	return { age: always || frozen || daily ? ageSince(state, asOf) : null, frozen, daily, closed };
};

export const selectQuotesBehind = (state: PriceState, codes: readonly string[]): Quote[] =>
	quotesBehind(selectBook(state), codes);
