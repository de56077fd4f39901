import type { ReactElement } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { type TabName, TABS } from "@/modules/navigation/params";
import { GUTTER, RADII } from "@/theme/metrics";
import { makeStyles, useTheme } from "@/theme/theme";
import { CHROME_SCALE, fittedSize, TEXT_SIZES } from "@/theme/type";
import { Touchable } from "@/ui/buttons/Touchable";
import { AppText } from "@/ui/text/AppText";
import { Icon, type IconName } from "@/ui/text/Icon";

const ICONS: Record<TabName, [active: IconName, inactive: IconName]> = {
	markets: ["stats-chart", "stats-chart-outline"],
	converter: ["swap-horizontal", "swap-horizontal-outline"],
	assets: ["wallet", "wallet-outline"],
	alarms: ["notifications", "notifications-outline"],
	more: ["grid", "grid-outline"],
};

interface Props {
	name: TabName;
	active: boolean;
	onPress: () => void;
}

export const FloatingTab = ({ name, active, onPress }: Props): ReactElement => {
	const styles = useStyles();
	const { t } = useI18n();
	const room = (useTheme().width - 2 * GUTTER) / TABS.length;
	// All labels take the size at which the longest fits.
	const size = Math.min(...TABS.map((tab) => fittedSize(t(`tabs.${tab}`), TEXT_SIZES.tab * CHROME_SCALE, room)));
	return (
		<Touchable role="tab" aria-selected={active} testID={`tab-${name}`} onPress={onPress} style={styles.tab}>
			<View style={active ? styles.raised : styles.flat}>
				<Icon name={ICONS[name][active ? 0 : 1]} tone={active ? "onFill" : "inactive"} />
			</View>
			<AppText size="tab" bold={active} tone={active ? "accent" : "inactive"} maxScale={size / TEXT_SIZES.tab}>
				{t(`tabs.${name}`)}
			</AppText>
			<View style={[styles.dot, active && styles.activeDot]} />
		</Touchable>
	);
};

const useStyles = makeStyles(({ colors }) => ({
	tab: { flex: 1, alignItems: "center", justifyContent: "flex-end", paddingTop: 4, paddingBottom: 5 },
	flat: { height: 30, justifyContent: "center" },
	raised: {
		width: 42,
		height: 42,
		marginTop: -14,
		marginBottom: 2,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.round,
		backgroundColor: colors.accentFill,
		boxShadow: `0 3px 10px ${colors.glow}`,
	},
	dot: { width: 4, height: 4, marginTop: 1, borderRadius: RADII.round },
	activeDot: { backgroundColor: colors.accentFill },
}));
