import { fairRangeOf, type Jewelry, type Karat, workmanshipCost } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { Card } from "@/ui/layout/Card";
import { FigureRow } from "@/ui/text/FigureRow";
import { workmanshipFrom } from "../modules/items";
import { useGoldField, useGoldForm } from "../modules/useGoldForm";
import { GoldOffer } from "./GoldOffer";
import { WorkmanshipFields } from "./WorkmanshipFields";

interface Props {
	karat: Karat;
	item: Jewelry | null;
}

/** What the jeweller adds for workmanship, and their offer against it all. */
export const JewelryDeal = ({ karat, item }: Props): ReactElement => {
	const { t, money } = useI18n();
	const { change, book, side } = useGoldForm();
	const typed = {
		workmanship: useGoldField("workmanship"),
		workmanshipUnit: useGoldField("workmanshipUnit"),
		milyemMeaning: useGoldField("milyemMeaning"),
	};
	const isBuying = side === "sell";
	const { workmanship, problem } = isBuying ? workmanshipFrom(typed, karat) : {};
	const range = item && !problem ? fairRangeOf(book, [{ lot: item, workmanship }], side) : null;

	return (
		<>
			{isBuying && (
				<Card>
					<WorkmanshipFields typed={typed} karat={karat} onChange={change} testID="gold-workmanship" />
					{item && workmanship && range && (
						<>
							<FigureRow
								label={t("gold.workmanshipLine")}
								value={money(workmanshipCost(book, item, workmanship), "TRY")}
								testID="gold-workmanship-cost"
							/>
							<FigureRow
								label={t("gold.withWorkmanship")}
								value={money(range.value, "TRY")}
								size="title"
								testID="gold-with-workmanship"
							/>
						</>
					)}
				</Card>
			)}
			<GoldOffer
				field="jewelryOffer"
				range={range}
				isIncomplete={!item || problem !== undefined}
				names={{
					value: t(workmanship ? "gold.valueWithWorkmanship" : "gold.value"),
					quoted: t("gold.karatQuote", { karat }),
				}}
				bought={isBuying ? item : null}
			/>
		</>
	);
};
