import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { refreshPrices } from "@/store/prices/refresh";
import { selectStaleReason } from "@/store/prices/selectors";
import { EmptyState } from "@/ui/layout/EmptyState";

/** What a list of prices shows before the first have ever come. */
export const NoPrices = (): ReactElement => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const reason = useAppSelector(selectStaleReason);
	if (!reason) return <EmptyState icon="hourglass-outline" title={t("banner.updating")} />;
	return (
		<EmptyState
			testID="no-prices"
			icon="cloud-offline-outline"
			title={t("banner.emptyTitle")}
			hint={`${t(`banner.${reason}`)}\n${t("banner.emptyHint")}`}
			action={{ title: t("action.retry"), onPress: () => dispatch(refreshPrices()) }}
		/>
	);
};
