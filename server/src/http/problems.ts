import { STATUS_CODES } from "node:http";
import { type Problem, problemSchema } from "@lira/core";
import type { FastifyError, FastifyReply } from "fastify";
import * as z from "zod";
import type { Context } from "../context";
import { HttpError } from "../errors";
import type { Api } from "./api";

/** A route's errors for its schema, from what each status means there. */
export const problems = (meanings: Record<number, string>): Record<number, z.ZodType<Problem>> =>
	Object.fromEntries(
		Object.entries(meanings).map(([status, meaning]) => [status, z.object(problemSchema.shape).describe(meaning)]),
	);

const sendProblem = (reply: FastifyReply, statusCode: number, message: string): FastifyReply => {
	const problem: Problem = { statusCode, error: STATUS_CODES[statusCode] ?? "Error", message };
	return reply.code(statusCode).header("cache-control", "no-store").send(problem);
};

/** Every error has one shape, and none is ever cached. */
export const answerProblems = (api: Api, { log, faults }: Context): void => {
	api.setNotFoundHandler((_request, reply) => sendProblem(reply, 404, "There is no such route"));
	api.setErrorHandler((error: FastifyError, request, reply) => {
		const { statusCode = 500, message } = error;
		if (statusCode < 500 || error instanceof HttpError) return sendProblem(reply, statusCode, message);
		faults.note("requests", error);
		// Log only the route's pattern and the stack, since a request's headers hold its installId.
		log.error({ route: `${request.method} ${request.routeOptions.url}`, stack: error.stack }, message);
		return sendProblem(reply, 500, "The server could not finish the request. Try again.");
	});
};
