import { instrumentCodeSchema, typedAmountSchema } from "@lira/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import type { StoredFormat } from "@/store/persistence/storedFormat";

const schema = z.object({
	code: instrumentCodeSchema,
	/** Null is a year before today. */
	date: z.nullable(z.string()),
	amount: typedAmountSchema,
});
type WhatIfState = z.infer<typeof schema>;

export const whatIfFormat: StoredFormat<WhatIfState> = { key: "whatIf", schema, migrations: [] };

const initialState: WhatIfState = { code: "GRA", date: null, amount: { text: "10000", language: "en" } };

export const whatIfSlice = createSlice({
	name: "whatIf",
	initialState,
	reducers: { whatIfChanged: (state, { payload }: PayloadAction<Partial<WhatIfState>>) => ({ ...state, ...payload }) },
});

export const { whatIfChanged } = whatIfSlice.actions;
