import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../../../components/Icon";
import { Label } from "../../../components/Label";
import { Note } from "../../../components/Note";
import { Tap } from "../../../components/Tap";
import { RADII } from "../../../theme/metrics";
import { surface, themed, useLook } from "../../../theme/theme";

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
	const { colors, cramped } = useLook();
	return (
		<Tap style={[styles.card, { flexBasis: wide || cramped ? "100%" : "40%" }]} {...rest}>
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
				<Label size={wide ? "title" : "section"} bold>
					{title}
				</Label>
				<Note>{blurb}</Note>
			</View>
		</Tap>
	);
};

const useStyles = themed((theme) => ({
	card: {
		...surface(theme, RADII.row),
		flexGrow: 1,
		minHeight: 132,
		justifyContent: "space-between",
		gap: 10,
		padding: 16,
	},
	wash: { borderRadius: RADII.row },
	top: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
	tile: { width: 42, height: 42, alignItems: "center", justifyContent: "center", borderRadius: RADII.chip },
}));
