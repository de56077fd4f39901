import { snapshotSchema } from "@lira/core";
import * as z from "zod";
import type { Context } from "../context";
import { HttpError } from "../errors";
import type { QuoteCache } from "../quotes/cache";
import type { Api } from "./api";
import { problems } from "./problems";
import { sendPrepared } from "./sendPrepared";

export const addQuotesRoute = (api: Api, { now }: Context, cache: QuoteCache): void => {
	const schema = {
		summary: "The latest prices",
		response: {
			200: snapshotSchema.check(z.describe("The snapshot, with an ETag")),
			304: z.undefined().describe("If-None-Match holds the current ETag"),
			...problems({ 503: "No feed has given prices yet" }),
		},
	};
	api.get("/quotes", { schema }, (_request, response) => {
		const { reply } = cache;
		if (!reply) throw new HttpError(503, "No feed has given prices yet. See /health.");
		sendPrepared(response, reply, now());
	});
};
