import { basename } from "node:path";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import type { Api } from "./api";

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}\./;

/** Serves the exported app. It is a scope of its own, so that helmet's hook stays off /quotes. */
export const addWebApp = (api: Api, root: string): void => {
	api.register(async (scope) => {
		await scope.register(helmet, {
			// The app is also opened over plain HTTP on a local network, so TLS is left to the proxy.
			strictTransportSecurity: false,
			contentSecurityPolicy: {
				directives: { upgradeInsecureRequests: null, fontSrc: ["'self'"], styleSrc: ["'self'", "'unsafe-inline'"] },
			},
		});
		await scope.register(fastifyStatic, {
			root,
			wildcard: false,
			preCompressed: true,
			cacheControl: false,
			globIgnore: ["**/*.br", "**/*.gz"],
		});
		scope.addHook("onSend", async ({ url }, reply) => {
			if (reply.statusCode >= 400) return;
			const isFixed = !url.startsWith("/app") && HAS_CONTENT_HASH.test(basename(url));
			reply.header("cache-control", isFixed ? "public, max-age=31536000, immutable" : "no-cache");
		});
		for (const path of ["/app", "/app/*"])
			scope.get(path, { schema: { hide: true } }, (_request, reply) => reply.sendFile("index.html"));
	});
};
