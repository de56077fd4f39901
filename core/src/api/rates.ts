import * as z from "zod/mini";
import { instrumentCodeSchema, priceSchema } from "./quotes";

/** The market's daily closes, or the central bank's bulletins. */
export const RATE_SOURCES = ["market", "bank"] as const;
export type RateSource = (typeof RATE_SOURCES)[number];

export const dayRatesSchema = z.object({
	/** The day that was asked for. */
	date: z.string(),
	source: z.enum(RATE_SOURCES),
	sample: z.boolean(),
	/** Each rate's `date` is the day of its close or its bulletin. */
	rates: z.array(z.object({ code: instrumentCodeSchema, buy: priceSchema, sell: priceSchema, date: z.string() })),
});
export type DayRates = z.infer<typeof dayRatesSchema>;
