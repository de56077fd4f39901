import { DEAL_ON, type DealSide, Exact, type FairRange, type Jewelry, judgeGoldOffer, readField } from "@lira/core";
import type { ReactElement, ReactNode } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { type OfferField, offerTyped } from "@/store/gold/goldSlice";
import { selectGoldSide, selectOffer } from "@/store/gold/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { AmountField } from "@/ui/forms/AmountField";
import { Card } from "@/ui/layout/Card";
import { AppText } from "@/ui/text/AppText";
import { Verdict } from "@/ui/text/Verdict";
import { ImpliedWorkmanship } from "./ImpliedWorkmanship";
import { type FigureNames, OfferScale } from "./OfferScale";

interface Props {
	field: OfferField;
	/** Null while a price is missing, or a field can't be read. */
	range: FairRange | null;
	names: FigureNames;
	isIncomplete?: boolean;
	/** The piece whose workmanship an offer implies. */
	bought?: Jewelry | null;
	/** A trade-in has a side of its own, and gold that goes with the money. */
	trade?: { side: DealSide; inKind: Exact } | null;
	/** Stands over the field. */
	children?: ReactNode;
}

/** The jeweller's figure, and its verdict. */
export const GoldOffer = ({ field, range, names, isIncomplete, bought, trade, children }: Props): ReactElement => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const side = useAppSelector(selectGoldSide);
	const deal = trade?.side ?? DEAL_ON[side];
	const typed = useAppSelector((state) => selectOffer(state, field));
	const figure = readField(typed, trade ? "any" : "positive").value;
	const offer = figure ? Exact.of(figure) : null;
	const verdict = offer && range && judgeGoldOffer(offer, range, trade?.inKind);

	return (
		<Card>
			<AppText role="heading" size="section" bold>
				{t("offer.title")}
			</AppText>
			{children}
			<AmountField
				label={t(`gold.offerField.${deal}`)}
				unit="₺"
				amount={typed}
				onChange={(next) => dispatch(offerTyped({ field, offer: next, side }))}
				problem={offer && !range ? t(isIncomplete ? "gold.offerIncomplete" : "gold.offerUnpriced") : undefined}
				testID="gold-offer"
			/>
			{verdict === "unlikely" && <Verdict sign={null} text={t("offer.unlikely")} />}
			{offer && range && verdict && verdict !== "unlikely" && (
				<>
					<Verdict
						sign={verdict === (deal === "selling" ? "low" : "high") ? -1 : 1}
						text={t(
							verdict === "low" || verdict === "high" ? `gold.verdicts.${deal}.${verdict}` : `gold.verdicts.${verdict}`,
						)}
					/>
					<OfferScale offer={offer} range={range} names={names} />
					{bought && <ImpliedWorkmanship item={bought} asked={offer} />}
				</>
			)}
		</Card>
	);
};
