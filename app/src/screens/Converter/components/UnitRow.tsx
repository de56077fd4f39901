import { memo, type ReactElement, type Ref } from "react";
import { View } from "react-native";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { StoreFigure } from "@/components/prices/StoreFigure";
import { useI18n } from "@/modules/i18n/useI18n";
import { sessionChanged } from "@/store/converter/sessionSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { AppState } from "@/store/rootReducer";
import { listRow, makeStyles, useTheme } from "@/theme/theme";
import { CHROME_SCALE, TEXT_SIZES, textWidth } from "@/theme/type";
import { Touchable } from "@/ui/buttons/Touchable";
import { Mark } from "@/ui/marks/Mark";
import { AppText } from "@/ui/text/AppText";
import { needsOwnLine } from "../modules/figureOf";
import { selectRatesKey } from "../modules/rates";
import { selectRow } from "../modules/selectors";
import { Caret, CARET_ROOM } from "./Caret";

/** The mark, and the gaps on each side of the title. */
const TITLE_EXTRAS = 52;

interface Props {
	unit: string;
	focused: boolean;
	/** The unit of the figure that it follows from. */
	typedUnit: string;
	/** Given to the row that has the focus. */
	ref?: Ref<View>;
	onLayout?: () => void;
}

/** A tap sends the keys to it. Nothing changes until one is pressed. */
export const UnitRow = memo(function UnitRow({ unit, focused, typedUnit, ...rest }: Props): ReactElement {
	const styles = useStyles();
	const { innerWidth, fontScale } = useTheme();
	const { name, unit: writeUnit } = useI18n();
	const dispatch = useAppDispatch();

	const isLive = useAppSelector(selectRatesKey) === null;
	const title = writeUnit(unit);
	const selectFigure = (state: AppState): string => selectRow(state, unit).figure;
	const wholeLine = innerWidth - CARET_ROOM;
	const besideTitle = wholeLine - TITLE_EXTRAS - textWidth(title, TEXT_SIZES.body * Math.min(fontScale, CHROME_SCALE));
	const expression = useAppSelector((state) => selectRow(state, unit).expression);
	const stacked = useAppSelector((state) => needsOwnLine(selectFigure(state), besideTitle));

	const figure = (
		<View style={[styles.figure, stacked && styles.wide]}>
			<StoreFigure
				select={selectFigure}
				size="title"
				testID={`multi-${unit}`}
				room={stacked ? wholeLine : besideTitle}
			/>
			{focused && <Caret />}
		</View>
	);

	return (
		<Touchable
			{...rest}
			testID={`unit-${unit}`}
			onPress={() => dispatch(sessionChanged({ focusedUnit: unit }))}
			style={[styles.row, focused && styles.focused]}
		>
			<Mark code={unit} />
			<View style={styles.lines}>
				<View style={styles.line}>
					<AppText bold maxScale={CHROME_SCALE} style={styles.name}>
						{title}
					</AppText>
					{!stacked && figure}
				</View>
				<View style={[styles.line, styles.wrapping]}>
					{title !== name(unit) && (
						<AppText size="caption" tone="secondary" maxScale={CHROME_SCALE} style={styles.name}>
							{name(unit)}
						</AppText>
					)}
					{expression && (
						<AppText
							size="caption"
							tone="accent"
							bold
							align="right"
							maxScale={CHROME_SCALE}
							testID="converter-expression"
							style={styles.expression}
						>
							{expression}
						</AppText>
					)}
				</View>
			</View>
			{stacked && figure}
			{isLive && <QuoteAge codes={[unit, typedUnit]} style={styles.wide} />}
		</Touchable>
	);
});

const useStyles = makeStyles((theme) => ({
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
	figure: { flexGrow: 1, flexDirection: "row", alignItems: "center", justifyContent: "flex-end" },
	wide: { width: "100%" },
}));
