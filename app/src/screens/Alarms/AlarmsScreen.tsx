import type { ReactElement } from "react";
import { EmptyState } from "../../components/EmptyState";
import { Page } from "../../components/Page";
import { useWords } from "../../modules/words";

export const AlarmsScreen = (): ReactElement => {
	const { t } = useWords();
	return (
		<Page title={t("tabs.alarms")}>
			<EmptyState icon="notifications-outline" title={t("alarms.empty")} />
		</Page>
	);
};
