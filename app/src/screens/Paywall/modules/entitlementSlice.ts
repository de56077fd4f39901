import {
	AD_BREAK,
	type Entitlement,
	entitlementSchema,
	FREE_ENTITLEMENT,
	LIMITS,
	showsAds,
	type Tier,
	tierAt,
	toIso,
} from "@lira/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { AppState } from "../../../store/createStore";
import type { StoredFormat } from "../../../store/storedFormat";

export const entitlementFormat: StoredFormat<Entitlement> = {
	key: "entitlement",
	schema: entitlementSchema,
	migrations: [],
};

export const entitlementSlice = createSlice({
	name: "entitlement",
	initialState: FREE_ENTITLEMENT,
	reducers: {
		// The ad-free break is ours, not the store's.
		storeAnswered: ({ adFreeUntil }, { payload }: PayloadAction<Entitlement>) => ({ ...payload, adFreeUntil }),
		adWatched: (state, { payload: at }: PayloadAction<number>) => ({ ...state, adFreeUntil: toIso(at + AD_BREAK) }),
	},
});

export const { storeAnswered, adWatched } = entitlementSlice.actions;

// These go by the phone's clock, as the stores do. The store's tick has them read again every few seconds.

export const selectTier = ({ entitlement }: AppState): Tier => tierAt(entitlement, Date.now());

export const selectShowsAds = ({ entitlement }: AppState): boolean =>
	entitlement._persist.rehydrated && showsAds(entitlement, Date.now());

export const selectAlarmLimit = (state: AppState): number => LIMITS[selectTier(state)].alarms;

export const selectCanAddHolding = (state: AppState): boolean =>
	state.holdings.items.length < LIMITS[selectTier(state)].holdings;
