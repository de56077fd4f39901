import {
	formatChange,
	formatPercent,
	periodFigures,
	type Quote,
	type Range,
	RANGES,
	shownSign,
	spreadPercent,
} from "@lira/core";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../components/Card";
import { HistoryState } from "../../../components/HistoryState";
import { Line } from "../../../components/Line";
import { Note } from "../../../components/Note";
import { Segments } from "../../../components/Segments";
import { trendTone } from "../../../components/trend";
import { useWords } from "../../../modules/words";
import { themed } from "../../../theme/theme";
import { CHROME_SCALE } from "../../../theme/type";
import { useHistories } from "../modules/useHistories";
import { LineChart } from "./LineChart";

interface Props {
	code: string;
	quote: Quote | undefined;
}

/** The chart of a range, and that period's figures. */
export const PeriodCard = ({ code, quote }: Props): ReactElement => {
	const styles = useStyles();
	const { t, price, language } = useWords();
	const [range, setRange] = useState<Range>("1D");
	const load = useHistories([code], range);
	const points = load.histories[code] ?? [];
	const figures = periodFigures(points);
	const { high = null, low = null, average = null, change = null } = figures ?? {};

	const cells = [
		{ name: "high", value: price(high, code) },
		{ name: "low", value: price(low, code) },
		{ name: "average", value: price(average, code) },
		{ name: "change", value: formatChange(change, language), tone: trendTone(shownSign(change)) },
		{ name: "spread", value: formatPercent(quote ? spreadPercent(quote) : null, language) },
	] as const;

	return (
		<Card>
			<Segments
				label={t("detail.range")}
				values={RANGES}
				value={range}
				titleOf={(each) => t(`detail.ranges.${each}`)}
				onChange={setRange}
				testID="range"
				maxScale={CHROME_SCALE}
			/>
			{figures && (
				<LineChart points={points} figures={figures} code={code} withHours={range === "1D" || range === "1W"} />
			)}
			{load.complete && !figures && (
				<Note size="small" align="center" style={styles.empty}>
					{t("detail.empty")}
				</Note>
			)}
			<HistoryState load={load} />
			<View style={styles.grid}>
				{cells.map(({ name, ...cell }) => (
					<View key={name} style={styles.cell}>
						<Line label={t(`detail.${name}`)} testID={`period-${name}`} {...cell} />
					</View>
				))}
			</View>
		</Card>
	);
};

const useStyles = themed(({ colors, cramped }) => ({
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
