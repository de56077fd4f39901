import {
	type Book,
	type Category,
	categoryOf,
	closedMarkets,
	freshnessOf,
	isFrozen,
	isSnapshotFrozen,
	isStale,
	MINUTE,
	newestPriceAt,
	type Quote,
	quotesBehind,
	toBook,
} from "@lira/core";
import { createSelector } from "@reduxjs/toolkit";
import { serverNow } from "@/modules/api/serverClock";
import type { AppState } from "@/store/rootReducer";
import type { CallOutcome } from "./connectionSlice";

export type PriceState = Pick<AppState, "snapshot" | "connection">;

export type Status = "live" | "refreshing" | "stale" | "offline" | "noPrices";
/** Why the prices on screen are not live. */
export type StaleReason = Exclude<CallOutcome, "ok"> | "feedsDown" | "frozen" | "updating";

const NO_REPLY: readonly (StaleReason | null)[] = ["noNetwork", "unreachable", "timeout", "noServer"];

export const selectBook: (state: PriceState) => Book = createSelector(
	({ snapshot }: PriceState) => snapshot.saved,
	(saved) => toBook(saved?.quotes ?? []),
);

export const selectHasPrices = ({ snapshot }: PriceState): boolean => snapshot.saved !== null;

export const selectIsSample = ({ snapshot }: PriceState): boolean => snapshot.saved?.sample === true;

const selectOpeningTime: (state: PriceState) => number = createSelector(
	({ snapshot }: PriceState) => snapshot.clock,
	serverNow,
);

/** The server's time, to within a few seconds. */
export const selectNow = (state: PriceState): number => state.connection.now ?? selectOpeningTime(state);

const selectFetchedAt = ({ snapshot }: PriceState): number | null =>
	snapshot.saved && Date.parse(snapshot.saved.fetchedAt);

const selectSaved = ({ snapshot }: PriceState): PriceState["snapshot"]["saved"] => snapshot.saved;

/** When the newest price was set. Null without prices, or if all are dated ahead. */
export const selectPricedAt: (state: PriceState) => number | null = createSelector(
	[selectSaved, selectNow],
	(saved, now) => saved && newestPriceAt(saved, now),
);

const selectAgeReason: (state: PriceState) => "feedsDown" | "frozen" | null = createSelector(
	[selectSaved, selectNow],
	(saved, now) => {
		if (!saved) return null;
		if (isStale(saved, now)) return "feedsDown";
		return isSnapshotFrozen(saved, now) ? "frozen" : null;
	},
);

export const selectStaleReason = (state: PriceState): StaleReason | null => {
	const { outcome, refreshing } = state.connection;
	if (outcome && outcome !== "ok") return outcome;
	const reason = selectAgeReason(state);
	if (!reason) return null;
	// Prices that grew old while the app was away are about to be replaced.
	const isOverdue = (state.connection.checkedAt ?? 0) < selectNow(state) - 2 * MINUTE;
	return !outcome || (refreshing && isOverdue) ? "updating" : reason;
};

const selectStatus = (state: PriceState): Status => {
	const { outcome, refreshing } = state.connection;
	if (refreshing || !outcome) return "refreshing";
	const reason = selectStaleReason(state);
	if (!reason) return "live";
	if (NO_REPLY.includes(reason)) return "offline";
	return selectHasPrices(state) ? "stale" : "noPrices";
};

/** While live, the latest successful refresh. Otherwise, when the prices were fetched. */
export const selectLastUpdate = (state: PriceState): number | null =>
	(selectStaleReason(state) ? null : state.connection.checkedAt) ?? selectFetchedAt(state);

/** In whole minutes, so that it changes no more often than its label does. */
export const ageSince = (state: PriceState, at: number): number =>
	Math.max(0, Math.floor((selectNow(state) - at) / MINUTE) * MINUTE);

/** What must be said about the quotes behind a figure. */
export interface AgeNote {
	/** Null when the quotes are current, unless it was asked for, and when one is dated ahead. */
	age: number | null;
	ahead: boolean;
	frozen: boolean;
	daily: boolean;
	closed: boolean;
}

export const ageNoteOf = (state: PriceState, quotes: readonly Quote[], always: boolean = false): AgeNote => {
	const freshness = freshnessOf(quotes, selectNow(state), selectIsSample(state));
	if (!freshness) return { age: null, ahead: false, frozen: false, daily: false, closed: false };
	const { asOf, ahead, frozen, daily, closed } = freshness;
	return { age: !ahead && (always || frozen || daily) ? ageSince(state, asOf) : null, ahead, frozen, daily, closed };
};

export const selectQuotesBehind = (state: PriceState, codes: readonly string[]): Quote[] =>
	quotesBehind(selectBook(state), codes);

export const selectHasCurrentQuote = (state: PriceState, code: string): boolean => {
	const quote = selectBook(state)[code];
	return quote !== undefined && !isFrozen(quote, selectNow(state), selectIsSample(state));
};

/** The date of the last session, for each closed market among these instruments'. */
export const selectLastSessions = (state: PriceState, codes: readonly string[]): Partial<Record<Category, string>> =>
	Object.fromEntries(
		closedMarkets(codes, selectNow(state), selectIsSample(state)).map(({ category, lastSession }) => [
			category,
			lastSession,
		]),
	);

export type Closure = "closed" | "partlyClosed";

/** The status of figures that sum up these instruments: a closed market's are not live. */
export const selectStatusOf = (state: PriceState, codes: readonly string[]): Status | Closure => {
	const status = selectStatus(state);
	if (status !== "live") return status;
	const closed = Object.keys(selectLastSessions(state, codes)).length;
	if (closed === 0) return status;
	return closed === new Set(codes.map(categoryOf)).size ? "closed" : "partlyClosed";
};
