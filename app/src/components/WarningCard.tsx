import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { GUTTER, RADII } from "../theme/metrics";
import { themed } from "../theme/theme";
import { Icon, type IconName } from "./Icon";
import { Label } from "./Label";

interface Props extends Pick<ViewProps, "testID" | "role"> {
	icon: IconName;
	title: string;
	text?: string;
	urgent?: boolean;
	/** Buttons. */
	children?: ReactNode;
}

/** A warning in the flow of the page, so that it covers nothing. */
export const WarningCard = ({ icon, title, text, urgent, children, ...rest }: Props): ReactElement => {
	const styles = useStyles();
	const tone = urgent ? "falling" : "warning";
	return (
		<View style={[styles.card, urgent && styles.urgent]} {...rest}>
			<View style={styles.message}>
				<Icon name={icon} tone={tone} />
				<View style={styles.words}>
					<Label size="small" bold tone={tone}>
						{title}
					</Label>
					{text && (
						<Label size="caption" tone={tone}>
							{text}
						</Label>
					)}
				</View>
			</View>
			{children}
		</View>
	);
};

const useStyles = themed(({ colors, fontScale }) => ({
	card: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		columnGap: 12,
		marginHorizontal: GUTTER,
		marginVertical: 4,
		paddingHorizontal: 12,
		borderRadius: RADII.notice,
		borderWidth: 1,
		borderColor: colors.warningFill,
		backgroundColor: colors.warningFill,
	},
	urgent: { backgroundColor: colors.fallingTint, borderColor: colors.falling },
	message: {
		flexGrow: 1,
		flexShrink: 1,
		flexBasis: 180 * fontScale,
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingVertical: 8,
	},
	words: { flex: 1 },
}));
