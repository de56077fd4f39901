import type { Plan } from "@lira/core";
import { useState } from "react";
import { ads } from "../../../modules/services/ads";
import { billing } from "../../../modules/services/billing";
import { useWords } from "../../../modules/words";
import { type Thunk, useAppDispatch } from "../../../store/hooks";
import { adWatched, selectTier, storeAnswered } from "./entitlementSlice";

type Outcome =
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
type Errand = Thunk<Promise<Outcome>>;

/** Answers whether the store could be asked. If not, the saved entitlement stands. */
export const checkEntitlement = (): Thunk<Promise<boolean>> => async (dispatch) => {
	const entitlement = await billing.getEntitlement().catch(() => null);
	if (entitlement) dispatch(storeAnswered(entitlement));
	return entitlement !== null;
};

export const buy =
	(plan: Plan): Errand =>
	async (dispatch) => {
		const outcome = await billing.purchase(plan).catch(() => "failed" as const);
		return outcome === "purchased" && !(await dispatch(checkEntitlement())) ? "storeFailed" : outcome;
	};

export const restorePurchases = (): Errand => async (dispatch, getState) => {
	const entitlement = await billing.restore().catch(() => null);
	if (!entitlement) return "storeFailed";
	dispatch(storeAnswered(entitlement));
	return selectTier(getState()) === "pro" ? "restored" : "nothingToRestore";
};

export const watchAd = (): Errand => async (dispatch) => {
	const outcome = await ads.showRewarded().catch(() => "failed" as const);
	if (outcome === "completed") dispatch(adWatched(Date.now()));
	return outcome === "failed" ? "noAd" : outcome;
};

interface Errands {
	busy: boolean;
	/** How the latest one ended, in words. */
	outcome: string;
	run: (errand: Errand, meanwhile?: Outcome) => Promise<void>;
}

/** Runs one errand to the store or the ad network at a time. */
export const useErrands = (): Errands => {
	const { t } = useWords();
	const dispatch = useAppDispatch();
	const [{ busy, outcome }, setState] = useState<{ busy: boolean; outcome?: Outcome }>({ busy: false });
	return {
		busy,
		outcome: outcome ? t(`pro.outcomes.${outcome}`) : "",
		run: async (errand, meanwhile) => {
			setState({ busy: true, outcome: meanwhile });
			setState({ busy: false, outcome: await dispatch(errand) });
		},
	};
};
