import type { PricePoint } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Tone } from "@/theme/colors";
import { useTheme } from "@/theme/theme";
import { plot } from "./plot";

const WIDTH = 56;
const HEIGHT = 16;

interface Props {
	points: readonly Pick<PricePoint, "ts" | "close">[];
	tone: Tone;
}

/** A line with no axes, which narrows where it must. The figures beside it say the same, so a screen reader skips it. */
export const Sparkline = ({ points, tone }: Props): ReactElement => {
	const color = useTheme().colors[tone];
	const { stretches } = plot(points, WIDTH, HEIGHT, 1);
	return (
		<View aria-hidden style={styles.box} testID="sparkline">
			<Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
				<Path d={stretches.map(({ area }) => area).join("")} fill={color} fillOpacity={0.12} />
				<Path
					d={stretches.map(({ line }) => line).join("")}
					fill="none"
					stroke={color}
					strokeWidth={1.25}
					strokeLinejoin="round"
				/>
			</Svg>
		</View>
	);
};

const styles = StyleSheet.create({ box: { flexGrow: 1, width: WIDTH / 2, maxWidth: WIDTH, height: HEIGHT } });
