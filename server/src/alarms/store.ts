import { type Alarm, LIMITS, MAX_ALARMS_KEPT, type QuoteSnapshot, toIso } from "@lira/core";
import type { Selectable } from "kysely";
import type { Context } from "../context";
import type { Database, Tables } from "../database/tables";
import { HttpError } from "../errors";
import { lockDevice, removeFromDevice } from "./devices";
import { currentQuotes, fireBatch } from "./fire";
import { countWaiting } from "./mailbox";

/** Each firing stores a message until it is acknowledged. Past this many, no alarm can be enabled. */
const MAX_MESSAGES_WAITING = 1000;

type Row = Selectable<Tables["alarms"]>;
type AlarmEdit = Omit<Alarm, "state">;

const toAlarm = ({ id, code, direction, level, enabled, created_at, triggered_at }: Row): Alarm => ({
	id,
	code,
	direction,
	level,
	enabled: enabled === 1,
	state: triggered_at === null ? "active" : "triggered",
	createdAt: created_at,
	triggeredAt: triggered_at === null ? null : toIso(triggered_at),
});

export const listAlarms = async ({ db }: Context, owner: string): Promise<Alarm[]> =>
	(await db.selectFrom("alarms").selectAll().where("owner", "=", owner).orderBy("id").execute())
		.map(toAlarm)
		// As text, times in different zones or of different precision would sort wrongly.
		.sort((one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt));

export const deleteAlarm = async ({ db }: Context, owner: string, id: string): Promise<void> => {
	await removeFromDevice(db, owner, (inside) =>
		inside.deleteFrom("alarms").where("owner", "=", owner).where("id", "=", id).execute(),
	);
};

const enforceLimits = async (db: Database, owner: string, { id, enabled }: AlarmEdit): Promise<void> => {
	const others = await db
		.selectFrom("alarms")
		.select("enabled")
		.where("owner", "=", owner)
		.where("id", "!=", id)
		.execute();
	const limit = LIMITS.pro.alarms;
	if (enabled && others.filter((other) => other.enabled === 1).length >= limit)
		throw new HttpError(409, `A device can have at most ${limit} enabled alarms`);
	if (others.length >= MAX_ALARMS_KEPT)
		throw new HttpError(422, `A device can keep at most ${MAX_ALARMS_KEPT} alarms. Delete some first.`);
	if (enabled && (await countWaiting(db, owner)) >= MAX_MESSAGES_WAITING)
		throw new HttpError(422, `The device has ${MAX_MESSAGES_WAITING} messages waiting. Acknowledge some first.`);
};

/** Stores an alarm, and fires it at once if it is already true. Answers the alarm as it then stands. */
export const putAlarm = (
	context: Context,
	owner: string,
	edit: AlarmEdit,
	snapshot: QuoteSnapshot | null,
): Promise<Alarm> =>
	context.db.transaction().execute(async (db) => {
		const { id, code, direction, level, enabled, createdAt, triggeredAt } = edit;
		const own = db.selectFrom("alarms").selectAll().where("owner", "=", owner).where("id", "=", id);
		await lockDevice(db, owner, context.now());
		const stored = await (context.locksRows ? own.forUpdate() : own).executeTakeFirst();

		// It has fired since the sender last saw it, so this edit must not arm it again.
		const seenFiring = triggeredAt === null ? null : Date.parse(triggeredAt);
		if (stored && stored.triggered_at !== null && stored.triggered_at !== seenFiring) return toAlarm(stored);

		await enforceLimits(db, owner, edit);
		const fields = {
			code,
			direction,
			level,
			enabled: enabled ? 1 : 0,
			armed_at: context.now(),
			triggered_at: enabled ? null : stored ? stored.triggered_at : seenFiring,
		} as const;
		await db
			.insertInto("alarms")
			.values({ owner, id, created_at: createdAt, ...fields })
			.onConflict((conflict) => conflict.columns(["owner", "id"]).doUpdateSet(fields))
			.execute();

		const quote = currentQuotes(snapshot, context.now()).find((each) => each.code === code);
		if (quote && enabled)
			await fireBatch({ ...context, db }, { quote, direction, sample: snapshot?.sample === true }, { owner, id });
		return toAlarm(await own.executeTakeFirstOrThrow());
	});
