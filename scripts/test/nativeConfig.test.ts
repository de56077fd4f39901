import { AndroidConfig } from "expo/config-plugins";
import { beforeAll, describe, expect, test } from "vitest";
import { type NativeProjects, prebuild } from "./prebuild";

const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;

let secure: NativeProjects;
let plain: NativeProjects;

beforeAll(async () => {
	[secure, plain] = await Promise.all([prebuild("https://prices.example"), prebuild("http://prices.example:3000")]);
}, 120_000);

describe("iOS", () => {
	test("starts from a scene, as the iOS 27 SDK demands", () => {
		expect(secure.infoPlist.UIApplicationSceneManifest).toMatchObject({
			UIApplicationSupportsMultipleScenes: false,
			UISceneConfigurations: {
				UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
			},
		});
		expect(secure.appDelegate).toContain("ExpoReactNativeFactoryProvider");
		expect(secure.appDelegate).not.toContain("startReactNative");
	});

	test("has no entitlement, so a free account can sign it", () => {
		expect(secure.entitlements).toEqual({});
	});

	test("may run its background task, and isn't woken by push", () => {
		expect(secure.infoPlist.UIBackgroundModes).toEqual(["fetch", "processing"]);
		expect(secure.infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
			"com.expo.modules.backgroundtask.processing",
		]);
	});

	test("gives a reason for the local network, and asks for nothing else", () => {
		const reasons = Object.keys(secure.infoPlist).filter((key) => key.endsWith("UsageDescription"));
		expect(reasons).toEqual(["NSLocalNetworkUsageDescription"]);
	});

	test("allows plain HTTP only on the local network, and to a server that was given as http://", () => {
		expect(secure.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
		expect(plain.infoPlist.NSAppTransportSecurity).toEqual({
			NSAllowsLocalNetworking: true,
			NSExceptionDomains: { "prices.example": { NSExceptionAllowsInsecureHTTPLoads: true } },
		});
	});

	test("opens the app's links", () => {
		expect(secure.infoPlist.CFBundleURLTypes).toEqual([
			{ CFBundleURLSchemes: expect.arrayContaining(["liratracker"]) },
		]);
	});
});

describe("Android", () => {
	const permissions = (action: "remove" | undefined): string[] =>
		(secure.manifest.manifest["uses-permission"] ?? [])
			.filter(({ $ }) => $["tools:node"] === action)
			.map(({ $ }) => $["android:name"])
			.sort();

	const cleartext = ({ manifest }: NativeProjects["manifest"]): string | undefined =>
		manifest.application?.[0]?.$["android:usesCleartextTraffic"];

	// Gradle adds the libraries' own permissions later, except those marked for removal.
	test("asks for the network and vibration, and keeps out overlays, storage and push", () => {
		expect(permissions(undefined)).toEqual(["android.permission.INTERNET", "android.permission.VIBRATE"]);
		expect(permissions("remove")).toEqual([
			"android.permission.READ_EXTERNAL_STORAGE",
			"android.permission.SYSTEM_ALERT_WINDOW",
			"android.permission.WRITE_EXTERNAL_STORAGE",
			"com.google.android.c2dm.permission.RECEIVE",
		]);
	});

	test("allows plain HTTP only in development, and for a server that was given as http://", () => {
		expect(cleartext(secure.manifest)).toBe("false");
		expect(cleartext(secure.debugManifest)).toBe("true");
		expect(cleartext(plain.manifest)).toBe("true");
	});

	test("keeps holdings out of cloud backups", () => {
		expect(getMainApplicationOrThrow(secure.manifest).$["android:allowBackup"]).toBe("false");
	});

	test("opens the app's links", () => {
		const filters = getMainActivityOrThrow(secure.manifest)["intent-filter"] ?? [];
		expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $["android:scheme"]))).toEqual(["liratracker"]);
	});
});
