import { formatPercent, type OfferVerdict, type Stance } from "@lira/core";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useWords } from "../modules/words";
import { RADII } from "../theme/metrics";
import { useLook } from "../theme/theme";
import { Label } from "./Label";
import { Line } from "./Line";
import { trendTint, trendTone } from "./trend";

const SIGNS = { better: 1, same: 0, worse: -1 };

interface Props {
	verdict: OfferVerdict;
	stance: Stance;
	unit: string;
	/** More lines. */
	children?: ReactNode;
}

/** How an offer stands against the market, worded for whether the user gets the figure or pays it. */
export const OfferVerdictCard = ({
	verdict: { outcome, gap, gapPercent },
	stance,
	unit,
	children,
}: Props): ReactElement => {
	const { t, money, language } = useWords();
	const { colors } = useLook();
	if (outcome === "unlikely")
		return (
			<Label size="small" bold tone="warning" aria-live="polite" testID="offer-verdict">
				{t("offer.unlikely")}
			</Label>
		);

	const sign = SIGNS[outcome];
	const box = { padding: 12, borderRadius: RADII.row, backgroundColor: colors[trendTint(sign)] };
	return (
		<>
			<View style={box}>
				<Label bold tone={trendTone(sign)} aria-live="polite" testID="offer-verdict">
					{t(`offer.${stance}.${outcome}`)}
				</Label>
			</View>
			<Line label={t("offer.gap")} value={money(gap, unit)} tone={trendTone(sign)} size="title" testID="offer-gap" />
			<Line label={t("offer.gapPercent")} value={formatPercent(gapPercent, language)} testID="offer-gap-percent" />
			{children}
		</>
	);
};
