import type { ReactElement } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { fillOrWrap, listRow, makeStyles } from "@/theme/theme";
import { IconButton } from "@/ui/buttons/IconButton";
import { ScrollArea } from "@/ui/layout/ScrollArea";
import { AppText } from "@/ui/text/AppText";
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
	const { t } = useI18n();
	return (
		<Sheet title={title} onClose={onClose}>
			<ScrollArea>
				{items.map(({ id, name, removable }, at) => (
					<View key={id} style={styles.row} testID={`arrange-${id}`}>
						<AppText bold style={styles.name}>
							{name}
						</AppText>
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
			</ScrollArea>
		</Sheet>
	);
};

const useStyles = makeStyles((theme) => ({
	row: { ...listRow(theme), flexWrap: "wrap", paddingLeft: 14 },
	name: fillOrWrap(theme, 110),
	buttons: { flexDirection: "row", marginLeft: "auto" },
}));
