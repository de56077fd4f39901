import { mkdirSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, SqliteAdapter, type SqliteDatabase, SqliteDialect } from "kysely";
import { LruMap } from "toad-cache";
import type { Connection } from "./connection";
import { migrate } from "./migrations";
import type { Tables } from "./tables";

const STATEMENTS_KEPT = 64;

/** SQLite can roll a migration back, but Kysely assumes not, and would leave a failed one half applied. */
class TransactionalAdapter extends SqliteAdapter {
	override get supportsTransactionalDdl(): boolean {
		return true;
	}
}

/** Kysely prepares each query anew, and a statement's native memory is held until it is garbage collected. */
const reusingStatements = (database: Sqlite.Database): SqliteDatabase => {
	const statements = new LruMap<Sqlite.Statement>(STATEMENTS_KEPT);
	return {
		close: () => database.close(),
		prepare(sql) {
			const statement = statements.get(sql) ?? database.prepare(sql);
			statements.set(sql, statement);
			return statement;
		},
	};
};

export const openSqlite = async (dataDir: string): Promise<Connection> => {
	mkdirSync(dataDir, { recursive: true, mode: 0o700 });
	const database = new Sqlite(join(dataDir, "lira-tracker.sqlite"));
	database.pragma("journal_mode = WAL");
	// An alarm that was acknowledged must survive a power cut.
	database.pragma("synchronous = FULL");
	const dialect = new SqliteDialect({ database: reusingStatements(database) });
	dialect.createAdapter = () => new TransactionalAdapter();
	const db = new Kysely<Tables>({ dialect });
	await migrate(db);
	return { db, locksRows: false, leads: async () => true, close: () => db.destroy() };
};
