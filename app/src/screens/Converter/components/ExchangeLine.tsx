import type { Exact } from "@lira/core";
import { type ReactElement, useDeferredValue } from "react";
import { Line } from "../../../components/Line";
import { useWords } from "../../../modules/words";
import { useAppSelector } from "../../../store/hooks";
import { selectAmounts } from "../modules/selectors";

interface Props {
	rate: Exact;
	unit: string;
}

/** What an exchange at the quoted buy and sell prices yields. */
export const ExchangeLine = ({ rate, unit }: Props): ReactElement => {
	const { t, money } = useWords();
	const { from } = useAppSelector(selectAmounts);
	const value = useDeferredValue(money(from && from.times(rate), unit));
	return <Line size="caption" label={t("converter.exchange")} value={value} testID="converter-exchange" />;
};
