import { randomUUID } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import { type Direction, isFrozen, type Quote, type QuoteSnapshot, toIso } from "@lira/core";
import { sql } from "kysely";
import type { Context } from "../context";
import type { Database } from "../database/tables";
import { pricesForAlarms, type Publication } from "../quotes/publication";
import type { SkippedLevels } from "../quotes/state";
import { interestOf } from "./interests";

/** Small enough that SQLite, which blocks the event loop, lets requests through between batches. */
const BATCH = 100;

interface Trigger {
	quote: Quote;
	direction: Direction;
	sample: boolean;
	skipped?: SkippedLevels;
}

/** Only a current quote can fire an alarm. */
export const currentQuotes = (snapshot: QuoteSnapshot | null, now: number): Quote[] =>
	snapshot?.quotes.filter((quote) => !isFrozen(quote, now, snapshot.sample === true)) ?? [];

/** Marks a batch of the alarms that a quote reaches, or only `one`, and sends their messages. Call it inside a transaction. */
export const fireBatch = async (
	{ db, locksRows, now, push }: Context,
	{ quote, direction, sample, skipped }: Trigger,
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
		.limit(BATCH);
	// PostgreSQL must lock the rows, so that one which another server changes meanwhile is judged again.
	const claimed = locksRows ? reached.forUpdate() : reached;
	const at = now();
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

/** One statement that looks only at each instrument's nearest level above and below, by index. */
const findReached = async (db: Database, quotes: Quote[]): Promise<{ code: string; direction: Direction }[]> => {
	const prices = quotes.map(({ code, sell }) => sql`(${code}, cast(${sell} as double precision))`);
	const { rows } = await sql<{ code: string; direction: Direction }>`
		with prices (code, sell) as (values ${sql.join(prices)})
		select code, 'above' as direction from prices
			where sell >= (select min(level) from alarms where enabled = 1 and alarms.code = prices.code and direction = 'above')
		union all
		select code, 'below' as direction from prices
			where sell <= (select max(level) from alarms where enabled = 1 and alarms.code = prices.code and direction = 'below')
	`.execute(db);
	return rows;
};

/** Fires every alarm that a snapshot reaches. A batch and its messages commit together, so a crash neither loses nor repeats one. */
export const fireAlarms = async (context: Context, publication: Publication, signal?: AbortSignal): Promise<number> => {
	const snapshot = pricesForAlarms(publication);
	const quotes = currentQuotes(snapshot, context.now());
	let total = 0;
	for (const { code, direction } of quotes.length > 0 ? await findReached(context.db, quotes) : []) {
		const quote = quotes.find((each) => each.code === code);
		for (let fired = Infinity; quote && fired > 0 && !signal?.aborted; total += fired) {
			fired = await context.db
				.transaction()
				.execute((db) =>
					fireBatch(
						{ ...context, db },
						{ quote, direction, sample: snapshot?.sample === true, skipped: publication.skipped?.[code] },
					),
				);
			await nextTurn();
		}
	}
	return total;
};
