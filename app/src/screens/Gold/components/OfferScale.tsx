import { Exact, type FairRange, formatChange, gapTo } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path } from "react-native-svg";
import { useI18n } from "@/modules/i18n/useI18n";
import { SERIES } from "@/theme/colors";
import { RADII } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { FigureRow } from "@/ui/text/FigureRow";

export interface FigureNames {
	value: string;
	quoted?: string;
}

interface Props {
	offer: Exact;
	range: FairRange;
	names: FigureNames;
}

const HEIGHT = 30;
const AXIS = 21;
const MARGIN = 10;

/** Draws where an offer falls among the figures, and gives its distance from each, lowest first. */
export const OfferScale = ({ offer, range, names }: Props): ReactElement => {
	const { t, money, language } = useI18n();
	const { colors, innerWidth } = useTheme();
	const figures = (["value", "quoted"] as const)
		.flatMap((key) => {
			const figure = range[key];
			return figure ? { key, figure, color: key === "value" ? colors.goldFill : SERIES[1] } : [];
		})
		.sort((one, other) => one.figure.compare(other.figure));
	const all = [offer, ...figures.map(({ figure }) => figure)].map((each) => each.toNumber());
	// With 1% to spare at each end, a gap of a few kuruş doesn't look like a wide one.
	const spare = Math.max(1, ...all.map(Math.abs)) / 100;
	const [low, high] = [Math.min(...all) - spare, Math.max(...all) + spare];
	const xOf = (figure: Exact): number =>
		MARGIN + ((figure.toNumber() - low) / (high - low)) * (innerWidth - 2 * MARGIN);
	const gapText = (figure: Exact): string => {
		const gap = gapTo(offer, figure);
		const percent = figure.sign > 0 ? ` (${formatChange(gap.over(figure).times(100), language)})` : "";
		return `${gap.sign > 0 ? "+" : ""}${money(gap.round(2), "TRY")}${percent}`;
	};

	return (
		<>
			<View aria-hidden testID="offer-scale">
				<Svg width={innerWidth} height={HEIGHT}>
					<Line x2={innerWidth} y1={AXIS} y2={AXIS} stroke={colors.hairline} strokeWidth={4} />
					<Line
						x1={xOf(range.value)}
						x2={xOf(range.quoted ?? range.value)}
						y1={AXIS}
						y2={AXIS}
						stroke={colors.rising}
						strokeWidth={4}
					/>
					{figures.map(({ key, figure, color }) => (
						<Circle key={key} cx={xOf(figure)} cy={AXIS} r={6} fill={color} />
					))}
					<Path d={`M${xOf(offer)} 13l-7 -12h14z`} fill={colors.text} />
				</Svg>
			</View>
			{figures.map(({ key, figure, color }) => (
				<View key={key}>
					<View style={[styles.key, { backgroundColor: color }]} />
					<FigureRow label={names[key] ?? ""} value={money(figure, "TRY")} testID={`offer-${key}`} />
					<FigureRow
						size="caption"
						label={t("gold.offerGap")}
						value={gapText(figure)}
						testID={key === "value" ? "offer-gap" : "offer-gap-quoted"}
					/>
				</View>
			))}
		</>
	);
};

const styles = StyleSheet.create({
	key: { position: "absolute", left: 0, marginLeft: -10, top: 2, bottom: 2, width: 4, borderRadius: RADII.round },
});
