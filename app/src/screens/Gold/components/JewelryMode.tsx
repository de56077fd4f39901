import {
	fineGrams,
	goldValue,
	grossGrams,
	HALLMARKS,
	KARAT_QUOTES,
	liraPrice,
	readField,
	WORKMANSHIP_UNITS,
	workmanshipCost,
} from "@lira/core";
import type { ReactElement } from "react";
import { AmountField } from "../../../components/AmountField";
import { Card } from "../../../components/Card";
import { Line } from "../../../components/Line";
import { QuoteAge } from "../../../components/QuoteAge";
import { Segments } from "../../../components/Segments";
import { useWords } from "../../../modules/words";
import { jewelryFrom } from "../modules/items";
import { gramsText } from "../modules/itemWords";
import { useGoldForm } from "../modules/useGoldForm";
import { AddToList } from "./AddToList";
import { ForeignWorth } from "./ForeignWorth";
import { GoldOffer } from "./GoldOffer";
import { ItemResult } from "./ItemResult";
import { JewelryFields } from "./JewelryFields";

export const JewelryMode = (): ReactElement => {
	const words = useWords();
	const { t, money } = words;
	const { form, change, book, side } = useGoldForm();
	const { karat, workmanshipUnit } = form;
	const item = jewelryFrom(karat, form.grams);
	const value = item && goldValue(book, item, side);
	const karatQuote = KARAT_QUOTES[karat];

	const rate = side === "sell" ? readField(form.workmanship, "any").value : undefined;
	// Jewellers also quote milyem with the hallmark included, and that would count the gold twice.
	const includesHallmark = workmanshipUnit === "milyem" && Number(rate) >= HALLMARKS[karat];
	const workmanship =
		item && rate && !includesHallmark ? workmanshipCost(book, item.grams, rate, workmanshipUnit) : null;
	const withWorkmanship = value && workmanship && value.plus(workmanship);

	return (
		<>
			<Card>
				<ItemResult label={t(`gold.worth.${side}`)} item={item} code="GRA" />
				<JewelryFields karat={karat} grams={form.grams} onChange={change} scope="gold" />
				<Line label={t("gold.fine")} value={gramsText(item && fineGrams(item), words)} testID="gold-fine" />
				{karatQuote && (
					<>
						<Line
							label={t("gold.marketQuote", { karat })}
							value={money(item && (liraPrice(book, karatQuote, side)?.times(item.grams) ?? null), "TRY")}
							testID="gold-market-quote"
						/>
						<QuoteAge codes={[karatQuote]} />
					</>
				)}
				<ForeignWorth lira={value} side={side} />
				<AddToList item={item} />
			</Card>
			{side === "sell" && (
				<Card>
					<AmountField
						rule="any"
						label={t("gold.workmanship")}
						unit={workmanshipUnit === "lira" ? "TRY/g" : "milyem"}
						amount={form.workmanship}
						onChange={(typed) => change({ workmanship: typed })}
						problem={
							includesHallmark
								? t("gold.milyemIsTotal", { hallmark: HALLMARKS[karat], example: HALLMARKS[karat] + 20 })
								: undefined
						}
						testID="gold-workmanship"
					/>
					<Segments
						label={t("gold.workmanshipUnit")}
						values={WORKMANSHIP_UNITS}
						value={workmanshipUnit}
						titleOf={(unit) => t(`gold.units.${unit}`)}
						onChange={(unit) => change({ workmanshipUnit: unit })}
						testID="gold-workmanship-unit"
					/>
					{workmanship && (
						<Line label={t("gold.workmanshipLine")} value={money(workmanship, "TRY")} testID="gold-workmanship-cost" />
					)}
					{withWorkmanship && (
						<Line
							label={t("gold.withWorkmanship")}
							value={money(withWorkmanship, "TRY")}
							size="title"
							testID="gold-with-workmanship"
						/>
					)}
				</Card>
			)}
			<GoldOffer
				field="jewelryOffer"
				value={withWorkmanship ?? value}
				valueLabel={withWorkmanship ? t("gold.withWorkmanship") : undefined}
				grams={item && grossGrams(item)}
			/>
		</>
	);
};
