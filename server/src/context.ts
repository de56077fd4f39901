import type { Logger } from "pino";
import { DatabaseFaults } from "./database/faults";
import type { Database } from "./database/tables";
import type { PushGateway } from "./pushGateway";

/** The dependencies that the server's parts share. */
export interface Context {
	db: Database;
	/** Whether the database locks single rows. SQLite has one writer at a time instead. */
	locksRows: boolean;
	push: PushGateway;
	log: Logger;
	faults: DatabaseFaults;
	/** Milliseconds since the epoch. */
	now: () => number;
}
