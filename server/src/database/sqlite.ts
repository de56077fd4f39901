import { mkdirSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, SqliteAdapter, type SqliteDatabase, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";
import type { Connection } from "./connection";
import { migrate } from "./migrations";
import { claimDataDir, PatientDriver } from "./sqliteLocks";
import type { Tables } from "./tables";

/** SQLite can roll a migration back, but Kysely assumes not, and would leave a failed one half applied. */
class TransactionalAdapter extends SqliteAdapter {
	override get supportsTransactionalDdl(): boolean {
		return true;
	}
}

/** Kysely prepares a statement for each query, which takes longer than running a small one. */
const withStatementCache = (database: Sqlite.Database): SqliteDatabase => {
	const statements = new LRUCache<string, Sqlite.Statement>({
		maxSize: 100_000,
		maxEntrySize: 1000,
		sizeCalculation: (_statement, text) => text.length,
		memoMethod: (text) => database.prepare(text),
	});
	return { close: () => database.close(), prepare: (text) => statements.memo(text) };
};

export const openSqlite = async (dataDir: string, serving: boolean): Promise<Connection> => {
	mkdirSync(dataDir, { recursive: true, mode: 0o700 });
	const claim = serving ? claimDataDir(dataDir) : null;
	const database = new Sqlite(join(dataDir, "lira-tracker.sqlite"));
	database.pragma("journal_mode = WAL");
	// An alarm that was acknowledged must survive a power cut.
	database.pragma("synchronous = FULL");
	// SQLite's default cache of 2 MB. The driver's 16 MB would duplicate the system's file cache.
	database.pragma("cache_size = -2000");
	const dialect = new SqliteDialect({ database });
	dialect.createAdapter = () => new TransactionalAdapter();
	dialect.createDriver = () => new PatientDriver({ database: withStatementCache(database) });
	database.pragma("busy_timeout = 0");
	const db = new Kysely<Tables>({ dialect });
	const close = (): Promise<void> => db.destroy().finally(() => claim?.close());
	await migrate(db).catch(async (error: unknown) => {
		await close();
		throw error;
	});
	return { db, locksRows: false, leads: async () => true, close };
};
