import { formatAmount, formatRate, type Indicator, INDICATOR_INPUTS, indicatorsOf } from "@lira/core";
import type { ReactElement } from "react";
import { Page } from "@/components/page/Page";
import { ClosedMarkets } from "@/components/prices/ClosedMarkets";
import { MissingPrices } from "@/components/prices/MissingPrices";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { ShownCodes } from "@/components/prices/shownCodes";
import { useI18n } from "@/modules/i18n/useI18n";
import { useBook } from "@/store/prices/useBook";
import { Card } from "@/ui/layout/Card";
import { ChangePill } from "@/ui/text/ChangePill";
import { FigureRow } from "@/ui/text/FigureRow";
import { Headline } from "@/ui/text/Headline";
import { Note } from "@/ui/text/Note";

const INPUTS = Object.values(INDICATOR_INPUTS).flat();

const UNITS: Partial<Record<Indicator, string>> = { basket: "₺", premium: "₺", ounceInLira: "₺", indexInDollars: "$" };

export const IndicatorsScreen = (): ReactElement => {
	const { t, money, language } = useI18n();
	const figures = indicatorsOf(useBook(INPUTS));

	return (
		<ShownCodes value={INPUTS}>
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
								<FigureRow
									size="caption"
									label={t("indicators.theoretical")}
									value={money(figures.theoreticalGram, "TRY")}
								/>
							)}
							<MissingPrices codes={INDICATOR_INPUTS[indicator]} testID={`indicator-${indicator}-missing`} />
							<ClosedMarkets codes={INDICATOR_INPUTS[indicator]} testID={`indicator-${indicator}-closed`} />
							<QuoteAge codes={INDICATOR_INPUTS[indicator]} />
						</Card>
					);
				})}
			</Page>
		</ShownCodes>
	);
};
