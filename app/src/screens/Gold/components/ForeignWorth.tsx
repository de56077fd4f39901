import { convert, type Exact, type Side } from "@lira/core";
import type { ReactElement } from "react";
import { Line } from "../../../components/Line";
import { QuoteAge } from "../../../components/QuoteAge";
import { useWords } from "../../../modules/words";
import { useAppSelector } from "../../../store/hooks";
import { selectBook } from "../../Markets/modules/selectors";

interface Props {
	lira: Exact | null;
	side: Side;
}

/** A lira figure in dollars and euros. */
export const ForeignWorth = ({ lira, side }: Props): ReactElement => {
	const { t, money } = useWords();
	const book = useAppSelector(selectBook);
	const worthIn = (to: string): string => money(convert(book, lira, { from: "TRY", to }, side), to);
	return (
		<>
			<Line label={t("gold.inDollars")} value={worthIn("USD")} testID="gold-usd" />
			<Line label={t("gold.inEuros")} value={worthIn("EUR")} testID="gold-eur" />
			<QuoteAge codes={["USD", "EUR"]} />
		</>
	);
};
