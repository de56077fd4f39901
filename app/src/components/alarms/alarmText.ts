import type { Alarm } from "@lira/core";
import { fewOf, type I18n } from "@/modules/i18n/useI18n";

export const conditionText = ({ code, direction, level }: Alarm, i18n: I18n): string =>
	`${i18n.t(`alarms.directions.${direction}`)}: ${i18n.level(level, code)}`;

export const alarmsText = (alarms: readonly Alarm[], i18n: I18n): string =>
	fewOf(
		alarms.map((alarm) => `${i18n.name(alarm.code)}, ${conditionText(alarm, i18n)}`),
		i18n.t,
		"; ",
	);
