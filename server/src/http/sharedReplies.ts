import { setImmediate as nextTurn } from "node:timers/promises";
import { MINUTE, SECOND } from "@lira/core";
import { LRUCache } from "lru-cache";
import PQueue from "p-queue";
import * as z from "zod";
import { HttpError } from "../errors";
import { type PreparedReply, prepareReply } from "../preparedReply";
import { QuoteCache } from "../quotes/cache";
import { problems } from "./problems";

/** Enough for every instrument over every range. */
const MAX_BYTES = 48_000_000;
/** zlib's output lies in a chunk of 16 KB, and there are two. */
const COMPRESSED_BYTES = 32 * 1024;
/** Without a poll, history still changes by an import, and as its range moves on. */
const GOOD_FOR = MINUTE;
/** While others are being worked out, one that is a poll behind will do for this long. */
const GOOD_WHILE_BUSY = 10 * SECOND;
const MAX_WAITING = 1000;

interface Entry {
	reply: PreparedReply;
	/** That of the prices that it was made beside. */
	edition: number;
	madeAt: number;
}

/** Replies from the database that are the same for everyone. Each is worked out once a poll, and only if it is asked for. */
export class SharedReplies {
	private readonly entries = new LRUCache<string, Entry>({
		maxSize: MAX_BYTES,
		sizeCalculation: ({ reply }) => reply.bodies.identity.length + COMPRESSED_BYTES,
	});
	private readonly waiting = new Map<string, Promise<PreparedReply>>();
	private readonly queue = new PQueue({ concurrency: 1 });

	constructor(
		private readonly quotes: QuoteCache,
		private readonly now: () => number,
	) {}

	get(key: string, load: () => Promise<unknown>): PreparedReply | Promise<PreparedReply> {
		const entry = this.entries.get(key);
		if (entry && this.isGood(entry)) return entry.reply;
		return this.waiting.get(key) ?? this.make(key, load, entry?.reply);
	}

	private isGood({ edition, madeAt }: Entry): boolean {
		const age = Math.abs(this.now() - madeAt);
		return edition === this.quotes.edition ? age < GOOD_FOR : this.waiting.size > 0 && age < GOOD_WHILE_BUSY;
	}

	private make(key: string, load: () => Promise<unknown>, before?: PreparedReply): Promise<PreparedReply> {
		if (this.waiting.size >= MAX_WAITING) throw new HttpError(503, "The server is busy. Try again.");
		const made = this.queue
			.add(async () => {
				// SQLite blocks the event loop, so other requests get a turn before each one.
				await nextTurn();
				const stamp = { edition: this.quotes.edition, madeAt: this.now() };
				const reply = await prepareReply(await load(), before);
				this.entries.set(key, { reply, ...stamp });
				return reply;
			})
			.finally(() => this.waiting.delete(key));
		this.waiting.set(key, made);
		return made;
	}
}

export const SHARED_RESPONSES = {
	304: z.undefined().describe("If-None-Match holds the current ETag"),
	...problems({ 500: "The database failed. Try again.", 503: "Over 1,000 replies are waiting to be worked out" }),
};
