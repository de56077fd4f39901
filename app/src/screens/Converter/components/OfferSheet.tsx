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
import { AmountField } from "../../../components/AmountField";
import { Card } from "../../../components/Card";
import { Label } from "../../../components/Label";
import { Line } from "../../../components/Line";
import { OfferVerdictCard } from "../../../components/OfferVerdictCard";
import { QuoteAge } from "../../../components/QuoteAge";
import { Scroller } from "../../../components/Scroller";
import { Sheet } from "../../../components/Sheet";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { selectBook } from "../../Markets/modules/selectors";
import { deskChanged } from "../modules/deskSlice";
import { selectAmounts } from "../modules/selectors";

interface Props {
	onClose: () => void;
}

/** Holds a bank's or an exchange office's rate against the same exchange at the market's buy and sell prices. */
export const OfferSheet = ({ onClose }: Props): ReactElement => {
	const { t, money, language } = useWords();
	const dispatch = useAppDispatch();
	const book = useAppSelector(selectBook);
	const pair = useAppSelector(({ converter }) => converter.pair);
	const { from } = useAppSelector(selectAmounts);
	const kept = useAppSelector(({ desk: { offer } }) =>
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
			<Scroller>
				<Card>
					<AmountField
						label={t("converter.offerRate", { ...board })}
						amount={offer}
						onChange={(typed) => dispatch(deskChanged({ offer: { pair, board, rate: typed } }))}
						unit={board.to}
						placeholder={formatRate(boardRate, language)}
						testID="offer-rate"
					/>
					<Line label={t("converter.youGive")} value={money(from, pair.from)} />
					<Line label={t("converter.youGet")} value={money(offered, pair.to)} size="title" testID="offer-yield" />
					<Line label={t("converter.market")} value={money(market, pair.to)} testID="offer-market" />
					{verdict && <OfferVerdictCard verdict={verdict} stance="getting" unit={pair.to} />}
					{!from?.sign && (
						<Label size="small" tone="warning">
							{t("converter.offerNeedsAmount")}
						</Label>
					)}
					<QuoteAge always codes={[pair.from, pair.to]} />
				</Card>
			</Scroller>
		</Sheet>
	);
};
