import { alarmSchema, deviceSchema, instantSchema, messageSchema, toIso } from "@lira/core";
import * as z from "zod";
import { acknowledge, waitingMessages } from "../alarms/mailbox";
import { ownerOf } from "../alarms/pushGateway";
import { deleteAlarm, listAlarms, putAlarm, saveDevice } from "../alarms/store";
import type { Context } from "../context";
import { Refusal } from "../errors";
import type { Board } from "../quotes/board";
import { pricesForAlarms } from "../quotes/store";
import { isPrice } from "../quotes/rules";
import type { Api } from "./api";
import { problems } from "./problems";
import { limitWrites } from "./writeLimits";

const headers = z.object({
	"x-install-id": z
		.guid("must be the device's installId, a UUID")
		.describe("X-Install-Id: a random UUID that the device makes once. It is the only credential, so keep it secret."),
});
const params = z.object({ id: z.guid("must be a UUID") });
const readRefusals = problems({
	400: "The message names the field that is wrong",
	500: "The database failed. Try again.",
});
const refusals = { ...readRefusals, ...problems({ 429: "Too many writes. Retry-After gives the seconds to wait." }) };
const bodyRefusals = { ...refusals, ...problems({ 413: "The body is over 4 KB", 415: "The body is not JSON" }) };
const done = { 204: z.undefined().describe("Done, or there was none"), ...refusals };

// A zone can push a time in the year 0 or 9999 out of what the replies can write.
const instant = instantSchema.check(
	z.maxLength(40),
	z.refine((text) => !/^(0000|9999)/.test(text), "is out of range"),
);

// What the server works out for itself may be left out.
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
export const addDeviceRoutes = (api: Api, context: Context, board: Board): void => {
	api.register(async (scope: Api) => {
		await limitWrites(scope);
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
					response: { 200: z.array(alarmSchema).describe("Oldest first"), ...readRefusals },
				},
			},
			(request) => listAlarms(context, ownerIn(request)),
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
						...bodyRefusals,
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
				if (given !== id) throw new Refusal(400, "body/id must be the id in the path");
				return putAlarm(
					context,
					ownerIn(request),
					{ ...fields, id, createdAt, triggeredAt },
					pricesForAlarms(board.publication),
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

		scope.put(
			"/device",
			{
				schema: {
					summary: "Turn the summary on or off",
					headers,
					body: z.object({ summaryOn: z.boolean() }),
					response: { 200: z.object(deviceSchema.shape).describe("The device's settings"), ...bodyRefusals },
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
						...readRefusals,
					},
				},
			},
			(request) => waitingMessages(context, ownerIn(request)),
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
