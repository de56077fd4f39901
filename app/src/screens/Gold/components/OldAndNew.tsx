import { Exact, goldValue, newDatedOf, OLD_DATED } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { FigureRow } from "@/ui/text/FigureRow";
import { useGoldForm } from "../modules/useGoldForm";

interface Props {
	coin: string;
	count: string | undefined;
}

/** The same coins new-dated and old-dated, each at its own quote. */
export const OldAndNew = ({ coin, count }: Props): ReactElement | null => {
	const { t, money } = useI18n();
	const { book, side } = useGoldForm();
	const newDated = newDatedOf(coin);
	const oldDated = OLD_DATED[newDated];
	if (!oldDated) return null;
	const worthOf = (code: string): Exact | null => (count ? goldValue(book, { kind: "coin", code, count }, side) : null);
	const [asNew, asOld] = [worthOf(newDated), worthOf(oldDated)];

	return (
		<>
			<FigureRow label={t("gold.datings.new")} value={money(asNew, "TRY")} testID="gold-as-new" />
			<FigureRow
				label={t("gold.datings.old")}
				value={book[oldDated] ? money(asOld, "TRY") : t("markets.noQuote")}
				testID="gold-as-old"
			/>
			{asNew && asOld && (
				<FigureRow label={t("offer.gap")} value={money(asOld.minus(asNew), "TRY")} testID="gold-old-gap" />
			)}
		</>
	);
};
