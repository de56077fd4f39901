import { textIn } from "@lira/core";
import { memo, type ReactElement, useState } from "react";
import { View } from "react-native";
import { AmountField } from "../../../components/AmountField";
import { Label } from "../../../components/Label";
import { Mark } from "../../../components/marks/Mark";
import { QuoteAge } from "../../../components/QuoteAge";
import { Tap } from "../../../components/Tap";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { GUTTER, RADII } from "../../../theme/metrics";
import { skippedOffScreen, surface, themed, useLook } from "../../../theme/theme";
import { fittedSize, TEXT_SIZES } from "../../../theme/type";
import { rowTyped } from "../modules/converterSlice";
import { selectPrintedRows, textToEdit } from "../modules/multi";
import { PrintedAmount } from "./PrintedAmount";

const NAME_WIDTH = 142;
const SMALLEST_BESIDE_NAME = 13;

interface Props {
	unit: string;
}

/** It is a text field only while it is typed into, since updating thirty fields on each key is too slow. */
export const UnitRow = memo(function UnitRow({ unit }: Props): ReactElement {
	const styles = useStyles();
	const { innerWidth, cramped } = useLook();
	const { t, name, language } = useWords();
	const dispatch = useAppDispatch();
	const typedUnit = useAppSelector(({ converter }) => converter.typedRow.unit);
	const typed = useAppSelector(({ converter: { typedRow } }) => (typedRow.unit === unit ? typedRow.amount : null));
	// The text that a tap began to edit. It holds still, so that a refresh never disturbs a selection.
	const [held, setHeld] = useState<string | null>(null);
	const amount = typed ?? (held === null ? null : { text: held, language });

	const isLong = useAppSelector((state) => {
		const text = typed ? textIn(typed, language) : (selectPrintedRows(state, language)[unit]?.text ?? "");
		return fittedSize(text, TEXT_SIZES.title, innerWidth - NAME_WIDTH) < SMALLEST_BESIDE_NAME;
	});
	const stacked = cramped || isLong;
	const room = innerWidth - (stacked ? 20 : NAME_WIDTH);

	return (
		<View style={[styles.card, typed && styles.typed]}>
			<View style={stacked ? styles.stacked : styles.beside}>
				<View style={[styles.unit, !stacked && styles.narrow]}>
					<Mark code={unit} />
					<View style={styles.rest}>
						<Label bold fit={stacked ? innerWidth - 40 : NAME_WIDTH - 56}>
							{unit}
						</Label>
						<Label size="caption" tone="secondary">
							{name(unit)}
						</Label>
					</View>
				</View>
				<View style={!stacked && styles.rest}>
					{amount ? (
						<AmountField
							bare
							label={t("converter.amountOf", { name: name(unit) })}
							amount={amount}
							printed={!typed}
							rule="any"
							align="right"
							room={room}
							placeholder="0"
							autoFocus={held !== null}
							selectTextOnFocus
							testID={`multi-${unit}`}
							onBlur={() => setHeld(null)}
							onChange={(changed) => dispatch(rowTyped({ unit, amount: changed }))}
						/>
					) : (
						<Tap
							testID={`multi-edit-${unit}`}
							onPress={() => setHeld(dispatch(textToEdit(unit, language)))}
							style={styles.printed}
						>
							<Label style={styles.unseen}>{t("converter.amountOf", { name: name(unit) })}</Label>
							<PrintedAmount unit={unit} room={room} />
						</Tap>
					)}
				</View>
			</View>
			<QuoteAge codes={[unit, typedUnit]} />
		</View>
	);
});

const useStyles = themed((theme) => ({
	card: {
		...surface(theme, RADII.row),
		...skippedOffScreen(50),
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
	rest: { flex: 1 },
	printed: { minHeight: 50, paddingHorizontal: 13, borderRadius: RADII.row, backgroundColor: theme.colors.well },
	// Read out before the figure. As a label of the button, it would have to be rendered again on each key.
	unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden", color: theme.colors.well },
}));
