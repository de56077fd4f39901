import { spawn } from "node:child_process";
import { once } from "node:events";
import { ROOT, startExpo } from "./expo";

const port = process.env.PORT || "3000";

// Expo reads the keyboard, so the server gets no input.
const server = spawn(process.execPath, ["dist/cli.js", "serve"], {
	cwd: ROOT,
	stdio: ["ignore", "inherit", "inherit"],
	env: { ...process.env, HOST: process.env.HOST || "0.0.0.0", PORT: port },
});
const expo = startExpo(["start", ...process.argv.slice(2)], { EXPO_PUBLIC_SERVER_PORT: port });

const stop = (): void => {
	server.kill();
	expo.kill();
};
process.on("SIGINT", stop).on("SIGTERM", stop);

const [code] = await Promise.race([once(server, "exit"), once(expo, "exit")]);
process.exitCode = Number(code);
stop();
