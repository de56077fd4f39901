import type { Plan } from "@lira/core";
import { ads } from "@/modules/services/ads";
import { billing } from "@/modules/services/billing";
import type { Thunk } from "@/store/types";
import { adWatched, storeAnswered } from "./entitlementSlice";
import { selectTier } from "./selectors";

export type PurchaseOutcome =
	| "purchased"
	| "cancelled"
	| "failed"
	| "restored"
	| "nothingToRestore"
	| "storeFailed"
	| "playing"
	| "completed"
	| "dismissed"
	| "noAd";
export type PurchaseStep = Thunk<Promise<PurchaseOutcome>>;

/** Answers whether the store could be asked. If not, the saved entitlement stands. */
export const checkEntitlement = (): Thunk<Promise<boolean>> => async (dispatch) => {
	const entitlement = await billing.getEntitlement().catch(() => null);
	if (entitlement) dispatch(storeAnswered(entitlement));
	return entitlement !== null;
};

export const buy =
	(plan: Plan): PurchaseStep =>
	async (dispatch) => {
		const outcome = await billing.purchase(plan).catch(() => "failed" as const);
		return outcome === "purchased" && !(await dispatch(checkEntitlement())) ? "storeFailed" : outcome;
	};

export const restorePurchases = (): PurchaseStep => async (dispatch, getState) => {
	const entitlement = await billing.restore().catch(() => null);
	if (!entitlement) return "storeFailed";
	dispatch(storeAnswered(entitlement));
	return selectTier(getState()) === "pro" ? "restored" : "nothingToRestore";
};

export const watchAd = (): PurchaseStep => async (dispatch) => {
	const outcome = await ads.showRewarded().catch(() => "failed" as const);
	if (outcome === "completed") dispatch(adWatched(Date.now()));
	return outcome === "failed" ? "noAd" : outcome;
};
