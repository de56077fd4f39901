import { Exact, judgeOffer, readField } from "@lira/core";
import type { ReactElement } from "react";
import { AmountField } from "../../../components/AmountField";
import { Card } from "../../../components/Card";
import { Label } from "../../../components/Label";
import { Line } from "../../../components/Line";
import { OfferVerdictCard } from "../../../components/OfferVerdictCard";
import { useWords } from "../../../modules/words";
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
	const { t, money } = useWords();
	const { change, side } = useGoldForm();
	const offer = useGoldField(field);
	const stance = side === "buy" ? "getting" : "paying";
	const offered = readField(offer, "positive").value;
	const verdict = offered && value ? judgeOffer(Exact.of(offered), value, stance) : null;

	return (
		<Card>
			<Label role="heading" size="section" bold>
				{t("offer.title")}
			</Label>
			<AmountField
				label={t(`gold.offerField.${stance}`)}
				unit="TRY"
				amount={offer}
				onChange={(typed) => change({ [field]: typed })}
				problem={offered && grams && !value ? t("gold.offerUnpriced") : undefined}
				testID="gold-offer"
			/>
			{offered && value && <Line label={valueLabel ?? t("offer.market")} value={money(value, "TRY")} />}
			{verdict && grams && (
				<OfferVerdictCard verdict={verdict} stance={stance} unit="TRY">
					<Line label={t("gold.perGram")} value={money(verdict.gap.over(grams), "TRY")} testID="offer-gap-per-gram" />
				</OfferVerdictCard>
			)}
		</Card>
	);
};
