import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { openSystemSettings } from "@/modules/platform/systemNotifications";
import { selectExpectsMessages } from "@/store/alarms/selectors";
import { useAppSelector } from "@/store/hooks";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { WarningCard } from "@/ui/layout/WarningCard";

/** Shown while the user expects notifications that the system won't show. */
export const PermissionBanner = (): ReactElement | null => {
	const { t } = useI18n();
	const isDenied = useAppSelector(
		(state) => state.alarms.permission === "denied" && (selectExpectsMessages(state) || state.alarms.items.length > 0),
	);
	if (!isDenied) return null;
	return (
		<WarningCard
			role="alert"
			testID="permission-banner"
			icon="notifications-off-outline"
			title={t("alarms.denied")}
			text={t("alarms.deniedHint")}
		>
			{openSystemSettings && (
				<LinkButton tone="warning" title={t("alarms.openSettings")} onPress={openSystemSettings} />
			)}
		</WarningCard>
	);
};
