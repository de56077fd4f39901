import { formatAmount } from "@lira/core";
import type { ReactElement } from "react";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { selectHoldings, selectPortfolio } from "@/store/holdings/selectors";
import { useAppSelector } from "@/store/hooks";
import { Card } from "@/ui/layout/Card";
import { FigureRow } from "@/ui/text/FigureRow";
import { Headline } from "@/ui/text/Headline";
import { Note } from "@/ui/text/Note";
import { SectionHeader } from "@/ui/text/SectionHeader";
import { trendTone } from "@/ui/text/trend";
import { gainText, profitText } from "../modules/profitText";
import { AllocationCard } from "./AllocationCard";
import { BackupNote } from "./BackupNote";

export const PortfolioSummary = (): ReactElement => {
	const { t, names, language } = useI18n();
	const portfolio = useAppSelector(selectPortfolio);
	const holdings = useAppSelector(selectHoldings);
	const { value, today, profit, allocation, unpriced, withoutClose } = portfolio;

	return (
		<>
			<Card testID="assets-summary">
				<Headline
					label={t("assets.total")}
					figure={formatAmount(value, "TRY", language)}
					unit="₺"
					testID="assets-total"
				/>
				<FigureRow
					label={t("assets.today")}
					value={gainText(today, language)}
					tone={trendTone(today?.sign ?? 0)}
					testID="assets-today"
				/>
				<FigureRow
					label={t("assets.profit")}
					value={profitText(portfolio, language)}
					tone={trendTone(profit?.sign ?? 0)}
					testID="assets-profit"
				/>
				{holdings.some(({ unitCostTry }) => unitCostTry === null) && <Note>{t("assets.profitHint")}</Note>}
				{unpriced.length > 0 && <Note warning>{t("assets.leavesOut", { names: names(unpriced) })}</Note>}
				{withoutClose.length > 0 && <Note warning>{t("assets.noClose", { names: names(withoutClose) })}</Note>}
				<QuoteAge codes={allocation.map(({ code }) => code)} />
			</Card>
			<BackupNote />
			{allocation.length > 0 && <AllocationCard allocation={allocation} />}
			<SectionHeader icon="wallet-outline" title={t("assets.holdings")} />
		</>
	);
};
