import { coinPremium, formatChange, NO_FIGURE, type Purchase, writeDecimal } from "@lira/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../../../components/Card";
import { Label } from "../../../components/Label";
import { Line } from "../../../components/Line";
import { Mark } from "../../../components/marks/Mark";
import { Note } from "../../../components/Note";
import { QuoteAge } from "../../../components/QuoteAge";
import { useWords } from "../../../modules/words";
import { useAppSelector } from "../../../store/hooks";
import { RADII } from "../../../theme/metrics";
import { fillOrWrap, themed, useLook } from "../../../theme/theme";
import { selectBook } from "../../Markets/modules/selectors";
import { gramsText } from "../modules/itemWords";

interface Props {
	code: string;
	purchase: Purchase | null;
	best: boolean;
}

/** What a budget buys of one coin. */
export const PurchaseCard = ({ code, purchase, best }: Props): ReactElement => {
	const styles = useStyles();
	const words = useWords();
	const { t, name, money, language } = words;
	const book = useAppSelector(selectBook);
	const premium = formatChange(coinPremium(book, code, "sell")?.percent ?? null, language);
	return (
		<Card style={[styles.card, best && styles.best]} testID={`budget-${code}`}>
			<View style={styles.head}>
				<Mark code={code} />
				<View style={styles.name}>
					<Label bold>{name(code)}</Label>
					{best && (
						<Label size="caption" bold tone="gold">
							{t("gold.least")}
						</Label>
					)}
				</View>
				<Label size="amount" bold fit={useLook().innerWidth} testID={`budget-${code}-count`}>
					{purchase ? writeDecimal(purchase.count, language) : NO_FIGURE}
				</Label>
			</View>
			{!purchase && <Note>{t("markets.noQuote")}</Note>}
			{purchase?.shortfall && (
				<Line label={t("gold.missing")} value={money(purchase.shortfall, "TRY")} tone="warning" />
			)}
			{purchase && !purchase.shortfall && (
				<>
					<Line label={t("gold.left")} value={money(purchase.change, "TRY")} />
					<Line label={t("gold.fine")} value={gramsText(purchase.fineGrams, words)} />
					<Line label={t("gold.premiumShort")} value={premium} />
				</>
			)}
			<QuoteAge withSource codes={[code]} />
		</Card>
	);
};

const useStyles = themed((theme) => ({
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
