import { type Holding, standingOf, writeDecimal } from "@lira/core";
import { memo, type ReactElement, useRef } from "react";
import { View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "../../../components/Icon";
import { Label } from "../../../components/Label";
import { Mark } from "../../../components/marks/Mark";
import { Note } from "../../../components/Note";
import { Phrase } from "../../../components/Phrase";
import { QuoteAge } from "../../../components/QuoteAge";
import { Tap } from "../../../components/Tap";
import { trendTone } from "../../../components/trend";
import { formatDay } from "../../../modules/dates";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { GUTTER, RADII } from "../../../theme/metrics";
import { listRow, themed, useLook } from "../../../theme/theme";
import { selectBook } from "../../Markets/modules/selectors";
import { holdingDeleted } from "../modules/holdingsSlice";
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
	const words = useWords();
	const { name, money, language } = words;
	const room = useLook().innerWidth - 36;
	const dispatch = useAppDispatch();
	// A browser sends a click when a swipe is let go.
	const wasSwiped = useRef(false);
	const standing = standingOf(useAppSelector(selectBook), holding);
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
			<Tap
				testID="holding"
				onPressIn={() => (wasSwiped.current = false)}
				onPress={() => wasSwiped.current || onOpen(id)}
				style={styles.row}
			>
				<Mark code={code} />
				<View style={styles.words}>
					<View style={styles.pair}>
						<Label bold>{name(code)}</Label>
						<Label bold fit={room}>
							{money(standing.value, "TRY")}
						</Label>
					</View>
					<View style={styles.pair}>
						<Note fit={room}>{`${writeDecimal(quantity, language)} ${quantityUnit(code, words)}`}</Note>
						{standing.profit && (
							<Phrase size="caption" bold tone={trendTone(standing.profit.sign)} room={room}>
								{profitText(standing, language)}
							</Phrase>
						)}
					</View>
					{(acquiredAt ?? note) && (
						<Note>{[acquiredAt && formatDay(acquiredAt, language), note].filter(Boolean).join(" · ")}</Note>
					)}
					<QuoteAge codes={[code]} />
				</View>
			</Tap>
		</ReanimatedSwipeable>
	);
});

const useStyles = themed((theme) => ({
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
