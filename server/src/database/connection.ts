import type { Database } from "./tables";

/** An open, migrated database. */
export interface Connection {
	db: Database;
	locksRows: boolean;
	/** Whether this server is the leader. If it isn't, each call tries to take the lock. */
	leads: () => Promise<boolean>;
	close: () => Promise<void>;
}
