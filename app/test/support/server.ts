import { spawn } from "node:child_process";
import { mkdtempSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { get } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { expect, jest } from "@jest/globals";
import { START } from "../../../e2e/support/storedData";
import { until } from "./until";

/** Buy, sell and the previous close. */
const PRICES = {
	USD: [39.95, 40, 39.8],
	EUR: [43.9, 44, 44],
	GBP: [51, 51.2, 51],
	CHF: [47, 47.1, 47],
	GRA: [3300, 3310, 3300],
	CEYREK: [5350, 5450, 5400],
	BTC: [3_990_000, 4_000_000, 3_900_000],
};

/**
 * The built server, on a feed that is a file and a clock that the test sets. With `prices: null` it runs the sample
 * market, and with `feeds` it reads that list.
 */
export const startServer = async ({ prices = PRICES, feeds = undefined } = {}) => {
	const folder = mkdtempSync(join(tmpdir(), "lira-phone-"));
	// The server must never read half a file.
	const write = (name, value) => {
		writeFileSync(join(folder, "next"), JSON.stringify(value));
		renameSync(join(folder, "next"), join(folder, name));
		return join(folder, name);
	};
	let quoted = prices ?? {};
	const writePrices = () =>
		write("reply.json", {
			quotes: Object.entries(quoted).map(([code, [buy, sell, prevClose]]) => ({ code, buy, sell, prevClose })),
		});
	const url = pathToFileURL(writePrices()).href;
	let shift = START - jest.getRealSystemTime();

	const child = spawn(
		process.execPath,
		[
			...["--import", pathToFileURL(require.resolve("../../../server/test/support/shiftClock.js")).href],
			...[require.resolve("../../../dist/cli.js"), "serve"],
		],
		{
			env: {
				PORT: "0",
				DATA_DIR: folder,
				LOG_LEVEL: "silent",
				CLOCK_SHIFT_FILE: write("clock", shift),
				FEEDS: prices ? write("feeds.json", feeds ?? [{ name: "main", url, format: "snapshot", everySeconds: 1 }]) : "",
			},
			stdio: ["ignore", "pipe", "inherit"],
		},
	);
	const port = await new Promise((resolve) =>
		child.stdout.on("data", (text) => {
			const address = /running at \S+:(\d+)/.exec(text);
			if (address) resolve(address[1]);
		}),
	);

	const ask = (path, headers = {}) =>
		new Promise((resolve, reject) => {
			get({ host: "127.0.0.1", port, path, headers, agent: false }, async (reply) =>
				resolve(JSON.parse(Buffer.concat(await reply.toArray()).toString())),
			).on("error", reject);
		});
	const now = () => jest.getRealSystemTime() + shift;

	return {
		port,
		ask,
		now,
		/** Sets its clock, and waits for a poll at that time. */
		setTime: async (time) => {
			const at = new Date(time).getTime();
			shift = at - jest.getRealSystemTime();
			write("clock", shift);
			await until(async () => expect(Date.parse((await ask("/quotes")).fetchedAt)).toBeGreaterThanOrEqual(at));
		},
		/** Changes some prices, and waits until the server serves them. */
		setPrices: async (changes) => {
			quoted = { ...quoted, ...changes };
			writePrices();
			const quotes = Object.entries(changes).map(([code, [buy, sell]]) => expect.objectContaining({ code, buy, sell }));
			await until(async () => expect((await ask("/quotes")).quotes).toEqual(expect.arrayContaining(quotes)));
		},
		stop: () => {
			child.kill("SIGKILL");
			rmSync(folder, { recursive: true, force: true });
		},
	};
};
