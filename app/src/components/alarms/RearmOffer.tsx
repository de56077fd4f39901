import type { ReactElement } from "react";
import { shallowEqual } from "react-redux";
import { useI18n } from "@/modules/i18n/useI18n";
import { selectEnabledCount, selectOverLimit } from "@/store/alarms/selectors";
import { selectAlarmLimit } from "@/store/entitlement/selectors";
import { useAppSelector } from "@/store/hooks";
import { MainButton } from "@/ui/buttons/MainButton";
import { Card } from "@/ui/layout/Card";
import { AppText } from "@/ui/text/AppText";
import { useArming } from "./useArming";

/** Once there is room again, offers to turn on the alarms that the tier's limit turned off. */
export const RearmOffer = (): ReactElement | null => {
	const { t } = useI18n();
	const { arm, question } = useArming();
	const alarms = useAppSelector(
		(state) => selectOverLimit(state).slice(0, Math.max(0, selectAlarmLimit(state) - selectEnabledCount(state))),
		shallowEqual,
	);
	if (alarms.length === 0) return null;

	return (
		<Card>
			<AppText size="small">{t("alarms.roomAgain", { alarms: alarms.length })}</AppText>
			<MainButton title={t("alarms.turnBackOn")} testID="alarms-rearm" onPress={() => arm(alarms)} />
			{question}
		</Card>
	);
};
