import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@lira/core";
import PQueue from "p-queue";
import { fireAlarms } from "../alarms/fire";
import { dueSummary, sendSummary } from "../alarms/summary";
import type { Context } from "../context";
import { messageOf } from "../errors";
import { keepPolling, type PollOutcome } from "../feeds/poller";
import { Recheck } from "../feeds/recheck";
import type { Feed } from "../feeds/reply";
import { Market, type MarketSetup } from "../quotes/market";
import { ArchiveFiller } from "./archiveFiller";

const FIRST_POLL_WAIT = SECOND;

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

	private constructor(
		private readonly context: Context,
		private readonly setup: MarketSetup,
		private readonly market: Market,
	) {
		// Every feed listens for the stop, and Node takes over 10 listeners for a leak.
		setMaxListeners(0, this.stopped.signal);
		this.unpolledFeeds = new Set(setup.feeds);
		this.polls = setup.feeds.map((feed) =>
			keepPolling(feed, (outcome) => this.record(feed, outcome), this.recheck, this.stopped.signal),
		);
		this.fills = setup.feeds.map((feed) => this.fillFromArchive(feed));
	}

	static async start(context: Context, setup: MarketSetup): Promise<Leader> {
		return new Leader(context, setup, await Market.load(context, setup));
	}

	/** Sends a summary that is due. After a start it first waits for each feed's poll, so as not to send stored prices. */
	async sendDueSummary(): Promise<void> {
		const { snapshot, clockSetBacks } = this.setup.cache.publication;
		const due = dueSummary(this.context.now(), clockSetBacks);
		if (!due || due.id === this.lastSummary || !snapshot || this.unpolledFeeds.size > 0) return;
		await sendSummary(this.context, due, snapshot);
		this.lastSummary = due.id;
	}

	async stop(): Promise<void> {
		this.stopped.abort();
		await Promise.all([...this.polls, ...this.fills]);
		await this.firing.onIdle();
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
		this.firing
			.add(() => fireAlarms(this.context, publication, this.stopped.signal))
			.catch((error: unknown) =>
				this.context.log.error(`Alarms could not be fired, and wait for the next poll: ${messageOf(error)}`),
			);
		return gavePrices;
	}
}
