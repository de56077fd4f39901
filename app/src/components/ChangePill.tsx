import { type Exact, formatChange, shownSign } from "@lira/core";
import type { ReactElement } from "react";
import { useWords } from "../modules/words";
import { RADII } from "../theme/metrics";
import { useLook } from "../theme/theme";
import { Label } from "./Label";
import { trendTint, trendTone } from "./trend";

interface Props {
	percent: Exact | null;
	testID?: string;
}

export const ChangePill = ({ percent, testID }: Props): ReactElement => {
	const { colors, innerWidth } = useLook();
	const sign = shownSign(percent);
	const pill = {
		backgroundColor: colors[trendTint(sign)],
		borderRadius: RADII.pill,
		paddingHorizontal: 6,
		paddingVertical: 1,
		overflow: "hidden",
	} as const;
	return (
		<Label size="caption" bold tone={trendTone(sign)} fit={innerWidth - 12} testID={testID} style={pill}>
			{formatChange(percent, useWords().language)}
		</Label>
	);
};
