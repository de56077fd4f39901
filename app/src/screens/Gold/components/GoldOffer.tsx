import { Exact, judgeOffer, readField } from "@lira/core";
import type { ReactElement } from "react";
import { OfferVerdictCard } from "@/components/prices/OfferVerdictCard";
import { useI18n } from "@/modules/i18n/useI18n";
import { AmountField } from "@/ui/forms/AmountField";
import { Card } from "@/ui/layout/Card";
import { AppText } from "@/ui/text/AppText";
import { FigureRow } from "@/ui/text/FigureRow";
import { useGoldField, useGoldForm } from "../modules/useGoldForm";

interface Props {
	field: "jewelryOffer" | "coinsOffer" | "listOffer";
	/** What the offer is held against, and its name. */
	value: Exact | null;
	valueLabel?: string;
	grams: Exact | null;
}

/** The jeweller's figure against the value. */
export const GoldOffer = ({ field, value, valueLabel, grams }: Props): ReactElement => {
	const { t, money } = useI18n();
	const { change, side } = useGoldForm();
	const offer = useGoldField(field);
	const stance = side === "buy" ? "getting" : "paying";
	const dealSide = side === "buy" ? "selling" : "buying";
	const offered = readField(offer, "positive").value;
	const verdict = offered && value ? judgeOffer(Exact.of(offered), value, dealSide) : null;

	return (
		<Card>
			<AppText role="heading" size="section" bold>
				{t("offer.title")}
			</AppText>
			<AmountField
				label={t(`gold.offerField.${stance}`)}
				unit="TRY"
				amount={offer}
				onChange={(typed) => change({ [field]: typed })}
				problem={offered && grams && !value ? t("gold.offerUnpriced") : undefined}
				testID="gold-offer"
			/>
			{offered && value && <FigureRow label={valueLabel ?? t("offer.market")} value={money(value, "TRY")} />}
			{verdict && grams && (
				<OfferVerdictCard verdict={verdict} side={dealSide}>
					<FigureRow
						label={t("gold.perGram")}
						value={money(verdict.gap.over(grams), "TRY")}
						testID="offer-gap-per-gram"
					/>
				</OfferVerdictCard>
			)}
		</Card>
	);
};
