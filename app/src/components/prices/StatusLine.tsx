import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useContext, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAgeWarning } from "@/components/notices/useAgeWarning";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppSelector } from "@/store/hooks";
import { type Closure, selectIsSample, selectStatusOf, type Status } from "@/store/prices/selectors";
import type { Tone } from "@/theme/colors";
import { GUTTER, RADII } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { CHROME_SCALE } from "@/theme/type";
import { Touchable } from "@/ui/buttons/Touchable";
import { AppText } from "@/ui/text/AppText";
import { Icon } from "@/ui/text/Icon";
import { LastUpdate } from "./LastUpdate";
import { RetryButton } from "./RetryButton";
import { ShownCodes } from "./shownCodes";
import { StatusDetails } from "./StatusDetails";

const TONES: Record<Status | Closure, Tone> = {
	live: "rising",
	refreshing: "secondary",
	stale: "warning",
	noPrices: "warning",
	offline: "falling",
	closed: "secondary",
	partlyClosed: "secondary",
};
/** Its target is full size, and reaches this far under its neighbours. */
const OVERLAP = 9;

interface Props {
	/** Stands in place of the status, over figures that don't come from the live prices. */
	instead?: string;
	/** A button at its end. */
	children?: ReactNode;
}

/** One line for the status, the samples and the prices' age. A tap opens the cause, the date and Retry. */
export const StatusLine = ({ instead, children }: Props): ReactElement => {
	const { colors } = useTheme();
	const { t } = useI18n();
	const codes = useContext(ShownCodes);
	const status = useAppSelector((state) => selectStatusOf(state, codes));
	const sample = useAppSelector(selectIsSample);
	const liveWarning = useAgeWarning();
	const warning = instead ? null : liveWarning;
	const [isOpen, setOpen] = useState(false);
	const isFocused = useIsFocused();
	const id = (testID: string): string | undefined => (isFocused ? testID : undefined);
	const small = { size: "caption", maxScale: CHROME_SCALE } as const;
	const tone = instead ? "accent" : TONES[status];

	return (
		<View
			style={warning && { backgroundColor: colors[warning.urgent ? "fallingTint" : "warningFill"] }}
			testID={warning ? id("age-banner") : undefined}
		>
			<View style={styles.line}>
				<Touchable
					aria-expanded={isOpen}
					testID={id("status-details")}
					onPress={() => setOpen(!isOpen)}
					style={styles.words}
				>
					<View style={[styles.dot, { backgroundColor: colors[tone] }]} />
					<AppText {...small} bold tone={tone} testID={id("status")} style={styles.status}>
						{instead ?? t(`status.${status}`)}
						{sample && " · "}
						{sample && (
							<AppText {...small} bold tone="warning" testID={id("sample-badge")}>
								{t("status.sample")}
							</AppText>
						)}
					</AppText>
					{warning?.age && (
						<AppText aria-hidden {...small} tone="secondary">
							·
						</AppText>
					)}
					{warning?.age && (
						<AppText {...small} bold tone={warning.urgent ? "falling" : "warning"} testID={id("status-age")}>
							{warning.age}
						</AppText>
					)}
					{!instead && <LastUpdate {...small} tone="secondary" testID={id("last-update")} />}
					{(warning ?? sample) && <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={12} />}
				</Touchable>
				{children ?? (warning?.age === null && !isOpen && <RetryButton tone="warning" />)}
			</View>
			{isOpen && <StatusDetails warning={warning} sample={sample} />}
		</View>
	);
};

const styles = StyleSheet.create({
	line: {
		flexDirection: "row",
		alignItems: "center",
		marginVertical: -OVERLAP,
		paddingLeft: GUTTER + 4,
		paddingRight: GUTTER,
	},
	words: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		alignContent: "center",
		justifyContent: "flex-start",
		columnGap: 4,
		paddingVertical: OVERLAP,
	},
	status: { flexShrink: 1 },
	dot: { width: 8, height: 8, borderRadius: RADII.round },
});
