import { SECOND } from "@lira/core";
import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Connection } from "./connection";
import { migrate } from "./migrations";
import type { Tables } from "./tables";

const POLLER_LOCK = 0x6c697261;
const TIMEOUT = 5 * SECOND;

// Our bigints are times in milliseconds and counts, which all fit a number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** A lost connection is handled where its query fails. Without a listener, the error event would end the process. */
const ignore = (): void => undefined;

/** Leadership is an advisory lock on a dedicated connection, so it is released when the leader's process ends. */
const createLeadership = (connectionString: string): Pick<Connection, "leads" | "close"> => {
	let client: pg.Client | null = null;
	let held = false;

	const close = async (): Promise<void> => {
		const closing = client;
		client = null;
		held = false;
		await closing?.end();
	};

	const leads = async (): Promise<boolean> => {
		try {
			if (!client) {
				client = new pg.Client({ connectionString, connectionTimeoutMillis: TIMEOUT, query_timeout: TIMEOUT }).on(
					"error",
					ignore,
				);
				await client.connect();
				// If the leader hangs or its machine vanishes, its session times out and the database frees the lock.
				await client.query("set idle_session_timeout = '20s'");
			}
			const { rows } = await client.query<{ held: boolean }>(
				held ? "select true as held" : `select pg_try_advisory_lock(${POLLER_LOCK}) as held`,
			);
			held = rows[0]?.held === true;
			return held;
		} catch (error) {
			await close();
			throw error;
		}
	};

	return { leads, close };
};

export const openPostgres = async (connectionString: string): Promise<Connection> => {
	const pool = new pg.Pool({
		connectionString,
		connectionTimeoutMillis: TIMEOUT,
		query_timeout: 60 * SECOND,
		idle_in_transaction_session_timeout: 30 * SECOND,
	});
	pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
	const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
	await migrate(db).catch(async (error: unknown) => {
		await db.destroy();
		throw error;
	});
	const leadership = createLeadership(connectionString);
	return {
		db,
		locksRows: true,
		leads: leadership.leads,
		close: async () => {
			await Promise.all([leadership.close(), db.destroy()]);
		},
	};
};
