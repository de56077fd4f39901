import { historySchema, isInstrument, type PricePoint, type Range, RANGES, toIso } from "@lira/core";
import * as z from "zod";
import type { Context } from "../context";
import { sampleHistory, storedHistory } from "../history/ranges";
import type { QuoteCache } from "../quotes/cache";
import type { Api } from "./api";
import { problems } from "./problems";
import { PUBLIC, sendPrepared } from "./sendPrepared";
import { SHARED_RESPONSES, SharedReplies } from "./sharedReplies";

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
		...problems({ 400: "The code or the range is unknown" }),
		...SHARED_RESPONSES,
	},
};

const SAMPLE_HEADERS = [...PUBLIC, "x-sample", "true"];

export const addHistoryRoute = (api: Api, { db, now }: Context, cache: QuoteCache, shared: SharedReplies): void => {
	const load = async (code: string, range: Range): Promise<PricePoint[]> => {
		const { snapshot } = cache.publication;
		const sampleQuote = snapshot?.sample && snapshot.quotes.find((quote) => quote.code === code);
		const points = sampleQuote ? sampleHistory(sampleQuote, range, now()) : await storedHistory(db, code, range, now());
		return points.map(({ ts, close, high = close, low = close }) => ({
			code,
			ts: toIso(ts),
			close,
			...(high > close && { high }),
			...(low < close && { low }),
		}));
	};

	api.get("/history", { schema }, async ({ query: { code, range } }, response) => {
		const reply = await shared.get(`${code} ${range}`, () => load(code, range));
		sendPrepared(response, reply, now(), cache.publication.snapshot?.sample ? SAMPLE_HEADERS : PUBLIC);
	});
};
