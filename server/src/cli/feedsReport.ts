import { dailyChange, Exact, formatChange, isFrozen, type Quote } from "@lira/core";
import type { Withheld } from "../quotes/state";

const CODE_WIDTH = 12;

const quoteLine = (quote: Quote): string => {
	const figures = [
		Exact.of(quote.buy).toString(),
		Exact.of(quote.sell).toString(),
		formatChange(dailyChange(quote), "en"),
	];
	const age = isFrozen(quote, Date.now(), false) ? " (frozen)" : "";
	return `  ${quote.code.padEnd(CODE_WIDTH)}${figures.map((figure) => figure.padStart(13)).join("")}  ${quote.updatedAt}${age}`;
};

export const writeAccepted = (quotes: readonly Quote[]): string =>
	[`Accepted (${quotes.length}): code, buy, sell, daily change, time`, ...quotes.map(quoteLine)].join("\n");

export const writeWithheld = (withheld: readonly Withheld[]): string =>
	[
		`Withheld (${withheld.length})`,
		...withheld.map(({ code, reason }) => `  ${code.padEnd(CODE_WIDTH)}${reason}`),
	].join("\n");

export const writeCodes = (title: string, codes: readonly string[]): string =>
	`${title} (${codes.length})\n  ${codes.join(" ")}`.trimEnd();
