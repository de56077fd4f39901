import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/Icon";
import { Label } from "../../../components/Label";
import { Mark } from "../../../components/marks/Mark";
import { Tap } from "../../../components/Tap";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { RADII } from "../../../theme/metrics";
import { themed, useLook } from "../../../theme/theme";
import { CHROME_SCALE, fittedSize, TEXT_SIZES, textWidth } from "../../../theme/type";
import type { End } from "../modules/converterSlice";
import { deskChanged } from "../modules/deskSlice";
import { figureOf } from "../modules/figureOf";
import { selectAmounts, selectFocus } from "../modules/selectors";
import { Caret, CARET_ROOM } from "./Caret";

/** The pill's mark, chevron and padding, and the gap and the caret beside it. */
const PILL_EXTRAS = 86;
const SMALLEST_BESIDE_PILL = 14;

interface Props {
	end: End;
	onPickUnit: (end: End) => void;
}

export const AmountRow = ({ end, onPickUnit }: Props): ReactElement => {
	const styles = useStyles();
	const { innerWidth, fontScale, cramped } = useLook();
	const { t, name, language } = useWords();
	const dispatch = useAppDispatch();
	const unit = useAppSelector(({ converter }) => converter.pair[end]);
	const entry = useAppSelector(({ converter }) => (converter.typedEnd === end ? converter.entry : null));
	const amount = useAppSelector((state) => selectAmounts(state)[end]);
	const focused = useAppSelector(selectFocus) === end;

	const { figure, expression } = figureOf(entry, amount, unit, language);

	// A figure that would get too small beside the pill takes a line of its own.
	const besidePill = innerWidth - PILL_EXTRAS - textWidth(unit, TEXT_SIZES.small * Math.min(fontScale, CHROME_SCALE));
	const stacked = fittedSize(figure, TEXT_SIZES.amount, besidePill) < SMALLEST_BESIDE_PILL;

	return (
		<View style={[styles.row, stacked && styles.stacked]}>
			<Tap
				aria-label={t("converter.typeHere", { figure, name: name(unit) })}
				onPress={() => dispatch(deskChanged({ focus: end }))}
				style={stacked ? styles.wide : styles.figureSide}
			>
				<View style={styles.figure}>
					<Label
						size="amount"
						bold
						maxScale={1.5}
						fit={stacked ? innerWidth - CARET_ROOM : besidePill}
						testID={end === "from" ? "converter-amount" : "converter-result"}
					>
						{figure}
					</Label>
					{focused && <Caret />}
				</View>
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

const useStyles = themed(({ colors }) => ({
	row: { flexDirection: "row", alignItems: "center", gap: 8 },
	stacked: { flexDirection: "column-reverse", alignItems: "flex-end", gap: 0 },
	figureSide: { flex: 1 },
	wide: { alignSelf: "stretch" },
	figure: { flexDirection: "row", alignItems: "center" },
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
