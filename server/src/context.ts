import type { Kysely } from "kysely";
import type { Logger } from "pino";
import type { PushGateway } from "./alarms/pushGateway";
import type { Tables } from "./database/tables";

export type Database = Kysely<Tables>;

/** What every part of the server is given. */
export interface Context {
	db: Database;
	/** Whether the database locks single rows. SQLite has one writer at a time instead. */
	locksRows: boolean;
	push: PushGateway;
	log: Logger;
	/** Milliseconds since the epoch. */
	now: () => number;
}
