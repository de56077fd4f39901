import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLook } from "../theme/theme";
import { FIGURE_SCALE, type TextSize } from "../theme/type";
import { Label } from "./Label";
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

/** A card's main figure. */
export const Headline = ({ label, figure, unit, size = "price", testID, children }: Props): ReactElement => (
	<LiveRegion text={[label, figure, unit].filter(Boolean).join(" ")}>
		<Label size="small" tone="secondary">
			{label}
		</Label>
		<View style={styles.figures}>
			<Label size={size} bold maxScale={FIGURE_SCALE} fit={useLook().innerWidth} testID={testID}>
				{figure}
			</Label>
			{unit && (
				<Label size="small" tone="secondary">
					{unit}
				</Label>
			)}
			{children}
		</View>
	</LiveRegion>
);

const styles = StyleSheet.create({
	figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
});
