import { formatChange, formatPercent, type GroupStatistics, shownSign } from "@lira/core";
import type { ReactElement } from "react";
import { Card } from "../../../components/Card";
import { Label } from "../../../components/Label";
import { Line } from "../../../components/Line";
import { trendTone } from "../../../components/trend";
import { useWords } from "../../../modules/words";

export const GroupCard = ({ group, rising, falling, positiveRatio, averageChange }: GroupStatistics): ReactElement => {
	const { t, language } = useWords();
	return (
		<Card testID={`statistics-${group}`}>
			<Label role="heading" size="section" bold>
				{t(`groups.${group}`)}
			</Label>
			<Line label={t("statistics.rising")} value={String(rising)} tone="rising" />
			<Line label={t("statistics.falling")} value={String(falling)} tone="falling" />
			<Line label={t("statistics.ratio")} value={formatPercent(positiveRatio, language)} />
			<Line
				label={t("statistics.average")}
				value={formatChange(averageChange, language)}
				tone={trendTone(shownSign(averageChange))}
			/>
		</Card>
	);
};
