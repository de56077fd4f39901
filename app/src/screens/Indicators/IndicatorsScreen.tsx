import { formatAmount, formatRate, type Indicator, INDICATOR_INPUTS, indicatorsOf } from "@lira/core";
import type { ReactElement } from "react";
import { Card } from "../../components/Card";
import { ChangePill } from "../../components/ChangePill";
import { Headline } from "../../components/Headline";
import { Line } from "../../components/Line";
import { Note } from "../../components/Note";
import { Page } from "../../components/Page";
import { QuoteAge } from "../../components/QuoteAge";
import { useWords } from "../../modules/words";
import { useAppSelector } from "../../store/hooks";
import { selectBook } from "../Markets/modules/selectors";

const UNITS: Partial<Record<Indicator, string>> = {
	basket: "TRY",
	premium: "TRY",
	ounceInLira: "TRY",
	indexInDollars: "USD",
};

export const IndicatorsScreen = (): ReactElement => {
	const { t, money, language } = useWords();
	const figures = indicatorsOf(useAppSelector(selectBook));

	return (
		<Page back priced title={t("indicators.title")}>
			{(Object.keys(INDICATOR_INPUTS) as Indicator[]).map((indicator) => {
				const isPremium = indicator === "premium";
				const figure = isPremium
					? formatAmount(figures.premium, "TRY", language)
					: formatRate(figures[indicator], language);
				return (
					<Card key={indicator} style={{ gap: 2 }}>
						<Headline
							size="amount"
							label={t(`indicators.names.${indicator}`)}
							figure={figure}
							unit={UNITS[indicator]}
							testID={`indicator-${indicator}`}
						>
							{isPremium && <ChangePill percent={figures.premiumPercent} testID="indicator-premium-percent" />}
						</Headline>
						<Note>{t(`indicators.hints.${indicator}`)}</Note>
						{isPremium && (
							<Line size="caption" label={t("indicators.theoretical")} value={money(figures.theoreticalGram, "TRY")} />
						)}
						<QuoteAge codes={INDICATOR_INPUTS[indicator]} />
					</Card>
				);
			})}
		</Page>
	);
};
