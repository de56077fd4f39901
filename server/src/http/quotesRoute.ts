import { negotiate } from "@fastify/accept-negotiator";
import { SECOND, snapshotSchema } from "@lira/core";
import * as z from "zod";
import type { Context } from "../context";
import { HttpError } from "../errors";
import type { Encoding, PreparedReply, QuoteCache } from "../quotes/cache";
import type { Api } from "./api";
import { problems } from "./problems";

const ENCODINGS: Encoding[] = ["br", "gzip", "identity"];
// A proxy may share a reply for a few seconds, and says so in Age. A phone or a browser always asks again.
const CACHE_CONTROL = "public, max-age=0, s-maxage=5, must-revalidate";

type HeaderLists = Record<Encoding | "unchanged", string[]>;

const headersFor = ({ etag, bodies }: PreparedReply, second: number): HeaderLists => {
	const unchanged = [
		"date",
		new Date(second * SECOND).toUTCString(),
		"etag",
		etag,
		"cache-control",
		CACHE_CONTROL,
		"vary",
		"accept-encoding",
	];
	const forBody = (encoding: Encoding): string[] => [
		...unchanged,
		...["content-type", "application/json; charset=utf-8", "content-length", String(bodies[encoding].length)],
		...(encoding === "identity" ? [] : ["content-encoding", encoding]),
	];
	return { unchanged, br: forBody("br"), gzip: forBody("gzip"), identity: forBody("identity") };
};

/** The hot path. It writes prepared bytes straight to the socket, and no hook runs for it. */
export const addQuotesRoute = (api: Api, { now }: Context, cache: QuoteCache): void => {
	let made: { reply: PreparedReply; second: number; headers: HeaderLists } | undefined;

	const schema = {
		summary: "The latest prices",
		response: {
			200: snapshotSchema.check(z.describe("The snapshot, with an ETag")),
			304: z.undefined().describe("If-None-Match holds the current ETag"),
			...problems({ 503: "No feed has given prices yet" }),
		},
	};
	api.get("/quotes", { schema }, ({ headers }, response) => {
		const { reply } = cache;
		if (!reply) throw new HttpError(503, "No feed has given prices yet. See /health.");
		const second = Math.floor(now() / SECOND);
		if (made?.reply !== reply || made.second !== second) made = { reply, second, headers: headersFor(reply, second) };

		const { raw } = response.hijack();
		// The match is weak, since a proxy may drop or add the W/.
		if (headers["if-none-match"]?.includes(reply.etag.slice(2))) {
			raw.writeHead(304, made.headers.unchanged).end();
			return;
		}
		const encoding = negotiate(headers["accept-encoding"] ?? "", ENCODINGS) ?? "identity";
		raw.writeHead(200, made.headers[encoding]).end(reply.bodies[encoding]);
	});
};
