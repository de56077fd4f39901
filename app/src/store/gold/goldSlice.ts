import {
	coinSchema,
	type GoldLot,
	goldLotSchema,
	karatSchema,
	NO_AMOUNT,
	SIDES,
	typedAmountSchema,
	WORKMANSHIP_UNITS,
} from "@lira/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import type { StoredFormat } from "@/store/persistence/storedFormat";
import { settingsChanged } from "@/store/settings/settingsSlice";

export const GOLD_MODES = ["jewelry", "coins", "budget", "list"] as const;
export const MAX_LINES = 200;

const formSchema = z.object({
	mode: z.enum(GOLD_MODES),
	/** Null follows the price basis in Settings. */
	side: z.nullable(z.enum(SIDES)),
	karat: karatSchema,
	grams: typedAmountSchema,
	workmanship: typedAmountSchema,
	workmanshipUnit: z.enum(WORKMANSHIP_UNITS),
	coin: coinSchema,
	count: typedAmountSchema,
	budget: typedAmountSchema,
	jewelryOffer: typedAmountSchema,
	coinsOffer: typedAmountSchema,
	listOffer: typedAmountSchema,
});
export type GoldForm = z.infer<typeof formSchema>;

const schema = z.object({ form: formSchema, lines: z.array(goldLotSchema) });

interface GoldState extends z.infer<typeof schema> {
	/** The list before its latest change. It is not stored. */
	undo?: { lines: GoldLot[]; change: "added" | "changed" | "removed" };
}

export const goldFormat: StoredFormat<GoldState> = { key: "gold", schema, migrations: [] };

const initialState: GoldState = {
	form: {
		mode: "jewelry",
		side: null,
		karat: 22,
		grams: { text: "10", language: "en" },
		workmanship: NO_AMOUNT,
		workmanshipUnit: "lira",
		coin: "CEYREK",
		count: { text: "1", language: "en" },
		budget: { text: "50000", language: "en" },
		jewelryOffer: NO_AMOUNT,
		coinsOffer: NO_AMOUNT,
		listOffer: NO_AMOUNT,
	},
	lines: [],
};

const withLines = (state: GoldState, change: NonNullable<GoldState["undo"]>["change"], lines: GoldLot[]): void => {
	state.undo = { lines: state.lines, change };
	state.lines = lines;
};

export const goldSlice = createSlice({
	name: "gold",
	initialState,
	reducers: {
		formChanged(state, { payload }: PayloadAction<Partial<GoldForm>>) {
			Object.assign(state.form, payload);
		},
		lineAdded(state, { payload }: PayloadAction<GoldLot>) {
			if (state.lines.length < MAX_LINES) withLines(state, "added", [...state.lines, payload]);
		},
		lineChanged(state, { payload: { at, item } }: PayloadAction<{ at: number; item: GoldLot }>) {
			withLines(
				state,
				"changed",
				state.lines.map((line, index) => (index === at ? item : line)),
			);
		},
		lineRemoved(state, { payload: at }: PayloadAction<number>) {
			withLines(
				state,
				"removed",
				state.lines.filter((_, index) => index !== at),
			);
		},
		undoClosed(state, { payload: { undone } }: PayloadAction<{ undone: boolean }>) {
			if (undone && state.undo) state.lines = state.undo.lines;
			delete state.undo;
		},
	},
	extraReducers: (builder) =>
		builder.addCase(settingsChanged, (state, { payload }) => {
			if (payload.priceBasis) state.form.side = null;
		}),
});

export const { formChanged, lineAdded, lineChanged, lineRemoved, undoClosed } = goldSlice.actions;
