import { OLD_DATED } from "@lira/core";
import { type PriceState, selectBook } from "./selectors";

/** Few feeds quote old-dated coins, so each is listed only where it has a price. */
export const selectUnlisted = (state: PriceState): string[] =>
	Object.values(OLD_DATED).filter((code) => !selectBook(state)[code]);
