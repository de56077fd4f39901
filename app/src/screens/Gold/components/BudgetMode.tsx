import { Exact, formatRate, readField, writeDecimal } from "@lira/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { AmountField } from "@/ui/forms/AmountField";
import { Card } from "@/ui/layout/Card";
import { FigureText } from "@/ui/text/FigureText";
import { Note } from "@/ui/text/Note";
import { selectBudgetFigure } from "../modules/selectors";
import { useDeferredField, useGoldForm } from "../modules/useGoldForm";
import { ForeignWorth } from "./ForeignWorth";
import { GoldResult } from "./GoldResult";
import { Purchases } from "./Purchases";
import { Typed } from "./Typed";

export const BudgetMode = (): ReactElement => {
	const { t, name, language } = useI18n();
	const { change, book } = useGoldForm();
	const budget = readField(useDeferredField("budget"), "positive").value;
	const working = budget ? `${writeDecimal(budget, language)} ÷ ${formatRate(book.GRA?.sell ?? null, language)}` : " ";

	return (
		<>
			<Card>
				<View>
					<GoldResult label={t("gold.buys")} select={selectBudgetFigure} unit="g" />
					<FigureText size="caption" tone={book.GRA ? "secondary" : "warning"} testID="gold-working">
						{book.GRA ? working : t("gold.noQuote", { names: name("GRA") })}
					</FigureText>
					<QuoteAge codes={["GRA"]} />
				</View>
				<Typed field="budget">
					{(typed) => (
						<AmountField
							required
							label={t("gold.budget")}
							unit="₺"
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
