import { once } from "node:events";
import { createServer } from "node:http";

/** The prices that the examples in the docs use, as [buy, sell, previous close]. */
export const PRICES = {
	USD: [39.95, 40, 39.8],
	EUR: [43.9, 44, 44.2],
	GRA: [3300, 3310, 3290],
	CEYREK: [5350, 5450, 5450],
	BTC: [3_990_000, 4_000_000, 3_900_000],
	ONS: [2500, 2501, 2490],
};

/** A QuoteSnapshot. A fourth item in a price holds more fields for its quote. */
export const snapshotOf = (prices = PRICES, at = Date.now()) => ({
	fetchedAt: new Date(at).toISOString(),
	quotes: Object.entries(prices).map(([code, [buy, sell, prevClose = null, more]]) => ({
		code,
		buy,
		sell,
		prevClose,
		changePct: null,
		usdPrice: null,
		updatedAt: new Date(at).toISOString(),
		...more,
	})),
});

export const sending =
	(body, status = 200, headers = {}) =>
	(_request, response) => {
		const content = typeof body === "function" ? body() : body;
		response
			.writeHead(status, headers)
			.end(typeof content === "string" || content instanceof Buffer ? content : JSON.stringify(content));
	};

/** A local server that answers with `handler`, which a test may replace at any time. */
export const startLocalServer = async (handler) => {
	const local = { handler, requests: [], url: "", port: 0, close: undefined, reopen: undefined };
	const server = createServer((request, response) => {
		local.requests.push({ url: request.url, headers: request.headers, at: performance.now() });
		local.handler(request, response);
	});
	local.reopen = () => once(server.listen(local.port, "127.0.0.1"), "listening");
	local.close = async () => {
		const closed = new Promise((resolve) => server.close(resolve));
		server.closeAllConnections();
		await closed;
	};
	await local.reopen();
	local.port = server.address().port;
	local.url = `http://127.0.0.1:${local.port}`;
	return local;
};
