import type { Message } from "@lira/core";
import type { Database } from "./database/tables";

export interface Envelope {
	interest: string;
	message: Message;
	sentAt: number;
	/** When it is no longer worth delivering. Null keeps it until it is collected. */
	expiresAt: number | null;
}

/** Delivers messages to devices. */
export interface PushGateway {
	/**
	 * Runs inside the transaction that gives rise to the messages, and must take them only if that commits. A message
	 * whose id was sent to its interest before is to be dropped.
	 */
	send: (transaction: Database, envelopes: readonly Envelope[]) => Promise<void>;
}
