import {
	goldValue,
	grossGrams,
	HALLMARKS,
	type Karat,
	readField,
	WORKMANSHIP_UNITS,
	workmanshipCost,
} from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { Segments } from "@/ui/buttons/Segments";
import { AmountField } from "@/ui/forms/AmountField";
import { Card } from "@/ui/layout/Card";
import { FigureRow } from "@/ui/text/FigureRow";
import type { Jewelry } from "../modules/items";
import { useGoldField, useGoldForm } from "../modules/useGoldForm";
import { GoldOffer } from "./GoldOffer";

interface Props {
	karat: Karat;
	item: Jewelry | null;
}

/** What the jeweller adds for workmanship, and their offer against it all. */
export const JewelryDeal = ({ karat, item }: Props): ReactElement => {
	const { t, money } = useI18n();
	const { change, book, side } = useGoldForm();
	const typed = useGoldField("workmanship");
	const workmanshipUnit = useGoldField("workmanshipUnit");
	const value = item && goldValue(book, item, side);

	const rate = side === "sell" ? readField(typed, "any").value : undefined;
	// Jewellers also quote milyem with the hallmark included, and that would count the gold twice.
	const includesHallmark = workmanshipUnit === "milyem" && Number(rate) >= HALLMARKS[karat];
	const workmanship =
		item && rate && !includesHallmark ? workmanshipCost(book, item.grams, rate, workmanshipUnit) : null;
	const withWorkmanship = value && workmanship && value.plus(workmanship);

	return (
		<>
			{side === "sell" && (
				<Card>
					<AmountField
						rule="any"
						label={t("gold.workmanship")}
						unit={workmanshipUnit === "lira" ? "TRY/g" : "milyem"}
						amount={typed}
						onChange={(next) => change({ workmanship: next })}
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
						<FigureRow
							label={t("gold.workmanshipLine")}
							value={money(workmanship, "TRY")}
							testID="gold-workmanship-cost"
						/>
					)}
					{withWorkmanship && (
						<FigureRow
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
