import type { ReactElement } from "react";
import { View } from "react-native";
import { StoreFigure } from "@/components/prices/StoreFigure";
import { useI18n } from "@/modules/i18n/useI18n";
import type { End } from "@/store/converter/converterSlice";
import { sessionChanged } from "@/store/converter/sessionSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { AppState } from "@/store/rootReducer";
import { RADII } from "@/theme/metrics";
import { makeStyles, useTheme } from "@/theme/theme";
import { CHROME_SCALE, TEXT_SIZES, textWidth } from "@/theme/type";
import { Touchable } from "@/ui/buttons/Touchable";
import { Mark } from "@/ui/marks/Mark";
import { AppText } from "@/ui/text/AppText";
import { Icon } from "@/ui/text/Icon";
import { needsOwnLine } from "../modules/figureOf";
import { selectFigures, selectFocus } from "../modules/selectors";
import { Caret, CARET_ROOM } from "./Caret";
import { PairChange } from "./PairChange";
import { RateAge } from "./RateAge";

/** The pill's mark, chevron and padding, and the gap and the caret beside it. */
const PILL_EXTRAS = 86;
/** A longer name of gold takes two lines. */
const WIDEST_UNIT = 84;

interface Props {
	end: End;
	onPickUnit: (end: End) => void;
}

/** One end of the conversion. The result is the larger, and the rates' age stands under both. */
export const AmountRow = ({ end, onPickUnit }: Props): ReactElement => {
	const styles = useStyles();
	const { innerWidth, fontScale } = useTheme();
	const { t, name, unit: writeUnit } = useI18n();
	const dispatch = useAppDispatch();
	const pair = useAppSelector(({ converter }) => converter.pair);
	const isResult = useAppSelector(({ converter }) => converter.typedEnd !== end);
	const expression = useAppSelector((state) => selectFigures(state)[end].expression);
	const focused = useAppSelector(selectFocus) === end;
	const unit = pair[end];

	const selectFigure = (state: AppState): string => selectFigures(state)[end].figure;
	const unitScale = Math.min(fontScale, CHROME_SCALE);
	const besidePill =
		innerWidth - PILL_EXTRAS - Math.min(textWidth(writeUnit(unit), TEXT_SIZES.small), WIDEST_UNIT) * unitScale;
	const stacked = useAppSelector((state) => needsOwnLine(selectFigure(state), besidePill));

	return (
		<View>
			<View style={[styles.row, stacked && styles.stacked]}>
				<Touchable
					accessibilityHint={t("converter.typeHere")}
					onPress={() => dispatch(sessionChanged({ focus: end }))}
					style={stacked ? styles.wide : styles.figureSide}
				>
					<View style={styles.figure}>
						<StoreFigure
							select={selectFigure}
							size={isResult ? "price" : "amount"}
							testID={end === "from" ? "converter-amount" : "converter-result"}
							room={stacked ? innerWidth - CARET_ROOM : besidePill}
						/>
						{focused && <Caret />}
					</View>
					{expression && (
						<AppText size="caption" tone="accent" bold maxScale={CHROME_SCALE} testID="converter-expression">
							{expression}
						</AppText>
					)}
				</Touchable>
				<Touchable
					aria-label={t("converter.changeUnit", {
						role: t(`converter.${end}`),
						name: `${writeUnit(unit)}, ${name(unit)}`,
					})}
					testID={`converter-${end}`}
					onPress={() => onPickUnit(end)}
				>
					<View style={styles.pill}>
						<Mark code={unit} size={24} />
						<AppText size="small" bold maxScale={CHROME_SCALE} style={{ maxWidth: WIDEST_UNIT * unitScale }}>
							{writeUnit(unit)}
						</AppText>
						<Icon name="chevron-down" size={14} />
					</View>
				</Touchable>
			</View>
			{end === "to" && (
				<View style={styles.age}>
					<RateAge units={[pair.from, pair.to]} testID="converter-age" style={styles.ageText} />
					<PairChange />
				</View>
			)}
		</View>
	);
};

const useStyles = makeStyles(({ colors }) => ({
	row: { flexDirection: "row", alignItems: "center", gap: 8 },
	stacked: { flexDirection: "column-reverse", alignItems: "flex-end", gap: 0 },
	figureSide: { flex: 1 },
	wide: { alignSelf: "stretch" },
	figure: { flexDirection: "row", alignItems: "center" },
	pill: {
		minHeight: 38,
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		paddingHorizontal: 10,
		borderRadius: RADII.round,
		backgroundColor: colors.well,
	},
	age: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 8,
		marginTop: -3,
		pointerEvents: "none",
	},
	ageText: { flex: 1 },
}));
