import { codesIn, marketStatistics } from "@lira/core";
import type { ReactElement } from "react";
import { Page } from "@/components/page/Page";
import { ClosedMarkets } from "@/components/prices/ClosedMarkets";
import { NoPrices } from "@/components/prices/NoPrices";
import { ShownCodes } from "@/components/prices/shownCodes";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppSelector } from "@/store/hooks";
import { selectBook, selectHasPrices, selectIsSample, selectNow } from "@/store/prices/selectors";
import { Card } from "@/ui/layout/Card";
import { EmptyState } from "@/ui/layout/EmptyState";
import { Note } from "@/ui/text/Note";
import { SectionHeader } from "@/ui/text/SectionHeader";
import { GroupCard } from "./components/GroupCard";
import { IntensityChart } from "./components/IntensityChart";
import { MoversCard } from "./components/MoversCard";
import { TodayHighlights } from "./components/TodayHighlights";

export const StatisticsScreen = (): ReactElement => {
	const { t } = useI18n();
	const hasPrices = useAppSelector(selectHasPrices);
	const statistics = marketStatistics(
		useAppSelector(selectBook),
		useAppSelector(selectNow),
		useAppSelector(selectIsSample),
	);
	const { movers, today, groups, gainers, losers, intensity, lastSession } = statistics;
	const codes = movers.map(({ code }) => code);
	const earlier = [...lastSession.gainers, ...lastSession.losers];

	return (
		<ShownCodes value={codes}>
			<Page back priced title={t("statistics.title")}>
				{!hasPrices && <NoPrices />}
				{hasPrices && movers.length === 0 && (
					<EmptyState icon="bar-chart-outline" title={t("statistics.empty")} hint={t("statistics.emptyHint")} />
				)}
				{today.length < movers.length && (
					<Card testID="statistics-closed">
						<ClosedMarkets codes={codes} />
						<Note>{t("statistics.closedHint")}</Note>
					</Card>
				)}
				{today.length > 0 && <TodayHighlights {...statistics} />}
				{movers.length > 0 &&
					groups.map((group) => (
						<GroupCard
							key={group.group}
							{...group}
							codes={codesIn(group.group).filter((code) => codes.includes(code))}
						/>
					))}
				{today.length > 0 && (
					<>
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
				{earlier.length > 0 && (
					<>
						<SectionHeader icon="time-outline" title={t("statistics.lastSession")} />
						<MoversCard movers={earlier} testID="statistics-last-session" />
					</>
				)}
			</Page>
		</ShownCodes>
	);
};
