import type { Side } from "@lira/core";
import type { AppState } from "@/store/rootReducer";

/** A user who is selling gets the buy price, and one who is buying pays the sell price. */
export const selectGoldSide = ({ gold, settings }: AppState): Side => gold.form.side ?? settings.priceBasis;
