import { Exact, impliedWorkmanship, type Jewelry, writeDecimal } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { FigureRow } from "@/ui/text/FigureRow";
import { useGoldForm } from "../modules/useGoldForm";

interface Props {
	item: Jewelry;
	asked: Exact;
}

export const ImpliedWorkmanship = ({ item, asked }: Props): ReactElement | null => {
	const { t, money, language } = useI18n();
	const implied = impliedWorkmanship(useGoldForm().book, item, asked);
	if (!implied) return null;
	const [onTop, whole] = [implied.milyem, implied.wholeMilyem].map((milyem) => writeDecimal(milyem.round(1), language));

	return (
		<>
			<FigureRow
				label={t("gold.implied")}
				value={`${money(implied.perGram.round(2), "TRY")}/g`}
				testID="offer-workmanship"
			/>
			<FigureRow
				label={t("gold.units.milyem")}
				value={t("gold.impliedMilyem", { onTop, whole })}
				testID="offer-milyem"
			/>
		</>
	);
};
