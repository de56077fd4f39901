import {
	boardPair,
	Exact,
	exchange,
	exchangeRateOf,
	formatRate,
	judgeOffer,
	NO_AMOUNT,
	readField,
	yieldAtOffer,
} from "@lira/core";
import { type ReactElement, useState } from "react";
import { OfferVerdictCard } from "@/components/prices/OfferVerdictCard";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { sessionChanged } from "@/store/converter/sessionSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useBook } from "@/store/prices/useBook";
import { AmountField } from "@/ui/forms/AmountField";
import { Card } from "@/ui/layout/Card";
import { ScrollArea } from "@/ui/layout/ScrollArea";
import { Sheet } from "@/ui/sheets/Sheet";
import { AppText } from "@/ui/text/AppText";
import { FigureRow } from "@/ui/text/FigureRow";
import { selectAmounts } from "../modules/selectors";

interface Props {
	onClose: () => void;
}

/** Holds a bank's or an exchange office's rate against the same exchange at the market's buy and sell prices. */
export const OfferSheet = ({ onClose }: Props): ReactElement => {
	const { t, money, language } = useI18n();
	const dispatch = useAppDispatch();
	const pair = useAppSelector(({ converter }) => converter.pair);
	const book = useBook([pair.from, pair.to]);
	const { from } = useAppSelector(selectAmounts);
	const kept = useAppSelector(({ converterSession: { offer } }) =>
		offer?.pair.from === pair.from && offer.pair.to === pair.to ? offer : null,
	);
	// Fixed while the sheet is open, so that a refresh can't turn the question round.
	const [board] = useState(() => kept?.board ?? boardPair(book, pair));
	const offer = kept?.rate ?? NO_AMOUNT;

	const marketRate = exchangeRateOf(book, pair);
	const market = exchange(book, from, pair);
	const boardRate = marketRate && (board.from === pair.from ? marketRate : Exact.of(1).over(marketRate));
	const rate = readField(offer, "positive").value;
	const offered = from && rate !== undefined ? yieldAtOffer(from, pair, board, rate) : null;
	const verdict = offered && market && judgeOffer(offered, market, "getting");

	return (
		<Sheet title={t("offer.title")} onClose={onClose}>
			<ScrollArea>
				<Card>
					<AmountField
						label={t("converter.offerRate", { ...board })}
						amount={offer}
						onChange={(typed) => dispatch(sessionChanged({ offer: { pair, board, rate: typed } }))}
						unit={board.to}
						placeholder={formatRate(boardRate, language)}
						testID="offer-rate"
					/>
					<FigureRow label={t("converter.youGive")} value={money(from, pair.from)} />
					<FigureRow label={t("converter.youGet")} value={money(offered, pair.to)} size="title" testID="offer-yield" />
					<FigureRow label={t("converter.market")} value={money(market, pair.to)} testID="offer-market" />
					{verdict && <OfferVerdictCard verdict={verdict} stance="getting" unit={pair.to} />}
					{!from?.sign && (
						<AppText size="small" tone="warning">
							{t("converter.offerNeedsAmount")}
						</AppText>
					)}
					<QuoteAge always codes={[pair.from, pair.to]} />
				</Card>
			</ScrollArea>
		</Sheet>
	);
};
