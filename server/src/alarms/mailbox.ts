import { CLOCK_TOLERANCE, type Message } from "@lira/core";
import type { Context } from "../context";
import type { Database } from "../database/tables";
import type { PushGateway } from "../pushGateway";
import { removeFromDevice } from "./devices";
import { interestOf, SUMMARY_INTEREST } from "./interests";

const MAX_MESSAGES_PER_CALL = 200;

/** The local PushGateway. It keeps each message until the app has collected and acknowledged it. */
export const mailboxGateway: PushGateway = {
	async send(transaction, envelopes) {
		if (envelopes.length === 0) return;
		const rows = envelopes.map(({ interest, message, sentAt, expiresAt }) => ({
			interest,
			id: message.id,
			body: JSON.stringify(message),
			sent_at: sentAt,
			expires_at: expiresAt,
		}));
		await transaction
			.insertInto("messages")
			.values(rows)
			.onConflict((conflict) => conflict.doNothing())
			.execute();
	},
};

/** A summary is one row for all devices. Each gets it if it had the summary on by then, until it has collected it. */
export const waitingMessages = async ({ db, now }: Context, owner: string): Promise<Message[]> => {
	const own = await db
		.selectFrom("messages")
		.select("body")
		.where("interest", "=", interestOf(owner))
		.orderBy("sent_at")
		.limit(MAX_MESSAGES_PER_CALL)
		.execute();
	const summaries = await db
		.selectFrom("messages")
		.innerJoin("devices", (join) => join.on("owner", "=", owner))
		.select("body")
		.where("interest", "=", SUMMARY_INTEREST)
		.where("sent_at", "<=", now() + CLOCK_TOLERANCE)
		.where("expires_at", ">", now())
		// A time in the future is from a clock that ran ahead.
		.where(({ or, eb, ref }) => or([eb("summary_since", "<=", ref("sent_at")), eb("summary_since", ">", now())]))
		.where(({ or, eb, ref }) => or([eb("collected_summary", "is", null), eb("collected_summary", "!=", ref("id"))]))
		.execute();
	return [...own, ...summaries].map(({ body }) => JSON.parse(body) as Message);
};

export const countWaiting = async (db: Database, owner: string): Promise<number> => {
	const { count } = await db
		.selectFrom("messages")
		.select(({ fn }) => fn.countAll<number>().as("count"))
		.where("interest", "=", interestOf(owner))
		.executeTakeFirstOrThrow();
	return count;
};

export const acknowledge = (context: Context, owner: string, id: string): Promise<void> =>
	removeFromDevice(context.db, owner, async (db) => {
		await db.deleteFrom("messages").where("interest", "=", interestOf(owner)).where("id", "=", id).execute();
		await db
			.updateTable("devices")
			.set({ collected_summary: id })
			.where("owner", "=", owner)
			.where((where) =>
				where.exists(
					where.selectFrom("messages").select("id").where("interest", "=", SUMMARY_INTEREST).where("id", "=", id),
				),
			)
			.execute();
	});
