import { alarmSchema, deviceSchema, instantSchema, messageSchema, problemSchema, toIso } from "@lira/core";
import * as z from "zod";
import { acknowledge, waitingMessages } from "../alarms/mailbox";
import { ownerOf } from "../alarms/pushGateway";
import { deleteAlarm, listAlarms, putAlarm, saveDevice } from "../alarms/store";
import type { Context } from "../context";
import { Refusal } from "../errors";
import type { Board } from "../quotes/board";
import type { Api } from "./api";
import { limitWrites } from "./writeLimits";

const headers = z.object({ "x-install-id": z.guid("must be the device's installId, a UUID") });
const params = z.object({ id: z.guid("must be a UUID") });
const refusals = { 400: problemSchema, 429: problemSchema };
const done = { 204: z.undefined().describe("Done, or there was none"), ...refusals };

// What the server works out for itself may be left out.
const alarmBody = z.object({
	...alarmSchema.shape,
	id: z.guid().optional(),
	state: z.optional(alarmSchema.shape.state),
	createdAt: z.optional(instantSchema),
	triggeredAt: z.nullish(instantSchema),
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
					response: { 200: z.array(alarmSchema), 400: problemSchema },
				},
			},
			(request) => listAlarms(context, ownerIn(request)),
		);

		scope.put(
			"/alarms/:id",
			{
				schema: {
					summary: "Create or change an alarm",
					headers,
					params,
					body: alarmBody,
					response: { 200: alarmSchema, 409: problemSchema, 422: problemSchema, ...refusals },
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
					board.publication.snapshot,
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
					response: { 200: deviceSchema, ...refusals },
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
					response: { 200: z.array(messageSchema), 400: problemSchema },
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
