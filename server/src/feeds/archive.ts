import { createHash } from "node:crypto";
import * as z from "zod";
import { download } from "./download";
import { readReply } from "./formats";
import { type Archive, FeedError, type FeedRow } from "./reply";

/** Also takes the pattern as the bank itself spells it. */
const withBraces = (pattern: string): string => pattern.replace("YYYYMM/DDMMYYYY", "{YYYY}{MM}/{DD}{MM}{YYYY}");

const addressOf = (pattern: string, day: string): string =>
	withBraces(pattern)
		.replaceAll("{YYYY}", day.slice(0, 4))
		.replaceAll("{MM}", day.slice(5, 7))
		.replaceAll("{DD}", day.slice(8));

export const archivePatternSchema = z
	.string()
	.trim()
	.refine((pattern) => {
		const address = addressOf(pattern, "2000-01-01");
		return /^https?:/i.test(address) && URL.canParse(address);
	}, "must be an http: or https: address")
	.refine(
		(pattern) => ["{YYYY}", "{MM}", "{DD}"].every((part) => withBraces(pattern).includes(part)),
		"must hold {YYYY}, {MM} and {DD}, or YYYYMM/DDMMYYYY",
	);

export const createArchive = (
	pattern: string,
	headers: Record<string, string>,
	adjust: (row: FeedRow) => FeedRow,
): Archive => ({
	id: createHash("sha256").update(withBraces(pattern)).digest("base64url"),
	read: async (day, signal) => {
		try {
			const text = await download(new URL(addressOf(pattern, day)), headers, signal);
			return readReply(text, "bank-xml").rows.map(adjust);
		} catch (error) {
			if (error instanceof FeedError && error.status === 404) return null;
			throw error;
		}
	},
});
