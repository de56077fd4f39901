import { istanbulDate } from "@lira/core";
import type { Context } from "../context";
import { messageOf } from "../errors";
import type { FeedRow } from "../feeds/reply";
import { bulletinIn, saveBulletin } from "../history/bulletins";

/** Stores the central bank's bulletin from each poll that brings a new one, whichever feed is served. */
export class BulletinKeeper {
	/** The bulletin that was last stored, by feed. */
	private readonly stored = new Map<string, string>();

	constructor(private readonly context: Context) {}

	/** `plausible` lists the codes that passed the rules. */
	async keep(feed: string, rows: readonly FeedRow[], plausible: readonly string[]): Promise<void> {
		const { db, log, now } = this.context;
		const rates = bulletinIn(rows).filter(({ code, day }) => plausible.includes(code) && day <= istanbulDate(now()));
		const content = JSON.stringify(rates);
		if (rates.length === 0 || this.stored.get(feed) === content) return;
		try {
			await saveBulletin(db, rates);
			this.stored.set(feed, content);
		} catch (error) {
			log.error({ feed }, `The bulletin could not be stored, and waits for the next poll: ${messageOf(error)}`);
		}
	}
}
