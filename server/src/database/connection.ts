import type { Database } from "../context";

/** An open, migrated database. */
export interface Connection {
	db: Database;
	locksRows: boolean;
	/** Whether this server is the one that polls. It asks for the role each time that it doesn't hold it. */
	leads: () => Promise<boolean>;
	close: () => Promise<void>;
}
