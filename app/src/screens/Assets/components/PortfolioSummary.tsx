import { formatAmount } from "@lira/core";
import type { ReactElement } from "react";
import { Card } from "../../../components/Card";
import { Headline } from "../../../components/Headline";
import { Line } from "../../../components/Line";
import { Note } from "../../../components/Note";
import { QuoteAge } from "../../../components/QuoteAge";
import { SectionHeader } from "../../../components/SectionHeader";
import { trendTone } from "../../../components/trend";
import { useWords } from "../../../modules/words";
import { useAppSelector } from "../../../store/hooks";
import { selectHoldings, selectPortfolio } from "../modules/holdingsSlice";
import { gainText, profitText } from "../modules/profitText";
import { AllocationCard } from "./AllocationCard";

export const PortfolioSummary = (): ReactElement => {
	const { t, name, language } = useWords();
	const portfolio = useAppSelector(selectPortfolio);
	const holdings = useAppSelector(selectHoldings);
	const { value, today, profit, allocation, unpriced, withoutClose } = portfolio;
	const names = (codes: string[]): { names: string } => ({ names: codes.map(name).join(", ") });

	return (
		<>
			<Card testID="assets-summary">
				<Headline
					label={t("assets.total")}
					figure={formatAmount(value, "TRY", language)}
					unit="TRY"
					testID="assets-total"
				/>
				<Line
					label={t("assets.today")}
					value={gainText(today, language)}
					tone={trendTone(today?.sign ?? 0)}
					testID="assets-today"
				/>
				<Line
					label={t("assets.profit")}
					value={profitText(portfolio, language)}
					tone={trendTone(profit?.sign ?? 0)}
					testID="assets-profit"
				/>
				{holdings.some(({ unitCostTry }) => unitCostTry === null) && <Note>{t("assets.profitHint")}</Note>}
				{unpriced.length > 0 && <Note warning>{t("assets.leavesOut", names(unpriced))}</Note>}
				{withoutClose.length > 0 && <Note warning>{t("assets.noClose", names(withoutClose))}</Note>}
				<QuoteAge codes={allocation.map(({ code }) => code)} />
			</Card>
			{allocation.length > 0 && <AllocationCard allocation={allocation} />}
			<SectionHeader icon="wallet-outline" title={t("assets.holdings")} />
		</>
	);
};
