import type { PeriodFigures, PricePoint } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { formatShortTime } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { useTheme } from "@/theme/theme";
import { Note } from "@/ui/text/Note";

const HEIGHT = 170;
const MARGIN = 6;

interface Props {
	points: readonly PricePoint[];
	figures: PeriodFigures;
	code: string;
	/** Whether the axis gives hours as well as days. */
	withHours: boolean;
}

export const LineChart = ({ points, figures: { high, low }, code, withHours }: Props): ReactElement => {
	const { colors, innerWidth: width } = useTheme();
	const { t, price, language } = useI18n();
	const times = points.map(({ ts }) => Date.parse(ts));
	const [start = 0, end = 0] = [times[0], times.at(-1)];

	// A single point, or a flat line, stands in the middle.
	const share = (value: number, from: number, to: number): number => (to > from ? (value - from) / (to - from) : 0.5);
	const spots = points.map(({ close }, at) => ({
		x: MARGIN + share(times[at] ?? 0, start, end) * (width - 2 * MARGIN),
		y: MARGIN + (1 - share(close, low, high)) * (HEIGHT - 2 * MARGIN),
	}));
	const line = `M${spots.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
	const label = t("detail.chart", {
		first: price(points[0]?.close ?? null, code),
		last: price(points.at(-1)?.close ?? null, code),
	});

	return (
		<View>
			<View accessible role="img" aria-label={label} testID="chart">
				<Svg width={width} height={HEIGHT}>
					<Path d={`${line}V${HEIGHT}H${spots[0]?.x}Z`} fill={colors.accentFill} fillOpacity={0.1} />
					<Path d={line} fill="none" stroke={colors.accentIcon} strokeWidth={2} strokeLinejoin="round" />
					<Circle cx={spots.at(-1)?.x} cy={spots.at(-1)?.y} r={3.5} fill={colors.accentIcon} />
				</Svg>
			</View>
			<View style={styles.axis}>
				<Note>{formatShortTime(start, withHours, language)}</Note>
				<Note>{formatShortTime(end, withHours, language)}</Note>
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	axis: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 12, marginTop: 4 },
});
