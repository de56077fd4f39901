import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { ChangePill } from "../../../components/ChangePill";
import { Label } from "../../../components/Label";
import { Mark } from "../../../components/marks/Mark";
import { Tap } from "../../../components/Tap";
import { useLaterParts } from "../../../modules/later";
import { useWords } from "../../../modules/words";
import { TARGET } from "../../../theme/metrics";
import { listRow, themed, useLook } from "../../../theme/theme";
import { useReducedMotion } from "../../../theme/useReducedMotion";
import { COLUMN_GAP, MARK_SIZE, priceColumnWidth, ROW_PADDING, rowContentWidth } from "../modules/rowLayout";
import { usePriceMove } from "../modules/usePriceMove";
import { useRowFacts } from "../modules/useRowFacts";
import { PriceFlash } from "./PriceFlash";

interface Props {
	code: string;
	onOpen: (code: string) => void;
}

export const PriceRow = memo(function PriceRow({ code, onOpen }: Props): ReactElement {
	const styles = useStyles();
	const theme = useLook();
	const { t } = useWords();
	const { name, buy, sell, change, detail, age, frozen, level, sentence } = useRowFacts(code);
	const move = usePriceMove(code, level);
	const still = useReducedMotion();
	const later = useLaterParts();
	const { cramped } = theme;

	const figure = (side: "buy" | "sell", text: string): ReactElement => (
		<Label
			bold={side === "sell"}
			align="right"
			fit={cramped ? rowContentWidth(theme) : priceColumnWidth(theme) - 2}
			style={cramped ? undefined : styles.column}
		>
			{text}
		</Label>
	);

	return (
		<View style={[styles.card, !later && styles.starless]} testID={`row-${code}`}>
			{move && !still && <PriceFlash key={level} rose={move === "rose"} />}
			<Tap aria-label={sentence} onPress={() => onOpen(code)} style={styles.body}>
				<Mark code={code} size={MARK_SIZE} />
				<View style={styles.content}>
					<View style={styles.line}>
						<Label bold style={styles.name}>
							{name}
						</Label>
						{!cramped && figure("buy", buy)}
						{!cramped && figure("sell", sell)}
					</View>
					{cramped &&
						(["buy", "sell"] as const).map((side) => (
							<View key={side} style={styles.wrapping}>
								<Label size="caption" tone="secondary">
									{t(`side.${side}`)}
								</Label>
								{figure(side, side === "buy" ? buy : sell)}
							</View>
						))}
					<View style={styles.wrapping}>
						<Label size="caption" tone="secondary" style={styles.detail}>
							{detail}
						</Label>
						<ChangePill percent={change} />
					</View>
					{age !== "" && (
						<Label size="caption" tone={frozen ? "warning" : "secondary"}>
							{age}
						</Label>
					)}
				</View>
			</Tap>
			{later && <later.StarButton code={code} testID={`star-${code}`} />}
		</View>
	);
});

const useStyles = themed((theme) => ({
	card: listRow(theme),
	starless: { paddingRight: TARGET },
	body: {
		flex: 1,
		minHeight: TARGET + 8,
		flexDirection: "row",
		alignItems: "center",
		gap: COLUMN_GAP,
		paddingLeft: ROW_PADDING,
		paddingVertical: 8,
	},
	content: { flex: 1, gap: 2 },
	line: { flexDirection: "row", alignItems: "center", gap: 4 },
	wrapping: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: COLUMN_GAP,
	},
	name: { flex: 1 },
	detail: { flexShrink: 1 },
	column: { width: priceColumnWidth(theme) },
}));
