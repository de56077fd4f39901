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
import { useGoldForm } from "../modules/useGoldForm";
import { ForeignWorth } from "./ForeignWorth";
import { Purchases } from "./Purchases";

export const BudgetMode = (): ReactElement => {
	const { t, name, language } = useWords();
	const { form, change, book } = useGoldForm();
	const budget = readField(form.budget, "positive").value;
	const grams = budget ? budgetGrams(book, Exact.of(budget)) : null;
	const working = budget ? `${writeDecimal(budget, language)} ÷ ${formatRate(book.GRA?.sell ?? null, language)}` : " ";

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
					amount={form.budget}
					onChange={(typed) => change({ budget: typed })}
					testID="gold-budget"
				/>
				<Note>{t("gold.budgetSide")}</Note>
				<ForeignWorth lira={budget ? Exact.of(budget) : null} side="sell" />
			</Card>
			{/* The ten coins follow the headline, so that they don't hold a key up. */}
			<Purchases budget={useDeferredValue(budget)} />
		</>
	);
};
