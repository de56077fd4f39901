import type { Language } from "@lira/core";
import { deviceLanguageTag } from "../../../modules/deviceLanguage";
import type { AppState } from "../../../store/createStore";
import type { SettingsState } from "./settingsSlice";

export const DEFAULT_SETTINGS: SettingsState = {
	theme: "system",
	language: null,
	priceBasis: "sell",
	marketChip: "currency",
	tickerPaused: false,
};

const DEVICE_LANGUAGE: Language = /^tr\b/i.test(deviceLanguageTag()) ? "tr" : "en";

export const selectLanguage = ({ settings }: AppState): Language => settings.language ?? DEVICE_LANGUAGE;
