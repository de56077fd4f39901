import { fineGrams, goldValue, type Jewelry, type Karat, KARAT_QUOTES, karatMarketValue } from "@lira/core";
import type { ReactElement } from "react";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { FigureRow } from "@/ui/text/FigureRow";
import { gramsText } from "../modules/itemText";
import { useGoldForm } from "../modules/useGoldForm";
import { ForeignWorth } from "./ForeignWorth";

interface Props {
	karat: Karat;
	item: Jewelry | null;
}

export const JewelryFacts = ({ karat, item }: Props): ReactElement => {
	const i18n = useI18n();
	const { t, money } = i18n;
	const { book, side } = useGoldForm();
	const karatQuote = KARAT_QUOTES[karat];
	return (
		<>
			<FigureRow label={t("gold.fine")} value={gramsText(item && fineGrams(item), i18n)} testID="gold-fine" />
			{karatQuote && (
				<>
					<FigureRow
						label={t("gold.marketQuote", { karat })}
						value={money(item && karatMarketValue(book, karat, item.grams, side), "TRY")}
						testID="gold-market-quote"
					/>
					<QuoteAge codes={[karatQuote]} />
				</>
			)}
			<ForeignWorth lira={item && goldValue(book, item, side)} side={side} />
		</>
	);
};
