import type { ReactElement } from "react";
import { openSystemSettings } from "../modules/services/systemNotifications";
import { useWords } from "../modules/words";
import { selectExpectsMessages } from "../screens/Alarms/modules/alarmsSlice";
import { useAppSelector } from "../store/hooks";
import { LinkButton } from "./LinkButton";
import { WarningCard } from "./WarningCard";

/** Shown while the user expects notifications that the system won't show. */
export const PermissionBanner = (): ReactElement | null => {
	const { t } = useWords();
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
