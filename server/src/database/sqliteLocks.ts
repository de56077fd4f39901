import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@lira/core";
import Sqlite from "better-sqlite3";
import { CompiledQuery, type DatabaseConnection, type QueryResult, SqliteDriver } from "kysely";
import { codeOf } from "../errors";

const LOCK_WAIT = 5 * SECOND;
const RETRY_EVERY = 20;

/** Waits for another process's write lock between turns of the event loop. SQLite's own wait would block every request. */
export class PatientDriver extends SqliteDriver {
	/** Shared, so that the statements that queue behind one that gave up don't each wait as long again. */
	private lockedSince: number | null = null;

	override async acquireConnection(): Promise<DatabaseConnection> {
		const connection = await super.acquireConnection();
		return {
			executeQuery: (query) => this.execute(connection, query),
			streamQuery: (query, chunkSize) => connection.streamQuery(query, chunkSize),
		};
	}

	/** It takes the write lock at once, since a transaction that has already read can't wait for it. */
	override async beginTransaction(connection: DatabaseConnection): Promise<void> {
		await connection.executeQuery(CompiledQuery.raw("begin immediate"));
		this.lockedSince = null;
	}

	/** SQLite rolls back by itself on a full disk, and the error of a second rollback would hide that cause. */
	override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
		await super.rollbackTransaction(connection).catch(() => undefined);
	}

	private async execute<Row>(connection: DatabaseConnection, query: CompiledQuery): Promise<QueryResult<Row>> {
		for (;;) {
			try {
				return await connection.executeQuery<Row>(query);
			} catch (error) {
				if (!codeOf(error)?.startsWith("SQLITE_BUSY")) throw error;
				this.lockedSince ??= performance.now();
				if (performance.now() - this.lockedSince > LOCK_WAIT) throw error;
				await sleep(RETRY_EVERY);
			}
		}
	}
}

/** Locks a file beside the database, until it is closed or the process ends. */
export const claimDataDir = (dataDir: string): Sqlite.Database => {
	const lock = new Sqlite(join(dataDir, "server.lock"), { timeout: 0 });
	try {
		return lock.exec("pragma journal_mode = memory; begin exclusive");
	} catch (error) {
		lock.close();
		throw codeOf(error) === "SQLITE_BUSY"
			? new Error("another server is running on it. Stop that one, set another DATA_DIR, or share PostgreSQL.")
			: error;
	}
};
