import { dailyChange } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { Card } from "@/ui/layout/Card";
import { ChangePill } from "@/ui/text/ChangePill";
import { FigureText } from "@/ui/text/FigureText";
import { Note } from "@/ui/text/Note";
import { useGoldField, useGoldForm } from "../modules/useGoldForm";

export const GramPriceCard = (): ReactElement => {
	const { t, money } = useI18n();
	const { book, side: chosen } = useGoldForm();
	const side = useGoldField("mode") === "budget" ? "sell" : chosen;

	return (
		<Card style={styles.card}>
			<Note>{t(`gold.gramPrice.${side}`)}</Note>
			<View style={styles.row}>
				<FigureText size="title" bold tone="gold" testID="gold-price">
					{money(book.GRA?.[side] ?? null, "TRY")}
				</FigureText>
				<ChangePill percent={book.GRA ? dailyChange(book.GRA) : null} testID="gold-change" />
			</View>
			<QuoteAge always withSource codes={["GRA"]} testID="gold-age" />
		</Card>
	);
};

const styles = StyleSheet.create({
	card: { paddingVertical: 8, marginVertical: 3, gap: 0 },
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
});
