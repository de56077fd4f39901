import { exchange } from "@lira/core";
import { type ReactElement, useDeferredValue } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppSelector } from "@/store/hooks";
import { useBook } from "@/store/prices/useBook";
import { FigureRow } from "@/ui/text/FigureRow";
import { amountsOf, selectConverter, selectSide } from "../modules/selectors";

/** What an exchange at the quoted buy and sell prices yields. */
export const ExchangeLine = (): ReactElement => {
	const { t, money } = useI18n();
	const converter = useDeferredValue(useAppSelector(selectConverter));
	const book = useBook([converter.pair.from, converter.pair.to]);
	const { from } = amountsOf(book, useAppSelector(selectSide), converter);
	const value = money(exchange(book, from, converter.pair), converter.pair.to);
	return <FigureRow size="caption" label={t("converter.exchange")} value={value} testID="converter-exchange" />;
};
