import { Exact, formatRate, readField, writeDecimal } from "@lira/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AmountField } from "../../../components/AmountField";
import { Card } from "../../../components/Card";
import { Note } from "../../../components/Note";
import { Phrase } from "../../../components/Phrase";
import { QuoteAge } from "../../../components/QuoteAge";
import { useWords } from "../../../modules/words";
import { selectBudgetFigure } from "../modules/selectors";
import { useGoldForm, useTrailingField } from "../modules/useGoldForm";
import { ForeignWorth } from "./ForeignWorth";
import { LiveHeadline } from "./LiveHeadline";
import { Purchases } from "./Purchases";
import { Typed } from "./Typed";

export const BudgetMode = (): ReactElement => {
	const { t, name, language } = useWords();
	const { change, book } = useGoldForm();
	const budget = readField(useTrailingField("budget"), "positive").value;
	const working = budget ? `${writeDecimal(budget, language)} ÷ ${formatRate(book.GRA?.sell ?? null, language)}` : " ";

	return (
		<>
			<Card>
				<View>
					<LiveHeadline label={t("gold.buys")} select={selectBudgetFigure} unit="g" />
					<Phrase size="caption" tone={book.GRA ? "secondary" : "warning"} testID="gold-working">
						{book.GRA ? working : t("gold.noQuote", { names: name("GRA") })}
					</Phrase>
					<QuoteAge codes={["GRA"]} />
				</View>
				<Typed field="budget">
					{(typed) => (
						<AmountField
							required
							label={t("gold.budget")}
							unit="TRY"
							amount={typed}
							onChange={(next) => change({ budget: next })}
							testID="gold-budget"
						/>
					)}
				</Typed>
				<Note>{t("gold.budgetSide")}</Note>
				<ForeignWorth lira={budget ? Exact.of(budget) : null} side="sell" />
			</Card>
			<Purchases budget={budget} />
		</>
	);
};
