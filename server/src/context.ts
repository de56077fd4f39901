import type { Kysely } from "kysely";
import type { Logger } from "pino";
import type { Tables } from "./database/tables";

export type Database = Kysely<Tables>;

/** What every part of the server is given. */
export interface Context {
	db: Database;
	log: Logger;
	/** Milliseconds since the epoch. */
	now: () => number;
}
