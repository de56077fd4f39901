import { type DealSide, formatPercent, type OfferVerdict } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { FigureRow } from "@/ui/text/FigureRow";
import { trendTone } from "@/ui/text/trend";
import { Verdict } from "@/ui/text/Verdict";

const SIGNS = { better: 1, same: 0, worse: -1 };

interface Props {
	verdict: OfferVerdict;
	side: DealSide;
}

/** How an offer stands against the market, worded for whether the user gets the figure or pays it. */
export const OfferVerdictCard = ({ verdict: { outcome, gap, gapPercent }, side }: Props): ReactElement => {
	const { t, money, language } = useI18n();
	if (outcome === "unlikely") return <Verdict sign={null} text={t("offer.unlikely")} />;
	const sign = SIGNS[outcome];

	return (
		<>
			<Verdict sign={sign} text={t(`offer.${side}.${outcome}`)} />
			<FigureRow
				label={t("offer.gap")}
				value={money(gap, "TRY")}
				tone={trendTone(sign)}
				size="title"
				testID="offer-gap"
			/>
			<FigureRow label={t("offer.gapPercent")} value={formatPercent(gapPercent, language)} testID="offer-gap-percent" />
		</>
	);
};
