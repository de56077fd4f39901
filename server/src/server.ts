import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@lira/core";
import { type Logger, pino } from "pino";
import { mailboxGateway } from "./alarms/mailbox";
import { openDatabase } from "./database/open";
import { Duty } from "./duty";
import { loadFeeds } from "./feeds/config";
import { createSampleFeed } from "./feeds/sample/feed";
import type { Api } from "./http/api";
import { createApi } from "./http/createApi";
import { listen, requireFreePort } from "./http/listen";
import { Board } from "./quotes/board";
import { becomeReal, requireKind } from "./quotes/marketKind";
import type { Settings } from "./settings";

const FIRST_PRICES_WAIT = 2 * SECOND;
const DRAIN_TIME = 8 * SECOND;
const SWEEP_EVERY = SECOND / 10;

export interface ServerOptions {
	webRoot?: string;
	now?: () => number;
	log?: Logger;
}

export interface RunningServer {
	url: string;
	sample: boolean;
	/** Finishes the requests and the poll under way, and closes the database. */
	stop: () => Promise<void>;
}

/** So that whoever opens the printed address finds prices there. A slow feed doesn't hold the start up for long. */
const waitForFirstPrices = async (board: Board): Promise<void> => {
	const deadline = performance.now() + FIRST_PRICES_WAIT;
	const isSettled = (): boolean => {
		const { snapshot, feeds } = board.publication;
		return snapshot !== null || (feeds.length > 0 && feeds.every(({ lastError }) => lastError));
	};
	while (!isSettled() && performance.now() < deadline) await sleep(10);
};

export const startServer = async (settings: Settings, options: ServerOptions = {}): Promise<RunningServer> => {
	const {
		webRoot,
		now = Date.now,
		log = pino({ level: settings.LOG_LEVEL, base: null, timestamp: pino.stdTimeFunctions.isoTime }),
	} = options;
	const feeds = settings.FEEDS ? await loadFeeds(settings.FEEDS) : [createSampleFeed(now)];
	const sample = !settings.FEEDS;
	// Before the database is touched: the server that has the port may be using it, and real prices are for good.
	await requireFreePort(settings);
	const { db, locksRows, leads, close } = await openDatabase(settings);
	const context = { db, locksRows, push: mailboxGateway, log, now };
	const board = new Board();
	const duty = new Duty(context, { feeds, sample, board }, leads);
	let api: Api | undefined;

	const stop = async (): Promise<void> => {
		const impatience = setTimeout(() => api?.server.closeAllConnections(), DRAIN_TIME);
		// A kept-alive connection whose request ends meanwhile would otherwise stay open for the whole wait.
		const sweep = setInterval(() => api?.server.closeIdleConnections(), SWEEP_EVERY);
		await Promise.all([api?.close(), duty.stop()]);
		clearInterval(sweep);
		clearTimeout(impatience);
		await close();
	};

	try {
		api = await createApi(context, { board, isPolling: () => duty.polling, trustProxy: settings.TRUST_PROXY, webRoot });
		await db.transaction().execute((inside) => (sample ? requireKind(inside, true) : becomeReal(inside)));
		await duty.start();
		await waitForFirstPrices(board);
		return { url: await listen(api, settings), sample, stop };
	} catch (error) {
		await stop();
		throw error;
	}
};
