import type { ExpoConfig } from "expo/config";
import { version } from "../package.json";

const IDENTIFIER = "app.liratracker";
const INK = "#0F1419";
const LOCAL_NETWORK_REASON = "To reach your price server, if it is on this network.";

// Phones refuse plain HTTP in a release build. It is allowed only when the app is built for such a server.
const server = process.env.EXPO_PUBLIC_SERVER_URL;
if (server && !(/^https?:\/\//.test(server) && URL.canParse(server)))
	throw new Error("EXPO_PUBLIC_SERVER_URL must start with https:// or http://");
const plainHost = server?.startsWith("http:") ? new URL(server).hostname : null;

const named = (name: string, localNetwork: string): Record<string, Record<string, string>> => ({
	ios: { CFBundleDisplayName: name, NSLocalNetworkUsageDescription: localNetwork },
	android: { app_name: name },
});

const config: ExpoConfig = {
	name: "Lira Tracker",
	slug: "lira-tracker",
	version,
	scheme: "liratracker",
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	icon: "./assets/icon.png",
	locales: {
		en: named("Lira Tracker", LOCAL_NETWORK_REASON),
		tr: named("Lira Takip", "Fiyat sunucunuz bu ağdaysa ona ulaşmak için."),
	},
	ios: {
		bundleIdentifier: IDENTIFIER,
		config: { usesNonExemptEncryption: false },
		infoPlist: {
			CFBundleAllowMixedLocalizations: true,
			NSLocalNetworkUsageDescription: LOCAL_NETWORK_REASON,
			NSAppTransportSecurity: {
				NSAllowsLocalNetworking: true,
				...(plainHost && { NSExceptionDomains: { [plainHost]: { NSExceptionAllowsInsecureHTTPLoads: true } } }),
			},
		},
	},
	android: {
		package: IDENTIFIER,
		// Holdings stay on the device, and a cloud backup would take them off it.
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: "./assets/icon-foreground.png",
			monochromeImage: "./assets/icon-monochrome.png",
			backgroundColor: INK,
		},
		blockedPermissions: [
			"android.permission.SYSTEM_ALERT_WINDOW",
			"android.permission.READ_EXTERNAL_STORAGE",
			"android.permission.WRITE_EXTERNAL_STORAGE",
			// expo-notifications brings this one for a push service, which the app doesn't use.
			"com.google.android.c2dm.permission.RECEIVE",
		],
	},
	web: { bundler: "metro", output: "single", favicon: "./assets/mark.png" },
	plugins: [
		[
			"expo-splash-screen",
			{ image: "./assets/mark.png", imageWidth: 140, backgroundColor: "#F7F7F8", dark: { backgroundColor: "#1A1F25" } },
		],
		// Changes to a native file run in reverse order, so this comes before the plugin that it corrects.
		"./plugins/withoutPush.ts",
		["expo-notifications", { icon: "./assets/notification.png", color: "#F07400" }],
		["expo-localization", { supportedLocales: ["en", "tr"] }],
		[
			"expo-build-properties",
			{
				android: { usesCleartextTraffic: plainHost !== null },
				// An app built with the iOS 27 SDK is stopped at launch unless it uses scenes.
				ios: { enableSceneSupport: true },
			},
		],
		"expo-background-task",
		"@react-native-community/datetimepicker",
	],
	experiments: { reactCompiler: true },
};

export default config;
