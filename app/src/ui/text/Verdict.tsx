import type { ReactElement } from "react";
import { View } from "react-native";
import { RADII } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { AppText } from "./AppText";
import { trendTint, trendTone } from "./trend";

interface Props {
	text: string;
	/** Whether it is good or bad for the user. Null if the offer couldn't be judged. */
	sign: number | null;
}

export const Verdict = ({ text, sign }: Props): ReactElement => {
	const backgroundColor = useTheme().colors[sign === null ? "warningFill" : trendTint(sign)];
	return (
		<View style={{ padding: 12, borderRadius: RADII.row, backgroundColor }}>
			<AppText bold tone={sign === null ? "warning" : trendTone(sign)} aria-live="polite" testID="offer-verdict">
				{text}
			</AppText>
		</View>
	);
};
