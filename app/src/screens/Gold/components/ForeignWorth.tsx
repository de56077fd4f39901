import { convert, type Exact, type Side } from "@lira/core";
import type { ReactElement } from "react";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { useBook } from "@/store/prices/useBook";
import { FigureRow } from "@/ui/text/FigureRow";

interface Props {
	lira: Exact | null;
	side: Side;
}

/** A lira figure in dollars and euros. */
export const ForeignWorth = ({ lira, side }: Props): ReactElement => {
	const { t, money } = useI18n();
	const book = useBook(["USD", "EUR"]);
	const worthIn = (to: string): string => money(convert(book, lira, { from: "TRY", to }, side), to);
	return (
		<>
			<FigureRow label={t("gold.inDollars")} value={worthIn("USD")} testID="gold-usd" />
			<FigureRow label={t("gold.inEuros")} value={worthIn("EUR")} testID="gold-eur" />
			<QuoteAge codes={["USD", "EUR"]} />
		</>
	);
};
