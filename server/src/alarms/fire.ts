import { randomUUID } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import { type Direction, isFrozen, type Quote, type QuoteSnapshot, toIso } from "@lira/core";
import { sql } from "kysely";
import type { Context } from "../context";
import type { Database } from "../database/tables";
import { interestOf } from "./interests";

/** Small enough that SQLite, which blocks the event loop, lets requests through between batches. */
const BATCH = 100;

export interface Trigger {
	quote: Quote;
	direction: Direction;
	sample: boolean;
	skipped?: { from: number; to: number };
	/** When it was served, for a price that is checked late. It fires no alarm that was armed after that. */
	servedAt?: number;
}

/** Only a current quote can fire an alarm. */
export const currentQuotes = (snapshot: QuoteSnapshot | null, now: number): Quote[] =>
	snapshot?.quotes.filter((quote) => !isFrozen(quote, now, snapshot.sample === true)) ?? [];

/** Marks a batch of the alarms that a quote reaches, or only `one`, and sends their messages. Call it inside a transaction. */
export const fireBatch = async (
	{ db, locksRows, now, push }: Context,
	{ quote, direction, sample, skipped, servedAt }: Trigger,
	one?: { owner: string; id: string },
): Promise<number> => {
	const reach = direction === "above" ? "<=" : ">=";
	const reached = db
		.selectFrom("alarms")
		.select(["owner", "id"])
		// The database uses the partial index only if this is a literal, not a parameter.
		.where("enabled", "=", sql.lit(1 as const))
		.where((where) => where.and({ code: quote.code, direction, ...one }))
		.where("level", reach, quote.sell)
		// Levels that lie between two feeds' prices were reached by a change of feed, not by the market.
		.$if(skipped !== undefined, (query) =>
			query.where(({ or, eb }) =>
				or([eb("level", reach, skipped?.from ?? 0), eb("level", direction === "above" ? ">" : "<", skipped?.to ?? 0)]),
			),
		)
		.$if(servedAt !== undefined, (query) => query.where("armed_at", "<=", servedAt ?? 0))
		.limit(BATCH);
	// PostgreSQL must lock the rows, so that one which another server changes meanwhile is judged again.
	const claimed = locksRows ? reached.forUpdate() : reached;
	const at = servedAt ?? now();
	const fired = await db
		.updateTable("alarms")
		.set({ enabled: 0, triggered_at: at })
		.where((where) => where(where.refTuple("owner", "id"), "in", claimed.$asTuple("owner", "id")))
		.returning(["owner", "id", "level"])
		.execute();

	await push.send(
		db,
		fired.map(({ owner, id, level }) => ({
			interest: interestOf(owner),
			message: {
				id: randomUUID(),
				kind: "alarm",
				alarmId: id,
				code: quote.code,
				direction,
				level,
				price: quote.sell,
				triggeredAt: toIso(at),
				sample,
			},
			sentAt: at,
			expiresAt: null,
		})),
	);
	return fired.length;
};

/** One statement that looks only at each instrument's nearest level, by index. */
const findReached = async (db: Database, triggers: readonly Trigger[]): Promise<Trigger[]> => {
	if (triggers.length === 0) return [];
	const prices = triggers.map(
		({ quote: { code, sell }, direction }, at) =>
			sql`(${sql.lit(at)}, ${code}, ${direction}, cast(${sell} as double precision))`,
	);
	const { rows } = await sql<{ place: number }>`
		with prices (place, code, way, sell) as (values ${sql.join(prices)})
		select place from prices where case way
		when 'above' then sell >= (select min(level) from alarms where enabled = 1 and alarms.code = prices.code and direction = 'above')
		else sell <= (select max(level) from alarms where enabled = 1 and alarms.code = prices.code and direction = 'below') end
	`.execute(db);
	return rows.flatMap(({ place }) => triggers[place] ?? []);
};

/** Fires every alarm that these prices reach. A batch and its messages commit together, so a crash neither loses nor repeats one. */
export const fireAlarms = async (
	context: Context,
	triggers: readonly Trigger[],
	signal?: AbortSignal,
): Promise<number> => {
	let total = 0;
	for (const trigger of await findReached(context.db, triggers)) {
		for (let fired = Infinity; fired > 0 && !signal?.aborted; total += fired) {
			fired = await context.db.transaction().execute((db) => fireBatch({ ...context, db }, trigger));
			await nextTurn();
		}
	}
	return total;
};
