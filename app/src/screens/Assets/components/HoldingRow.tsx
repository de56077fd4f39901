import { type Holding, standingOf, writeDecimal } from "@lira/core";
import { memo, type ReactElement, useRef } from "react";
import { View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { formatDay } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { holdingDeleted } from "@/store/holdings/holdingsSlice";
import { useAppDispatch } from "@/store/hooks";
import { useBook } from "@/store/prices/useBook";
import { GUTTER, RADII } from "@/theme/metrics";
import { listRow, makeStyles, useTheme } from "@/theme/theme";
import { Touchable } from "@/ui/buttons/Touchable";
import { Mark } from "@/ui/marks/Mark";
import { AppText } from "@/ui/text/AppText";
import { FigureText } from "@/ui/text/FigureText";
import { Icon } from "@/ui/text/Icon";
import { Note } from "@/ui/text/Note";
import { trendTone } from "@/ui/text/trend";
import { profitText } from "../modules/profitText";
import { quantityUnit } from "../modules/quantityUnit";

const SWIPE_TO_DELETE = 80;

interface Props {
	holding: Holding;
	onOpen: (id: string) => void;
}

/** A tap opens the editor, which has the button that a swipe stands for. */
export const HoldingRow = memo(function HoldingRow({ holding, onOpen }: Props): ReactElement {
	const styles = useStyles();
	const i18n = useI18n();
	const { name, money, language } = i18n;
	const room = useTheme().innerWidth - 36;
	const dispatch = useAppDispatch();
	// A browser sends a click when a swipe is let go.
	const wasSwiped = useRef(false);
	const standing = standingOf(useBook([holding.code]), holding);
	const { id, code, quantity, acquiredAt, note } = holding;

	return (
		<ReanimatedSwipeable
			// The list reuses this row for another holding, and a swipeable's own reset leaves it deaf to taps on iOS.
			key={id}
			rightThreshold={SWIPE_TO_DELETE}
			onSwipeableOpenStartDrag={() => (wasSwiped.current = true)}
			onSwipeableWillOpen={() => dispatch(holdingDeleted(id))}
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
				<Mark code={code} />
				<View style={styles.words}>
					<View style={styles.pair}>
						<AppText bold>{name(code)}</AppText>
						<AppText bold fit={room}>
							{money(standing.value, "TRY")}
						</AppText>
					</View>
					<View style={styles.pair}>
						<Note fit={room}>{`${writeDecimal(quantity, language)} ${quantityUnit(code, i18n)}`}</Note>
						{standing.profit && (
							<FigureText size="caption" bold tone={trendTone(standing.profit.sign)} room={room}>
								{profitText(standing, language)}
							</FigureText>
						)}
					</View>
					{(acquiredAt ?? note) && (
						<Note>{[acquiredAt && formatDay(acquiredAt, language), note].filter(Boolean).join(" · ")}</Note>
					)}
					<QuoteAge codes={[code]} />
				</View>
			</Touchable>
		</ReanimatedSwipeable>
	);
});

const useStyles = makeStyles((theme) => ({
	row: { ...listRow(theme), gap: 10, padding: 12 },
	words: { flex: 1, gap: 2 },
	pair: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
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
