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
import { useI18n } from "@/modules/i18n/useI18n";
import { FigureRow } from "@/ui/text/FigureRow";
import { gramsText } from "../modules/itemText";
import { useGoldForm } from "../modules/useGoldForm";
import { ForeignWorth } from "./ForeignWorth";

interface Props {
	coin: string;
	item: GoldLot | null;
}

export const CoinFacts = ({ coin, item }: Props): ReactElement => {
	const i18n = useI18n();
	const { t, money, language } = i18n;
	const { book, side } = useGoldForm();
	const one: GoldLot = { kind: "coin", code: coin, count: "1" };
	const premium = coinPremium(book, coin, side);
	return (
		<>
			<FigureRow label={t("gold.weightEach")} value={gramsText(grossGrams(one), i18n)} testID="gold-weight" />
			<FigureRow label={t("gold.fineEach")} value={gramsText(fineGrams(one), i18n)} testID="gold-fine-each" />
			<FigureRow label={t("gold.fineAll")} value={gramsText(item && fineGrams(item), i18n)} testID="gold-fine" />
			<FigureRow
				label={t("gold.premium")}
				value={premium ? `${money(premium.amount, "TRY")} (${formatChange(premium.percent, language)})` : NO_FIGURE}
				testID="gold-premium"
			/>
			<FigureRow
				label={t("gold.roundTrip")}
				value={money(item && roundTripCost(book, item), "TRY")}
				testID="gold-round-trip"
			/>
			<ForeignWorth lira={item && goldValue(book, item, side)} side={side} />
		</>
	);
};
