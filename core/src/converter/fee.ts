import { categoryOf } from "../instruments/catalog";
import { Exact, type ExactLike } from "../numbers/exact";
import type { Pair } from "./convert";

/** The tax on buying currency or bank gold (BSMV), in percent. */
export const EXCHANGE_TAX = "0.2";

export interface Fee {
	percent: ExactLike;
	/** The tax falls only on a purchase. */
	isTax: boolean;
}

const shareOf = ({ percent }: Fee): Exact => Exact.of(percent).over(100);

/** What the result comes to with a fee: lira buys less, and anything else costs more. */
export const withFee = (result: Exact, { from }: Pair, fee: Fee): Exact =>
	from === "TRY" ? result.over(shareOf(fee).plus(1)) : result.times(shareOf(fee).plus(1));

/** In a deal a fee always counts against the user. */
export const feeOn = (total: Exact, unit: string, isBuying: boolean, fee: Fee): Exact =>
	fee.isTax && (!isBuying || categoryOf(unit) === "crypto") ? Exact.ZERO : total.times(shareOf(fee));
