import { type Exact, formatChange, shownSign } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { RADII } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { AppText } from "./AppText";
import { trendTint, trendTone } from "./trend";

interface Props {
	percent: Exact | null;
	testID?: string;
}

export const ChangePill = ({ percent, testID }: Props): ReactElement => {
	const { colors, innerWidth } = useTheme();
	const sign = shownSign(percent);
	const pill = {
		backgroundColor: colors[trendTint(sign)],
		borderRadius: RADII.pill,
		paddingHorizontal: 6,
		paddingVertical: 1,
		overflow: "hidden",
	} as const;
	return (
		<AppText size="caption" bold tone={trendTone(sign)} fit={innerWidth - 12} testID={testID} style={pill}>
			{formatChange(percent, useI18n().language)}
		</AppText>
	);
};
