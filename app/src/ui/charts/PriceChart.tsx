import type { PricePoint } from "@lira/core";
import { Fragment, type ReactElement, useState } from "react";
import { type GestureResponderEvent, Platform, StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path } from "react-native-svg";
import { formatMarketTime } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { useTheme } from "@/theme/theme";
import { CHROME_SCALE, TEXT_SIZES, textWidth } from "@/theme/type";
import { AppText } from "@/ui/text/AppText";
import { FigureRow } from "@/ui/text/FigureRow";
import { Note } from "@/ui/text/Note";
import { plot } from "./plot";

const HEIGHT = 150;
const MARGIN = 8;
/** A screen reader crosses the chart in about this many steps. */
const READER_STEPS = 30;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

interface Props {
	points: readonly Pick<PricePoint, "ts" | "close">[];
	writePrice: (price: number) => string;
	/** Whether times give hours as well as days. */
	withHours: boolean;
}

/** A line with its price axis. The reading above it follows a finger, or a screen reader's steps. */
export const PriceChart = ({ points, writePrice, withHours }: Props): ReactElement => {
	const { colors, innerWidth, fontScale } = useTheme();
	const { t, language } = useI18n();
	const [chosen, choose] = useState<number | null>(null);
	const last = points.length - 1;
	const at = Math.min(chosen ?? last, last);

	const closes = points.map(({ close }) => close);
	const levels = [Math.max(...closes), Math.min(...closes)] as const;
	const ticks = (levels[0] > levels[1] ? [levels[0], (levels[0] + levels[1]) / 2, levels[1]] : [levels[0]]).map(
		writePrice,
	);
	const axisWidth = Math.ceil(
		Math.max(...ticks.map((tick) => textWidth(tick, TEXT_SIZES.caps * Math.min(fontScale, CHROME_SCALE)))),
	);
	const width = innerWidth - axisWidth;
	const { spots, stretches } = plot(points, width, HEIGHT, MARGIN);
	const spot = spots[at];

	const timeAt = (index: number): string => formatMarketTime(Date.parse(points[index]?.ts ?? ""), withHours, language);
	const price = writePrice(closes[at] ?? 0);
	const step = (by: number): void =>
		choose(Math.max(0, Math.min(last, at + by * Math.ceil(points.length / READER_STEPS))));
	const follow = ({ nativeEvent: { locationX } }: GestureResponderEvent): void => {
		const distances = spots.map(({ x }) => Math.abs(x - locationX));
		choose(distances.indexOf(Math.min(...distances)));
	};
	const inBrowser: object = { tabIndex: 0, onKeyDown: ({ key }: KeyboardEvent) => step(KEY_STEPS[key] ?? 0) };

	return (
		<View>
			<View aria-hidden testID="chart-reading">
				<FigureRow size="caption" label={timeAt(at)} value={price} />
			</View>
			<View style={styles.row}>
				<View
					accessible
					role="slider"
					aria-label={t("detail.chart", { first: writePrice(closes[0] ?? 0), last: writePrice(closes[last] ?? 0) })}
					aria-valuemin={0}
					aria-valuemax={last}
					aria-valuenow={at}
					aria-valuetext={`${timeAt(at)}: ${price}`}
					accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
					onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === "increment" ? 1 : -1)}
					onStartShouldSetResponder={() => true}
					onResponderGrant={follow}
					onResponderMove={follow}
					style={styles.plot}
					testID="chart"
					{...(Platform.OS === "web" && inBrowser)}
				>
					<Svg width={width} height={HEIGHT}>
						{[MARGIN, HEIGHT / 2, HEIGHT - MARGIN].map((y) => (
							<Line key={y} x2={width - MARGIN / 2} y1={y} y2={y} stroke={colors.hairline} strokeDasharray="3 4" />
						))}
						{stretches.map(({ line, area, lone }) => (
							<Fragment key={line}>
								<Path d={area} fill={colors.accentFill} fillOpacity={0.1} />
								<Path d={line} fill="none" stroke={colors.accentIcon} strokeWidth={2} strokeLinejoin="round" />
								{lone && <Circle cx={lone.x} cy={lone.y} r={2} fill={colors.accentIcon} />}
							</Fragment>
						))}
						{chosen !== null && <Line x1={spot?.x} x2={spot?.x} y2={HEIGHT} stroke={colors.secondary} />}
						<Circle cx={spot?.x} cy={spot?.y} r={4} fill={colors.accentIcon} />
					</Svg>
				</View>
				<View
					aria-hidden
					style={[styles.axis, { width: axisWidth }, ticks.length === 1 && styles.flat]}
					testID="chart-axis"
				>
					{ticks.map((tick, index) => (
						<AppText key={index} size="caps" tone="secondary" align="right" maxScale={CHROME_SCALE}>
							{tick}
						</AppText>
					))}
				</View>
			</View>
			<View style={styles.times}>
				<Note>{timeAt(0)}</Note>
				<Note>{timeAt(last)}</Note>
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", marginTop: 4 },
	// The finger's place is then measured from this box, and in a browser the page still scrolls up and down.
	plot: { pointerEvents: "box-only", ...Platform.select({ web: { touchAction: "pan-y" } }) },
	axis: { justifyContent: "space-between" },
	flat: { justifyContent: "center" },
	times: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 12, marginTop: 4 },
});
