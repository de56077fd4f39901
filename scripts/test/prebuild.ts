import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { ROOT, runExpo } from "../expo";

const SOURCES = ["package.json", "app/package.json", "app/app.config.ts", "app/plugins", "app/assets"];

type Manifest = AndroidConfig.Manifest.AndroidManifest;

export interface NativeProjects {
	infoPlist: Record<string, unknown>;
	entitlements: Record<string, unknown>;
	appDelegate: string;
	manifest: Manifest;
	debugManifest: Manifest;
}

const readProjects = async (app: string): Promise<NativeProjects> => {
	const readIos = (name: string): string => readFileSync(join(app, "ios/LiraTracker", name), "utf8");
	const readManifest = (variant: string): Promise<Manifest> =>
		AndroidConfig.Manifest.readAndroidManifestAsync(join(app, "android/app/src", variant, "AndroidManifest.xml"));
	return {
		infoPlist: plist.parse(readIos("Info.plist")),
		entitlements: plist.parse(readIos("LiraTracker.entitlements")),
		appDelegate: readIos("AppDelegate.swift"),
		manifest: await readManifest("main"),
		debugManifest: await readManifest("debug"),
	};
};

/** Generates both native projects in a copy of the app, since `expo prebuild` writes into the folder that it runs in. */
export const prebuild = async (serverUrl: string): Promise<NativeProjects> => {
	const folder = mkdtempSync(join(tmpdir(), "lira-prebuild-"));
	try {
		for (const source of SOURCES) cpSync(join(ROOT, source), join(folder, source), { recursive: true });
		symlinkSync(join(ROOT, "node_modules"), join(folder, "node_modules"), "junction");
		await runExpo(["prebuild", "--no-install"], { EXPO_PUBLIC_SERVER_URL: serverUrl }, join(folder, "app"));
		return await readProjects(join(folder, "app"));
	} finally {
		rmSync(folder, { recursive: true, force: true });
	}
};
