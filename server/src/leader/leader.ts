import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { HOUR, SECOND } from "@lira/core";
import PQueue from "p-queue";
import { dropExpired } from "../alarms/expiry";
import { dueSummary, sendSummary } from "../alarms/summary";
import type { Context } from "../context";
import { messageOf } from "../errors";
import { keepPolling, type PollOutcome } from "../feeds/poller";
import { Recheck } from "../feeds/recheck";
import type { Feed } from "../feeds/reply";
import { healthOf } from "../quotes/health";
import { Market, type MarketSetup } from "../quotes/market";
import type { Publication } from "../quotes/publication";
import { ArchiveFiller } from "./archiveFiller";
import { UncheckedPrices } from "./uncheckedPrices";

const FIRST_POLL_WAIT = SECOND;
const EXPIRE_EVERY = HOUR;

/** Runs while this server leads: it polls the feeds, fills from their archives, fires the alarms and sends the summaries. */
export class Leader {
	private readonly stopped = new AbortController();
	/** A queue of its own, so that firing many alarms doesn't delay the polls. */
	private readonly firing = new PQueue({ concurrency: 1 });
	private readonly unpolledFeeds: Set<Feed>;
	private readonly polls: Promise<void>[];
	private readonly fills: Promise<void>[];
	private readonly recheck = new Recheck();
	private lastSummary: string | undefined;
	private lastExpiry = -Infinity;
	private expiring = Promise.resolve();

	private constructor(
		private readonly context: Context,
		private readonly setup: MarketSetup,
		private readonly market: Market,
		private readonly unchecked: UncheckedPrices,
	) {
		// Every feed listens for the stop, and Node takes over 10 listeners for a leak.
		setMaxListeners(0, this.stopped.signal);
		this.unpolledFeeds = new Set(setup.feeds);
		this.polls = setup.feeds.map((feed) =>
			keepPolling(feed, (outcome) => this.record(feed, outcome), this.recheck, this.stopped.signal),
		);
		this.fills = setup.feeds.map((feed) => this.fillFromArchive(feed));
	}

	static async start(context: Context, setup: MarketSetup, unchecked: UncheckedPrices): Promise<Leader> {
		return new Leader(context, setup, await Market.load(context, setup), unchecked);
	}

	/** Sends a summary that is due. After a start it first waits for each feed's poll, so as not to send stored prices. */
	async sendDueSummary(): Promise<void> {
		const { snapshot, clockSetBacks } = this.setup.cache.publication;
		const due = dueSummary(this.context.now(), clockSetBacks);
		if (!due || due.id === this.lastSummary || !snapshot || this.unpolledFeeds.size > 0) return;
		await sendSummary(this.context, due, snapshot);
		this.lastSummary = due.id;
	}

	/** Only while a feed's current prices bear the clock out, since one that ran years ahead would expire everything. */
	expireIfDue(): void {
		const now = this.context.now();
		const isDue = Math.abs(now - this.lastExpiry) >= EXPIRE_EVERY;
		if (!isDue || healthOf(this.setup.cache.publication, now, true).stale) return;
		this.lastExpiry = now;
		this.expiring = this.expiring
			.then(() => dropExpired(this.context, this.stopped.signal))
			.catch((error: unknown) => this.context.log.error(`Expired data could not be dropped: ${messageOf(error)}`));
	}

	async stop(): Promise<void> {
		this.stopped.abort();
		await Promise.all([...this.polls, ...this.fills, this.expiring]);
		await this.firing.onIdle();
	}

	private async fire(publication: Publication, servedAt: number): Promise<void> {
		await this.unchecked.fireWith(this.context, publication, servedAt, this.stopped.signal);
		// A read of each table that a firing needs, so that damage shows before an alarm is due.
		for (const table of ["alarms", "messages", "devices"] as const)
			await this.context.db.selectFrom(table).selectAll().limit(1).execute();
	}

	private async fillFromArchive(feed: Feed): Promise<void> {
		if (!feed.archive) return;
		const filler = new ArchiveFiller(this.context, {
			feed,
			archive: feed.archive,
			pace: this.setup.archivePace,
			report: (health) => this.market.recordArchive(health),
		});
		await filler.run(this.stopped.signal);
	}

	/** At the start, a later feed's prices must not be served just for having come a moment sooner. */
	private async waitForPreferred(feed: Feed): Promise<void> {
		const preferred = this.setup.feeds.slice(0, this.setup.feeds.indexOf(feed));
		const deadline = performance.now() + FIRST_POLL_WAIT;
		while (preferred.some((each) => this.unpolledFeeds.has(each)) && performance.now() < deadline) await sleep(10);
	}

	private async record(feed: Feed, outcome: PollOutcome): Promise<boolean> {
		if (this.unpolledFeeds.has(feed)) await this.waitForPreferred(feed);
		const { gavePrices, wantsRecheck } = await this.market.record(feed, outcome);
		this.unpolledFeeds.delete(feed);
		if (wantsRecheck) this.recheck.request(performance.now());

		const { publication } = this.setup.cache;
		const servedAt = this.context.now();
		this.firing
			.add(() => this.context.faults.watch("alarms", this.fire(publication, servedAt)))
			.catch((error: unknown) =>
				this.context.log.error(`Alarms could not be fired, and wait for the next poll: ${messageOf(error)}`),
			);
		return gavePrices;
	}
}
