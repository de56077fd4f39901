import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/Icon";
import { Label } from "../../../components/Label";
import { LiveFigure } from "../../../components/LiveFigure";
import { Mark } from "../../../components/marks/Mark";
import { Sealed } from "../../../components/Sealed";
import { Tap } from "../../../components/Tap";
import { useWords } from "../../../modules/words";
import type { AppState } from "../../../store/createStore";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { RADII } from "../../../theme/metrics";
import { themed, useLook } from "../../../theme/theme";
import { CHROME_SCALE, figureHeight, TEXT_SIZES, textWidth } from "../../../theme/type";
import type { End } from "../modules/converterSlice";
import { deskChanged } from "../modules/deskSlice";
import { needsOwnLine } from "../modules/figureOf";
import { selectFigures, selectFocus } from "../modules/selectors";
import { Caret, CARET_ROOM } from "./Caret";

/** The pill's mark, chevron and padding, and the gap and the caret beside it. */
const PILL_EXTRAS = 86;

interface Props {
	end: End;
	onPickUnit: (end: End) => void;
}

export const AmountRow = ({ end, onPickUnit }: Props): ReactElement => {
	const styles = useStyles();
	const { innerWidth, fontScale, cramped } = useLook();
	const { t, name } = useWords();
	const dispatch = useAppDispatch();
	const unit = useAppSelector(({ converter }) => converter.pair[end]);
	const expression = useAppSelector((state) => selectFigures(state)[end].expression);
	const focused = useAppSelector(selectFocus) === end;

	const selectFigure = (state: AppState): string => selectFigures(state)[end].figure;
	const besidePill = innerWidth - PILL_EXTRAS - textWidth(unit, TEXT_SIZES.small * Math.min(fontScale, CHROME_SCALE));
	const stacked = useAppSelector((state) => needsOwnLine(selectFigure(state), besidePill));

	return (
		<View style={[styles.row, stacked && styles.stacked]}>
			<Tap
				accessibilityHint={t("converter.typeHere")}
				onPress={() => dispatch(deskChanged({ focus: end, afresh: true }))}
				style={stacked ? styles.wide : styles.figureSide}
			>
				<Sealed style={styles.figure}>
					<LiveFigure
						select={selectFigure}
						size="amount"
						testID={end === "from" ? "converter-amount" : "converter-result"}
						room={stacked ? innerWidth - CARET_ROOM : besidePill}
					/>
					{focused && <Caret />}
				</Sealed>
				{expression ? (
					<Label size="caption" tone="accent" bold maxScale={CHROME_SCALE} testID="converter-expression">
						{expression}
					</Label>
				) : (
					<Label size="caption" tone="secondary" maxScale={cramped ? CHROME_SCALE : undefined}>
						{name(unit)}
					</Label>
				)}
			</Tap>
			<Tap
				aria-label={t("converter.changeUnit", { role: t(`converter.${end}`), name: `${unit}, ${name(unit)}` })}
				testID={`converter-${end}`}
				onPress={() => onPickUnit(end)}
			>
				<View style={styles.pill}>
					<Mark code={unit} size={24} />
					<Label size="small" bold maxScale={CHROME_SCALE}>
						{unit}
					</Label>
					<Icon name="chevron-down" size={14} />
				</View>
			</Tap>
		</View>
	);
};

const useStyles = themed(({ colors, fontScale }) => ({
	row: { flexDirection: "row", alignItems: "center", gap: 8 },
	stacked: { flexDirection: "column-reverse", alignItems: "flex-end", gap: 0 },
	figureSide: { flex: 1 },
	wide: { alignSelf: "stretch" },
	figure: { height: figureHeight("amount", fontScale) },
	pill: {
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		paddingHorizontal: 10,
		paddingVertical: 8,
		borderRadius: RADII.round,
		backgroundColor: colors.well,
	},
}));
