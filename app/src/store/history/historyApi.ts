import { type DayRates, dayRatesSchema, historySchema, type PricePoint, type Range, type RateSource } from "@lira/core";
import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";
import type * as z from "zod/mini";
import { callServer } from "@/modules/api/callServer";
import { type ServerClock, serverNow } from "@/modules/api/serverClock";

export interface ChartKey {
	code: string;
	range: Range;
	/** Sample and real history never stand in for each other. */
	sample: boolean;
}

export interface Chart {
	points: PricePoint[];
	/** On the server's clock. */
	loadedAt: number;
	/** As the server said, which may be before any prices have come. */
	sample: boolean;
}

/** The part of the state that a query reads. The root state's own type is built from this file. */
interface CallerState {
	device: { installId: string };
	snapshot: { clock: ServerClock | null };
}

export interface RatesKey {
	date: string;
	source: RateSource;
	sample: boolean;
}

export interface LoadedRates extends DayRates {
	loadedAt: number;
}

interface Loaded<Body> {
	body: Body;
	/** The header that marks the sample market's history. */
	sample: boolean;
	loadedAt: number;
}

const load = async <Body>(
	state: unknown,
	path: string,
	params: object,
	schema: z.ZodMiniType<Body>,
): Promise<Loaded<Body> | null> => {
	const { device, snapshot } = state as CallerState;
	const reply = await callServer(device.installId, path, { params });
	if (typeof reply === "string" || reply.status !== 200) return null;
	const body = schema.safeParse(reply.data).data;
	return body ? { body, sample: reply.headers["x-sample"] === "true", loadedAt: serverNow(snapshot.clock) } : null;
};

export const historyApi = createApi({
	reducerPath: "history",
	baseQuery: fakeBaseQuery<"failed">(),
	// An old chart is better than none while offline.
	keepUnusedDataFor: Infinity,
	endpoints: (build) => ({
		chart: build.query<Chart, ChartKey>({
			async queryFn({ code, range }, { getState }) {
				const loaded = await load(getState(), "/history", { code, range }, historySchema);
				return loaded
					? { data: { points: loaded.body, sample: loaded.sample, loadedAt: loaded.loadedAt } }
					: { error: "failed" };
			},
		}),
		rates: build.query<LoadedRates, RatesKey>({
			async queryFn({ date, source, sample }, { getState }) {
				const loaded = await load(getState(), "/rates", { date, source }, dayRatesSchema);
				return loaded?.body.sample === sample
					? { data: { ...loaded.body, loadedAt: loaded.loadedAt } }
					: { error: "failed" };
			},
		}),
	}),
});
