import {
	coinPremium,
	fineGrams,
	formatChange,
	type GoldLot,
	goldValue,
	grossGrams,
	NO_FIGURE,
	roundTripCost,
} from "@lira/core";
import type { ReactElement } from "react";
import { Line } from "../../../components/Line";
import { useWords } from "../../../modules/words";
import { gramsText } from "../modules/itemWords";
import { useGoldForm } from "../modules/useGoldForm";
import { ForeignWorth } from "./ForeignWorth";

interface Props {
	coin: string;
	item: GoldLot | null;
}

export const CoinFacts = ({ coin, item }: Props): ReactElement => {
	const words = useWords();
	const { t, money, language } = words;
	const { book, side } = useGoldForm();
	const one: GoldLot = { kind: "coin", code: coin, count: "1" };
	const premium = coinPremium(book, coin, side);
	return (
		<>
			<Line label={t("gold.weightEach")} value={gramsText(grossGrams(one), words)} testID="gold-weight" />
			<Line label={t("gold.fineEach")} value={gramsText(fineGrams(one), words)} testID="gold-fine-each" />
			<Line label={t("gold.fineAll")} value={gramsText(item && fineGrams(item), words)} testID="gold-fine" />
			<Line
				label={t("gold.premium")}
				value={premium ? `${money(premium.amount, "TRY")} (${formatChange(premium.percent, language)})` : NO_FIGURE}
				testID="gold-premium"
			/>
			<Line
				label={t("gold.roundTrip")}
				value={money(item && roundTripCost(book, item), "TRY")}
				testID="gold-round-trip"
			/>
			<ForeignWorth lira={item && goldValue(book, item, side)} side={side} />
		</>
	);
};
