import { type DealSide, formatPercent, type OfferVerdict } from "@lira/core";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { RADII } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { AppText } from "@/ui/text/AppText";
import { FigureRow } from "@/ui/text/FigureRow";
import { trendTint, trendTone } from "@/ui/text/trend";

const SIGNS = { better: 1, same: 0, worse: -1 };

interface Props {
	verdict: OfferVerdict;
	side: DealSide;
	/** More lines. */
	children?: ReactNode;
}

/** How an offer stands against the market, worded for whether the user gets the figure or pays it. */
export const OfferVerdictCard = ({ verdict: { outcome, gap, gapPercent }, side, children }: Props): ReactElement => {
	const { t, money, language } = useI18n();
	const { colors } = useTheme();
	if (outcome === "unlikely")
		return (
			<AppText size="small" bold tone="warning" aria-live="polite" testID="offer-verdict">
				{t("offer.unlikely")}
			</AppText>
		);

	const sign = SIGNS[outcome];
	const box = { padding: 12, borderRadius: RADII.row, backgroundColor: colors[trendTint(sign)] };
	return (
		<>
			<View style={box}>
				<AppText bold tone={trendTone(sign)} aria-live="polite" testID="offer-verdict">
					{t(`offer.${side}.${outcome}`)}
				</AppText>
			</View>
			<FigureRow
				label={t("offer.gap")}
				value={money(gap, "TRY")}
				tone={trendTone(sign)}
				size="title"
				testID="offer-gap"
			/>
			<FigureRow label={t("offer.gapPercent")} value={formatPercent(gapPercent, language)} testID="offer-gap-percent" />
			{children}
		</>
	);
};
