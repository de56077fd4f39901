import * as z from "zod/mini";
import { instantSchema, instrumentCodeSchema, priceSchema } from "./quotes";

export const DIRECTIONS = ["above", "below"] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** The most alarms that one device can store, enabled or not. */
export const MAX_ALARMS_KEPT = 500;

export const alarmSchema = z.object({
	id: z.guid(),
	code: instrumentCodeSchema,
	direction: z.enum(DIRECTIONS),
	/** In the instrument's quote unit. It is compared with the sell price. */
	level: priceSchema,
	enabled: z.boolean(),
	state: z.enum(["active", "triggered"]),
	createdAt: instantSchema,
	triggeredAt: z.nullable(instantSchema),
});
export type Alarm = z.infer<typeof alarmSchema>;

export const deviceSchema = z.object({ summaryOn: z.boolean(), pushInterests: z.array(z.string()) });
export type Device = z.infer<typeof deviceSchema>;

export const SUMMARY_CODES = ["USD", "EUR", "GRA", "BTC"] as const;

/** Messages are data. The app words them, since the server doesn't know its language. */
export const messageSchema = z.discriminatedUnion("kind", [
	z.object({
		id: z.string(),
		kind: z.literal("alarm"),
		alarmId: z.guid(),
		code: instrumentCodeSchema,
		direction: z.enum(DIRECTIONS),
		level: priceSchema,
		/** The sell price that fired it. */
		price: priceSchema,
		triggeredAt: instantSchema,
		sample: z.boolean(),
	}),
	z.object({
		id: z.string(),
		kind: z.literal("summary"),
		slot: instantSchema,
		quotes: z.array(
			z.object({
				code: instrumentCodeSchema,
				sell: priceSchema,
				prevClose: z.nullable(priceSchema),
				updatedAt: instantSchema,
			}),
		),
		/** The prices were stale, frozen or from a daily bulletin when it was sent. */
		stale: z.boolean(),
		sample: z.boolean(),
	}),
]);
export type Message = z.infer<typeof messageSchema>;

/** All that the server holds for a device. */
export const deviceStateSchema = z.extend(deviceSchema, {
	alarms: z.array(alarmSchema),
	messages: z.array(messageSchema),
});
