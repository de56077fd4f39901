import type { ReactElement } from "react";
import { useLaterParts } from "../modules/later";
import { useWords } from "../modules/words";
import { useAppDispatch } from "../store/hooks";
import { useLook } from "../theme/theme";
import { IconButton } from "./IconButton";
import { LinkButton } from "./LinkButton";
import { useAgeWarning } from "./useAgeWarning";
import { WarningCard } from "./WarningCard";

export const AgeBanner = (): ReactElement | null => {
	const { t } = useWords();
	const later = useLaterParts();
	const dispatch = useAppDispatch();
	const { cramped } = useLook();
	const warning = useAgeWarning();
	if (!warning) return null;
	const { cause, text, urgent, passing } = warning;
	const retry = {
		tone: urgent ? "falling" : "warning",
		onPress: () => later && dispatch(later.refreshPrices()),
	} as const;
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
