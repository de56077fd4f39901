import compress from "@fastify/compress";
import { historySchema, isInstrument, RANGES, toIso } from "@lira/core";
import * as z from "zod";
import type { Context } from "../context";
import { sampleHistory, storedHistory } from "../history/ranges";
import type { QuoteCache } from "../quotes/cache";
import type { Api } from "./api";
import { problems } from "./problems";

const schema = {
	summary: "An instrument's sell prices over a range, oldest first, in at most 400 points",
	querystring: z.object({
		code: z.string().toUpperCase().refine(isInstrument, "is not an instrument's code"),
		range: z
			.string()
			.toUpperCase()
			.pipe(z.enum(RANGES, `must be one of ${RANGES.join(", ")}`))
			.describe(RANGES.join(", ")),
	}),
	response: {
		200: historySchema.check(z.describe("The points. The header X-Sample: true marks those of the sample market.")),
		...problems({ 400: "The code or the range is unknown", 500: "The database failed. Try again." }),
	},
};

export const addHistoryRoute = (api: Api, { db, now }: Context, cache: QuoteCache): void => {
	api.register(async (scope: Api) => {
		await scope.register(compress, { encodings: ["gzip"], globalDecompression: false });
		scope.get("/history", { schema }, async ({ query: { code, range } }, reply) => {
			const { snapshot } = cache.publication;
			const sampleQuote = snapshot?.sample && snapshot.quotes.find((quote) => quote.code === code);
			const points = sampleQuote
				? sampleHistory(sampleQuote, range, now())
				: await storedHistory(db, code, range, now());
			return reply
				.header("cache-control", "no-cache")
				.headers(snapshot?.sample ? { "x-sample": "true" } : {})
				.send(
					points.map(({ ts, close, high = close, low = close }) => ({
						code,
						ts: toIso(ts),
						close,
						...(high > close && { high }),
						...(low < close && { low }),
					})),
				);
		});
	});
};
