import { setTimeout as sleep } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { SECOND } from "@lira/core";
import type { Context } from "../context";
import { messageOf } from "../errors";
import type { MarketSetup } from "../quotes/market";
import { loadPublication } from "../quotes/store";
import { Leader } from "./leader";
import { UncheckedPrices } from "./uncheckedPrices";

const CHECK_EVERY = SECOND;

/** Checks each second whether this server leads. The leader polls the feeds, and the others serve what it stores. */
export class LeaderElection {
	private readonly stopped = new AbortController();
	private leader: Leader | null = null;
	private loop: Promise<void> = Promise.resolve();
	/** Kept here, since a database that is away also ends the lead for a while. */
	private readonly unchecked = new UncheckedPrices();
	private failing = false;

	constructor(
		private readonly context: Context,
		private readonly setup: MarketSetup,
		private readonly leads: () => Promise<boolean>,
	) {}

	get polling(): boolean {
		return this.leader !== null;
	}

	async start(): Promise<void> {
		await this.check();
		this.loop = this.checkUntilStopped();
	}

	async stop(): Promise<void> {
		this.stopped.abort();
		await this.loop;
		await this.stepDown();
	}

	private async checkUntilStopped(): Promise<void> {
		const { signal } = this.stopped;
		while (await sleep(CHECK_EVERY, true, { signal }).catch(() => false)) await this.check();
	}

	private async leadOrFollow(): Promise<void> {
		const leading = await this.leads().catch(async (error: unknown) => {
			await this.stepDown();
			throw error;
		});
		if (!leading) await this.stepDown();
		if (!this.leader) await this.follow();
		if (leading) this.leader ??= await Leader.start(this.context, this.setup, this.unchecked);
		await this.leader?.sendDueSummary();
		this.leader?.expireIfDue();
	}

	private async check(): Promise<void> {
		try {
			await this.context.faults.watch("coordination", this.leadOrFollow());
			this.failing = false;
		} catch (error) {
			if (!this.failing) this.context.log.error(`The database doesn't answer: ${messageOf(error)}`);
			this.failing = true;
		}
	}

	private async follow(): Promise<void> {
		const stored = await loadPublication(this.context.db);
		if (!isDeepStrictEqual(stored, this.setup.cache.publication)) await this.setup.cache.publish(stored);
		// What this server could not fire while it led.
		await this.unchecked.fireWith(this.context, { ...stored, snapshot: null }, this.context.now(), this.stopped.signal);
	}

	private async stepDown(): Promise<void> {
		await this.leader?.stop();
		this.leader = null;
		this.context.faults.clear("prices", "alarms");
	}
}
