import { LIMITS, showsAds, type Tier, tierAt } from "@lira/core";
import type { AppState } from "@/store/rootReducer";

// These go by the phone's clock, as the stores do. The store's tick has them read again every few seconds.

export const selectTier = ({ entitlement }: AppState): Tier => tierAt(entitlement, Date.now());

export const selectShowsAds = ({ entitlement }: AppState): boolean =>
	entitlement._persist.rehydrated && showsAds(entitlement, Date.now());

export const selectAlarmLimit = (state: AppState): number => LIMITS[selectTier(state)].alarms;

export const selectCanAddHolding = (state: AppState): boolean =>
	state.holdings.items.length < LIMITS[selectTier(state)].holdings;
