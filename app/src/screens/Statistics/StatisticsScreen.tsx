import { marketStatistics } from "@lira/core";
import type { ReactElement } from "react";
import { Card } from "../../components/Card";
import { ChangeRow } from "../../components/ChangeRow";
import { EmptyState } from "../../components/EmptyState";
import { Headline } from "../../components/Headline";
import { Note } from "../../components/Note";
import { Page } from "../../components/Page";
import { QuoteAge } from "../../components/QuoteAge";
import { SectionHeader } from "../../components/SectionHeader";
import { useWords } from "../../modules/words";
import { useAppSelector } from "../../store/hooks";
import { selectBook } from "../Markets/modules/selectors";
import { GroupCard } from "./components/GroupCard";
import { IntensityChart } from "./components/IntensityChart";
import { MoversCard } from "./components/MoversCard";

export const StatisticsScreen = (): ReactElement => {
	const { t, name } = useWords();
	const { movers, groups, momentum, gainers, losers, liveliest, intensity } = marketStatistics(
		useAppSelector(selectBook),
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
