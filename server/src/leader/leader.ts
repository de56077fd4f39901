import PQueue from "p-queue";
import { fireAlarms } from "../alarms/fire";
import { dueSummary, sendSummary } from "../alarms/summary";
import type { Context } from "../context";
import { messageOf } from "../errors";
import { keepPolling, type PollOutcome } from "../feeds/poller";
import type { Feed } from "../feeds/reply";
import { Market, type MarketSetup } from "../quotes/market";
import { pricesForAlarms } from "../quotes/store";

/** Runs while this server leads: it polls the feeds, fires the alarms and sends the summaries. */
export class Leader {
	private readonly stopped = new AbortController();
	/** A queue of its own, so that firing many alarms doesn't delay the polls. */
	private readonly firing = new PQueue({ concurrency: 1 });
	private readonly unpolledFeeds: Set<Feed>;
	private readonly polls: Promise<void>[];
	private lastSlot: number | undefined;

	private constructor(
		private readonly context: Context,
		private readonly setup: MarketSetup,
		private readonly market: Market,
	) {
		this.unpolledFeeds = new Set(setup.feeds);
		this.polls = setup.feeds.map((feed) =>
			keepPolling(feed, (outcome) => this.record(feed, outcome), this.stopped.signal),
		);
	}

	static async start(context: Context, setup: MarketSetup): Promise<Leader> {
		return new Leader(context, setup, await Market.load(context, setup));
	}

	/** Sends a summary that is due. After a start it first waits for each feed's poll, so as not to send stored prices. */
	async sendDueSummary(): Promise<void> {
		const due = dueSummary(this.context.now());
		const { snapshot } = this.setup.cache.publication;
		if (!due || due.slot === this.lastSlot || !snapshot || this.unpolledFeeds.size > 0) return;
		await sendSummary(this.context, due, snapshot);
		this.lastSlot = due.slot;
	}

	async stop(): Promise<void> {
		this.stopped.abort();
		await Promise.all(this.polls);
		await this.firing.onIdle();
	}

	private async record(feed: Feed, outcome: PollOutcome): Promise<boolean> {
		const gavePrices = await this.market.record(feed, outcome);
		this.unpolledFeeds.delete(feed);
		const snapshot = pricesForAlarms(this.setup.cache.publication);
		if (snapshot) {
			this.firing
				.add(() => fireAlarms(this.context, snapshot, this.stopped.signal))
				.catch((error: unknown) =>
					this.context.log.error(`Alarms could not be fired, and wait for the next poll: ${messageOf(error)}`),
				);
		}
		return gavePrices;
	}
}
