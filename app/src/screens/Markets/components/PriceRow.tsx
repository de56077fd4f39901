import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { StarButton } from "@/components/prices/StarButton";
import { useI18n } from "@/modules/i18n/useI18n";
import { TARGET } from "@/theme/metrics";
import { listRow, makeStyles, useTheme } from "@/theme/theme";
import { useReducedMotion } from "@/theme/useReducedMotion";
import { Touchable } from "@/ui/buttons/Touchable";
import { Mark } from "@/ui/marks/Mark";
import { AppText } from "@/ui/text/AppText";
import { ChangePill } from "@/ui/text/ChangePill";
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
	const theme = useTheme();
	const { t } = useI18n();
	const { name, buy, sell, change, detail, age, frozen, level, sentence } = useRowFacts(code);
	const move = usePriceMove(code, level);
	const still = useReducedMotion();
	const { cramped } = theme;

	const figure = (side: "buy" | "sell", text: string): ReactElement => (
		<AppText
			bold={side === "sell"}
			align="right"
			fit={cramped ? rowContentWidth(theme) : priceColumnWidth(theme) - 2}
			style={cramped ? undefined : styles.column}
		>
			{text}
		</AppText>
	);

	return (
		<View style={styles.card} testID={`row-${code}`}>
			{move && !still && <PriceFlash key={level} rose={move === "rose"} />}
			<Touchable aria-label={sentence} onPress={() => onOpen(code)} style={styles.body}>
				<Mark code={code} size={MARK_SIZE} />
				<View style={styles.content}>
					<View style={styles.line}>
						<AppText bold style={styles.name}>
							{name}
						</AppText>
						{!cramped && figure("buy", buy)}
						{!cramped && figure("sell", sell)}
					</View>
					{cramped &&
						(["buy", "sell"] as const).map((side) => (
							<View key={side} style={styles.wrapping}>
								<AppText size="caption" tone="secondary">
									{t(`side.${side}`)}
								</AppText>
								{figure(side, side === "buy" ? buy : sell)}
							</View>
						))}
					<View style={styles.wrapping}>
						<AppText size="caption" tone="secondary" style={styles.detail}>
							{detail}
						</AppText>
						<ChangePill percent={change} />
					</View>
					{age !== "" && (
						<AppText size="caption" tone={frozen ? "warning" : "secondary"}>
							{age}
						</AppText>
					)}
				</View>
			</Touchable>
			<StarButton code={code} testID={`star-${code}`} />
		</View>
	);
});

const useStyles = makeStyles((theme) => ({
	card: listRow(theme),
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
