import { createHash } from "node:crypto";

export const SUMMARY_INTEREST = "summary";

/** A device's key in the database. The installId is a credential, so only its hash is stored. */
export const ownerOf = (installId: string): string =>
	createHash("sha256").update(installId.toLowerCase()).digest("hex").slice(0, 32);

export const interestOf = (owner: string): string => `device-${owner}`;
