import rateLimit from "@fastify/rate-limit";
import { DAY, MINUTE } from "@lira/core";
import type { FastifyReply, FastifyRequest } from "fastify";
import { isKnownDevice } from "../alarms/devices";
import { ownerOf } from "../alarms/interests";
import type { Context } from "../context";
import { HttpError } from "../errors";
import type { Api } from "./api";

/** Enough for a device to send all its alarms again at once. */
const WRITES_PER_DEVICE = 600;
/** Thousands of phones can share one carrier's address. */
const WRITES_PER_ADDRESS = 60_000;

const NEW_DEVICES_A_DAY = 1000;

type Limit = ReturnType<Api["createRateLimit"]>;

const enforce = async (limit: Limit, what: string, reply: FastifyReply): Promise<void> => {
	const usage = await limit(reply.request);
	if (usage.isAllowed || !usage.isExceeded) return;
	reply.header("retry-after", usage.ttlInSeconds);
	throw new HttpError(429, `Over ${usage.max} ${what}. Try again in ${usage.ttlInSeconds} s.`);
};

/** Limits a scope's writes per minute, and the devices that one address adds in a day. */
export const limitWrites = async (scope: Api, { db }: Context): Promise<void> => {
	await scope.register(rateLimit, { global: false, timeWindow: MINUTE, cache: 20_000 });
	const deviceOf = ({ headers }: FastifyRequest): string => String(headers["x-install-id"]).slice(0, 36).toLowerCase();
	const limits = [
		scope.createRateLimit({ max: WRITES_PER_DEVICE, keyGenerator: deviceOf }),
		scope.createRateLimit({ max: WRITES_PER_ADDRESS }),
	];

	const newDevices = scope.createRateLimit({ max: NEW_DEVICES_A_DAY, timeWindow: DAY });

	// Only routes that write get a hook, so that reads pay nothing for this.
	scope.addHook("onRoute", (route) => {
		if (route.method === "GET" || route.method === "HEAD") return;
		route.onRequest = async (_request, reply) => {
			for (const limit of limits) await enforce(limit, "writes in a minute", reply);
		};
		if (route.method !== "PUT") return;
		route.preHandler = async (request, reply) => {
			if (!(await isKnownDevice(db, ownerOf(deviceOf(request)))))
				await enforce(newDevices, "new devices from one address in a day", reply);
		};
	});
};
