import {
	type Exact,
	type ExactLike,
	formatChange,
	formatPercent,
	lateStartOf,
	periodFigures,
	type Range,
	RANGES,
	rangeStart,
	shownSign,
} from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatMarketTime } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { makeStyles } from "@/theme/theme";
import { CHROME_SCALE } from "@/theme/type";
import { Segments } from "@/ui/buttons/Segments";
import { PriceChart } from "@/ui/charts/PriceChart";
import { FigureRow } from "@/ui/text/FigureRow";
import { Note } from "@/ui/text/Note";
import { trendTone } from "@/ui/text/trend";
import { HistoryState } from "./HistoryState";
import type { HistoryLoad } from "./useHistory";

interface Props {
	range: Range;
	onRange: (range: Range) => void;
	load: HistoryLoad;
	/** The instrument whose market's hours the range follows. */
	code: string;
	writePrice: (price: ExactLike | null) => string;
	spread?: Exact | null;
}

/** The chart of a range, and that period's figures. */
export const PeriodView = ({ range, onRange, load, code, writePrice, spread }: Props): ReactElement => {
	const styles = useStyles();
	const { t, language } = useI18n();
	const start = rangeStart(range, code, load.loadedAt, load.sample);
	// A year comes with the close before it, which is What If's.
	const points = (load.points ?? []).filter(({ ts }) => range !== "1Y" || Date.parse(ts) >= start);
	const figures = periodFigures(points);
	const { high = null, low = null, average = null, change = null } = figures ?? {};
	const lateStart = lateStartOf(points, range, start);
	const withHours = range === "1D" || range === "1W";

	const cells = [
		{ name: "high", value: writePrice(high) },
		{ name: "low", value: writePrice(low) },
		{ name: "average", value: writePrice(average) },
		{ name: "change", value: formatChange(change, language), tone: trendTone(shownSign(change)) },
		{ name: "spread", value: formatPercent(spread ?? null, language) },
	] as const;

	return (
		<>
			<Segments
				label={t("detail.range")}
				values={RANGES}
				value={range}
				titleOf={(each) => t(`detail.ranges.${each}`)}
				onChange={onRange}
				testID="range"
				maxScale={CHROME_SCALE}
			/>
			{figures && <PriceChart key={range} points={points} writePrice={writePrice} withHours={withHours} />}
			{lateStart !== null && (
				<Note testID="history-from">
					{t("detail.from", { time: formatMarketTime(lateStart, withHours, language) })}
				</Note>
			)}
			{load.points && !figures && (
				<Note size="small" align="center" style={styles.empty}>
					{t("detail.empty")}
				</Note>
			)}
			<HistoryState load={load} />
			<View style={styles.grid}>
				{cells
					.filter(({ name }) => name !== "spread" || spread !== undefined)
					.map(({ name, ...cell }) => (
						<View key={name} style={styles.cell}>
							<FigureRow label={t(`detail.${name}`)} testID={`period-${name}`} {...cell} />
						</View>
					))}
			</View>
		</>
	);
};

const useStyles = makeStyles(({ colors, cramped }) => ({
	empty: { paddingVertical: 70 },
	grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
	cell: {
		minWidth: cramped ? "100%" : "47%",
		maxWidth: "100%",
		minHeight: 35,
		justifyContent: "center",
		borderTopWidth: StyleSheet.hairlineWidth,
		borderColor: colors.hairline,
	},
}));
