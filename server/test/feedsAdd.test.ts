import { existsSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { INSTRUMENTS } from "@lira/core";
import { expect, test } from "vitest";
import { sampleSell } from "../src/feeds/sample/prices";
import { sending } from "./support/feedServer";
import { localServer, NOON, runCommand, scratchFile, scratchFolder } from "./support/harness";
import { BANK, EXCHANGE, EXCHANGE_TIME, KEYED_NUMBERS, KEYED_STRINGS } from "./support/replies";

const newList = (path = join(scratchFolder(), "feeds.json")) => ({
	path,
	add: (source, ...options) => runCommand(["feeds", "add", source, ...options], { FEEDS: path }),
	read: () => JSON.parse(readFileSync(path, "utf8")),
});

test("writes a private list with the scales that mend quotes, once, and says what to run", async () => {
	const [list, feed] = [newList(), await localServer(sending(KEYED_NUMBERS))];
	const { stdout } = await list.add(feed.url, "--header", "X-Key: abc");
	expect(stdout).toContain("JPY is multiplied by 100");
	expect(stdout).toContain(`FEEDS=${list.path} lira-tracker serve`);
	expect(statSync(list.path).mode & 0o777).toBe(0o600);

	expect((await list.add(`${feed.url}/`)).stdout).toContain("already in");
	expect(list.read()).toEqual([
		{
			name: "keyed",
			url: feed.url,
			format: "keyed-json",
			everySeconds: 60,
			headers: { "X-Key": "abc" },
			scale: { JPY: 100, SYP: 100 },
		},
	]);
});

test("applies no scale that only comes near, and none to a coin", async () => {
	const list = newList();
	await list.add(scratchFile({ ...KEYED_NUMBERS, SYP: { Selling: 0.006 } }));
	await list.add(
		scratchFile({ data: [...EXCHANGE.data, { pair: "USDTTRY", bid: 5, ask: 5, timestamp: EXCHANGE_TIME }] }),
	);
	expect(list.read().map(({ scale }) => scale)).toEqual([{ JPY: 100 }, undefined]);
});

test("polls a bulletin slowly only beside a fast feed, and puts live feeds ahead of it", async () => {
	const list = newList();
	await list.add(scratchFile(BANK));
	await list.add(scratchFile(KEYED_STRINGS), "--name", "main", "--every", "30");
	const { stdout } = await list.add(scratchFile(BANK));
	expect(list.read().map(({ name, everySeconds }) => [name, everySeconds])).toEqual([
		["main", 30],
		["bank", 60],
		["bank-2", 900],
	]);
	const missing = stdout.split("Still missing")[1].split(/\s+/);
	expect(["GRA", "JPY", "BTC"].filter((code) => missing.includes(code))).toEqual(["BTC"]);
});

test("says that nothing is missing, in place of an empty list", async () => {
	const quotes = INSTRUMENTS.map(({ code }) => ({ code, sell: sampleSell(code, NOON) }));
	const { stdout } = await newList().add(scratchFile({ quotes }));
	expect(stdout).toContain("The list's feeds give every instrument.");
	expect(stdout).not.toContain("Still missing");
});

test("keeps the operator's entries as written, and names a feed that doesn't answer", async () => {
	const own = { name: "own", url: "file:gone.json", trust: ["syp"] };
	const list = newList(scratchFile([own]));
	expect((await list.add(scratchFile(EXCHANGE))).stdout).toContain('"own" gave no prices');
	expect((await list.add(scratchFile(BANK), "--name", "own")).stderr).toContain("another --name");
	expect(list.read()).toEqual([own, expect.objectContaining({ format: "exchange-json" })]);
});

test("writes nothing for a feed without prices, or over a broken list", async () => {
	const list = newList();
	expect((await list.add(scratchFile({ USD: { Selling: 0 } }))).code).toBe(1);
	expect(existsSync(list.path)).toBe(false);

	const broken = newList(scratchFile("[{"));
	expect((await broken.add(scratchFile(BANK))).code).toBe(1);
	expect(readFileSync(broken.path, "utf8")).toBe("[{");
});
