import { STALE_AFTER } from "@lira/core";
import { checkFeedChange } from "../plausibility/feedChange";
import { checkMovement, hasMoved, isJump } from "../plausibility/movement";
import { type Candidate, isStepBack, observe, serveFirst, serveNext } from "./serveQuote";
import type { Reading, ServedQuote } from "./state";

/** Past this many repeats a held move is a lasting disagreement, and waits for the usual polls. */
const MAX_RECHECKS = 4;

export interface Selection {
	served: ServedQuote | undefined;
	held: { feed: string; reason: string }[];
	/** Asking the feeds again in a moment may settle a move. */
	wantsRecheck: boolean;
}

const isUnsettled = (candidate: Candidate, served: ServedQuote): boolean => {
	const seen = observe(candidate, served);
	const hasBuyJumped = candidate.feed === served.source && isJump(seen.code, served.buy, seen.buy);
	return seen.repeats < MAX_RECHECKS && (hasBuyJumped || hasMoved(seen, served));
};

const newestFirst = (one: Candidate, other: Candidate): number => other.reading.updatedAt - one.reading.updatedAt;

/** Current prices in the order of the list, with older stand-ins last. With none, only a newer price may replace the served one. */
const inOrderOfClaim = (candidates: readonly Candidate[], served: ServedQuote): Candidate[] => {
	const current = candidates.filter(({ isCurrent }) => isCurrent);
	if (current.length > 0)
		return current.sort((one, other) => Number(isStepBack(one, served)) - Number(isStepBack(other, served)));
	return candidates
		.filter(({ feed, reading }) => feed === served.source || reading.updatedAt > served.updatedAt)
		.sort(newestFirst);
};

/** A feed that answered after a jump keeps its say on it through a short outage, or one failed poll would let the jump in. */
const stillHasSay = ({ reading: { seenAt } }: Candidate, { jumpedAt = Infinity }: Reading, now: number): boolean =>
	seenAt > jumpedAt && now - seenAt < STALE_AFTER;

/**
 * Applies the rules that hold feeds against the served price: movement, and a change of feed.
 * `lapsed` has the last readings of the feeds whose latest poll gave none.
 */
export const selectQuote = (
	candidates: readonly Candidate[],
	lapsed: readonly Candidate[],
	served: ServedQuote | undefined,
	isServedCurrent: boolean,
	now: number,
): Selection => {
	if (!served) {
		const first = candidates.find(({ isCurrent }) => isCurrent) ?? candidates.toSorted(newestFirst)[0];
		return { served: first && serveFirst(first, now), held: [], wantsRecheck: false };
	}

	const unconfirmedFor = now - served.seenAt;
	const held: Selection["held"] = [];
	// A later feed that moves first is a reason to ask too, and serving a reading would take that move for its offset.
	const ending = (next: ServedQuote): Selection => ({
		served: next,
		held,
		wantsRecheck: candidates.some((each) => isUnsettled(each, each.feed === next.source ? next : served)),
	});

	for (const candidate of inOrderOfClaim(candidates, served)) {
		const seen = observe(candidate, served);
		const isSource = candidate.feed === served.source;
		const others = [...candidates, ...lapsed.filter((each) => stillHasSay(each, candidate.reading, now))]
			.filter((each) => each !== candidate && each.isCurrent && !each.reading.daily)
			.map((each) => observe(each, served));
		const change = {
			seen,
			served,
			isPreferred: candidate.isPreferred,
			isOlder: isStepBack(candidate, served),
			unconfirmedFor,
			isServedCurrent: isServedCurrent && served.replaces === undefined,
		};
		const rejection =
			checkMovement(seen, { served, isSource, others }) ?? (isSource ? undefined : checkFeedChange(change));
		if (!rejection) return ending(serveNext(candidate, served, candidates, now));

		held.push({ feed: candidate.feed, reason: rejection.reason });
		// A spike is over by the next poll, so it brings no change of feed either.
		if (isSource && seen.repeats === 0 && unconfirmedFor < STALE_AFTER) break;
	}
	return ending(served);
};
