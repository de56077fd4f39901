import { AD_BREAK, type Entitlement, entitlementSchema, FREE_ENTITLEMENT, toIso } from "@lira/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { StoredFormat } from "@/store/persistence/storedFormat";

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
