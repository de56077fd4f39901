import { formatRate, type Holding, positionOf, writeDecimal } from "@lira/core";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { useBook } from "@/store/prices/useBook";
import { useTheme } from "@/theme/theme";
import { AppText } from "@/ui/text/AppText";
import { FigureText } from "@/ui/text/FigureText";
import { trendTone } from "@/ui/text/trend";
import { profitText } from "../modules/profitText";
import { quantityUnit } from "../modules/quantityUnit";

interface Props {
	code: string;
	lots: readonly Holding[];
	/** Further lines. */
	children: ReactNode;
}

/** The quantity, the cost and the value of one lot, or of several together. */
export const PositionFigures = ({ code, lots, children }: Props): ReactElement => {
	const i18n = useI18n();
	const { t, name, money, language } = i18n;
	const room = useTheme().innerWidth - 36;
	const position = positionOf(useBook([code]), lots);
	const { value, quantity, profit, averageCost } = position;

	return (
		<View style={styles.words}>
			<View style={styles.pair}>
				<AppText bold>{name(code)}</AppText>
				<AppText bold fit={room}>
					{money(value, "TRY")}
				</AppText>
			</View>
			<View style={styles.pair}>
				<AppText
					size="small"
					fit={room}
				>{`${writeDecimal(quantity.toString(), language)} ${quantityUnit(code, i18n)}`}</AppText>
				{profit && (
					<FigureText size="caption" bold tone={trendTone(profit.sign)} room={room}>
						{profitText(position, language)}
					</FigureText>
				)}
			</View>
			{averageCost && (
				<FigureText size="caption" tone="secondary" room={room}>
					{t(lots.length > 1 ? "assets.averageCost" : "assets.costEach", { cost: formatRate(averageCost, language) })}
				</FigureText>
			)}
			<QuoteAge codes={[code]} />
			{children}
		</View>
	);
};

const styles = StyleSheet.create({
	words: { flex: 1, gap: 2 },
	pair: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between", columnGap: 8 },
});
