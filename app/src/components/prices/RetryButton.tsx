import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppDispatch } from "@/store/hooks";
import { refreshPrices } from "@/store/prices/refresh";
import type { Tone } from "@/theme/colors";
import { LinkButton } from "@/ui/buttons/LinkButton";

interface Props {
	tone: Tone;
}

export const RetryButton = ({ tone }: Props): ReactElement => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	return <LinkButton icon="refresh" title={t("action.retry")} tone={tone} onPress={() => dispatch(refreshPrices())} />;
};
