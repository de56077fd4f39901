import type { Logger } from "pino";
import type { Database } from "./database/tables";
import type { PushGateway } from "./pushGateway";

/** The dependencies that the server's parts share. */
export interface Context {
	db: Database;
	/** Whether the database locks single rows. SQLite has one writer at a time instead. */
	locksRows: boolean;
	push: PushGateway;
	log: Logger;
	/** Milliseconds since the epoch. */
	now: () => number;
}
