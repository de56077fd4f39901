import { type DayRates, dayRatesSchema, isCalendarDate, istanbulDate, RATE_SOURCES } from "@lira/core";
import * as z from "zod";
import type { Context } from "../context";
import { HttpError } from "../errors";
import { sampleRates, storedRates } from "../history/dayRates";
import type { QuoteCache } from "../quotes/cache";
import type { Api } from "./api";
import { problems } from "./problems";
import { sendPrepared } from "./sendPrepared";
import { SHARED_RESPONSES, SharedReplies } from "./sharedReplies";

const schema = {
	summary: "A day's closes, or the central bank's last bulletin before that day",
	querystring: z.object({
		date: z
			.string()
			.refine(isCalendarDate, "must be a date, as YYYY-MM-DD")
			.optional()
			.describe("YYYY-MM-DD. Today in Istanbul if left out"),
		source: z.enum(RATE_SOURCES, `must be one of ${RATE_SOURCES.join(", ")}`).default("market"),
	}),
	response: {
		200: dayRatesSchema.check(z.describe("The rates, or none where there is no data")),
		...problems({ 400: "The date is malformed or in the future, or the source is unknown" }),
		...SHARED_RESPONSES,
	},
};

export const addRatesRoute = (api: Api, { db, now }: Context, cache: QuoteCache, shared: SharedReplies): void => {
	const today = (): string => istanbulDate(now());
	api.get("/rates", { schema }, async ({ query: { date = today(), source } }, response) => {
		if (date > today()) throw new HttpError(400, "querystring/date must not be after today in Istanbul");
		const reply = await shared.get(`${source} ${date}`, async (): Promise<DayRates> => {
			const sample = cache.publication.snapshot?.sample ?? false;
			const rates = sample ? sampleRates(source, date, now()) : await storedRates(db, source, date);
			return { date, source, sample, rates };
		});
		sendPrepared(response, reply, now());
	});
};
