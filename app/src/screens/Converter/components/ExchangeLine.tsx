import { Exact, exchange, exchangeRateOf, formatPercent, rateOf, withFee } from "@lira/core";
import { type ReactElement, useDeferredValue } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppSelector } from "@/store/hooks";
import { useBook } from "@/store/prices/useBook";
import { FigureRow } from "@/ui/text/FigureRow";
import { selectConverterBook } from "../modules/rates";
import { amountsOf, selectConverter, selectFee, selectSide } from "../modules/selectors";

/** What a real exchange comes to: at the quoted buy and sell prices where that differs, and with the saved fee. */
export const ExchangeLine = (): ReactElement => {
	const { t, money, unit, language } = useI18n();
	const converter = useDeferredValue(useAppSelector(selectConverter));
	const { pair } = converter;
	const book = useBook([pair.from, pair.to], selectConverterBook);
	const side = useAppSelector(selectSide);
	const fee = useAppSelector(selectFee);
	const { from, to } = amountsOf(book, side, converter);

	const exchangeRate = exchangeRateOf(book, pair);
	const differs = exchangeRate && rateOf(book, pair, side)?.compare(exchangeRate) !== 0;
	const deal = pair.from === "TRY" ? "buying" : pair.to === "TRY" ? "selling" : "both";
	return (
		<>
			{differs && (
				<FigureRow
					size="caption"
					label={t(`converter.exchange.${deal}`, { from: unit(pair.from), to: unit(pair.to) })}
					value={money(exchange(book, from, pair), pair.to)}
					testID="converter-exchange"
				/>
			)}
			{fee && (
				<FigureRow
					size="caption"
					label={t(fee.isTax ? "converter.withTax" : "converter.withFee", {
						percent: formatPercent(Exact.of(fee.percent), language),
					})}
					value={money(to && withFee(to, pair, fee), pair.to)}
					testID="converter-with-fee"
				/>
			)}
		</>
	);
};
