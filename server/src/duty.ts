import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@lira/core";
import type { Context } from "./context";
import { messageOf } from "./errors";
import type { MarketSetup } from "./quotes/market";
import { loadPublication } from "./quotes/store";
import { Term } from "./term";

const ROUND = SECOND;

/** The work between requests. The server that leads polls the feeds, and the others follow what it stores. */
export class Duty {
	private readonly stopped = new AbortController();
	private term: Term | null = null;
	private rounds: Promise<void> = Promise.resolve();
	private failing = false;

	constructor(
		private readonly context: Context,
		private readonly setup: MarketSetup,
		private readonly leads: () => Promise<boolean>,
	) {}

	get polling(): boolean {
		return this.term !== null;
	}

	async start(): Promise<void> {
		await this.round();
		this.rounds = this.keepGoing();
	}

	async stop(): Promise<void> {
		this.stopped.abort();
		await this.rounds;
		await this.stepDown();
	}

	private async keepGoing(): Promise<void> {
		const { signal } = this.stopped;
		while (await sleep(ROUND, true, { signal }).catch(() => false)) await this.round();
	}

	private async round(): Promise<void> {
		try {
			const leading = await this.leads().catch(async (error: unknown) => {
				await this.stepDown();
				throw error;
			});
			if (!leading) await this.stepDown();
			if (!this.term) await this.setup.board.publish(await loadPublication(this.context.db));
			if (leading) this.term ??= await Term.begin(this.context, this.setup);
			await this.term?.keepSchedule();
			this.failing = false;
		} catch (error) {
			if (!this.failing) this.context.log.error(`The database doesn't answer: ${messageOf(error)}`);
			this.failing = true;
		}
	}

	private async stepDown(): Promise<void> {
		await this.term?.end();
		this.term = null;
	}
}
