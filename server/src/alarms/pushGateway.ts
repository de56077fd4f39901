import { createHash } from "node:crypto";
import type { Message } from "@lira/core";
import type { Database } from "../context";

export const SUMMARY_INTEREST = "summary";

/** What stands for a device in the database. The installId is a credential, so it is never stored. */
export const ownerOf = (installId: string): string =>
	createHash("sha256").update(installId.toLowerCase()).digest("hex").slice(0, 32);

export const interestOf = (owner: string): string => `device-${owner}`;

export interface Envelope {
	interest: string;
	message: Message;
	sentAt: number;
	/** When it is no longer worth delivering. Null keeps it until it is collected. */
	expiresAt: number | null;
}

/** How messages leave the server. */
export interface PushGateway {
	/**
	 * Runs inside the transaction that gives rise to the messages, and must take them only if that commits. A message
	 * whose id was sent to its interest before is to be dropped.
	 */
	send: (transaction: Database, envelopes: readonly Envelope[]) => Promise<void>;
}
