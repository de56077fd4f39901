import type { ReactElement } from "react";
import { View } from "react-native";
import { RADII } from "@/theme/metrics";
import { makeStyles, useTheme } from "@/theme/theme";
import { AppText } from "@/ui/text/AppText";
import { Touchable, type TouchableProps } from "./Touchable";

/** In a narrower window, tabs take smaller text to stay in sight together. */
const TABS_FIT_FROM = 390;

interface Props extends Pick<TouchableProps, "onPress" | "testID" | "style" | "aria-label"> {
	title: string;
	/** A second, smaller line. */
	detail?: string;
	/** Given when the chip is one of a set of choices. */
	chosen?: boolean;
	role?: "radio" | "tab";
	gold?: boolean;
}

export const Chip = ({ title, detail, chosen, role = "radio", gold, style, ...rest }: Props): ReactElement => {
	const styles = useStyles();
	const isTight = useTheme().width < TABS_FIT_FROM && role === "tab";
	const state = role === "tab" ? { "aria-selected": chosen } : { "aria-checked": chosen };
	const choice = chosen === undefined ? {} : { role, ...state };
	const tone = chosen ? "onFill" : gold ? "gold" : "text";
	return (
		<Touchable {...choice} {...rest} style={[role === "tab" && styles.tab, style]}>
			<View
				style={[
					styles.chip,
					role === "tab" && styles.tabFace,
					gold && styles.gold,
					chosen && (gold ? styles.chosenGold : styles.chosen),
				]}
			>
				<AppText size={isTight ? "caption" : "small"} bold tone={tone}>
					{title}
				</AppText>
				{detail && (
					<AppText size="caps" tone={tone}>
						{detail}
					</AppText>
				)}
			</View>
		</Touchable>
	);
};

const useStyles = makeStyles(({ colors, cramped }) => ({
	chip: {
		minHeight: 36,
		paddingHorizontal: 7,
		paddingVertical: 4,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.chip,
		borderWidth: 1,
		borderColor: colors.hairline,
		backgroundColor: colors.card,
	},
	// Tabs share out their row, so that all of them are in sight on a usual phone.
	tab: { flexGrow: 1 },
	tabFace: { paddingHorizontal: cramped ? 9 : 5 },
	gold: { backgroundColor: colors.goldTint, borderColor: colors.goldTint },
	chosen: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
	chosenGold: { backgroundColor: colors.goldFill, borderColor: colors.goldFill },
}));
