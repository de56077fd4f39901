import { exchange } from "@lira/core";
import type { ReactElement } from "react";
import { Line } from "../../../components/Line";
import { useWords } from "../../../modules/words";
import { useAppSelector } from "../../../store/hooks";
import { useTrailing } from "../../../store/useTrailing";
import { selectBook } from "../../Markets/modules/selectors";
import { amountsOf, selectConverter, selectSide } from "../modules/selectors";

/** What an exchange at the quoted buy and sell prices yields. */
export const ExchangeLine = (): ReactElement => {
	const { t, money } = useWords();
	const book = useAppSelector(selectBook);
	const converter = useTrailing(selectConverter);
	const { from } = amountsOf(book, useAppSelector(selectSide), converter);
	const value = money(exchange(book, from, converter.pair), converter.pair.to);
	return <Line size="caption" label={t("converter.exchange")} value={value} testID="converter-exchange" />;
};
