import { setTimeout as sleep } from "node:timers/promises";
import { type ArchiveHealth, HOUR, istanbulDate, SECOND, toIso, yearBefore } from "@lira/core";
import type { Context } from "../context";
import { messageOf } from "../errors";
import { MAX_RETRY_AFTER } from "../feeds/poller";
import { type Archive, type Feed, FeedError } from "../feeds/reply";
import { loadArchiveDays, saveArchiveDay } from "../history/archiveDays";
import { bulletinIn, type BulletinRate, bulletinTimes, loadNeighbourSells } from "../history/bulletins";
import { screenReply } from "../quotes/screenReply";

const MAX_BACKOFF = HOUR;
/** No holiday is this many working days long. */
const SUSPECT_EMPTY_DAYS = 10;

interface FillerSetup {
	feed: Feed;
	archive: Archive;
	report: (health: ArchiveHealth) => Promise<void>;
	/** The least time between two requests. */
	pace?: number;
}

/** Fills the past year from one feed's archive of bulletins, newest first, and then each day as it passes. */
export class ArchiveFiller {
	private plannedOn: string | undefined;
	private total = 0;
	private pending: string[] = [];
	private hasFound = false;
	private lastError: ArchiveHealth["lastError"] = null;
	/** The withheld codes that the log has been told of. */
	private readonly reported = new Set<string>();

	constructor(
		private readonly context: Context,
		private readonly setup: FillerSetup,
	) {}

	async run(signal: AbortSignal): Promise<void> {
		const { pace = SECOND, report } = this.setup;
		let failures = 0;
		let wait = 0;
		while (await sleep(wait, true, { signal }).catch(() => false)) {
			wait = pace;
			const today = istanbulDate(this.context.now());
			const day = today === this.plannedOn ? this.pending[0] : undefined;
			if (today === this.plannedOn && !day) continue;
			try {
				await (day ? this.fill(day, signal) : this.plan(today));
				failures = 0;
				this.reviewErrors();
			} catch (error) {
				if (signal.aborted) return;
				this.recordFailure(day, error);
				const asked = error instanceof FeedError ? Math.min(error.retryAfterMs, MAX_RETRY_AFTER) : 0;
				wait = Math.max(Math.min(pace * 2 ** failures++, MAX_BACKOFF), asked);
			}
			await report(this.health);
		}
	}

	private get health(): ArchiveHealth {
		const { total, pending, lastError } = this;
		return { feed: this.setup.feed.name, done: total - pending.length, total, lastError };
	}

	/** Today is left to the polls: its bulletin may not be out, and its close is still to come. */
	private async plan(today: string): Promise<void> {
		const first = yearBefore(today);
		const days = bulletinTimes(first, today).map(istanbulDate);
		const done = await loadArchiveDays(this.context.db, this.setup.archive.id, first);
		this.total = days.length;
		this.pending = days.filter((day) => !done.has(day));
		this.hasFound = [...done.values()].includes(true);
		this.plannedOn = today;
	}

	private async fill(day: string, signal: AbortSignal): Promise<void> {
		const rates = await this.readBulletin(day, signal);
		await saveArchiveDay(this.context.db, this.setup.archive.id, day, rates);
		this.hasFound ||= rates.length > 0;
		this.pending.shift();
	}

	private async readBulletin(day: string, signal: AbortSignal): Promise<BulletinRate[]> {
		const { feed, archive } = this.setup;
		const reply = await archive.read(day, signal);
		if (!reply) return [];
		const misdated = bulletinIn(reply).find((rate) => rate.day !== day);
		if (misdated) throw new FeedError(`the reply is the bulletin of ${misdated.day}`);

		const neighbours = await loadNeighbourSells(this.context.db, day);
		const { rows, withheld, failure } = screenReply(reply, {
			servedSell: (code) => neighbours.get(code),
			dollar: undefined,
			trust: feed.trust,
		});
		if (failure) throw new FeedError(failure);
		for (const { code, reason } of withheld) {
			if (this.reported.has(code)) continue;
			this.reported.add(code);
			this.context.log.warn({ feed: feed.name, code }, `${code} is withheld from the bulletin of ${day}: ${reason}`);
		}
		return bulletinIn(rows);
	}

	/** A wrong pattern answers 404 for every day, which must not pass for a filled year. */
	private reviewErrors(): void {
		if (!this.hasFound && this.health.done >= SUSPECT_EMPTY_DAYS)
			this.setError("no day has had a bulletin, so check the archive's address pattern");
		else if (this.pending.length === 0) this.lastError = null;
	}

	private recordFailure(day: string | undefined, error: unknown): void {
		// The day goes last, so that one bad bulletin doesn't hold up the rest.
		if (day) this.pending = [...this.pending.slice(1), day];
		// Only a FeedError's message is fit for everyone to read.
		const cause = error instanceof FeedError ? error.message : "the bulletins could not be read or stored";
		this.setError(day ? `${day}: ${cause}` : cause);
		this.context.log.warn({ feed: this.setup.feed.name, day }, `The archive could not be filled: ${messageOf(error)}`);
	}

	private setError(message: string): void {
		this.lastError = { at: toIso(this.context.now()), message };
	}
}
