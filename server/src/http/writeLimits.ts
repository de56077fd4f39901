import rateLimit from "@fastify/rate-limit";
import { MINUTE } from "@lira/core";
import type { FastifyRequest } from "fastify";
import { HttpError } from "../errors";
import type { Api } from "./api";

/** Enough for a device to send all its alarms again at once. */
const WRITES_PER_DEVICE = 600;
/** Thousands of phones can share one carrier's address. */
const WRITES_PER_ADDRESS = 60_000;

/** Limits the writes per minute in a scope. */
export const limitWrites = async (scope: Api): Promise<void> => {
	await scope.register(rateLimit, { global: false, timeWindow: MINUTE, cache: 20_000 });
	const deviceOf = ({ headers }: FastifyRequest): string => String(headers["x-install-id"]).slice(0, 36).toLowerCase();
	const limits = [
		scope.createRateLimit({ max: WRITES_PER_DEVICE, keyGenerator: deviceOf }),
		scope.createRateLimit({ max: WRITES_PER_ADDRESS }),
	];

	scope.addHook("onRequest", async (request, reply) => {
		if (request.method === "GET" || request.method === "HEAD") return;
		for (const limit of limits) {
			const usage = await limit(request);
			if (usage.isAllowed || !usage.isExceeded) continue;
			reply.header("retry-after", usage.ttlInSeconds);
			throw new HttpError(429, `Over ${usage.max} writes in a minute. Try again in ${usage.ttlInSeconds} s.`);
		}
	});
};
