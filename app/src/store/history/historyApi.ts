import { historySchema, type PricePoint, type Range } from "@lira/core";
import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";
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

export const historyApi = createApi({
	reducerPath: "history",
	baseQuery: fakeBaseQuery<"failed">(),
	// An old chart is better than none while offline.
	keepUnusedDataFor: Infinity,
	endpoints: (build) => ({
		chart: build.query<Chart, ChartKey>({
			async queryFn({ code, range }, { getState }) {
				const { device, snapshot } = getState() as CallerState;
				const reply = await callServer(device.installId, "/history", { params: { code, range } });
				if (typeof reply === "string" || reply.status !== 200) return { error: "failed" };
				const points = historySchema.safeParse(reply.data).data;
				const sample = reply.headers["x-sample"] === "true";
				return points ? { data: { points, sample, loadedAt: serverNow(snapshot.clock) } } : { error: "failed" };
			},
		}),
	}),
});
