import { SIDES } from "@lira/core";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { StarButton } from "@/components/prices/StarButton";
import { codeLabel, useI18n } from "@/modules/i18n/useI18n";
import { TARGET } from "@/theme/metrics";
import { listRow, makeStyles, useTheme } from "@/theme/theme";
import { TEXT_SIZES, textWidth } from "@/theme/type";
import { useReducedMotion } from "@/theme/useReducedMotion";
import { Touchable } from "@/ui/buttons/Touchable";
import { Mark } from "@/ui/marks/Mark";
import { AppText } from "@/ui/text/AppText";
import { ChangePill } from "@/ui/text/ChangePill";
import {
	COLUMN_GAP,
	MARK_SIZE,
	priceColumnWidth,
	ROW_PADDING,
	rowContentWidth,
	stacksPrices,
	STAR_ROOM,
} from "../modules/rowLayout";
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
	const columnRoom = priceColumnWidth(theme) - COLUMN_GAP;
	const stacked = stacksPrices(theme) || textWidth(sell, TEXT_SIZES.caption) > columnRoom;

	const figure = (side: "buy" | "sell", text: string): ReactElement => (
		<AppText
			bold={side === "sell"}
			align="right"
			fit={stacked ? rowContentWidth(theme) : columnRoom}
			style={stacked ? undefined : styles.column}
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
					<View style={styles.head}>
						<AppText size="small" bold style={styles.name}>
							{name}
							{detail !== "" && <AppText size="caption" tone="secondary">{`  ${detail}`}</AppText>}
						</AppText>
						<ChangePill percent={change} />
					</View>
					{stacked ? (
						SIDES.map((side) => (
							<View key={side} style={styles.wrapping}>
								<AppText size="caption" tone="secondary">
									{t(`side.${side}`)}
								</AppText>
								{figure(side, side === "buy" ? buy : sell)}
							</View>
						))
					) : (
						<View style={styles.line}>
							<AppText size="caption" tone="secondary" maxScale={1} style={styles.code}>
								{codeLabel(code)}
							</AppText>
							{figure("buy", buy)}
							{figure("sell", sell)}
						</View>
					)}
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
	card: { ...listRow(theme), minHeight: 56, marginTop: 1, marginBottom: 2 },
	body: {
		flex: 1,
		minHeight: TARGET + 6,
		marginRight: STAR_ROOM - TARGET,
		flexDirection: "row",
		alignItems: "center",
		gap: COLUMN_GAP,
		paddingLeft: ROW_PADDING,
		paddingVertical: 5,
	},
	content: { flex: 1, gap: 1 },
	line: { flexDirection: "row", alignItems: "center" },
	wrapping: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: COLUMN_GAP,
	},
	head: { flexDirection: stacksPrices(theme) ? "column" : "row", alignItems: "flex-start", columnGap: 4 },
	name: stacksPrices(theme) ? {} : { flex: 1 },
	code: { flex: 1 },
	column: { width: priceColumnWidth(theme) },
}));
