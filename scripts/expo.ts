import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));
const APP = fileURLToPath(new URL("../app", import.meta.url));

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

export const startExpo = (args: string[], environment: Record<string, string> = {}, cwd: string = APP): ChildProcess =>
	spawn(process.execPath, [EXPO_CLI, ...args], {
		cwd,
		stdio: "inherit",
		env: { ...process.env, EXPO_NO_TELEMETRY: "1", ...environment },
	});

/** Runs an Expo command to its end, without the network. */
export const runExpo = async (
	args: string[],
	environment: Record<string, string> = {},
	cwd?: string,
): Promise<void> => {
	const [code] = await once(startExpo(args, { EXPO_OFFLINE: "1", CI: "1", ...environment }, cwd), "exit");
	if (code !== 0) throw new Error(`expo ${args.join(" ")} failed`);
};
