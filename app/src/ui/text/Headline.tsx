import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/theme";
import { CHROME_SCALE, FIGURE_SCALE, TEXT_SIZES, type TextSize, textWidth } from "@/theme/type";
import { AppText } from "./AppText";
import { LiveRegion } from "./LiveRegion";

interface Props {
	label: string;
	figure: string;
	unit?: string;
	size?: TextSize;
	testID?: string;
	/** Stands after the figure, such as a change. */
	children?: ReactNode;
}

const GAP = 8;

/** A card's main figure. It shrinks so that its unit stays on its line, and a field under it never moves. */
export const Headline = ({ label, figure, unit, size = "price", testID, children }: Props): ReactElement => {
	const { innerWidth, fontScale } = useTheme();
	const isSign = unit === "₺" || unit === "$";
	const unitWidth = unit ? GAP + textWidth(unit, TEXT_SIZES.small * Math.min(fontScale, CHROME_SCALE)) : 0;
	return (
		<LiveRegion text={[label, figure, unit].filter(Boolean).join(" ")}>
			<AppText size="small" tone="secondary">
				{label}
			</AppText>
			<View style={styles.figures}>
				{isSign && (
					<AppText size="amount" tone="secondary" maxScale={1} style={styles.sign}>
						{unit}
					</AppText>
				)}
				<AppText size={size} bold maxScale={FIGURE_SCALE} fit={innerWidth - unitWidth} testID={testID}>
					{figure}
				</AppText>
				{unit && !isSign && (
					<AppText size="small" tone="secondary" maxScale={CHROME_SCALE}>
						{unit}
					</AppText>
				)}
				{children}
			</View>
		</LiveRegion>
	);
};

const styles = StyleSheet.create({
	figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: GAP },
	sign: { marginRight: 2 - GAP },
});
