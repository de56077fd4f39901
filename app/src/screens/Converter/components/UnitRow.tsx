import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Label } from "../../../components/Label";
import { LiveFigure } from "../../../components/LiveFigure";
import { Mark } from "../../../components/marks/Mark";
import { QuoteAge } from "../../../components/QuoteAge";
import { Sealed } from "../../../components/Sealed";
import { Tap } from "../../../components/Tap";
import { useWords } from "../../../modules/words";
import type { AppState } from "../../../store/createStore";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { listRow, themed, useLook } from "../../../theme/theme";
import { CHROME_SCALE, figureHeight, TEXT_SIZES, textWidth } from "../../../theme/type";
import { deskChanged } from "../modules/deskSlice";
import { needsOwnLine } from "../modules/figureOf";
import { selectRow } from "../modules/selectors";
import { Caret, CARET_ROOM } from "./Caret";

/** The mark, and the gaps on each side of the code. */
const CODE_EXTRAS = 52;

interface Props {
	unit: string;
	focused: boolean;
	/** The unit of the figure that it follows from. */
	typedUnit: string;
}

/** A tap sends the keys to it. Nothing changes until one is pressed. */
export const UnitRow = memo(function UnitRow({ unit, focused, typedUnit }: Props): ReactElement {
	const styles = useStyles();
	const { innerWidth, fontScale } = useLook();
	const { name } = useWords();
	const dispatch = useAppDispatch();

	const selectFigure = (state: AppState): string => selectRow(state, unit).figure;
	const wholeLine = innerWidth - CARET_ROOM;
	const besideCode = wholeLine - CODE_EXTRAS - textWidth(unit, TEXT_SIZES.body * Math.min(fontScale, CHROME_SCALE));
	const expression = useAppSelector((state) => selectRow(state, unit).expression);
	const stacked = useAppSelector((state) => needsOwnLine(selectFigure(state), besideCode));

	const figure = (
		<Sealed style={[styles.figure, stacked && styles.wide]} inside={styles.digits}>
			<LiveFigure select={selectFigure} size="title" testID={`multi-${unit}`} room={stacked ? wholeLine : besideCode} />
			{focused && <Caret />}
		</Sealed>
	);

	return (
		<Tap
			testID={`unit-${unit}`}
			onPress={() => dispatch(deskChanged({ focusedUnit: unit, afresh: true }))}
			style={[styles.row, focused && styles.focused]}
		>
			<Mark code={unit} />
			<View style={styles.lines}>
				<View style={styles.line}>
					<Label bold maxScale={CHROME_SCALE}>
						{unit}
					</Label>
					{!stacked && figure}
				</View>
				<View style={[styles.line, styles.wrapping]}>
					<Label size="caption" tone="secondary" maxScale={CHROME_SCALE} style={styles.name}>
						{name(unit)}
					</Label>
					{expression && (
						<Label
							size="caption"
							tone="accent"
							bold
							align="right"
							maxScale={CHROME_SCALE}
							testID="converter-expression"
							style={styles.expression}
						>
							{expression}
						</Label>
					)}
				</View>
			</View>
			{stacked && figure}
			<QuoteAge codes={[unit, typedUnit]} style={styles.wide} />
		</Tap>
	);
});

const useStyles = themed((theme) => ({
	row: {
		...listRow(theme),
		borderWidth: 1,
		flexWrap: "wrap",
		alignContent: "center",
		columnGap: 10,
		minHeight: 58,
		paddingHorizontal: 12,
		paddingVertical: 6,
	},
	focused: { borderColor: theme.colors.accentFill, backgroundColor: theme.colors.accentTint },
	lines: { flex: 1 },
	line: { flexDirection: "row", alignItems: "center", columnGap: 10 },
	wrapping: { flexWrap: "wrap" },
	name: { flexShrink: 1 },
	expression: { flexShrink: 1, marginLeft: "auto" },
	figure: { flexGrow: 1, height: figureHeight("title", theme.fontScale) },
	digits: { justifyContent: "flex-end" },
	wide: { width: "100%" },
}));
