import type { ReactElement } from "react";
import { View } from "react-native";
import { useWords } from "../modules/words";
import { GUTTER, RADII } from "../theme/metrics";
import { surface, themed } from "../theme/theme";
import { CHROME_SCALE } from "../theme/type";
import { IconButton } from "./IconButton";
import { Label } from "./Label";
import { LinkButton } from "./LinkButton";
import { Spoken } from "./Spoken";

interface Props {
	text: string;
	onUndo: () => void;
	onClose: () => void;
}

/** It stays until it is closed or replaced, so that nobody has to be quick. */
export const UndoBar = ({ text, onUndo, onClose }: Props): ReactElement => {
	const styles = useStyles();
	const { t } = useWords();
	return (
		<View style={styles.bar}>
			<Spoken text={text} />
			<Label aria-hidden size="small" maxScale={CHROME_SCALE} style={styles.text}>
				{text}
			</Label>
			<LinkButton title={t("action.undo")} testID="undo" onPress={onUndo} />
			<IconButton icon="close" label={t("action.close")} onPress={onClose} />
		</View>
	);
};

const useStyles = themed((theme) => ({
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
