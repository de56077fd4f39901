import { isInstrument } from "@lira/core";
import type { FeedRow, PricedRow } from "../feeds/reply";
import { checkForm } from "../plausibility/form";
import type { Rejection } from "../plausibility/prices";
import { checkRelations } from "../plausibility/relations";
import { checkWholeReply } from "../plausibility/wholeReply";
import { checkWorth, impliedDollarRate, roughPrice } from "../plausibility/worth";
import { deriveMetals } from "./derive";
import type { Reading, Withheld } from "./state";

export interface ScreenInput {
	/** The served sell price that a row is held against. */
	servedSell: (code: string) => number | undefined;
	/** The served dollar, for a reply that has none. */
	dollar: Reading | undefined;
	trust: readonly string[];
}

export interface ScreenedReply {
	rows: PricedRow[];
	/** Metals that follow from other rows. */
	derived: PricedRow[];
	withheld: Withheld[];
	/** Set if the poll has failed as a whole. */
	failure?: string;
}

const priced = (row: FeedRow): PricedRow => ({ ...row, buy: row.buy ?? row.sell });

/** Applies the rules that look at one reply: form, worth, relations, and the whole. */
export const screenReply = (reply: readonly FeedRow[], { servedSell, dollar, trust }: ScreenInput): ScreenedReply => {
	const given = new Map(reply.map((row) => [row.code, row]));
	const known = [...given.values()].filter(({ code }) => isInstrument(code)).map(priced);
	const dollarRate = dollar?.sell ?? impliedDollarRate(known);
	const withheld: Withheld[] = [];

	const passing = (rows: PricedRow[], check: (row: PricedRow) => Rejection | undefined): PricedRow[] =>
		rows.filter((row) => {
			const rejection = check(row);
			if (rejection) withheld.push({ code: row.code, ...rejection });
			return !rejection;
		});
	const worth = (row: PricedRow): Rejection | undefined =>
		trust.includes(row.code) ? undefined : checkWorth(row, servedSell(row.code), dollarRate);

	const formed = passing(known, checkForm);
	const sized = passing(formed, worth);
	const unrelated = checkRelations({
		sells: new Map(sized.filter(({ code }) => !trust.includes(code)).map(({ code, sell }) => [code, sell])),
		expected: (code) => servedSell(code) ?? roughPrice(code, dollarRate),
		servedDollar: dollar?.sell,
	});
	const rows = passing(sized, ({ code }) => unrelated.get(code));

	const nothing = known.length > 0 ? "every quote in the reply was withheld" : "the reply has no known instrument";
	const failure =
		checkWholeReply(formed.length - rows.length, known.length)?.reason ?? (rows.length === 0 ? nothing : undefined);
	if (failure) return { rows: [], derived: [], withheld, failure };

	const accepted = new Map(rows.map((row) => [row.code, row]));
	const derived = deriveMetals(given, accepted, accepted.get("USD") ?? dollar).map(priced);
	return { rows, derived: passing(passing(derived, checkForm), worth), withheld };
};
