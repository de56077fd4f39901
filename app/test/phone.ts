import { spawn } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { pathToFileURL } from "node:url";
import axios from "axios";

export const PRICES = {
	USD: [39.95, 40],
	EUR: [43.9, 44],
	GBP: [51, 51.2],
	CHF: [47, 47.1],
	CAD: [28, 28.1],
	GRA: [3300, 3310],
};

/** React Native's networking is native code, so here axios goes through Node's. */
const overNodeHttp = (config) =>
	new Promise((resolve, reject) => {
		const call = request(
			axios.getUri(config),
			{ method: config.method, headers: config.headers.toJSON(), agent: false },
			async (reply) => {
				resolve({
					config,
					status: reply.statusCode,
					headers: reply.headers,
					data: Buffer.concat(await reply.toArray()).toString(),
				});
			},
		);
		call.on("error", reject).end(config.data);
	});

/** The built server on a feed that is a file. The app finds it as it does in development, beside the bundler. */
export const startServer = async () => {
	const folder = mkdtempSync(join(tmpdir(), "lira-phone-"));
	const reply = join(folder, "reply.json");
	const writePrices = (prices) =>
		writeFileSync(
			reply,
			JSON.stringify({ quotes: Object.entries(prices).map(([code, [buy, sell]]) => ({ code, buy, sell })) }),
		);
	writePrices(PRICES);
	writeFileSync(
		join(folder, "feeds.json"),
		JSON.stringify([{ name: "main", url: pathToFileURL(reply).href, format: "snapshot", everySeconds: 1 }]),
	);

	const env = { PORT: "0", DATA_DIR: folder, FEEDS: join(folder, "feeds.json"), LOG_LEVEL: "silent" };
	const child = spawn(process.execPath, [require.resolve("../../dist/cli.js"), "serve"], {
		env,
		stdio: ["ignore", "pipe", "inherit"],
	});
	const port = await new Promise((resolve) =>
		child.stdout.on("data", (text) => {
			const address = /running at \S+:(\d+)/.exec(text);
			if (address) resolve(address[1]);
		}),
	);
	process.env.EXPO_PUBLIC_SERVER_PORT = port;
	axios.defaults.adapter = overNodeHttp;

	return {
		/** Changes some prices, and waits until the server serves them. */
		setPrices: async (changes) => {
			writePrices({ ...PRICES, ...changes });
			const isServed = ({ quotes }) =>
				Object.entries(changes).every(([code, [, sell]]) =>
					quotes.some((quote) => quote.code === code && quote.sell === sell),
				);
			while (!isServed((await axios.get(`http://127.0.0.1:${port}/quotes`)).data)) await sleep(100);
		},
		stop: () => {
			child.kill("SIGKILL");
			rmSync(folder, { recursive: true, force: true });
		},
	};
};
