import type { ReactElement } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { GUTTER, RADII } from "@/theme/metrics";
import { makeStyles, surface } from "@/theme/theme";
import { CHROME_SCALE } from "@/theme/type";
import { IconButton } from "@/ui/buttons/IconButton";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { Announcement } from "@/ui/text/Announcement";
import { AppText } from "@/ui/text/AppText";

interface Props {
	text: string;
	/** How many more can be undone after this one. */
	earlier?: number;
	onUndo: () => void;
	onClose: () => void;
}

export const UndoBar = ({ text, earlier = 0, onUndo, onClose }: Props): ReactElement => {
	const styles = useStyles();
	const { t } = useI18n();
	return (
		<View style={styles.bar} testID="undo-bar">
			<Announcement text={text} />
			<AppText aria-hidden size="small" maxScale={CHROME_SCALE} style={styles.text}>
				{earlier > 0 ? `${text} (+${earlier})` : text}
			</AppText>
			<LinkButton title={t("action.undo")} testID="undo" onPress={onUndo} />
			<IconButton icon="close" label={t("action.close")} onPress={onClose} />
		</View>
	);
};

const useStyles = makeStyles((theme) => ({
	bar: {
		...surface(theme, RADII.row),
		flexDirection: "row",
		alignItems: "center",
		gap: 4,
		marginHorizontal: GUTTER,
		marginTop: 4,
		paddingLeft: 14,
		borderWidth: 1,
		borderColor: theme.colors.accentFill,
	},
	text: { flex: 1 },
}));
