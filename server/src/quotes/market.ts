import { MINUTE } from "@lira/core";
import PQueue from "p-queue";
import type { Context } from "../context";
import { requireMarketKind } from "../database/marketKind";
import { messageOf } from "../errors";
import type { PollOutcome } from "../feeds/poller";
import type { Feed } from "../feeds/reply";
import { recordQuotes } from "../history/store";
import type { QuoteCache } from "./cache";
import { combineFeeds, feedsAhead, type FeedStates, isStepBack, newestGoodQuote } from "./combine";
import { type FeedState, NEW_FEED_STATE } from "./feedState";
import { feedHealthOf } from "./health";
import { loadFeedStates, type Publication, saveFeedState, savePublication } from "./store";
import { applyPoll } from "./validate";

/** How long after the start a feed may take to give its first reply, without being held to a lesser feed's prices. */
const RACE = 5 * MINUTE;

export interface MarketSetup {
	feeds: readonly Feed[];
	sample: boolean;
	cache: QuoteCache;
}

/** Takes each poll through validation and the database to the prepared reply, one poll at a time. */
export class Market {
	private readonly queue = new PQueue({ concurrency: 1 });
	private readonly reported = new Set<string>();
	private readonly statesAtStart: FeedStates;
	private readonly startedAt: number;

	private constructor(
		private readonly context: Context,
		private readonly setup: MarketSetup,
		private readonly states: Map<string, FeedState>,
	) {
		this.statesAtStart = new Map(states);
		this.startedAt = context.now();
	}

	static async load(context: Context, setup: MarketSetup): Promise<Market> {
		const stored = await loadFeedStates(context.db);
		return new Market(
			context,
			setup,
			new Map(setup.feeds.map(({ name }) => [name, stored.get(name) ?? NEW_FEED_STATE])),
		);
	}

	/** Answers whether the poll gave prices. */
	record(feed: Feed, outcome: PollOutcome): Promise<boolean> {
		return this.queue.add(async () => {
			const { cache, sample } = this.setup;
			const now = this.context.now();
			const before = this.states.get(feed.name) ?? NEW_FEED_STATE;
			const ahead = feedsAhead(this.states, feed.name);
			const settled = now - this.startedAt < RACE ? new Map([...this.statesAtStart, ...ahead]) : this.states;
			const state = applyPoll(outcome, {
				state: before,
				trust: feed.trust,
				elsewhere: (code) => newestGoodQuote(this.states, code),
				settled: (code) => newestGoodQuote(settled, code),
				preferred: (code) => newestGoodQuote(ahead, code),
				now,
			});
			this.states.set(feed.name, state);
			this.report(feed.name, before, state);

			const snapshot = combineFeeds(this.states, now, sample) ?? cache.publication.snapshot;
			const publication = {
				snapshot,
				steppedBack: snapshot?.quotes.filter((quote) => isStepBack(this.states, quote)).map(({ code }) => code),
				feeds: [...this.states].map(([name, each]) => feedHealthOf(name, each)),
			};
			await this.store(feed.name, state, publication);
			await cache.publish(publication);
			return state.delivered.length > 0;
		});
	}

	/** A database that is full or away must not stop good prices from being served. */
	private async store(name: string, state: FeedState, publication: Publication): Promise<void> {
		try {
			await this.context.db.transaction().execute(async (db) => {
				await requireMarketKind(db, this.setup.sample);
				await saveFeedState(db, name, state);
				await savePublication(db, publication);
				if (!this.setup.sample) await recordQuotes(db, publication.snapshot?.quotes ?? [], this.context.now());
			});
		} catch (error) {
			this.context.log.error({ feed: name }, `The poll could not be stored: ${messageOf(error)}`);
		}
	}

	private report(feed: string, before: FeedState, state: FeedState): void {
		const { log } = this.context;
		if (state.delivered.length === 0) log.warn({ feed }, `The poll failed: ${state.lastError?.message}`);
		else if (before.delivered.length === 0) log.info({ feed }, `The feed gives ${state.delivered.length} quotes`);
		for (const { code, reason } of state.withheld) {
			// A lasting fault is logged when it starts and after a restart, not on every poll.
			const isKnown = this.reported.has(feed) && before.withheld.some((known) => known.code === code);
			if (!isKnown) log.warn({ feed, code }, `${code} is withheld: ${reason}`);
		}
		this.reported.add(feed);
	}
}
