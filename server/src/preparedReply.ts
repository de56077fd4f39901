import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

export type Encoding = "br" | "gzip" | "identity";

/** A JSON reply, ready to send. */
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

/** If `before` has the same content, it is given back and nothing is compressed. */
export const prepareReply = async (content: unknown, before?: PreparedReply | null): Promise<PreparedReply> => {
	const json = JSON.stringify(content);
	const etag = `W/"${createHash("sha256").update(json).digest("base64url").slice(0, 16)}"`;
	if (before?.etag === etag) return before;

	const identity = Buffer.from(json);
	const [br, gzipped] = await Promise.all([
		promisify(brotliCompress)(identity, { params: BROTLI }),
		promisify(gzip)(identity, { level: 9 }),
	]);
	return { etag, bodies: { br, gzip: gzipped, identity } };
};
