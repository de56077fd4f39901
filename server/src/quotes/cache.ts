import { type PreparedReply, prepareReply } from "../preparedReply";
import type { Publication } from "./publication";

/** The latest quotes in memory. The reply is compressed once per poll, not once per request. */
export class QuoteCache {
	publication: Publication = { snapshot: null, feeds: [] };
	reply: PreparedReply | null = null;
	/** Counts the publications. */
	edition = 0;

	async publish(publication: Publication): Promise<void> {
		this.reply = publication.snapshot && (await prepareReply(publication.snapshot, this.reply));
		this.publication = publication;
		this.edition++;
	}
}
