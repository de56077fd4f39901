import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Label } from "../../../components/Label";
import { Mark } from "../../../components/marks/Mark";
import { QuoteAge } from "../../../components/QuoteAge";
import { Tap } from "../../../components/Tap";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { listRow, themed } from "../../../theme/theme";
import { CHROME_SCALE } from "../../../theme/type";
import { deskChanged } from "../modules/deskSlice";
import { selectFocusedUnit } from "../modules/selectors";
import { UnitFigure } from "./UnitFigure";

interface Props {
	unit: string;
}

/** A tap sends the keys to it. Nothing changes until one is pressed. */
export const UnitRow = memo(function UnitRow({ unit }: Props): ReactElement {
	const styles = useStyles();
	const { name } = useWords();
	const dispatch = useAppDispatch();
	const focused = useAppSelector((state) => selectFocusedUnit(state) === unit);
	const typedUnit = useAppSelector(({ converter }) => converter.typedRow.unit);

	return (
		<Tap
			testID={`unit-${unit}`}
			onPress={() => dispatch(deskChanged({ focusedUnit: unit }))}
			style={[styles.row, focused && styles.focused]}
		>
			<Mark code={unit} />
			<View style={styles.names}>
				<Label bold maxScale={CHROME_SCALE}>
					{unit}
				</Label>
				<Label size="caption" tone="secondary" maxScale={CHROME_SCALE}>
					{name(unit)}
				</Label>
			</View>
			<UnitFigure unit={unit} focused={focused} />
			<QuoteAge codes={[unit, typedUnit]} style={styles.age} />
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
	names: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
	age: { width: "100%" },
}));
