import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@lira/core";
import type { Context } from "../context";
import { messageOf } from "../errors";
import type { MarketSetup } from "../quotes/market";
import { loadPublication } from "../quotes/store";
import { Leader } from "./leader";

const CHECK_EVERY = SECOND;

/** Checks each second whether this server leads. The leader polls the feeds, and the others serve what it stores. */
export class LeaderElection {
	private readonly stopped = new AbortController();
	private leader: Leader | null = null;
	private loop: Promise<void> = Promise.resolve();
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

	private async check(): Promise<void> {
		try {
			const leading = await this.leads().catch(async (error: unknown) => {
				await this.stepDown();
				throw error;
			});
			if (!leading) await this.stepDown();
			if (!this.leader) await this.setup.cache.publish(await loadPublication(this.context.db));
			if (leading) this.leader ??= await Leader.start(this.context, this.setup);
			await this.leader?.sendDueSummary();
			this.failing = false;
		} catch (error) {
			if (!this.failing) this.context.log.error(`The database doesn't answer: ${messageOf(error)}`);
			this.failing = true;
		}
	}

	private async stepDown(): Promise<void> {
		await this.leader?.stop();
		this.leader = null;
	}
}
