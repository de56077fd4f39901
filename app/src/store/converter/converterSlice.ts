import {
	type Entry,
	entryOf,
	entrySchema,
	isSamePair,
	isUnit,
	NO_AMOUNT,
	type Pair,
	POPULAR_PAIRS,
	reversed,
	typedAmountSchema,
} from "@lira/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import { inserted, moved } from "@/modules/collections/lists";
import type { StoredFormat } from "@/store/persistence/storedFormat";

export const MODES = ["quick", "multi"] as const;
export type Mode = (typeof MODES)[number];
export type End = keyof Pair;

const MAX_PINNED = 12;
export const MIN_UNITS = 2;
const MAX_RECENT = 5;

const unitSchema = z.string().check(z.refine(isUnit));
const pairSchema = z.object({ from: unitSchema, to: unitSchema });

const schema = z.object({
	mode: z.enum(MODES),
	pair: pairSchema,
	/** The end that the entry was typed into. The other follows from it. */
	typedEnd: z.enum(["from", "to"]),
	entry: entrySchema,
	/** The six popular pairs and the user's own, in the user's order. */
	chips: z.array(pairSchema),
	recent: z.array(unitSchema),
	units: z.array(unitSchema),
	/** In multi mode, the one figure that was typed. Every other row follows from it. */
	typedRow: z.object({ unit: unitSchema, entry: entrySchema }),
	/** In percent. Empty for none. */
	fee: z.object({ percent: typedAmountSchema, isTax: z.boolean() }),
});
export type ConverterState = z.infer<typeof schema>;

export const NO_FEE: ConverterState["fee"] = { percent: NO_AMOUNT, isTax: false };

export const converterFormat: StoredFormat<ConverterState> = {
	key: "converter",
	schema,
	migrations: [(first) => ({ fee: NO_FEE, ...z.looseObject({}).parse(first) })],
};

const initialState: ConverterState = {
	mode: "quick",
	pair: { from: "USD", to: "TRY" },
	typedEnd: "from",
	entry: entryOf(1),
	chips: [...POPULAR_PAIRS],
	recent: [],
	units: ["TRY", "USD", "EUR", "GRA"],
	typedRow: { unit: "USD", entry: entryOf(100) },
	fee: NO_FEE,
};

export const otherEnd = (end: End): End => (end === "from" ? "to" : "from");
export const isPopular = (pair: Pair): boolean => POPULAR_PAIRS.some((popular) => isSamePair(popular, pair));
export const hasRoomToPin = (chips: readonly Pair[]): boolean => chips.length < POPULAR_PAIRS.length + MAX_PINNED;

const remember = (state: ConverterState, unit: string): void => {
	state.recent = [...new Set([unit, ...state.recent])].slice(0, MAX_RECENT);
};

export const converterSlice = createSlice({
	name: "converter",
	initialState,
	reducers: {
		converterSet: (_state, { payload }: PayloadAction<ConverterState>) => payload,
		modeChosen(state, { payload }: PayloadAction<Mode>) {
			state.mode = payload;
		},
		entered(state, { payload: { end, entry } }: PayloadAction<{ end: End; entry: Entry }>) {
			state.typedEnd = end;
			state.entry = entry;
		},
		pairChosen(state, { payload }: PayloadAction<Pair>) {
			state.pair = payload;
		},
		unitChosen(state, { payload: { end, unit } }: PayloadAction<{ end: End; unit: string }>) {
			// Choosing the other end's unit swaps the two, so that a unit is never converted to itself.
			if (state.pair[otherEnd(end)] === unit) state.pair = reversed(state.pair);
			else state.pair[end] = unit;
			remember(state, unit);
		},
		swapped(state) {
			state.pair = reversed(state.pair);
		},
		pinned(state, { payload }: PayloadAction<Pair>) {
			if (hasRoomToPin(state.chips) && !state.chips.some((chip) => isSamePair(chip, payload)))
				state.chips.push(payload);
		},
		unpinned(state, { payload }: PayloadAction<Pair>) {
			state.chips = state.chips.filter((chip) => isPopular(chip) || !isSamePair(chip, payload));
		},
		chipRestored(state, { payload: { at, pair } }: PayloadAction<{ at: number; pair: Pair }>) {
			if (!state.chips.some((chip) => isSamePair(chip, pair))) state.chips = inserted(state.chips, at, pair);
		},
		feeChanged(state, { payload }: PayloadAction<ConverterState["fee"]>) {
			state.fee = payload;
		},
		unitRestored(state, { payload: { at, unit } }: PayloadAction<{ at: number; unit: string }>) {
			if (!state.units.includes(unit)) state.units = inserted(state.units, at, unit);
		},
		chipMoved(state, { payload: { at, step } }: PayloadAction<{ at: number; step: number }>) {
			state.chips = moved(state.chips, at, step);
		},
		rowTyped(state, { payload }: PayloadAction<{ unit: string; entry: Entry }>) {
			state.typedRow = payload;
		},
		unitAdded(state, { payload: unit }: PayloadAction<string>) {
			if (!state.units.includes(unit)) state.units.push(unit);
			remember(state, unit);
		},
		unitRemoved(state, { payload }: PayloadAction<string>) {
			if (state.units.length > MIN_UNITS) state.units = state.units.filter((unit) => unit !== payload);
		},
		unitMoved(state, { payload: { at, step } }: PayloadAction<{ at: number; step: number }>) {
			state.units = moved(state.units, at, step);
		},
	},
});

export const {
	converterSet,
	modeChosen,
	entered,
	pairChosen,
	unitChosen,
	swapped,
	pinned,
	unpinned,
	chipMoved,
	chipRestored,
	feeChanged,
	unitRestored,
	rowTyped,
	unitAdded,
	unitRemoved,
	unitMoved,
} = converterSlice.actions;
