import type { ExpoConfig } from "expo/config";
import { version } from "../package.json";

const config: ExpoConfig = {
	name: "Lira Tracker",
	slug: "lira-tracker",
	version,
	scheme: "liratracker",
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	web: { bundler: "metro", output: "single" },
	experiments: { reactCompiler: true },
};

export default config;
