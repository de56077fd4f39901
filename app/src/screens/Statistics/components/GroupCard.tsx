import { formatChange, formatPercent, type GroupStatistics, shownSign } from "@lira/core";
import type { ReactElement } from "react";
import { ClosedMarkets } from "@/components/prices/ClosedMarkets";
import { useI18n } from "@/modules/i18n/useI18n";
import { Card } from "@/ui/layout/Card";
import { AppText } from "@/ui/text/AppText";
import { FigureRow } from "@/ui/text/FigureRow";
import { trendTone } from "@/ui/text/trend";

interface Props extends GroupStatistics {
	/** The instruments that were counted. */
	codes: readonly string[];
}

export const GroupCard = ({ codes, group, rising, falling, positiveRatio, averageChange }: Props): ReactElement => {
	const { t, language } = useI18n();
	return (
		<Card testID={`statistics-${group}`}>
			<AppText role="heading" size="section" bold>
				{t(`groups.${group}`)}
			</AppText>
			<ClosedMarkets codes={codes} />
			<FigureRow label={t("statistics.rising")} value={String(rising)} tone="rising" />
			<FigureRow label={t("statistics.falling")} value={String(falling)} tone="falling" />
			<FigureRow label={t("statistics.ratio")} value={formatPercent(positiveRatio, language)} />
			<FigureRow
				label={t("statistics.average")}
				value={formatChange(averageChange, language)}
				tone={trendTone(shownSign(averageChange))}
			/>
		</Card>
	);
};
