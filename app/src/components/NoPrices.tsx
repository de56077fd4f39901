import type { ReactElement } from "react";
import { useWords } from "../modules/words";
import { refreshPrices } from "../screens/Markets/modules/refresh";
import { selectHitch } from "../screens/Markets/modules/selectors";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { EmptyState } from "./EmptyState";

/** What a list of prices shows before the first have ever come. */
export const NoPrices = (): ReactElement => {
	const { t } = useWords();
	const dispatch = useAppDispatch();
	const hitch = useAppSelector(selectHitch);
	if (!hitch) return <EmptyState icon="hourglass-outline" title={t("banner.updating")} />;
	return (
		<EmptyState
			testID="no-prices"
			icon="cloud-offline-outline"
			title={t("banner.emptyTitle")}
			hint={`${t(`banner.${hitch}`)}\n${t("banner.emptyHint")}`}
			action={{ title: t("action.retry"), onPress: () => dispatch(refreshPrices()) }}
		/>
	);
};
