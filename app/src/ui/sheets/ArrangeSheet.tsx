import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { useI18n } from "@/modules/i18n/useI18n";
import { TARGET } from "@/theme/metrics";
import { fillOrWrap, listRow, makeStyles } from "@/theme/theme";
import { IconButton } from "@/ui/buttons/IconButton";
import { AppText } from "@/ui/text/AppText";
import { Icon } from "@/ui/text/Icon";
import { Sheet } from "./Sheet";

interface Item {
	id: string;
	name: string;
	removable: boolean;
}

interface Props {
	title: string;
	items: Item[];
	onMove: (at: number, step: number) => void;
	/** `text` names the removal, for its Undo. */
	onRemove: (at: number, text: string) => void;
	onClose: () => void;
}

/** Reorders by a handle or with buttons, and removes. */
export const ArrangeSheet = ({ title, items, onMove, onRemove, onClose }: Props): ReactElement => {
	const styles = useStyles();
	const { t } = useI18n();
	const scroller = useAnimatedRef<Animated.ScrollView>();

	const row = ({ id, name, removable }: Item, at: number): ReactElement => (
		<View style={styles.row} testID={`arrange-${id}`}>
			<Sortable.Handle>
				<View style={styles.handle} testID={`handle-${id}`}>
					<Icon name="reorder-two" />
				</View>
			</Sortable.Handle>
			<AppText bold style={styles.name}>
				{name}
			</AppText>
			<View style={styles.buttons}>
				{removable && (
					<IconButton
						once
						icon="trash-outline"
						tone="falling"
						label={t("action.remove", { name })}
						onPress={() => onRemove(at, t("action.removed", { name }))}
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
	);

	return (
		<Sheet title={title} onClose={onClose}>
			<Animated.ScrollView ref={scroller}>
				<Sortable.Grid
					data={items}
					renderItem={({ item, index }) => row(item, index)}
					scrollableRef={scroller}
					customHandle
					dragActivationDelay={0}
					activeItemScale={1.03}
					overDrag="vertical"
					itemEntering={null}
					itemExiting={null}
					onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex - fromIndex)}
				/>
			</Animated.ScrollView>
		</Sheet>
	);
};

const useStyles = makeStyles((theme) => ({
	row: { ...listRow(theme), flexWrap: "wrap" },
	handle: { width: TARGET, height: TARGET, alignItems: "center", justifyContent: "center" },
	name: fillOrWrap(theme, 90),
	buttons: { flexDirection: "row", marginLeft: "auto" },
}));
