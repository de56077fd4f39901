import type { ReactElement, ReactNode } from "react";
import { Platform, View, type ViewProps } from "react-native";
import { GUTTER, RADII } from "@/theme/metrics";
import { fillOrWrap, makeStyles, useTheme } from "@/theme/theme";
import { Announcement } from "@/ui/text/Announcement";
import { AppText } from "@/ui/text/AppText";
import { Icon, type IconName } from "@/ui/text/Icon";

const COMPACT_SCALE = 1.5;

interface Props extends Pick<ViewProps, "testID" | "role"> {
	icon: IconName;
	title: string;
	text?: string;
	urgent?: boolean;
	/** For one with an icon button that comes unasked. It stays low with large text, and leaves the screen in sight. */
	compact?: boolean;
	/** Buttons. */
	children?: ReactNode;
}

/** A warning in the flow of the page, so that it covers nothing. */
export const WarningCard = ({ icon, title, text, urgent, compact, children, ...rest }: Props): ReactElement => {
	const styles = useStyles();
	const { cramped } = useTheme();
	const maxScale = compact ? COMPACT_SCALE : undefined;
	const tone = urgent ? "falling" : "warning";
	return (
		<View style={[styles.card, urgent && styles.urgent]} {...rest}>
			<View style={[styles.message, compact && styles.compact]}>
				{/* With large text, the words need the icon's room. */}
				{!cramped && <Icon name={icon} tone={tone} />}
				<View style={styles.words}>
					{/* A phone has no live regions. */}
					{rest.role === "alert" && Platform.OS !== "web" && <Announcement text={title} />}
					<AppText size="small" bold tone={tone} maxScale={maxScale}>
						{title}
					</AppText>
					{text && (
						<AppText size="caption" tone={tone} maxScale={maxScale}>
							{text}
						</AppText>
					)}
				</View>
			</View>
			{children}
		</View>
	);
};

const useStyles = makeStyles((theme) => ({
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
		borderColor: theme.colors.warningFill,
		backgroundColor: theme.colors.warningFill,
	},
	urgent: { backgroundColor: theme.colors.fallingTint, borderColor: theme.colors.falling },
	message: { ...fillOrWrap(theme, 180), flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 8 },
	compact: { flexBasis: 0 },
	words: { flex: 1 },
}));
