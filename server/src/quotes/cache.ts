import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import type { Publication } from "./publication";

export type Encoding = "br" | "gzip" | "identity";

/** The reply to GET /quotes, ready to send. */
export interface PreparedReply {
	etag: string;
	bodies: Record<Encoding, Buffer>;
}

const BROTLI = {
	// The top quality would take longer than all the rest of a poll.
	[constants.BROTLI_PARAM_QUALITY]: 6,
	// A 64 KB window holds a whole snapshot. The default of 4 MB keeps memory allocated on every pool thread.
	[constants.BROTLI_PARAM_LGWIN]: 16,
};

/** The latest quotes in memory. The reply is compressed once per poll, not once per request. */
export class QuoteCache {
	publication: Publication = { snapshot: null, feeds: [] };
	reply: PreparedReply | null = null;

	async publish(publication: Publication): Promise<void> {
		this.reply = publication.snapshot && (await this.prepare(JSON.stringify(publication.snapshot)));
		this.publication = publication;
	}

	private async prepare(json: string): Promise<PreparedReply> {
		const etag = `W/"${createHash("sha256").update(json).digest("base64url").slice(0, 16)}"`;
		if (this.reply?.etag === etag) return this.reply;
		const identity = Buffer.from(json);
		const [br, gzipped] = await Promise.all([
			promisify(brotliCompress)(identity, { params: BROTLI }),
			promisify(gzip)(identity, { level: 9 }),
		]);
		return { etag, bodies: { br, gzip: gzipped, identity } };
	}
}
