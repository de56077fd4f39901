import { categoryOf } from "@lira/core";
import { percentApart, type Prices, type Rejection, show } from "./prices";

const MOVE_PERCENT = 3;
const CRYPTO_MOVE_PERCENT = 8;

/** A feed's latest price for an instrument. */
export interface Observation extends Prices {
	code: string;
	/** How many polls in a row have followed without a jump. */
	repeats: number;
	/** What this feed would say if the market had not moved. Undefined for one that has never stood beside the served price. */
	usual: number | undefined;
}

export const isJump = (code: string, from: number, to: number): boolean =>
	percentApart(to, from) > (categoryOf(code) === "crypto" ? CRYPTO_MOVE_PERCENT : MOVE_PERCENT);

/** A feed that always stands apart from the served price has not moved. */
export const hasMoved = ({ code, sell, usual }: Observation, served: Prices): boolean =>
	isJump(code, served.sell, sell) && isJump(code, usual ?? served.sell, sell);

/** The other feed has gone at least half as far the same way, or is there already. */
const confirms = (other: Observation, { sell, usual = sell }: Observation): boolean => {
	const move = Math.log(sell / usual);
	const followed = Math.log(other.sell / (other.usual ?? other.sell)) / move;
	return followed >= 0.5 || Math.abs(Math.log(other.sell / sell) / move) <= 0.5;
};

export interface MovementInput {
	served: Prices;
	/** The served price is this feed's own. Otherwise its spread may differ, and its buy price says nothing. */
	isSource: boolean;
	/** The other feeds that have a current price. */
	others: readonly Observation[];
}

/** Rule 5, movement: a large move waits until it repeats, and until another live feed, if there is one, moves too. */
export const checkMovement = (
	seen: Observation,
	{ served, isSource, others }: MovementInput,
): Rejection | undefined => {
	const isMove = hasMoved(seen, served);
	if (!isMove && !(isSource && isJump(seen.code, served.buy, seen.buy))) return undefined;
	const move = `a move from ${show(served.buy)} / ${show(served.sell)} to ${show(seen.buy)} / ${show(seen.sell)}`;
	if (seen.repeats === 0) return { reason: `${move} waits for the next poll to repeat it` };
	const needsOthers = isMove && seen.usual !== undefined && others.length > 0;
	return needsOthers && !others.some((other) => confirms(other, seen))
		? { reason: `${move} waits for another feed to move too` }
		: undefined;
};
