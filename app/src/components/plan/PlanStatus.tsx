import type { ReactElement } from "react";
import { formatDateTime } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { selectShowsAds, selectTier } from "@/store/entitlement/selectors";
import { useAppSelector } from "@/store/hooks";
import { FigureRow } from "@/ui/text/FigureRow";
import { Note } from "@/ui/text/Note";

/** The tier, the plan with its end, and any ad-free break. */
export const PlanStatus = (): ReactElement => {
	const { t, language } = useI18n();
	const tier = useAppSelector(selectTier);
	const hasAds = useAppSelector(selectShowsAds);
	const { plan, expiresAt, adFreeUntil } = useAppSelector(({ entitlement }) => entitlement);
	const time = (instant: string): string => formatDateTime(Date.parse(instant), language);
	return (
		<>
			<FigureRow label={t("pro.status")} value={t(`pro.tiers.${tier}`)} size="body" testID="plan-tier" />
			{tier === "pro" && plan && (
				<Note>
					{expiresAt ? t("pro.until", { plan: t(`pro.plans.${plan}`), time: time(expiresAt) }) : t(`pro.plans.${plan}`)}
				</Note>
			)}
			{tier === "free" && !hasAds && adFreeUntil && <Note>{t("pro.adFreeUntil", { time: time(adFreeUntil) })}</Note>}
		</>
	);
};
