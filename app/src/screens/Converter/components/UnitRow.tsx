import { NO_FIGURE, textIn } from "@lira/core";
import { memo, type ReactElement, useState } from "react";
import { View } from "react-native";
import { AmountField } from "../../../components/AmountField";
import { Label } from "../../../components/Label";
import { Mark } from "../../../components/marks/Mark";
import { QuoteAge } from "../../../components/QuoteAge";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { GUTTER, RADII } from "../../../theme/metrics";
import { surface, themed, useLook } from "../../../theme/theme";
import { fittedSize, TEXT_SIZES } from "../../../theme/type";
import { rowTyped } from "../modules/converterSlice";
import { selectPrintedRows } from "../modules/multi";

const NAME_WIDTH = 138;
const SMALLEST_BESIDE_NAME = 13;

interface Props {
	unit: string;
}

export const UnitRow = memo(function UnitRow({ unit }: Props): ReactElement {
	const styles = useStyles();
	const { innerWidth, cramped } = useLook();
	const { t, name, language } = useWords();
	const dispatch = useAppDispatch();
	const typed = useAppSelector(({ converter: { typedRow } }) => (typedRow.unit === unit ? typedRow.amount : null));
	const typedUnit = useAppSelector(({ converter }) => converter.typedRow.unit);
	const printed = useAppSelector((state) => selectPrintedRows(state, language)[unit]);
	// While a row has the focus its text holds still, so that a refresh never disturbs a selection or an edit.
	const [held, setHeld] = useState<string | null>(null);

	const result = printed?.text ?? NO_FIGURE;
	const amount = typed ?? { text: held ?? (result === NO_FIGURE ? "" : result), language };
	const stacked =
		cramped ||
		fittedSize(textIn(amount, language) || result, TEXT_SIZES.title, innerWidth - NAME_WIDTH) < SMALLEST_BESIDE_NAME;

	return (
		<View style={[styles.card, typed && styles.typed]}>
			<View style={stacked ? styles.stacked : styles.beside}>
				<View style={[styles.unit, !stacked && styles.narrow]}>
					<Mark code={unit} />
					<View style={styles.names}>
						<Label bold fit={stacked ? innerWidth - 40 : NAME_WIDTH - 56}>
							{unit}
						</Label>
						<Label size="caption" tone="secondary">
							{name(unit)}
						</Label>
					</View>
				</View>
				<View style={!stacked && styles.names}>
					<AmountField
						bare
						label={t("converter.amountOf", { name: name(unit) })}
						amount={amount}
						printed={!typed}
						rule="any"
						align="right"
						room={innerWidth - (stacked ? 20 : NAME_WIDTH)}
						placeholder={typed ? "0" : result}
						selectTextOnFocus
						testID={`multi-${unit}`}
						onFocus={() => setHeld(printed?.editable ? result : "")}
						onBlur={() => setHeld(null)}
						onChange={(changed) => dispatch(rowTyped({ unit, amount: changed }))}
					/>
				</View>
			</View>
			<QuoteAge codes={[typedUnit, unit]} />
		</View>
	);
});

const useStyles = themed((theme) => ({
	card: {
		...surface(theme, RADII.row),
		borderWidth: 1,
		marginHorizontal: GUTTER,
		marginVertical: 4,
		paddingHorizontal: 10,
		paddingVertical: 8,
		gap: 4,
	},
	typed: { borderColor: theme.colors.accentFill },
	beside: { flexDirection: "row", alignItems: "flex-start", gap: 6 },
	stacked: { gap: 6 },
	unit: { minHeight: 50, flexDirection: "row", alignItems: "center", gap: 8 },
	narrow: { width: NAME_WIDTH - 16 },
	names: { flex: 1 },
}));
