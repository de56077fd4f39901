import type { ReactElement } from "react";
import { Line } from "../../../components/Line";
import { useWords } from "../../../modules/words";
import { useTrailing } from "../../../store/useTrailing";
import { selectExchange } from "../modules/selectors";

export const ExchangeLine = (): ReactElement => {
	const { t, money } = useWords();
	const { amount, unit } = useTrailing(selectExchange);
	return (
		<Line size="caption" label={t("converter.exchange")} value={money(amount, unit)} testID="converter-exchange" />
	);
};
