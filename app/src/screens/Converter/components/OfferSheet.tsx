import {
	boardPair,
	DEAL_SIDES,
	formatRate,
	isSamePair,
	judgeDeal,
	marketRateOf,
	NO_AMOUNT,
	readField,
	reversed,
} from "@lira/core";
import { type ReactElement, useState } from "react";
import { shallowEqual } from "react-redux";
import { OfferVerdictCard } from "@/components/prices/OfferVerdictCard";
import { useI18n } from "@/modules/i18n/useI18n";
import { sessionChanged } from "@/store/converter/sessionSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useBook } from "@/store/prices/useBook";
import { Segments } from "@/ui/buttons/Segments";
import { AmountField } from "@/ui/forms/AmountField";
import { Card } from "@/ui/layout/Card";
import { ScrollArea } from "@/ui/layout/ScrollArea";
import { Sheet } from "@/ui/sheets/Sheet";
import { FigureRow } from "@/ui/text/FigureRow";
import { FigureText } from "@/ui/text/FigureText";
import { Note } from "@/ui/text/Note";
import { selectConverterBook, selectUnpriced } from "../modules/rates";
import { selectAmounts, selectFee } from "../modules/selectors";
import { RateAge } from "./RateAge";

interface Props {
	onClose: () => void;
}

/** Holds a bank's or an exchange office's rate against the market, for the user's own side of the deal. */
export const OfferSheet = ({ onClose }: Props): ReactElement => {
	const { t, money, unit, language } = useI18n();
	const dispatch = useAppDispatch();
	const pair = useAppSelector(({ converter }) => converter.pair);
	const book = useBook([pair.from, pair.to], selectConverterBook);
	const amounts = useAppSelector(selectAmounts);
	const fee = useAppSelector(selectFee);
	const unpriced = useAppSelector((state) => selectUnpriced(state, [pair.from, pair.to]), shallowEqual);
	const kept = useAppSelector(({ converterSession: { offer } }) =>
		offer && [pair, reversed(pair)].some((each) => isSamePair(each, offer.board)) ? offer : null,
	);
	// Fixed while the sheet is open, so that a refresh can't turn the question round.
	const [board] = useState(() => kept?.board ?? boardPair(book, pair));
	const { side = null, rate: typed = NO_AMOUNT } = kept ?? {};

	const amount = amounts[board.from === pair.from ? "from" : "to"];
	const rate = readField(typed, "positive").value;
	const deal = side && amount && rate ? judgeDeal(book, { board, side, amount, rate, fee }) : null;
	const names = { from: unit(board.from), to: unit(board.to) };

	const whyNoVerdict = (): string | null => {
		if (unpriced.length > 0) return t("converter.offerUnpriced", { codes: unpriced.map(unit).join(", ") });
		if (!amount?.sign) return t("converter.offerNeedsAmount");
		return side ? null : t("converter.offerNeedsSide", names);
	};

	return (
		<Sheet title={t("offer.title")} onClose={onClose}>
			<ScrollArea>
				<Card>
					<FigureText size="title" bold testID="offer-amount">
						{money(amount, board.from)}
					</FigureText>
					<Segments
						label={t("gold.side")}
						values={DEAL_SIDES}
						value={side}
						titleOf={(each) => t(`offer.sides.${each}`)}
						// The other side has another column of the board.
						onChange={(each) =>
							each !== side &&
							dispatch(sessionChanged({ offer: { board, side: each, rate: side ? NO_AMOUNT : typed } }))
						}
						testID="offer-side"
					/>
					<AmountField
						label={t(`converter.offerRate.${side ?? "either"}`, names)}
						amount={typed}
						onChange={(next) => dispatch(sessionChanged({ offer: { board, side, rate: next } }))}
						unit={board.to === "TRY" ? "₺" : names.to}
						placeholder={side ? formatRate(marketRateOf(book, board, side), language) : undefined}
						testID="offer-rate"
					/>
					{side && deal?.verdict && <OfferVerdictCard verdict={deal.verdict} side={side} />}
					{whyNoVerdict() && (
						<Note warning size="small" testID="offer-no-verdict">
							{whyNoVerdict()}
						</Note>
					)}
					{side && deal && (
						<>
							<FigureRow
								label={t(`converter.total.${side}`)}
								value={money(deal.total, board.to)}
								size="body"
								testID="offer-yield"
							/>
							{deal.fee.sign > 0 && (
								<FigureRow
									label={t(fee?.isTax ? "converter.taxIncluded" : "converter.feeIncluded")}
									value={money(deal.fee, board.to)}
									testID="offer-fee"
								/>
							)}
							<FigureRow
								label={t(`converter.market.${side}`)}
								value={money(deal.market, board.to)}
								testID="offer-market"
							/>
						</>
					)}
					{unpriced.length === 0 && <RateAge units={[pair.from, pair.to]} />}
				</Card>
			</ScrollArea>
		</Sheet>
	);
};
