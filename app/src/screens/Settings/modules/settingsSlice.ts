import { GROUPS, LANGUAGES, SIDES } from "@lira/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import type { StoredFormat } from "../../../store/storedFormat";
import { DEFAULT_SETTINGS } from "./settings";

export const THEME_CHOICES = ["system", "light", "dark"] as const;
export const MARKET_CHIPS = ["favorites", ...GROUPS] as const;
export type MarketChip = (typeof MARKET_CHIPS)[number];

const schema = z.object({
	theme: z.enum(THEME_CHOICES),
	/** Null follows the device. */
	language: z.nullable(z.enum(LANGUAGES)),
	priceBasis: z.enum(SIDES),
	marketChip: z.enum(MARKET_CHIPS),
	tickerPaused: z.boolean(),
});
export type SettingsState = z.infer<typeof schema>;

export const settingsFormat: StoredFormat<SettingsState> = { key: "settings", schema, migrations: [] };

export const settingsSlice = createSlice({
	name: "settings",
	initialState: DEFAULT_SETTINGS,
	reducers: {
		settingsChanged: (state, { payload }: PayloadAction<Partial<SettingsState>>) => ({ ...state, ...payload }),
	},
});

export const { settingsChanged } = settingsSlice.actions;
