import { setTimeout as sleep } from "node:timers/promises";
import { type ArchiveHealth, type FeedHealth, SECOND } from "@lira/core";
import PQueue from "p-queue";
import type { Context } from "../context";
import { requireMarketKind } from "../database/marketKind";
import { messageOf } from "../errors";
import type { PollOutcome } from "../feeds/poller";
import type { Feed } from "../feeds/reply";
import { dropFinePointsAfter, recordQuotes } from "../history/store";
import { BulletinKeeper } from "./bulletinKeeper";
import type { QuoteCache } from "./cache";
import { applyPoll } from "./pipeline";
import { type Publication, publicationOf } from "./publication";
import type { MarketState } from "./state";
import { loadMarketState, saveMarket, savePublication } from "./store";

/** How long new prices wait for a slow or locked database before they are served anyway. */
const STORE_WAIT = SECOND / 2;

export interface MarketSetup {
	feeds: readonly Feed[];
	sample: boolean;
	cache: QuoteCache;
	/** The least time between two requests to an archive. */
	archivePace?: number;
}

export interface RecordedPoll {
	gavePrices: boolean;
	wantsRecheck: boolean;
}

/** Takes each poll through the pipeline and the database to the prepared reply, one poll at a time. */
export class Market {
	private readonly queue = new PQueue({ concurrency: 1 });
	/** The withheld codes that the log has been told of, by feed. */
	private readonly reported = new Map<string, string[]>();
	private readonly archives = new Map<string, ArchiveHealth>();
	private readonly bulletins: BulletinKeeper;

	private constructor(
		private readonly context: Context,
		private readonly setup: MarketSetup,
		private state: MarketState,
	) {
		this.bulletins = new BulletinKeeper(context);
	}

	static async load(context: Context, setup: MarketSetup): Promise<Market> {
		return new Market(
			context,
			setup,
			await loadMarketState(
				context.db,
				setup.feeds.map(({ name }) => name),
			),
		);
	}

	record(feed: Feed, outcome: PollOutcome): Promise<RecordedPoll> {
		return this.queue.add(async () => {
			const { cache, sample } = this.setup;
			const before = this.state;
			const result = applyPoll(before, { feed, outcome, now: this.context.now(), sample });
			this.state = result.state;

			const made = publicationOf(result, sample);
			const publication = {
				...made,
				snapshot: made.snapshot ?? cache.publication.snapshot,
				archives: [...this.archives.values()],
				databaseFaults: this.context.faults.list().filter(({ job }) => job === "alarms"),
			};
			const health = publication.feeds.find(({ name }) => name === feed.name);
			if (health) this.report(health, before.feeds.get(feed.name)?.delivered.length === 0);
			const delivered = this.state.feeds.get(feed.name)?.delivered ?? [];
			const storing = this.store(before, publication).then(() =>
				Array.isArray(outcome) ? this.bulletins.keep(feed.name, outcome, delivered) : undefined,
			);
			await Promise.race([storing, sleep(STORE_WAIT, undefined, { ref: false })]);
			await cache.publish(publication);
			await storing;
			return { gavePrices: health?.ok === true, wantsRecheck: result.wantsRecheck };
		});
	}

	/** Progress goes into the publication, which is how it reaches the servers that follow. */
	recordArchive(health: ArchiveHealth): Promise<void> {
		return this.queue.add(async () => {
			const { db, log } = this.context;
			const { cache } = this.setup;
			this.archives.set(health.feed, health);
			const publication = { ...cache.publication, archives: [...this.archives.values()] };
			await savePublication(db, publication).catch((error: unknown) =>
				log.error({ feed: health.feed }, `The archive's progress could not be stored: ${messageOf(error)}`),
			);
			await cache.publish(publication);
		});
	}

	/** A database that is full or away must not stop good prices from being served. */
	private async store(before: MarketState, publication: Publication): Promise<void> {
		const { state } = this;
		const changedFeeds = [...state.feeds.keys()].filter((name) => state.feeds.get(name) !== before.feeds.get(name));
		try {
			const writing = this.context.db.transaction().execute(async (db) => {
				await requireMarketKind(db, this.setup.sample);
				await saveMarket(db, state, changedFeeds, publication);
				if (this.setup.sample) return;
				const isSetBack = state.clockSetBacks > before.clockSetBacks;
				if (isSetBack) await dropFinePointsAfter(db, state.polledAt);
				await recordQuotes(db, publication.snapshot?.quotes ?? [], state.polledAt);
			});
			await this.context.faults.watch("prices", writing);
		} catch (error) {
			this.context.log.error({ feed: changedFeeds[0] }, `The poll could not be stored: ${messageOf(error)}`);
		}
	}

	private report({ name: feed, ok, lastError, withheld }: FeedHealth, wasFailing: boolean): void {
		const { log } = this.context;
		if (!ok) log.warn({ feed }, `The poll failed: ${lastError?.message}`);
		else if (wasFailing) log.info({ feed }, `The feed gives ${this.state.feeds.get(feed)?.delivered.length} quotes`);
		// A lasting fault is logged when it starts and after a restart, not on every poll.
		for (const { code, reason } of withheld)
			if (!this.reported.get(feed)?.includes(code)) log.warn({ feed, code }, `${code} is withheld: ${reason}`);
		this.reported.set(
			feed,
			withheld.map(({ code }) => code),
		);
	}
}
