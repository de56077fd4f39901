import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { RADII } from "@/theme/metrics";
import { makeStyles } from "@/theme/theme";
import { AppText } from "@/ui/text/AppText";
import { Touchable } from "./Touchable";

interface Props<Value extends string> {
	label: string;
	values: readonly Value[];
	/** Null until one is chosen. */
	value: Value | null;
	titleOf: (value: Value) => string;
	onChange: (value: Value) => void;
	/** Each segment's testID is this, a hyphen and its value. */
	testID: string;
	maxScale?: number;
	style?: StyleProp<ViewStyle>;
}

export const Segments = <Value extends string>({
	label,
	values,
	value,
	titleOf,
	onChange,
	testID,
	maxScale,
	style,
}: Props<Value>): ReactElement => {
	const styles = useStyles();
	return (
		<View role="radiogroup" aria-label={label} style={[styles.track, style]}>
			{values.map((each) => (
				<Touchable
					key={each}
					role="radio"
					aria-checked={each === value}
					testID={`${testID}-${each}`}
					onPress={() => onChange(each)}
					style={styles.segment}
				>
					<View style={[styles.face, each === value && styles.chosen]}>
						<AppText
							size="small"
							bold
							align="center"
							maxScale={maxScale}
							tone={each === value ? "onFill" : "secondary"}
						>
							{titleOf(each)}
						</AppText>
					</View>
				</Touchable>
			))}
		</View>
	);
};

const useStyles = makeStyles(({ colors }) => ({
	track: {
		flexDirection: "row",
		flexWrap: "wrap",
		borderRadius: RADII.row,
		backgroundColor: colors.card,
		boxShadow: `0 0 0 1px ${colors.hairline}`,
	},
	segment: { flexGrow: 1, maxWidth: "100%", padding: 4 },
	face: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 6, borderRadius: RADII.chip },
	chosen: { backgroundColor: colors.accentFill },
}));
