import type { ReactElement } from "react";
import { EmptyState } from "../../components/EmptyState";
import { Page } from "../../components/Page";
import { useWords } from "../../modules/words";

export const AssetsScreen = (): ReactElement => {
	const { t } = useWords();
	return (
		<Page title={t("tabs.assets")}>
			<EmptyState icon="wallet-outline" title={t("assets.empty")} />
		</Page>
	);
};
