import { MINUTE, STALE_AFTER } from "@lira/core";
import { hasMoved, type Observation } from "./movement";
import { percentApart, type Prices, type Rejection, show } from "./prices";

const AGREEMENT_PERCENT = 1;

export interface FeedChange {
	/** The new feed's price, and the served one. */
	seen: Observation;
	served: Prices;
	/** The new feed comes earlier in the list. */
	isPreferred: boolean;
	/** Its price is well older than the served one, as yesterday's bulletin is. */
	isOlder: boolean;
	/** How long the served price's feed has not given it. */
	unconfirmedFor: number;
	isServedCurrent: boolean;
}

/** Rule 6, a change of feed: a later feed takes over at once only if it agrees with the served price. */
export const checkFeedChange = ({
	seen,
	served,
	isPreferred,
	isOlder,
	unconfirmedFor,
	isServedCurrent,
}: FeedChange): Rejection | undefined => {
	if (!isServedCurrent) return undefined;
	if (isOlder) return { reason: "it is older than the served price, which is still current" };
	const usual = hasMoved(seen, served) ? undefined : seen.usual;
	const apart = Math.min(...[seen.sell, usual ?? seen.sell].map((price) => percentApart(price, served.sell)));
	if (isPreferred || apart <= AGREEMENT_PERCENT || unconfirmedFor >= STALE_AFTER) return undefined;
	return {
		reason: `it stands ${show(apart, 2)}% from the served price, and takes over once that is ${STALE_AFTER / MINUTE} minutes old`,
	};
};
