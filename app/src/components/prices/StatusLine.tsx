import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useContext } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppSelector } from "@/store/hooks";
import { type Closure, selectIsSample, selectStatusOf, type Status } from "@/store/prices/selectors";
import type { Tone } from "@/theme/colors";
import { GUTTER, RADII } from "@/theme/metrics";
import { makeStyles, useTheme } from "@/theme/theme";
import { CHROME_SCALE } from "@/theme/type";
import { AppText } from "@/ui/text/AppText";
import { LastUpdate } from "./LastUpdate";
import { ShownCodes } from "./shownCodes";

const TONES: Record<Status | Closure, Tone> = {
	live: "rising",
	refreshing: "secondary",
	stale: "warning",
	offline: "falling",
	closed: "secondary",
	partlyClosed: "secondary",
};

interface Props {
	/** A button at its end. */
	children?: ReactNode;
}

/** Whether the prices are live, when they were updated, and whether they are samples. */
export const StatusLine = ({ children }: Props): ReactElement => {
	const styles = useStyles();
	const { colors } = useTheme();
	const { t } = useI18n();
	const codes = useContext(ShownCodes);
	const status = useAppSelector((state) => selectStatusOf(state, codes));
	const sample = useAppSelector(selectIsSample);
	const isFocused = useIsFocused();
	const id = (testID: string): string | undefined => (isFocused ? testID : undefined);
	const small = { size: "caption", maxScale: CHROME_SCALE } as const;

	return (
		<View style={styles.line}>
			<View style={styles.words}>
				<View style={[styles.dot, { backgroundColor: colors[TONES[status]] }]} />
				<AppText {...small} bold tone={TONES[status]} testID={id("status")}>
					{t(`status.${status}`) + (sample ? ` · ${t("status.sample")}` : "")}
				</AppText>
				<LastUpdate {...small} tone="secondary" testID={id("last-update")} style={styles.time} />
				{sample && (
					<AppText {...small} size="caps" bold tone="warning" testID={id("sample-badge")} style={styles.badge}>
						{t("status.sampleBadge")}
					</AppText>
				)}
			</View>
			{children}
		</View>
	);
};

const useStyles = makeStyles(({ colors, cramped }) => ({
	line: { flexDirection: "row", alignItems: "center", paddingLeft: GUTTER + 4, paddingRight: GUTTER },
	words: {
		flex: 1,
		minHeight: 30,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		alignContent: "center",
		columnGap: 6,
		paddingVertical: 2,
	},
	dot: { width: 8, height: 8, borderRadius: RADII.round },
	// Where it is tight the badge always takes the next line, or the page would jump as the status changes length.
	time: { flexGrow: 1, minWidth: cramped ? "30%" : 0 },
	badge: {
		paddingHorizontal: 6,
		paddingVertical: 2,
		borderRadius: RADII.pill,
		overflow: "hidden",
		backgroundColor: colors.warningFill,
	},
}));
