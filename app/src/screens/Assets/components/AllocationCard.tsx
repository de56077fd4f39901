import { Exact, formatPercent, type Portfolio } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useI18n } from "@/modules/i18n/useI18n";
import { SERIES } from "@/theme/colors";
import { RADII } from "@/theme/metrics";
import { fillOrWrap, useTheme } from "@/theme/theme";
import { Card } from "@/ui/layout/Card";
import { FigureRow } from "@/ui/text/FigureRow";

const HOLE = 0.58;
const SIZE = 132;
const RADIUS = (SIZE * (1 + HOLE)) / 4;
const RING = 2 * Math.PI * RADIUS;

interface Props {
	allocation: Portfolio["allocation"];
}

/** A donut with its legend. What doesn't get a colour of its own shares the last one. */
export const AllocationCard = ({ allocation }: Props): ReactElement => {
	const { t, name, language } = useI18n();
	const theme = useTheme();
	const own = allocation.length > SERIES.length ? SERIES.length - 1 : SERIES.length;
	const rest = Exact.sumOfKnown(allocation.slice(own).map(({ share }) => share));
	const slices = [
		...allocation.slice(0, own).map(({ code, share }) => ({ label: name(code), share })),
		...(rest ? [{ label: t("assets.others"), share: rest }] : []),
	];
	const lengths = slices.map(({ share }) => (share.toNumber() / 100) * RING);

	return (
		<Card style={styles.card} testID="assets-allocation">
			<View accessible role="img" aria-label={t("assets.allocation")} style={styles.donut}>
				<Svg width={SIZE} height={SIZE}>
					{lengths.map((length, at) => (
						<Circle
							key={at}
							cx={SIZE / 2}
							cy={SIZE / 2}
							r={RADIUS}
							fill="none"
							stroke={SERIES[at]}
							strokeWidth={(SIZE * (1 - HOLE)) / 2}
							strokeDasharray={[length, RING]}
							strokeDashoffset={-lengths.slice(0, at).reduce((sum, each) => sum + each, 0)}
						/>
					))}
				</Svg>
			</View>
			<View style={[styles.legend, fillOrWrap(theme, 150)]}>
				{slices.map(({ label, share }, at) => (
					<View key={label} style={styles.entry}>
						<View style={[styles.dot, { backgroundColor: SERIES[at] }]} />
						<View style={styles.words}>
							<FigureRow size="caption" label={label} value={formatPercent(share, language)} />
						</View>
					</View>
				))}
			</View>
		</Card>
	);
};

const styles = StyleSheet.create({
	card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center", gap: 16 },
	// A circle's stroke starts at three o'clock.
	donut: { transform: [{ rotate: "-90deg" }] },
	legend: { gap: 6 },
	entry: { flexDirection: "row", alignItems: "center", gap: 8 },
	dot: { width: 10, height: 10, borderRadius: RADII.round },
	words: { flex: 1 },
});
