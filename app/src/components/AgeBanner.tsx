import type { ReactElement } from "react";
import { useWords } from "../modules/words";
import { refreshPrices } from "../screens/Markets/modules/refresh";
import { useAppDispatch } from "../store/hooks";
import { LinkButton } from "./LinkButton";
import { useAgeWarning } from "./useAgeWarning";
import { WarningCard } from "./WarningCard";

export const AgeBanner = (): ReactElement | null => {
	const { t } = useWords();
	const dispatch = useAppDispatch();
	const warning = useAgeWarning();
	if (!warning) return null;
	const { cause, text, urgent, passing } = warning;
	return (
		<WarningCard
			testID="age-banner"
			icon={urgent ? "alert-circle" : passing ? "time-outline" : "cloud-offline-outline"}
			title={cause}
			text={text}
			urgent={urgent}
		>
			{!passing && (
				<LinkButton
					title={t("action.retry")}
					tone={urgent ? "falling" : "warning"}
					onPress={() => dispatch(refreshPrices())}
				/>
			)}
		</WarningCard>
	);
};
