import * as z from "zod/mini";
import { instantSchema, instrumentCodeSchema, priceSchema } from "./quotes";

export const RANGES = ["1D", "1W", "1M", "3M", "1Y"] as const;
export type Range = (typeof RANGES)[number];

export const pricePointSchema = z.object({
	code: instrumentCodeSchema,
	ts: instantSchema,
	close: priceSchema,
	/** What the price touched since the point before, where that is not the close. */
	high: z.optional(priceSchema),
	low: z.optional(priceSchema),
});
export type PricePoint = z.infer<typeof pricePointSchema>;

/** Oldest first. */
export const historySchema = z.array(pricePointSchema);
