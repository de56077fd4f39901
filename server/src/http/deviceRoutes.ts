import { alarmSchema, deviceSchema, deviceStateSchema, instantSchema, messageSchema, toIso } from "@lira/core";
import * as z from "zod";
import { createVisits, deviceOf, saveDevice } from "../alarms/devices";
import { ownerOf } from "../alarms/interests";
import { acknowledge, waitingMessages } from "../alarms/mailbox";
import { deleteAlarm, listAlarms, putAlarm } from "../alarms/store";
import type { Context } from "../context";
import { HttpError } from "../errors";
import { isPrice } from "../plausibility/prices";
import { prepareReply } from "../preparedReply";
import type { QuoteCache } from "../quotes/cache";
import { pricesForAlarms } from "../quotes/publication";
import type { Api } from "./api";
import { problems } from "./problems";
import { hasCurrentCopy, sendPrepared } from "./sendPrepared";
import { limitWrites } from "./writeLimits";

const headers = z.object({
	"x-install-id": z
		.guid("must be the device's installId, a UUID")
		.describe("X-Install-Id: a random UUID that the device makes once. It is the only credential, so keep it secret."),
});
const params = z.object({ id: z.guid("must be a UUID") });
const readErrors = problems({
	400: "The message names the field that is wrong",
	500: "The database failed. Try again.",
});
const writeErrors = {
	...readErrors,
	...problems({ 429: "Too many writes or new devices. Retry-After gives the seconds to wait." }),
};
const bodyErrors = { ...writeErrors, ...problems({ 413: "The body is over 4 KB", 415: "The body is not JSON" }) };
const done = { 204: z.undefined().describe("Done, or there was none"), ...writeErrors };

// A zone offset can move a time in the year 0 or 9999 outside the range that replies can serialize.
const instant = instantSchema.check(
	z.maxLength(40),
	z.refine((text) => !/^(0000|9999)/.test(text), "is out of range"),
);

// Fields that the server derives are optional.
const alarmBody = z.object({
	...alarmSchema.shape,
	id: z.guid().optional(),
	level: alarmSchema.shape.level.check(z.refine(isPrice, "is not a number that a price can be")),
	state: z.optional(alarmSchema.shape.state),
	createdAt: z.optional(instant),
	triggeredAt: z.nullish(instant),
});

const ownerIn = (request: { headers: z.infer<typeof headers> }): string => ownerOf(request.headers["x-install-id"]);

/** Everything here is confined to the device that X-Install-Id names. */
export const addDeviceRoutes = (api: Api, context: Context, cache: QuoteCache): void => {
	api.register(async (scope: Api) => {
		await limitWrites(scope, context);
		const visit = createVisits(context);
		scope.addHook("onRequest", async (request, reply) => {
			reply.header("cache-control", "no-store");
			// Many clients name a content type on every call, and Fastify would refuse that on a DELETE without a body.
			if (request.method === "DELETE") delete request.headers["content-type"];
		});

		scope.get(
			"/alarms",
			{
				schema: {
					summary: "The device's alarms",
					headers,
					response: { 200: z.array(alarmSchema).describe("Oldest first"), ...readErrors },
				},
			},
			(request) => visit(ownerIn(request)).then(() => listAlarms(context, ownerIn(request))),
		);

		scope.put(
			"/alarms/:id",
			{
				schema: {
					summary: "Create or change an alarm",
					description:
						"An alarm that is already true fires at once. One that has fired changes only if `triggeredAt` is the stored one.",
					headers,
					params,
					body: alarmBody,
					response: {
						200: z.object(alarmSchema.shape).describe("The alarm as it now stands"),
						...bodyErrors,
						...problems({
							409: "The device has 50 enabled alarms",
							422: "The device has too many alarms, or too many messages waiting",
						}),
					},
				},
			},
			(request) => {
				const { id } = request.params;
				const { id: given = id, createdAt = toIso(context.now()), triggeredAt = null, ...fields } = request.body;
				if (given !== id) throw new HttpError(400, "body/id must be the id in the path");
				return putAlarm(
					context,
					ownerIn(request),
					{ ...fields, id, createdAt, triggeredAt },
					pricesForAlarms(cache.publication),
				);
			},
		);

		scope.delete(
			"/alarms/:id",
			{ schema: { summary: "Delete an alarm", headers, params, response: done } },
			async (request, reply) => {
				await deleteAlarm(context, ownerIn(request), request.params.id);
				return reply.code(204).send();
			},
		);

		scope.get(
			"/device",
			{
				schema: {
					summary: "The device's summary flag, alarms and messages, in one conditional request",
					headers,
					response: {
						200: z.object(deviceStateSchema.shape).describe("With an ETag"),
						304: z.undefined().describe("If-None-Match holds the current ETag"),
						...readErrors,
					},
				},
			},
			async (request, reply) => {
				const owner = ownerIn(request);
				// The ETag is read first, so that it is never newer than the content.
				const { etag, summaryOn } = await visit(owner);
				if (hasCurrentCopy(request, etag)) return reply.code(304).header("etag", etag).send(undefined);
				// Messages come before the list, so that the list shows every firing that a message tells of.
				const messages = await waitingMessages(context, owner);
				const state = { ...deviceOf(owner, summaryOn), alarms: await listAlarms(context, owner), messages };
				sendPrepared(reply, { ...(await prepareReply(state)), etag }, context.now(), ["cache-control", "no-store"]);
				return reply;
			},
		);

		scope.put(
			"/device",
			{
				schema: {
					summary: "Turn the summary on or off",
					headers,
					body: z.object({ summaryOn: z.boolean() }),
					response: { 200: z.object(deviceSchema.shape).describe("The device's settings"), ...bodyErrors },
				},
			},
			(request) => saveDevice(context, ownerIn(request), request.body.summaryOn),
		);

		scope.get(
			"/messages",
			{
				schema: {
					summary: "The device's undelivered messages",
					headers,
					response: {
						200: z.array(messageSchema).describe("Up to 200 alarm messages, oldest first, then any summary"),
						...readErrors,
					},
				},
			},
			(request) => visit(ownerIn(request)).then(() => waitingMessages(context, ownerIn(request))),
		);

		scope.delete(
			"/messages/:id",
			{
				schema: {
					summary: "Acknowledge a message",
					headers,
					params: z.object({ id: z.string().regex(/^[\w-]{1,64}$/) }),
					response: done,
				},
			},
			async (request, reply) => {
				await acknowledge(context, ownerIn(request), request.params.id);
				return reply.code(204).send();
			},
		);
	});
};
