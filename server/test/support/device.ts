import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { ownerOf } from "../../src/alarms/interests";
import { PRICES } from "./feedServer";
import { localFeed, NOON, runServer, SOON } from "./harness";

export const alarmOf = (fields) => ({
	id: randomUUID(),
	code: "USD",
	direction: "above",
	level: 41,
	enabled: true,
	state: "active",
	createdAt: "2027-01-05T10:00:00Z",
	triggeredAt: null,
	...fields,
});

/** One phone's calls to a server. */
export const deviceOf = ({ url }, installId = randomUUID()) => {
	const call = async (method, path, body, headers) => {
		const response = await fetch(url + path, {
			method,
			headers: { "x-install-id": installId, "content-type": "application/json", ...headers },
			body: typeof body === "string" ? body : JSON.stringify(body),
		});
		const text = await response.text();
		return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
	};
	return {
		installId,
		call,
		put: (alarm) => call("PUT", `/alarms/${alarm.id}`, alarm),
		alarms: async () => (await call("GET", "/alarms")).body,
		messages: async () => (await call("GET", "/messages")).body,
		acknowledge: ({ id }) => call("DELETE", `/messages/${id}`),
		setSummary: (summaryOn) => call("PUT", "/device", { summaryOn }),
	};
};

/** Stores armed alarms directly, where there are too many to send. Each row may name its own `owner`. */
export const storeAlarms = async (db, installId, rows) => {
	for (let at = 0; at < rows.length; at += 1000) {
		const armed = {
			owner: ownerOf(installId),
			code: "USD",
			direction: "above",
			level: 41,
			enabled: 1,
			created_at: "2027-01-05T10:00:00Z",
		};
		await db
			.insertInto("alarms")
			.values(rows.slice(at, at + 1000).map((row) => ({ ...armed, id: randomUUID(), ...row })))
			.execute();
	}
};

/** A server with one feed, on a clock that stands still until the test moves it. */
export const runMarket = async ({ at = NOON, prices = PRICES, database } = {}) => {
	const clock = { at };
	const now = () => clock.at;
	const feed = await localFeed(prices, now);
	const server = await runServer({ feeds: [feed], now, database });
	const served = () =>
		expect.poll(async () => Date.parse((await server.get("/quotes")).fetchedAt), SOON).toBe(clock.at);
	await served();

	/** Moves the clock, changes some prices, and waits until they are served. */
	const moveTo = async (time, changes) => {
		feed.prices = { ...feed.prices, ...changes };
		clock.at = time;
		// A reply that was under way may be taken at the new time, so wait for a later one.
		const polls = feed.requests.length;
		await expect.poll(() => feed.requests.length, SOON).toBeGreaterThan(polls + 1);
		await served();
	};
	return { ...server, feed, clock, moveTo };
};
