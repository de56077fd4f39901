import { istanbulMidnight, type Quote, toIso } from "@lira/core";
import type { ReactElement } from "react";
import { historyApi } from "@/store/history/historyApi";
import { useAppSelector } from "@/store/hooks";
import { selectIsSample } from "@/store/prices/selectors";
import type { Tone } from "@/theme/colors";
import { Sparkline } from "@/ui/charts/Sparkline";

/** More would not show at this size. */
const MOST_POINTS = 48;

interface Props {
	quote: Quote;
	tone: Tone;
}

/** From the previous close to the latest price, so that it shows the same move as the daily change. */
export const DaySparkline = ({ quote: { code, sell, prevClose, updatedAt }, tone }: Props): ReactElement | null => {
	const sample = useAppSelector(selectIsSample);
	const { currentData: chart } = historyApi.endpoints.chart.useQueryState({ code, range: "1D", sample });
	if (chart?.sample !== sample) return null;

	const end = Date.parse(updatedAt);
	const start = istanbulMidnight(end);
	const day = chart.points.filter(({ ts }) => Date.parse(ts) >= start && Date.parse(ts) < end);
	const step = Math.ceil(day.length / MOST_POINTS);
	const opening = prevClose === null ? [] : [{ ts: day[0]?.ts ?? toIso(start), close: prevClose }];
	return (
		<Sparkline
			points={[...opening, ...day.filter((_, at) => at % step === 0), { ts: updatedAt, close: sell }]}
			tone={tone}
		/>
	);
};
