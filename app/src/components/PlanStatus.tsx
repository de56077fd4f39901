import type { ReactElement } from "react";
import { formatDateTime } from "../modules/dates";
import { useWords } from "../modules/words";
import { selectShowsAds, selectTier } from "../screens/Paywall/modules/entitlementSlice";
import { useAppSelector } from "../store/hooks";
import { Line } from "./Line";
import { Note } from "./Note";

/** The tier, the plan with its end, and any ad-free break. */
export const PlanStatus = (): ReactElement => {
	const { t, language } = useWords();
	const tier = useAppSelector(selectTier);
	const hasAds = useAppSelector(selectShowsAds);
	const { plan, expiresAt, adFreeUntil } = useAppSelector(({ entitlement }) => entitlement);
	const time = (instant: string): string => formatDateTime(Date.parse(instant), language);
	return (
		<>
			<Line label={t("pro.status")} value={t(`pro.tiers.${tier}`)} size="body" testID="plan-tier" />
			{tier === "pro" && plan && (
				<Note>
					{expiresAt ? t("pro.until", { plan: t(`pro.plans.${plan}`), time: time(expiresAt) }) : t(`pro.plans.${plan}`)}
				</Note>
			)}
			{tier === "free" && !hasAds && adFreeUntil && <Note>{t("pro.adFreeUntil", { time: time(adFreeUntil) })}</Note>}
		</>
	);
};
