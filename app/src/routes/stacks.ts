import type { ComponentType } from "react";
import { LoadingPage } from "../components/LoadingPage";
import { later } from "../modules/later";
import { MarketsScreen } from "../screens/Markets/MarketsScreen";
import type { ScreenParams, ScreenProps, TabName } from "./params";

export type ScreenName = keyof ScreenParams;

export const SCREENS: { [Name in ScreenName]: ComponentType<ScreenProps<Name>> } = {
	Markets: MarketsScreen,
	Converter: later("ConverterScreen", LoadingPage),
	Assets: later("AssetsScreen", LoadingPage),
	Alarms: later("AlarmsScreen", LoadingPage),
	More: later("MoreScreen", LoadingPage),
	Detail: later("DetailScreen", LoadingPage),
	Statistics: later("StatisticsScreen", LoadingPage),
	Indicators: later("IndicatorsScreen", LoadingPage),
	HoldingEditor: later("HoldingEditorScreen", LoadingPage),
	AlarmEditor: later("AlarmEditorScreen", LoadingPage),
	Gold: later("GoldScreen", LoadingPage),
	WhatIf: later("WhatIfScreen", LoadingPage),
	Settings: later("SettingsScreen", LoadingPage),
	Paywall: later("PaywallScreen", LoadingPage),
};

/** Each tab's screens, the first being its home, with their links under /app/. */
export const STACKS: Record<TabName, Partial<Record<ScreenName, string>>> = {
	markets: {
		Markets: "markets",
		Detail: "detail/:code",
		Statistics: "statistics",
		Indicators: "indicators",
		Paywall: "markets/pro",
	},
	converter: { Converter: "converter" },
	assets: { Assets: "assets", HoldingEditor: "assets/edit", Paywall: "assets/pro" },
	alarms: { Alarms: "alarms", AlarmEditor: "alarms/new", Paywall: "alarms/pro" },
	more: { More: "more", Gold: "gold", WhatIf: "what-if", Settings: "settings", Paywall: "pro" },
};

export const screensOf = (tab: TabName): ScreenName[] => Object.keys(STACKS[tab]) as ScreenName[];
