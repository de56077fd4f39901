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
import { HistoryState } from "@/components/prices/HistoryState";
import { useHistory } from "@/components/prices/useHistory";
import { useI18n } from "@/modules/i18n/useI18n";
import { makeStyles } from "@/theme/theme";
import { CHROME_SCALE } from "@/theme/type";
import { Segments } from "@/ui/buttons/Segments";
import { LineChart } from "@/ui/charts/LineChart";
import { Card } from "@/ui/layout/Card";
import { FigureRow } from "@/ui/text/FigureRow";
import { Note } from "@/ui/text/Note";
import { trendTone } from "@/ui/text/trend";

interface Props {
	code: string;
	quote: Quote | undefined;
}

/** The chart of a range, and that period's figures. */
export const PeriodCard = ({ code, quote }: Props): ReactElement => {
	const styles = useStyles();
	const { t, price, language } = useI18n();
	const [range, setRange] = useState<Range>("1D");
	const load = useHistory(code, range);
	const points = load.points ?? [];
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
			{load.points && !figures && (
				<Note size="small" align="center" style={styles.empty}>
					{t("detail.empty")}
				</Note>
			)}
			<HistoryState load={load} />
			<View style={styles.grid}>
				{cells.map(({ name, ...cell }) => (
					<View key={name} style={styles.cell}>
						<FigureRow label={t(`detail.${name}`)} testID={`period-${name}`} {...cell} />
					</View>
				))}
			</View>
		</Card>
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
