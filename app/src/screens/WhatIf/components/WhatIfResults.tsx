import { formatAmount, formatRate, legsOf, WHAT_IF_RIVALS } from "@lira/core";
import type { ReactElement } from "react";
import { HistoryState } from "@/components/prices/HistoryState";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { formatDay } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { useBook } from "@/store/prices/useBook";
import { Card } from "@/ui/layout/Card";
import { AppText } from "@/ui/text/AppText";
import { ChangePill } from "@/ui/text/ChangePill";
import { FigureRow } from "@/ui/text/FigureRow";
import { Headline } from "@/ui/text/Headline";
import { SectionHeader } from "@/ui/text/SectionHeader";
import { type Stake, useWhatIf } from "../modules/useWhatIf";
import { RivalRow } from "./RivalRow";

interface Props {
	code: string;
	/** Null while the form has a problem. It stays mounted then, so that typing doesn't load the history again. */
	stake: Stake | null;
}

export const WhatIfResults = ({ code, stake }: Props): ReactElement | null => {
	const { t, name, language } = useI18n();
	const book = useBook([code]);
	const { result, load } = useWhatIf(code, stake);
	if (!stake) return null;

	return (
		<>
			<Card>
				{result ? (
					<>
						<Headline
							label={t("whatIf.today")}
							figure={formatAmount(result.value, "TRY", language)}
							unit="₺"
							testID="what-if-value"
						>
							<ChangePill percent={result.change} testID="what-if-change" />
						</Headline>
						<FigureRow
							label={t("whatIf.priceThen", { date: formatDay(result.date, language) })}
							value={formatRate(result.priceThen, language)}
							testID="what-if-then"
						/>
						<QuoteAge always withSource codes={[code]} />
					</>
				) : (
					load.points && (
						<AppText bold tone="warning" testID="what-if-no-data">
							{legsOf(code).every((leg) => book[leg]) ? t("whatIf.noData") : t("gold.noQuote", { names: name(code) })}
						</AppText>
					)
				)}
				<HistoryState load={load} />
			</Card>
			<SectionHeader icon="git-compare-outline" title={t("whatIf.compared")} />
			<Card>
				{WHAT_IF_RIVALS.map((rival) => (
					<RivalRow key={rival} code={rival} stake={stake} day={result?.date ?? stake.date} />
				))}
			</Card>
		</>
	);
};
