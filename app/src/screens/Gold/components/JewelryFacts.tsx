import { fineGrams, goldValue, type Karat, KARAT_QUOTES, liraPrice } from "@lira/core";
import type { ReactElement } from "react";
import { Line } from "../../../components/Line";
import { QuoteAge } from "../../../components/QuoteAge";
import { useWords } from "../../../modules/words";
import type { Jewelry } from "../modules/items";
import { gramsText } from "../modules/itemWords";
import { useGoldForm } from "../modules/useGoldForm";
import { ForeignWorth } from "./ForeignWorth";

interface Props {
	karat: Karat;
	item: Jewelry | null;
}

export const JewelryFacts = ({ karat, item }: Props): ReactElement => {
	const words = useWords();
	const { t, money } = words;
	const { book, side } = useGoldForm();
	const karatQuote = KARAT_QUOTES[karat];
	return (
		<>
			<Line label={t("gold.fine")} value={gramsText(item && fineGrams(item), words)} testID="gold-fine" />
			{karatQuote && (
				<>
					<Line
						label={t("gold.marketQuote", { karat })}
						value={money(item && (liraPrice(book, karatQuote, side)?.times(item.grams) ?? null), "TRY")}
						testID="gold-market-quote"
					/>
					<QuoteAge codes={[karatQuote]} />
				</>
			)}
			<ForeignWorth lira={item && goldValue(book, item, side)} side={side} />
		</>
	);
};
