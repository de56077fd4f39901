import { EventEmitter, once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE, SECOND } from "@lira/core";

export const RECHECK_AFTER = 2 * SECOND;
/** A feed that jumps about on every poll must not get the others called without end. */
const MAX_RECHECKS = 30;
const PERIOD = 10 * MINUTE;

/** Has the feeds asked again within seconds, to settle a large move. */
export class Recheck {
	private readonly events = new EventEmitter().setMaxListeners(0);
	private times: number[] = [];

	/** Answers whether the feeds will be asked. */
	request(now: number): boolean {
		this.times = this.times.filter((at) => Math.abs(now - at) < PERIOD);
		if (this.times.length >= MAX_RECHECKS) return false;
		// The feeds that answer one recheck all ask for the same next one.
		if (!this.times.some((at) => Math.abs(now - at) < SECOND)) this.times.push(now);
		this.events.emit("requested");
		return true;
	}

	/** Resolves when a recheck that is requested from now on is due, or when `signal` aborts. */
	async due(signal: AbortSignal): Promise<void> {
		await once(this.events, "requested", { signal })
			.then(() => sleep(RECHECK_AFTER, undefined, { signal }))
			.catch(() => undefined);
	}
}
