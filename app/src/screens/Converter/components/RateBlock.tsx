import { exchangeRateOf, formatRate, legsOf, type Pair, pairChange, rateOf, reversed } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppSelector } from "@/store/hooks";
import { useBook } from "@/store/prices/useBook";
import { useTheme } from "@/theme/theme";
import { TEXT_SIZES, textWidth } from "@/theme/type";
import { AppText } from "@/ui/text/AppText";
import { ChangePill } from "@/ui/text/ChangePill";
import { selectSide } from "../modules/selectors";
import { ExchangeLine } from "./ExchangeLine";

/** The rate in both directions, its change and its age. */
export const RateBlock = (): ReactElement => {
	const { t, language } = useI18n();
	const { innerWidth, fontScale } = useTheme();
	const side = useAppSelector(selectSide);
	const pair = useAppSelector(({ converter }) => converter.pair);
	const book = useBook([pair.from, pair.to]);

	const write = (direction: Pair): string =>
		`1 ${direction.from} = ${formatRate(rateOf(book, direction, side), language)} ${direction.to}`;
	const [there, back] = [write(pair), write(reversed(pair))];
	// Where both directions don't fit one line, each takes its own, and the longer sets the size.
	const oneLine = textWidth(`${there} · ${back}`, TEXT_SIZES.caption * fontScale) <= innerWidth;
	const share = oneLine
		? 1
		: textWidth(`${there} · ${back}`, 1) / Math.max(textWidth(`${there} ·`, 1), textWidth(back, 1));

	const unpriced = [...new Set([pair.from, pair.to].flatMap(legsOf))].filter((code) => !book[code]);
	const exchangeRate = exchangeRateOf(book, pair);
	const differs = exchangeRate && rateOf(book, pair, side)?.compare(exchangeRate) !== 0;

	return (
		<View style={styles.block}>
			<AppText size="small" bold fit={innerWidth * share} testID="converter-rate">
				{`${there} ·${oneLine ? " " : "\n"}${back}`}
			</AppText>
			{differs && <ExchangeLine />}
			{unpriced.length > 0 ? (
				<AppText size="caption" tone="warning" testID="converter-age">
					{t("converter.noPrice", { codes: unpriced.join(", ") })}
				</AppText>
			) : (
				<View style={styles.age}>
					<QuoteAge always codes={[pair.from, pair.to]} testID="converter-age" style={styles.ageText} />
					<ChangePill percent={pairChange(book, pair)} />
				</View>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	block: { gap: 3 },
	age: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between", columnGap: 8 },
	ageText: { flexShrink: 1 },
});
