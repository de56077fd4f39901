import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

/** As a link gives them, so not yet checked. */
export interface ConverterLink {
	from?: string;
	to?: string;
	amount?: string;
	date?: string;
	source?: string;
}

export type ScreenParams = {
	Markets: undefined;
	Converter: ConverterLink | undefined;
	Assets: undefined;
	/** `id` is an alarm to point out. */
	Alarms: { id?: string } | undefined;
	More: undefined;
	Detail: { code: string };
	Pair: { from: string; to: string };
	Statistics: undefined;
	Indicators: undefined;
	HoldingEditor: { id?: string } | undefined;
	AlarmEditor: { code?: string; id?: string } | undefined;
	Gold: undefined;
	WhatIf: undefined;
	Settings: undefined;
	Paywall: undefined;
};

export const TABS = ["markets", "converter", "assets", "alarms", "more"] as const;
export type TabName = (typeof TABS)[number];
export type TabParams = Record<TabName, NavigatorScreenParams<ScreenParams> | undefined>;

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<ScreenParams, Name>;

declare global {
	// eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
	namespace ReactNavigation {
		interface RootParamList extends TabParams, ScreenParams {}
	}
}
