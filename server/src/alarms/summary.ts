import {
	DAY,
	freshnessOf,
	HOUR,
	isIstanbulWeekend,
	isStale,
	istanbulMidnight,
	quotesBehind,
	type QuoteSnapshot,
	SUMMARY_CODES,
	toBook,
	toIso,
} from "@lira/core";
import type { Context } from "../context";
import type { Envelope } from "../pushGateway";
import { SUMMARY_INTEREST } from "./interests";

const SLOTS = [9 * HOUR, 12 * HOUR, 18 * HOUR];
/** A server that was down at the hour still sends that summary, if it is back within this. */
const CATCH_UP = HOUR;

interface DueSummary {
	/** From its slot, so that a restart or another server can't send it again. */
	id: string;
	slot: number;
	/** The next slot or midnight, so that Friday's never arrives on Saturday. */
	expiresAt: number;
}

/** One that was sent while the clock ran ahead must not stand for the real one, so a set-back changes the id. */
export const dueSummary = (now: number, clockSetBacks: number = 0): DueSummary | null => {
	const midnight = istanbulMidnight(now);
	const slot = SLOTS.find((time) => now >= midnight + time && now < midnight + time + CATCH_UP);
	if (slot === undefined || isIstanbulWeekend(now)) return null;
	return {
		id: `summary-${midnight + slot}${clockSetBacks > 0 ? `-${clockSetBacks}` : ""}`,
		slot: midnight + slot,
		expiresAt: midnight + (SLOTS.find((time) => time > slot) ?? DAY),
	};
};

export const sendSummary = async (
	{ db, push, now }: Context,
	{ id, slot, expiresAt }: DueSummary,
	snapshot: QuoteSnapshot,
): Promise<void> => {
	const sentAt = now();
	const sample = snapshot.sample === true;
	const quotes = quotesBehind(toBook(snapshot.quotes), SUMMARY_CODES);
	const freshness = freshnessOf(quotes, sentAt, sample);
	if (!freshness) return;

	const envelope: Envelope = {
		interest: SUMMARY_INTEREST,
		message: {
			id,
			kind: "summary",
			slot: toIso(slot),
			quotes: quotes.map(({ code, sell, prevClose, updatedAt }) => ({ code, sell, prevClose, updatedAt })),
			stale: isStale(snapshot, sentAt) || freshness.frozen || freshness.daily,
			sample,
		},
		sentAt,
		expiresAt,
	};
	await db.transaction().execute(async (inside) => {
		await inside.deleteFrom("messages").where("interest", "=", SUMMARY_INTEREST).where("id", "!=", id).execute();
		await push.send(inside, [envelope]);
	});
};
