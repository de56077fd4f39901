import { exchange } from "@lira/core";
import { type ReactElement, useDeferredValue } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppSelector } from "@/store/hooks";
import { selectBook } from "@/store/prices/selectors";
import { FigureRow } from "@/ui/text/FigureRow";
import { amountsOf, selectConverter, selectSide } from "../modules/selectors";

/** What an exchange at the quoted buy and sell prices yields. */
export const ExchangeLine = (): ReactElement => {
	const { t, money } = useI18n();
	const book = useAppSelector(selectBook);
	const converter = useDeferredValue(useAppSelector(selectConverter));
	const { from } = amountsOf(book, useAppSelector(selectSide), converter);
	const value = money(exchange(book, from, converter.pair), converter.pair.to);
	return <FigureRow size="caption" label={t("converter.exchange")} value={value} testID="converter-exchange" />;
};
