import type { Rejection } from "./prices";

const LEAST_FAULTS = 3;

/** Rule 4, the whole reply: with this many implausible rows, the rest are probably wrong too. */
export const checkWholeReply = (implausible: number, known: number): Rejection | undefined =>
	implausible >= LEAST_FAULTS && implausible > known / 4
		? {
				reason: `${implausible} of the reply's ${known} prices are implausible, so it may be old, or its rows may have slipped`,
			}
		: undefined;
