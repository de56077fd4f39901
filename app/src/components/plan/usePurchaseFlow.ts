import { useState } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import type { PurchaseOutcome, PurchaseStep } from "@/store/entitlement/purchases";
import { useAppDispatch } from "@/store/hooks";

interface PurchaseFlow {
	busy: boolean;
	/** How the latest one ended, in words. */
	outcome: string;
	run: (step: PurchaseStep, meanwhile?: PurchaseOutcome) => Promise<void>;
}

/** Runs one call to the store or the ad network at a time. */
export const usePurchaseFlow = (): PurchaseFlow => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const [{ busy, outcome }, setState] = useState<{ busy: boolean; outcome?: PurchaseOutcome }>({ busy: false });
	return {
		busy,
		outcome: outcome ? t(`pro.outcomes.${outcome}`) : "",
		run: async (step, meanwhile) => {
			setState({ busy: true, outcome: meanwhile });
			setState({ busy: false, outcome: await dispatch(step) });
		},
	};
};
