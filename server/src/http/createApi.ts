import swagger from "@fastify/swagger";
import { healthSchema, SECOND } from "@lira/core";
import Fastify from "fastify";
import {
	jsonSchemaTransform,
	serializerCompiler,
	validatorCompiler,
	type ZodTypeProvider,
} from "fastify-type-provider-zod";
import * as z from "zod";
import manifest from "../../../package.json" with { type: "json" };
import type { Context } from "../context";
import { messageOf, OperatorError } from "../errors";
import type { QuoteCache } from "../quotes/cache";
import { healthOf } from "../quotes/health";
import type { Api } from "./api";
import { addDeviceRoutes } from "./deviceRoutes";
import { addHistoryRoute } from "./historyRoute";
import { answerProblems } from "./problems";
import { addQuotesRoute } from "./quotesRoute";
import { addRatesRoute } from "./ratesRoute";
import { SharedReplies } from "./sharedReplies";
import { addWebApp } from "./webApp";

const MAX_BODY_BYTES = 4096;

interface ApiSetup {
	cache: QuoteCache;
	isPolling: () => boolean;
	trustProxy?: string;
	/** The folder of the exported web app. */
	webRoot?: string;
}

const createFastify = (trustProxy: string | undefined): Api => {
	try {
		return Fastify({
			bodyLimit: MAX_BODY_BYTES,
			requestTimeout: 30 * SECOND,
			trustProxy,
		}).withTypeProvider<ZodTypeProvider>();
	} catch (error) {
		throw new OperatorError(`TRUST_PROXY must list addresses or ranges, such as 127.0.0.1 (${messageOf(error)})`);
	}
};

export const createApi = async (
	context: Context,
	{ cache, isPolling, trustProxy, webRoot }: ApiSetup,
): Promise<Api> => {
	const api = createFastify(trustProxy);
	api.setValidatorCompiler(validatorCompiler);
	api.setSerializerCompiler(serializerCompiler);
	answerProblems(api, context);
	await api.register(swagger, {
		openapi: { openapi: "3.1.0", info: { title: "Lira Tracker", version: manifest.version } },
		transform: jsonSchemaTransform,
	});

	addQuotesRoute(api, context, cache);
	const shared = new SharedReplies(cache, context.now);
	addHistoryRoute(api, context, cache, shared);
	addRatesRoute(api, context, cache, shared);
	addDeviceRoutes(api, context, cache);
	api.get(
		"/health",
		{
			schema: {
				summary: "The state of the prices, each feed and the database",
				response: { 200: healthSchema.check(z.describe("Also when prices are stale, or the database is failing")) },
			},
		},
		(_request, reply) => {
			reply
				.header("cache-control", "no-store")
				.send(healthOf(cache.publication, context.now(), isPolling(), context.faults.list()));
		},
	);
	api.get("/openapi.json", { schema: { hide: true } }, () => api.swagger());
	if (webRoot) addWebApp(api, webRoot);
	return api;
};
