import type { MarketStatistics } from "@lira/core";
import type { ReactElement } from "react";
import { ChangeRow } from "@/components/prices/ChangeRow";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { Card } from "@/ui/layout/Card";
import { Headline } from "@/ui/text/Headline";

export const TodayHighlights = ({
	today,
	momentum,
	gainers: [gainer],
	losers: [loser],
	liveliest,
}: MarketStatistics): ReactElement => {
	const { t, name } = useI18n();
	return (
		<Card testID="statistics-highlights">
			<Headline
				label={t("statistics.momentum")}
				figure={t(`statistics.moods.${momentum}`)}
				size="amount"
				testID="statistics-momentum"
			/>
			{gainer && <ChangeRow title={t("statistics.topGainer", { name: name(gainer.code) })} change={gainer.change} />}
			{loser && <ChangeRow title={t("statistics.topLoser", { name: name(loser.code) })} change={loser.change} />}
			{liveliest && (
				<ChangeRow
					title={t("statistics.liveliest", { name: t(`groups.${liveliest.group}`) })}
					change={liveliest.averageChange}
				/>
			)}
			<QuoteAge codes={today.map(({ code }) => code)} />
		</Card>
	);
};
