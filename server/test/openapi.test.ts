import { expect, test } from "vitest";
import * as z from "zod";
import { alarmOf, deviceOf, runMarket } from "./support/device";
import { sending } from "./support/feedServer";
import { localServer, NOON, runServer, SOON } from "./support/harness";

const operationsOf = ({ paths }) =>
	Object.entries(paths).flatMap(([path, methods]) =>
		Object.entries(methods).map(([method, operation]) => ({
			path,
			route: `${method.toUpperCase()} ${path}`,
			...operation,
		})),
	);

test("docs/openapi.json is what the server gives (vitest -u writes it again)", async () => {
	const document = await (await runServer()).get("/openapi.json");
	await expect(`${JSON.stringify(document, null, 2)}\n`).toMatchFileSnapshot("../../docs/openapi.json");
});

test("the document describes each parameter and each reply, and asks for X-Install-Id on a device's routes", async () => {
	const document = await (await runServer()).get("/openapi.json");
	for (const { path, route, parameters = [], responses } of operationsOf(document)) {
		const required = (place) => parameters.filter((each) => each.in === place && each.required).map(({ name }) => name);
		expect(required("path"), route).toEqual(path.match(/(?<={)\w+/g) ?? []);
		expect(required("header"), route).toEqual(/^\/(alarms|device|messages)/.test(path) ? ["x-install-id"] : []);
		for (const { description } of Object.values(responses))
			expect(description, route).not.toMatch(/^$|Default Response/);
	}
});

test("every route's replies match the document", async () => {
	const market = await runMarket({ at: NOON - 1000 });
	const operations = operationsOf(await market.get("/openapi.json"));
	const phone = deviceOf(market);
	const tried = new Set();
	const check = async (status, method, path, body, headers, device = phone) => {
		const reply = await device.call(method, path, body, headers);
		const route = `${method} ${path.replace(/\?.*/, "").replace(/(?<=.)\/.+/, "/{id}")}`;
		const described = operations.find((each) => each.route === route).responses[status];
		expect([reply.status, described], route).toEqual([status, expect.anything()]);
		const schema = described.content?.["application/json"].schema;
		expect(
			(described.content ? z.fromJSONSchema(schema) : z.undefined()).safeParse(reply.body).error,
			route,
		).toBeUndefined();
		tried.add(route);
		return reply;
	};

	const alarm = alarmOf({ level: 39 });
	await check(200, "PUT", "/device", { summaryOn: true });
	await check(200, "PUT", `/alarms/${alarm.id}`, alarm);
	await check(400, "PUT", `/alarms/${alarm.id}`, {});
	await check(413, "PUT", "/device", " ".repeat(5000));
	await check(415, "PUT", "/device", "<on/>", { "content-type": "text/xml" });
	await check(200, "GET", "/alarms");
	const device = await check(200, "GET", "/device");
	await check(304, "GET", "/device", undefined, { "if-none-match": device.headers.get("etag") });
	await check(200, "GET", "/health");
	await check(200, "GET", "/history?code=USD&range=1D");
	await check(400, "GET", "/history");
	await check(200, "GET", "/rates");
	await check(400, "GET", "/rates?date=soon");
	const { headers } = await check(200, "GET", "/quotes");
	await check(304, "GET", "/quotes", undefined, { "if-none-match": headers.get("etag") });

	market.clock.at = NOON;
	await expect.poll(phone.messages, SOON).toMatchObject([{ kind: "alarm" }, { kind: "summary" }]);
	const { body: messages } = await check(200, "GET", "/messages");
	await check(204, "DELETE", `/messages/${messages[0].id}`);
	await check(204, "DELETE", `/alarms/${alarm.id}`);

	const empty = deviceOf(await runServer({ feeds: [await localServer(sending("", 500))] }));
	await check(503, "GET", "/quotes", undefined, {}, empty);
	await check(200, "GET", "/health", undefined, {}, empty);
	expect([...tried].sort()).toEqual(operations.map(({ route }) => route).sort());
});
