import type { ComponentType } from "react";
import type { ScreenParams, ScreenProps, TabName } from "@/modules/navigation/params";
import { AlarmEditorScreen } from "@/screens/Alarms/AlarmEditorScreen";
import { AlarmsScreen } from "@/screens/Alarms/AlarmsScreen";
import { AssetsScreen } from "@/screens/Assets/AssetsScreen";
import { HoldingEditorScreen } from "@/screens/Assets/HoldingEditorScreen";
import { ConverterScreen } from "@/screens/Converter/ConverterScreen";
import { DetailScreen } from "@/screens/Detail/DetailScreen";
import { PairScreen } from "@/screens/Detail/PairScreen";
import { GoldScreen } from "@/screens/Gold/GoldScreen";
import { IndicatorsScreen } from "@/screens/Indicators/IndicatorsScreen";
import { MarketsScreen } from "@/screens/Markets/MarketsScreen";
import { MoreScreen } from "@/screens/More/MoreScreen";
import { PaywallScreen } from "@/screens/Paywall/PaywallScreen";
import { SettingsScreen } from "@/screens/Settings/SettingsScreen";
import { StatisticsScreen } from "@/screens/Statistics/StatisticsScreen";
import { WhatIfScreen } from "@/screens/WhatIf/WhatIfScreen";

type ScreenName = keyof ScreenParams;

/** Metro's inline requires load each screen's code when it is first opened. */
export const SCREENS: { [Name in ScreenName]: () => ComponentType<ScreenProps<Name>> } = {
	Markets: () => MarketsScreen,
	Converter: () => ConverterScreen,
	Assets: () => AssetsScreen,
	Alarms: () => AlarmsScreen,
	More: () => MoreScreen,
	Detail: () => DetailScreen,
	Pair: () => PairScreen,
	Statistics: () => StatisticsScreen,
	Indicators: () => IndicatorsScreen,
	HoldingEditor: () => HoldingEditorScreen,
	AlarmEditor: () => AlarmEditorScreen,
	Gold: () => GoldScreen,
	WhatIf: () => WhatIfScreen,
	Settings: () => SettingsScreen,
	Paywall: () => PaywallScreen,
};

/** Each tab's screens, the first being its home, with their links under /app/. */
export const STACKS: Record<TabName, Partial<Record<ScreenName, string>>> = {
	markets: {
		Markets: "markets",
		Detail: "detail/:code",
		Pair: "pair/:from/:to",
		Statistics: "statistics",
		Indicators: "indicators",
		Gold: "markets/gold",
		AlarmEditor: "markets/alarm",
		Paywall: "markets/pro",
	},
	converter: { Converter: "converter", Pair: "converter/:from/:to" },
	assets: { Assets: "assets", HoldingEditor: "assets/edit", Settings: "assets/settings", Paywall: "assets/pro" },
	alarms: { Alarms: "alarms", AlarmEditor: "alarms/new", Paywall: "alarms/pro" },
	more: { More: "more", Gold: "gold", WhatIf: "what-if", Settings: "settings", Paywall: "pro" },
};

export const screensOf = (tab: TabName): ScreenName[] => Object.keys(STACKS[tab]) as ScreenName[];
