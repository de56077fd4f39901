import type { ReactElement } from "react";
import { EmptyState } from "../../components/EmptyState";
import { Page } from "../../components/Page";
import { useWords } from "../../modules/words";

export const MoreScreen = (): ReactElement => {
	const { t } = useWords();
	return (
		<Page title={t("tabs.more")}>
			<EmptyState icon="grid-outline" title={t("more.empty")} />
		</Page>
	);
};
