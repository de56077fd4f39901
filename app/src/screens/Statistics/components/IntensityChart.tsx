import { INTENSITY_FLOORS, writeDecimal } from "@lira/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { useI18n } from "@/modules/i18n/useI18n";
import { RADII } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { FigureRow } from "@/ui/text/FigureRow";

const BAR_HEIGHT = 10;

interface Props {
	counts: readonly number[];
}

/** A bar for each size of move. */
export const IntensityChart = ({ counts }: Props): ReactElement[] => {
	const { colors, innerWidth } = useTheme();
	const { language } = useI18n();
	const most = Math.max(1, ...counts);

	return INTENSITY_FLOORS.map((floor, at) => {
		const band = [floor, INTENSITY_FLOORS[at + 1]]
			.flatMap((edge) => (edge === undefined ? [] : writeDecimal(String(edge), language)))
			.join("–");
		const count = counts[at] ?? 0;
		return (
			<View key={floor}>
				<FigureRow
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
