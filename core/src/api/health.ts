import * as z from "zod/mini";
import { instantSchema } from "./quotes";

const lastErrorSchema = z.nullable(z.object({ at: instantSchema, message: z.string() }));

export const feedHealthSchema = z.object({
	name: z.string(),
	/** Whether its latest poll gave prices. */
	ok: z.boolean(),
	lastSuccess: z.nullable(instantSchema),
	lastError: lastErrorSchema,
	withheld: z.array(z.object({ code: z.string(), reason: z.string() })),
});
export type FeedHealth = z.infer<typeof feedHealthSchema>;

/** How many of the past year's working days a feed's archive has answered for. */
const archiveHealthSchema = z.object({
	feed: z.string(),
	done: z.number(),
	total: z.number(),
	lastError: lastErrorSchema,
});
export type ArchiveHealth = z.infer<typeof archiveHealthSchema>;

export const healthSchema = z.object({
	/** "failing" is for current prices with a database that fails, so that alarms may not fire. */
	status: z.enum(["ok", "stale", "failing"]),
	databaseFaults: z.array(
		z.object({ job: z.enum(["prices", "alarms", "coordination", "requests"]), at: instantSchema, cause: z.string() }),
	),
	/** No feed has answered for 3 minutes, or every quote of an open market is frozen. */
	stale: z.boolean(),
	sample: z.boolean(),
	/** Whether this server is the one that polls the feeds. */
	polling: z.boolean(),
	fetchedAt: z.nullable(instantSchema),
	quotes: z.number(),
	frozen: z.array(z.string()),
	/** Feeds that stand over 5% from the served price. */
	disagreements: z.array(
		z.object({ code: z.string(), source: z.string(), served: z.number(), feed: z.string(), sell: z.number() }),
	),
	feeds: z.array(feedHealthSchema),
	archives: z.array(archiveHealthSchema),
});
export type Health = z.infer<typeof healthSchema>;

export const problemSchema = z.object({ statusCode: z.number(), error: z.string(), message: z.string() });
export type Problem = z.infer<typeof problemSchema>;
