import * as z from "zod/mini";
import { isInstrument } from "../instruments/catalog";

export const instantSchema = z.iso.datetime({ offset: true });
export const priceSchema = z.number().check(z.positive());
export const instrumentCodeSchema = z.string().check(z.refine(isInstrument, "Unknown instrument code"));

export const quoteSchema = z
	.object({
		code: instrumentCodeSchema,
		buy: priceSchema,
		sell: priceSchema,
		prevClose: z.nullable(priceSchema),
		changePct: z.nullable(z.number()),
		usdPrice: z.nullish(priceSchema),
		updatedAt: instantSchema,
		/** The feed's name. */
		source: z.optional(z.string()),
		/** From a bulletin that is published once a day. */
		daily: z.optional(z.boolean()),
	})
	.check(z.refine(({ buy, sell }) => buy <= sell, "buy is above sell"));
export type Quote = z.infer<typeof quoteSchema>;

export const snapshotSchema = z.object({
	quotes: z.array(quoteSchema),
	fetchedAt: instantSchema,
	sample: z.optional(z.boolean()),
});
export type QuoteSnapshot = z.infer<typeof snapshotSchema>;
