import { GROUPS, instrumentCodeSchema, type Language, LANGUAGES, SIDES } from "@lira/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { getLocales } from "expo-localization";
import * as z from "zod/mini";
import type { StoredFormat } from "@/store/persistence/storedFormat";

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
	/** The cards at the top of Markets. Null is the usual one for that place. */
	summaryCards: z.array(z.nullable(instrumentCodeSchema)),
});
type SettingsState = z.infer<typeof schema>;

export const settingsFormat: StoredFormat<SettingsState> = {
	key: "settings",
	schema,
	migrations: [(first) => ({ summaryCards: [], ...z.looseObject({}).parse(first) })],
};

const initialState: SettingsState = {
	theme: "system",
	language: null,
	priceBasis: "sell",
	marketChip: "currency",
	tickerPaused: false,
	summaryCards: [],
};

export const settingsSlice = createSlice({
	name: "settings",
	initialState,
	reducers: {
		settingsChanged: (state, { payload }: PayloadAction<Partial<SettingsState>>) => ({ ...state, ...payload }),
	},
});

export const { settingsChanged } = settingsSlice.actions;

const DEVICE_LANGUAGE: Language = /^tr\b/i.test(getLocales()[0].languageTag) ? "tr" : "en";

export const selectLanguage = ({ settings }: { settings: SettingsState }): Language =>
	settings.language ?? DEVICE_LANGUAGE;
