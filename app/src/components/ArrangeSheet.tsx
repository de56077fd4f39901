import type { ReactElement } from "react";
import { View } from "react-native";
import { useWords } from "../modules/words";
import { fillOrWrap, listRow, themed } from "../theme/theme";
import { IconButton } from "./IconButton";
import { Label } from "./Label";
import { Scroller } from "./Scroller";
import { Sheet } from "./Sheet";

interface Props {
	title: string;
	items: readonly { id: string; name: string; removable: boolean }[];
	onMove: (at: number, step: number) => void;
	onRemove: (at: number) => void;
	onClose: () => void;
}

/** Reorders and removes with buttons, for those who can't or don't want to drag. */
export const ArrangeSheet = ({ title, items, onMove, onRemove, onClose }: Props): ReactElement => {
	const styles = useStyles();
	const { t } = useWords();
	return (
		<Sheet title={title} onClose={onClose}>
			<Scroller>
				{items.map(({ id, name, removable }, at) => (
					<View key={id} style={styles.row} testID={`arrange-${id}`}>
						<Label bold style={styles.name}>
							{name}
						</Label>
						<View style={styles.buttons}>
							{removable && (
								<IconButton
									icon="trash-outline"
									tone="falling"
									label={t("action.remove", { name })}
									onPress={() => onRemove(at)}
								/>
							)}
							<IconButton
								icon="arrow-up"
								label={t("action.moveUp", { name })}
								disabled={at === 0}
								onPress={() => onMove(at, -1)}
							/>
							<IconButton
								icon="arrow-down"
								label={t("action.moveDown", { name })}
								disabled={at === items.length - 1}
								onPress={() => onMove(at, 1)}
							/>
						</View>
					</View>
				))}
			</Scroller>
		</Sheet>
	);
};

const useStyles = themed((theme) => ({
	row: { ...listRow(theme), flexWrap: "wrap", paddingLeft: 14 },
	name: fillOrWrap(theme, 110),
	buttons: { flexDirection: "row", marginLeft: "auto" },
}));
