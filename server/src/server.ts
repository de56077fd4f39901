import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@lira/core";
import type { Logger } from "pino";
import { mailboxGateway } from "./alarms/mailbox";
import { DatabaseFaults } from "./database/faults";
import { requireMarketKind, switchToRealPrices } from "./database/marketKind";
import { openDatabase } from "./database/open";
import { loadFeeds } from "./feeds/config";
import { createSampleFeed } from "./feeds/sample/feed";
import type { Api } from "./http/api";
import { createApi } from "./http/createApi";
import { listen, requireFreePort } from "./http/listen";
import { LeaderElection } from "./leader/election";
import { createLog } from "./log";
import { QuoteCache } from "./quotes/cache";
import type { Settings } from "./settings";

const FIRST_PRICES_WAIT = 2 * SECOND;
const DRAIN_TIME = 8 * SECOND;
const SWEEP_EVERY = SECOND / 10;

interface ServerOptions {
	webRoot?: string;
	now?: () => number;
	log?: Logger;
	archivePace?: number;
}

interface RunningServer {
	url: string;
	sample: boolean;
	/** Finishes the requests and the poll under way, and closes the database. */
	stop: () => Promise<void>;
}

/** Waits briefly for the first poll, so that the printed address has prices when it is opened. */
const waitForFirstPrices = async (cache: QuoteCache): Promise<void> => {
	const deadline = performance.now() + FIRST_PRICES_WAIT;
	const isSettled = (): boolean => {
		const { snapshot, feeds } = cache.publication;
		return snapshot !== null || (feeds.length > 0 && feeds.every(({ lastError }) => lastError));
	};
	while (!isSettled() && performance.now() < deadline) await sleep(10);
};

export const startServer = async (settings: Settings, options: ServerOptions = {}): Promise<RunningServer> => {
	const { webRoot, now = Date.now, log = createLog(settings.LOG_LEVEL) } = options;
	const feeds = settings.FEEDS ? await loadFeeds(settings.FEEDS) : [createSampleFeed(now)];
	const sample = !settings.FEEDS;
	// Check the port first: a running server may share the database, and a switch to real prices can't be undone.
	await requireFreePort(settings);
	const { db, locksRows, leads, close } = await openDatabase(settings, { serving: true });
	const context = { db, locksRows, push: mailboxGateway, log, now, faults: new DatabaseFaults(now) };
	const cache = new QuoteCache();
	const election = new LeaderElection(context, { feeds, sample, cache, archivePace: options.archivePace }, leads);
	let api: Api | undefined;

	const stop = async (): Promise<void> => {
		const forceClose = setTimeout(() => api?.server.closeAllConnections(), DRAIN_TIME);
		// A kept-alive connection whose request ends meanwhile would otherwise stay open for the whole wait.
		const sweep = setInterval(() => api?.server.closeIdleConnections(), SWEEP_EVERY);
		await Promise.all([api?.close(), election.stop()]);
		clearInterval(sweep);
		clearTimeout(forceClose);
		await close();
	};

	try {
		api = await createApi(context, {
			cache,
			isPolling: () => election.polling,
			trustProxy: settings.TRUST_PROXY,
			webRoot,
		});
		await db.transaction().execute((inside) => (sample ? requireMarketKind(inside, true) : switchToRealPrices(inside)));
		await election.start();
		await waitForFirstPrices(cache);
		return { url: await listen(api, settings), sample, stop };
	} catch (error) {
		await stop();
		throw error;
	}
};
