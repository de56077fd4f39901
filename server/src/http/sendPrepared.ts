import { negotiate } from "@fastify/accept-negotiator";
import { SECOND } from "@lira/core";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Encoding, PreparedReply } from "../preparedReply";

const ENCODINGS: Encoding[] = ["br", "gzip", "identity"];
// A proxy may share a reply for a few seconds, and says so in Age. A phone or a browser always asks again.
export const PUBLIC = ["cache-control", "public, max-age=0, s-maxage=5, must-revalidate"];

type HeaderLists = Record<Encoding | "unchanged", string[]>;

const headersFor = ({ etag, bodies }: PreparedReply, second: number, more: readonly string[]): HeaderLists => {
	const unchanged = ["date", new Date(second * SECOND).toUTCString(), "etag", etag, ...more, "vary", "accept-encoding"];
	const forBody = (encoding: Encoding): string[] => [
		...unchanged,
		...["content-type", "application/json; charset=utf-8", "content-length", String(bodies[encoding].length)],
		...(encoding === "identity" ? [] : ["content-encoding", encoding]),
	];
	return { unchanged, br: forBody("br"), gzip: forBody("gzip"), identity: forBody("identity") };
};

const made = new WeakMap<PreparedReply, { second: number; headers: HeaderLists }>();

/** The match is weak, since a proxy may drop or add the W/. */
export const hasCurrentCopy = ({ headers }: FastifyRequest, etag: string): boolean =>
	headers["if-none-match"]?.includes(etag.slice(2)) ?? false;

/** Writes prepared bytes straight to the socket, or a 304. No hook runs for it. */
export const sendPrepared = (
	response: FastifyReply,
	reply: PreparedReply,
	now: number,
	more: readonly string[] = PUBLIC,
): void => {
	const second = Math.floor(now / SECOND);
	let known = made.get(reply);
	if (known?.second !== second) made.set(reply, (known = { second, headers: headersFor(reply, second, more) }));

	const { raw, request } = response.hijack();
	if (hasCurrentCopy(request, reply.etag)) return void raw.writeHead(304, known.headers.unchanged).end();
	const encoding = negotiate(request.headers["accept-encoding"] ?? "", ENCODINGS) ?? "identity";
	raw.writeHead(200, known.headers[encoding]).end(reply.bodies[encoding]);
};
