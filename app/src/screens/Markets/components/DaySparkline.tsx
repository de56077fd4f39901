import { DAY, type Quote } from "@lira/core";
import type { ReactElement } from "react";
import { selectChart } from "@/store/history/selectors";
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

/** The day's chart as it was last fetched, drawn on to the latest price. */
export const DaySparkline = ({ quote: { code, sell, updatedAt }, tone }: Props): ReactElement | null => {
	const saved = useAppSelector((state) => {
		const sample = selectIsSample(state);
		const chart = selectChart(state, { code, range: "1D", sample });
		return chart?.sample === sample ? chart.points : undefined;
	});
	const end = Date.parse(updatedAt);
	const day = saved?.filter(({ ts }) => Date.parse(ts) < end && Date.parse(ts) >= end - DAY) ?? [];
	if (day.length === 0) return null;

	const step = Math.ceil(day.length / MOST_POINTS);
	return <Sparkline points={[...day.filter((_, at) => at % step === 0), { ts: updatedAt, close: sell }]} tone={tone} />;
};
