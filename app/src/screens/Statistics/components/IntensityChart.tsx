import { INTENSITY_FLOORS, writeDecimal } from "@lira/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { Line } from "../../../components/Line";
import { useWords } from "../../../modules/words";
import { RADII } from "../../../theme/metrics";
import { useLook } from "../../../theme/theme";

const BAR_HEIGHT = 10;

interface Props {
	counts: readonly number[];
}

/** A bar for each size of move. */
export const IntensityChart = ({ counts }: Props): ReactElement[] => {
	const { colors, innerWidth } = useLook();
	const { language } = useWords();
	const most = Math.max(1, ...counts);

	return INTENSITY_FLOORS.map((floor, at) => {
		const band = [floor, INTENSITY_FLOORS[at + 1]]
			.flatMap((edge) => (edge === undefined ? [] : writeDecimal(String(edge), language)))
			.join("–");
		const count = counts[at] ?? 0;
		return (
			<View key={floor}>
				<Line
					label={(language === "tr" ? `%${band}` : `${band}%`) + (at === counts.length - 1 ? "+" : "")}
					value={String(count)}
					testID={`intensity-${at}`}
				/>
				<Svg aria-hidden width={innerWidth} height={BAR_HEIGHT}>
					<Rect width={innerWidth} height={BAR_HEIGHT} rx={RADII.range} fill={colors.well} />
					<Rect width={(innerWidth * count) / most} height={BAR_HEIGHT} rx={RADII.range} fill={colors.accentIcon} />
				</Svg>
			</View>
		);
	});
};
