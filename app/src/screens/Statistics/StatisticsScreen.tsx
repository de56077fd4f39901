import { marketStatistics } from "@lira/core";
import type { ReactElement } from "react";
import { Page } from "@/components/page/Page";
import { ChangeRow } from "@/components/prices/ChangeRow";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppSelector } from "@/store/hooks";
import { selectBook, selectIsSample, selectNow } from "@/store/prices/selectors";
import { Card } from "@/ui/layout/Card";
import { EmptyState } from "@/ui/layout/EmptyState";
import { Headline } from "@/ui/text/Headline";
import { Note } from "@/ui/text/Note";
import { SectionHeader } from "@/ui/text/SectionHeader";
import { GroupCard } from "./components/GroupCard";
import { IntensityChart } from "./components/IntensityChart";
import { MoversCard } from "./components/MoversCard";

export const StatisticsScreen = (): ReactElement => {
	const { t, name } = useI18n();
	const { movers, groups, momentum, gainers, losers, liveliest, intensity } = marketStatistics(
		useAppSelector(selectBook),
		useAppSelector(selectNow),
		useAppSelector(selectIsSample),
	);
	const [[gainer], [loser]] = [gainers, losers];

	return (
		<Page back priced title={t("statistics.title")}>
			{movers.length === 0 ? (
				<EmptyState icon="bar-chart-outline" title={t("statistics.empty")} hint={t("statistics.emptyHint")} />
			) : (
				<>
					<Card testID="statistics-highlights">
						<Headline
							label={t("statistics.momentum")}
							figure={t(`statistics.moods.${momentum}`)}
							size="amount"
							testID="statistics-momentum"
						/>
						{gainer && (
							<ChangeRow title={t("statistics.topGainer", { name: name(gainer.code) })} change={gainer.change} />
						)}
						{loser && <ChangeRow title={t("statistics.topLoser", { name: name(loser.code) })} change={loser.change} />}
						{liveliest && (
							<ChangeRow
								title={t("statistics.liveliest", { name: t(`groups.${liveliest.group}`) })}
								change={liveliest.averageChange}
							/>
						)}
						<QuoteAge codes={movers.map(({ code }) => code)} />
					</Card>
					{groups.map((group) => (
						<GroupCard key={group.group} {...group} />
					))}
					<SectionHeader icon="pulse" title={t("statistics.intensity")} />
					<Card>
						<Note>{t("statistics.intensityHint")}</Note>
						<IntensityChart counts={intensity} />
					</Card>
					<SectionHeader icon="trending-up" title={t("statistics.gainers")} />
					<MoversCard movers={gainers} testID="statistics-gainers" />
					<SectionHeader icon="trending-down" title={t("statistics.losers")} />
					<MoversCard movers={losers} testID="statistics-losers" />
				</>
			)}
		</Page>
	);
};
