import type { Rejection } from "./prices";

const LEAST_FAULTS = 3;

/** Rule 4, the whole reply: with this many implausible rows, the rest have probably slipped too. */
export const checkWholeReply = (implausible: number, known: number): Rejection | undefined =>
	implausible >= LEAST_FAULTS && implausible > known / 4
		? { reason: `${implausible} of the reply's ${known} prices are implausible, so its rows may have slipped` }
		: undefined;
