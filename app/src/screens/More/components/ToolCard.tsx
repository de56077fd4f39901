import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "@/theme/metrics";
import { makeStyles, surface, useTheme } from "@/theme/theme";
import { Touchable } from "@/ui/buttons/Touchable";
import { AppText } from "@/ui/text/AppText";
import { Icon, type IconName } from "@/ui/text/Icon";
import { Note } from "@/ui/text/Note";

interface Props {
	icon: IconName;
	title: string;
	blurb: string;
	/** The hub's main card, in gold. */
	wide?: boolean;
	testID: string;
	onPress: () => void;
}

export const ToolCard = ({ icon, title, blurb, wide, ...rest }: Props): ReactElement => {
	const styles = useStyles();
	const { colors, cramped } = useTheme();
	return (
		<Touchable style={[styles.card, { flexBasis: wide || cramped ? "100%" : "40%" }]} {...rest}>
			<LinearGradient
				colors={[wide ? colors.goldTint : colors.accentTint, colors.card]}
				start={{ x: 0, y: 0 }}
				end={{ x: 1, y: 1 }}
				style={[StyleSheet.absoluteFill, styles.wash]}
			/>
			<View style={styles.top}>
				<View style={[styles.tile, { backgroundColor: wide ? colors.goldFill : colors.accentFill }]}>
					<Icon name={icon} size={22} tone="onFill" />
				</View>
				<Icon name="arrow-forward" size={18} />
			</View>
			<View>
				<AppText size={wide ? "title" : "section"} bold>
					{title}
				</AppText>
				<Note>{blurb}</Note>
			</View>
		</Touchable>
	);
};

const useStyles = makeStyles((theme) => ({
	card: {
		...surface(theme, RADII.row),
		flexGrow: 1,
		minHeight: 132,
		justifyContent: "flex-start",
		gap: 10,
		padding: 16,
	},
	wash: { borderRadius: RADII.row },
	top: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
	tile: { width: 42, height: 42, alignItems: "center", justifyContent: "center", borderRadius: RADII.chip },
}));
