import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { type TabParams, TABS } from "@/modules/navigation/params";
import { screensOf, STACKS } from "./stacks";

// Under /app/, which keeps them clear of the API. A linked screen gets its tab's home under it, to go back to.
export const LINKS: LinkingOptions<TabParams> = {
	prefixes: [createURL("/")],
	config: {
		path: "app",
		screens: Object.fromEntries(
			TABS.map((tab) => [tab, { initialRouteName: screensOf(tab)[0], screens: STACKS[tab] }]),
		),
	},
};
