import { coinPremium, formatChange, NO_FIGURE, type Purchase, writeDecimal } from "@lira/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { useBook } from "@/store/prices/useBook";
import { RADII } from "@/theme/metrics";
import { fillOrWrap, makeStyles, useTheme } from "@/theme/theme";
import { Card } from "@/ui/layout/Card";
import { Mark } from "@/ui/marks/Mark";
import { AppText } from "@/ui/text/AppText";
import { FigureRow } from "@/ui/text/FigureRow";
import { Note } from "@/ui/text/Note";
import { gramsText } from "../modules/itemText";

interface Props {
	code: string;
	purchase: Purchase | null;
	best: boolean;
}

/** What a budget buys of one coin. */
export const PurchaseCard = ({ code, purchase, best }: Props): ReactElement => {
	const styles = useStyles();
	const i18n = useI18n();
	const { t, name, money, language } = i18n;
	const book = useBook(["GRA", code]);
	const premium = formatChange(coinPremium(book, code, "sell")?.percent ?? null, language);
	return (
		<Card style={[styles.card, best && styles.best]} testID={`budget-${code}`}>
			<View style={styles.head}>
				<Mark code={code} />
				<View style={styles.name}>
					<AppText bold>{name(code)}</AppText>
					{best && (
						<AppText size="caption" bold tone="gold">
							{t("gold.least")}
						</AppText>
					)}
				</View>
				<AppText size="amount" bold fit={useTheme().innerWidth} testID={`budget-${code}-count`}>
					{purchase ? writeDecimal(purchase.count, language) : NO_FIGURE}
				</AppText>
			</View>
			{!purchase && <Note>{t("markets.noQuote")}</Note>}
			{purchase?.shortfall && (
				<FigureRow label={t("gold.missing")} value={money(purchase.shortfall, "TRY")} tone="warning" />
			)}
			{purchase && !purchase.shortfall && (
				<>
					<FigureRow label={t("gold.left")} value={money(purchase.change, "TRY")} />
					<FigureRow label={t("gold.fine")} value={gramsText(purchase.fineGrams, i18n)} />
					<FigureRow label={t("gold.premiumShort")} value={premium} />
				</>
			)}
			<QuoteAge withSource codes={[code]} />
		</Card>
	);
};

const useStyles = makeStyles((theme) => ({
	card: { borderRadius: RADII.row, marginVertical: 4, paddingVertical: 10, gap: 2 },
	best: { borderWidth: 1, borderColor: theme.colors.goldFill },
	head: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		columnGap: 10,
		marginBottom: 2,
	},
	name: fillOrWrap(theme, 80),
}));
