import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppDispatch } from "@/store/hooks";
import { refreshPrices } from "@/store/prices/refresh";
import { useTheme } from "@/theme/theme";
import { IconButton } from "@/ui/buttons/IconButton";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { WarningCard } from "@/ui/layout/WarningCard";
import { useAgeWarning } from "./useAgeWarning";

export const AgeBanner = (): ReactElement | null => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const { cramped } = useTheme();
	const warning = useAgeWarning();
	if (!warning) return null;
	const { cause, text, urgent, passing } = warning;
	const retry = { tone: urgent ? "falling" : "warning", onPress: () => dispatch(refreshPrices()) } as const;
	return (
		<WarningCard
			testID="age-banner"
			icon={urgent ? "alert-circle" : passing ? "time-outline" : "cloud-offline-outline"}
			title={cause}
			text={text}
			urgent={urgent}
			compact={cramped}
		>
			{!passing &&
				(cramped ? (
					<IconButton icon="refresh" label={t("action.retry")} {...retry} />
				) : (
					<LinkButton title={t("action.retry")} {...retry} />
				))}
		</WarningCard>
	);
};
