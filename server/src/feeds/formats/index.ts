import { FeedError, type FeedRow } from "../reply";
import type { Adapter, Reply } from "./adapter";
import { bankXml } from "./bankXml";
import { baseRates } from "./baseRates";
import { dealerJson } from "./dealerJson";
import { describeReply } from "./describe";
import { exchangeJson } from "./exchangeJson";
import { keyedJson } from "./keyedJson";
import { limitRows, limitValues } from "./limits";
import { parseReply } from "./parse";
import { rowJson } from "./rowJson";
import { snapshot } from "./snapshot";

export const FORMAT_NAMES = [
	"snapshot",
	"keyed-json",
	"dealer-json",
	"row-json",
	"exchange-json",
	"base-rates",
	"bank-xml",
] as const;
export type FormatName = (typeof FORMAT_NAMES)[number];

const ADAPTERS: Record<FormatName, Adapter> = {
	snapshot,
	"keyed-json": keyedJson,
	"dealer-json": dealerJson,
	"row-json": rowJson,
	"exchange-json": exchangeJson,
	"base-rates": baseRates,
	"bank-xml": bankXml,
};

const formatOf = (reply: Reply, named: FormatName | undefined): FormatName => {
	if (named && ADAPTERS[named].matches(reply)) return named;
	const found = FORMAT_NAMES.find((name) => ADAPTERS[name].matches(reply));
	if (named) throw new FeedError(`the reply looks like ${found ?? describeReply(reply)}, not ${named}`);
	if (!found) throw new FeedError(`the reply looks like ${describeReply(reply)}, which is no known format`);
	return found;
};

/** A reply's rows. Without a named format, its shape tells which. It throws a FeedError if the reply doesn't fit. */
export const readReply = (text: string, named?: FormatName): { format: FormatName; rows: FeedRow[] } => {
	limitValues(text);
	const reply = parseReply(text);
	limitRows(reply);
	const format = formatOf(reply, named);
	return { format, rows: ADAPTERS[format].read(reply) };
};
