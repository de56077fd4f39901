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
};

/** Each tab's screens, the first being its home, with their links under /app/. */
export const STACKS: Record<TabName, Partial<Record<ScreenName, string>>> = {
	markets: { Markets: "markets" },
	converter: { Converter: "converter" },
	assets: { Assets: "assets" },
	alarms: { Alarms: "alarms" },
	more: { More: "more" },
};

export const screensOf = (tab: TabName): ScreenName[] => Object.keys(STACKS[tab]) as ScreenName[];
