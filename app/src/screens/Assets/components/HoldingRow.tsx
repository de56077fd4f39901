import type { Holding } from "@lira/core";
import { memo, type ReactElement, useRef } from "react";
import { View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { formatDay } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { deleteHolding } from "@/store/holdings/deleteHolding";
import { useAppDispatch } from "@/store/hooks";
import { GUTTER, RADII } from "@/theme/metrics";
import { listRow, makeStyles } from "@/theme/theme";
import { Touchable } from "@/ui/buttons/Touchable";
import { Mark } from "@/ui/marks/Mark";
import { Icon } from "@/ui/text/Icon";
import { Note } from "@/ui/text/Note";
import { PositionFigures } from "./PositionFigures";

const SWIPE_TO_DELETE = 80;

interface Props {
	holding: Holding;
	/** It stands under its instrument's row. */
	grouped: boolean;
	onOpen: (id: string) => void;
}

/** A tap opens the editor, which has the button that a swipe stands for. */
export const HoldingRow = memo(function HoldingRow({ holding, grouped, onOpen }: Props): ReactElement {
	const styles = useStyles();
	const { t, name, language } = useI18n();
	const dispatch = useAppDispatch();
	// A browser sends a click when a swipe is let go.
	const wasSwiped = useRef(false);
	const { id, code, acquiredAt, note } = holding;

	return (
		<ReanimatedSwipeable
			// The list reuses this row for another holding, and a swipeable's own reset leaves it deaf to taps on iOS.
			key={id}
			rightThreshold={SWIPE_TO_DELETE}
			onSwipeableOpenStartDrag={() => (wasSwiped.current = true)}
			onSwipeableWillOpen={() => dispatch(deleteHolding(holding, t("assets.deleted", { name: name(code) })))}
			renderRightActions={() => (
				<View style={styles.bin}>
					<Icon name="trash" size={24} tone="falling" />
				</View>
			)}
		>
			<Touchable
				testID="holding"
				onPressIn={() => (wasSwiped.current = false)}
				onPress={() => wasSwiped.current || onOpen(id)}
				style={styles.row}
			>
				{grouped ? (
					<View style={styles.branch}>
						<Icon name="return-down-forward" />
					</View>
				) : (
					<Mark code={code} />
				)}
				<PositionFigures code={code} lots={[holding]}>
					{Boolean(acquiredAt ?? note) && (
						<Note>{[acquiredAt && formatDay(acquiredAt, language), note].filter(Boolean).join(" · ")}</Note>
					)}
				</PositionFigures>
			</Touchable>
		</ReanimatedSwipeable>
	);
});

const useStyles = makeStyles((theme) => ({
	row: { ...listRow(theme), gap: 10, padding: 12 },
	branch: { width: 32, alignItems: "center" },
	bin: {
		width: SWIPE_TO_DELETE,
		marginRight: GUTTER,
		marginVertical: 4,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.row,
		backgroundColor: theme.colors.fallingTint,
	},
}));
