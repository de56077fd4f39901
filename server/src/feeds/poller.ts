import { setTimeout as sleep } from "node:timers/promises";
import { HOUR, MINUTE, SECOND } from "@lira/core";
import type { Recheck } from "./recheck";
import { type Feed, FeedError, type FeedRow } from "./reply";

const MAX_BACKOFF_FACTOR = 8;
const MAX_BACKOFF = 5 * MINUTE;
export const MAX_RETRY_AFTER = 24 * HOUR;

export type PollOutcome = FeedRow[] | FeedError;

/** The wait is unchanged after one failure, and doubles with each further one in a row. */
export const waitAfter = (interval: number, failures: number): number =>
	Math.max(interval, Math.min(interval * Math.min(2 ** (failures - 1), MAX_BACKOFF_FACTOR), MAX_BACKOFF));

const pollOnce = (feed: Feed, signal: AbortSignal): Promise<PollOutcome> =>
	feed
		.read(signal)
		.catch((error: unknown) => (error instanceof FeedError ? error : new FeedError("the reply could not be read")));

/** Polls one feed until `signal` aborts. `record` answers whether the poll gave prices. */
export const keepPolling = async (
	feed: Feed,
	record: (outcome: PollOutcome) => Promise<boolean>,
	recheck: Recheck,
	signal: AbortSignal,
): Promise<void> => {
	let failures = 0;
	while (!signal.aborted) {
		const round = new AbortController();
		const endRound = (): void => round.abort();
		signal.addEventListener("abort", endRound, { signal: round.signal });
		const recheckDue = recheck.due(round.signal);

		const started = performance.now();
		const outcome = await pollOnce(feed, signal);
		if (signal.aborted) return;
		failures = (await record(outcome)) ? 0 : failures + 1;

		const untilNext = waitAfter(feed.everySeconds * SECOND, failures) - (performance.now() - started);
		const asked = outcome instanceof FeedError ? Math.min(outcome.retryAfterMs, MAX_RETRY_AFTER) : 0;
		const nextDue = sleep(Math.max(untilNext, asked), undefined, { signal: round.signal }).catch(() => undefined);
		// A feed that is failing keeps to its back-off.
		await (failures > 0 ? nextDue : Promise.race([nextDue, recheckDue]));
		endRound();
	}
};
