import type { ReactElement } from "react";
import { shallowEqual } from "react-redux";
import { useI18n } from "@/modules/i18n/useI18n";
import { limitNoted } from "@/store/alarms/alarmsSlice";
import { selectOverLimit } from "@/store/alarms/selectors";
import { selectTier } from "@/store/entitlement/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { IconButton } from "@/ui/buttons/IconButton";
import { WarningCard } from "@/ui/layout/WarningCard";
import { alarmsText } from "./alarmText";

/** Says which alarms the tier's limit has turned off, and why. */
export const LimitNotice = (): ReactElement => {
	const i18n = useI18n();
	const { t } = i18n;
	const dispatch = useAppDispatch();
	const alarms = useAppSelector(selectOverLimit, shallowEqual);
	const tier = useAppSelector(selectTier);
	return (
		<WarningCard
			compact
			role="alert"
			testID="alarms-over-limit"
			icon="notifications-off"
			title={t(`alarms.turnedOff.${tier}`)}
			text={alarmsText(alarms, i18n)}
		>
			<IconButton icon="close" tone="warning" label={t("action.close")} onPress={() => dispatch(limitNoted())} />
		</WarningCard>
	);
};
