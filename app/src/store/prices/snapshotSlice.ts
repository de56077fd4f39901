import { isOlderThanSaved, mergeSnapshots, MINUTE, type QuoteSnapshot, snapshotSchema } from "@lira/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import type { ServerClock } from "@/modules/api/serverClock";
import type { StoredFormat } from "@/store/persistence/storedFormat";

const clockSchema = z.object({
	serverTime: z.number(),
	deviceTime: z.number(),
	lastHeard: z.number(),
	wasSetBack: z.optional(z.boolean()),
});
const schema = z.object({ saved: z.nullable(snapshotSchema), clock: z.nullable(clockSchema) });
type SnapshotState = z.infer<typeof schema>;

export const snapshotFormat: StoredFormat<SnapshotState> = { key: "snapshot", schema, migrations: [] };

export interface Receipt {
	received: QuoteSnapshot;
	clock: ServerClock | null;
	/** The server's time when it came. */
	at: number;
}

// The minute allows for the Date header's whole seconds, and for servers whose clocks differ a little.
export const isOutdated = ({ received, at }: Receipt, saved: QuoteSnapshot | null): boolean =>
	isOlderThanSaved(received, saved, at + MINUTE);

const initialState: SnapshotState = { saved: null, clock: null };

export const snapshotSlice = createSlice({
	name: "snapshot",
	initialState,
	reducers: {
		snapshotReceived: ({ saved }, { payload }: PayloadAction<Receipt>) => ({
			saved: isOutdated(payload, saved) ? saved : mergeSnapshots(saved, payload.received),
			clock: payload.clock,
		}),
		clockCarried: (state, { payload: clock }: PayloadAction<ServerClock>) => ({ ...state, clock }),
	},
});

export const { snapshotReceived, clockCarried } = snapshotSlice.actions;
