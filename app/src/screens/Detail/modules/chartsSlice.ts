import { RANGES } from "@lira/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import type { StoredFormat } from "../../../store/storedFormat";

const MAX_KEPT = 16;

const chartSchema = z.object({
	code: z.string(),
	range: z.enum(RANGES),
	sample: z.boolean(),
	loadedAt: z.number(),
	// Two lists of numbers take a quarter of the room of a list of points.
	times: z.array(z.number()),
	closes: z.array(z.number()),
});
export type SavedChart = z.infer<typeof chartSchema>;

const schema = z.object({ /** The last ones seen, newest first. */ items: z.array(chartSchema) });
type ChartsState = z.infer<typeof schema>;

export const chartsFormat: StoredFormat<ChartsState> = { key: "charts", schema, migrations: [] };

const initialState: ChartsState = { items: [] };

export const chartsSlice = createSlice({
	name: "charts",
	initialState,
	reducers: {
		chartLoaded: ({ items }, { payload }: PayloadAction<SavedChart>) => ({
			items: [payload, ...items.filter(({ code, range }) => code !== payload.code || range !== payload.range)].slice(
				0,
				MAX_KEPT,
			),
		}),
	},
});

export const { chartLoaded } = chartsSlice.actions;
