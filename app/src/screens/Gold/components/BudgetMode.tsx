import { budgetGrams, Exact, formatAmount, formatRate, readField, writeDecimal } from "@lira/core";
import { type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";
import { AmountField } from "../../../components/AmountField";
import { Card } from "../../../components/Card";
import { Headline } from "../../../components/Headline";
import { Note } from "../../../components/Note";
import { Phrase } from "../../../components/Phrase";
import { QuoteAge } from "../../../components/QuoteAge";
import { useWords } from "../../../modules/words";
import { useGoldField, useGoldForm } from "../modules/useGoldForm";
import { ForeignWorth } from "./ForeignWorth";
import { Purchases } from "./Purchases";

export const BudgetMode = (): ReactElement => {
	const { t, name, language } = useWords();
	const { change, book } = useGoldForm();
	const typed = useGoldField("budget");
	const budget = readField(typed, "positive").value;
	// The lesser figures follow the headline, so that they don't hold a key up.
	const settled = useDeferredValue(budget);
	const grams = budget ? budgetGrams(book, Exact.of(budget)) : null;
	const working = settled
		? `${writeDecimal(settled, language)} ÷ ${formatRate(book.GRA?.sell ?? null, language)}`
		: " ";

	return (
		<>
			<Card>
				<View>
					<Headline
						label={t("gold.buys")}
						figure={formatAmount(grams, "GRA", language, "down")}
						unit="g"
						testID="gold-result"
					/>
					<Phrase size="caption" tone={book.GRA ? "secondary" : "warning"} testID="gold-working">
						{book.GRA ? working : t("gold.noQuote", { names: name("GRA") })}
					</Phrase>
					<QuoteAge codes={["GRA"]} />
				</View>
				<AmountField
					required
					label={t("gold.budget")}
					unit="TRY"
					amount={typed}
					onChange={(next) => change({ budget: next })}
					testID="gold-budget"
				/>
				<Note>{t("gold.budgetSide")}</Note>
				<ForeignWorth lira={settled ? Exact.of(settled) : null} side="sell" />
			</Card>
			<Purchases budget={settled} />
		</>
	);
};
