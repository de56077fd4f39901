import { formatChange, shownSign } from "@lira/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { useBook } from "@/store/prices/useBook";
import { RADII } from "@/theme/metrics";
import { makeStyles, surface } from "@/theme/theme";
import { CHROME_SCALE, FIGURE_SCALE } from "@/theme/type";
import { Touchable } from "@/ui/buttons/Touchable";
import { AppText } from "@/ui/text/AppText";
import { trendTone } from "@/ui/text/trend";
import { useRowFacts } from "../modules/useRowFacts";
import { DaySparkline } from "./DaySparkline";

const PADDING = 8;

interface Props {
	code: string;
	width: number;
	onOpen: (code: string) => void;
}

export const SummaryCard = ({ code, width, onOpen }: Props): ReactElement => {
	const styles = useStyles();
	const { unit, language } = useI18n();
	const { sell, change, age, frozen, sentence } = useRowFacts(code);
	const quote = useBook([code])[code];
	const tone = trendTone(shownSign(change));
	const room = width - 2 * (PADDING + 1);
	const small = { size: "caption", maxScale: CHROME_SCALE } as const;

	return (
		<Touchable
			aria-label={sentence}
			testID={`summary-${code}`}
			onPress={() => onOpen(code)}
			style={[styles.card, { width }]}
		>
			<View style={styles.line}>
				<AppText {...small} bold tone="secondary" style={styles.name}>
					{unit(code)}
				</AppText>
				{quote && <DaySparkline quote={quote} tone={tone} />}
			</View>
			<View style={[styles.line, styles.figures]}>
				<AppText bold maxScale={FIGURE_SCALE} fit={room}>
					{sell}
				</AppText>
				<AppText {...small} bold tone={tone} fit={room}>
					{formatChange(change, language)}
				</AppText>
			</View>
			{age !== "" && (
				<AppText {...small} tone={frozen ? "warning" : "secondary"}>
					{age}
				</AppText>
			)}
		</Touchable>
	);
};

const useStyles = makeStyles((theme) => ({
	card: {
		...surface(theme, RADII.row),
		paddingHorizontal: PADDING,
		paddingVertical: 4,
		backgroundColor: theme.colors.raised,
	},
	line: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", columnGap: 4 },
	figures: { flexWrap: "wrap" },
	name: { flexShrink: 1 },
}));
